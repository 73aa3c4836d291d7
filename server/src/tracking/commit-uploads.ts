import type { PingReceipt } from '@lorrybook/domain/tracking/calls';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import { FifoMap } from 'toad-cache';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { type Judged, judgeUpload } from './judge-upload';
import { lockTrack, readTracks, savePings } from './ping-statements';
import type { Track } from './track';
import { type SentFix, type TripState, tripKey, type Upload } from './upload';

/** How many trips one server remembers between uploads. */
const REMEMBERED = 30_000;

interface Saved {
  receipt: PingReceipt;
  /** The fixes from before goods left the trip, which may correct where those were left. */
  beforeUnloading: SentFix[];
}

/** `stale`: the trip or its track changed between the reading and the writing. */
type Outcome = Saved | 'notFound' | 'stale';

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

  function asSaved(judged: Judged, stored: number): Saved {
    const { upload, trip, turn, kept, rejected, judgement, moved } = judged;
    const { tripId, key } = upload;
    const { companyId } = upload.sender;
    trip.version += 1;
    trip.pingCount += kept.length;
    trip.track = judgement.track;
    trips.set(key, trip);
    if (moved) {
      trip.seenAt = moved.last.at;
      changes.send({ kind: 'position', companyId, position: positionOf(tripId, moved) });
    }
    const running = trip.endedAt === null && !turn.isOver;
    return {
      receipt: { accepted: stored, duplicates: kept.length - stored, rejected, running },
      beforeUnloading: kept.filter(({ at }) => at <= (trip.unloadedAt ?? 0)),
    };
  }

  async function write(db: Db, uploads: Upload[]): Promise<Written[]> {
    const states = new Map(uploads.map((upload) => [upload, trips.get(upload.key)]));
    const unknown = uploads.filter((upload) => !states.get(upload));
    if (unknown.length > 0) {
      for (const { place, trip } of await readTracks(db, unknown))
        states.set(unknown[place] as Upload, trip);
    }
    const time = now().getTime();
    const all = uploads.map((upload) => {
      const trip = states.get(upload);
      return trip && judgeUpload(upload, trip, time);
    });
    const allowed = all.filter((judged) => judged !== undefined);
    const counts = await savePings(db, allowed);
    return all.map(
      (judged) => judged && { judged, stored: counts.get(judged.trip.ordinal) }
    );
  }

  /** Only after the commit, since it remembers and announces what was written. */
  function conclude({ key }: Upload, written: Written): Outcome {
    if (written?.stored !== undefined) return asSaved(written.judged, written.stored);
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
