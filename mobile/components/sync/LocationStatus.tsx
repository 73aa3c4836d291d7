import { BatteryWarning } from '@icons/BatteryWarning';
import { MapPinOff } from '@icons/MapPinOff';
import { Navigation } from '@icons/Navigation';
import { formatTime, HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { useMe } from '@/api/session';
import { Banner, Column } from '@/components/kit';
import {
  adoptTrip,
  dismissPause,
  startTracking,
  type TrackingMode,
  useTracking,
} from '@/features/sync/tracking';
import { useLasting } from '@/features/sync/useLasting';
import { CheckInButton } from './CheckInButton';

const ON_PHONE = Platform.OS !== 'web';

const WHY_MANUAL: Record<Exclude<TrackingMode, 'on'>, string> = {
  starting: 'Allow location, and the office sees the truck by itself.',
  refused: 'The office sees only the updates that you post.',
  blocked: `Allow location for Lorrybook in the ${ON_PHONE ? 'phone' : 'browser'}’s settings.`,
  switchedOff: 'Location is switched off on this phone.',
  failed: 'Location could not be started on this device.',
};

const PAUSE_ADVICE = Platform.select({
  android:
    'The phone may have stopped Lorrybook to save battery. In its settings, set Battery to Unrestricted and allow Autostart.',
  ios: 'Leave Lorrybook open in the background during a trip, and do not swipe it away.',
  default:
    'A browser tracks only while this page is open. Keep it in front during a trip.',
});

function spanOf(ms: number): string {
  return ms < 2 * HOUR_MS
    ? countOf(Math.round(ms / MINUTE_MS), 'minute')
    : countOf(Math.round(ms / HOUR_MS), 'hour');
}

/** Tells the driver of a running trip whether the office can see the truck. */
export function LocationStatus({ tripId }: { tripId: string }): ReactNode {
  const tracking = useTracking();
  const trip = tracking.trip?.tripId === tripId ? tracking.trip : undefined;
  const mode = trip ? tracking.mode : 'refused';
  // Switching on takes a moment, and an unanswered permission question takes for ever.
  const isUndecided = !trip || mode === 'starting';
  const hasWaited = useLasting(isUndecided, 1_000);
  // Staff who drive may be looking from a desk, so only a driver's device does this unasked.
  const isDriver = useMe().member.role === 'driver';
  useEffect(() => {
    if (isDriver) adoptTrip(tripId).catch(console.warn);
  }, [isDriver, tripId]);

  if (isUndecided && !hasWaited) return null;
  if (mode !== 'on') {
    const needsSettings = ON_PHONE && mode === 'blocked';
    return (
      <Column gap="$near">
        <Banner
          icon={MapPinOff}
          title="Tracking is manual"
          message={WHY_MANUAL[mode]}
          action={{
            label: 'Turn on',
            onPress: () =>
              needsSettings ? Linking.openSettings() : startTracking(tripId),
          }}
        />
        <CheckInButton tripId={tripId} />
      </Column>
    );
  }

  const lastFix = trip?.lastPing
    ? `Last location ${formatTime(trip.lastPing.at)}`
    : 'Finding the truck’s position';
  return (
    <Column gap="$near">
      <Banner tone="good" icon={Navigation} title="Tracking is on" message={lastFix} />
      {trip?.pausedMs ? (
        <Banner
          icon={BatteryWarning}
          title={`Tracking paused for ${spanOf(trip.pausedMs)}`}
          message={PAUSE_ADVICE}
          action={{
            label: Platform.OS === 'android' ? 'Settings' : 'OK',
            onPress: async () => {
              await dismissPause();
              if (Platform.OS === 'android') await Linking.openSettings();
            },
          }}
        />
      ) : null}
    </Column>
  );
}
