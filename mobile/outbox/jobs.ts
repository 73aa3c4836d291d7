import type { Call } from '@lorrybook/domain/api/call';
import { useMemo } from 'react';
import { useOutbox } from './current';
import { isJobOf, type Job, type StoredJob } from './job';

/**
 * The jobs that data fetched at `dataUpdatedAt` does not show yet, oldest first: those unsent,
 * and those sent since. With no time given, only the unsent.
 */
export function useJobs(dataUpdatedAt = Number.POSITIVE_INFINITY): StoredJob[] {
  const jobs = useOutbox((state) => state.jobs);
  return useMemo(
    () => jobs.filter(({ sentAt }) => sentAt === undefined || sentAt >= dataUpdatedAt),
    [jobs, dataUpdatedAt]
  );
}

/** The same for one call, typed. */
export function useJobsOf<C extends Call, Display = unknown>(
  call: C,
  dataUpdatedAt?: number
): Job<C, Display>[] {
  const jobs = useJobs(dataUpdatedAt);
  return useMemo(
    () => jobs.filter((job) => isJobOf(job, call)) as unknown as Job<C, Display>[],
    [jobs, call]
  );
}

/** The waiting and refused jobs right now, outside React. */
export function unsentJobs(): StoredJob[] {
  return useOutbox.getState().jobs.filter(({ state }) => state !== 'sent');
}
