import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { FixHandler, LocationAccess } from './location-types';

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
  // With this service, "while using the app" is all the permission that Android needs.
  foregroundService: {
    notificationTitle: 'Trip running',
    notificationBody: 'Lorrybook is sharing the truck’s position with your office.',
    killServiceOnDestroy: false,
  },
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
  const { granted, canAskAgain } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return canAskAgain ? 'refused' : 'blocked';
  if (ask && Platform.OS === 'android') {
    // Offers to switch location on if it is off, and rejects if the driver declines.
    await Location.enableNetworkProviderAsync().catch(() => {});
  }
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'switchedOff';
}

/** Only in the foreground. Calling it again revives a service that the system killed. */
export function startLocationUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, OPTIONS);
}

export async function stopLocationUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}

/** A phone gives no such notice. Access is checked each time the app comes to the front. */
export function onLocationAccessChange(_listener: () => void): () => void {
  return () => {};
}
