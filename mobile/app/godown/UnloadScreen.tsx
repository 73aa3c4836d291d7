import { t } from '@lorrybook/domain/language/translate';
import { stillAboard, stopsOf } from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import { dockAt } from '@/components/godown/DockRow';
import { UnloadForm } from '@/components/godown/UnloadForm';
import { Screen, Unavailable } from '@/components/kit';
import { recountable } from '@/features/godown/counting';
import { useGodowns } from '@/features/godown/useGodowns';
import { useTrip } from '@/features/trips/useTrip';
import type { GodownParams } from './routes';

export function UnloadScreen({
  tripId,
  branchId,
  consignmentId,
  recount,
}: GodownParams['Unload']): ReactNode {
  const { query, trip } = useTrip(tripId);
  const godowns = useGodowns();
  if (!trip) {
    return (
      <Screen title={t('Unload')}>
        <Unavailable query={query} />
      </Screen>
    );
  }
  const aboard = trip.status === 'running' ? stillAboard(trip) : [];
  const legs = recount ? recountable(trip) : aboard;
  const [next] = stopsOf(legs, trip.stops);
  const godown =
    godowns.find(({ id }) => id === (branchId ?? next?.branchId)) ??
    godowns.find(({ city }) => recount && city === next?.city);
  return (
    <UnloadForm
      trip={trip}
      legs={legs}
      firstDock={godown && dockAt(godown)}
      chosenIds={consignmentId ? [consignmentId] : undefined}
    />
  );
}
