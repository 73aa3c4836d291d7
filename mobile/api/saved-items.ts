import type { Call } from '@lorrybook/domain/api/call';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './query-client';

type Listed<T> = { items: T[] };

/** Every row that this device holds of some list calls, from the newest answer to the oldest. */
export function savedItems<T>(...calls: Call[]): T[] {
  return calls
    .flatMap(({ path }) => queryClient.getQueryCache().findAll({ queryKey: [path] }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => {
      const data = state.data as Listed<T> | InfiniteData<Listed<T>> | undefined;
      if (!data) return [];
      return 'pages' in data ? data.pages.flatMap(({ items }) => items) : data.items;
    });
}
