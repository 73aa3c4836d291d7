import { MapPin } from '@icons/MapPin';
import {
  type LastLocation,
  lastSeenLabel,
  newerOf,
  placeName,
} from '@lorrybook/domain/tracking/position';
import type { ReactNode } from 'react';
import { Caption, Row } from '@/components/kit';
import { useShownPosition } from '@/features/tracking/useShownPosition';
import { useNow } from '@/hooks/useNow';

interface LastSeenLineProps {
  tripId: string | null;
  /** What the list's own row says, until the live connection says better. */
  known?: LastLocation | null;
}

/** The town where a truck is, as one live line on a card in a list. */
export function LastSeenLine({ tripId, known }: LastSeenLineProps): ReactNode {
  const now = useNow();
  const location = newerOf(useShownPosition(tripId), known);
  if (!location) return null;
  const silence = lastSeenLabel(location.at, now);
  return (
    <Row gap="$tight">
      <MapPin size="$iconInline" color={silence ? '$inkSoft' : '$moving'} />
      <Caption color={silence ? '$ink' : '$moving'} numberOfLines={1}>
        {placeName(location.city)}
      </Caption>
      {silence ? <Caption flexShrink={0}>{`· ${silence}`}</Caption> : null}
    </Row>
  );
}
