import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import type { Services } from '../services';
import {
  type Judged,
  movedTrack,
  readTracks,
  savePings,
  type TripState,
  type Upload,
} from './ping-store';
import { judgeFixes, type Track } from './track';

export interface Saved {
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
  const { member, fixes } = upload;
  const track: Track | null = JSON.parse(trip.track ?? 'null');
  const judgement = judgeFixes(track, fixes, {
    now,
    endedAt: trip.endedAt,
    seenAt: trip.seenAt,
    isSuperseded: isFormerDriver(member, trip) && track?.senderId === trip.driverId,
  });
  if (judgement.moved && judgement.track) judgement.track.senderId = member.id;
  return { upload, trip, judgement };
}

function positionOf(tripId: string, { last, city, spot }: Track): TripPosition {
  const at = new Date(last.at).toISOString();
  const stillSince = new Date(spot.at).toISOString();
  return { tripId, lat: last.lat, lng: last.lng, city, at, stillSince };
}

/** Reads, judges and commits uploads for different trips, in two statements for them all. */
export async function commitUploads(
  { database: { db }, changes, now }: Services,
  uploads: Upload[]
): Promise<Outcome[]> {
  const trips = await readTracks(db, uploads);
  const time = now().getTime();
  const judged = trips.flatMap((trip) => {
    const upload = uploads[trip.place] as Upload;
    return maySend(upload.member, trip) ? judge(upload, trip, time) : [];
  });
  const counts = await savePings(db, judged);

  const outcomes: Outcome[] = uploads.map(() => 'notFound');
  for (const each of judged) {
    const { trip, upload } = each;
    const { member, tripId, fixes } = upload;
    const stored = counts[trip.ordinal];
    if (stored === undefined) {
      outcomes[trip.place] = 'stale';
      continue;
    }
    outcomes[trip.place] = {
      stored,
      running: trip.status !== 'completed' && !isFormerDriver(member, trip),
      predatesUnloading: fixes.some(({ at }) => at <= (trip.unloadedAt ?? 0)),
    };
    const track = movedTrack(each);
    if (!track) continue;
    const position = positionOf(tripId, track);
    changes.send({ kind: 'position', companyId: member.companyId, position });
  }
  return outcomes;
}
