import type { Page } from '@lorrybook/domain/api/paging';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

/** Pages kept under the one in view. Those further down are fetched again when reached. */
const PAGES_BELOW = 2;

type Pages = InfiniteData<Page<unknown>, string | null>;

interface View {
  /** The page at the top of the screen. */
  top: number;
  /** The last refresh passed over the pages before this one. */
  freshFrom: number;
}

const views = new WeakMap<Query, View>();

function find(client: QueryClient, queryKey: QueryKey): Query | undefined {
  return client.getQueryCache().get(client.defaultQueryOptions({ queryKey }).queryHash);
}

/**
 * A refresh walks a list from its first page. For a page that has scrolled off the top, this
 * gives the one already held, so a refresh costs the same however far the list was scrolled.
 */
export function pageAboveView(
  client: QueryClient,
  queryKey: QueryKey,
  cursor: string | null
): Page<unknown> | undefined {
  const query = find(client, queryKey);
  const view = query && views.get(query);
  const held = query?.state.data as Pages | undefined;
  if (!view || !held) return undefined;
  if (cursor === null) view.freshFrom = view.top;
  const index = held.pageParams.indexOf(cursor);
  return index < view.freshFrom ? held.pages[index] : undefined;
}

/** Notes the row at the top of the screen, and refreshes it if a refresh has passed it over. */
export function showRow(client: QueryClient, queryKey: QueryKey, row: unknown): void {
  const query = find(client, queryKey);
  const held = query?.state.data as Pages | undefined;
  if (!query || !held) return;
  const page = held.pages.findIndex(({ items }) => items.includes(row));
  const view = views.get(query) ?? { top: 0, freshFrom: 0 };
  views.set(query, view);
  // A row from elsewhere, such as the outbox, stands above the first page.
  view.top = Math.max(page, 0);

  const kept = view.top + 1 + PAGES_BELOW;
  // After a failure, as with no signal, dropped pages might not come back.
  if (page >= 0 && held.pages.length > kept && !query.state.error) {
    query.setState({
      data: {
        pages: held.pages.slice(0, kept),
        pageParams: held.pageParams.slice(0, kept),
      },
    });
  }
  if (view.top < view.freshFrom) {
    view.freshFrom = view.top;
    void client.invalidateQueries({ queryKey, exact: true });
  }
}
