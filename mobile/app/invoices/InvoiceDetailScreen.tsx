import { Building2 } from '@icons/Building2';
import { FileX } from '@icons/FileX';
import { IndianRupee } from '@icons/IndianRupee';
import { ReceiptIndianRupee } from '@icons/ReceiptIndianRupee';
import { Refusal } from '@lorrybook/domain/api/problem';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { settlements, uncreditedSubtotal } from '@lorrybook/domain/invoices/settlements';
import { invoiceTitle } from '@lorrybook/domain/invoices/tax-wording';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { recordPayment } from '@/actions/payments';
import { useCall } from '@/api/queries';
import { MoneyLine } from '@/components/invoices/amounts';
import { DebitNoteGroup } from '@/components/invoices/DebitNoteGroup';
import { DraftActions } from '@/components/invoices/DraftActions';
import { InvoiceCorrections } from '@/components/invoices/InvoiceCorrections';
import { InvoiceDateRow } from '@/components/invoices/InvoiceDateRow';
import { InvoiceHeadline } from '@/components/invoices/InvoiceHeadline';
import { InvoiceHistory } from '@/components/invoices/InvoiceHistory';
import { InvoiceLines } from '@/components/invoices/InvoiceLines';
import { UnissuedTotals } from '@/components/invoices/InvoiceReview';
import { InvoiceSending } from '@/components/invoices/InvoiceSending';
import { PaymentSheet } from '@/components/invoices/PaymentSheet';
import { Totals } from '@/components/invoices/Totals';
import { UsableCredit } from '@/components/invoices/UsableCredit';
import {
  Banner,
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
import type { InvoiceDay } from '@/features/invoices/invoice-day';
import { savedWords } from '@/features/invoices/payment-entry';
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

function DebitNotesDue({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const due = invoice.debitNotes.filter(({ balancePaise }) => balancePaise > 0);
  if (due.length === 0) return null;
  const paise = sumOf(due, (note) => note.balancePaise);
  return (
    <Banner
      title={`${formatRupees(paise)} is due on ${countOf(due.length, 'debit note')}`}
      message="A debit note is paid apart from its invoice."
    />
  );
}

export function InvoiceDetailScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const query = useCall(invoiceCalls.read, { params: { id } });
  const [paying, setPaying] = useState(false);
  const [day, setDay] = useState<InvoiceDay>();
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

  const {
    recipient,
    issuedAt,
    partyId,
    unbilledIds: consignmentIds,
    treatment,
  } = invoice;
  const isDraft = invoice.status === 'draft';
  const nextStep = (): ReactNode => {
    if (isDraft) return <DraftActions invoice={invoice} day={day} />;
    if (invoice.status === 'void') {
      return (
        consignmentIds.length > 0 && (
          <Button
            kind="secondary"
            label={
              invoice.remadeAs.length > 0
                ? 'Invoice the rest again'
                : 'Invoice these again'
            }
            onPress={() => nav.go('InvoiceForm', { consignmentIds, partyId, treatment })}
          />
        )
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
          <DebitNotesDue invoice={invoice} />
          <UsableCredit invoice={invoice} />
          <InvoiceSending invoice={invoice} />
          <Group>
            <LinkRow
              icon={Building2}
              label={recipient.name}
              detail={`${recipient.gstin ?? 'No GSTIN'} · See statement`}
              onPress={() => nav.go('Statement', { partyId })}
            />
            {isDraft && <InvoiceDateRow day={day} onChange={setDay} />}
            {invoice.remadeAs.map((remade) => (
              <LinkRow
                key={remade.id}
                icon={ReceiptIndianRupee}
                label={remade.number ?? 'Draft invoice'}
                detail="Its goods were invoiced again here"
                onPress={() => nav.go('InvoiceDetail', { id: remade.id })}
              />
            ))}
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
          {invoice.debitNotes.map((note) => (
            <DebitNoteGroup key={note.id} invoice={invoice} note={note} />
          ))}
          <InvoiceCorrections invoice={invoice} />
        </Pane>
      </Columns>
      {paying && (
        <PaymentSheet
          canWriteOff
          title="Record Payment"
          duePaise={invoice.balancePaise}
          payments={invoice.payments}
          taxablePaise={uncreditedSubtotal(invoice)}
          onClose={() => setPaying(false)}
          onSave={async (body) => {
            await recordPayment(id, body);
            toastDone(savedWords(body));
          }}
        />
      )}
    </Screen>
  );
}
