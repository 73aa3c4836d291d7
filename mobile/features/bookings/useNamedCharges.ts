import {
  type ChargeName,
  NAMED_CHARGES,
  usualCharges,
} from '@lorrybook/domain/bookings/named-charges';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/api/session';
import type { BookingFormState } from './form-values';
import { useLoadTotals } from './running-totals';
import { useSuggested } from './useSuggested';

const NAMES = NAMED_CHARGES.map(({ name }) => name);

/** Fills in the company's defaults. A charge is in use from the first time that it has an amount. */
export function useNamedCharges(
  form: BookingFormState,
  wasSaved: boolean
): { name: ChargeName; label: string; isInUse: boolean }[] {
  const { control } = form;
  const [type, deliveryMode, risk] = useWatch({
    control,
    name: ['type', 'deliveryMode', 'risk'],
  });
  const goods = {
    ...useLoadTotals(form),
    isParcel: type === 'parcel',
    deliveryMode,
    risk,
  };
  const usual = usualCharges(useMe().company, goods);
  useSuggested(form, 'hamaliPaise', usual.hamaliPaise, wasSaved);
  useSuggested(form, 'biltyChargePaise', usual.biltyChargePaise, wasSaved);
  useSuggested(form, 'doorDeliveryPaise', usual.doorDeliveryPaise, wasSaved);
  useSuggested(form, 'riskChargePaise', usual.riskChargePaise, wasSaved);

  const amounts = useWatch({ control, name: NAMES });
  const [inUse, setInUse] = useState<ChargeName[]>([]);
  const fresh = NAMES.filter(
    (name, index) => amounts[index] !== 0 && !inUse.includes(name)
  );
  if (fresh.length > 0) setInUse([...inUse, ...fresh]);
  return NAMED_CHARGES.map(({ name, label }) => ({
    name,
    label,
    isInUse: inUse.includes(name),
  }));
}
