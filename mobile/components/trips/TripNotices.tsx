import { CloudUpload } from '@icons/CloudUpload';
import { TriangleAlert } from '@icons/TriangleAlert';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { write } from '@/api/queries';
import { showTrip } from '@/api/trips';
import { Banner, useAction } from '@/components/kit';
import { useLasting } from '@/features/sync/useLasting';
import { stepsOf } from '@/features/trips/queued-steps';
import { useNav } from '@/navigation/useNav';
import { useJobs } from '@/outbox/jobs';

/** What the road did that the office should know, and what this device has yet to send. */
export function TripNotices({ trip }: { trip: TripDetail }): ReactNode {
  const nav = useNav();
  const unsent = stepsOf(trip, useJobs());
  const refused = unsent.find(({ refusal }) => refusal);
  // With a good signal a step is sent in a blink, and a banner would only make the list jump.
  const isWaiting = useLasting(unsent.length > 0, 1_000) && unsent.length > 0;
  const alerts = trip.alerts.filter(({ clearedBy }) => clearedBy === null);
  const { run: markSeen } = useAction(async () =>
    showTrip(await write(tripCalls.clearAlerts, { params: { id: trip.id } }))
  );
  return (
    <>
      {alerts.length > 0 && (
        <Banner
          tone="fault"
          icon={TriangleAlert}
          title="Needs attention"
          message={alerts.map(({ message }) => message).join('\n\n')}
          action={{ label: 'Seen', onPress: markSeen }}
        />
      )}
      {refused ? (
        <Banner
          tone="fault"
          icon={TriangleAlert}
          title={`Not accepted: ${refused.label}`}
          message={refused.refusal?.detail}
          action={{ label: 'Review', onPress: () => nav.go('Sync') }}
        />
      ) : (
        isWaiting && (
          <Banner
            tone="inkSoft"
            icon={CloudUpload}
            title={`${countOf(unsent.length, 'step')} saved on this device`}
            message="Carry on. The office gets everything once there is a signal."
          />
        )
      )}
    </>
  );
}
