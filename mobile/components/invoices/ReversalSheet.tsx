import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { reversePayment } from '@/actions/payments';
import {
  Body,
  FormSheet,
  Group,
  SwitchField,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { OfflineNote } from './OfflineNote';

export interface Reversible {
  id: string;
  amountPaise: number;
  /** It is one part of a receipt that was spread over invoices. */
  isPart: boolean;
  /** It is a use of credit, and no money. */
  isCredit?: boolean;
}

interface ReversalSheetProps {
  payment: Reversible;
  onClose: () => void;
}

export function ReversalSheet({ payment, onClose }: ReversalSheetProps): ReactNode {
  const form = useSchemaForm(paymentCalls.reverse.body, {
    reason: '',
    wholeReceipt: payment.isPart,
  });
  const thing = payment.isCredit ? 'Credit' : 'Payment';
  const effect = payment.isCredit
    ? 'The credit goes back to where it came from, and the invoice that used it is owed again.'
    : `${formatRupees(payment.amountPaise)} and any TDS with it will no longer count as paid.`;
  return (
    <FormSheet
      danger
      title={`Reverse ${thing.toLowerCase()}`}
      action={`Reverse ${thing.toLowerCase()}`}
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        await reversePayment(payment.id, body);
        toastDone(`${thing} reversed`);
      }}
    >
      <OfflineNote />
      <Body color="$inkSoft">
        {effect} It stays on record, with your name and reason.
      </Body>
      <Group>
        <TextField
          stacked
          autoFocus
          control={form.control}
          name="reason"
          label="Reason"
          placeholder={payment.isCredit ? 'Wrong invoice…' : 'Cheque bounced, refunded…'}
        />
        {payment.isPart && (
          <SwitchField
            control={form.control}
            name="wholeReceipt"
            label="Reverse the whole receipt"
            detail="Also its parts on this party’s other invoices"
          />
        )}
      </Group>
    </FormSheet>
  );
}
