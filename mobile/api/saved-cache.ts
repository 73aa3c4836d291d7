import { Refusal } from '@lorrybook/domain/api/problem';
import { drives } from '@lorrybook/domain/trips/record';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { CallKey } from './query-client';

/** Change the number when an answer's shape changes, and older entries are let go. */
const FORMAT = 'cache/1/';
/** In characters. The rest of the device's storage belongs to the outbox. */
const BUDGET = 1_000_000;

interface SavedQuery {
  queryKey: CallKey;
  data: unknown;
  updatedAt: number;
}

interface TripSummary {
  status?: string;
  driverMemberId: string;
  linkMemberId: string | null;
}

function firstPageOnly(queryKey: CallKey, data: unknown): unknown {
  if (queryKey[1] !== 'pages') return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function holdsOpenTripOf(memberId: string, { queryKey, data }: SavedQuery): boolean {
  if (!queryKey[0].startsWith('/trips')) return false;
  const answer = (
    queryKey[1] === 'pages' ? (data as InfiniteData<unknown>).pages[0] : data
  ) as TripSummary & { items?: TripSummary[] };
  return (answer.items ?? [answer]).some(
    (trip) => drives({ id: memberId }, trip) && trip.status !== 'completed'
  );
}

async function savedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'));
}

export async function eraseSavedCache(): Promise<void> {
  await AsyncStorage.multiRemove(await savedKeys());
}

/**
 * Fills the query cache with what this member last saw, and saves each answer from now on,
 * one value a query. Nothing expires by age: past the budget the oldest answers go, but never
 * the member's own open trips. Resolves to a function that stops the saving.
 */
export async function openSavedCache(
  client: QueryClient,
  memberId: string
): Promise<() => void> {
  const prefix = `${FORMAT}${memberId}/`;
  const cache = client.getQueryCache();
  /** By query hash, oldest first. */
  const entries = new Map<string, { size: number; kept: boolean }>();

  function forget(hash: string): void {
    entries.delete(hash);
    AsyncStorage.removeItem(prefix + hash).catch(console.warn);
  }

  function makeRoom(): void {
    let total = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
    for (const [hash, { size, kept }] of entries) {
      if (total <= BUDGET) return;
      if (kept) continue;
      total -= size;
      forget(hash);
      const query = cache.get(hash);
      if (query?.getObserversCount() === 0) cache.remove(query);
    }
  }

  function save({ queryHash, queryKey, state }: Query): void {
    const key = queryKey as CallKey;
    const data = firstPageOnly(key, state.data);
    const saved: SavedQuery = { queryKey: key, data, updatedAt: state.dataUpdatedAt };
    const text = JSON.stringify(saved);
    const size = text.length + queryHash.length;
    entries.delete(queryHash);
    entries.set(queryHash, { size, kept: holdsOpenTripOf(memberId, saved) });
    makeRoom();
    if (entries.has(queryHash)) {
      AsyncStorage.setItem(prefix + queryHash, text).catch(console.warn);
    }
  }

  const keys = await savedKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(prefix)));
  const values = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(prefix))
  );
  const restored = values
    .flatMap(([key, text]) =>
      text ? { hash: key.slice(prefix.length), text, saved: JSON.parse(text) } : []
    )
    .sort((a, b) => a.saved.updatedAt - b.saved.updatedAt);
  for (const { hash, text, saved } of restored) {
    client.setQueryData(saved.queryKey, saved.data, { updatedAt: saved.updatedAt });
    entries.set(hash, {
      size: text.length + hash.length,
      kept: holdsOpenTripOf(memberId, saved),
    });
  }
  void client.invalidateQueries();

  return cache.subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'success' && query.meta?.saved !== false) save(query);
    // It was deleted, or is no longer this member's to see.
    if (action.type === 'error' && action.error instanceof Refusal)
      forget(query.queryHash);
  });
}
