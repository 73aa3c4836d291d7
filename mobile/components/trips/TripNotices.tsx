import { TriangleAlert } from '@icons/TriangleAlert';
import { isStaff } from '@lorrybook/domain/company/roles';
import { t } from '@lorrybook/domain/language/translate';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { stillAboard } from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import { labelOf } from '@/actions/job-labels';
import { clearAlerts } from '@/actions/trips';
import { useMe } from '@/api/session';
import { Banner, useAction } from '@/components/kit';
import { PapersWarning } from '@/components/vehicles/PapersWarning';
import { stepsOf } from '@/features/trips/trip-jobs';
import { useNav } from '@/navigation/useNav';
import { useJobs } from '@/outbox/jobs';
import { FlagWarning } from './FlagWarning';
import { VehicleOnRoad } from './VehicleOnRoad';

/** What the road did that the office should know, and any step of this device’s that was refused. */
export function TripNotices({ trip }: { trip: TripDetail }): ReactNode {
  const nav = useNav();
  const { member } = useMe();
  const refused = stepsOf(trip, useJobs()).find(({ refusal }) => refusal);
  const alerts = trip.alerts.filter(({ clearedBy }) => clearedBy === null);
  const { run: markSeen } = useAction(() => clearAlerts(trip.id));
  return (
    <>
      {stillAboard(trip).map(
        ({ id, number, flag }) =>
          flag && <FlagWarning key={id} number={number} flag={flag} />
      )}
      {alerts.length > 0 && (
        <Banner
          tone="fault"
          icon={TriangleAlert}
          title="Needs attention"
          message={alerts.map(({ message }) => message).join('\n\n')}
          action={
            alerts.some(({ consignmentIds }) => !consignmentIds)
              ? { label: 'Seen', onPress: markSeen }
              : undefined
          }
        />
      )}
      {trip.status === 'planned' && isStaff(member.role) && (
        <>
          <VehicleOnRoad typed={trip.vehicleNo} />
          <PapersWarning typed={trip.vehicleNo} />
        </>
      )}
      {refused && (
        <Banner
          tone="fault"
          icon={TriangleAlert}
          title={t('Not accepted: {work}', { work: labelOf(refused) })}
          message={refused.refusal?.detail}
          action={{ label: t('Review'), onPress: () => nav.go('Sync') }}
        />
      )}
    </>
  );
}
