import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { messageOf } from '@/lib/errors';
import { Banner } from '../Banner';
import { Loading, type QueryStatus } from '../states';

/** A list that arrives page by page. */
export interface PagedSource<T> extends QueryStatus {
  items: readonly T[];
  /** Set once there is an answer, even a saved and empty one. */
  data?: unknown;
  isPending: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
  onTopRow?: (row: unknown) => void;
}

/** A list that is all here already. */
export function wholeList<T>(items: readonly T[]): PagedSource<T> {
  return {
    items,
    error: null,
    fetchStatus: 'idle',
    isPending: false,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: () => {},
    refetch: () => {},
  };
}

export function loadMore(source: PagedSource<unknown>): void {
  if (source.hasNextPage && !source.isFetchingNextPage) source.fetchNextPage();
}

export function ListEnd({ source }: { source: PagedSource<unknown> }): ReactNode {
  if (source.isFetchingNextPage) return <Loading />;
  if (!source.isFetchNextPageError) return null;
  return (
    <Banner
      tone="fault"
      title={t('Could not load more')}
      message={messageOf(source.error)}
      action={{ label: t('Retry'), onPress: () => loadMore(source) }}
    />
  );
}
