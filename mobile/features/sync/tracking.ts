import { type Fix, trueFixTime } from '@lorrybook/domain/tracking/ping-rule';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { clockOffset, serverNow } from '@/api/clock';
import { restoreSession, useSession } from '@/api/session';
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
    if (!trip) await stopLocationUpdates().catch(console.warn);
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
      access === 'granted' || access === 'approximate'
        ? await startLocationUpdates().then(
            () => (access === 'granted' ? 'on' : access),
            () => 'failed' as const
          )
        : access;
    useTracking.setState({ mode });
    if (mode !== 'on') return { ...trip, onSince: undefined, quietSince: undefined };
    const now = serverNow();
    const { onSince = now, quietSince = now } = trip;
    return withPauseNoted({ ...trip, onSince, quietSince }, now);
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
    // Only a batch's newest fix is from just now, and so shows which clock they go by.
    const newest = fixes.at(-1)?.at ?? 0;
    const shift = trueFixTime(newest, clockOffset(), serverNow()) - newest;
    for (const raw of fixes) {
      const fix = { ...raw, at: raw.at + shift };
      if (!isWanted(trip, fix)) continue;
      await outbox.addPing(trip.tripId, fix);
      const quietSince = Math.min(fix.at, serverNow());
      trip = { ...withPauseNoted(trip, quietSince), quietSince, lastPing: fix };
    }
    return trip;
  });
  // Android runs the app's timers only during a task, so this is also what retries. It is not
  // awaited, since the task's time counts against the app's quota.
  if (tracked) void (await currentOutbox()).flush();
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
