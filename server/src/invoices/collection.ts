import { found } from '@lorrybook/domain/api/problem';
import { isPaidAtDoor } from '@lorrybook/domain/bookings/terms';
import type { ConsignmentBilling } from '@lorrybook/domain/invoices/billing-calls';
import type { Invoice } from '@lorrybook/domain/invoices/record';
import { settledBy, shareBalance } from '@lorrybook/domain/invoices/spread';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { taxAmounts, taxBasis } from '@lorrybook/domain/invoices/tax';
import { wholeRupees } from '@lorrybook/domain/invoices/whole-rupees';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import { getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { readCompany } from '../company/company';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { invoices } from '../db/schema/invoices';
import type { EntryRow } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { partiesById } from '../parties/queries';
import { CHARGED, readCharges, subtotalOf } from './charges';
import { receiptsReader } from './counted-receipts';
import { asInvoices } from './queries';

/** All that a consignment's dues follow from, for a query of many. */
export const OWING = {
  ...CHARGED,
  ...pick(getTableColumns(consignments), [
    'status',
    'freightTerms',
    'consignorId',
    'consigneeId',
    'payerId',
    'pickupStateCode',
    'taxTreatment',
  ]),
};
type Owing = Pick<ConsignmentRow, keyof typeof OWING>;

type Dues = Omit<
  ConsignmentBilling,
  'canInvoice' | 'canAdjust' | 'adjustments' | 'receipts'
>;

/** Where money has come on an invoice as a whole, its consignments share what is left of it. */
function isShared({ status, consignmentIds }: Invoice): boolean {
  return status === 'part_paid' && consignmentIds.length > 1;
}

function moneyIn(receipts: readonly EntryRow[]): number {
  return sumOf(receipts, (each) => (each.kind === 'write_off' ? 0 : settledBy(each)));
}

/** Gives a way to tell what is owed on each of these consignments, after a few queries. */
export async function duesReader(
  work: Work,
  rows: readonly Owing[]
): Promise<(row: Owing) => Dues> {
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
  const listed = await asInvoices(work, stored);
  const invoiceOf = new Map(listed.map((each) => [each.id, each]));
  const sharingIds = listed.filter(isShared).flatMap((each) => each.consignmentIds);
  const sharing = sharingIds.length > 0 ? await readCharges(work, sharingIds) : [];
  const receiptsOf = await receiptsReader(work, [...rows, ...sharing]);
  const shares = new Map(
    [...groupBy(sharing, (row) => row.invoiceId)].flatMap(([id, own]) => {
      const invoice = found(invoiceOf.get(id ?? ''), 'Invoice');
      const unpaid = own.map((row) => ({
        id: row.id,
        paise:
          taxAmounts(subtotalOf([row]), invoice).totalPaise -
          sumOf(receiptsOf(row, invoice.partyId).counted, settledBy),
      }));
      return [...shareBalance(invoice.balancePaise, unpaid)];
    })
  );
  return (row) => {
    const invoice = invoiceOf.get(row.invoiceId ?? '') ?? null;
    const payer = found(payers.get(row.payingPartyId), 'Party');
    const basis =
      invoice ??
      taxBasis({
        company,
        payer,
        pickupStateCode: row.pickupStateCode,
        treatment: row.taxTreatment,
      });
    const { subtotalPaise, taxPaise, totalPaise } = taxAmounts(subtotalOf([row]), basis);
    const { counted, leftBehind } = receiptsOf(row, invoice?.partyId ?? payer.id);
    const receivedPaise = moneyIn(counted);
    const settledPaise = sumOf(counted, settledBy);
    const isCancelled = row.status === 'cancelled';
    const unpaid = isCancelled ? 0 : Math.max(totalPaise - settledPaise, 0);
    const toRefund = isCancelled ? [...leftBehind, ...counted] : leftBehind;
    const owedBack = [...groupBy(toRefund, (each) => each.partyId)].find(
      ([, own]) => moneyIn(own) > 0
    );
    return {
      invoice,
      treatment: basis.treatment,
      taxRatePct: basis.taxRatePct,
      subtotalPaise,
      taxPaise,
      totalPaise,
      receivedPaise,
      writtenOffPaise: settledPaise - receivedPaise,
      leftToCollectPaise:
        invoice && isInForce(invoice.status)
          ? Math.min(unpaid, shares.get(row.id) ?? invoice.balancePaise)
          : unpaid,
      refundDuePaise: moneyIn(toRefund),
      refundPartyId: owedBack?.[0] ?? null,
    };
  };
}

/** What a driver must take at each door: To Pay freight that the consignee still owes, with GST, in whole rupees. */
export async function amountsToCollect(
  work: Work,
  rows: readonly Owing[]
): Promise<Map<string, number>> {
  const amounts = new Map(rows.map(({ id }) => [id, 0]));
  const toPay = rows.filter(({ freightTerms }) => freightTerms === 'to_pay');
  if (toPay.length === 0) return amounts;
  const duesOf = await duesReader(work, toPay);
  for (const row of toPay) {
    const { invoice, leftToCollectPaise } = duesOf(row);
    if (isPaidAtDoor(row, invoice)) amounts.set(row.id, wholeRupees(leftToCollectPaise));
  }
  return amounts;
}
