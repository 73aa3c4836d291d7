import { Building2 } from '@icons/Building2';
import { FileX } from '@icons/FileX';
import { IndianRupee } from '@icons/IndianRupee';
import { Refusal } from '@lorrybook/domain/api/problem';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { settlements, uncreditedSubtotal } from '@lorrybook/domain/invoices/settlements';
import { invoiceTitle } from '@lorrybook/domain/invoices/tax-wording';
import { formatDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { recordPayment } from '@/actions/payments';
import { useCall } from '@/api/queries';
import { MoneyLine } from '@/components/invoices/amounts';
import { DraftActions } from '@/components/invoices/DraftActions';
import { InvoiceCorrections } from '@/components/invoices/InvoiceCorrections';
import { InvoiceHeadline } from '@/components/invoices/InvoiceHeadline';
import { InvoiceHistory } from '@/components/invoices/InvoiceHistory';
import { InvoiceLines } from '@/components/invoices/InvoiceLines';
import { UnissuedTotals } from '@/components/invoices/InvoiceReview';
import { InvoiceSending } from '@/components/invoices/InvoiceSending';
import { PaymentSheet } from '@/components/invoices/PaymentSheet';
import { Totals } from '@/components/invoices/Totals';
import { UsableCredit } from '@/components/invoices/UsableCredit';
import {
  Button,
  Columns,
  EmptyState,
  Group,
  LinkRow,
  Pane,
  Screen,
  toastDone,
  Unavailable,
} from '@/components/kit';
import { useNav } from '@/navigation/useNav';

function IssuedTotals({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  return (
    <Totals basis={invoice} amounts={invoice} reason={invoice.taxReason}>
      {settlements(invoice).map(({ label, paise }) => (
        <MoneyLine
          key={label}
          label={label}
          paise={-paise}
          tone={paise > 0 ? 'good' : undefined}
        />
      ))}
    </Totals>
  );
}

export function InvoiceDetailScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const query = useCall(invoiceCalls.read, { params: { id } });
  const [paying, setPaying] = useState(false);
  const invoice = query.data;
  if (query.error instanceof Refusal && query.error.status === 404) {
    return (
      <Screen title="Invoice">
        <EmptyState
          icon={FileX}
          title="Not found"
          message="A draft disappears once it is discarded, or its consignments are invoiced elsewhere."
          action={{ label: 'See invoices', onPress: () => nav.go('Invoices') }}
        />
      </Screen>
    );
  }
  if (!invoice) {
    return (
      <Screen title="Invoice">
        <Unavailable query={query} />
      </Screen>
    );
  }

  const { recipient, issuedAt, partyId, consignmentIds, treatment } = invoice;
  const isDraft = invoice.status === 'draft';
  const nextStep = (): ReactNode => {
    if (isDraft) return <DraftActions invoice={invoice} />;
    if (invoice.status === 'void') {
      return (
        <Button
          kind="secondary"
          label="Invoice these again"
          onPress={() => nav.go('InvoiceForm', { consignmentIds, partyId, treatment })}
        />
      );
    }
    return (
      invoice.balancePaise > 0 && (
        <Button
          icon={IndianRupee}
          label="Record Payment"
          onPress={() => setPaying(true)}
        />
      )
    );
  };
  return (
    <Screen
      title={invoice.number ?? 'Draft invoice'}
      subtitle={[invoiceTitle(invoice.treatment), issuedAt && formatDay(issuedAt)]
        .filter(Boolean)
        .join(' · ')}
      onRefresh={query.refetch}
      footer={nextStep()}
    >
      <Columns>
        <Pane>
          <InvoiceHeadline invoice={invoice} />
          <UsableCredit invoice={invoice} />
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
        </Pane>
        <Pane>
          <InvoiceLines lines={invoice.lines} />
          <InvoiceHistory invoice={invoice} />
          <InvoiceCorrections invoice={invoice} />
        </Pane>
      </Columns>
      {paying && (
        <PaymentSheet
          title="Record Payment"
          duePaise={invoice.balancePaise}
          payments={invoice.payments}
          taxablePaise={uncreditedSubtotal(invoice)}
          onClose={() => setPaying(false)}
          onSave={async (body) => {
            await recordPayment(id, body);
            toastDone('Payment recorded');
          }}
        />
      )}
    </Screen>
  );
}
