import { PackageCheck } from '@icons/PackageCheck';
import { Warehouse } from '@icons/Warehouse';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { type ReactNode, useState } from 'react';
import { useCall, usePages } from '@/api/queries';
import { useMe } from '@/api/session';
import { CalleeCard } from '@/components/counter/CalleeCard';
import { StorageSheet } from '@/components/counter/StorageSheet';
import { PagedList, Pill, Screen, SearchBox, Unavailable } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import type { CounterParams } from './routes';

export function CallListScreen({ branchId }: CounterParams['CallList']): ReactNode {
  const { member } = useMe();
  const search = useSearch();
  const [setsStorage, setSetsStorage] = useState(false);
  const query = useCall(branchCalls.read, { params: { id: branchId } });
  const branch = query.data;
  const pages = usePages(
    counterCalls.callList,
    { params: { id: branchId }, query: { q: search.q } },
    { keepPrevious: true }
  );
  return (
    <Screen
      title="Call list"
      subtitle={branch?.name}
      body="list"
      actions={
        member.role === 'admin' && (
          <Pill
            icon={Warehouse}
            label="Storage charges"
            onPress={() => setSetsStorage(true)}
          />
        )
      }
      toolbar={
        <SearchBox
          label="Party or LR number"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      {branch ? (
        <PagedList
          source={pages}
          keyOf={({ id }) => id}
          renderItem={(callee) => <CalleeCard branch={branch} callee={callee} />}
          empty={{
            icon: PackageCheck,
            title: 'Nothing waits for delivery',
            message: 'Goods come here when they are unloaded at their delivery branch.',
          }}
          onClearFilters={search.q ? () => search.setText('') : undefined}
        />
      ) : (
        <Unavailable query={query} />
      )}
      {setsStorage && <StorageSheet onClose={() => setSetsStorage(false)} />}
    </Screen>
  );
}
