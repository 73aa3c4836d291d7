import { type Change, makesStale, type StaleOn } from '@lorrybook/domain/api/changes';
import { meCalls } from '@lorrybook/domain/auth/calls';
import type { Query } from '@tanstack/react-query';
import { type CallKey, queryClient } from './query-client';
import { refreshMe } from './session';

/** A busy company changes many times a second, so live changes are gathered this long. */
const GATHER_MS = 1_000;

let gathered: Change[] = [];
let refreshing = false;
let holds = 0;
let quietTimer: ReturnType<typeof setTimeout> | undefined;

function shows({ meta, queryKey }: Query, change: Change): boolean {
  const staleOn = meta?.staleOn as StaleOn[] | undefined;
  const [, , { params }] = queryKey as CallKey;
  // An answer that was saved or primed has no topics until a screen reads it.
  return !staleOn || makesStale(change, staleOn, (params as { id?: string })?.id);
}

async function refresh(predicate?: (query: Query) => boolean): Promise<void> {
  // An answer that is on its way may be from before the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

/** After a write or a reconnection: what is on screen is fetched now, the rest when next shown. */
export function refreshEverything(): Promise<void> {
  return refresh();
}

/**
 * After a queued write. An answer already on its way would look newer than that write and
 * lack it, so it is dropped now. The fetching waits until no more writes follow.
 */
export function refreshOnceQuiet(quietMs: number): void {
  void queryClient.cancelQueries({ predicate: ({ state }) => state.data !== undefined });
  clearTimeout(quietTimer);
  quietTimer = setTimeout(refreshEverything, quietMs);
}

async function refreshGathered(): Promise<void> {
  refreshing = true;
  while (gathered.length > 0 && holds === 0) {
    const changes = gathered;
    gathered = [];
    await Promise.allSettled([
      refresh((query) => changes.some((change) => shows(query, change))),
      changes.some((change) => makesStale(change, meCalls.read.staleOn)) && refreshMe(),
      new Promise((resolve) => setTimeout(resolve, GATHER_MS)),
    ]);
  }
  refreshing = false;
}

/** Fetches again whatever shows these records: at once, and then at most once a second. */
export function applyChanges(changes: Change[]): void {
  gathered.push(...changes);
  if (!refreshing) void refreshGathered();
}

/** For bulk work of our own, whose echo would redraw the lists behind this screen every second. */
export async function holdingChanges(work: () => Promise<void>): Promise<void> {
  holds += 1;
  try {
    await work();
  } finally {
    holds -= 1;
    applyChanges([]);
  }
}
