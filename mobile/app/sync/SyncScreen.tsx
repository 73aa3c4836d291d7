import { CheckCheck } from '@icons/CheckCheck';
import { CloudOff } from '@icons/CloudOff';
import { MapPinOff } from '@icons/MapPinOff';
import { RefreshCw } from '@icons/RefreshCw';
import { t, tCount, translateFault } from '@lorrybook/domain/language/translate';
import type { ReactElement, ReactNode } from 'react';
import { dismissDropped } from '@/actions/sync';
import { checkConnection, useOnline } from '@/api/connection';
import { Banner, PagedList, Pill, Screen, wholeList } from '@/components/kit';
import { JobCard } from '@/components/sync/JobCard';
import { PingsCard } from '@/components/sync/PingsCard';
import { summarize, waitingText } from '@/features/sync/summary';
import { flushOutbox, useOutbox } from '@/outbox/current';
import { isStuck } from '@/outbox/job';
import { parkedJobs } from '@/outbox/order';
import type { OutboxState } from '@/outbox/outbox';

interface Entry {
  id: string;
  needsYou: boolean;
  card: ReactElement;
}

function entriesOf({ jobs, pings, refusedPings, stuckPings }: OutboxState): Entry[] {
  const parked = parkedJobs(jobs);
  const jobEntries = jobs
    .filter(({ state }) => state !== 'sent')
    .map((job) => ({
      id: job.id,
      needsYou: parked.has(job.id) || isStuck(job),
      card: <JobCard job={job} heldBy={parked.get(job.id)} />,
    }));
  const pingEntries = Object.keys(pings).map((tripId) => ({
    id: tripId,
    needsYou: tripId in refusedPings || tripId in stuckPings,
    card: <PingsCard tripId={tripId} />,
  }));
  return [...jobEntries, ...pingEntries].sort((a, b) => +b.needsYou - +a.needsYou);
}

function sendNow(): Promise<void> {
  flushOutbox();
  return checkConnection();
}

export function SyncScreen(): ReactNode {
  const outbox = useOutbox();
  const online = useOnline();
  const { dropped } = outbox;
  const waiting = waitingText(summarize(outbox));

  const notices = (!online || dropped) && (
    <>
      {!online && (
        <Banner
          icon={CloudOff}
          title={t('Offline')}
          message={t(
            'Your work is saved on this device, and is sent when the connection returns.'
          )}
        />
      )}
      {dropped && (
        <Banner
          tone="inkSoft"
          icon={MapPinOff}
          title={tCount(
            dropped.count,
            'The server turned down {n} location',
            'The server turned down {n} locations'
          )}
          message={translateFault(dropped.reason)}
          action={{
            label: t('OK'),
            onPress: () => dismissDropped(),
          }}
        />
      )}
    </>
  );
  return (
    <Screen
      narrow
      title={t('Sync')}
      body="list"
      subtitle={waiting || undefined}
      actions={
        waiting ? <Pill icon={RefreshCw} label={t('Send now')} onPress={sendNow} /> : null
      }
    >
      <PagedList
        deskColumns={1}
        source={{ ...wholeList(entriesOf(outbox)), refetch: sendNow }}
        keyOf={({ id }) => id}
        headingOf={({ needsYou }) =>
          needsYou ? t('Needs your attention') : t('Waiting to send')
        }
        renderItem={({ card }) => card}
        header={notices}
        empty={{
          icon: CheckCheck,
          title: t('Everything is sent'),
          message: t(
            'Work that you save with no connection waits here until it reaches the office.'
          ),
        }}
      />
    </Screen>
  );
}
