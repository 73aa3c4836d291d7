import { brokenRule, invalidField } from '@lorrybook/domain/api/problem';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { assertCanMove } from '@lorrybook/domain/bookings/status';
import { isStaff } from '@lorrybook/domain/company/roles';
import { faultText } from '@lorrybook/domain/language/translate';
import { lossFault } from '@lorrybook/domain/pods/condition';
import { MAX_PODS, takesPod } from '@lorrybook/domain/pods/rules';
import { type Dating, pickupBound } from '@lorrybook/domain/timeline';
import { isHired } from '@lorrybook/domain/trips/record';
import { and, eq, gte, not, or, sql } from 'drizzle-orm';
import { legs, pods } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { happenedAt } from '../timeline/events';
import { assertOpen, handlingTrip, hasDriven, isReplaced } from '../trips/access';
import { isOutOfTurn } from '../trips/held-steps';
import { boundsOnRoad, judgeTime } from '../trips/timing';
import type { PodUpload } from './upload';

export type Goods = Pick<
  Consignment,
  | 'id'
  | 'number'
  | 'status'
  | 'flag'
  | 'tripId'
  | 'partnerId'
  | 'packageCount'
  | 'pickupDate'
>;

/** The driver had these goods on the road, and the office has changed that since. */
function wasOvertaken(
  work: MemberWork,
  goods: Goods,
  trip: TripRow | undefined
): boolean {
  if (!trip || !hasDriven(work, trip)) return false;
  if (isReplaced(work, trip)) return true;
  // Staff who drive also deliver from the office, knowing where the goods are.
  if (isStaff(work.member.role) && (isHired(trip) || trip.status !== 'running')) {
    return false;
  }
  return trip.startedAt !== null && (goods.tripId !== trip.id || goods.flag !== null);
}

/** A hired trip was ended with these goods still on its list, since their paper was to follow. */
async function awaitsPaper(
  { tx }: MemberWork,
  goods: Goods,
  trip: TripRow
): Promise<boolean> {
  if (!isHired(trip) || !trip.endedAt || goods.status === 'delivered') return false;
  const leftWithEnd = and(
    eq(legs.tripId, trip.id),
    eq(legs.consignmentId, goods.id),
    eq(legs.outcome, 'unloaded'),
    gte(legs.leftAt, trip.endedAt),
    sql`coalesce(${legs.coded} ->> 'code', 'trip_ended') = 'trip_ended'`
  );
  return (await tx.$count(legs, leftWithEnd)) > 0;
}

interface Circumstances {
  /** The last trip that had the goods. */
  trip: TripRow | undefined;
  /** That trip, if it is the one that hands them over. */
  carrier: TripRow | undefined;
  overtaken: boolean;
  /** It waits for staff, and changes nothing yet. */
  held: boolean;
  dating: Dating;
}

/** Refuses a proof that these goods cannot take from this member. */
export async function checkDelivery(
  work: MemberWork,
  goods: Goods,
  upload: PodUpload
): Promise<Circumstances> {
  const trip = await handlingTrip(work, goods.id);
  const step = { id: upload.id, at: upload.at, consignmentId: goods.id };
  const held = trip !== undefined && (await isOutOfTurn(work, trip, 'pod', step));
  const overtaken = held || wasOvertaken(work, goods, trip);
  // A driver who ended the trip themselves knew that the goods had left their hands.
  const endedByThem = trip?.endedBy === work.member.id && trip.endedAt;
  const isAfterEnd = endedByThem && happenedAt(work, upload.at) > endedByThem;
  if (overtaken && isAfterEnd) assertOpen(trip);
  if (!overtaken && goods.flag) {
    throw brokenRule(
      'flagged',
      faultText('{number} is {flag}, so it is not to be delivered.', {
        number: goods.number,
        flag: goods.flag,
      })
    );
  }
  if (!overtaken && !takesPod(goods.status)) assertCanMove(goods, 'delivered');
  const isOthersTruck = goods.partnerId !== null || (trip !== undefined && isHired(trip));
  if (!upload.signature && !(isOthersTruck && isStaff(work.member.role))) {
    throw invalidField('signature', faultText('Add the receiver’s signature'));
  }
  const tooMany = lossFault(upload, goods.packageCount);
  if (tooMany) throw invalidField('shortCount', tooMany);
  // One driver's held proofs must not use up the room of whoever has the goods.
  const takesRoom = or(not(pods.held), eq(pods.byMemberId, work.member.id));
  const isEarlier = and(eq(pods.consignmentId, goods.id), takesRoom);
  if ((await work.tx.$count(pods, isEarlier)) >= MAX_PODS) {
    throw brokenRule(
      'too_many_pods',
      faultText('{number} has {most} proofs of delivery already.', {
        number: goods.number,
        most: MAX_PODS,
      })
    );
  }
  const bounds = held
    ? [pickupBound(goods.pickupDate)]
    : await boundsOnRoad(work, trip, [goods]);
  const isCarried =
    trip &&
    (overtaken || goods.tripId === trip.id || (await awaitsPaper(work, goods, trip)));
  const carrier = isCarried ? trip : undefined;
  return {
    trip,
    carrier,
    overtaken,
    held,
    dating: judgeTime(work, trip, upload, bounds),
  };
}
