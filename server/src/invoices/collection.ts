import { found } from '@lorrybook/domain/api/problem';
import { isPaidAtDoor } from '@lorrybook/domain/bookings/terms';
import type { ConsignmentBilling } from '@lorrybook/domain/invoices/billing-calls';
import type { NewPayment } from '@lorrybook/domain/invoices/payment-calls';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { taxAmounts, taxBasis } from '@lorrybook/domain/invoices/tax';
import { groupBy, idsOf, sumOf } from '@lorrybook/domain/lists';
import { readCompany } from '../company/company';
import { isOneOf } from '../db/matching';
import type { ConsignmentRow } from '../db/schema/bookings';
import { invoices } from '../db/schema/invoices';
import type { MemberWork, Work } from '../db/work';
import { partiesById } from '../parties/queries';
import { subtotalOf } from './charges';
import { asInvoices } from './queries';
import { receiveOnConsignment, standingReceipts } from './receipts';

type Dues = Omit<
  ConsignmentBilling,
  'canInvoice' | 'canAdjust' | 'adjustments' | 'receipts'
>;

/** Gives a way to tell what is owed on each of these consignments, after at most five queries. */
export async function duesReader(
  work: Work,
  rows: readonly ConsignmentRow[]
): Promise<(row: ConsignmentRow) => Dues> {
  const company = await readCompany(work);
  const payers = await partiesById(
    work,
    rows.map((row) => row.payingPartyId)
  );
  const stored = await work.tx
    .select()
    .from(invoices)
    .where(
      isOneOf(
        invoices.id,
        rows.flatMap((row) => row.invoiceId ?? [])
      )
    );
  const invoiceOf = new Map(
    (await asInvoices(work, stored)).map((each) => [each.id, each])
  );
  const receiptsOf = groupBy(
    await standingReceipts(work, idsOf(rows)),
    (each) => each.consignmentId
  );
  return (row) => {
    const invoice = invoiceOf.get(row.invoiceId ?? '') ?? null;
    const payer = found(payers.get(row.payingPartyId), 'Party');
    const basis =
      invoice ?? taxBasis({ company, payer, pickupStateCode: row.pickupStateCode });
    const { subtotalPaise, taxPaise, totalPaise } = taxAmounts(subtotalOf([row]), basis);
    const receivedPaise = sumOf(receiptsOf.get(row.id) ?? [], settledBy);
    const isCancelled = row.status === 'cancelled';
    const unpaid = isCancelled ? 0 : Math.max(totalPaise - receivedPaise, 0);
    return {
      invoice,
      treatment: basis.treatment,
      taxRatePct: basis.taxRatePct,
      subtotalPaise,
      taxPaise,
      totalPaise,
      receivedPaise,
      leftToCollectPaise:
        invoice && isInForce(invoice.status)
          ? Math.min(unpaid, invoice.balancePaise)
          : unpaid,
      refundDuePaise: isCancelled ? receivedPaise : 0,
    };
  };
}

/** What a driver must take at each door: To Pay freight that the consignee still owes, with GST. */
export async function amountsToCollect(
  work: Work,
  rows: readonly ConsignmentRow[]
): Promise<Map<string, number>> {
  const amounts = new Map(rows.map(({ id }) => [id, 0]));
  const toPay = rows.filter(({ freightTerms }) => freightTerms === 'to_pay');
  if (toPay.length === 0) return amounts;
  const duesOf = await duesReader(work, toPay);
  for (const row of toPay) {
    const { invoice, leftToCollectPaise } = duesOf(row);
    if (isPaidAtDoor(row, invoice)) amounts.set(row.id, leftToCollectPaise);
  }
  return amounts;
}

/** Records what was taken with a POD, once for its id, whether or not there is an invoice yet. */
export async function recordCollection(
  work: MemberWork,
  consignment: Pick<ConsignmentRow, 'id'>,
  {
    id,
    amountPaise,
    method,
    at,
  }: Pick<NewPayment, 'id' | 'amountPaise' | 'method' | 'at'>
): Promise<void> {
  if (amountPaise === 0) return;
  const receipt = {
    id,
    amountPaise,
    method,
    at,
    tdsPaise: 0,
    reference: 'Collected on delivery',
  };
  await receiveOnConsignment(work, consignment.id, receipt);
}
