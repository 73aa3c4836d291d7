import { newCreditNoteSchema } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import {
  creditedSubtotal,
  uncreditedSubtotal,
} from '@lorrybook/domain/invoices/settlements';
import { creditAmounts } from '@lorrybook/domain/invoices/tax';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { v4 } from 'uuid';
import { creditInvoice } from '@/actions/invoices';
import {
  AmountField,
  FormSheet,
  Group,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { OfflineNote } from './OfflineNote';
import { Totals } from './Totals';

interface CreditNoteSheetProps {
  invoice: InvoiceDetail;
  onClose: () => void;
}

export function CreditNoteSheet({ invoice, onClose }: CreditNoteSheetProps): ReactNode {
  const form = useSchemaForm(newCreditNoteSchema, {
    id: v4(),
    subtotalPaise: 0,
    reason: '',
  });
  const earlierPaise = creditedSubtotal(invoice);
  const typedPaise = Math.max(form.watch('subtotalPaise') || 0, 0);
  return (
    <FormSheet
      title="Credit note"
      action="Issue credit note"
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        await creditInvoice({ params: { id: invoice.id }, body });
        toastDone('Credit note issued');
      }}
    >
      <OfflineNote />
      <AmountField
        autoFocus
        control={form.control}
        name="subtotalPaise"
        label="Amount before GST"
        emptyAs={0}
        hint={`Up to ${formatRupees(uncreditedSubtotal(invoice))}`}
      />
      <Group note="The reason is printed. A credit note cannot be changed once issued.">
        <TextField
          stacked
          control={form.control}
          name="reason"
          label="Reason"
          placeholder="Shortage, rate difference, damage…"
        />
      </Group>
      <Totals
        basis={invoice}
        amounts={creditAmounts(typedPaise, earlierPaise, invoice)}
      />
    </FormSheet>
  );
}
