export const NOTIFICATION_EVENTS = [
  'booking_created',
  'trip_assigned',
  'trip_started',
  'delivered',
  'partner_update',
  'payment_received',
  'needs_attention',
] as const;
export type NotificationEvent = (typeof NOTIFICATION_EVENTS)[number];

/** The kinds of record that a notification opens when it is tapped. */
export const NOTIFICATION_SUBJECTS = [
  'consignment',
  'trip',
  'invoice',
  'party',
  'vehicle',
] as const;
export type NotificationSubject = (typeof NOTIFICATION_SUBJECTS)[number];
