import { Ban } from '@icons/Ban';
import { ReceiptIndianRupee } from '@icons/ReceiptIndianRupee';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import type { ReactNode } from 'react';
import { Group } from '@/components/kit';
import { historyRows } from './bill-history';
import { EntryRow } from './EntryRow';
import { whenAndWho } from './PaymentRow';

/** All that has happened to an issued invoice, newest first, with who did it and why. */
export function InvoiceHistory({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { issuedAt, voidedAt } = invoice;
  if (!issuedAt) return null;

  const issue = (
    <EntryRow
      key="issue"
      icon={ReceiptIndianRupee}
      title="Invoice issued"
      paise={invoice.totalPaise}
      lines={[whenAndWho(issuedAt, invoice.issuedByName)]}
    />
  );
  return (
    <Group title="History">
      {voidedAt && (
        <EntryRow
          icon={Ban}
          title="Voided"
          lines={[whenAndWho(voidedAt, invoice.voidedByName), invoice.voidReason]}
        />
      )}
      {historyRows(invoice, invoice, [issuedAt, issue])}
    </Group>
  );
}
