import { isStaff } from '@lorrybook/domain/company/roles';
import type { PushMessage } from '@lorrybook/domain/notifications/calls';
import { useCallback } from 'react';
import { markRead } from '@/actions/notifications';
import { useMe } from '@/api/session';
import { useNav } from '@/navigation/useNav';

const SCREENS = {
  consignment: 'BookingDetail',
  trip: 'TripDetail',
  invoice: 'InvoiceDetail',
  party: 'Party',
} as const;

/** Opens the record that a notification is about, and marks it as read. */
export function useOpenNotification(): (message: PushMessage) => void {
  const nav = useNav();
  const staff = isStaff(useMe().member.role);
  return useCallback(
    ({ id, subject, subjectId }) => {
      if (subject === 'vehicle') nav.go('Vehicles');
      else if (staff || subject === 'trip') nav.go(SCREENS[subject], { id: subjectId });
      // Offline it stays unread, which is no reason to interrupt.
      markRead(id).catch(() => {});
    },
    [nav, staff]
  );
}
