import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { createTurns, keyPrefix, type Ports, readAll, readOne } from './ports';

/** Queueing a ping rewrites one chunk, so its cost does not grow with the backlog. */
const CHUNK_SIZE = 100;
const CHUNKS_PER_BATCH = 5;

type Row = [at: number, lat: number, lng: number, accuracyM: number];

interface Chunk {
  tripId: string;
  /** A uuid. Its pings' ids are made from it, which halves the room that they take. */
  id: string;
  /** How many of its pings were uploaded, and cut from the front. */
  sent: number;
  rows: Row[];
}

export interface Batch {
  pings: { id: string; lat: number; lng: number; accuracyM: number; at: string }[];
  /** Removes these pings, and none that were queued since. */
  clear: () => Promise<void>;
}

export interface PingStore {
  /** How many wait, by trip. */
  counts: () => Record<string, number>;
  add: (tripId: string, fix: Fix) => Promise<void>;
  oldestBatch: (tripId: string) => Promise<Batch>;
  discard: (tripId: string) => Promise<void>;
  /** Reads a chunk again, in case another tab changed it. */
  reload: (key: string) => Promise<void>;
}

function pingsOf({ id, sent, rows }: Chunk): Batch['pings'] {
  return rows.map(([at, lat, lng, accuracyM], index) => ({
    id: id.slice(0, -2) + (sent + index).toString(16).padStart(2, '0'),
    lat,
    lng,
    accuracyM,
    at: new Date(at).toISOString(),
  }));
}

function rowOf({ at, lat, lng, accuracyM }: Fix): Row {
  // Five decimals are about a metre.
  return [Math.round(at), +lat.toFixed(5), +lng.toFixed(5), Math.round(accuracyM)];
}

export async function openPingStore(
  ports: Ports,
  onChange: () => void
): Promise<PingStore> {
  const { storage } = ports;
  const prefix = keyPrefix(ports.memberId, 'pings');
  const inTurn = createTurns(ports.lock, prefix);
  /** Keys sort in the order of making. */
  const index = new Map<string, { tripId: string; count: number }>();
  const counts = new Map<string, number>();
  let newestKey = '';

  function addToCount(tripId: string, difference: number): void {
    const count = (counts.get(tripId) ?? 0) + difference;
    if (count > 0) counts.set(tripId, count);
    else counts.delete(tripId);
  }

  function remember(key: string, chunk: Chunk | undefined): void {
    const before = index.get(key);
    if (chunk) {
      index.set(key, { tripId: chunk.tripId, count: chunk.rows.length });
      addToCount(chunk.tripId, chunk.rows.length);
      if (key > newestKey) newestKey = key;
    } else {
      index.delete(key);
    }
    if (before) addToCount(before.tripId, -before.count);
  }

  async function write(key: string, chunk?: Chunk): Promise<void> {
    await (chunk ? storage.setItem(key, JSON.stringify(chunk)) : storage.removeItem(key));
    remember(key, chunk);
    onChange();
  }

  async function read(key: string): Promise<Chunk | undefined> {
    const chunk = await readOne<Chunk>(storage, key);
    remember(key, chunk);
    return chunk;
  }

  function keysOf(tripId: string): string[] {
    return [...index]
      .flatMap(([key, chunk]) => (chunk.tripId === tripId ? key : []))
      .sort();
  }

  async function add(tripId: string, fix: Fix): Promise<void> {
    const newest = index.has(newestKey) ? await read(newestKey) : undefined;
    if (newest?.tripId === tripId && newest.sent + newest.rows.length < CHUNK_SIZE) {
      return write(newestKey, { ...newest, rows: [...newest.rows, rowOf(fix)] });
    }
    const id = ports.newId();
    const serial = (Number.parseInt(newestKey.slice(prefix.length), 10) || 0) + 1;
    const key = `${prefix}${String(serial).padStart(9, '0')}-${id.slice(0, 8)}`;
    await write(key, { tripId, id, sent: 0, rows: [rowOf(fix)] });
  }

  async function cut(key: string, uploaded: Chunk): Promise<void> {
    const chunk = await read(key);
    if (!chunk) return onChange();
    const sent = Math.max(chunk.sent, uploaded.sent + uploaded.rows.length);
    const rows = chunk.rows.slice(sent - chunk.sent);
    await write(key, rows.length > 0 ? { ...chunk, sent, rows } : undefined);
  }

  async function oldestBatch(tripId: string): Promise<Batch> {
    const taken: [string, Chunk][] = [];
    for (const key of keysOf(tripId).slice(0, CHUNKS_PER_BATCH)) {
      const chunk = await read(key);
      if (chunk) taken.push([key, chunk]);
    }
    onChange();
    return {
      pings: taken.flatMap(([, chunk]) => pingsOf(chunk)),
      clear: () =>
        inTurn(async () => {
          for (const [key, chunk] of taken) await cut(key, chunk);
        }),
    };
  }

  for (const [key, chunk] of await readAll<Chunk>(storage, prefix)) remember(key, chunk);

  return {
    counts: () => Object.fromEntries(counts),
    add: (tripId, fix) => inTurn(() => add(tripId, fix)),
    oldestBatch: (tripId) => inTurn(() => oldestBatch(tripId)),
    discard: (tripId) =>
      inTurn(async () => {
        for (const key of keysOf(tripId)) await write(key);
      }),
    reload: (key) => inTurn(() => read(key)).then(onChange),
  };
}
