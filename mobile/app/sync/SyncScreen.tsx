import { CheckCheck } from '@icons/CheckCheck';
import { CloudOff } from '@icons/CloudOff';
import { MapPinOff } from '@icons/MapPinOff';
import { RefreshCw } from '@icons/RefreshCw';
import { countOf } from '@lorrybook/domain/words';
import type { ReactElement, ReactNode } from 'react';
import { discardPings, dismissDropped, retryPings } from '@/actions/sync';
import { checkConnection, useOnline } from '@/api/connection';
import { Banner, PagedList, Pill, Screen, wholeList } from '@/components/kit';
import { JobCard } from '@/components/sync/JobCard';
import { QueueCard } from '@/components/sync/QueueCard';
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

function entriesOf({ jobs, pings, refusedPings }: OutboxState): Entry[] {
  const parked = parkedJobs(jobs);
  const jobEntries = jobs
    .filter(({ state }) => state !== 'sent')
    .map((job) => ({
      id: job.id,
      needsYou: parked.has(job.id) || isStuck(job),
      card: <JobCard job={job} heldBy={parked.get(job.id)} />,
    }));
  const pingEntries = Object.entries(pings).map(([tripId, count]) => ({
    id: tripId,
    needsYou: tripId in refusedPings,
    card: (
      <QueueCard
        title={countOf(count, 'trip location')}
        detail="Sent oldest first"
        state={tripId in refusedPings ? 'refused' : 'waiting'}
        reason={refusedPings[tripId]}
        onRetry={() => retryPings(tripId)}
        onDiscard={() => discardPings(tripId)}
      />
    ),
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
          title="Offline"
          message="Your work is saved on this device, and is sent when the connection returns."
        />
      )}
      {dropped && (
        <Banner
          tone="inkSoft"
          icon={MapPinOff}
          title={`The server turned down ${countOf(dropped.count, 'location')}`}
          message={dropped.reason}
          action={{
            label: 'OK',
            onPress: () => dismissDropped(),
          }}
        />
      )}
    </>
  );
  return (
    <Screen
      narrow
      title="Sync"
      body="list"
      subtitle={waiting || undefined}
      actions={
        waiting ? <Pill icon={RefreshCw} label="Send now" onPress={sendNow} /> : null
      }
    >
      <PagedList
        deskColumns={1}
        source={{ ...wholeList(entriesOf(outbox)), refetch: sendNow }}
        keyOf={({ id }) => id}
        headingOf={({ needsYou }) =>
          needsYou ? 'Needs your attention' : 'Waiting to send'
        }
        renderItem={({ card }) => card}
        header={notices}
        empty={{
          icon: CheckCheck,
          title: 'Everything is sent',
          message:
            'Work that you save with no connection waits here until it reaches the office.',
        }}
      />
    </Screen>
  );
}
