import type { TaxTreatment } from '../company/settings';
import { stateName } from '../india/states';
import type { Party } from '../parties/calls';
import { type Amounts, type Rated, type TaxBasis, type TaxKind, taxAmounts } from './tax';

export const TREATMENT_LABELS: Record<TaxTreatment, string> = {
  forward: 'Forward charge',
  reverse: 'Reverse charge',
  exempt: 'Exempt',
};

const TAX_KIND_LABELS: Record<TaxKind, string> = {
  cgst_sgst: 'CGST + SGST',
  cgst_utgst: 'CGST + UTGST',
  igst: 'IGST',
};

interface TaxRow {
  /** `CGST 2.5%`, `IGST 5%` or `Round off`. */
  label: string;
  paise: number;
}

function namedTaxes({ taxKind: kind, taxRatePct }: Rated, amounts: Amounts): TaxRow[] {
  if (kind === 'igst')
    return [{ label: `IGST ${taxRatePct}%`, paise: amounts.igstPaise }];
  const stateTax = kind === 'cgst_utgst' ? 'UTGST' : 'SGST';
  return [
    { label: `CGST ${taxRatePct / 2}%`, paise: amounts.cgstPaise },
    { label: `${stateTax} ${taxRatePct / 2}%`, paise: amounts.sgstPaise },
  ];
}

/** The rows between the subtotal and the total. */
export function taxRows(basis: Rated, amounts: Amounts): TaxRow[] {
  if (basis.treatment !== 'forward') return [];
  const roundOff = { label: 'Round off', paise: amounts.roundOffPaise };
  return [...namedTaxes(basis, amounts), ...(roundOff.paise === 0 ? [] : [roundOff])];
}

/** What the recipient owes the government under reverse charge. It is no part of the total. */
export function recipientTaxRows(basis: Rated, subtotalPaise: number): TaxRow[] {
  if (basis.treatment !== 'reverse') return [];
  return namedTaxes(basis, taxAmounts(subtotalPaise, { ...basis, treatment: 'forward' }));
}

/** Why this tax applies, for the person who is about to issue it. */
export function taxReason(basis: TaxBasis, payer: Pick<Party, 'name' | 'gstin'>): string {
  if (basis.treatment === 'exempt') {
    return 'This freight is exempt, so it goes on a Bill of Supply with no GST.';
  }
  const state = stateName(basis.placeOfSupply);
  const fact = payer.gstin
    ? `${payer.name} is registered in ${state}`
    : `${payer.name} has no GSTIN and the goods were handed over in ${state}`;
  const where = basis.taxKind === 'igst' ? 'outside your state' : 'your own state';
  const reason = `${fact}, ${where}, so the tax is ${TAX_KIND_LABELS[basis.taxKind]}.`;
  return basis.treatment === 'reverse'
    ? `${reason} Under reverse charge they pay it to the government themselves.`
    : reason;
}

export function invoiceTitle(treatment: TaxTreatment): string {
  return treatment === 'exempt' ? 'Bill of Supply' : 'Tax Invoice';
}
