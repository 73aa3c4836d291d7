import { found, notFound, type Refusal } from '@lorrybook/domain/api/problem';
import type { PreviewRequest } from '@lorrybook/domain/invoices/calls';
import { possiblePayerIds } from '@lorrybook/domain/invoices/eligibility';
import type { InvoiceDetail, InvoicePreview } from '@lorrybook/domain/invoices/record';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { balanceOf } from '@lorrybook/domain/invoices/status';
import { taxReason } from '@lorrybook/domain/invoices/tax-wording';
import { sumOf } from '@lorrybook/domain/lists';
import { addDays, indianDay } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { type InvoiceRow, invoiceSnapshots } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { paymentsOnBill } from '../ledger/payments';
import { partiesById, readParty } from '../parties/queries';
import { receiptsReader } from './counted-receipts';
import { creditNotesOf } from './credit-notes';
import { readInvoiceRow } from './locks';
import { issueObstacle, type Plan, plannedColumns, planObstacle } from './plan';
import { snapshotWriter } from './snapshot';

function readConsignments(
  { tx }: Work,
  ids: readonly string[]
): Promise<ConsignmentRow[]> {
  return tx
    .select()
    .from(consignments)
    .where(isOneOf(consignments.id, ids))
    .orderBy(consignments.ordinal);
}

/** What the plan would be, were it issued now. */
async function review(
  work: Work,
  plan: Plan,
  obstacle: Refusal | undefined
): Promise<Omit<InvoicePreview, 'payers' | 'dueAt'> & { partyName: string }> {
  const { payer, rows } = plan;
  const columns = plannedColumns(await readCompany(work), plan);
  const snapshotOf = await snapshotWriter(work, rows);
  const receiptsOf = await receiptsReader(work, rows);
  return {
    ...columns,
    ...snapshotOf(payer, rows, columns.treatment),
    taxReason: taxReason(columns, payer),
    obstacle: obstacle?.message ?? null,
    advancesPaise: sumOf(
      rows.flatMap((row) => receiptsOf(row, payer.id).counted),
      settledBy
    ),
  };
}

export async function previewInvoice(
  work: Work,
  request: PreviewRequest
): Promise<InvoicePreview> {
  const rows = await readConsignments(work, request.consignmentIds);
  const [first] = rows;
  if (!first || rows.length < new Set(request.consignmentIds).size)
    throw notFound('Consignment');
  const payerIds = possiblePayerIds(first).filter((id) =>
    rows.every((row) => possiblePayerIds(row).includes(id))
  );
  const usualId = payerIds.includes(first.payingPartyId)
    ? first.payingPartyId
    : payerIds[0];
  const payer = await readParty(work, request.partyId ?? usualId ?? first.payingPartyId);
  const plan = { id: '', payer, rows, treatment: request.treatment };
  const payers = await partiesById(work, payerIds);
  return {
    ...(await review(work, plan, await planObstacle(work, plan))),
    payers: payerIds.map((id) => found(payers.get(id), 'Party')),
    dueAt: addDays(indianDay(work.now), (await readCompany(work)).dueDays),
  };
}

async function readDraft(work: Work, draft: InvoiceRow): Promise<InvoiceDetail> {
  const { id, automatic, chosenTreatment: treatment } = draft;
  const rows = await readConsignments(work, draft.consignmentIds);
  const payer = await readParty(work, draft.partyId);
  const plan = { id, payer, rows, treatment, automatic };
  return {
    ...draft,
    ...balanceOf(draft),
    ...(await review(work, plan, issueObstacle(await readCompany(work), plan))),
    payments: [],
    creditNotes: [],
  };
}

export async function readInvoice(work: Work, id: string): Promise<InvoiceDetail> {
  const { tx } = work;
  const invoice = await readInvoiceRow(work, id);
  if (invoice.status === 'draft') return readDraft(work, invoice);
  const [snapshot] = await tx
    .select()
    .from(invoiceSnapshots)
    .where(eq(invoiceSnapshots.id, id));
  const { content } = found(snapshot, 'Invoice');
  return {
    ...invoice,
    ...balanceOf(invoice),
    ...content,
    taxReason: taxReason(invoice, content.recipient),
    obstacle: null,
    advancesPaise: 0,
    payments: await paymentsOnBill(work, id),
    creditNotes: await creditNotesOf(work, id),
  };
}
