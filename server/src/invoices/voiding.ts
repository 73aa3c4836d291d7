import { randomUUID } from 'node:crypto';
import { brokenRule } from '@lorrybook/domain/api/problem';
import type { Voiding } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { uncreditedSubtotal } from '@lorrybook/domain/invoices/settlements';
import {
  outrightObstacle,
  voidObstacle,
  voidsByNote,
} from '@lorrybook/domain/invoices/voiding';
import { idsOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { and, eq } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { invoices } from '../db/schema/invoices';
import { entries } from '../db/schema/ledger';
import type { MemberWork } from '../db/work';
import { releaseReceipts } from '../ledger/advances';
import { reverse } from '../ledger/reverse';
import { readInvoice } from './detail';
import { lockWithConsignments } from './lifecycle';
import { readInvoiceRow } from './locks';
import { issueCreditNote } from './notes';
import { freeConsignments } from './plan';
import { lockSeries } from './series';

/** Credits what is left of the invoice, and of each of its debit notes. */
async function creditTheRest(
  work: MemberWork,
  invoice: InvoiceDetail,
  reason: string
): Promise<void> {
  for (const bill of [invoice, ...invoice.debitNotes]) {
    const subtotalPaise = uncreditedSubtotal(bill);
    if (subtotalPaise === 0) continue;
    const debitNoteId = bill === invoice ? undefined : bill.id;
    await issueCreditNote(work, invoice.id, {
      id: randomUUID(),
      subtotalPaise,
      reason,
      debitNoteId,
    });
  }
}

/** Money taken on a consignment was never the invoice's alone, and waits for the next one. */
export async function voidInvoice(
  work: MemberWork,
  id: string,
  { reason, outright }: Voiding
): Promise<void> {
  const { invoice: row } = await lockWithConsignments(work, id);
  if (row.status === 'void') return;
  if (!row.issuedAt) {
    throw brokenRule(
      'invoice_is_draft',
      'A draft has no number to void. Discard it instead.'
    );
  }
  if (outright) await lockSeries(work, row.branchGstin, row.issuedAt);
  const invoice = await readInvoice(work, id);
  const byNote = !outright && voidsByNote(invoice, indianDay(work.now));
  const obstacle =
    (byNote ? undefined : outrightObstacle(invoice)) ?? voidObstacle(invoice, byNote);
  if (obstacle) throw obstacle;

  const writeOffs = [invoice, ...invoice.debitNotes].flatMap((bill) => bill.writeOffs);
  if (byNote) await creditTheRest(work, invoice, reason);
  else {
    const posting = and(eq(entries.invoiceId, id), eq(entries.kind, 'invoice'));
    await reverse(work, posting, { kind: 'void', note: reason });
  }
  await reverse(work, isOneOf(entries.id, idsOf(writeOffs)), {
    kind: 'reversal',
    note: reason,
  });
  await releaseReceipts(work, await readInvoiceRow(work, id));
  await freeConsignments(work, row);
  await work.tx
    .update(invoices)
    .set({
      status: 'void',
      paymentLinkId: null,
      voidedAt: work.now,
      voidedByName: work.member.name,
      voidReason: reason,
      voidedByNote: byNote,
    })
    .where(eq(invoices.id, id));
}
