import { t, tCount } from '@lorrybook/domain/language/translate';
import { labelOf } from '@/actions/job-labels';
import { discardJob, discardPings } from '@/actions/sync';
import { confirm } from '@/components/kit';
import { useOutbox } from '@/outbox/current';
import { startedTripOf } from '@/outbox/job';
import { dependantsOf } from '@/outbox/order';
import { rememberDiscarded } from './discarded';
import { stopTracking } from './tracking';

const MOST_NAMED = 6;

type Question = Omit<Parameters<typeof confirm>[0], 'danger'>;

function discardQuestion(title: string): Question {
  return {
    title: t('Discard this for good?'),
    message: t('“{title}” will be deleted from this device, and not sent.', { title }),
    action: t('Discard'),
    cancelLabel: t('Keep it'),
  };
}

function withLosses(question: Question, losses: string[]): Question {
  if (losses.length === 0) return question;
  const unnamed = losses.length - MOST_NAMED;
  const lines = [
    `${question.message}\n`,
    t('These depend on it, and are deleted with it:'),
    ...losses.slice(0, MOST_NAMED).map((loss) => `• ${loss}`),
    ...(unnamed > 0 ? [t('and {n} more', { n: unnamed })] : []),
  ];
  return { ...question, message: lines.join('\n'), action: t('Discard all') };
}

/** Asks, and discards a job with all that could only be refused without it. False if it is kept. */
export async function askToDiscard(id: string, question?: Question): Promise<boolean> {
  const { jobs, pings } = useOutbox.getState();
  const job = jobs.find((each) => each.id === id);
  if (!job) return true;
  const dependants = dependantsOf(jobs, job);
  const tripId = startedTripOf(job);
  const pingCount = (tripId && pings[tripId]) || 0;
  const losses = dependants.map(labelOf);
  if (pingCount > 0) losses.push(tCount(pingCount, '{n} location', '{n} locations'));
  const asked = withLosses(question ?? discardQuestion(labelOf(job)), losses);
  if (!(await confirm({ ...asked, danger: true }))) return false;

  if (tripId) {
    await stopTracking(tripId);
    await discardPings(tripId);
  }
  // Last first, so that nothing is freed to go by the loss of what it waited for.
  const doomed = [job, ...dependants].reverse();
  for (const each of doomed) await discardJob(each.id);
  await rememberDiscarded(doomed);
  return true;
}

export async function askToDiscardPings(tripId: string, title: string): Promise<void> {
  if (await confirm({ ...discardQuestion(title), danger: true }))
    await discardPings(tripId);
}
