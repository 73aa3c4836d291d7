import type { Clock, FileStore, KeyValueStore } from './ports';

export interface MemoryStorage extends KeyValueStore {
  values: Map<string, string>;
}

export function memoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  };
}

/** Takes its files from `data:` URIs. */
export function memoryFiles(): FileStore {
  const files = new Map<string, Blob>();
  return {
    keep: async (name, uri) => void files.set(name, await (await fetch(uri)).blob()),
    read: async (name) => files.get(name),
    remove: async (name) => void files.delete(name),
    list: async () => [...files.keys()],
  };
}

interface ManualClock extends Clock {
  /** Moves the time on, or back, and fires the timers that come due. */
  advance: (ms: number) => void;
}

export function manualClock(start: number): ManualClock {
  let now = start;
  const timers = new Set<{ at: number; work: () => void }>();
  return {
    now: () => now,
    after: (ms, work) => {
      const timer = { at: now + ms, work };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: (ms) => {
      now += ms;
      for (const timer of [...timers]) {
        if (timer.at <= now && timers.delete(timer)) timer.work();
      }
    },
  };
}
