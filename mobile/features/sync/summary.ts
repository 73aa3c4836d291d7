import { t, tCount } from '@lorrybook/domain/language/translate';
import { isStuck, SET_ASIDE } from '@/outbox/job';
import { readyJobs } from '@/outbox/order';
import type { OutboxState } from '@/outbox/outbox';

interface SyncSummary {
  refused: number;
  /** Those of the refused that the user set aside. */
  aside: number;
  /** Waiting jobs and batches of pings that the server keeps failing on. */
  stuck: number;
  waitingJobs: number;
  waitingPings: number;
}

export function summarize({
  jobs,
  pings,
  refusedPings,
  stuckPings,
}: OutboxState): SyncSummary {
  const inState = (state: string): number =>
    jobs.filter((job) => job.state === state).length;
  return {
    refused: inState('refused') + Object.keys(refusedPings).length,
    aside: jobs.filter(({ refusal }) => refusal?.code === SET_ASIDE).length,
    stuck: jobs.filter(isStuck).length + Object.keys(stuckPings).length,
    waitingJobs: inState('waiting'),
    waitingPings: Object.entries(pings).reduce(
      (sum, [tripId, count]) => (tripId in refusedPings ? sum : sum + count),
      0
    ),
  };
}

export function updatesText(count: number): string {
  return tCount(count, '{n} update', '{n} updates');
}

/** `2 updates and 140 locations waiting`, or nothing. */
export function waitingText({ waitingJobs, waitingPings }: SyncSummary): string {
  const jobs = waitingJobs > 0 && updatesText(waitingJobs);
  const pings = waitingPings > 0 && tCount(waitingPings, '{n} location', '{n} locations');
  if (jobs && pings) return t('{jobs} and {pings} waiting', { jobs, pings });
  const work = jobs || pings;
  return work ? t('{work} waiting', { work }) : '';
}

/** Whether anything waits for the server alone, and not for the user. */
export function canSendMore(outbox: OutboxState): boolean {
  return readyJobs(outbox.jobs).length > 0 || summarize(outbox).waitingPings > 0;
}
