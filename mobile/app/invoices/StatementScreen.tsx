import { BookOpen } from '@icons/BookOpen';
import { CalendarDays } from '@icons/CalendarDays';
import { IndianRupee } from '@icons/IndianRupee';
import { Share2 } from '@icons/Share2';
import { Undo2 } from '@icons/Undo2';
import { formatBalance } from '@lorrybook/domain/documents/statement';
import {
  accountCalls,
  type Statement,
  type StatementEntry,
  type StatementKind,
} from '@lorrybook/domain/invoices/account-calls';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useCall, usePages } from '@/api/queries';
import { refreshEverything } from '@/api/refresh';
import { useMe } from '@/api/session';
import { GettingPaid } from '@/components/customers/GettingPaid';
import { AccountSummary } from '@/components/invoices/AccountSummary';
import { OpeningBalanceSheet } from '@/components/invoices/OpeningBalanceSheet';
import { PartyReceiptSheet } from '@/components/invoices/PartyReceiptSheet';
import { PeriodChoice } from '@/components/invoices/PeriodChoice';
import { RefundSheet } from '@/components/invoices/RefundSheet';
import { ReversalSheet, type Reversed } from '@/components/invoices/ReversalSheet';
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
  ValueRow,
} from '@/components/kit';
import { type Period, periodLabel } from '@/features/invoices/periods';
import { useNav } from '@/navigation/useNav';

const REVERSED_THINGS: Partial<Record<StatementKind, Reversed['thing']>> = {
  refund: 'Refund',
  write_off: 'Write-off',
};

export function StatementScreen({ partyId }: { partyId: string }): ReactNode {
  const nav = useNav();
  const isAdmin = useMe().member.role === 'admin';
  const [period, setPeriod] = useState<Period>({});
  const [sheet, setSheet] = useState<
    'period' | 'export' | 'receipt' | 'refund' | 'opening' | null
  >(null);
  const [reversing, setReversing] = useState<Reversed | null>(null);
  const params = { id: partyId };
  const account = useCall(accountCalls.read, { params }).data;
  const entries = usePages(accountCalls.statement, { params, query: period });
  const ends = entries.data?.pages[0] as Statement | undefined;

  const close = (): void => setSheet(null);
  const opener = (entry: StatementEntry): (() => void) | undefined => {
    const { invoiceId, consignmentId, paymentId } = entry;
    if (invoiceId) return () => nav.go('InvoiceDetail', { id: invoiceId });
    if (consignmentId) return () => nav.go('BookingDetail', { id: consignmentId });
    // A refund, or what settled the opening balance, has no invoice on which to reverse it.
    if (!paymentId || !isAdmin) return undefined;
    return () => setReversing({ paymentId, thing: REVERSED_THINGS[entry.kind] });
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
                {isAdmin && account.refundablePaise > 0 && (
                  <LinkRow
                    icon={Undo2}
                    label="Refund"
                    value={formatRupees(account.refundablePaise)}
                    onPress={() => setSheet('refund')}
                  />
                )}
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
        <PartyReceiptSheet account={account} onClose={close} />
      )}
      {account && sheet === 'refund' && (
        <RefundSheet
          partyId={partyId}
          mostPaise={account.refundablePaise}
          onClose={close}
        />
      )}
      {reversing && <ReversalSheet {...reversing} onClose={() => setReversing(null)} />}
    </Screen>
  );
}
