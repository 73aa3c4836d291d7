import { notFound, type Refusal } from '@lorrybook/domain/api/problem';
import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import type { Services } from '../services';
import { packDegrees } from './ping-table';
import { type Judgement, judgeFixes, type Track } from './track';

export interface Upload {
  member: Member;
  tripId: string;
  fixes: (Fix & { id: string })[];
}

export interface Saved {
  stored: number;
  running: boolean;
  /** Some of the fixes date from before goods left the trip. */
  predatesUnloading: boolean;
}

/** `stale`: the sender, the trip or its track changed between the reading and the writing. */
export type Outcome = Saved | Refusal | 'stale';

interface TripState {
  ordinal: number;
  status: string;
  driverId: string;
  formerDriverIds: string[];
  endedAt: number | null;
  seenAt: number | null;
  unloadedAt: number | null;
  version: number;
  track: Track | null;
}

interface Judged extends Upload, Judgement {
  trip: TripState;
  position: TripPosition | null;
}

const iso = (ms: number): string => new Date(ms).toISOString();

async function selectValue<T>({ database }: Services, value: SQL): Promise<T> {
  const [row] = await selectRows<{ value: T }>(
    database.db,
    sql`select ${value} as value`
  );
  return row?.value as T;
}

function readTrips(services: Services, uploads: Upload[]): Promise<(TripState | null)[]> {
  const asked = uploads.map(({ member, tripId }, place) => ({
    place,
    company: member.companyId,
    trip: tripId,
  }));
  return selectValue(services, sql`read_tracks(${JSON.stringify(asked)}::text::json)`);
}

/** A driver who was taken off a trip while out of signal still has its pings to hand in. */
function maySend({ id, role }: Member, trip: TripState): boolean {
  return isStaff(role) || trip.driverId === id || trip.formerDriverIds.includes(id);
}

function isFormerDriver({ id }: Member, trip: TripState): boolean {
  return trip.driverId !== id && trip.formerDriverIds.includes(id);
}

function judge(upload: Upload, trip: TripState, now: number): Judged {
  const { member, tripId, fixes } = upload;
  const judgement = judgeFixes(trip.track, fixes, {
    now,
    endedAt: trip.endedAt,
    seenAt: trip.seenAt,
    isSuperseded: isFormerDriver(member, trip) && trip.track?.senderId === trip.driverId,
  });
  const { track, moved } = judgement;
  if (!track || !moved) return { ...upload, ...judgement, trip, position: null };
  track.senderId = member.id;
  const { lat, lng, at } = track.last;
  const stillSince = iso(track.spot.at);
  const position = { tripId, lat, lng, city: track.city, at: iso(at), stillSince };
  return { ...upload, ...judgement, trip, position };
}

/** How many new pings were stored, by trip ordinal. A stale upload is missing. */
function save(services: Services, judged: Judged[]): Promise<Record<number, number>> {
  const keyOf = ({ member, tripId, trip }: Judged): object => ({
    company: member.companyId,
    trip: tripId,
    ordinal: trip.ordinal,
  });
  const uploads = judged.map((each) => ({
    ...keyOf(each),
    member: each.member.id,
    role: each.member.role,
    driver: each.trip.driverId,
    version: each.trip.version,
    track: each.track,
    position: each.position,
    withdrawnAt: each.withdrawnAt && iso(each.withdrawnAt),
  }));
  const towns = judged.flatMap((each) =>
    each.passes.map((pass) => ({ ...keyOf(each), ...pass, at: iso(pass.at) }))
  );
  // Every value is a number, a boolean or a validated id, so none needs quoting.
  const column = (pick: (fix: Upload['fixes'][0], of: Judged) => unknown): SQL => {
    const values = judged.flatMap((each) => each.fixes.map((fix) => pick(fix, each)));
    return sql`${`{${values.join(',')}}`}::text`;
  };
  return selectValue(
    services,
    sql`save_pings(
      ${JSON.stringify(uploads)}::text::json,
      ${column((_, { trip }) => trip.ordinal)}::bigint[],
      ${column(({ at }) => at)}::float8[],
      ${column(({ id }) => id)}::uuid[],
      ${column(({ lat }) => packDegrees(lat))}::integer[],
      ${column(({ lng }) => packDegrees(lng))}::integer[],
      ${column(({ accuracyM }) => accuracyM.toFixed(2))}::real[],
      ${column((fix, { trusted }) => (trusted.has(fix) ? 't' : 'f'))}::boolean[],
      ${JSON.stringify(towns)}::text::json)`
  );
}

/** Reads, judges and commits uploads for different trips, in two statements for them all. */
export async function commitUploads(
  services: Services,
  uploads: Upload[]
): Promise<Outcome[]> {
  const trips = await readTrips(services, uploads);
  const now = services.now().getTime();
  const judged = uploads.map((upload, place) => {
    const trip = trips[place];
    return trip && maySend(upload.member, trip) ? judge(upload, trip, now) : undefined;
  });
  const counts = await save(
    services,
    judged.filter((each) => each !== undefined)
  );
  return judged.map((each) => {
    if (!each) return notFound('Trip');
    const { member, trip, position, fixes } = each;
    const stored = counts[trip.ordinal];
    if (stored === undefined) return 'stale';
    if (position) {
      services.changes.send({ kind: 'position', companyId: member.companyId, position });
    }
    return {
      stored,
      running: trip.status !== 'completed' && !isFormerDriver(member, trip),
      predatesUnloading: fixes.some(({ at }) => at <= (trip.unloadedAt ?? 0)),
    };
  });
}
