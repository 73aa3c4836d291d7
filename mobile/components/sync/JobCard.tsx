import { formatInstant } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { clockOffset } from '@/api/clock';
import type { ScreenName } from '@/navigation/params';
import { useNav } from '@/navigation/useNav';
import { currentOutbox } from '@/outbox/current';
import type { StoredJob } from '@/outbox/job';
import { QueueCard } from './QueueCard';

interface JobCardProps {
  job: StoredJob;
  /** The refused job that holds it up, which may be itself. */
  heldBy?: StoredJob;
}

function reasonOf({ job, heldBy }: JobCardProps): string | undefined {
  if (!job.refusal) return heldBy && `Waits for: ${heldBy.label}`;
  const { detail, errors = [] } = job.refusal;
  const messages = new Set(errors.map(({ message }) => message));
  return [detail, ...[...messages].filter((text) => !detail.includes(text))].join('\n');
}

export function JobCard({ job, heldBy }: JobCardProps): ReactNode {
  const nav = useNav();
  const { id, fix } = job;
  return (
    <QueueCard
      title={job.label}
      detail={`Saved ${formatInstant(job.position + clockOffset())}`}
      state={job.state === 'refused' ? 'refused' : heldBy ? 'held' : 'waiting'}
      reason={reasonOf({ job, heldBy })}
      onFix={fix && (() => nav.go(fix.screen as ScreenName, fix.params as never))}
      onRetry={async () => (await currentOutbox()).retryJob(id)}
      onDiscard={async () => (await currentOutbox()).discardJob(id)}
    />
  );
}
