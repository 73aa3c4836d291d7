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

interface ReversalSheetProps {
  paymentId: string;
  /** It is a use of credit, and no money. */
  isCredit?: boolean;
  onClose: () => void;
}

const CREDIT_EFFECT =
  'The credit goes back to where it came from, and the invoice that used it is owed again.';

export function ReversalSheet({
  paymentId,
  isCredit = false,
  onClose,
}: ReversalSheetProps): ReactNode {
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
    ({ id, reversedAt }) => id === paymentId || !reversedAt
  );
  const chosen = parts.filter(({ id }) => isWhole || id === paymentId);
  const thing = isCredit ? 'Credit' : 'Payment';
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
              {isCredit ? CREDIT_EFFECT : reversalEffect(chosen)} It stays on record, with
              your name and reason.
            </Body>
            <Group>
              <TextField
                stacked
                autoFocus
                control={form.control}
                name="reason"
                label="Reason"
                placeholder={isCredit ? 'Wrong invoice…' : 'Cheque bounced, refunded…'}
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
