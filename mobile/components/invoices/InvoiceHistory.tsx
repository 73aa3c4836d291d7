import { Ban } from '@icons/Ban';
import { FileMinus } from '@icons/FileMinus';
import { ReceiptIndianRupee } from '@icons/ReceiptIndianRupee';
import { creditNotePaper } from '@lorrybook/domain/documents/credit-note';
import type { CreditNote, InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { type Day, indianDay } from '@lorrybook/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { Button, Group, useAction } from '@/components/kit';
import { sharePaper } from '@/platform/print';
import { EntryRow } from './EntryRow';
import { PaymentRow, whenAndWho } from './PaymentRow';

function CreditNoteRow({
  invoice,
  note,
}: {
  invoice: InvoiceDetail;
  note: CreditNote;
}): ReactNode {
  const share = useAction(() => sharePaper(creditNotePaper(invoice, note)));
  return (
    <EntryRow
      icon={FileMinus}
      title="Credit note"
      paise={note.totalPaise}
      lines={[note.number, whenAndWho(note.issuedAt, note.byName), note.reason]}
      action={
        <Button
          kind="plain"
          size="small"
          label="PDF"
          spokenLabel={`PDF of ${note.number}`}
          busy={share.busy}
          onPress={share.run}
        />
      }
    />
  );
}

/** All that has happened to an issued invoice, newest first, with who did it and why. */
export function InvoiceHistory({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { issuedAt, voidedAt } = invoice;
  if (!issuedAt) return null;

  const settling: [Day, ReactElement][] = [
    ...invoice.payments.map((payment): [Day, ReactElement] => [
      indianDay(payment.at),
      <PaymentRow key={payment.id} payment={payment} />,
    ]),
    ...invoice.creditNotes.map((note): [Day, ReactElement] => [
      note.issuedAt,
      <CreditNoteRow key={note.id} invoice={invoice} note={note} />,
    ]),
  ];
  const issue = (
    <EntryRow
      key="issue"
      icon={ReceiptIndianRupee}
      title="Invoice issued"
      paise={invoice.totalPaise}
      lines={[whenAndWho(issuedAt, invoice.issuedByName)]}
    />
  );
  const entries: [Day, ReactElement][] = [[issuedAt, issue], ...settling];
  return (
    <Group title="History">
      {voidedAt && (
        <EntryRow
          icon={Ban}
          title="Voided"
          lines={[whenAndWho(voidedAt, invoice.voidedByName), invoice.voidReason]}
        />
      )}
      {entries
        .sort(([one], [other]) => one.localeCompare(other))
        .reverse()
        .map(([, row]) => row)}
    </Group>
  );
}
