import { ClipboardList } from '@icons/ClipboardList';
import { Handshake } from '@icons/Handshake';
import { IndianRupee } from '@icons/IndianRupee';
import { Package } from '@icons/Package';
import { PackageCheck } from '@icons/PackageCheck';
import { TriangleAlert } from '@icons/TriangleAlert';
import { Truck } from '@icons/Truck';
import type { NotificationEvent } from '@lorrybook/domain/notifications/events';
import type { Icon, Tone } from '@/components/kit';

interface NotificationKind {
  label: string;
  detail?: string;
  icon: Icon;
  tone: Tone;
}

export const NOTIFICATION_KINDS: Record<NotificationEvent, NotificationKind> = {
  booking_created: { label: 'New booking', icon: Package, tone: 'marigold' },
  trip_assigned: { label: 'Trip assigned', icon: ClipboardList, tone: 'marigold' },
  trip_started: { label: 'Trip started', icon: Truck, tone: 'moving' },
  delivered: { label: 'Delivery', icon: PackageCheck, tone: 'good' },
  partner_update: { label: 'Partner update', icon: Handshake, tone: 'moving' },
  payment_received: { label: 'Payment received', icon: IndianRupee, tone: 'good' },
  needs_attention: {
    label: 'Needs attention',
    detail: 'Failed deliveries, lapsing e-way bills and clashes with offline work',
    icon: TriangleAlert,
    tone: 'waiting',
  },
};
