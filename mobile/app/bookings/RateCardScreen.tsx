import { Calculator } from '@icons/Calculator';
import { Plus } from '@icons/Plus';
import { describePlace } from '@lorrybook/domain/bookings/route';
import { type Rate, rateCalls } from '@lorrybook/domain/rates/calls';
import { describeRate } from '@lorrybook/domain/rates/quote';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/api/queries';
import { RateSheet } from '@/components/bookings/RateSheet';
import { Body, Card, PagedList, Pill, Screen, SearchBox, Strong } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';

export function RateCardScreen(): ReactNode {
  const search = useSearch();
  const source = usePages(
    rateCalls.list,
    { query: { q: search.q } },
    { keepPrevious: true, saved: !search.q }
  );
  const [sheet, setSheet] = useState<{ rate?: Rate } | null>(null);
  const add = { label: 'New Rate', onPress: (): void => setSheet({}) };
  return (
    <Screen
      title="Rate card"
      body="list"
      actions={<Pill icon={Plus} kind="primary" text="New" {...add} />}
      toolbar={
        <SearchBox
          label="Search rates"
          placeholder="City or party"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <PagedList
        source={source}
        keyOf={({ id }) => id}
        headingOf={({ fromCity }) => `From ${fromCity}`}
        renderItem={(rate) => (
          <Card gap="$hair" paddingVertical="$apart" onPress={() => setSheet({ rate })}>
            <Strong>{describePlace(rate.toCity, rate.toStateCode)}</Strong>
            {rate.partyName && (
              <Body color="$marigold" fontSize="$small">
                Only for {rate.partyName}
              </Body>
            )}
            <Body color="$inkSoft" fontSize="$small">
              {describeRate(rate)}
            </Body>
          </Card>
        )}
        onClearFilters={search.q ? () => search.setText('') : undefined}
        empty={{
          icon: Calculator,
          title: 'No rates yet',
          message: 'Add a rate for a lane, and New Booking fills in the freight.',
          action: add,
        }}
      />
      {sheet && <RateSheet rate={sheet.rate} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
