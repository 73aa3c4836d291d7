import { type Fix, trueFixTime } from '@lorrybook/domain/tracking/ping-rule';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { clockOffset, serverNow } from '@/api/clock';
import { restoreSession, useSession } from '@/api/session';
import { within } from '@/lib/within';
import { currentOutbox, useOutbox } from '@/outbox/current';
import { isStepOf } from '@/outbox/job';
import type { OutboxState } from '@/outbox/outbox';
import { createTurns, readOne } from '@/outbox/ports';
import {
  locationAccess,
  receiveFixes,
  startLocationUpdates,
  stopLocationUpdates,
} from '@/platform/location';
import type { LocationAccess } from '@/platform/location-types';
import { withTabLock } from '@/platform/other-tabs';
import { isWanted, type TrackedTrip, withPauseNoted } from './tracked-trip';

/** The task ends before the next fix is due. An upload carries on without it. */
const UPLOAD_WAIT_MS = 4_000;

export type TrackingMode =
  'starting' | 'on' | 'failed' | Exclude<LocationAccess, 'granted'>;

export const useTracking = create<{ trip?: TrackedTrip; mode: TrackingMode }>(() => ({
  mode: 'starting',
}));

const inTurn = createTurns(withTabLock, 'tracked-trip');

/** Changes the member's tracked trip. With none left, location updates stop. */
function changeTracked(
  change: (
    trip?: TrackedTrip
  ) => TrackedTrip | undefined | Promise<TrackedTrip | undefined>
): Promise<TrackedTrip | undefined> {
  return inTurn(async () => {
    const memberId = useSession.getState().me?.member?.id;
    const key = `tracked-trip/${memberId}`;
    const before = memberId ? await readOne<TrackedTrip>(AsyncStorage, key) : undefined;
    const trip = memberId ? await change(before) : undefined;
    if (trip && trip !== before) await AsyncStorage.setItem(key, JSON.stringify(trip));
    if (before && !trip) await AsyncStorage.removeItem(key);
    if (!trip) await stopLocationUpdates();
    useTracking.setState({ trip });
    return trip;
  });
}

/** Ended on this device, ended by the office, or given to another driver. */
function isOver(
  tripId: string,
  { jobs, endedTrips, refusedPings }: OutboxState
): boolean {
  const endedHere = jobs.some(
    (job) => job.state !== 'refused' && isStepOf(job, tripCalls.end, tripId)
  );
  return endedHere || endedTrips.includes(tripId) || tripId in refusedPings;
}

async function switchOn({ ask }: { ask: boolean }): Promise<void> {
  const access = await locationAccess({ ask }).catch(() => 'failed' as const);
  await changeTracked(async (trip) => {
    if (!trip) return undefined;
    const mode =
      access === 'granted'
        ? await startLocationUpdates().then(
            () => 'on' as const,
            () => 'failed' as const
          )
        : access;
    useTracking.setState({ mode });
    if (mode !== 'on') return { ...trip, onSince: undefined };
    return withPauseNoted({ ...trip, onSince: trip.onSince ?? serverNow() }, serverNow());
  });
}

/** Asks for permission and reports for this trip from now on. Never throws. */
export async function startTracking(tripId: string): Promise<void> {
  useTracking.setState({ mode: 'starting' });
  try {
    // The trip may have been taken from this driver, and given back.
    (await currentOutbox()).retryPings(tripId);
    await changeTracked((trip) => (trip?.tripId === tripId ? trip : { tripId }));
    await switchOn({ ask: true });
  } catch {
    useTracking.setState({ mode: 'failed' });
  }
}

/** Takes up a trip that was started elsewhere, as far as it can without asking anything. */
export async function adoptTrip(tripId: string): Promise<void> {
  if (useTracking.getState().trip?.tripId === tripId) return;
  if (isOver(tripId, (await currentOutbox()).state())) return;
  useTracking.setState({ mode: 'starting' });
  await changeTracked((trip) => (trip?.tripId === tripId ? trip : { tripId }));
  await switchOn({ ask: false });
}

export async function stopTracking(tripId: string): Promise<void> {
  await changeTracked((trip) => (trip?.tripId === tripId ? undefined : trip));
}

/**
 * Brings the device in line with who is signed in, their trip and the permission as it now
 * stands. It runs whenever the app comes to the front, and never asks anything.
 */
export async function resumeTracking(): Promise<void> {
  const trip = await changeTracked(async (trip) =>
    trip && isOver(trip.tripId, (await currentOutbox()).state()) ? undefined : trip
  );
  if (trip) await switchOn({ ask: false });
  else useTracking.setState({ mode: 'refused' });
}

export async function dismissPause(): Promise<void> {
  await changeTracked((trip) => trip && { ...trip, pausedMs: undefined });
}

async function recordFixes(fixes: Fix[]): Promise<void> {
  await restoreSession();
  const tracked = await changeTracked(async (before) => {
    if (!before) return undefined;
    const outbox = await currentOutbox();
    if (isOver(before.tripId, outbox.state())) return undefined;
    let trip = before;
    for (const raw of fixes) {
      const fix = { ...raw, at: trueFixTime(raw.at, clockOffset(), serverNow()) };
      if (!isWanted(trip, fix)) continue;
      await outbox.addPing(trip.tripId, fix);
      trip = { ...withPauseNoted(trip, Math.min(fix.at, serverNow())), lastPing: fix };
    }
    return trip;
  });
  // Android runs the app's timers only during a task, so this is also what retries.
  if (tracked) await within(UPLOAD_WAIT_MS, (await currentOutbox()).flush());
}

receiveFixes(recordFixes);

useSession.subscribe(({ me }, before) => {
  if (before.me?.member && !me?.member)
    changeTracked(() => undefined).catch(console.warn);
});
useOutbox.subscribe((state) => {
  const tripId = useTracking.getState().trip?.tripId;
  if (tripId && isOver(tripId, state)) stopTracking(tripId).catch(console.warn);
});
