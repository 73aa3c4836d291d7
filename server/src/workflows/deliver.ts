import type { Alert } from '@lorrybook/domain/messages/alerts';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { stepsToDelivery } from '@lorrybook/domain/pods/rules';
import { eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { pods } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { assign, closeLegs } from '../goods/legs';
import { billOnDelivery } from '../invoices/automatic';
import { recordCollection } from '../invoices/collection';
import { notify } from '../notifications/notify';
import { checkDelivery, type Goods } from '../pods/check-delivery';
import type { PodUpload } from '../pods/upload';
import { addEvents, type EventDetails, happenedAt } from '../timeline/events';
import { keepLastLocation } from '../tracking/last-location';
import { alertStaff } from '../trips/alerts';

async function raise(
  work: MemberWork,
  goods: Goods,
  trip: TripRow | undefined,
  alert: Alert
): Promise<void> {
  if (trip) return alertStaff(work, trip, alert);
  await notify(work, {
    event: 'needs_attention',
    coded: { code: 'alert', about: goods.number, alert },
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

/** Saves a proof whose files are stored. It delivers the goods, unless someone got there first. */
export async function deliver(
  work: MemberWork,
  pod: Pod,
  upload: PodUpload
): Promise<void> {
  const goods = await lockConsignment(work, pod.consignmentId);
  const { trip, overtaken, earlierPods } = await checkDelivery(work, goods, upload);
  await work.tx.insert(pods).values(pod);
  const { at, city, lat, lng, receiverName, shortCount, damagedCount } = pod;
  const condition = { shortCount, damagedCount };
  const handover = { receiverName, ...condition };
  const step = { by: pod.byName, number: goods.number, at };
  if (goods.status === 'delivered') {
    const isAnother = earlierPods > 0;
    await addEvents(work, 'note', [goods], {
      note: { code: 'proof_attached', isAnother, ...handover },
      at,
    });
    if (isAnother) await raise(work, goods, trip, { code: 'delivered_twice', ...step });
  } else {
    if (overtaken && trip) {
      await takeBack(work, goods, trip, at);
      await raise(work, goods, trip, {
        code: 'delivered_unaware',
        ...step,
        flag: goods.flag,
      });
    }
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
      method: upload.collectedBy,
      at,
    });
  }
  if (shortCount + damagedCount > 0) {
    await raise(work, goods, trip, {
      code: 'delivered_with_loss',
      number: goods.number,
      ...condition,
    });
  }
}
