import type { Pod } from '@lorrybook/domain/pods/calls';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { stepsToDelivery } from '@lorrybook/domain/pods/rules';
import { formatInstant } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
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

/** The last step, whether a proof or a partner vouches for it. */
export async function completeDelivery(
  work: Work,
  goods: ConsignmentRow,
  details: EventDetails,
  alsoSet?: Partial<ConsignmentRow>
): Promise<void> {
  await keepLastLocation(work, [goods.id], happenedAt(work, details.at));
  const [delivered] = (await moveConsignments(
    work,
    [goods],
    'delivered',
    details,
    alsoSet
  )) as [ConsignmentRow];
  await notify(work, {
    event: 'delivered',
    title: `${goods.number} delivered`,
    body: `Delivered at ${goods.destCity}.`,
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
