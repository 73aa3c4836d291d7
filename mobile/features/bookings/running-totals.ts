import { NAMED_CHARGES } from '@lorrybook/domain/bookings/named-charges';
import { type LoadTotals, loadTotals } from '@lorrybook/domain/bookings/totals';
import type { Company } from '@lorrybook/domain/company/settings';
import { totalWithTax } from '@lorrybook/domain/invoices/tax';
import { sumOf } from '@lorrybook/domain/lists';
import type { Party } from '@lorrybook/domain/parties/calls';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/api/session';
import { type BookingFormState, type BookingValues, payerOf } from './form-values';

/** A field that is empty, unreadable or below zero adds nothing while it is being typed. */
export const typed = (value: number | null | undefined): number =>
  value && value > 0 && value <= Number.MAX_SAFE_INTEGER ? value : 0;

export function useLoadTotals({ control }: BookingFormState): LoadTotals {
  return useWatch({
    control,
    name: 'packages',
    compute: (lines) =>
      loadTotals(
        lines.map((line) => ({
          count: Math.floor(typed(line.count)),
          weightKg: typed(line.weightKg),
          totalWeightKg: line.isTotal ? typed(line.totalWeightKg) : null,
          declaredValuePaise: typed(line.declaredValuePaise),
        }))
      ),
  });
}

const CHARGES = [
  'freightPaise',
  'loadingPaise',
  'otherPaise',
  ...NAMED_CHARGES.map(({ name }) => name),
] as const;

interface MoneyTotals {
  subtotalPaise: number;
  totalPaise: number;
  payer: Party | undefined;
}

export function moneyTotals(company: Company, values: BookingValues): MoneyTotals {
  const payer = payerOf(values);
  const subtotalPaise = sumOf(CHARGES, (name) => typed(values[name]));
  const totalPaise = totalWithTax(subtotalPaise, {
    company,
    payer: {
      gstin: null,
      taxTreatment: null,
      ...payer,
      kind: payer?.kind ?? values.payerKind,
    },
    treatment: values.taxTreatment,
    pickupStateCode: values.pickupStateCode ?? values.named.originBranch.stateCode,
  });
  return { subtotalPaise, totalPaise, payer };
}

export function useMoneyTotals({ control }: BookingFormState): MoneyTotals {
  const { company } = useMe();
  return useWatch({ control, compute: (values) => moneyTotals(company, values) });
}
