import { randomUUID } from 'node:crypto';
import { brokenRule } from '@lorrybook/domain/api/problem';
import type { NewPayment } from '@lorrybook/domain/invoices/payment-calls';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { roundingOf } from '@lorrybook/domain/invoices/whole-rupees';
import { lockConsignment } from '../bookings/locks';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { MemberWork } from '../db/work';
import { atCounter, atDoor, type Handler } from '../ledger/holders';
import { paymentEntry } from '../ledger/kinds/payment';
import { writeOffEntry } from '../ledger/kinds/write-off';
import { post } from '../ledger/post';

import { duesReader } from './collection';
import { lockInvoice } from './locks';
import { dated, tellOfPayment } from './payments';

/** Posts a receipt on a locked consignment, and on its invoice if it has one. */
async function addReceipt(
  work: MemberWork,
  row: ConsignmentRow,
  receipt: NewPayment,
  handler: Handler
): Promise<void> {
  if (row.status === 'cancelled') {
    throw brokenRule(
      'consignment_cancelled',
      `${row.number} is cancelled, so nothing is owed on it.`
    );
  }
  const held =
    row.billed && row.invoiceId ? await lockInvoice(work, row.invoiceId) : null;
  const invoice = held && isInForce(held.status) ? held : undefined;
  const received = {
    ...dated(work, receipt),
    ...handler,
    consignmentId: row.id,
    originBranchId: row.originBranchId,
  };
  const partyId = invoice?.partyId ?? row.payingPartyId;
  const { leftToCollectPaise } = (await duesReader(work, [row]))(row);
  const { consignmentId, originBranchId, at } = received;
  const rounding = {
    ...{ consignmentId, originBranchId, at, partyId },
    amountPaise: roundingOf(receipt, leftToCollectPaise),
    receiptId: receipt.id,
    reason: 'Rounded to the rupee',
  };
  await post(work, [
    paymentEntry({ ...received, partyId }, invoice),
    ...(rounding.amountPaise === 0 ? [] : [writeOffEntry(rounding, invoice)]),
  ]);
  work.announce({ topic: 'consignment', id: row.id });
}

type Taken = Pick<NewPayment, 'amountPaise' | 'method' | 'at'>;

export function tellOfReceipt(
  work: MemberWork,
  { id, number }: Pick<ConsignmentRow, 'id' | 'number'>,
  taken: Taken
): Promise<void> {
  return tellOfPayment(work, taken, { on: number }, 'consignment', id);
}

export async function receiveOnConsignment(
  work: MemberWork,
  consignmentId: string,
  receipt: NewPayment
): Promise<void> {
  const row = await lockConsignment(work, consignmentId);
  await addReceipt(work, row, receipt, await atCounter(work, row.originBranchId));
  await tellOfReceipt(work, row, receipt);
}

/** Records money taken with a booking, and tells nobody. */
export async function takeAdvance(
  work: MemberWork,
  consignmentId: string,
  advance: Taken
): Promise<void> {
  const row = await lockConsignment(work, consignmentId);
  const reference = 'Taken with the booking';
  const receipt = { ...advance, id: randomUUID(), tdsPaise: 0, reference };
  await addReceipt(work, row, receipt, await atCounter(work, row.originBranchId));
}

export const ON_DELIVERY = 'Collected on delivery';

/** Records what was taken with a POD, whether or not there is an invoice yet. */
export async function recordCollection(
  work: MemberWork,
  { id }: Pick<ConsignmentRow, 'id'>,
  collection: Taken & Pick<NewPayment, 'id'>,
  counterId?: string
): Promise<void> {
  const row = await lockConsignment(work, id);
  const receipt = { ...collection, tdsPaise: 0, reference: ON_DELIVERY };
  const handler = counterId ? { branchId: counterId } : await atDoor(work, row);
  await addReceipt(work, row, receipt, handler);
  await tellOfReceipt(work, row, receipt);
}
