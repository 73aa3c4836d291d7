import { CirclePlus } from '@icons/CirclePlus';
import { Forklift } from '@icons/Forklift';
import { IndianRupee } from '@icons/IndianRupee';
import { formatRupees } from '@lorrybook/domain/money';
import { describeRate, freightAt, rateFor } from '@lorrybook/domain/rates/quote';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Group, LinkRow, RupeesField } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { useLoadTotals } from '@/features/bookings/running-totals';
import { useLaneRates } from '@/features/bookings/useLaneRates';
import { useSuggestedAmount } from '@/features/bookings/useSuggestedAmount';

// The quote is worked out at each key typed into the load, which changes none of these rows.
const Charge = memo(RupeesField) as typeof RupeesField;

export function ChargeFields({ form, isNew }: FormPart & { isNew: boolean }): ReactNode {
  const { control } = form;
  const [type, vehicleType, freightPaise] = useWatch({
    control,
    name: ['type', 'vehicleType', 'freightPaise'],
  });
  const load = useLoadTotals(form);
  const rate = rateFor(useLaneRates(form), { type, vehicleType });
  const quotedPaise = rate ? freightAt(rate, load) : 0;
  const takeQuote = useSuggestedAmount(form, 'freightPaise', quotedPaise, !isNew);
  const overridden = quotedPaise > 0 && quotedPaise !== freightPaise;
  return (
    <Group title="Charges">
      <Charge
        control={control}
        name="freightPaise"
        label={type === 'ftl' ? 'Agreed freight' : 'Freight'}
        icon={IndianRupee}
        emptyAs={0}
        hint={rate && `Rate card: ${describeRate(rate)}`}
      />
      {overridden && (
        <LinkRow
          label={`Use the rate card’s ${formatRupees(quotedPaise, { short: true })}`}
          tone="marigold"
          trailing={null}
          onPress={takeQuote}
        />
      )}
      <Charge
        control={control}
        name="loadingPaise"
        label="Loading"
        icon={Forklift}
        emptyAs={0}
      />
      <Charge
        control={control}
        name="otherPaise"
        label="Other"
        icon={CirclePlus}
        emptyAs={0}
      />
    </Group>
  );
}
