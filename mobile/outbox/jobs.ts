import type { Call, CallAnswer } from '@lorrybook/domain/api/call';
import { Refusal } from '@lorrybook/domain/api/problem';
import { useMemo } from 'react';
import { isOnline } from '@/api/connection';
import { within } from '@/lib/within';
import { currentOutbox, useOutbox, verdictListeners } from './current';
import { isJobOf, type Job, type JobDraft, type StoredJob } from './job';
import { parkedJobs } from './order';

/** How long a form waits for the server before it goes on with the job queued. */
const PATIENCE_MS = 4_000;

type Outcome<C extends Call> = { sent: true; answer: CallAnswer<C> } | { sent: false };

/** Saves a job and returns at once. If it is refused later, it is parked on the Sync screen. */
export async function queueJob<C extends Call>(draft: JobDraft<C>): Promise<void> {
  await (await currentOutbox()).saveJob(draft as JobDraft);
}

/**
 * Saves a job and, if online, waits briefly for the server. A `Refusal` in that time is thrown
 * for the form to show, and a new job is taken back, since the form still holds it.
 */
export async function submitJob<C extends Call>(draft: JobDraft<C>): Promise<Outcome<C>> {
  const outbox = await currentOutbox();
  const isNew = !outbox
    .state()
    .jobs.some(({ id, state }) => id === draft.id && state !== 'sent');
  await outbox.saveJob(draft as JobDraft);
  const parked = parkedJobs(outbox.state().jobs).has(draft.id);
  const heard = isOnline() && !parked ? await hearVerdict(draft.id) : undefined;
  if (!heard) return { sent: false };
  if (!(heard.verdict instanceof Refusal)) {
    return { sent: true, answer: heard.verdict as CallAnswer<C> };
  }
  if (isNew) await outbox.discardJob(draft.id);
  throw heard.verdict;
}

async function hearVerdict(jobId: string): Promise<{ verdict: unknown } | undefined> {
  const heard = new Promise<{ verdict: unknown }>((resolve) => {
    verdictListeners.set(jobId, (verdict) => resolve({ verdict }));
  });
  return within(PATIENCE_MS, heard).finally(() => verdictListeners.delete(jobId));
}

export async function discardJob(id: string): Promise<void> {
  await (await currentOutbox()).discardJob(id);
}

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
