import { CircleCheck } from '@icons/CircleCheck';
import { partnerCalls, type UnmatchedEvent } from '@lorrybook/domain/partners/calls';
import { stepLabel } from '@lorrybook/domain/partners/kinds';
import { formatTime, indianDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { dismissDocket } from '@/actions/partners';
import { usePages } from '@/api/queries';
import {
  Button,
  Caption,
  Card,
  Column,
  PagedList,
  Row,
  Screen,
  Strong,
  toastDone,
  useAction,
} from '@/components/kit';

function EventCard({ event }: { event: UnmatchedEvent }): ReactNode {
  const { docket, status, partnerName, receivedAt } = event;
  const dismiss = useAction(async () => {
    await dismissDocket(event);
    toastDone(`${docket} dismissed`);
  });
  return (
    <Card>
      <Row gap="$apart">
        <Column flex={1} gap="$hair">
          <Strong>{docket}</Strong>
          <Caption>{`${stepLabel(status)} · ${partnerName}`}</Caption>
          <Caption>{formatTime(receivedAt)}</Caption>
        </Column>
        <Button
          kind="secondary"
          size="small"
          label="Dismiss"
          spokenLabel={`Dismiss ${docket}`}
          busy={dismiss.busy}
          onPress={dismiss.run}
        />
      </Row>
    </Card>
  );
}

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
              and ask the partner to send the update again. Dismiss a docket once it is
              settled.
            </Caption>
          )
        }
        renderItem={(event) => <EventCard event={event} />}
        empty={{
          icon: CircleCheck,
          title: 'No unknown dockets',
          message: 'An update from a partner is listed here if it matches no booking.',
        }}
      />
    </Screen>
  );
}
