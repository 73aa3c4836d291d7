import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { type SQL, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';
import { packDegrees } from './ping-table';
import type { Sender } from './senders';
import type { Judgement, Track } from './track';

export const tripKey = (companyId: string, tripId: string): string => companyId + tripId;

export interface Upload {
  sender: Sender;
  tripId: string;
  /** Its `tripKey`. */
  key: string;
  fixes: (Fix & { id: string })[];
}

export interface TripState {
  ordinal: number;
  /** Changes whenever the trip's row does. */
  stamp: string;
  status: string;
  driverId: string;
  formerDriverIds: string[] | null;
  endedAt: number | null;
  seenAt: number | null;
  unloadedAt: number | null;
  version: number;
  track: Track | null;
}

export interface Judged {
  upload: Upload;
  trip: TripState;
  judgement: Judgement;
  /** The track, if this upload moved it. */
  moved: Track | null;
}

type Value = number | string | null | undefined;

/** Rows on their way to a routine, as one array parameter for each column. */
class Columns {
  private readonly values: Value[][];

  constructor(private readonly types: string[]) {
    this.values = types.map(() => []);
  }

  add(...row: Value[]): void {
    for (let column = 0; column < row.length; column++)
      this.values[column]?.push(row[column]);
  }

  /** A value to a line, which spares the driver's slow quoting. None is a user's own text. */
  getSQL(): SQL {
    const arrays = this.types.map((type, column) => {
      const lines = this.values[column]?.join('\n');
      return sql`string_to_array(${lines}, E'\\n', '')::${sql.raw(type)}[]`;
    });
    return sql.join(arrays, sql`, `);
  }
}

/** This and `savePings` call the routines in db/sql/routines/upload-pings.sql. */
export function readTracks(
  db: Db,
  uploads: Upload[]
): Promise<(TripState & { place: number })[]> {
  const keys = new Columns(['uuid', 'uuid']);
  for (const { sender, tripId } of uploads) keys.add(sender.member.companyId, tripId);
  return selectRows(db, sql`select * from find_tracks(${keys.getSQL()})`);
}

export async function lockTrack(tx: Db, { sender, tripId }: Upload): Promise<void> {
  await tx.execute(sql`
    select from trip_positions
    where company_id = ${sender.member.companyId} and trip_id = ${tripId} for no key update`);
}

/** How many new pings were stored, by trip ordinal. A stale upload is missing. */
export async function savePings(
  db: Db,
  judged: Judged[],
  tokenCutoff: string
): Promise<Map<number, number>> {
  const uploads = new Columns([
    ...['uuid', 'uuid', 'bigint', 'xid', 'text', 'uuid', 'text', 'integer', 'text'],
    ...['float8', 'float8', 'text', 'bigint', 'bigint', 'bigint'],
  ]);
  const pings = new Columns([
    'bigint',
    'bigint',
    'uuid',
    'integer',
    'integer',
    'real',
    'boolean',
    'boolean',
  ]);
  const towns = new Columns(['bigint', 'bigint', 'text', 'text']);
  for (const { upload, trip, judgement, moved } of judged) {
    const { member, tokenHash } = upload.sender;
    const { ordinal } = trip;
    uploads.add(
      member.companyId,
      upload.tripId,
      ordinal,
      trip.stamp,
      tokenHash,
      member.id,
      member.role,
      trip.version,
      judgement.track && JSON.stringify(judgement.track),
      moved?.last.lat,
      moved?.last.lng,
      moved?.city,
      moved?.last.at,
      moved?.spot.at,
      judgement.withdrawnAt
    );
    for (const fix of upload.fixes) {
      const accuracy = Math.round(fix.accuracyM * 100) / 100;
      const trusted = judgement.trusted.has(fix);
      const advances = trusted && fix.at > (trip.seenAt ?? 0);
      pings.add(
        ordinal,
        fix.at,
        fix.id,
        packDegrees(fix.lat),
        packDegrees(fix.lng),
        accuracy,
        Number(trusted),
        Number(advances)
      );
    }
    for (const { at, city, stateCode } of judgement.passes)
      towns.add(ordinal, at, city, stateCode);
  }
  const [row] = await selectRows<{ counts: [number, number][] | null }>(
    db,
    sql`select store_pings(${tokenCutoff}, ${uploads.getSQL()}, ${pings.getSQL()}, ${towns.getSQL()}) as counts`
  );
  return new Map(row?.counts);
}
