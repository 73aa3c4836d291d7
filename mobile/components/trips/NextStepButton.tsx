import { Flag } from '@icons/Flag';
import { MapPin } from '@icons/MapPin';
import { PackageCheck } from '@icons/PackageCheck';
import { Play } from '@icons/Play';
import { Warehouse } from '@icons/Warehouse';
import { t } from '@lorrybook/domain/language/translate';
import { type NextStep, stillAboard } from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import { Button, Caption, useAction } from '@/components/kit';
import { useDriving } from '@/features/trips/useDriving';
import { useIsOffice } from '@/features/trips/useTrip';
import { useNav } from '@/navigation/useNav';
import type { OnTrip } from './TripSheets';
import { STEP_LABELS, stepDetail } from './wording';

const ICONS = {
  start: Play,
  arrive: MapPin,
  unload: Warehouse,
  deliver: PackageCheck,
  end: Flag,
};

export function NextStepButton({
  trip,
  step,
  onOpen,
}: OnTrip & { step: NextStep }): ReactNode {
  const nav = useNav();
  const isOffice = useIsOffice(trip);
  const driving = useDriving(trip);
  const { run, busy } = useAction(() => {
    if (step.kind === 'deliver') {
      return nav.go('Deliver', { consignmentId: step.consignment.id, tripId: trip.id });
    }
    if (step.kind === 'end' && stillAboard(trip).length > 0)
      return onOpen({ name: 'endEarly' });
    if (step.kind === 'unload')
      return nav.go('Unload', { tripId: trip.id, branchId: step.stop.branchId });
    if (isOffice) return onOpen({ name: 'officeStep', step });
    return step.kind === 'arrive' ? driving.arrive(step.stops) : driving[step.kind]();
  });
  const detail = stepDetail(step);
  return (
    <>
      {detail && (
        <Caption textAlign="center" numberOfLines={1}>
          {detail}
        </Caption>
      )}
      <Button
        size="large"
        icon={ICONS[step.kind]}
        label={t(STEP_LABELS[step.kind])}
        busy={busy}
        onPress={run}
      />
      {step.kind === 'deliver' && (
        <Button
          kind="plain"
          size="small"
          label={t('Could not deliver')}
          onPress={() => onOpen({ name: 'attempt', leg: step.consignment })}
        />
      )}
    </>
  );
}
