import type { UnbilledConsignment } from '@lorrybook/domain/invoices/billing-calls';
import type { InvoicePreview } from '@lorrybook/domain/invoices/record';
import { MAX_INVOICE_LINES } from '@lorrybook/domain/invoices/status';

/** A consignment that could go on the invoice being made. */
export type Candidate = Omit<UnbilledConsignment, 'status'> &
  Partial<Pick<UnbilledConsignment, 'status'>>;

/** Those that the form was opened for, then the party's other unbilled consignments. */
export function candidatesOf(
  opened: Pick<InvoicePreview, 'lines' | 'placeOfSupply'> | undefined,
  unbilled: readonly UnbilledConsignment[]
): Candidate[] {
  const first = (opened?.lines ?? []).map(
    (line): Candidate =>
      unbilled.find(({ id }) => id === line.consignmentId) ?? {
        id: line.consignmentId,
        number: line.number,
        pickupDate: line.date,
        originCity: line.origin,
        destCity: line.destination,
        placeOfSupply: opened?.placeOfSupply ?? '',
        subtotalPaise: line.amountPaise,
      }
  );
  const listed = new Set(first.map(({ id }) => id));
  return [...first, ...unbilled.filter(({ id }) => !listed.has(id))];
}

/** As many priced ones as one invoice can hold: it has one place of supply, and a limit on lines. */
export function mostForOneInvoice(
  candidates: readonly Candidate[],
  placeOfSupply?: string
): string[] {
  const priced = candidates.filter(({ subtotalPaise }) => subtotalPaise > 0);
  const place = placeOfSupply ?? priced[0]?.placeOfSupply;
  return priced
    .filter((candidate) => candidate.placeOfSupply === place)
    .slice(0, MAX_INVOICE_LINES)
    .map(({ id }) => id);
}
