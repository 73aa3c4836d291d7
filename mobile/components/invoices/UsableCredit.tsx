import { PiggyBank } from '@icons/PiggyBank';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { creditUseSchema } from '@lorrybook/domain/invoices/payment-calls';
import type { DebitNote, Invoice } from '@lorrybook/domain/invoices/record';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useState } from 'react';
import { v4 } from 'uuid';
import { applyCredit } from '@/actions/payments';
import { useCall } from '@/api/queries';
import {
  AmountField,
  Banner,
  Body,
  FormSheet,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { OfflineNote } from './OfflineNote';

interface CreditSheetProps {
  invoice: Invoice;
  debitNoteId: string | undefined;
  mostPaise: number;
  onClose: () => void;
}

function CreditSheet({
  invoice,
  debitNoteId,
  mostPaise,
  onClose,
}: CreditSheetProps): ReactNode {
  const form = useSchemaForm(creditUseSchema, { id: v4(), amountPaise: mostPaise });
  return (
    <FormSheet
      title="Use credit"
      action="Use credit"
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        await applyCredit(invoice.id, { ...body, debitNoteId });
        toastDone('Credit used');
      }}
    >
      <OfflineNote />
      <AmountField
        control={form.control}
        name="amountPaise"
        label="Credit to use"
        emptyAs={0}
        hint={`Up to ${formatRupees(mostPaise)}`}
      />
      <Body color="$inkSoft">
        It comes from what they overpaid, oldest first. Their statement stays as it is,
        since no money moves.
      </Body>
    </FormSheet>
  );
}

/** Offers a party's credit against an invoice, or its debit note, that is still owed. */
export function UsableCredit({
  invoice,
  debitNote,
}: {
  invoice: Invoice;
  debitNote?: DebitNote;
}): ReactNode {
  const { partyId } = invoice;
  const { balancePaise } = debitNote ?? invoice;
  const [using, setUsing] = useState(false);
  const { data } = useCall(
    accountCalls.read,
    { params: { id: partyId } },
    { enabled: balancePaise > 0 }
  );
  const creditPaise = data?.excessPaise ?? 0;
  const mostPaise = Math.min(creditPaise, balancePaise);
  return (
    <>
      {mostPaise > 0 && (
        <Banner
          tone="good"
          icon={PiggyBank}
          title={`They have ${formatRupees(creditPaise)} in credit`}
          message={debitNote && `It can settle ${debitNote.number}.`}
          action={{ label: 'Use', onPress: () => setUsing(true) }}
        />
      )}
      {using && (
        <CreditSheet
          invoice={invoice}
          debitNoteId={debitNote?.id}
          mostPaise={mostPaise}
          onClose={() => setUsing(false)}
        />
      )}
    </>
  );
}
