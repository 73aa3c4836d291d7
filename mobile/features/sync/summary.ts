import { countOf } from '@lorrybook/domain/words';
import type { OutboxState } from '@/outbox/outbox';

export interface SyncSummary {
  refused: number;
  waitingJobs: number;
  waitingPings: number;
}

export function summarize({ jobs, pings, refusedPings }: OutboxState): SyncSummary {
  const inState = (state: string): number =>
    jobs.filter((job) => job.state === state).length;
  return {
    refused: inState('refused') + Object.keys(refusedPings).length,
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
