import type { Change } from '@lorrybook/domain/api/changes';
import { LIVE_PATH, MAX_WATCHED_TRIPS } from '@lorrybook/domain/tracking/live';
import { newerOf, type TripPosition } from '@lorrybook/domain/tracking/position';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { API_URL } from './address';
import { currentToken } from './client';
import { onReconnect } from './connection';
import { type LinkOptions, type LiveLink, openLiveLink } from './live-link';
import { applyChanges, refreshEverything } from './refresh';
import { refreshMe } from './session';

/** Rows come and go quickly in a scrolling list, so the server is told once they pause. */
const PAUSE_MS = 100;

const usePositions = create<Record<string, TripPosition | null>>(() => ({}));
/** How many mounted components show each trip, the most recently shown last. */
const shown = new Map<string, number>();
let memberLink: LiveLink | undefined;
let pausing = false;

/** A link to our server that also reconnects when the signal or the app comes back. */
export function connectLive(options: Omit<LinkOptions, 'open'>): LiveLink {
  const link = openLiveLink({
    ...options,
    open: () => new WebSocket(API_URL.replace(/^http/, 'ws') + LIVE_PATH),
  });
  const stopFollowing = onReconnect(link.restart);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') link.wake();
  });
  return {
    ...link,
    close() {
      stopFollowing();
      appState.remove();
      link.close();
    },
  };
}

function sendWatchList(): void {
  pausing = false;
  const tripIds = [...shown.keys()].slice(-MAX_WATCHED_TRIPS);
  memberLink?.send({ type: 'watch', tripIds });
  usePositions.setState(
    (all) => Object.fromEntries(tripIds.map((id) => [id, all[id] ?? null])),
    true
  );
}

function countShown(tripId: string, step: number): void {
  const count = (shown.get(tripId) ?? 0) + step;
  shown.delete(tripId);
  if (count > 0) shown.set(tripId, count);
  if (!pausing) setTimeout(sendWatchList, PAUSE_MS);
  pausing = true;
}

/** Keeps the signed-in member's screens current. Returns the function that stops it. */
export function followCompany(onChanges: (changes: Change[]) => void): () => void {
  const link = connectLive({
    async greet(renew) {
      // Any call renews an expired token, and this one also learns of a lost role or company.
      if (renew) await refreshMe();
      return { type: 'signIn', token: (await currentToken()) ?? '' };
    },
    onMessage(message) {
      if (message.type === 'ready') {
        sendWatchList();
        void refreshEverything();
      } else if (message.type === 'changes') {
        applyChanges(message.changes);
        onChanges(message.changes);
      } else if (message.type === 'position') {
        const { position } = message;
        usePositions.setState(({ [position.tripId]: shown }) => ({
          [position.tripId]:
            shown?.at === position.corrects ? position : newerOf(position, shown),
        }));
      }
    },
  });
  memberLink = link;
  return () => {
    link.close();
    usePositions.setState({}, true);
  };
}

/** The trip's newest position from the live connection. A move redraws this and fetches nothing. */
export function useLivePosition(tripId: string | null | undefined): TripPosition | null {
  useEffect(() => {
    if (!tripId) return;
    countShown(tripId, 1);
    return () => countShown(tripId, -1);
  }, [tripId]);
  return usePositions((all) => (tripId && all[tripId]) || null);
}
