import { randomUUID } from 'node:crypto';
import { readCompany } from '../company/company';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { readParty } from '../parties/queries';
import { joinAutomaticDraft } from './drafts';
import { issueNew } from './issue';

async function issueAlone(work: Work, row: ConsignmentRow): Promise<void> {
  const payer = await readParty(work, row.payingPartyId);
  await issueNew(work, [{ id: randomUUID(), payer, rows: [row], automatic: true }]);
}

/** Invoices a consignment that was just delivered, as the company's setting says. */
export async function billOnDelivery(
  work: Work,
  consignment: ConsignmentRow
): Promise<void> {
  const { autoInvoice } = await readCompany(work);
  if (autoInvoice === 'off' || consignment.invoiceId) return;
  const bill = autoInvoice === 'issue' ? issueAlone : joinAutomaticDraft;
  try {
    // In a savepoint: whatever goes wrong here, the delivery stands and shows as unbilled.
    await work.tx.transaction(() => bill(work, consignment));
  } catch (error) {
    work.services.log.error({ err: error }, 'Automatic invoicing failed');
  }
}
