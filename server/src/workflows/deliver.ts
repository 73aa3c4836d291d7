import { randomUUID } from 'node:crypto';
import { found } from '@lorrybook/domain/api/problem';
import { isPaidAtDoor } from '@lorrybook/domain/bookings/terms';
import { wholeRupees } from '@lorrybook/domain/invoices/whole-rupees';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { stepsToDelivery } from '@lorrybook/domain/pods/rules';
import { and, eq, gt, ne, not, sql } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { legs, pods } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { assign, closeLegs } from '../goods/legs';
import { billOnDelivery } from '../invoices/automatic';
import { duesReader } from '../invoices/collection';
import { recordCollection } from '../invoices/receipts';
import { notify } from '../notifications/notify';
import { checkDelivery } from '../pods/check-delivery';
import type { PodUpload } from '../pods/upload';
import { addEvents, type EventDetails, happenedAt } from '../timeline/events';
import { sayWhere } from '../tracking/check-in';
import { keepLastLocation, sightGoods } from '../tracking/last-location';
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
  if (goods.tripId === trip.id && !goods.flag) return;
  const { tx } = work;
  if (goods.tripId !== null && goods.tripId !== trip.id)
    await assign(work, trip, [goods], at);
  await tx
    .update(legs)
    .set({ outcome: null })
    .where(and(eq(legs.tripId, trip.id), eq(legs.consignmentId, goods.id)));
  await tx
    .update(consignments)
    .set({ tripId: trip.id, flag: null, flagReason: null })
    .where(eq(consignments.id, goods.id));
}

/** The trip's End said that this proof was to follow, and the office has left the goods alone. */
async function awaitsProof({ tx }: Work, goods: ConsignmentRow): Promise<boolean> {
  const wasPromised = sql`${legs.coded} ->> 'code' = 'proof_awaited'`;
  const promises = await tx.$count(
    legs,
    and(eq(legs.consignmentId, goods.id), wasPromised)
  );
  return promises > 0 && goods.tripId === null && goods.flag === null;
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
  await moveConsignments(work, [goods], 'delivered', details, alsoSet);
  await notify(work, {
    event: 'delivered',
    coded: { code: 'delivered', number: goods.number, city: goods.destCity },
    subject: 'consignment',
    subjectId: goods.id,
  });
  // Read again, since a late proof may have taken the goods back onto its trip.
  await billOnDelivery(work, await lockConsignment(work, goods.id));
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

type Collection = Pick<PodUpload, 'collectedBy'> & {
  /** The branch at whose counter it was taken, if not at a door. */
  counterId?: string;
};

/** The trip that last had the goods, and the one that hands them over. A counter has neither. */
type Trips = Partial<Record<'trip' | 'carrier', TripRow>>;

/** Where a proof of the same goods has brought their money, staff say whether it came twice. */
async function takeMoney(
  work: MemberWork,
  goods: ConsignmentRow,
  trip: TripRow | undefined,
  pod: Pod & Collection
): Promise<void> {
  const { id, consignmentId, receiverName, collectedPaise, collectedBy, at } = pod;
  const isEarlier = and(
    eq(pods.consignmentId, goods.id),
    ne(pods.id, id),
    not(pods.held),
    gt(pods.collectedPaise, 0)
  );
  const isInDoubt =
    goods.status === 'delivered' &&
    (await work.tx.$count(pods, isEarlier)) > 0 &&
    collectedPaise > (await readUnpaid(work, goods.id)).amountPaise;
  if (!isInDoubt) return countMoney(work, pod);
  const { number } = goods;
  const alert = {
    code: 'paid_twice',
    by: pod.byName,
    number,
    amountPaise: collectedPaise,
    at,
  } as const;
  if (!trip) return alertAbout(work, goods, trip, alert);
  const step = {
    id: randomUUID(),
    consignmentId,
    receiverName,
    collectedPaise,
    collectedBy,
    at,
  };
  await holdStep(work, trip, 'money', step, alert);
}

export function countMoney(
  work: MemberWork,
  money: Collection & Pick<Pod, 'id' | 'consignmentId' | 'collectedPaise' | 'at'>
): Promise<void> {
  const { id, at, collectedPaise: amountPaise, collectedBy: method } = money;
  return recordCollection(
    work,
    { id: money.consignmentId },
    { id, amountPaise, method, at },
    money.counterId
  );
}

async function readUnpaid(
  work: Work,
  id: string
): Promise<{ amountPaise: number; chargedPaise: number }> {
  const row = await lockConsignment(work, id);
  const { invoice, leftToCollectPaise, totalPaise } = (await duesReader(work, [row]))(
    row
  );
  const amountPaise = isPaidAtDoor(row, invoice) ? wholeRupees(leftToCollectPaise) : 0;
  return { amountPaise, chargedPaise: totalPaise };
}

/** What a stored proof does. It delivers the goods, unless someone got there first. */
export async function applyProof(
  work: MemberWork,
  goods: ConsignmentRow,
  { trip, carrier }: Trips,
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
    if (carrier) await takeBack(work, goods, carrier, at);
    // With coordinates, the truck's own fixes say where it is.
    const town = { city, stateCode: goods.destStateCode };
    if (carrier && lat === null) await sayWhere(work, carrier.id, town, at);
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
    if (lat === null) await sightGoods(work, [goods.id], city, at);
  }
  if (pod.collectedPaise > 0) await takeMoney(work, goods, trip, pod);
  if (goods.freightTerms === 'to_pay' && goods.status !== 'delivered') {
    const unpaid = await readUnpaid(work, goods.id);
    const alert = { code: 'unpaid', number: goods.number, ...unpaid } as const;
    if (unpaid.amountPaise > 0) await alertAbout(work, goods, trip, alert, [goods]);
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
  const { trip, carrier, overtaken, held, dating } = await checkDelivery(
    work,
    goods,
    upload
  );
  await work.tx.insert(pods).values({ ...pod, held, byMemberId: work.member.id });
  const { id, consignmentId, receiverName, collectedPaise, at } = pod;
  const { collectedBy } = upload;
  if (held && trip) {
    const step = { id, consignmentId, receiverName, collectedPaise, collectedBy, at };
    await holdStep(work, trip, 'pod', step);
    return { ...pod, held };
  }
  const isAwaited = overtaken && (await awaitsProof(work, goods));
  await applyProof(work, goods, { trip, carrier }, { ...pod, collectedBy });
  if (overtaken && !isAwaited && trip && goods.status !== 'delivered') {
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
  await applyProof(work, goods, { trip, carrier: trip }, { ...pod, collectedBy });
}
