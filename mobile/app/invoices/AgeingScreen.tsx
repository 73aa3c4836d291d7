import { CircleCheck } from '@icons/CircleCheck';
import { Download } from '@icons/Download';
import { describeFollowUp, isPromiseBroken } from '@lorrybook/domain/customers/follow-up';
import { accountCalls, type PartyAgeing } from '@lorrybook/domain/invoices/account-calls';
import { formatDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { useCall, usePages } from '@/api/queries';
import { refreshEverything } from '@/api/refresh';
import { AgeingBands } from '@/components/invoices/AgeingBands';
import { BigAmount, NamedAmount } from '@/components/invoices/amounts';
import { MoneyHeld } from '@/components/invoices/MoneyHeld';
import {
  Caption,
  Card,
  PagedList,
  Pill,
  Screen,
  SearchBox,
  useAction,
} from '@/components/kit';
import { shareAgeingCsv } from '@/features/invoices/exports';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

function DebtorCard({
  party,
  onPress,
}: {
  party: PartyAgeing;
  onPress: () => void;
}): ReactNode {
  const today = serverToday();
  const followUp = describeFollowUp(party, today);
  return (
    <Card onPress={onPress}>
      <NamedAmount name={party.partyName} paise={party.outstandingPaise} />
      <AgeingBands brief ageing={party} />
      <MoneyHeld withBalance ageing={party} />
      {followUp ? (
        <Caption color={isPromiseBroken(party, today) ? '$fault' : '$inkSoft'}>
          {followUp}
        </Caption>
      ) : null}
    </Card>
  );
}

export function AgeingScreen(): ReactNode {
  const nav = useNav();
  const search = useSearch();
  const parties = usePages(
    accountCalls.ageing,
    { query: { q: search.q } },
    { keepPrevious: true }
  );
  const total = useCall(accountCalls.ageingTotal, {}).data;
  const csv = useAction(shareAgeingCsv);
  const isOwed = total !== undefined && total.outstandingPaise > 0;
  return (
    <Screen
      title="Ageing"
      subtitle={`On ${formatDay(serverToday())}`}
      body="list"
      actions={
        isOwed && (
          <Pill
            icon={Download}
            label="Export as CSV"
            disabled={csv.busy}
            onPress={csv.run}
          />
        )
      }
      toolbar={
        <SearchBox label="Search parties" value={search.text} onChange={search.setText} />
      }
    >
      <PagedList
        source={{ ...parties, refetch: refreshEverything }}
        keyOf={({ partyId }) => partyId}
        headingOf={() => 'Largest debt first'}
        renderItem={(party) => (
          <DebtorCard
            party={party}
            onPress={() => nav.go('Statement', { partyId: party.partyId })}
          />
        )}
        aside={
          isOwed &&
          !search.q && (
            <Card role="group" aria-label="All parties" gap="$tight" padding="$margin">
              <Caption>Outstanding</Caption>
              <BigAmount paise={total.outstandingPaise} />
              <AgeingBands ageing={total} />
              <MoneyHeld withBalance ageing={total} />
            </Card>
          )
        }
        empty={{
          icon: CircleCheck,
          title: 'Nobody owes you',
          message: 'Unpaid invoices show here by how late they are.',
        }}
        onClearFilters={search.q ? () => search.setText('') : undefined}
      />
    </Screen>
  );
}
