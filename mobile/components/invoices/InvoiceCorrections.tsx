import { Ban } from '@icons/Ban';
import { FileMinus } from '@icons/FileMinus';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { uncreditedSubtotal } from '@lorrybook/domain/invoices/settlements';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { voidObstacle } from '@lorrybook/domain/invoices/void-obstacle';
import { type ReactNode, useState } from 'react';
import { voidInvoice } from '@/actions/invoices';
import { useMe } from '@/api/session';
import { Group, LinkRow, ReasonSheet, toastDone } from '@/components/kit';
import { CreditNoteSheet } from './CreditNoteSheet';

/** An admin's two ways to put an issued invoice right. */
export function InvoiceCorrections({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { member } = useMe();
  const [sheet, setSheet] = useState<'credit' | 'void' | null>(null);
  if (member.role !== 'admin' || !isInForce(invoice.status)) return null;

  const close = (): void => setSheet(null);
  const obstacle = voidObstacle(invoice);
  return (
    <>
      <Group title="Correct it">
        {uncreditedSubtotal(invoice) > 0 && (
          <LinkRow
            icon={FileMinus}
            label="Credit note"
            detail="Reduces it. Use this once it is in a GST return."
            onPress={() => setSheet('credit')}
          />
        )}
        <LinkRow
          icon={Ban}
          tone={obstacle ? undefined : 'fault'}
          label="Void invoice"
          detail={obstacle?.message ?? 'Cancels it, and frees its consignments.'}
          disabled={obstacle !== undefined}
          onPress={() => setSheet('void')}
        />
      </Group>
      {sheet === 'credit' && <CreditNoteSheet invoice={invoice} onClose={close} />}
      {sheet === 'void' && (
        <ReasonSheet
          danger
          title="Void invoice"
          action="Void invoice"
          message={`${invoice.number} keeps its number and its payment link ends. Its consignments can be invoiced again. This cannot be undone.`}
          suggestions={['Wrong party', 'Wrong amount', 'Wrong tax']}
          onClose={close}
          onSave={async (reason) => {
            await voidInvoice(invoice.id, reason);
            toastDone('Invoice voided');
          }}
        />
      )}
    </>
  );
}
