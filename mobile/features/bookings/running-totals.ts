import { payingPartyId } from '@lorrybook/domain/bookings/terms';
import {
  chargesTotal,
  type LoadTotals,
  loadTotals,
} from '@lorrybook/domain/bookings/totals';
import type { Company } from '@lorrybook/domain/company/settings';
import { totalWithTax } from '@lorrybook/domain/invoices/tax';
import type { Party } from '@lorrybook/domain/parties/calls';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/api/session';
import type { BookingFormState, BookingValues } from './form-values';

/** A field that is empty, unreadable or below zero adds nothing while it is being typed. */
const typed = (value: number | null | undefined): number =>
  value && value > 0 && value <= Number.MAX_SAFE_INTEGER ? value : 0;

export function useLoadTotals({ control }: BookingFormState): LoadTotals {
  return useWatch({
    control,
    name: 'packages',
    compute: (lines) =>
      loadTotals(
        lines.map((line) => ({
          count: typed(line.count),
          weightKg: typed(line.weightKg),
          declaredValuePaise: typed(line.declaredValuePaise),
        }))
      ),
  });
}

interface MoneyTotals {
  subtotalPaise: number;
  totalPaise: number;
  payer: Party | undefined;
}

export function moneyTotals(company: Company, values: BookingValues): MoneyTotals {
  const { consignor, consignee, payer: thirdParty, originBranch } = values.named;
  const payer =
    [consignor, consignee, thirdParty].find(
      (party) => party?.id === payingPartyId(values)
    ) ?? undefined;
  const subtotalPaise = chargesTotal({
    freightPaise: typed(values.freightPaise),
    loadingPaise: typed(values.loadingPaise),
    otherPaise: typed(values.otherPaise),
  });
  const totalPaise = totalWithTax(subtotalPaise, {
    company,
    payer: payer ?? { gstin: null, taxTreatment: null, kind: null },
    treatment: values.taxTreatment,
    pickupStateCode: values.pickupStateCode ?? originBranch.stateCode,
  });
  return { subtotalPaise, totalPaise, payer };
}

export function useMoneyTotals({ control }: BookingFormState): MoneyTotals {
  const { company } = useMe();
  return useWatch({ control, compute: (values) => moneyTotals(company, values) });
}
