import { BatteryWarning } from '@icons/BatteryWarning';
import { MapPinOff } from '@icons/MapPinOff';
import { Navigation } from '@icons/Navigation';
import { t } from '@lorrybook/domain/language/translate';
import { formatTime, HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { type ReactNode, useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { useMe } from '@/api/session';
import { Banner, Column } from '@/components/kit';
import { silenceOf } from '@/features/sync/tracked-trip';
import {
  adoptTrip,
  dismissPause,
  startTracking,
  type TrackingMode,
  useTracking,
} from '@/features/sync/tracking';
import { useLasting } from '@/features/sync/useLasting';
import { useNow } from '@/hooks/useNow';
import { CheckInButton } from './CheckInButton';

const ON_PHONE = Platform.OS !== 'web';

type ManualMode = Exclude<TrackingMode, 'on'>;

function whyManual(mode: ManualMode): string {
  return {
    starting: t('Allow location, and the office sees the truck by itself.'),
    refused: t('The office sees only the updates that you post.'),
    blocked: ON_PHONE
      ? t('Allow location for Lorrybook in the phone’s settings.')
      : t('Allow location for Lorrybook in the browser’s settings.'),
    approximate: t(
      'The truck can show kilometres away. Allow Precise location for Lorrybook.'
    ),
    switchedOff: t('Location is switched off on this phone.'),
    failed: t('Location could not be started on this device.'),
  }[mode];
}

function pauseAdvice(): string {
  return Platform.select({
    android: t(
      'The phone may have stopped Lorrybook to save battery. In its settings, set Battery to Unrestricted and allow Autostart.'
    ),
    ios: t(
      'Leave Lorrybook open in the background during a trip, and do not swipe it away.'
    ),
    default: t(
      'A browser tracks only while this page is open. Keep it in front during a trip.'
    ),
  });
}

function spanOf(ms: number): string {
  return ms < 2 * HOUR_MS
    ? t('{n} minutes', { n: Math.round(ms / MINUTE_MS) })
    : t('{n} hours', { n: Math.round(ms / HOUR_MS) });
}

/** Asking again lets Android offer Precise. Where that changes nothing, only the settings can. */
async function turnOn(tripId: string, mode: ManualMode): Promise<void> {
  if (ON_PHONE && mode === 'blocked') return Linking.openSettings();
  await startTracking(tripId);
  if (mode === 'approximate' && useTracking.getState().mode === mode)
    await Linking.openSettings();
}

/** Tells the driver of a running trip whether the office can see the truck. */
export function LocationStatus({ tripId }: { tripId: string }): ReactNode {
  const now = useNow();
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
  const silentMs = trip && silenceOf(trip, now);
  if (mode !== 'on' || silentMs) {
    return (
      <Column gap="$near">
        {mode === 'on' ? (
          <Banner
            icon={MapPinOff}
            title={t('No location for {span}', { span: spanOf(silentMs ?? 0) })}
            message={t(
              'The office cannot see the truck. Keep the phone near the windscreen, or post where you are.'
            )}
          />
        ) : (
          <Banner
            icon={MapPinOff}
            title={
              mode === 'approximate'
                ? t('Location is approximate')
                : t('Tracking is manual')
            }
            message={whyManual(mode)}
            action={{ label: t('Turn on'), onPress: () => turnOn(tripId, mode) }}
          />
        )}
        <CheckInButton tripId={tripId} />
      </Column>
    );
  }

  const lastFix = trip?.lastPing
    ? t('Last location {time}', { time: formatTime(trip.lastPing.at) })
    : t('Finding the truck’s position');
  return (
    <Column gap="$near">
      <Banner
        tone="good"
        icon={Navigation}
        title={t('Tracking is on')}
        message={lastFix}
      />
      {trip?.pausedMs ? (
        <Banner
          icon={BatteryWarning}
          title={t('Tracking paused for {span}', { span: spanOf(trip.pausedMs) })}
          message={pauseAdvice()}
          action={{
            label: Platform.OS === 'android' ? t('Settings') : t('OK'),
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
