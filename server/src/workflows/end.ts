import { Refusal } from '@lorrybook/domain/api/problem';
import { listNumbers } from '@lorrybook/domain/messages/wording';
import type { TripEnd } from '@lorrybook/domain/trips/input';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { MemberWork } from '../db/work';
import { lockLoad, takeOff } from '../goods/legs';
import { happenedAt } from '../timeline/events';
import { assertOnRoad, isReplaced, lockTrip } from '../trips/access';
import { alertStaff, numbersOf } from '../trips/alerts';
import { saveTrip } from '../trips/save-trip';

function reasonNeeded(aboard: readonly ConsignmentRow[]): Refusal {
  return new Refusal(
    409,
    'goods_aboard',
    `Still aboard: ${listNumbers(numbersOf(aboard))}. Give a reason to end the trip without delivering.`,
    { errors: [{ path: 'reason', message: 'Enter a reason' }] }
  );
}

export async function endTrip(
  work: MemberWork,
  id: string,
  { reason = '', at: claimedAt, consignmentIds: seenIds }: TripEnd
): Promise<void> {
  const trip = await lockTrip(work, id);
  assertOnRoad(work, trip);
  const { member } = work;
  const at = happenedAt(work, claimedAt);
  if (isReplaced(work, trip)) {
    return alertStaff(work, trip, {
      code: 'ended_replaced',
      by: member.name,
      at,
      reason,
    });
  }
  if (trip.status === 'completed') {
    await saveTrip(work, trip, {
      endedBy: member.id,
      endReason: trip.endReason || reason,
    });
    return;
  }
  const { aboard } = await lockLoad(work, trip);
  const known = aboard.filter((row) => seenIds?.includes(row.id) ?? true);
  if (known.length > 0 && !reason) throw reasonNeeded(known);
  await takeOff(work, aboard, {
    at,
    note: { code: 'trip_ended', vehicleNo: trip.vehicleNo, reason },
  });
  const ended = await saveTrip(work, trip, {
    status: 'completed',
    endedAt: trip.startedAt && at < trip.startedAt ? trip.startedAt : at,
    endedBy: member.id,
    endReason: reason,
  });
  if (aboard.length === 0) return;
  await alertStaff(work, ended, {
    code: 'ended_with_goods',
    numbers: numbersOf(aboard),
    reason,
  });
}
