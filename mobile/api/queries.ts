import type { Call, CallAnswer, CallInput } from '@lorrybook/domain/api/call';
import type { Page } from '@lorrybook/domain/api/paging';
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { send } from './client';
import type { RequestParts } from './exchange';
import { pageAboveView, showRow } from './pages-in-view';
import { type CallKey, queryClient } from './query-client';
import { WatchingContext } from './watching';

const UNSAVED_LIFE_MS = 60_000;

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last answer while the one for a new input loads, as a search should. */
  keepPrevious?: boolean;
  refetchInterval?: number;
  /** False keeps the answer out of the offline cache. */
  saved?: boolean;
}

type ItemOf<C extends Call> = CallAnswer<C> extends Page<infer T> ? T : never;

export type PagesResult<T> = UseInfiniteQueryResult<InfiniteData<Page<T>>> & {
  /** The rows of every page loaded so far. */
  items: T[];
  /** For a list's `onEndReached`. */
  loadMore: () => void;
  /** Told the row at the top of the screen, so that a refresh fetches only the pages near it. */
  onTopRow: (row: unknown) => void;
};

function keyOf(call: Call, shape: CallKey[1], input: RequestParts): CallKey {
  return [call.path, shape, input];
}

function queryOptionsOf(
  { staleOn }: Call,
  { keepPrevious, saved, ...options }: ReadOptions
): object {
  return {
    ...options,
    meta: { saved, staleOn },
    ...(saved === false && { gcTime: UNSAVED_LIFE_MS }),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads a call. Offline, `data` is the saved answer and `error` is set beside it. */
export function useCall<C extends Call>(
  call: C,
  input: CallInput<C>,
  options: ReadOptions = {}
): UseQueryResult<CallAnswer<C>> {
  const result = useQuery({
    queryKey: keyOf(call, 'one', input),
    queryFn: ({ signal }) => send(call, input, { signal }),
    subscribed: useContext(WatchingContext),
    ...queryOptionsOf(call, options),
  });
  // Only what has been read redraws a screen, and an answer can beat the body that reads these.
  void [result.data, result.error];
  return result;
}

/** Reads a list, a page at a time. */
export function usePages<C extends Call>(
  call: C,
  input: CallInput<C>,
  options: ReadOptions = {}
): PagesResult<ItemOf<C>> {
  const queryKey = keyOf(call, 'pages', input);
  const result = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...((input as RequestParts).query as object), cursor };
      const page =
        pageAboveView(queryClient, queryKey, cursor) ??
        (await send(call, { ...input, query }, { signal }));
      return page as Page<ItemOf<C>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    subscribed: useContext(WatchingContext),
    // Several pages would be fetched again, which age alone does not justify.
    refetchOnMount: ({ state }) => state.isInvalidated || state.data?.pages.length === 1,
    ...queryOptionsOf(call, options),
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = result;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = (): void => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  };
  const onTopRow = (row: unknown): void => showRow(queryClient, queryKey, row);
  return { ...result, items, loadMore, onTopRow };
}

/** Fetches an answer ahead of need, so that `useCall` has it offline. Never throws. */
export function prefetch<C extends Call>(call: C, input: CallInput<C>): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: keyOf(call, 'one', input),
    queryFn: () => send(call, input),
    ...queryOptionsOf(call, {}),
  });
}

/** Hands `useCall` an answer that is already known, such as the record that a write returned. */
export function primeCall<C extends Call>(
  call: C,
  input: CallInput<C>,
  answer: CallAnswer<C>
): void {
  queryClient.setQueryData<unknown>(keyOf(call, 'one', input), answer);
}
