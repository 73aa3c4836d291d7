import { randomBytes } from 'node:crypto';
import type { Company } from '@lorrybook/domain/company/settings';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { balanceOf } from '@lorrybook/domain/invoices/status';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { invoices } from '../db/schema/invoices';
import { inCompany, type Work } from '../db/work';
import type { Services } from '../services';
import { readInvoice } from './detail';
import { assertInForce, lockInvoice } from './locks';

/** 128 bits: unguessable, and short enough for a text message. */
const LINK_BYTES = 16;

/** An invoice has one link, made when it is first asked for. */
export async function paymentLink(
  work: Work,
  id: string
): Promise<{ url: string; message: string }> {
  const invoice = await lockInvoice(work, id);
  assertInForce(invoice, 'have a payment link');
  const paymentLinkId = invoice.paymentLinkId ?? randomBytes(LINK_BYTES).toString('hex');
  await work.tx.update(invoices).set({ paymentLinkId }).where(eq(invoices.id, id));
  const url = `${work.services.publicUrl()}/pay/${paymentLinkId}`;
  const { name } = await readCompany(work);
  const { balancePaise } = balanceOf(invoice);
  const state =
    balancePaise > 0 && invoice.dueAt
      ? `${formatRupees(balancePaise)} is due by ${formatDay(invoice.dueAt)}. See it and pay`
      : 'Nothing is due. See it';
  return { url, message: `Invoice ${invoice.number} from ${name}. ${state} at ${url}` };
}

export interface LinkedInvoice {
  invoice: InvoiceDetail;
  /** As it is today, so that money goes to the account that is in use. */
  company: Company;
}

export async function readLinkedInvoice(
  services: Services,
  linkId: string
): Promise<LinkedInvoice | undefined> {
  if (!/^[0-9a-f]+$/.test(linkId)) return undefined;
  const [link] = await services.database.db
    .select({ companyId: invoices.companyId, id: invoices.id })
    .from(invoices)
    .where(eq(invoices.paymentLinkId, linkId));
  return (
    link &&
    inCompany(services, { companyId: link.companyId, member: null }, async (work) => ({
      invoice: await readInvoice(work, link.id),
      company: await readCompany(work),
    }))
  );
}
