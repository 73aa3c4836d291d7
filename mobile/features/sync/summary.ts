import { countOf } from '@lorrybook/domain/words';
import { isStuck, SET_ASIDE } from '@/outbox/job';
import { readyJobs } from '@/outbox/order';
import type { OutboxState } from '@/outbox/outbox';

interface SyncSummary {
  refused: number;
  /** Those of the refused that the user set aside. */
  aside: number;
  /** Waiting jobs that the server keeps failing on. */
  stuck: number;
  waitingJobs: number;
  waitingPings: number;
}

export function summarize({ jobs, pings, refusedPings }: OutboxState): SyncSummary {
  const inState = (state: string): number =>
    jobs.filter((job) => job.state === state).length;
  return {
    refused: inState('refused') + Object.keys(refusedPings).length,
    aside: jobs.filter(({ refusal }) => refusal?.code === SET_ASIDE).length,
    stuck: jobs.filter(isStuck).length,
    waitingJobs: inState('waiting'),
    waitingPings: Object.entries(pings).reduce(
      (sum, [tripId, count]) => (tripId in refusedPings ? sum : sum + count),
      0
    ),
  };
}

/** `2 updates and 140 locations waiting`, or nothing. */
export function waitingText({ waitingJobs, waitingPings }: SyncSummary): string {
  const parts = [
    waitingJobs > 0 && countOf(waitingJobs, 'update'),
    waitingPings > 0 && countOf(waitingPings, 'location'),
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(' and ')} waiting` : '';
}

/** Whether anything waits for the server alone, and not for the user. */
export function canSendMore(outbox: OutboxState): boolean {
  return readyJobs(outbox.jobs).length > 0 || summarize(outbox).waitingPings > 0;
}
