import { HandCoins } from '@icons/HandCoins';
import {
  FREIGHT_TERMS_LABELS,
  type FreightTerms,
} from '@lorrybook/domain/bookings/terms';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Column,
  Group,
  optionsOf,
  RupeesField,
  Section,
  SegmentedField,
} from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { useMoneyTotals } from '@/features/bookings/running-totals';
import { useSuggestedAmount } from '@/features/bookings/useSuggestedAmount';

const METHODS = optionsOf({ cash: 'Cash', upi: 'UPI', bank: 'Bank' });

const WHO_PAYS: Record<FreightTerms, (payer?: string) => string> = {
  to_be_billed: (payer = 'The consignor') => `${payer} is invoiced later.`,
  paid: (payer = 'The consignor') => `${payer} pays now.`,
  to_pay: (payer = 'The consignee') => `${payer} pays on delivery.`,
};

interface PaymentFieldsProps extends FormPart {
  isNew: boolean;
  /** Money comes only with the booking. Later it is a receipt on Booking Detail. */
  takesMoney: boolean;
}

export function PaymentFields({
  form,
  isNew,
  takesMoney,
}: PaymentFieldsProps): ReactNode {
  const { control } = form;
  const [terms, receivedPaise] = useWatch({
    control,
    name: ['freightTerms', 'advance.amountPaise'],
  });
  const { totalPaise, payer } = useMoneyTotals(form);
  useSuggestedAmount(
    form,
    'advance.amountPaise',
    takesMoney && terms === 'paid' ? totalPaise : 0,
    isNew
  );
  return (
    <Section title="Payment" note={WHO_PAYS[terms](payer?.name)}>
      <SegmentedField
        control={control}
        name="freightTerms"
        label="Freight terms"
        options={optionsOf(FREIGHT_TERMS_LABELS)}
      />
      {takesMoney && (
        <Group>
          <RupeesField
            control={control}
            name="advance.amountPaise"
            label="Received now"
            icon={HandCoins}
            emptyAs={0}
            hint={
              receivedPaise > 0 ? describeBalance(totalPaise - receivedPaise) : undefined
            }
          />
          {receivedPaise > 0 && (
            <Column padding="$near">
              <SegmentedField
                control={control}
                name="advance.method"
                label="Received by"
                options={METHODS}
              />
            </Column>
          )}
        </Group>
      )}
    </Section>
  );
}

function describeBalance(leftPaise: number): string {
  const amount = formatRupees(Math.abs(leftPaise), { short: true });
  if (leftPaise === 0) return 'The full amount, with any GST.';
  return leftPaise > 0
    ? `${amount} is left to collect.`
    : `${amount} more than the total.`;
}
