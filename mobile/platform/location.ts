import { t } from '@lorrybook/domain/language/translate';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { FixHandler, LocationAccess } from './location-types';
import { promptly } from './promptly';

const TASK = 'lorrybook-trip-location';

// No option means "2 minutes or 200 m": Android takes time and distance both as minimums, and
// iOS ignores time. So fixes come often, and the ping rule picks among them.
const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5_000,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Android 16 has a quota for the jobs that deliver fixes, even under a foreground service. In
  // the background they therefore come a minute's worth at a time.
  deferredUpdatesInterval: 60_000,
};

/** Must run as the bundle loads: the system can start the app for this task alone. */
export function receiveFixes(handle: FixHandler): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK,
    ({ data }) =>
      handle(
        (data?.locations ?? []).map(({ coords, timestamp }) => ({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy ?? 0,
          at: timestamp,
        }))
      )
  );
}

export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  const { granted, canAskAgain, android, ios } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : promptly(Location.getForegroundPermissionsAsync()));
  if (!granted) return canAskAgain ? 'refused' : 'blocked';
  if (ask && Platform.OS === 'android') {
    // Offers to switch location on if it is off, and rejects if the driver declines.
    await Location.enableNetworkProviderAsync().catch(() => {});
  }
  if (!(await promptly(Location.hasServicesEnabledAsync()))) return 'switchedOff';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
    ? 'approximate'
    : 'granted';
}

/** Only in the foreground. Calling it again revives a service that the system killed. */
export function startLocationUpdates(): Promise<void> {
  // With this service, "while using the app" is all the permission that Android needs.
  const foregroundService = {
    notificationTitle: t('Trip running'),
    notificationBody: t('Lorrybook is sharing the truck’s position with your office.'),
    killServiceOnDestroy: false,
  };
  return promptly(
    Location.startLocationUpdatesAsync(TASK, { ...OPTIONS, foregroundService })
  );
}

export async function stopLocationUpdates(): Promise<void> {
  if (await promptly(Location.hasStartedLocationUpdatesAsync(TASK))) {
    await promptly(Location.stopLocationUpdatesAsync(TASK));
  }
}

/** A phone gives no such notice. Access is checked each time the app comes to the front. */
export function onLocationAccessChange(_listener: () => void): () => void {
  return () => {};
}
