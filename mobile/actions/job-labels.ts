import { type Coded, inWords } from '@lorrybook/domain/messages/wording';
import type { StoredJob } from '@/outbox/job';
import { BOOKING_JOBS } from './bookings';
import { CASH_JOBS } from './cash';
import { PARTY_JOBS } from './parties';
import { TRIP_JOBS } from './trips';

/** Phones hold these codes across updates, so none is ever renamed or dropped. */
const JOBS = { ...BOOKING_JOBS, ...CASH_JOBS, ...PARTY_JOBS, ...TRIP_JOBS };

export function labelOf({ label }: Pick<StoredJob, 'label'>): string {
  return typeof label === 'string' ? label : inWords(JOBS, label as Coded<typeof JOBS>);
}
