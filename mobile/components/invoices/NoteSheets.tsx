import { type NewNote, newNoteSchema } from '@lorrybook/domain/invoices/calls';
import type { DebitNote, InvoiceDetail } from '@lorrybook/domain/invoices/record';
import {
  creditedSubtotal,
  uncreditedSubtotal,
} from '@lorrybook/domain/invoices/settlements';
import { type Amounts, creditAmounts, taxAmounts } from '@lorrybook/domain/invoices/tax';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { v4 } from 'uuid';
import { creditInvoice, debitInvoice } from '@/actions/invoices';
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

interface OnInvoice {
  invoice: InvoiceDetail;
  onClose: () => void;
}

interface NoteSheetProps extends OnInvoice {
  title: string;
  hint: string;
  usualReasons: string;
  amountsOf: (subtotalPaise: number) => Amounts;
  issue: (note: NewNote) => Promise<unknown>;
}

function NoteSheet({
  invoice,
  title,
  hint,
  usualReasons,
  amountsOf,
  issue,
  onClose,
}: NoteSheetProps): ReactNode {
  const form = useSchemaForm(newNoteSchema, { id: v4(), subtotalPaise: 0, reason: '' });
  const typedPaise = Math.max(form.watch('subtotalPaise') || 0, 0);
  return (
    <FormSheet
      title={title}
      action={`Issue ${title.toLowerCase()}`}
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        await issue(body);
        toastDone(`${title} issued`);
      }}
    >
      <OfflineNote />
      <AmountField
        autoFocus
        control={form.control}
        name="subtotalPaise"
        label="Amount before GST"
        emptyAs={0}
        hint={hint}
      />
      <Group
        note={`The reason is printed. A ${title.toLowerCase()} cannot be changed once issued.`}
      >
        <TextField
          stacked
          control={form.control}
          name="reason"
          label="Reason"
          placeholder={usualReasons}
        />
      </Group>
      <Totals basis={invoice} amounts={amountsOf(typedPaise)} />
    </FormSheet>
  );
}

/** Credits an invoice, or one of its debit notes. */
export function CreditNoteSheet({
  debitNote,
  ...sheet
}: OnInvoice & { debitNote?: DebitNote }): ReactNode {
  const { invoice } = sheet;
  const credited = debitNote ?? invoice;
  return (
    <NoteSheet
      {...sheet}
      title="Credit note"
      hint={`Up to ${formatRupees(uncreditedSubtotal(credited))}`}
      usualReasons="Shortage, rate difference, damage…"
      amountsOf={(paise) => creditAmounts(paise, creditedSubtotal(credited), invoice)}
      issue={(note) =>
        creditInvoice({
          params: { id: invoice.id },
          body: { ...note, debitNoteId: debitNote?.id },
        })
      }
    />
  );
}

export function DebitNoteSheet(sheet: OnInvoice): ReactNode {
  const { invoice } = sheet;
  return (
    <NoteSheet
      {...sheet}
      title="Debit note"
      hint={`On top of ${invoice.number}`}
      usualReasons="Detention, reweighing, rate difference…"
      amountsOf={(paise) => taxAmounts(paise, invoice)}
      issue={(body) => debitInvoice({ params: { id: invoice.id }, body })}
    />
  );
}
