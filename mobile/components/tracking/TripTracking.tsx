import { isStaff } from '@lorrybook/domain/company/roles';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { Section } from '@/components/kit';
import { CheckInButton } from '@/components/sync/CheckInButton';
import { useJourney } from '@/features/tracking/useJourney';
import { CorrectTownButton } from './CorrectTownButton';
import { JourneyCard } from './JourneyCard';

export function TripTracking({ tripId }: { tripId: string }): ReactNode {
  const { member } = useMe();
  const journey = useJourney(journeyCalls.ofTrip, tripId);
  const isRunning = Boolean(journey?.tripId);
  const mayPost = isRunning && isStaff(member.role);
  if (!journey || !(journey.location || mayPost)) return null;
  return (
    <Section title="Last location">
      <JourneyCard
        journey={journey}
        isUnderWay={isRunning}
        waiting="Nothing has come from the truck. If you know where it is, post the town."
      />
      {mayPost && <CheckInButton dated tripId={tripId} label="Post where the truck is" />}
      {isStaff(member.role) && (
        <CorrectTownButton tripId={tripId} towns={journey.towns} />
      )}
    </Section>
  );
}
