import { BookOpen } from '@icons/BookOpen';
import { CalendarDays } from '@icons/CalendarDays';
import { IndianRupee } from '@icons/IndianRupee';
import { Share2 } from '@icons/Share2';
import { formatBalance } from '@lorrybook/domain/documents/statement';
import {
  accountCalls,
  type PartyAccount,
  type Statement,
  type StatementEntry,
} from '@lorrybook/domain/invoices/account-calls';
import { formatRupees } from '@lorrybook/domain/money';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { spreadReceipt } from '@/actions/payments';
import { serverToday } from '@/api/clock';
import { useCall, usePages } from '@/api/queries';
import { refreshEverything } from '@/api/refresh';
import { useMe } from '@/api/session';
import { GettingPaid } from '@/components/customers/GettingPaid';
import { AccountSummary } from '@/components/invoices/AccountSummary';
import { OpeningBalanceSheet } from '@/components/invoices/OpeningBalanceSheet';
import { PaymentSheet } from '@/components/invoices/PaymentSheet';
import { PeriodChoice } from '@/components/invoices/PeriodChoice';
import { ReversalSheet } from '@/components/invoices/ReversalSheet';
import { StatementEntryCard } from '@/components/invoices/StatementEntryCard';
import { StatementExportSheet } from '@/components/invoices/StatementExportSheet';
import {
  Button,
  Group,
  LinkRow,
  PagedList,
  Pill,
  Screen,
  Sheet,
  toastDone,
  ValueRow,
} from '@/components/kit';
import { type Period, periodLabel } from '@/features/invoices/periods';
import { useNav } from '@/navigation/useNav';

function receiptNote({ party, advancesPaise }: PartyAccount): string {
  const order = `It settles the oldest invoices of ${party.name} first.`;
  return advancesPaise > 0
    ? `${order} Their advances of ${formatRupees(advancesPaise)} are not taken off here: each counts when its booking is invoiced.`
    : order;
}

export function StatementScreen({ partyId }: { partyId: string }): ReactNode {
  const nav = useNav();
  const isAdmin = useMe().member.role === 'admin';
  const [period, setPeriod] = useState<Period>({});
  const [sheet, setSheet] = useState<'period' | 'export' | 'receipt' | 'opening' | null>(
    null
  );
  const [reversing, setReversing] = useState<string | null>(null);
  const params = { id: partyId };
  const account = useCall(accountCalls.read, { params }).data;
  const entries = usePages(accountCalls.statement, { params, query: period });
  const ends = entries.data?.pages[0] as Statement | undefined;

  const close = (): void => setSheet(null);
  const opener = (entry: StatementEntry): (() => void) | undefined => {
    const { invoiceId, consignmentId, paymentId } = entry;
    if (invoiceId) return () => nav.go('InvoiceDetail', { id: invoiceId });
    if (consignmentId) return () => nav.go('BookingDetail', { id: consignmentId });
    // A payment on the opening balance has no invoice on which to reverse it.
    if (!paymentId || !isAdmin) return undefined;
    return () => setReversing(paymentId);
  };
  return (
    <Screen
      title="Statement"
      subtitle={account?.party.name}
      body="list"
      actions={
        account && (
          <Pill
            icon={Share2}
            label="Share statement"
            onPress={() => setSheet('export')}
          />
        )
      }
      footer={
        account?.outstandingPaise ? (
          <Button
            icon={IndianRupee}
            label="Record receipt"
            onPress={() => setSheet('receipt')}
          />
        ) : null
      }
    >
      <PagedList
        source={{ ...entries, refetch: refreshEverything }}
        keyOf={({ key }) => key}
        dayOf={({ date }) => date}
        renderItem={(entry) => (
          <StatementEntryCard entry={entry} onPress={opener(entry)} />
        )}
        aside={
          account && (
            <>
              <AccountSummary account={account} />
              <GettingPaid account={account} />
              <Group>
                {isAdmin && (
                  <LinkRow
                    icon={BookOpen}
                    label="Opening balance"
                    value={
                      account.opening
                        ? formatBalance(account.opening.amountPaise)
                        : 'None'
                    }
                    onPress={() => setSheet('opening')}
                  />
                )}
                <LinkRow
                  icon={CalendarDays}
                  label="Period"
                  value={periodLabel(period, serverToday())}
                  onPress={() => setSheet('period')}
                />
                {ends && period.from && (
                  <ValueRow
                    label="Brought forward"
                    value={formatBalance(ends.broughtForwardPaise)}
                  />
                )}
                {ends && period.to && (
                  <ValueRow
                    label="Closing balance"
                    value={formatBalance(ends.closingPaise)}
                  />
                )}
              </Group>
            </>
          )
        }
        empty={{
          icon: BookOpen,
          title: period.from || period.to ? 'Nothing in this period' : 'No entries yet',
          message:
            'Invoices, payments and credit notes show here with a running balance.',
        }}
      />
      {sheet === 'period' && (
        <Sheet title="Period" onClose={close}>
          <PeriodChoice value={period} onChange={setPeriod} />
          <Button label="Show entries" onPress={close} />
        </Sheet>
      )}
      {account && sheet === 'export' && (
        <StatementExportSheet
          party={account.party}
          period={period}
          onChange={setPeriod}
          onClose={close}
        />
      )}
      {account && sheet === 'opening' && (
        <OpeningBalanceSheet account={account} onClose={close} />
      )}
      {account && sheet === 'receipt' && (
        <PaymentSheet
          title="Record receipt"
          note={receiptNote(account)}
          duePaise={account.outstandingPaise}
          onClose={close}
          onSave={async (body) => {
            const { parts } = await spreadReceipt(partyId, body);
            toastDone(`Receipt set against ${countOf(parts.length, 'bill')}`);
          }}
        />
      )}
      {reversing && (
        <ReversalSheet paymentId={reversing} onClose={() => setReversing(null)} />
      )}
    </Screen>
  );
}
