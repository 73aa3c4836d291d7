import type { StatusEvent } from '@lorrybook/domain/bookings/record';
import { type EventSource, STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import { formatInstant } from '@lorrybook/domain/time';
import { isWellBefore } from '@lorrybook/domain/timeline';
import type { ReactNode } from 'react';
import { Body, Caption, Card, Column, Row, Section, Strong } from '@/components/kit';
import { STATUS_TONES } from '../StatusBadge';

const SOURCE_LABELS: Record<EventSource, string> = {
  staff: 'Staff',
  driver: 'Driver',
  partner: 'Partner',
};

/** The public is told only the status and the time. */
type ShownEvent = Pick<StatusEvent, 'id' | 'kind' | 'status' | 'at'> &
  Partial<StatusEvent>;

function byline({ at, enteredAt, city, source, byName }: ShownEvent): string {
  const who =
    byName && source === 'driver'
      ? `${byName} (driver)`
      : (byName ?? (source && SOURCE_LABELS[source]));
  const entered =
    enteredAt && isWellBefore(at, enteredAt) && `entered ${formatInstant(enteredAt)}`;
  return [formatInstant(at), city, who, entered].filter(Boolean).join(' · ');
}

/** Newest first. A move has a filled dot in its status's colour, and a note a hollow one. */
export function Timeline({ events }: { events: readonly ShownEvent[] }): ReactNode {
  return (
    <Section title="Timeline">
      <Card role="list" aria-label="Timeline" gap={0}>
        {[...events].reverse().map((event, index) => {
          const isMove = event.kind === 'move';
          const isOldest = index === events.length - 1;
          return (
            <Row key={event.id} role="listitem" gap="$apart" alignItems="stretch">
              <Column alignItems="center" width="$marker" paddingTop="$dot" gap="$dot">
                <Column
                  width="$marker"
                  height="$marker"
                  borderRadius="$pill"
                  {...(isMove
                    ? { backgroundColor: `$${STATUS_TONES[event.status]}` }
                    : { borderWidth: 2, borderColor: '$inkSoft' })}
                />
                {!isOldest && <Column flex={1} width="$thread" backgroundColor="$line" />}
              </Column>
              <Column flex={1} gap="$hair" paddingBottom={isOldest ? 0 : '$margin'}>
                {isMove && <Strong>{STATUS_LABELS[event.status]}</Strong>}
                {event.note ? <Body fontSize="$note">{event.note}</Body> : null}
                <Caption>{byline(event)}</Caption>
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}
