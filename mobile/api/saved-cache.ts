import { Refusal } from '@lorrybook/domain/api/problem';
import { drives } from '@lorrybook/domain/trips/record';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { carryOver } from './earlier-cache';
import type { CallKey } from './query-client';

/** Change the number when an answer gains a field. `carryOver` says which older entries stay. */
const FORMAT = 'cache/2/';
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

/** Leaves only this member's entries, in today's format, and gives their keys. */
async function keepOnlyFor(memberId: string): Promise<string[]> {
  const prefix = `${FORMAT}${memberId}/`;
  const [own, others] = partition(await savedKeys(), (key) => key.startsWith(prefix));
  const earlier = others.filter((key) => key.split('/')[2] === memberId);
  for (const [key, text] of await AsyncStorage.multiGet(earlier)) {
    const saved: SavedQuery = JSON.parse(text as string);
    const data = carryOver(saved.queryKey, saved.data);
    if (!data) continue;
    const newKey = prefix + key.split('/').slice(3).join('/');
    await AsyncStorage.setItem(newKey, JSON.stringify({ ...saved, data }));
    own.push(newKey);
  }
  await AsyncStorage.multiRemove(others);
  return own;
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

  const values = await AsyncStorage.multiGet(await keepOnlyFor(memberId));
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
