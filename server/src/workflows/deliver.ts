import { found } from '@lorrybook/domain/api/problem';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { stepsToDelivery } from '@lorrybook/domain/pods/rules';
import { and, eq, not, sql } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { pods } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { assign, closeLegs } from '../goods/legs';
import { billOnDelivery } from '../invoices/automatic';
import { recordCollection } from '../invoices/receipts';
import { notify } from '../notifications/notify';
import { checkDelivery } from '../pods/check-delivery';
import type { PodUpload } from '../pods/upload';
import { addEvents, type EventDetails, happenedAt } from '../timeline/events';
import { keepLastLocation } from '../tracking/last-location';
import { lockTrip } from '../trips/access';
import { alertAbout, alertStaff } from '../trips/alerts';
import { holdStep } from '../trips/held-steps';
import { flagMisdating } from '../trips/timing';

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

/** The last step, whether a proof or a partner vouches for it. */
export async function completeDelivery(
  work: Work,
  goods: ConsignmentRow,
  details: EventDetails,
  alsoSet?: Partial<ConsignmentRow>
): Promise<void> {
  const at = happenedAt(work, details.at);
  await keepLastLocation(work, [goods.id], at);
  await placeGoods(work, [goods], { kind: 'handed_over' }, at);
  const [delivered] = (await moveConsignments(
    work,
    [goods],
    'delivered',
    details,
    alsoSet
  )) as [ConsignmentRow];
  await notify(work, {
    event: 'delivered',
    coded: { code: 'delivered', number: goods.number, city: goods.destCity },
    subject: 'consignment',
    subjectId: goods.id,
  });
  await billOnDelivery(work, delivered);
}

/** Writes each step that the goods have yet to take. Only the last has the note. */
async function markDelivered(
  work: MemberWork,
  goods: ConsignmentRow,
  { note, ...place }: EventDetails
): Promise<void> {
  let row = goods;
  for (const status of stepsToDelivery(goods.status)) {
    if (status === 'delivered') await completeDelivery(work, row, { ...place, note });
    else {
      const where = status === 'in_transit' ? { at: place.at } : place;
      [row] = (await moveConsignments(work, [row], status, where)) as [ConsignmentRow];
    }
  }
}

type Collection = Pick<PodUpload, 'collectedBy'>;

/** What a stored proof does. It delivers the goods, unless someone got there first. */
async function applyProof(
  work: MemberWork,
  goods: ConsignmentRow,
  { trip, overtaken }: { trip: TripRow | undefined; overtaken: boolean },
  pod: Pod & Collection
): Promise<void> {
  const { at, city, lat, lng, receiverName, shortCount, damagedCount } = pod;
  const condition = { shortCount, damagedCount };
  const handover = { receiverName, ...condition };
  const step = { by: pod.byName, number: goods.number, at };
  if (goods.status === 'delivered') {
    const proofs = and(eq(pods.consignmentId, goods.id), not(pods.held));
    const isAnother = (await work.tx.$count(pods, proofs)) > 1;
    await addEvents(work, 'note', [goods], {
      note: { code: 'proof_attached', isAnother, ...handover },
      at,
    });
    if (isAnother)
      await alertAbout(work, goods, trip, { code: 'delivered_twice', ...step });
  } else {
    if (overtaken && trip) await takeBack(work, goods, trip, at);
    await closeLegs(work, [goods.id], {
      at,
      note: { code: 'loss', ...condition },
      delivered: true,
    });
    await markDelivered(work, goods, {
      at,
      city,
      lat,
      lng,
      note: { code: 'received', ...handover },
    });
  }
  if (pod.collectedPaise > 0) {
    await recordCollection(work, goods, {
      id: pod.id,
      amountPaise: pod.collectedPaise,
      method: pod.collectedBy,
      at,
    });
  }
  if (shortCount + damagedCount > 0) {
    await alertAbout(work, goods, trip, {
      code: 'delivered_with_loss',
      number: goods.number,
      ...condition,
    });
  }
}

/** Saves a proof whose files are stored. */
export async function deliver(
  work: MemberWork,
  pod: Pod,
  upload: PodUpload
): Promise<Pod> {
  const goods = await lockConsignment(work, pod.consignmentId);
  const { trip, overtaken, held, dating } = await checkDelivery(work, goods, upload);
  await work.tx.insert(pods).values({ ...pod, held, byMemberId: work.member.id });
  const { id, consignmentId, receiverName, collectedPaise, at } = pod;
  const { collectedBy } = upload;
  if (held && trip) {
    const step = { id, consignmentId, receiverName, collectedPaise, collectedBy, at };
    await holdStep(work, trip, 'pod', step);
    return { ...pod, held };
  }
  await applyProof(work, goods, { trip, overtaken }, { ...pod, collectedBy });
  if (overtaken && trip && goods.status !== 'delivered') {
    const { number, flag } = goods;
    await alertStaff(work, trip, {
      code: 'delivered_unaware',
      by: pod.byName,
      number,
      at,
      flag,
    });
  }
  await flagMisdating(work, trip, [{ ...goods, status: 'delivered' }], dating.fault);
  return { ...pod, held };
}

/** A held proof comes after any that was saved while it waited. */
export async function acceptProof(
  work: MemberWork,
  tripId: string,
  { id, collectedBy }: Collection & { id: string }
): Promise<void> {
  const trip = await lockTrip(work, tripId);
  const [stored] = await work.tx
    .update(pods)
    .set({ held: false, ordinal: sql`default` })
    .where(eq(pods.id, id))
    .returning();
  const pod = found(stored, 'Proof of delivery');
  const goods = await lockConsignment(work, pod.consignmentId);
  await applyProof(work, goods, { trip, overtaken: true }, { ...pod, collectedBy });
}
