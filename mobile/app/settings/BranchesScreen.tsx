import { Plus } from '@icons/Plus';
import { Warehouse } from '@icons/Warehouse';
import { type Branch, branchCalls } from '@lorrybook/domain/company/branches';
import { stateName } from '@lorrybook/domain/india/states';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/api/queries';
import {
  Badge,
  Caption,
  Card,
  Column,
  PagedList,
  Pill,
  Screen,
  SearchBox,
  Strong,
} from '@/components/kit';
import { BranchFormSheet } from '@/components/settings/BranchFormSheet';
import { MisplacedBranches } from '@/components/settings/MisplacedBranches';
import { useSearch } from '@/hooks/useSearch';

export function BranchesScreen(): ReactNode {
  const search = useSearch();
  const branches = usePages(
    branchCalls.list,
    { query: { q: search.q } },
    { keepPrevious: true }
  );
  const [editing, setEditing] = useState<{ branch?: Branch } | null>(null);
  return (
    <Screen
      title="Branches"
      body="list"
      actions={
        <Pill
          kind="primary"
          icon={Plus}
          label="Add branch"
          text="Add"
          onPress={() => setEditing({})}
        />
      }
      toolbar={
        <Column>
          <SearchBox
            label="Search by name, code or city"
            value={search.text}
            onChange={search.setText}
          />
          <MisplacedBranches />
        </Column>
      }
    >
      <PagedList
        source={branches}
        keyOf={({ id }) => id}
        empty={{ icon: Warehouse, title: 'No branches yet' }}
        onClearFilters={search.q ? () => search.setText('') : undefined}
        renderItem={(branch) => (
          <Card
            flexDirection="row"
            alignItems="center"
            onPress={() => setEditing({ branch })}
          >
            <Column flex={1}>
              <Strong numberOfLines={2}>{branch.name}</Strong>
              <Caption numberOfLines={1}>
                {branch.city}, {stateName(branch.stateCode)}
              </Caption>
            </Column>
            <Badge label={branch.code} />
          </Card>
        )}
      />
      {editing && <BranchFormSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
