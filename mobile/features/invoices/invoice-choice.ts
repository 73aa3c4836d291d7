import { stateName } from '@lorrybook/domain/india/states';
import type { UnbilledConsignment } from '@lorrybook/domain/invoices/billing-calls';
import type { InvoicePreview } from '@lorrybook/domain/invoices/record';
import { MAX_INVOICE_LINES } from '@lorrybook/domain/invoices/status';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';

/** A consignment that could go on the invoice being made. */
export type Candidate = Omit<UnbilledConsignment, 'status'> &
  Partial<Pick<UnbilledConsignment, 'status'>>;

/** Those that the form was opened for, then the party's other unbilled consignments. */
export function candidatesOf(
  opened:
    | Pick<InvoicePreview, 'lines' | 'placeOfSupply' | 'treatment' | 'supplier'>
    | undefined,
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
        treatment: opened?.treatment ?? 'forward',
        supplierGstin: opened?.supplier.gstin ?? '',
        subtotalPaise: line.amountPaise,
      }
  );
  const listed = new Set(first.map(({ id }) => id));
  return [...first, ...unbilled.filter(({ id }) => !listed.has(id))];
}

export type Basis = Pick<Candidate, 'placeOfSupply' | 'treatment' | 'supplierGstin'>;

/** Why it cannot share an invoice with goods that are taxed on this basis. */
export function misfit(candidate: Basis, basis: Basis = candidate): string | undefined {
  if (candidate.supplierGstin !== basis.supplierGstin)
    return `it was booked under your GSTIN ${candidate.supplierGstin}`;
  if (candidate.placeOfSupply !== basis.placeOfSupply)
    return `its place of supply is ${stateName(candidate.placeOfSupply)}`;
  return candidate.treatment === basis.treatment
    ? undefined
    : `its GST is ${TREATMENT_LABELS[candidate.treatment].toLowerCase()}`;
}

/** As many priced ones as one invoice can hold. */
export function mostForOneInvoice(
  candidates: readonly Candidate[],
  basis?: Basis
): string[] {
  const priced = candidates.filter(({ subtotalPaise }) => subtotalPaise > 0);
  return priced
    .filter((candidate) => !misfit(candidate, basis ?? priced[0]))
    .slice(0, MAX_INVOICE_LINES)
    .map(({ id }) => id);
}
