import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import type { Track } from './track';

export type SentFix = Fix & { id: string };

/** All that judging a trip's fixes needs to know of it. Times are epoch milliseconds. */
export interface TripState {
  ordinal: number;
  /** Changes whenever the trip's row does. */
  stamp: string;
  driverId: string;
  formerDriverIds: string[];
  formerTurns: { memberId: string; since: number; until: number }[];
  startedAt: number | null;
  endedAt: number | null;
  seenAt: number | null;
  unloadedAt: number | null;
  version: number;
  pingCount: number;
  track: Track | null;
}

/** A sender's part in one trip. */
export interface Turn {
  /** The trip has gone to someone else. */
  isOver: boolean;
  /** Whether the sender was with the truck at this time. */
  covers(at: number): boolean;
}

/** Whoever or whatever reports a truck's place, once its access has been checked. */
export interface Sender {
  companyId: string;
  /** Nothing if this trip is not the sender's to report. */
  turnOn(trip: TripState): Turn | undefined;
}

export interface Upload {
  sender: Sender;
  tripId: string;
  /** Its `tripKey`. */
  key: string;
  fixes: SentFix[];
}

export const tripKey = (companyId: string, tripId: string): string => companyId + tripId;
