import { MAX_PAISE } from '@lorrybook/domain/api/fields';
import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import type {
  ConsignmentBilling,
  NewAdjustment,
} from '@lorrybook/domain/invoices/billing-calls';
import { canBeInvoiced } from '@lorrybook/domain/invoices/status';
import { formatRupees } from '@lorrybook/domain/money';
import { eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { adjustments } from '../db/schema/adjustments';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { invoices } from '../db/schema/invoices';
import type { MemberWork, Work } from '../db/work';
import { paymentsOnConsignment } from '../ledger/payments';
import { billedCharges } from './charges';
import { duesReader } from './collection';
import { lockInvoice } from './locks';

const SUM_COLUMNS = {
  freight: 'addedFreightPaise',
  loading: 'addedLoadingPaise',
  other: 'addedOtherPaise',
} as const;

export async function readBilling(work: Work, id: string): Promise<ConsignmentBilling> {
  const { tx } = work;
  const [stored] = await tx.select().from(consignments).where(eq(consignments.id, id));
  const row = found(stored, 'Consignment');
  const dues = (await duesReader(work, [row]))(row);
  return {
    ...dues,
    canInvoice: !row.billed && canBeInvoiced(row.status),
    canAdjust: row.status !== 'cancelled' && !dues.invoice?.number,
    adjustments: await tx
      .select()
      .from(adjustments)
      .where(eq(adjustments.consignmentId, id))
      .orderBy(adjustments.ordinal),
    receipts: await paymentsOnConsignment(work, id),
  };
}

function assertAdjustable(
  row: ConsignmentRow,
  { head }: NewAdjustment,
  change: number
): void {
  if (row.status === 'cancelled') {
    throw brokenRule('consignment_cancelled', `${row.number} is cancelled.`);
  }
  const charged = billedCharges(row)[`${head}Paise`];
  if (charged + change < 0) {
    throw invalidField(
      'amountPaise',
      `Deduct at most the ${formatRupees(charged)} charged as ${head}`
    );
  }
  if (charged + change > MAX_PAISE) {
    throw invalidField('amountPaise', 'A charge comes to at most ₹100 crore');
  }
  // An edit could then lower the booked charge beneath its deductions.
  if (row.status === 'booked' && row[SUM_COLUMNS[head]] + change < 0) {
    throw brokenRule(
      'still_editable',
      `${row.number} is still only booked. Edit its charges instead.`
    );
  }
}

export async function adjustCharges(
  work: MemberWork,
  consignmentId: string,
  adjustment: NewAdjustment
): Promise<void> {
  const { tx } = work;
  const { id, kind, head, reason } = adjustment;
  const amountPaise =
    kind === 'deduction' ? -adjustment.amountPaise : adjustment.amountPaise;
  const row = await lockConsignment(work, consignmentId);
  const invoice = row.invoiceId ? await lockInvoice(work, row.invoiceId) : null;
  if (invoice?.number) {
    throw brokenRule(
      'already_invoiced',
      `${row.number} is on ${invoice.number}. Issue a credit or debit note, or void it and invoice again.`
    );
  }
  assertAdjustable(row, adjustment, amountPaise);
  const byName = work.member.name;
  await tx
    .insert(adjustments)
    .values({ id, consignmentId, head, amountPaise, reason, byName, at: work.now });
  await tx
    .update(consignments)
    .set({ [SUM_COLUMNS[head]]: row[SUM_COLUMNS[head]] + amountPaise })
    .where(eq(consignments.id, consignmentId));
  work.announce({ topic: 'consignment', id: consignmentId });
  if (!invoice) return;
  await tx
    .update(invoices)
    .set({ subtotalPaise: invoice.subtotalPaise + amountPaise })
    .where(eq(invoices.id, invoice.id));
  work.announce({ topic: 'invoice', id: invoice.id });
}
