import type { Call, CallAnswer } from '@lorrybook/domain/api/call';
import { Refusal } from '@lorrybook/domain/api/problem';
import { isOnline } from '@/api/connection';
import { within } from '@/lib/within';
import { currentOutbox, verdictListeners } from '@/outbox/current';
import type { CodedLabel, JobDraft } from '@/outbox/job';
import { parkedJobs } from '@/outbox/order';

/** How long a form waits for the server before it goes on with the job queued. */
const PATIENCE_MS = 4_000;

type NewJob<C extends Call> = JobDraft<C> & { label: CodedLabel };

type Outcome<C extends Call> = { sent: true; answer: CallAnswer<C> } | { sent: false };

/** Saves a job and returns at once. If it is refused later, it is parked on the Sync screen. */
export async function queueJob<C extends Call>(draft: NewJob<C>): Promise<void> {
  await (await currentOutbox()).saveJob(draft as JobDraft);
}

/**
 * Saves a job and, if online, waits briefly for the server. A `Refusal` in that time is thrown
 * for the form to show, and a new job is taken back, since the form still holds it.
 */
export async function submitJob<C extends Call>(draft: NewJob<C>): Promise<Outcome<C>> {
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
