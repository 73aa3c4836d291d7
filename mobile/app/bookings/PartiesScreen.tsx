import { Contact } from '@icons/Contact';
import { Plus } from '@icons/Plus';
import type { Party } from '@lorrybook/domain/parties/calls';
import { type ReactElement, type ReactNode, useState } from 'react';
import { usePartySearch, useQueuedParties } from '@/api/parties';
import { partyLine } from '@/components/bookings/Lookalikes';
import { PartyFormSheet } from '@/components/bookings/PartyFormSheet';
import {
  Badge,
  Caption,
  Card,
  PagedList,
  Pill,
  Row,
  Screen,
  SearchBox,
  Strong,
  toastDone,
} from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

export function PartiesScreen({ queuedId }: { queuedId?: string }): ReactNode {
  const nav = useNav();
  const search = useSearch();
  const source = usePartySearch(search);
  const queued = useQueuedParties();
  const [sheet, setSheet] = useState<{ party?: Party } | null>(() => {
    const party = queued.find(({ id }) => id === queuedId);
    return party ? { party } : null;
  });
  const add = { label: 'New Party', onPress: (): void => setSheet({}) };
  const card = (party: Party): ReactElement => {
    const waits = queued.includes(party);
    return (
      <Card
        gap="$hair"
        paddingVertical="$apart"
        onPress={() => (waits ? setSheet({ party }) : nav.go('Party', { id: party.id }))}
      >
        <Row gap="$near" justifyContent="space-between">
          <Strong numberOfLines={2}>{party.name}</Strong>
          {waits && <Badge label="Not sent yet" />}
        </Row>
        <Caption numberOfLines={1}>{partyLine(party)}</Caption>
      </Card>
    );
  };
  return (
    <Screen
      title="Parties"
      body="list"
      actions={<Pill icon={Plus} kind="primary" text="New" {...add} />}
      toolbar={
        <SearchBox
          label="Search parties"
          placeholder="Name or phone"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <PagedList
        source={source}
        keyOf={({ id }) => id}
        renderItem={card}
        onClearFilters={search.q ? () => search.setText('') : undefined}
        empty={{
          icon: Contact,
          title: 'No parties yet',
          message:
            'Consignors and consignees are kept here. You can also add them as you book.',
          action: add,
        }}
      />
      {sheet && (
        <PartyFormSheet
          party={sheet.party}
          queued
          typed={search.text.trim()}
          onSaved={({ name }) => toastDone(`Saved ${name}`)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
