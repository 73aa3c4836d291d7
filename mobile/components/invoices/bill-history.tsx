import { FileMinus } from '@icons/FileMinus';
import { creditNotePaper } from '@lorrybook/domain/documents/note';
import type { Paper } from '@lorrybook/domain/documents/paper';
import type { DebitNote, InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { type Day, indianDay } from '@lorrybook/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { Button, useAction } from '@/components/kit';
import { sharePaper } from '@/platform/print';
import { EntryRow } from './EntryRow';
import { PaymentRow, whenAndWho } from './PaymentRow';

export type DatedRow = [Day, ReactElement];

export function PdfButton({
  number,
  paper,
}: {
  number: string;
  paper: () => Paper;
}): ReactNode {
  const share = useAction(() => sharePaper(paper()));
  return (
    <Button
      kind="plain"
      size="small"
      label="PDF"
      spokenLabel={`PDF of ${number}`}
      busy={share.busy}
      onPress={share.run}
    />
  );
}

/** A bill's issue, and all that has settled it, newest first. */
export function historyRows(
  invoice: InvoiceDetail,
  bill: InvoiceDetail | DebitNote,
  issue: DatedRow
): ReactElement[] {
  const rows: DatedRow[] = [
    issue,
    ...[...bill.payments, ...bill.writeOffs].map(
      (payment): DatedRow => [
        indianDay(payment.at),
        <PaymentRow key={payment.id} payment={payment} />,
      ]
    ),
    ...bill.creditNotes.map(
      (note): DatedRow => [
        note.issuedAt,
        <EntryRow
          key={note.id}
          icon={FileMinus}
          title="Credit note"
          paise={note.totalPaise}
          lines={[note.number, whenAndWho(note.issuedAt, note.byName), note.reason]}
          action={
            <PdfButton
              number={note.number}
              paper={() => creditNotePaper(invoice, note, bill)}
            />
          }
        />,
      ]
    ),
  ];
  return rows
    .sort(([one], [other]) => one.localeCompare(other))
    .reverse()
    .map(([, row]) => row);
}
