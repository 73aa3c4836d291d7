import { brokenRule } from '@lorrybook/domain/api/problem';
import { linkOf } from '@lorrybook/domain/bookings/succession';
import type { FlagChange } from '@lorrybook/domain/trips/input';
import { canFlag, conditionOf } from '@lorrybook/domain/trips/load';
import { eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { readConsignment } from '../bookings/queries';
import { consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { takeOff } from '../goods/legs';
import { addEvents } from '../timeline/events';
import { readTripRow } from '../trips/access';
import { announceTrip } from '../trips/alerts';
import { tellDriver } from '../trips/save-trip';

export async function flagConsignment(
  work: Work,
  id: string,
  { flag, reason }: FlagChange
): Promise<void> {
  const row = await lockConsignment(work, id);
  const successor = linkOf(await readConsignment(work, id), 'succeeded_by');
  if (successor) {
    throw brokenRule(
      'already_succeeded',
      `${row.number} has become ${successor.number}.`
    );
  }
  if (flag === row.flag) {
    const state = flag ? `already ${flag}` : 'neither withdrawn nor returned';
    throw brokenRule('flag_unchanged', `${row.number} is ${state}.`);
  }
  if (!canFlag(row)) {
    const instead = row.status === 'booked' ? ' Cancel the booking instead.' : '';
    throw brokenRule(
      'invalid_transition',
      `${row.number} is ${conditionOf(row)}, so it cannot be ${flag}.${instead}`
    );
  }
  const note = { code: 'flagged', flag, reason } as const;
  // Goods on the road stay on their truck until someone takes them off.
  if (row.tripId && !row.loadedAt) await takeOff(work, [row], { note });
  else await addEvents(work, 'note', [row], { note });
  await work.tx
    .update(consignments)
    .set({ flag, flagReason: flag && reason, updatedAt: work.now })
    .where(eq(consignments.id, id));
  if (!row.tripId) return;
  const trip = await readTripRow(work, row.tripId);
  const { number } = row;
  await tellDriver(work, trip, { code: 'goods_flagged', number, flag, reason });
  announceTrip(work, trip);
}
