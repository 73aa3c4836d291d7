import { FileMinus } from '@icons/FileMinus';
import { FilePlus } from '@icons/FilePlus';
import { IndianRupee } from '@icons/IndianRupee';
import { debitNotePaper } from '@lorrybook/domain/documents/note';
import type { DebitNote, InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { uncreditedSubtotal } from '@lorrybook/domain/invoices/settlements';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { spreadReceipt } from '@/actions/payments';
import { useMe } from '@/api/session';
import { Group, LinkRow, toastDone } from '@/components/kit';
import { savedWords } from '@/features/invoices/payment-entry';
import { historyRows, PdfButton } from './bill-history';
import { EntryRow } from './EntryRow';
import { CreditNoteSheet } from './NoteSheets';
import { whenAndWho } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';
import { UsableCredit } from './UsableCredit';

interface DebitNoteGroupProps {
  invoice: InvoiceDetail;
  note: DebitNote;
}

/** A debit note is a bill of its own, so it has its own balance and history. */
export function DebitNoteGroup({ invoice, note }: DebitNoteGroupProps): ReactNode {
  const isAdmin = useMe().member.role === 'admin';
  const [sheet, setSheet] = useState<'payment' | 'credit' | null>(null);
  const close = (): void => setSheet(null);
  const issue = (
    <EntryRow
      key="issue"
      icon={FilePlus}
      title="Debit note issued"
      paise={note.totalPaise}
      lines={[whenAndWho(note.issuedAt, note.byName), note.reason]}
      action={
        <PdfButton number={note.number} paper={() => debitNotePaper(invoice, note)} />
      }
    />
  );
  return (
    <>
      <UsableCredit invoice={invoice} debitNote={note} />
      <Group title={note.number}>
        {historyRows(invoice, note, [note.issuedAt, issue])}
        {note.balancePaise > 0 && (
          <LinkRow
            icon={IndianRupee}
            label="Record its payment"
            detail={`${formatRupees(note.balancePaise)} due by ${formatDay(note.dueAt)}`}
            onPress={() => setSheet('payment')}
          />
        )}
        {isAdmin && uncreditedSubtotal(note) > 0 && (
          <LinkRow
            icon={FileMinus}
            label="Credit this note"
            onPress={() => setSheet('credit')}
          />
        )}
      </Group>
      {sheet === 'credit' && (
        <CreditNoteSheet invoice={invoice} debitNote={note} onClose={close} />
      )}
      {sheet === 'payment' && (
        <PaymentSheet
          canWriteOff
          title="Record Payment"
          note={`On debit note ${note.number}.`}
          duePaise={note.balancePaise}
          payments={note.payments}
          taxablePaise={uncreditedSubtotal(note)}
          onClose={close}
          onSave={async (body) => {
            await spreadReceipt(invoice.partyId, { ...body, billIds: [note.id] });
            toastDone(savedWords(body));
          }}
        />
      )}
    </>
  );
}
