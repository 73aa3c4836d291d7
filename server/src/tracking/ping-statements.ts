import { type SQL, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';
import type { Judged } from './judge-upload';
import { packDegrees } from './ping-table';
import type { TripState, Upload } from './upload';

// These call the routines in db/sql/routines/upload-pings.sql, which read each row by its names.
const asJson = (rows: object[]): SQL => sql`${JSON.stringify(rows)}::text::json`;

/** `place` is the upload's in the list. A trip that does not exist is missing. */
export function readTracks(
  db: Db,
  uploads: Upload[]
): Promise<{ place: number; trip: TripState }[]> {
  const wanted = uploads.map(({ sender, tripId }, place) => ({
    place,
    company: sender.companyId,
    trip: tripId,
  }));
  return selectRows(db, sql`select * from find_tracks(${asJson(wanted)})`);
}

export async function lockTrack(tx: Db, { sender, tripId }: Upload): Promise<void> {
  await tx.execute(sql`
    select from trip_positions
    where company_id = ${sender.companyId} and trip_id = ${tripId} for no key update`);
}

const uploadRow = ({ upload, trip, kept, judgement, moved }: Judged): object => ({
  company: upload.sender.companyId,
  trip: upload.tripId,
  ordinal: trip.ordinal,
  stamp: trip.stamp,
  version: trip.version,
  count: trip.pingCount + kept.length,
  track: judgement.track,
  lat: moved?.last.lat,
  lng: moved?.last.lng,
  city: moved?.city,
  at: moved?.last.at,
  still: moved?.spot.at,
  withdrawn: judgement.withdrawnAt ?? undefined,
});

const fixRows = ({ trip, kept, judgement }: Judged): object[] =>
  kept.map((fix) => {
    const trusted = judgement.trusted.has(fix);
    return {
      ordinal: trip.ordinal,
      at: fix.at,
      id: fix.id,
      lat: packDegrees(fix.lat),
      lng: packDegrees(fix.lng),
      accuracy: Math.round(fix.accuracyM * 100) / 100,
      trusted,
      newer: trusted && fix.at > (trip.seenAt ?? 0),
    };
  });

const townRows = ({ trip: { ordinal }, judgement }: Judged): object[] =>
  judgement.passes.map(({ at, city, stateCode }) => ({
    ordinal,
    at,
    city,
    state: stateCode,
  }));

/** How many new pings were stored, by trip ordinal. A stale upload is missing. */
export async function savePings(db: Db, judged: Judged[]): Promise<Map<number, number>> {
  const [row] = await selectRows<{ counts: [number, number][] | null }>(
    db,
    sql`select store_pings(
          uploads => ${asJson(judged.map(uploadRow))},
          fixes => ${asJson(judged.flatMap(fixRows))},
          towns => ${asJson(judged.flatMap(townRows))}) as counts`
  );
  return new Map(row?.counts);
}
