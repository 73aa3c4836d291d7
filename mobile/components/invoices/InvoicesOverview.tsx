import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { PartySheet } from '@/components/bookings/PartyPicker';
import { Button, Row, SummaryCards } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { ForwardChargeAsk } from './ForwardCharge';
import type { InvoiceFilters } from './InvoiceFilterSheet';

const figure = (paise: number | undefined): string =>
  paise === undefined ? '—' : formatRupees(paise, { short: true });

/** What is owed, late, unbilled and collected, with the ways into the accounts. */
export function InvoicesOverview({
  onFilter,
}: {
  onFilter: (filters: InvoiceFilters) => void;
}): ReactNode {
  const nav = useNav();
  const [choosingParty, setChoosingParty] = useState(false);
  const summary = useCall(invoiceCalls.summary, {}).data;
  const unbilled = useCall(billingCalls.total, { query: {} }).data;
  const link = { kind: 'secondary', size: 'small', grow: true } as const;
  return (
    <>
      <ForwardChargeAsk />
      <SummaryCards
        items={[
          {
            label: 'Outstanding',
            value: figure(summary?.outstandingPaise),
            tone: summary?.outstandingPaise ? 'waiting' : undefined,
            onPress: () => onFilter({ status: 'unpaid' }),
          },
          {
            label: 'Overdue',
            value: figure(summary?.overduePaise),
            tone: summary?.overduePaise ? 'fault' : undefined,
            onPress: () => onFilter({ status: 'overdue' }),
          },
          {
            label: unbilled?.consignmentCount
              ? `Unbilled · ${countOf(unbilled.consignmentCount, 'LR')}`
              : 'Unbilled',
            value: figure(unbilled?.subtotalPaise),
            onPress: () => nav.go('Unbilled'),
          },
          {
            label: `Collected in ${formatDay(serverToday(), 'MMM')}`,
            value: figure(summary?.collectedThisMonthPaise),
            tone: summary?.collectedThisMonthPaise ? 'good' : undefined,
            onPress: () => nav.go('Reports'),
          },
        ]}
      />
      <Row gap="$near" flexWrap="wrap">
        <Button {...link} label="Statements" onPress={() => setChoosingParty(true)} />
        <Button {...link} label="Ageing" onPress={() => nav.go('Ageing')} />
        <Button {...link} label="Month end" onPress={() => nav.go('MonthEnd')} />
      </Row>
      {choosingParty && (
        <PartySheet
          title="Statement for"
          canAdd={false}
          onPick={({ id }) => nav.go('Statement', { partyId: id })}
          onClose={() => setChoosingParty(false)}
        />
      )}
    </>
  );
}
