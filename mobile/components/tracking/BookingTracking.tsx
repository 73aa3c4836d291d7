import type { Consignment } from '@lorrybook/domain/bookings/record';
import { type Journey, journeyCalls } from '@lorrybook/domain/tracking/journey';
import { isAboard, lastLocationOf } from '@lorrybook/domain/tracking/position';
import { isUnderWay } from '@lorrybook/domain/tracking/public';
import type { ReactNode } from 'react';
import { Section } from '@/components/kit';
import { useJourney } from '@/features/tracking/useJourney';
import { JourneyCard } from './JourneyCard';

export function BookingTracking({ booking }: { booking: Consignment }): ReactNode {
  const hasLocation = isAboard(booking) || booking.lastSeenAt !== null;
  return hasLocation ? <Whereabouts booking={booking} /> : null;
}

/** What the booking itself knows, to draw at once and when the journey is not saved offline. */
function outline(booking: Consignment): Journey {
  const last = lastLocationOf(booking);
  const location = last && { ...last, stillSince: null };
  return { tripId: null, since: null, location, towns: [], progress: null };
}

function Whereabouts({ booking }: { booking: Consignment }): ReactNode {
  const journey = useJourney(journeyCalls.ofConsignment, booking.id);
  return (
    <Section title="Last location">
      <JourneyCard
        journey={journey ?? outline(booking)}
        isUnderWay={isUnderWay(booking)}
        waiting="It shows here when the driver’s phone reports, or someone posts a town on the trip."
      />
    </Section>
  );
}
