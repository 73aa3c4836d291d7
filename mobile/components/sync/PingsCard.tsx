import { t, tCount, translateFault } from '@lorrybook/domain/language/translate';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { ReactNode } from 'react';
import { retryPings } from '@/actions/sync';
import { useCall } from '@/api/queries';
import { askToDiscardPings } from '@/features/sync/discarding';
import { useOutbox } from '@/outbox/current';
import { QueueCard } from './QueueCard';

/** One trip's locations that have not reached the server. */
export function PingsCard({ tripId }: { tripId: string }): ReactNode {
  const { pings, refusedPings, stuckPings } = useOutbox();
  const trip = useCall(tripCalls.read, { params: { id: tripId } }).data;
  const count = tCount(pings[tripId] ?? 0, '{n} trip location', '{n} trip locations');
  const title = trip ? `${trip.vehicleNo}: ${count}` : count;
  const [refusal, fault] = [refusedPings[tripId], stuckPings[tripId]];
  return (
    <QueueCard
      title={title}
      detail={t('Sent oldest first')}
      state={refusal ? 'refused' : fault ? 'stuck' : 'waiting'}
      reason={
        refusal
          ? translateFault(refusal)
          : fault &&
            `${translateFault(fault)}\n${t('They are safe here, and are tried every minute.')}`
      }
      onRetry={() => retryPings(tripId)}
      onDiscard={() => askToDiscardPings(tripId, title)}
    />
  );
}
