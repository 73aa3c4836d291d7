import { notFound } from '@lorrybook/domain/api/problem';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { eraseSavedCache, openSavedCache } from './saved-cache';

const tripKey = (id: string) => ['/trips/:id', 'one', { params: { id } }];
const bookingKey = (id: number) => ['/consignments/:id', 'one', { params: { id } }];

async function launch(memberId = 'ravi') {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await openSavedCache(client, memberId);
  return client;
}

beforeEach(() => AsyncStorage.clear());

test("a driver's open trip outlasts any age and any amount of other data", async () => {
  const client = await launch();
  const monthAgo = { updatedAt: Date.now() - 30 * 86_400_000 };
  const open = { status: 'running', driverMemberId: 'ravi' };
  client.setQueryData(tripKey('open'), open, monthAgo);
  client.setQueryData(tripKey('done'), { ...open, status: 'completed' }, monthAgo);
  client.setQueryData(tripKey('theirs'), { ...open, driverMemberId: 'sunil' }, monthAgo);
  for (let id = 0; id < 40; id++)
    client.setQueryData(bookingKey(id), 'x'.repeat(100_000));

  const next = await launch();
  expect(next.getQueryData(tripKey('open'))).toEqual(open);
  expect(next.getQueryData(tripKey('done'))).toBeUndefined();
  expect(next.getQueryData(tripKey('theirs'))).toBeUndefined();
  expect(next.getQueryData(bookingKey(39))).toBeDefined();
  const stored = await AsyncStorage.multiGet([...(await AsyncStorage.getAllKeys())]);
  expect(stored.flat().join('').length).toBeLessThan(1_010_000);
});

test('an answer outlasts a lost connection, but not a refusal', async () => {
  const queryKey = bookingKey(1);
  const failWith = async (error: Error) =>
    (await launch()).prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });
  (await launch()).setQueryData(queryKey, 'booking');
  await failWith(new Error('No signal'));
  expect((await launch()).getQueryData(queryKey)).toBe('booking');
  await failWith(notFound('Booking'));
  expect((await launch()).getQueryData(queryKey)).toBeUndefined();
});

test('a list keeps its first page only', async () => {
  const key = ['/consignments', 'pages', {}];
  const pages = [
    { items: [1], nextCursor: 'a' },
    { items: [2], nextCursor: null },
  ];
  (await launch()).setQueryData(key, { pages, pageParams: [null, 'a'] });
  expect((await launch()).getQueryData(key)).toEqual({
    pages: [pages[0]],
    pageParams: [null],
  });
});

test('another member sees none of it, and sign-out leaves only the outbox', async () => {
  await AsyncStorage.setItem('outbox/1/ravi/jobs/1', '{}');
  (await launch()).setQueryData(bookingKey(1), 'secret');
  const other = await launch('sunil');
  expect(other.getQueryData(bookingKey(1))).toBeUndefined();
  other.setQueryData(bookingKey(2), 'secret');
  await eraseSavedCache();
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox/1/ravi/jobs/1']);
});

test("an update that is first opened offline has the driver's trip, and drops what can wait", async () => {
  const earlier = (queryKey, data) =>
    AsyncStorage.setItem(
      `cache/1/ravi/${JSON.stringify(queryKey)}`,
      JSON.stringify({ queryKey, data, updatedAt: 1 })
    );
  const trip = {
    status: 'running',
    driverMemberId: 'ravi',
    consignments: [{ collectPaise: 5 }],
  };
  await earlier(tripKey('open'), trip);
  await earlier(bookingKey(1), { number: 'PUN-26-000001' });
  await launch();

  const client = await launch();
  expect(client.getQueryData(tripKey('open'))).toMatchObject({
    ...trip,
    heldSteps: [],
    challan: null,
    consignments: [{ collectPaise: 5, takings: [], missingCount: 0 }],
  });
  expect(client.getQueryData(bookingKey(1))).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});
