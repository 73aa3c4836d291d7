import { CircleCheck } from '@icons/CircleCheck';
import { partnerCalls } from '@lorrybook/domain/partners/calls';
import { stepLabel } from '@lorrybook/domain/partners/kinds';
import { formatTime, indianDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { usePages } from '@/api/queries';
import { Caption, Card, PagedList, Row, Screen, Strong } from '@/components/kit';

export function UnknownDocketsScreen(): ReactNode {
  const events = usePages(partnerCalls.unmatchedEvents, { query: {} });
  return (
    <Screen title="Unknown dockets" body="list">
      <PagedList
        source={events}
        keyOf={({ partnerId, eventId }) => partnerId + eventId}
        dayOf={({ receivedAt }) => indianDay(receivedAt)}
        header={
          events.items.length > 0 && (
            <Caption>
              These changed nothing. If a docket was mistyped, correct it on its booking
              and ask the partner to send the update again.
            </Caption>
          )
        }
        renderItem={({ docket, status, partnerName, receivedAt }) => (
          <Card gap="$hair">
            <Row justifyContent="space-between" gap="$apart">
              <Strong>{docket}</Strong>
              <Caption flexShrink={0}>{formatTime(receivedAt)}</Caption>
            </Row>
            <Caption>{`${stepLabel(status)} · ${partnerName}`}</Caption>
          </Card>
        )}
        empty={{
          icon: CircleCheck,
          title: 'No unknown dockets',
          message: 'An update from a partner is listed here if it matches no booking.',
        }}
      />
    </Screen>
  );
}
