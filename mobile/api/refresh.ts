import type { Change, ChangeTopic } from '@lorrybook/domain/api/changes';
import type { Query } from '@tanstack/react-query';
import { type CallKey, queryClient } from './query-client';
import { refreshMe } from './session';

/** A busy company changes many times a second, so live changes are gathered this long. */
const GATHER_MS = 1_000;

/**
 * For each topic, the first path segment of its own calls, then those of the other answers
 * that show its records. Reports are costly, and are fetched only when they are opened.
 */
const SHOWN_IN: Record<ChangeTopic, string[]> = {
  company: ['company', 'invoices', 'unbilled'],
  member: ['members', 'trips', 'board'],
  branch: ['branches'],
  party: ['parties', 'consignments', 'invoices', 'unbilled', 'ageing'],
  consignment: [
    'consignments',
    'trips',
    'board',
    'invoices',
    'unbilled',
    'parties',
    'partners',
  ],
  trip: ['trips', 'consignments', 'board'],
  invoice: ['invoices', 'consignments', 'unbilled', 'ageing', 'parties'],
  rate: ['rates'],
  partner: ['partners'],
  notification: ['notifications'],
};
const SHOWN_IN_ME: ChangeTopic[] = ['company', 'member', 'branch'];

let gathered: Change[] = [];
let refreshing = false;
let holds = 0;
let quietTimer: ReturnType<typeof setTimeout> | undefined;

function shows(query: Query, { topic, id }: Change): boolean {
  const [path, , { params }] = query.queryKey as CallKey;
  const root = path.split('/')[1] ?? '';
  const [own, ...others] = SHOWN_IN[topic];
  if (root !== own) return others.includes(root);
  const shownId = (params as { id?: string } | undefined)?.id;
  return shownId === undefined || shownId === id;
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
      changes.some(({ topic }) => SHOWN_IN_ME.includes(topic)) && refreshMe(),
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
