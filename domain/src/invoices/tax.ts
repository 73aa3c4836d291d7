import type { Company, TaxTreatment } from '../company/settings';
import { gstinStateCode } from '../india/gstin';
import { stateName } from '../india/states';
import type { Party } from '../parties/calls';

export const TREATMENT_LABELS: Record<TaxTreatment, string> = {
  forward: 'Forward charge',
  reverse: 'Reverse charge',
  exempt: 'Exempt',
};

export const TAX_KINDS = ['cgst_sgst', 'cgst_utgst', 'igst'] as const;
export type TaxKind = (typeof TAX_KINDS)[number];

const TAX_KIND_LABELS: Record<TaxKind, string> = {
  cgst_sgst: 'CGST + SGST',
  cgst_utgst: 'CGST + UTGST',
  igst: 'IGST',
};

const REVERSE_CHARGE_RATE_PCT = 5;
const TERRITORIES_WITH_UTGST = new Set(['04', '26', '31', '35', '38', '97']);

/** All that decides the tax on an amount. */
export interface TaxBasis {
  treatment: TaxTreatment;
  /** Under reverse charge, the rate that the recipient pays. */
  taxRatePct: number;
  /** A state code. */
  placeOfSupply: string;
  taxKind: TaxKind;
}

export interface Supply {
  company: Pick<Company, 'gstin' | 'taxRatePct' | 'taxTreatment'>;
  payer: Pick<Party, 'gstin' | 'taxTreatment'>;
  /** Where the goods were handed over. */
  pickupStateCode: string;
  /** Chosen for one invoice, ahead of the party's and the company's. */
  treatment?: TaxTreatment | null | undefined;
}

export function placeOfSupply(
  payer: Pick<Party, 'gstin'>,
  pickupStateCode: string
): string {
  return payer.gstin ? gstinStateCode(payer.gstin) : pickupStateCode;
}

function taxKind(supplierGstin: string, place: string): TaxKind {
  if (place !== gstinStateCode(supplierGstin)) return 'igst';
  return TERRITORIES_WITH_UTGST.has(place) ? 'cgst_utgst' : 'cgst_sgst';
}

export function taxBasis(supply: Supply): TaxBasis {
  const { company, payer } = supply;
  const treatment = supply.treatment ?? payer.taxTreatment ?? company.taxTreatment;
  const place = placeOfSupply(payer, supply.pickupStateCode);
  const rates = {
    forward: company.taxRatePct,
    reverse: REVERSE_CHARGE_RATE_PCT,
    exempt: 0,
  };
  return {
    treatment,
    taxRatePct: rates[treatment],
    placeOfSupply: place,
    taxKind: taxKind(company.gstin, place),
  };
}

/** `taxPaise` is always CGST + SGST + IGST + round off. UTGST is carried in `sgstPaise`. */
export interface Amounts {
  subtotalPaise: number;
  cgstPaise: number;
  sgstPaise: number;
  igstPaise: number;
  roundOffPaise: number;
  taxPaise: number;
  totalPaise: number;
}

/** `paise × numerator / denominator`, rounded half up, exact however large the product. */
export function fractionOf(
  paise: number,
  numerator: number,
  denominator: number
): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(paise) * BigInt(numerator) + divisor) / (2n * divisor));
}

type Rated = Omit<TaxBasis, 'placeOfSupply'>;

/** Tax is rounded once, on the whole. CGST must equal SGST, so a paisa may be left over. */
export function taxAmounts(subtotalPaise: number, basis: Rated): Amounts {
  const basisPoints =
    basis.treatment === 'forward' ? Math.round(basis.taxRatePct * 100) : 0;
  const taxPaise = fractionOf(subtotalPaise, basisPoints, 10_000);
  const isSplit = basis.taxKind !== 'igst';
  const halfPaise = isSplit ? fractionOf(subtotalPaise, basisPoints, 20_000) : 0;
  return {
    subtotalPaise,
    cgstPaise: halfPaise,
    sgstPaise: halfPaise,
    igstPaise: isSplit ? 0 : taxPaise,
    roundOffPaise: isSplit ? taxPaise - 2 * halfPaise : 0,
    taxPaise,
    totalPaise: subtotalPaise + taxPaise,
  };
}

/** What one consignment comes to with GST, were it invoiced alone. */
export function totalWithTax(subtotalPaise: number, supply: Supply): number {
  return taxAmounts(subtotalPaise, taxBasis(supply)).totalPaise;
}

/**
 * A credit note takes the tax on all that is credited so far, less what earlier notes took,
 * so that notes for the whole subtotal cancel the invoice to the paisa.
 */
export function creditAmounts(
  subtotalPaise: number,
  earlierSubtotalPaise: number,
  basis: Rated
): Amounts {
  const before = taxAmounts(earlierSubtotalPaise, basis);
  const after = taxAmounts(earlierSubtotalPaise + subtotalPaise, basis);
  const step = (amount: keyof Amounts): number => after[amount] - before[amount];
  return {
    subtotalPaise,
    cgstPaise: step('cgstPaise'),
    sgstPaise: step('sgstPaise'),
    igstPaise: step('igstPaise'),
    roundOffPaise: step('roundOffPaise'),
    taxPaise: step('taxPaise'),
    totalPaise: step('totalPaise'),
  };
}

export interface TaxRow {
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
