import type { CallInput } from '@lorrybook/domain/api/call';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import { uniqueBy } from '@lorrybook/domain/lists';
import { type NewParty, type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { partyMatches } from '@lorrybook/domain/parties/matching';
import { useMemo } from 'react';
import type { PagedSource } from '@/components/kit';
import type { Searching } from '@/hooks/useSearch';
import { submitJob, useJobsOf } from '@/outbox/jobs';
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

/** Adds a party now, or queues it ahead of the bookings that will name it. */
export async function addParty(companyId: string, body: NewParty): Promise<Party> {
  const { gstin = null, stateCode = null, taxTreatment = null } = body;
  const party: Party = {
    ...body,
    companyId,
    gstin,
    taxTreatment,
    stateCode: gstin ? gstinStateCode(gstin) : stateCode,
  };
  const outcome = await submitJob({
    id: body.id,
    call: partyCalls.create,
    input: { body },
    label: `New party ${body.name}`,
    line: 'bookings',
    fix: { screen: 'Parties', params: { queuedId: body.id } },
    display: party,
  });
  return outcome.sent ? outcome.answer : party;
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
  const answered = search.settled && pages.data !== undefined && !pages.error;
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
  return { ...pages, items, isPending: pages.isPending || !search.settled };
}
