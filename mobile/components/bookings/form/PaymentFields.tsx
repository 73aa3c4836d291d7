import { HandCoins } from '@icons/HandCoins';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import {
  becomesPaid,
  FREIGHT_TERMS_LABELS,
  type FreightTerms,
  payingPartyId,
} from '@lorrybook/domain/bookings/terms';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { wholeRupees } from '@lorrybook/domain/invoices/whole-rupees';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCall } from '@/api/queries';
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
import { useSuggested } from '@/features/bookings/useSuggested';
import { PayerKindField } from './PayerKindField';

const METHODS = optionsOf({ cash: 'Cash', upi: 'UPI', bank: 'Bank' });

const WHO_PAYS: Record<FreightTerms, (payer?: string) => string> = {
  to_be_billed: (payer = 'The consignor') => `${payer} is invoiced later.`,
  paid: (payer = 'The consignor') => `${payer} pays now.`,
  to_pay: (payer = 'The consignee') => `${payer} pays on delivery.`,
};

interface PaymentFieldsProps extends FormPart {
  isNew: boolean;
  /** The stored booking, for an edit. */
  edited: Consignment | undefined;
}

export function PaymentFields({ form, isNew, edited }: PaymentFieldsProps): ReactNode {
  const { control } = form;
  const [terms, receivedPaise] = useWatch({
    control,
    name: ['freightTerms', 'advance.amountPaise'],
  });
  const { totalPaise, payer } = useMoneyTotals(form);
  const takesMoney = !edited || becomesPaid(edited.freightTerms, terms);
  const billing = useCall(
    billingCalls.ofConsignment,
    { params: { id: edited?.id ?? '' } },
    { enabled: Boolean(edited) }
  );
  // What another party paid stays with that party.
  const hasSamePayer = edited && payingPartyId(edited) === payer?.id;
  const { receivedPaise: earlierPaise = 0, writtenOffPaise = 0 } =
    (hasSamePayer && billing.data) || {};
  const duePaise = wholeRupees(Math.max(totalPaise - earlierPaise - writtenOffPaise, 0));
  const opened = form.formState.defaultValues;
  useSuggested(
    form,
    'advance.amountPaise',
    takesMoney && terms === 'paid' ? duePaise : 0,
    !isNew && (opened?.freightTerms === 'paid' || Boolean(opened?.advance?.amountPaise))
  );
  return (
    <Section title="Payment" note={WHO_PAYS[terms](payer?.name)}>
      <SegmentedField
        control={control}
        name="freightTerms"
        label="Freight terms"
        options={optionsOf(FREIGHT_TERMS_LABELS)}
      />
      <PayerKindField key={payer?.id} form={form} name={payer?.name} />
      {takesMoney && (
        <Group>
          <RupeesField
            control={control}
            name="advance.amountPaise"
            label="Received now"
            icon={HandCoins}
            emptyAs={0}
            hint={
              receivedPaise > 0 || (terms === 'paid' && duePaise > 0)
                ? describeBalance(duePaise - receivedPaise)
                : undefined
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
