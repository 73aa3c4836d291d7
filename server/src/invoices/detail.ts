import { found, notFound, type Refusal } from '@lorrybook/domain/api/problem';
import type { PreviewRequest } from '@lorrybook/domain/invoices/calls';
import { possiblePayerIds } from '@lorrybook/domain/invoices/eligibility';
import { monthOf } from '@lorrybook/domain/invoices/months';
import type { InvoiceDetail, InvoicePreview } from '@lorrybook/domain/invoices/record';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { balanceOf } from '@lorrybook/domain/invoices/status';
import { taxReason } from '@lorrybook/domain/invoices/tax-wording';
import { idsOf, sumOf, uniqueBy } from '@lorrybook/domain/lists';
import { addDays, type Day, indianDay } from '@lorrybook/domain/time';
import { and, eq } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { issuerReader } from '../company/issuers';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { type InvoiceRow, invoiceSnapshots, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { settlingOf } from '../ledger/payments';
import { partiesById, readParty } from '../parties/queries';
import { receiptsReader } from './counted-receipts';
import { datingObstacle } from './dating';
import { isFiled } from './filing';
import { readInvoiceRow } from './locks';
import { notesOf } from './notes';
import { issueObstacle, type Plan, plannedColumns, planObstacle } from './plan';
import { snapshotWriter } from './snapshot';

type Remaking = Pick<InvoiceDetail, 'remadeAs' | 'unbilledIds'>;
const NOT_REMADE: Remaking = { remadeAs: [], unbilledIds: [] };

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
  obstacle: Refusal | undefined,
  day: Day = indianDay(work.now)
): Promise<
  Omit<InvoicePreview, 'payers' | 'dueAt' | 'dateFault'> & { partyName: string }
> {
  const { payer, rows } = plan;
  const columns = plannedColumns(await issuerReader(work), plan);
  const snapshotOf = await snapshotWriter(work, rows, day);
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
  const day = request.issuedAt ?? indianDay(work.now);
  const { branchGstin } = (await issuerReader(work))(first);
  return {
    ...(await review(work, plan, await planObstacle(work, plan), day)),
    dateFault: (await datingObstacle(work, branchGstin, rows, day))?.message ?? null,
    payers: payerIds.map((id) => found(payers.get(id), 'Party')),
    dueAt: addDays(day, (await readCompany(work)).dueDays),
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
    ...(await review(work, plan, issueObstacle(await issuerReader(work), plan))),
    payments: [],
    writeOffs: [],
    creditNotes: [],
    debitNotes: [],
    isFiled: false,
    ...NOT_REMADE,
  };
}

async function readRemaking({ tx }: Work, voided: InvoiceRow): Promise<Remaking> {
  const goods = await tx
    .select({
      id: consignments.id,
      invoice: { id: invoices.id, number: invoices.number },
    })
    .from(consignments)
    .leftJoin(invoices, and(eq(invoices.id, consignments.invoiceId), consignments.billed))
    .where(isOneOf(consignments.id, voided.consignmentIds))
    .orderBy(consignments.ordinal);
  return {
    remadeAs: uniqueBy(
      goods.flatMap(({ invoice }) => invoice ?? []),
      ({ id }) => id
    ),
    unbilledIds: idsOf(goods.filter(({ invoice }) => !invoice)),
  };
}

export async function readInvoice(work: Work, id: string): Promise<InvoiceDetail> {
  const { tx } = work;
  const invoice = await readInvoiceRow(work, id);
  if (!invoice.issuedAt) return readDraft(work, invoice);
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
    ...(await settlingOf(work, id)),
    ...(await notesOf(work, id)),
    isFiled: await isFiled(work, invoice.branchGstin, monthOf(invoice.issuedAt)),
    ...(invoice.status === 'void' ? await readRemaking(work, invoice) : NOT_REMADE),
  };
}
