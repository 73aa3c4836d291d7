import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { reversePayment } from '@/actions/payments';
import { useCall } from '@/api/queries';
import {
  Body,
  FormSheet,
  Group,
  Loaded,
  SwitchField,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { reversalEffect } from '@/features/invoices/reversal-words';
import { OfflineNote } from './OfflineNote';

export interface Reversed {
  paymentId: string;
  thing?: 'Payment' | 'Credit' | 'Refund' | 'Write-off';
}

const EFFECTS = {
  Credit:
    'The credit goes back to where it came from, and the invoice that used it is owed again.',
  Refund: 'This says that the refund was never paid, and puts it back in their credit.',
  'Write-off': 'What was written off is owed again.',
};

export function ReversalSheet({
  paymentId,
  thing = 'Payment',
  onClose,
}: Reversed & { onClose: () => void }): ReactNode {
  const form = useSchemaForm(paymentCalls.reverse.body, {
    reason: '',
    wholeReceipt: true,
  });
  const isWhole = useWatch({ control: form.control, name: 'wholeReceipt' });
  const receipt = useCall(
    paymentCalls.receipt,
    { params: { id: paymentId } },
    { saved: false }
  );
  const parts = (receipt.data?.parts ?? []).filter(
    ({ id, method, reversedAt }) =>
      id === paymentId || (!reversedAt && method !== 'write_off')
  );
  const chosen = parts.filter(({ id }) => isWhole || id === paymentId);
  const isPayment = thing === 'Payment';
  return (
    <FormSheet
      danger
      title={`Reverse ${thing.toLowerCase()}`}
      action={`Reverse ${thing.toLowerCase()}`}
      form={form}
      onClose={onClose}
      onSave={async ({ reason }) => {
        await reversePayment(paymentId, { reason, wholeReceipt: chosen.length > 1 });
        toastDone(`${thing} reversed`);
      }}
    >
      <OfflineNote />
      <Loaded query={receipt}>
        {() => (
          <>
            <Body color="$inkSoft">
              {isPayment ? reversalEffect(chosen) : EFFECTS[thing]} It stays on record,
              with your name and reason.
            </Body>
            <Group>
              <TextField
                stacked
                autoFocus
                control={form.control}
                name="reason"
                label="Reason"
                placeholder={
                  isPayment ? 'Cheque bounced, entered twice…' : 'Entered by mistake…'
                }
              />
              {parts.length > 1 && (
                <SwitchField
                  control={form.control}
                  name="wholeReceipt"
                  label="Reverse the whole receipt"
                  detail="Also its parts on this party’s other bills"
                />
              )}
            </Group>
          </>
        )}
      </Loaded>
    </FormSheet>
  );
}
