import { Ban } from '@icons/Ban';
import { FileMinus } from '@icons/FileMinus';
import { FilePlus } from '@icons/FilePlus';
import { formatMonth, monthOf } from '@lorrybook/domain/invoices/months';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { uncreditedSubtotal } from '@lorrybook/domain/invoices/settlements';
import { isInForce } from '@lorrybook/domain/invoices/status';
import {
  outrightObstacle,
  voidObstacle,
  voidsByNote,
} from '@lorrybook/domain/invoices/voiding';
import { type ReactNode, useState } from 'react';
import { voidInvoice } from '@/actions/invoices';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import { Group, LinkRow, ReasonSheet, toastDone } from '@/components/kit';
import { CreditNoteSheet, DebitNoteSheet } from './NoteSheets';

type Correction = 'credit' | 'debit' | 'void' | 'outright';

function voidEffect(invoice: InvoiceDetail, byNote: boolean, month: string): string {
  const isLeft = [invoice, ...invoice.debitNotes].some(
    (bill) => uncreditedSubtotal(bill) > 0
  );
  return [
    byNote && isLeft && 'A credit note dated today cancels what is left of it.',
    byNote
      ? `The invoice stays in the return for ${month}.`
      : `It leaves the return for ${month}.`,
    `${invoice.number} keeps its number and its payment link ends. Its consignments can be invoiced again. This cannot be undone.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The ways to put an issued invoice right. All but a debit note are an admin's. */
export function InvoiceCorrections({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const isAdmin = useMe().member.role === 'admin';
  const [sheet, setSheet] = useState<Correction | null>(null);
  if (!invoice.issuedAt || !isInForce(invoice.status)) return null;

  const close = (): void => setSheet(null);
  const month = formatMonth(monthOf(invoice.issuedAt));
  const byNote = voidsByNote(invoice, serverToday());
  const obstacle = voidObstacle(invoice, byNote);
  const canStrikeOut =
    byNote && !outrightObstacle(invoice) && !voidObstacle(invoice, false);
  return (
    <>
      <Group title="Correct it">
        <LinkRow
          icon={FilePlus}
          label="Debit note"
          detail="Adds to it, such as detention that was agreed later."
          onPress={() => setSheet('debit')}
        />
        {isAdmin && uncreditedSubtotal(invoice) > 0 && (
          <LinkRow
            icon={FileMinus}
            label="Credit note"
            detail="Reduces it, and its GST."
            onPress={() => setSheet('credit')}
          />
        )}
        {isAdmin && (
          <LinkRow
            icon={Ban}
            tone={obstacle ? undefined : 'fault'}
            label="Void invoice"
            detail={
              obstacle?.message ??
              `Cancels it${byNote ? ' by a credit note' : ''}, and frees its consignments.`
            }
            disabled={obstacle !== undefined}
            onPress={() => setSheet('void')}
          />
        )}
        {isAdmin && canStrikeOut && (
          <LinkRow
            icon={Ban}
            label="Void outright"
            detail={`With no credit note. Only if the return for ${month} is not yet filed.`}
            onPress={() => setSheet('outright')}
          />
        )}
      </Group>
      {sheet === 'credit' && <CreditNoteSheet invoice={invoice} onClose={close} />}
      {sheet === 'debit' && <DebitNoteSheet invoice={invoice} onClose={close} />}
      {(sheet === 'void' || sheet === 'outright') && (
        <ReasonSheet
          danger
          title="Void invoice"
          action="Void invoice"
          message={voidEffect(invoice, byNote && sheet === 'void', month)}
          suggestions={['Wrong party', 'Wrong amount', 'Wrong tax']}
          onClose={close}
          onSave={async (reason) => {
            await voidInvoice(invoice.id, { reason, outright: sheet === 'outright' });
            toastDone('Invoice voided');
          }}
        />
      )}
    </>
  );
}
