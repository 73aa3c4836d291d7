import type { Consignment } from '@lorrybook/domain/bookings/record';
import {
  FLAG_LABELS,
  STATUS_LABELS,
  type Status,
} from '@lorrybook/domain/bookings/status';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '@/components/kit';

export const STATUS_TONES: Record<Status, Tone> = {
  booked: 'waiting',
  assigned: 'marigold',
  in_transit: 'moving',
  handed_to_partner: 'moving',
  arrived: 'moving',
  delivered: 'good',
  cancelled: 'inkSoft',
};

interface StatusBadgeProps {
  booking: Pick<Consignment, 'status'> & Partial<Pick<Consignment, 'flag'>>;
}

/** A consignment's status, or the flag that took it out of the flow. */
export function StatusBadge({ booking: { status, flag } }: StatusBadgeProps): ReactNode {
  return flag ? (
    <Badge label={t(FLAG_LABELS[flag])} tone="fault" />
  ) : (
    <Badge label={t(STATUS_LABELS[status])} tone={STATUS_TONES[status]} />
  );
}
