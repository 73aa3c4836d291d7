import { Building2 } from '@icons/Building2';
import { IndianRupee } from '@icons/IndianRupee';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { invoiceTitle } from '@lorrybook/domain/invoices/tax';
import { formatDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { useCall, write } from '@/api/queries';
import { DraftActions } from '@/components/invoices/DraftActions';
import { InvoiceCorrections } from '@/components/invoices/InvoiceCorrections';
import { InvoiceHeadline } from '@/components/invoices/InvoiceHeadline';
import { InvoiceHistory } from '@/components/invoices/InvoiceHistory';
import { InvoiceLines } from '@/components/invoices/InvoiceLines';
import { UnissuedTotals } from '@/components/invoices/InvoiceReview';
import { InvoiceSending } from '@/components/invoices/InvoiceSending';
import { PaymentSheet } from '@/components/invoices/PaymentSheet';
import { MoneyLine, Totals } from '@/components/invoices/Totals';
import { Button, Group, LinkRow, Screen, toastDone, Unavailable } from '@/components/kit';
import { creditedSubtotal, settlements } from '@/features/invoices/standing';
import { useNav } from '@/navigation/useNav';

function IssuedTotals({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  return (
    <Totals basis={invoice} amounts={invoice} reason={invoice.taxReason}>
      {settlements(invoice).map(({ label, paise }) => (
        <MoneyLine key={label} label={label} paise={-paise} tone="good" />
      ))}
    </Totals>
  );
}

export function InvoiceDetailScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const query = useCall(invoiceCalls.read, { params: { id } });
  const [paying, setPaying] = useState(false);
  const invoice = query.data;
  if (!invoice) {
    return (
      <Screen title="Invoice">
        <Unavailable query={query} />
      </Screen>
    );
  }

  const { recipient, issuedAt, partyId } = invoice;
  const isDraft = invoice.status === 'draft';
  return (
    <Screen
      title={invoice.number ?? 'Draft invoice'}
      subtitle={[invoiceTitle(invoice.treatment), issuedAt && formatDay(issuedAt)]
        .filter(Boolean)
        .join(' · ')}
      onRefresh={query.refetch}
      footer={
        isDraft ? (
          <DraftActions invoice={invoice} />
        ) : (
          invoice.balancePaise > 0 && (
            <Button
              icon={IndianRupee}
              label="Record Payment"
              onPress={() => setPaying(true)}
            />
          )
        )
      }
    >
      <InvoiceHeadline invoice={invoice} />
      <InvoiceSending invoice={invoice} />
      <Group>
        <LinkRow
          icon={Building2}
          label={recipient.name}
          detail={`${recipient.gstin ?? 'No GSTIN'} · See statement`}
          onPress={() => nav.go('Statement', { partyId })}
        />
      </Group>
      {isDraft ? (
        <UnissuedTotals invoice={invoice} />
      ) : (
        <IssuedTotals invoice={invoice} />
      )}
      <InvoiceLines lines={invoice.lines} />
      <InvoiceHistory invoice={invoice} />
      <InvoiceCorrections invoice={invoice} />
      {paying && (
        <PaymentSheet
          title="Record Payment"
          duePaise={invoice.balancePaise}
          taxablePaise={invoice.subtotalPaise - creditedSubtotal(invoice)}
          onClose={() => setPaying(false)}
          onSave={async (body) => {
            await write(paymentCalls.record, { params: { id }, body });
            toastDone('Payment recorded');
          }}
        />
      )}
    </Screen>
  );
}
