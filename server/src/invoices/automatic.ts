import { randomUUID } from 'node:crypto';
import { readCompany } from '../company/company';
import { issuerReader } from '../company/issuers';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { readParty } from '../parties/queries';
import { joinAutomaticDraft } from './drafts';
import { issueNew } from './issue';
import { issueObstacle } from './plan';

/** Invoices a consignment that was just delivered, as the company's setting says. */
export async function billOnDelivery(
  work: Work,
  consignment: ConsignmentRow
): Promise<void> {
  const company = await readCompany(work);
  if (company.autoInvoice === 'off' || consignment.invoiceId) return;
  const payer = await readParty(work, consignment.payingPartyId);
  const plan = { id: randomUUID(), payer, rows: [consignment], automatic: true };
  if (issueObstacle(await issuerReader(work), plan)) return;
  try {
    // In a savepoint: whatever goes wrong here, the delivery stands and shows as unbilled.
    await work.tx.transaction(async () => {
      if (company.autoInvoice === 'issue') await issueNew(work, [plan]);
      else await joinAutomaticDraft(work, consignment);
    });
  } catch (error) {
    work.services.log.error({ err: error }, 'Automatic invoicing failed');
  }
}
