import { randomUUID } from 'node:crypto';
import { found } from '@lorrybook/domain/api/problem';
import { MAX_INVOICE_LINES } from '@lorrybook/domain/invoices/status';
import { placeOfSupply } from '@lorrybook/domain/invoices/tax';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import { and, eq, sql } from 'drizzle-orm';
import { issuerReader } from '../company/issuers';
import { isOneOf, valueFor } from '../db/matching';
import type { ConsignmentRow } from '../db/schema/bookings';
import { IS_AUTOMATIC_DRAFT, invoices } from '../db/schema/invoices';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';
import { subtotalOf } from './charges';
import { lockInvoices } from './locks';
import { attachConsignments, type Plan, plannedColumns } from './plan';

export async function saveDraft(work: Work, plan: Plan): Promise<void> {
  const columns = plannedColumns(await issuerReader(work), plan);
  await work.tx
    .insert(invoices)
    .values({ ...columns, status: 'draft', createdAt: work.now });
  await attachConsignments(work, [plan], { billed: !plan.automatic });
}

/** Adds a consignment to the automatic draft for its payer, GSTIN, place of supply and treatment. */
export async function joinAutomaticDraft(work: Work, row: ConsignmentRow): Promise<void> {
  // Locked, so that two deliveries at once do not each start a draft.
  const [locked] = await work.tx
    .select()
    .from(parties)
    .where(eq(parties.id, row.payingPartyId))
    .for('no key update');
  const payer = found(locked, 'Party');
  const place = placeOfSupply(payer, row.pickupStateCode);
  const { branchGstin } = (await issuerReader(work))(row);
  const drafts = await lockInvoices(
    work,
    and(
      IS_AUTOMATIC_DRAFT,
      eq(invoices.partyId, payer.id),
      eq(invoices.branchGstin, branchGstin)
    )
  );
  const draft = drafts.find(
    ({ pickupStateCode, goodsTreatment, consignmentIds }) =>
      goodsTreatment === row.taxTreatment &&
      placeOfSupply(payer, pickupStateCode) === place &&
      consignmentIds.length < MAX_INVOICE_LINES
  );
  const plan = { id: draft?.id ?? randomUUID(), payer, rows: [row], automatic: true };
  if (!draft) return saveDraft(work, plan);
  await work.tx
    .update(invoices)
    .set({
      consignmentIds: [...draft.consignmentIds, row.id],
      subtotalPaise: draft.subtotalPaise + subtotalOf([row]),
    })
    .where(eq(invoices.id, draft.id));
  await attachConsignments(work, [plan], { billed: false });
}

/** Takes consignments out of their automatic drafts for `reattach`. An emptied draft goes. */
export async function leavingAutomaticDrafts<T>(
  work: Work,
  rows: readonly ConsignmentRow[],
  reattach: () => Promise<T>
): Promise<T> {
  const leaving = rows.filter(({ invoiceId }) => invoiceId !== null);
  if (leaving.length === 0) return reattach();
  const byDraft = groupBy(leaving, ({ invoiceId }) => invoiceId as string);
  const isLeft = isOneOf(invoices.id, [...byDraft.keys()]);
  const lost = [...byDraft].map(([id, own]) => [id, subtotalOf(own)] as const);
  const drafts = await lockInvoices(work, isLeft);
  await work.tx
    .update(invoices)
    .set({
      subtotalPaise: sql`subtotal_paise - ${valueFor(invoices.id, lost)}::bigint`,
      consignmentIds: sql`array(
        select line from unnest(consignment_ids) as line
        where line <> all(${`{${idsOf(leaving)}}`}::uuid[]))`,
    })
    .where(isLeft);
  const result = await reattach();
  await work.tx.delete(invoices).where(and(isLeft, sql`consignment_ids = '{}'`));
  for (const { id } of drafts) work.announce({ topic: 'invoice', id });
  return result;
}
