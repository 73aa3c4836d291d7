import { brokenRule, invalidField } from '@lorrybook/domain/api/problem';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { assertCanMove } from '@lorrybook/domain/bookings/status';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { describeLoss, lossFault } from '@lorrybook/domain/pods/condition';
import { MAX_PODS, stepsToDelivery, takesPod } from '@lorrybook/domain/pods/rules';
import { formatInstant } from '@lorrybook/domain/time';
import { isHired } from '@lorrybook/domain/trips/record';
import { eq } from 'drizzle-orm';
import {
  addEvents,
  type EventDetails,
  happenedAt,
  lockConsignment,
  moveConsignments,
} from '../bookings/moves';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { pods } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { recordCollection } from '../invoices/collection';
import { notify } from '../notifications/notify';
import { handlingTrip, hasDriven, isReplaced } from '../trips/access';
import { alertStaff } from '../trips/alerts';
import { assign, closeLegs } from '../trips/legs';
import { assertOpen } from '../trips/loading';
import type { PodUpload } from './upload';

type Goods = Pick<
  Consignment,
  'id' | 'number' | 'status' | 'flag' | 'tripId' | 'partnerId' | 'packageCount'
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
  return trip.startedAt !== null && goods.tripId !== trip.id;
}

interface Standing {
  trip: TripRow | undefined;
  overtaken: boolean;
  earlierPods: number;
}

/** Refuses a proof that these goods cannot take from this member. */
export async function checkDelivery(
  work: MemberWork,
  goods: Goods,
  upload: PodUpload
): Promise<Standing> {
  const trip = await handlingTrip(work, goods.id);
  const overtaken = wasOvertaken(work, goods, trip);
  // A driver who ended the trip themselves knew that the goods had left their hands.
  const endedByThem = trip?.endedBy === work.member.id && trip.endedAt;
  const isAfterEnd = endedByThem && happenedAt(work, upload.at) > endedByThem;
  if (overtaken && isAfterEnd) assertOpen(trip);
  if (!overtaken && goods.flag) {
    throw brokenRule(
      'flagged',
      `${goods.number} is ${goods.flag}, so it is not to be delivered.`
    );
  }
  if (!overtaken && !takesPod(goods.status)) assertCanMove(goods, 'delivered');
  const isOthersTruck = goods.partnerId !== null || (trip !== undefined && isHired(trip));
  if (!upload.signature && !(isOthersTruck && isStaff(work.member.role))) {
    throw invalidField('signature', 'Add the receiver’s signature');
  }
  const tooMany = lossFault(upload, goods.packageCount);
  if (tooMany) throw invalidField('shortCount', tooMany);
  const earlierPods = await work.tx.$count(pods, eq(pods.consignmentId, goods.id));
  if (earlierPods >= MAX_PODS) {
    throw brokenRule(
      'too_many_pods',
      `${goods.number} has ${MAX_PODS} proofs of delivery already.`
    );
  }
  return { trip, overtaken, earlierPods };
}

async function raise(
  work: MemberWork,
  goods: Goods,
  trip: TripRow | undefined,
  message: string
): Promise<void> {
  if (trip) return alertStaff(work, trip, message);
  await notify(work, {
    event: 'needs_attention',
    title: `${goods.number} needs attention`,
    body: message,
    subject: 'consignment',
    subjectId: goods.id,
  });
}

/** The receiver has signed, so the goods were on this truck, whatever the office had entered. */
async function takeBack(
  work: MemberWork,
  goods: ConsignmentRow,
  trip: TripRow,
  at: string
): Promise<void> {
  if (goods.tripId === trip.id) return;
  await assign(work, trip, [goods], at);
  await work.tx
    .update(consignments)
    .set({ flag: null, flagReason: null })
    .where(eq(consignments.id, goods.id));
}

/** Writes each step that the goods have yet to take. Only the last has the note. */
async function markDelivered(
  work: MemberWork,
  goods: ConsignmentRow,
  { note, ...place }: EventDetails
): Promise<void> {
  let rows = [goods];
  for (const status of stepsToDelivery(goods.status)) {
    const where = status === 'in_transit' ? { at: place.at } : place;
    const details = status === 'delivered' ? { ...where, note } : where;
    rows = await moveConsignments(work, rows, status, details);
  }
}

/** Saves a proof whose files are stored. It delivers the goods, unless someone got there first. */
export async function deliver(
  work: MemberWork,
  pod: Pod,
  upload: PodUpload
): Promise<void> {
  const goods = await lockConsignment(work, pod.consignmentId);
  const { trip, overtaken, earlierPods } = await checkDelivery(work, goods, upload);
  await work.tx.insert(pods).values(pod);
  const { at, city, lat, lng } = pod;
  const loss = describeLoss(pod);
  const note = [`Received by ${pod.receiverName}`, loss].filter(Boolean).join(', ');
  const did = `${pod.byName} delivered ${goods.number} on ${formatInstant(at)}`;
  if (goods.status === 'delivered') {
    const attached = earlierPods > 0 ? 'Another proof' : 'Proof';
    await addEvents(work, 'note', [goods], {
      note: `${attached} of delivery attached. ${note}`,
      at,
    });
    if (earlierPods > 0) {
      await raise(
        work,
        goods,
        trip,
        `${did}, but it had a proof already. Both are kept.`
      );
    }
  } else {
    if (overtaken && trip) {
      await takeBack(work, goods, trip, at);
      const unaware = `${did}, without having seen the office’s changes.`;
      await raise(
        work,
        goods,
        trip,
        goods.flag ? `${unaware} It was ${goods.flag}.` : unaware
      );
    }
    await closeLegs(work, [goods.id], { at, note: loss, delivered: true });
    await markDelivered(work, goods, { at, city, lat, lng, note });
  }
  if (pod.collectedPaise > 0) {
    await recordCollection(work, goods, {
      id: pod.id,
      amountPaise: pod.collectedPaise,
      method: upload.collectedBy,
      at,
    });
  }
  if (loss) await raise(work, goods, trip, `${goods.number} was delivered with ${loss}.`);
}
