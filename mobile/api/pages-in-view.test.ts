import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { pageAboveView, showRow } from './pages-in-view';

const queryKey = ['/consignments', 'pages', {}];

/** Fifty pages of ten rows, newest first and paged by key, all scrolled through. */
async function scrolledList() {
  const stored = Array.from({ length: 600 }, (_, n) => ({
    id: 600 - n,
    status: 'booked',
  }));
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const server = jest.fn(async (cursor) => {
    const rest = stored.filter(({ id }) => cursor === null || id < Number(cursor));
    const items = rest.slice(0, 10).map((row) => ({ ...row }));
    return { items, nextCursor: String(items.at(-1).id) };
  });
  const list = new InfiniteQueryObserver(client, {
    queryKey,
    queryFn: ({ pageParam }) =>
      pageAboveView(client, queryKey, pageParam) ?? server(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  list.subscribe(() => {});
  await list.refetch();
  for (let page = 1; page < 50; page++) await list.fetchNextPage();
  server.mockClear();
  const rows = () => client.getQueryData(queryKey).pages.flatMap(({ items }) => items);
  const scrollTo = async (index) => {
    showRow(client, queryKey, rows()[index]);
    while (client.isFetching()) await new Promise((resolve) => setTimeout(resolve));
  };
  return { stored, server, list, rows, scrollTo };
}

test('a refresh fifty pages down fetches only the pages in view, and moves no row', async () => {
  const { stored, server, list, rows, scrollTo } = await scrolledList();
  await scrollTo(485);
  const before = rows().map(({ id }) => id);
  stored[486].status = 'cancelled';
  stored.unshift({ id: 601, status: 'booked' });
  await list.refetch();

  expect(server).toHaveBeenCalledTimes(2);
  expect(rows().map(({ id }) => id)).toEqual(before);
  expect(rows()[486].status).toBe('cancelled');
});

test('pages that a refresh passed over are fetched when they come back into view', async () => {
  const { stored, server, list, rows, scrollTo } = await scrolledList();
  await scrollTo(485);
  stored[3].status = 'cancelled';
  stored.unshift({ id: 601, status: 'booked' });
  await list.refetch();
  server.mockClear();

  await scrollTo(0);
  expect(server).toHaveBeenCalledTimes(3);
  await list.fetchNextPage();
  expect(rows()).toEqual(stored.slice(0, 40));
});

test('with no signal, scrolling back keeps every page', async () => {
  const { server, list, rows, scrollTo } = await scrolledList();
  server.mockRejectedValue(new Error('No signal'));
  await list.refetch();
  await scrollTo(0);
  expect(rows()).toHaveLength(500);
});
