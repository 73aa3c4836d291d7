import * as Location from 'expo-location';
import type { FixHandler, LocationAccess } from './location-types';

/** A browser reports only movement, so a parked truck is asked for its position. */
const POLL_MS = 20_000;
const OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: POLL_MS };

let handler: FixHandler | undefined;
let stop: (() => void) | undefined;

export function receiveFixes(handle: FixHandler): void {
  handler = handle;
}

export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  const { status } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'blocked' : 'refused';
}

function report({ coords }: GeolocationPosition): void {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  // With no maximum age, every fix is from this moment.
  handler?.([{ lat, lng, accuracyM, at: Date.now() }]).catch(console.warn);
}

// expo-location's own watcher takes the browser's watch id for its own, and falls silent once
// any other position has been asked for.
export async function startLocationUpdates(): Promise<void> {
  stop?.();
  const { geolocation } = navigator;
  const watch = geolocation.watchPosition(report, null, OPTIONS);
  const poll = setInterval(
    () => geolocation.getCurrentPosition(report, null, OPTIONS),
    POLL_MS
  );
  stop = () => {
    geolocation.clearWatch(watch);
    clearInterval(poll);
  };
}

export async function stopLocationUpdates(): Promise<void> {
  stop?.();
  stop = undefined;
}

export function onLocationAccessChange(listener: () => void): () => void {
  const permission = navigator.permissions.query({ name: 'geolocation' });
  void permission.then((status) => status.addEventListener('change', listener));
  return () => {
    void permission.then((status) => status.removeEventListener('change', listener));
  };
}
