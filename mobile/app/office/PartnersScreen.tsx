import { FileQuestion } from '@icons/FileQuestion';
import { Handshake } from '@icons/Handshake';
import { Plus } from '@icons/Plus';
import {
  type Partner,
  partnerCalls,
  type SavedPartner,
} from '@lorrybook/domain/partners/calls';
import {
  PARTNER_MODE_LABELS,
  PARTNER_TYPE_LABELS,
} from '@lorrybook/domain/partners/kinds';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/api/queries';
import { useMe } from '@/api/session';
import {
  Badge,
  Caption,
  Card,
  Column,
  Group,
  LinkRow,
  PagedList,
  Pill,
  Row,
  Screen,
  SearchBox,
  Strong,
} from '@/components/kit';
import { PartnerSheet } from '@/components/office/PartnerSheet';
import { SecretSheet } from '@/components/office/SecretSheet';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

interface PartnerCardProps {
  partner: Partner;
  onPress?: () => void;
}

function PartnerCard({ partner, onPress }: PartnerCardProps): ReactNode {
  const { name, type, mode } = partner;
  return (
    <Card onPress={onPress}>
      <Row gap="$apart">
        <Column flex={1}>
          <Strong numberOfLines={2}>{name}</Strong>
          <Caption>{PARTNER_TYPE_LABELS[type]}</Caption>
        </Column>
        <Badge
          label={PARTNER_MODE_LABELS[mode]}
          tone={mode === 'api' ? 'moving' : 'inkSoft'}
        />
      </Row>
    </Card>
  );
}

export function PartnersScreen(): ReactNode {
  const nav = useNav();
  const isAdmin = useMe().member.role === 'admin';
  const search = useSearch();
  const query = { q: search.q };
  const partners = usePages(partnerCalls.list, { query }, { keepPrevious: true });
  const [editing, setEditing] = useState<{ partner?: Partner }>();
  const [justSaved, setJustSaved] = useState<SavedPartner>();
  const add = { label: 'Add partner', onPress: () => setEditing({}) };
  const hasLog = isAdmin && !search.q && partners.items.length > 0;
  return (
    <Screen
      title="Partners"
      body="list"
      actions={isAdmin && <Pill icon={Plus} kind="primary" text="Add" {...add} />}
      toolbar={
        <SearchBox
          label="Search partners"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <PagedList
        source={partners}
        keyOf={({ id }) => id}
        renderItem={(partner) => (
          <PartnerCard
            partner={partner}
            onPress={isAdmin ? () => setEditing({ partner }) : undefined}
          />
        )}
        header={
          hasLog && (
            <Group>
              <LinkRow
                icon={FileQuestion}
                label="Unknown dockets"
                detail="Updates that matched no booking"
                onPress={() => nav.go('UnknownDockets')}
              />
            </Group>
          )
        }
        empty={{
          icon: Handshake,
          title: 'No partners yet',
          message: `${isAdmin ? 'Add' : 'An admin adds'} the couriers, transporters and brokers who carry goods for you.`,
          action: isAdmin ? add : undefined,
        }}
        onClearFilters={search.q ? () => search.setText('') : undefined}
      />
      {editing && (
        <PartnerSheet
          {...editing}
          onSaved={setJustSaved}
          onClose={() => setEditing(undefined)}
        />
      )}
      {justSaved?.secret && !editing ? (
        <SecretSheet partner={justSaved} onClose={() => setJustSaved(undefined)} />
      ) : null}
    </Screen>
  );
}
