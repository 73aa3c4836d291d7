import type { Exchange } from '../api/exchange';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
}

/** Files that outlive the cache folder, known by name and never by path. */
export interface FileStore {
  keep: (name: string, sourceUri: string) => Promise<void>;
  read: (name: string) => Promise<Blob | undefined>;
  remove: (name: string) => Promise<void>;
  list: () => Promise<string[]>;
}

export interface Clock {
  now: () => number;
  /** Returns a function that cancels the wait. */
  after: (ms: number, work: () => void) => () => void;
}

export type Lock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** All that the outbox knows of the device, so that it also runs in tests and simulations. */
export interface Ports {
  memberId: string;
  storage: KeyValueStore;
  files: FileStore;
  clock: Clock;
  /** Throws a `Refusal` for the server's no. Any other failure is tried again. */
  send: (request: Exchange) => Promise<unknown>;
  /** Shared with the other browser tabs. */
  lock: Lock;
  newId: () => string;
}

/** The number is the stored format. Every later release must still read this one. */
export function keyPrefix(memberId: string, kind: 'jobs' | 'pings' | 'dropped'): string {
  return `outbox/1/${memberId}/${kind}/`;
}

export async function readAll<T>(
  storage: KeyValueStore,
  prefix: string
): Promise<[key: string, value: T][]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await storage.multiGet(keys.sort());
  return entries.flatMap(([key, text]) => (text ? [[key, JSON.parse(text)]] : []));
}

export async function readOne<T>(
  storage: KeyValueStore,
  key: string
): Promise<T | undefined> {
  const text = await storage.getItem(key);
  return text ? JSON.parse(text) : undefined;
}

/** Runs changes to stored values one at a time, in this tab and across tabs. */
export function createTurns(
  lock: Lock,
  name: string
): <T>(work: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(() => lock(name, work));
    last = turn.catch(() => {});
    return turn;
  };
}
