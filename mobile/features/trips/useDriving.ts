import { brokenRule } from '@lorrybook/domain/api/problem';
import { faultText, t, tCount } from '@lorrybook/domain/language/translate';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import type { Stop } from '@lorrybook/domain/trips/stops';
import { saveArrival, saveEnd, saveStart } from '@/actions/trips';
import { useMe } from '@/api/session';
import { chooseAction, confirm } from '@/components/kit';
import { startTracking, stopTracking } from '@/features/sync/tracking';
import { isDrivenBy, useOwnTrips } from './useTrip';

interface Driving {
  start(): Promise<void>;
  arrive(stops: Stop[]): Promise<void>;
  /** With no reason it asks first, since nothing else stands between a slip and the end. */
  end(reason?: string, at?: string): Promise<void>;
}

export function useDriving(trip: TripDetail): Driving {
  const atTheWheel = isDrivenBy(trip, useMe().member.id);
  const running = useOwnTrips().find(({ status }) => status === 'running');
  return {
    async start() {
      // The server checks this too, but offline its refusal would come a whole trip too late.
      if (atTheWheel && running && running.id !== trip.id) {
        throw brokenRule(
          'driver_busy',
          faultText('End your trip on {vehicleNo} first.', {
            vehicleNo: running.vehicleNo,
          })
        );
      }
      await saveStart(trip);
      if (atTheWheel) void startTracking(trip.id);
    },
    async arrive(stops) {
      const choice = await chooseAction({
        title: t('Arrived at'),
        actions: stops.map(({ city, consignments }) => ({
          label: `${city} · ${tCount(consignments.length, '{n} consignment', '{n} consignments')}`,
        })),
        cancelLabel: t('Not yet'),
      });
      const stop = stops[choice ?? -1];
      if (stop) await saveArrival(trip, stop);
    },
    async end(reason, at) {
      const question = {
        title: t('End the trip of {vehicleNo}?', { vehicleNo: trip.vehicleNo }),
        message: t('Nothing is left aboard.'),
        action: t('End Trip'),
      };
      if (!reason && !(await confirm(question))) return;
      await saveEnd(trip, reason, at);
      await stopTracking(trip.id);
    },
  };
}
