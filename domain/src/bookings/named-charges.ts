import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { paiseField } from '../api/fields';
import type { Company } from '../company/settings';
import { fractionOf } from '../invoices/tax';
import { wholeRupees } from '../invoices/whole-rupees';
import { sumOf } from '../lists';
import type { DeliveryMode, Risk } from './carriage';
import type { Charges, LoadTotals } from './totals';

type Head = 'loadingPaise' | 'otherPaise';

/** Each is a part of loading or of other, which is all that an invoice knows. */
const CHARGES = {
  hamaliPaise: { label: 'Hamali', head: 'loadingPaise' },
  biltyChargePaise: { label: 'Bilty charge', head: 'otherPaise' },
  doorDeliveryPaise: { label: 'Door delivery', head: 'otherPaise' },
  riskChargePaise: { label: 'Risk charge', head: 'otherPaise' },
} satisfies Record<string, { label: string; head: Head }>;

export type ChargeName = keyof typeof CHARGES;
export type NamedCharges = Record<ChargeName, number>;

export const NAMED_CHARGES = Object.entries(CHARGES).map(([name, charge]) => ({
  name: name as ChargeName,
  ...charge,
}));

export const namedChargeFields = mapValues(CHARGES, () => paiseField.optional());
export const storedNamedCharges = mapValues(CHARGES, () => z.int());
export const NO_NAMED_CHARGES: NamedCharges = mapValues(CHARGES, () => 0);

export function namedUnder(head: Head, charges: Partial<NamedCharges>): number {
  return sumOf(NAMED_CHARGES, (each) => (each.head === head && charges[each.name]) || 0);
}

type Heads = Record<Head, number>;

/** From loading and other as a form or a register has them, beside the named charges. */
export function withNamed(charges: Heads & Partial<NamedCharges>): Heads {
  // A bad amount is refused at its own field, so it must neither spoil nor mend a sum.
  const sum = (head: Head): number =>
    charges[head] < 0
      ? charges[head]
      : charges[head] + Math.max(namedUnder(head, charges), 0);
  return { loadingPaise: sum('loadingPaise'), otherPaise: sum('otherPaise') };
}

export function withoutNamed(charges: Heads & NamedCharges): Heads {
  return {
    loadingPaise: charges.loadingPaise - namedUnder('loadingPaise', charges),
    otherPaise: charges.otherPaise - namedUnder('otherPaise', charges),
  };
}

/** The charges beside freight that are not 0, each once. */
export function extraCharges(
  charges: Charges & NamedCharges
): { label: string; paise: number }[] {
  const { loadingPaise, otherPaise } = withoutNamed(charges);
  return [
    ...NAMED_CHARGES.map(({ name, label }) => ({ label, paise: charges[name] })),
    { label: 'Loading', paise: loadingPaise },
    { label: 'Other', paise: otherPaise },
  ].filter(({ paise }) => paise !== 0);
}

interface Carried extends Pick<LoadTotals, 'packageCount' | 'declaredValuePaise'> {
  isParcel: boolean;
  deliveryMode: DeliveryMode | null;
  risk: Risk | null;
}

/** The company's defaults, as they come out for these goods. A full load has no hamali or door charge. */
export function usualCharges(company: Company, goods: Carried): NamedCharges {
  const { isParcel, packageCount, declaredValuePaise, deliveryMode, risk } = goods;
  const riskPaise = wholeRupees(
    fractionOf(declaredValuePaise, Math.round(company.riskChargePct * 100), 10_000)
  );
  return {
    hamaliPaise: isParcel ? company.hamaliPerPackagePaise * packageCount : 0,
    biltyChargePaise: company.biltyChargePaise,
    doorDeliveryPaise:
      isParcel && deliveryMode === 'door' ? company.doorDeliveryPaise : 0,
    riskChargePaise: risk === 'carrier' ? riskPaise : 0,
  };
}
