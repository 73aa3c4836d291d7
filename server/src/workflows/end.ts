import type { Timing } from '@lorrybook/domain/api/fields';
import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { listNumbers } from '@lorrybook/domain/messages/wording';
import { stepBounds } from '@lorrybook/domain/timeline';
import type { TripEnd } from '@lorrybook/domain/trips/input';
import { and, eq, isNull, max, ne, or, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { HAS_PACKAGES_LEFT } from '../bookings/missing';
import { CURRENT_PLACE } from '../bookings/place';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { legs, pods } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { lockLoad, takeOff } from '../goods/legs';
import { happenedAt } from '../timeline/events';
import { assertOnRoad, isOnlyReported, lockTrip } from '../trips/access';
import { alertStaff, numbersOf } from '../trips/alerts';
import { saveTrip } from '../trips/save-trip';
import { boundsOnRoad, isAtTheWheel, timeStep } from '../trips/timing';

function reasonNeeded(aboard: readonly ConsignmentRow[]): Refusal {
  return new Refusal(
    409,
    'goods_aboard',
    faultText(
      'Still aboard: {numbers}. Give a reason to end the trip without delivering.',
      { numbers: listNumbers(numbersOf(aboard)) }
    ),
    { errors: [{ path: 'reason', message: faultText('Enter a reason') }] }
  );
}

/** A trip ends after all that was done on it, but a driver answers only for his own proofs. */
async function timeEnd(
  work: MemberWork,
  trip: TripRow,
  aboard: readonly ConsignmentRow[],
  timing: Timing
): Promise<string> {
  if (!timing.at) return work.now;
  const isOwn = isAtTheWheel(work, trip)
    ? eq(pods.byMemberId, work.member.id)
    : undefined;
  const [last] = await work.tx
    .select({ at: max(legs.leftAt) })
    .from(legs)
    .innerJoin(pods, eq(pods.consignmentId, legs.consignmentId))
    .where(
      and(
        eq(legs.tripId, trip.id),
        eq(legs.outcome, 'delivered'),
        eq(pods.at, legs.leftAt),
        isOwn
      )
    );
  const bounds = [...(await boundsOnRoad(work, trip, aboard)), ...stepBounds([last?.at])];
  return timeStep(work, trip, aboard, timing, bounds);
}

/** What this trip unloaded away from a branch, or for a breakdown, and no other has taken on. */
function readStranded(
  { tx }: MemberWork,
  trip: TripRow
): Promise<{ id: string; number: string }[]> {
  return tx
    .select({ id: consignments.id, number: consignments.number })
    .from(legs)
    .innerJoin(consignments, eq(consignments.id, legs.consignmentId))
    .where(
      and(
        eq(legs.tripId, trip.id),
        eq(legs.outcome, 'unloaded'),
        sql`${legs.coded} ->> 'code' <> 'moved'`,
        isNull(consignments.tripId),
        isNull(consignments.flag),
        HAS_PACKAGES_LEFT,
        ne(consignments.status, 'delivered'),
        or(
          isNull(CURRENT_PLACE.atBranchId),
          sql`${legs.coded} ->> 'reason' ilike '%breakdown%'`
        )
      )
    );
}

export async function endTrip(
  work: MemberWork,
  id: string,
  { reason = '', consignmentIds: seenIds, provedIds = [], ...timing }: TripEnd
): Promise<void> {
  const trip = await lockTrip(work, id);
  assertOnRoad(work, trip);
  const { member } = work;
  if (isOnlyReported(work, trip)) {
    return alertStaff(work, trip, {
      code: 'ended_replaced',
      by: member.name,
      at: happenedAt(work, timing.at),
      reason,
    });
  }
  if (trip.status === 'completed') {
    await saveTrip(work, trip, {
      ...(timing.at && { endedAt: await timeEnd(work, trip, [], timing) }),
      endedBy: member.id,
      endReason: trip.endReason || reason,
    });
    return;
  }
  const load = await lockLoad(work, trip);
  const [proved, aboard] = partition(load.aboard, (row) => provedIds.includes(row.id));
  const known = aboard.filter((row) => seenIds?.includes(row.id) ?? true);
  if (known.length > 0 && !reason) throw reasonNeeded(known);
  const at = await timeEnd(work, trip, known, timing);
  const stranded = await readStranded(work, trip);
  await takeOff(work, aboard, {
    at,
    note: { code: 'trip_ended', vehicleNo: trip.vehicleNo, reason },
  });
  await takeOff(work, proved, { at, note: { code: 'proof_awaited' } });
  const ended = await saveTrip(work, trip, {
    status: 'completed',
    endedAt: at,
    endedBy: member.id,
    endReason: reason,
  });
  const left = aboard.filter(({ flag }) => !flag);
  if (left.length > 0) {
    const numbers = numbersOf(left);
    await alertStaff(work, ended, { code: 'ended_with_goods', numbers, reason }, left);
  }
  if (proved.length > 0) {
    const numbers = numbersOf(proved);
    await alertStaff(work, ended, { code: 'proof_awaited', numbers }, proved);
  }
  if (stranded.length > 0) {
    const numbers = numbersOf(stranded);
    await alertStaff(work, ended, { code: 'stranded', numbers }, stranded);
  }
}
