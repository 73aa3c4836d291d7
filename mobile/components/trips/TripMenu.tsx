import { Ellipsis } from '@icons/Ellipsis';
import { Printer } from '@icons/Printer';
import { manifestPaper } from '@lorrybook/domain/documents/manifest';
import { t } from '@lorrybook/domain/language/translate';
import { canTravel } from '@lorrybook/domain/trips/load';
import { stillAboard } from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { Pill, useAction } from '@/components/kit';
import { recountable } from '@/features/godown/counting';
import { useGodowns } from '@/features/godown/useGodowns';
import { useIsStaff } from '@/features/trips/useTrip';
import { useNav } from '@/navigation/useNav';
import { printPaper, sharePaper } from '@/platform/print';
import { openMenu } from './menu';
import type { OnTrip } from './TripSheets';

export function TripMenu({ trip, onOpen }: OnTrip): ReactNode {
  const { company } = useMe();
  const nav = useNav();
  const hasGodowns = useGodowns().length > 0;
  const staff = useIsStaff();
  const aboard = stillAboard(trip);
  const movable = aboard.filter(canTravel);
  const onTheRoad = trip.status === 'running' && aboard.length > 0;
  const print = useAction(() => printPaper(manifestPaper(company, trip)));

  const more = useAction(() =>
    openMenu(trip.vehicleNo, [
      staff &&
        trip.status !== 'completed' && {
          label: trip.status === 'planned' ? 'Change vehicle or driver' : 'Change driver',
          run: () => onOpen({ name: 'crew' }),
        },
      staff &&
        movable.length > 0 && {
          label: 'Move everything to another trip',
          run: () => onOpen({ name: 'move', legs: movable }),
        },
      { label: t('Share manifest'), run: () => sharePaper(manifestPaper(company, trip)) },
      staff &&
        aboard.length > 0 &&
        (hasGodowns || trip.destCities.length > 1) && {
          label: 'Change stops',
          run: () => onOpen({ name: 'stops' }),
        },
      onTheRoad && {
        label: t('Unload at a hub'),
        run: () => nav.go('Unload', { tripId: trip.id }),
      },
      staff &&
        hasGodowns &&
        recountable(trip).length > 0 && {
          label: 'Count what was unloaded',
          run: () => nav.go('Unload', { tripId: trip.id, recount: 'true' }),
        },
      onTheRoad && {
        label: t('End with goods aboard'),
        danger: true,
        run: () => onOpen({ name: 'endEarly' }),
      },
      staff &&
        trip.status === 'planned' && {
          label: 'Call off this trip',
          danger: true,
          run: () => onOpen({ name: 'callOff' }),
        },
    ])
  );
  return (
    <>
      <Pill icon={Printer} label={t('Print manifest')} onPress={print.run} />
      <Pill icon={Ellipsis} label={t('More for this trip')} onPress={more.run} />
    </>
  );
}
