import type { Page } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import type { InvoiceQuery } from '@lorrybook/domain/invoices/calls';
import type { Invoice } from '@lorrybook/domain/invoices/record';
import { balanceOf } from '@lorrybook/domain/invoices/status';
import { taxAmounts, taxBasis } from '@lorrybook/domain/invoices/tax';
import { idsOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { and, eq, gte, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { isOneOf } from '../db/matching';
import { keyset } from '../db/paging';
import { consignments } from '../db/schema/bookings';
import {
  type InvoiceRow,
  IS_UNPAID,
  invoiceNotes,
  invoices,
} from '../db/schema/invoices';
import type { Work } from '../db/work';
import { partiesById, partyMatcher } from '../parties/queries';

/** An issued invoice is as it was stored. A draft follows its party and the company's settings. */
export async function asInvoices(
  work: Work,
  rows: readonly InvoiceRow[]
): Promise<Invoice[]> {
  const listed = rows.map((row) => ({ ...row, ...balanceOf(row) }));
  const drafts = rows.filter(({ status }) => status === 'draft');
  if (drafts.length === 0) return listed;
  const company = await readCompany(work);
  const payers = await partiesById(
    work,
    drafts.map(({ partyId }) => partyId)
  );
  return listed.map((row) => {
    if (row.status !== 'draft') return row;
    const payer = found(payers.get(row.partyId), 'Party');
    const { pickupStateCode } = row;
    const treatment = row.chosenTreatment ?? row.goodsTreatment;
    const issuer = { ...company, gstin: row.branchGstin || company.gstin };
    const basis = taxBasis({ company: issuer, payer, pickupStateCode, treatment });
    return {
      ...row,
      partyName: payer.name,
      ...basis,
      ...taxAmounts(row.subtotalPaise, basis),
    };
  });
}

/** A number, its start (`inv/26`) or its last digits (`12`). */
function isNumbered(
  { number, sequence }: typeof invoices | typeof invoiceNotes,
  text: string
): SQL | undefined {
  const [, start = '', digits] = /^([\w-]+\/[\d-]+\/)?(\d{1,7})$/.exec(text) ?? [];
  const startsWith = (typed: string): SQL =>
    sql`starts_with(${number}, ${typed.toUpperCase()})`;
  if (digits && Number(digits) > 0)
    return and(eq(sequence, Number(digits)), startsWith(start));
  return /^[\w-]{1,5}\//.test(text) ? startsWith(text) : undefined;
}

/** By an invoice's number, that of one of its notes, or an LR number on it. */
async function numberMatches({ tx }: Work, text: string): Promise<SQL | undefined> {
  const lorryReceipt = readConsignmentNumber(text);
  if (lorryReceipt) {
    return sql`${invoices.id} = (select invoice_id from ${consignments} where consignments.number = ${lorryReceipt})`;
  }
  // Bare digits mean an invoice.
  const isNote = text.includes('/') && isNumbered(invoiceNotes, text);
  const noted = isNote
    ? await tx
        .selectDistinct({ id: invoiceNotes.invoiceId })
        .from(invoiceNotes)
        .where(isNote)
    : [];
  return or(
    isNumbered(invoices, text),
    noted.length > 0 ? isOneOf(invoices.id, idsOf(noted)) : undefined
  );
}

function statusMatches(
  { now }: Work,
  status: NonNullable<InvoiceQuery['status']>
): SQL | undefined {
  if (status === 'unpaid') return IS_UNPAID;
  if (status === 'overdue') return and(IS_UNPAID, lt(invoices.dueAt, indianDay(now)));
  return eq(invoices.status, status);
}

export async function listInvoices(
  work: Work,
  query: InvoiceQuery
): Promise<Page<Invoice>> {
  const { q, status, partyId, from, to } = query;
  const { ordinal, issuedAt } = invoices;
  // Both give one order, but with the day an old period is found without passing the newer ones.
  const keys =
    from || to
      ? keyset(query, { issuedAt, ordinal }, 'desc')
      : keyset(query, { ordinal }, 'desc');
  const rows = await work.tx
    .select()
    .from(invoices)
    .where(
      and(
        keys.after,
        q
          ? or(
              await numberMatches(work, q),
              (await partyMatcher(work, q))(invoices.partyId)
            )
          : undefined,
        status && statusMatches(work, status),
        partyId ? eq(invoices.partyId, partyId) : undefined,
        from ? gte(invoices.issuedAt, from) : undefined,
        to ? lte(invoices.issuedAt, to) : undefined
      )
    )
    .orderBy(...keys.order)
    .limit(keys.limit);
  const { items, nextCursor } = keys.page(rows);
  return { items: await asInvoices(work, items), nextCursor };
}
