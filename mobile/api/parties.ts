import type { CallInput } from '@lorrybook/domain/api/call';
import { uniqueBy } from '@lorrybook/domain/lists';
import { type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { partyMatches } from '@lorrybook/domain/parties/matching';
import { useMemo } from 'react';
import type { PagedSource } from '@/components/kit';
import type { Searching } from '@/hooks/useSearch';
import { useJobsOf } from '@/outbox/jobs';
import { prefetch, useCall, usePages } from './queries';
import { savedItems } from './saved-items';

export type RecentParties = CallInput<typeof partyCalls.recent>['query'];

/** Saves a branch's regulars on the device, so that it can book for them offline. */
export async function keepRegulars(branchId: string): Promise<void> {
  await Promise.all([
    prefetch(partyCalls.recent, { query: { branchId, limit: 300 } }),
    prefetch(partyCalls.list, { query: { limit: 100 } }),
  ]);
}

/** The parties that wait in the outbox. */
export function useQueuedParties(): Party[] {
  const jobs = useJobsOf<typeof partyCalls.create, Party>(partyCalls.create);
  return useMemo(() => jobs.map(({ display }) => display), [jobs]);
}

/**
 * Queued parties, then recent ones if asked for, then the rest by name. Until the server has
 * answered a search, and offline, the parties that the device has saved stand in.
 */
export function usePartySearch(
  search: Searching,
  recentOf?: RecentParties
): PagedSource<Party> {
  const queued = useQueuedParties();
  const recent = useCall(
    partyCalls.recent,
    { query: recentOf ?? {} },
    { enabled: recentOf !== undefined }
  );
  const pages = usePages(
    partyCalls.list,
    { query: { q: search.q } },
    { saved: !search.q }
  );
  const text = search.text.trim();
  const answered = search.caughtUp && pages.data !== undefined && !pages.error;
  const known = [
    ...queued,
    ...((recentOf && recent.data?.items) ?? []),
    ...(answered ? [] : savedItems<Party>(partyCalls.list, partyCalls.recent)),
  ];
  const items = uniqueBy(
    [
      ...known.filter((party) => partyMatches(party, text)),
      ...(answered ? pages.items : []),
    ],
    ({ id }) => id
  );
  return { ...pages, items, isPending: pages.isPending || !search.caughtUp };
}
