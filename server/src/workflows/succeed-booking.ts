import { brokenRule, invalidField } from '@lorrybook/domain/api/problem';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import {
  canSucceed,
  linkOf,
  type SuccessionKind,
  type Successor,
} from '@lorrybook/domain/bookings/succession';
import { eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { placeGoods } from '../bookings/place';
import { readConsignment } from '../bookings/queries';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { MemberWork } from '../db/work';
import { takeOff } from '../goods/legs';
import { moveReceipts } from '../invoices/move-receipts';
import { addEvents } from '../timeline/events';
import { lockTrip } from '../trips/access';
import { tellDriver } from '../trips/save-trip';
import { book } from './book';
import { loadTrip } from './load';

const FLAG_OF = { return: 'returned', correction: 'withdrawn' } as const;

function assertSucceeds(first: ConsignmentDetail, kind: SuccessionKind): void {
  const { number, status } = first;
  const taken = linkOf(first, 'succeeded_by');
  if (taken)
    throw brokenRule('already_succeeded', `${number} has become ${taken.number}.`);
  if (!canSucceed(first, kind)) {
    const instead = status === 'booked' ? ' Edit or cancel it instead.' : '';
    throw brokenRule(
      'invalid_transition',
      `${number} is ${STATUS_LABELS[status].toLowerCase()}, so it cannot be ${kind === 'return' ? 'sent back' : 'booked again'}.${instead}`
    );
  }
  if (kind === 'correction' && first.invoiceId) {
    throw brokenRule(
      'already_invoiced',
      `${number} is on an invoice. Void that, or delete its draft, first.`
    );
  }
}

function assertSwapped(first: ConsignmentDetail, next: ConsignmentRow): void {
  if (next.consignorId !== first.consigneeId)
    throw invalidField('consignorId', `A return is sent by ${first.consigneeName}`);
  if (next.consigneeId !== first.consignorId)
    throw invalidField('consigneeId', `A return goes to ${first.consignorName}`);
}

/**
 * Makes a booking that takes over another's goods, wherever they are: on the same shelf, or on
 * the same truck. The first keeps its status, and from then on holds no goods.
 */
export async function succeedBooking(
  work: MemberWork,
  id: string,
  kind: SuccessionKind,
  { reason, ...booking }: Successor
): Promise<void> {
  const seen = await readConsignment(work, id);
  const trip = seen.tripId ? await lockTrip(work, seen.tripId) : undefined;
  const row = await lockConsignment(work, id);
  if (row.tripId !== seen.tripId) {
    throw brokenRule(
      'on_another_trip',
      `${row.number} has just changed trips. Save again.`
    );
  }
  assertSucceeds(await readConsignment(work, id), kind);
  await book(work, booking);
  const next = await lockConsignment(work, booking.id);
  if (kind === 'return') assertSwapped(seen, next);
  const forward = {
    code: 'succeeded_by',
    kind,
    id: next.id,
    number: next.number,
  } as const;
  await addEvents(work, 'note', [next], {
    note: { code: 'succeeds', kind, id, number: row.number },
  });
  if (row.status === 'delivered')
    return addEvents(work, 'note', [row], { note: forward });

  const flag = FLAG_OF[kind];
  await addEvents(work, 'note', [row], { note: { code: 'flagged', flag, reason } });
  if (trip) await takeOff(work, [row], { note: forward });
  else await addEvents(work, 'note', [row], { note: forward });
  await work.tx
    .update(consignments)
    .set({ flag, flagReason: reason, updatedAt: work.now })
    .where(eq(consignments.id, id));
  const { place } = await readConsignment(work, id);
  if (place.kind === 'branch' || place.kind === 'town')
    await placeGoods(work, [next], place, work.now);
  await placeGoods(work, [row], { kind: 'handed_over' }, work.now);
  if (kind === 'correction') await moveReceipts(work, row, next);
  if (!trip) return;
  await loadTrip(work, trip, { consignmentIds: [next.id] });
  await tellDriver(work, trip, {
    code: 'goods_rebooked',
    number: row.number,
    next: next.number,
    city: next.destCity,
  });
}
