import { brokenRule } from '@lorrybook/domain/api/problem';
import type { NewInvoice } from '@lorrybook/domain/invoices/calls';
import { idsOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import type { Day } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { lockConsignments } from '../bookings/locks';
import { issuerReader } from '../company/issuers';
import type { ConsignmentRow } from '../db/schema/bookings';
import { type InvoiceRow, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { lockDebitNotes } from '../ledger/bills';
import { readParty } from '../parties/queries';
import { leavingAutomaticDrafts, saveDraft } from './drafts';
import { issueDraft, issueNew } from './issue';
import { assertInForce, lockInvoice, readInvoiceRow } from './locks';
import {
  freeConsignments,
  inBookingOrder,
  issueObstacle,
  plannedColumns,
  planObstacle,
} from './plan';

export async function createInvoice(work: Work, request: NewInvoice): Promise<void> {
  const rows = inBookingOrder(await lockConsignments(work, request.consignmentIds));
  const payer = await readParty(work, request.partyId);
  const plan = { id: request.id, payer, rows, treatment: request.treatment };
  const obstacle = await planObstacle(work, plan);
  if (obstacle) throw obstacle;
  if (request.draft)
    await leavingAutomaticDrafts(work, rows, () => saveDraft(work, plan));
  else await issueNew(work, [plan], request.issuedAt);
}

export async function lockWithConsignments(
  work: Work,
  id: string
): Promise<{ invoice: InvoiceRow; rows: ConsignmentRow[] }> {
  const { consignmentIds, partyId } = await readInvoiceRow(work, id);
  const locked = await lockConsignments(work, consignmentIds);
  await lockDebitNotes(work, partyId, id);
  const invoice = await lockInvoice(work, id);
  const held = new Set(idsOf(locked));
  // A delivery joined it meanwhile, and its lock would now be out of order.
  if (invoice.consignmentIds.some((each) => !held.has(each))) {
    throw brokenRule(
      'draft_changed',
      'A delivery has just joined this draft. Check it again.'
    );
  }
  return { invoice, rows: inBookingOrder(locked.filter((row) => row.invoiceId === id)) };
}

/** Asked again, it leaves the issued invoice as it is. */
export async function issueInvoice(
  work: Work,
  id: string,
  { totalPaise: seenTotalPaise, issuedAt }: { totalPaise?: number; issuedAt?: Day }
): Promise<void> {
  const { invoice, rows } = await lockWithConsignments(work, id);
  if (invoice.status !== 'draft') return assertInForce(invoice, 'be issued again');
  const payer = await readParty(work, invoice.partyId);
  const { chosenTreatment: treatment, automatic } = invoice;
  const plan = { id, payer, rows, treatment, automatic };
  const issuerOf = await issuerReader(work);
  const obstacle = issueObstacle(issuerOf, plan);
  if (obstacle) throw obstacle;
  const { totalPaise } = plannedColumns(issuerOf, plan);
  if (totalPaise !== (seenTotalPaise ?? totalPaise)) {
    throw brokenRule(
      'draft_changed',
      `This draft has changed, and now comes to ${formatRupees(totalPaise)}. Check it again.`
    );
  }
  await issueDraft(work, plan, issuedAt);
}

export async function discardDraft(work: Work, id: string): Promise<void> {
  const { invoice } = await lockWithConsignments(work, id);
  if (invoice.status !== 'draft') {
    throw brokenRule(
      'invoice_is_issued',
      `${invoice.number} has been issued, so it can be voided but never deleted.`
    );
  }
  await freeConsignments(work, invoice);
  await work.tx.delete(invoices).where(eq(invoices.id, id));
}
