import type { Company, TaxTreatment } from '../company/settings';
import { gstinStateCode } from '../india/gstin';
import type { Party } from '../parties/calls';

export const TAX_KINDS = ['cgst_sgst', 'cgst_utgst', 'igst'] as const;
export type TaxKind = (typeof TAX_KINDS)[number];

const REVERSE_CHARGE_RATE_PCT = 5;
const TERRITORIES_WITH_UTGST = new Set(['04', '26', '31', '35', '38', '97']);

const GST_SLABS_PCT = [0, 0.1, 0.25, 1, 1.5, 3, 5, 6, 7.5, 12, 18, 28];

/** The offline tool refuses any other rate. */
export function isGstSlab(ratePct: number): boolean {
  return GST_SLABS_PCT.includes(ratePct);
}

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
  payer: Pick<Party, 'gstin' | 'taxTreatment' | 'kind'>;
  /** Where the goods were handed over. */
  pickupStateCode: string;
  /** The invoice's own, or else the consignment's. It is ahead of the party's and the company's. */
  treatment?: TaxTreatment | null | undefined;
}

type Treated = Omit<Supply, 'pickupStateCode'>;

export function treatmentOf({ company, payer, treatment }: Treated): TaxTreatment {
  const isPrivate = !payer.gstin && payer.kind === 'person';
  return treatment ?? payer.taxTreatment ?? (isPrivate ? 'exempt' : company.taxTreatment);
}

/** Whether the tax hangs on the payer's kind, which nobody has given yet. */
export function needsPayerKind(supply: Treated): boolean {
  const asPerson = { ...supply, payer: { ...supply.payer, kind: 'person' as const } };
  return !supply.payer.kind && treatmentOf(supply) !== treatmentOf(asPerson);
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
  const treatment = treatmentOf(supply);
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

export type Rated = Omit<TaxBasis, 'placeOfSupply'>;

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
