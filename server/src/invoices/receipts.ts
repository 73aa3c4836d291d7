import { randomUUID } from 'node:crypto';
import { brokenRule } from '@lorrybook/domain/api/problem';
import type { NewPayment } from '@lorrybook/domain/invoices/payment-calls';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { and, isNull, sql } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { type PaymentRow, payments } from '../db/schema/payments';
import type { MemberWork, Work } from '../db/work';
import { lockInvoice, settle } from './locks';
import { paymentColumns, tellOfPayment } from './payments';

export function standingReceipts(
  { tx }: Work,
  consignmentIds: readonly string[]
): Promise<PaymentRow[]> {
  return tx
    .select()
    .from(payments)
    .where(
      and(isOneOf(payments.consignmentId, consignmentIds), isNull(payments.reversedAt))
    );
}

/** A receipt that has no invoice belongs in the account of whoever owes the freight now. */
export async function passReceiptsToPayer(
  { tx }: Work,
  consignmentIds: readonly string[]
): Promise<void> {
  await tx
    .update(payments)
    .set({
      partyId: sql`(select paying_party_id from ${consignments} where consignments.id = payments.consignment_id)`,
    })
    .where(
      and(isOneOf(payments.consignmentId, consignmentIds), isNull(payments.invoiceId))
    );
}

/** Stores a receipt on a locked consignment, and on its invoice if it has one. False for a repeat. */
async function addReceipt(
  work: MemberWork,
  row: ConsignmentRow,
  receipt: NewPayment
): Promise<boolean> {
  const held =
    row.billed && row.invoiceId ? await lockInvoice(work, row.invoiceId) : null;
  const invoice = held && isInForce(held.status) ? held : null;
  const added = await work.tx
    .insert(payments)
    .values({
      ...paymentColumns(work, receipt),
      consignmentId: row.id,
      branchId: row.originBranchId,
      invoiceId: invoice?.id,
      partyId: invoice?.partyId ?? row.payingPartyId,
    })
    .onConflictDoNothing()
    .returning({ id: payments.id });
  if (added.length === 0) return false;
  if (invoice) await settle(work, [invoice], () => settledBy(receipt));
  work.announce({ topic: 'consignment', id: row.id });
  return true;
}

export async function receiveOnConsignment(
  work: MemberWork,
  consignmentId: string,
  receipt: NewPayment
): Promise<void> {
  const row = await lockConsignment(work, consignmentId);
  if (row.status === 'cancelled') {
    throw brokenRule(
      'consignment_cancelled',
      `${row.number} is cancelled, so nothing is owed on it.`
    );
  }
  if (await addReceipt(work, row, receipt)) {
    await tellOfReceipt(work, row, receipt);
  }
}

type Advance = Pick<NewPayment, 'amountPaise' | 'method' | 'at'>;

/** Records money taken with a booking, and tells nobody. */
export async function takeAdvance(
  work: MemberWork,
  consignmentId: string,
  advance: Advance
): Promise<void> {
  await addReceipt(work, await lockConsignment(work, consignmentId), {
    ...advance,
    id: randomUUID(),
    tdsPaise: 0,
    reference: 'Taken with the booking',
  });
}

export function tellOfReceipt(
  work: MemberWork,
  { id, number }: Pick<ConsignmentRow, 'id' | 'number'>,
  advance: Advance
): Promise<void> {
  return tellOfPayment(work, advance, `on ${number}`, 'consignment', id);
}
