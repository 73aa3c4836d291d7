import { CalendarDays } from '@icons/CalendarDays';
import { Hash } from '@icons/Hash';
import { Percent } from '@icons/Percent';
import { USUAL_TDS_RATES } from '@lorrybook/domain/doubts';
import type { Settlement } from '@lorrybook/domain/invoices/payment-calls';
import {
  METHOD_LABELS,
  type Payment,
  type PaymentMethod,
} from '@lorrybook/domain/invoices/record';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useEffect, useRef } from 'react';
import { v4 } from 'uuid';
import { serverToday } from '@/api/clock';
import {
  AmountField,
  Caption,
  Chip,
  DateField,
  FormSheet,
  Group,
  optionsOf,
  Row,
  RupeesField,
  SegmentedField,
  TextField,
  toastDone,
  useSchemaForm,
  withdrawRetryOffer,
} from '@/components/kit';
import {
  leftAfter,
  paymentDoubts,
  paymentEffect,
  paymentEntrySchema,
  paymentOf,
  withTds,
} from '@/features/invoices/payment-entry';
import { OfflineNote } from './OfflineNote';
import { WriteOffFields } from './WriteOffFields';

const REFERENCE_HINTS: Record<PaymentMethod, string> = {
  cash: 'Receipt no., optional',
  bank: 'UTR or cheque no.',
  upi: 'UPI transaction id',
  link: 'UPI transaction id',
};

interface PaymentSheetProps {
  title: string;
  /** Where the money will go, if that is not plain. */
  note?: string;
  duePaise: number;
  /** What TDS is worked out on. Left out, no rates are offered. */
  taxablePaise?: number;
  /** Those already on the invoice or the consignment. */
  payments?: readonly Payment[];
  method?: PaymentMethod;
  /** The money goes on bills, so what it leaves can be written off. */
  canWriteOff?: boolean;
  /** More to ask. It can suggest an amount, which is taken only if none has been typed. */
  children?: (suggest: (paise: number) => void) => ReactNode;
  onSave: (payment: Settlement) => Promise<void>;
  onClose: () => void;
}

/** Takes money on an invoice, on a consignment, or on a party's whole account. */
export function PaymentSheet({
  note,
  duePaise,
  taxablePaise,
  payments = [],
  method = 'bank',
  canWriteOff = false,
  children,
  onSave,
  ...sheet
}: PaymentSheetProps): ReactNode {
  const today = serverToday();
  const form = useSchemaForm(paymentEntrySchema(today), {
    id: v4(),
    amountPaise: duePaise,
    tdsPaise: 0,
    method,
    reference: '',
    day: today,
  });
  const { control } = form;
  const {
    id,
    amountPaise,
    tdsPaise = 0,
    writeOffPaise,
    method: chosenMethod,
  } = form.watch();
  const typed = { amountPaise, tdsPaise, writeOffPaise };
  const earlierTdsPaise = sumOf(payments, (each) =>
    each.reversedAt ? 0 : each.tdsPaise
  );

  // Its reply was lost, but the payment has now turned up among the others.
  const hasTurnedUp =
    payments.some((each) => each.id === id) && !form.formState.isSubmitting;
  const { onClose } = sheet;
  useEffect(() => {
    if (!hasTurnedUp) return;
    withdrawRetryOffer();
    toastDone('Payment recorded');
    onClose();
  }, [hasTurnedUp, onClose]);

  const suggested = useRef(duePaise);
  const suggest = (paise: number): void => {
    if (amountPaise !== suggested.current) return;
    suggested.current = paise;
    form.setValue('amountPaise', paise);
  };
  const deduct = (ratePct: number, taxable: number): void => {
    const next = withTds(typed, ratePct, { duePaise, taxablePaise: taxable });
    const how = { shouldDirty: true, shouldValidate: true };
    form.setValue('tdsPaise', next.tdsPaise, how);
    form.setValue('amountPaise', next.amountPaise, how);
  };
  return (
    <FormSheet
      {...sheet}
      form={form}
      action="Save payment"
      doubtsOf={(entry) =>
        paymentDoubts(entry, { duePaise, taxablePaise, earlierTdsPaise }, today)
      }
      onSave={(entry) => onSave(paymentOf(entry, today))}
    >
      <OfflineNote />
      {note ? <Caption>{note}</Caption> : null}
      <AmountField
        control={control}
        name="amountPaise"
        label="Amount received"
        emptyAs={0}
        hint={paymentEffect(typed, duePaise)}
      />
      {canWriteOff && (
        <WriteOffFields form={form} leftPaise={leftAfter(typed, duePaise)} />
      )}
      {children?.(suggest)}
      <SegmentedField
        control={control}
        name="method"
        label="Method"
        options={optionsOf(METHOD_LABELS)}
      />
      <Group>
        <DateField
          control={control}
          name="day"
          label="Received on"
          icon={CalendarDays}
          max={today}
        />
        <TextField
          control={control}
          name="reference"
          label="Reference"
          icon={Hash}
          placeholder={REFERENCE_HINTS[chosenMethod]}
        />
        <RupeesField
          control={control}
          name="tdsPaise"
          label="TDS deducted"
          icon={Percent}
          hint={
            earlierTdsPaise > 0
              ? `${formatRupees(earlierTdsPaise)} was deducted earlier.`
              : undefined
          }
          emptyAs={0}
        />
      </Group>
      {taxablePaise ? (
        <Row gap="$near" flexWrap="wrap">
          {USUAL_TDS_RATES.map((rate) => (
            <Chip
              key={rate}
              label={`TDS ${rate}%`}
              onPress={() => deduct(rate, taxablePaise)}
            />
          ))}
          <Caption>of {formatRupees(taxablePaise, { short: true })}</Caption>
        </Row>
      ) : null}
    </FormSheet>
  );
}
