import { t, translateFault } from '@lorrybook/domain/language/translate';
import { formatInstant } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { labelOf } from '@/actions/job-labels';
import { retryJob, setJobAside } from '@/actions/sync';
import { clockOffset } from '@/api/clock';
import { aboutJob } from '@/features/sync/about-job';
import { askToDiscard } from '@/features/sync/discarding';
import type { ScreenName } from '@/navigation/params';
import { useNav } from '@/navigation/useNav';
import { isStuck, SET_ASIDE, type StoredJob } from '@/outbox/job';
import { QueueCard, type QueueState } from './QueueCard';

interface JobCardProps {
  job: StoredJob;
  /** The refused job that holds it up, which may be itself. */
  heldBy?: StoredJob;
}

function stateOf({ job, heldBy }: JobCardProps): QueueState {
  if (job.refusal) return job.refusal.code === SET_ASIDE ? 'aside' : 'refused';
  if (heldBy) return 'held';
  return isStuck(job) ? 'stuck' : 'waiting';
}

function reasonOf({ job, heldBy }: JobCardProps): string | undefined {
  const state = stateOf({ job, heldBy });
  if (state === 'stuck') {
    return `${translateFault(job.faults?.detail ?? '')}\n${t('It is safe here and is tried every minute. Later work waits for it, unless you set it aside.')}`;
  }
  if (state === 'aside')
    return t('Kept on this device, and not sent until you tap Retry.');
  if (!job.refusal) return heldBy && t('Waits for: {title}', { title: labelOf(heldBy) });
  const { detail, errors = [] } = job.refusal;
  const messages = new Set(errors.map(({ message }) => message));
  return [detail, ...[...messages].filter((text) => !detail.includes(text))]
    .map(translateFault)
    .join('\n');
}

export function JobCard({ job, heldBy }: JobCardProps): ReactNode {
  const nav = useNav();
  const { id, fix } = job;
  return (
    <QueueCard
      title={labelOf(job)}
      about={aboutJob(job)}
      detail={t('Saved {time}', { time: formatInstant(job.position + clockOffset()) })}
      state={stateOf({ job, heldBy })}
      reason={reasonOf({ job, heldBy })}
      onFix={fix && (() => nav.go(fix.screen as ScreenName, fix.params as never))}
      onRetry={() => retryJob(id)}
      onSetAside={() => setJobAside(id)}
      onDiscard={() => askToDiscard(id)}
    />
  );
}
