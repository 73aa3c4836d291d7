import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import { FifoMap } from 'toad-cache';
import { tokenCutoff } from '../auth/sessions';
import type { Db } from '../db/database';
import type { Services } from '../services';
import {
  type Judged,
  lockTrack,
  readTracks,
  savePings,
  type TripState,
  tripKey,
  type Upload,
} from './ping-store';
import { REMEMBERED } from './senders';
import { judgeFixes, type Track } from './track';

interface Saved {
  stored: number;
  running: boolean;
  /** Some of the fixes date from before goods left the trip. */
  predatesUnloading: boolean;
}

/** `stale`: the sender, the trip or its track changed between the reading and the writing. */
type Outcome = Saved | 'notFound' | 'stale';

function isFormerDriver({ id }: Member, trip: TripState): boolean {
  return trip.driverId !== id && (trip.formerDriverIds?.includes(id) ?? false);
}

/** A driver who was taken off a trip while out of signal still has its pings to hand in. */
function maySend(member: Member, trip: TripState): boolean {
  return (
    isStaff(member.role) || trip.driverId === member.id || isFormerDriver(member, trip)
  );
}

function judge(upload: Upload, trip: TripState, now: number): Judged {
  const { member } = upload.sender;
  const { track, endedAt, seenAt } = trip;
  const isSuperseded = isFormerDriver(member, trip) && track?.senderId === trip.driverId;
  const judgement = judgeFixes(track, upload.fixes, {
    now,
    endedAt,
    seenAt,
    isSuperseded,
  });
  const moved = judgement.moved ? judgement.track : null;
  if (moved) moved.senderId = member.id;
  return { upload, trip, judgement, moved };
}

function positionOf(tripId: string, { last, city, spot }: Track): TripPosition {
  const at = new Date(last.at).toISOString();
  const stillSince = spot.at === last.at ? at : new Date(spot.at).toISOString();
  return { tripId, lat: last.lat, lng: last.lng, city, at, stillSince };
}

/** An upload that its sender may make, and how many of its pings were new unless it was stale. */
type Written = { judged: Judged; stored: number | undefined } | undefined;

interface Committer {
  /**
   * Uploads for different trips, in one statement. Each is judged by its trip as this server last
   * left it, and the statement finds out if that is stale.
   */
  together(uploads: Upload[]): Promise<Outcome[]>;
  /** With the track locked, or a server that writes from memory would win every race for it. */
  alone(upload: Upload): Promise<Outcome>;
}

export function uploadCommitter(services: Services): Committer {
  const { database, changes, now } = services;
  const trips = new FifoMap<TripState>(REMEMBERED);

  // Another server has moved the trip on, so a write from memory would be wasted.
  changes.subscribe({
    onGap() {},
    onEvent(event) {
      if (event.kind !== 'position') return;
      const key = tripKey(event.companyId, event.position.tripId);
      if (Date.parse(event.position.at) > (trips.get(key)?.seenAt ?? 0))
        trips.delete(key);
    },
  });

  function settle({ upload, trip, judgement, moved }: Judged, stored: number): Saved {
    const { sender, tripId, key, fixes } = upload;
    const { companyId } = sender.member;
    trip.version += 1;
    trip.track = judgement.track;
    trips.set(key, trip);
    if (moved) {
      trip.seenAt = moved.last.at;
      changes.send({ kind: 'position', companyId, position: positionOf(tripId, moved) });
    }
    return {
      stored,
      running: trip.status !== 'completed' && !isFormerDriver(sender.member, trip),
      predatesUnloading: fixes.some(({ at }) => at <= (trip.unloadedAt ?? 0)),
    };
  }

  async function write(db: Db, uploads: Upload[]): Promise<Written[]> {
    const states = new Map(uploads.map((upload) => [upload, trips.get(upload.key)]));
    const unknown = uploads.filter((upload) => !states.get(upload));
    if (unknown.length > 0) {
      for (const trip of await readTracks(db, unknown))
        states.set(unknown[trip.place] as Upload, trip);
    }
    const time = now().getTime();
    const all = uploads.map((upload) => {
      const trip = states.get(upload);
      return trip && maySend(upload.sender.member, trip)
        ? judge(upload, trip, time)
        : undefined;
    });
    const allowed = all.filter((judged) => judged !== undefined);
    const counts = await savePings(db, allowed, tokenCutoff(services));
    return all.map(
      (judged) => judged && { judged, stored: counts.get(judged.trip.ordinal) }
    );
  }

  /** Only after the commit, since it remembers and announces what was written. */
  function conclude({ key }: Upload, written: Written): Outcome {
    if (written?.stored !== undefined) return settle(written.judged, written.stored);
    trips.delete(key);
    return written ? 'stale' : 'notFound';
  }

  return {
    async together(uploads) {
      const written = await write(database.db, uploads);
      return uploads.map((upload, index) => conclude(upload, written[index]));
    },
    async alone(upload) {
      const [written] = await database.transaction(async (tx) => {
        await lockTrack(tx, upload);
        trips.delete(upload.key);
        return write(tx, [upload]);
      });
      return conclude(upload, written);
    },
  };
}
