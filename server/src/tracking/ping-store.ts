import type { Member } from '@lorrybook/domain/company/members';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { type SQL, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';
import { packDegrees } from './ping-table';
import type { Judgement, Track } from './track';

export interface Upload {
  member: Member;
  tripId: string;
  fixes: (Fix & { id: string })[];
}

export interface TripState {
  /** Which of the uploads it is for. */
  place: number;
  ordinal: number;
  status: string;
  driverId: string;
  formerDriverIds: string[] | null;
  endedAt: number | null;
  seenAt: number | null;
  unloadedAt: number | null;
  version: number;
  track: string | null;
}

export interface Judged {
  upload: Upload;
  trip: TripState;
  judgement: Judgement;
}

type Value = number | boolean | string | null | undefined;
/** A PostgreSQL type, and how to get its value from a row. */
type Column<Row> = [type: string, pick: (row: Row) => Value];

/** The rows as one array parameter for each column. */
function arraysOf<Row>(rows: Row[], ...columns: Column<Row>[]): SQL {
  const arrays = columns.map(([type, pick]) => {
    if (type === 'text')
      return sql`${sql.param(rows.map((row) => pick(row) ?? null))}::text[]`;
    // Numbers, booleans and validated ids need none of the driver's slow quoting.
    const literal = `{${rows.map((row) => pick(row) ?? 'null').join(',')}}`;
    return sql`${literal}::text::${sql.raw(type)}[]`;
  });
  return sql.join(arrays, sql`, `);
}

/** This and `savePings` call the routines in db/sql/routines/upload-pings.sql. */
export function readTracks(db: Db, uploads: Upload[]): Promise<TripState[]> {
  const keys = arraysOf(
    uploads,
    ['uuid', ({ member }) => member.companyId],
    ['uuid', ({ tripId }) => tripId]
  );
  return selectRows(db, sql`select * from read_tracks(${keys})`);
}

/** The track, if this upload moved it. */
export function movedTrack({ judgement }: Judged): Track | null {
  return judgement.moved ? judgement.track : null;
}

/** How many new pings were stored, by trip ordinal. A stale upload is missing. */
export async function savePings(
  db: Db,
  judged: Judged[]
): Promise<Record<number, number>> {
  const uploads = arraysOf(
    judged,
    ['uuid', ({ upload }) => upload.member.companyId],
    ['uuid', ({ upload }) => upload.tripId],
    ['bigint', ({ trip }) => trip.ordinal],
    ['uuid', ({ upload }) => upload.member.id],
    ['text', ({ upload }) => upload.member.role],
    ['uuid', ({ trip }) => trip.driverId],
    ['integer', ({ trip }) => trip.version],
    ['text', ({ judgement: { track } }) => track && JSON.stringify(track)],
    ['float8', (each) => movedTrack(each)?.last.lat],
    ['float8', (each) => movedTrack(each)?.last.lng],
    ['text', (each) => movedTrack(each)?.city],
    ['float8', (each) => movedTrack(each)?.last.at],
    ['float8', (each) => movedTrack(each)?.spot.at],
    ['float8', ({ judgement }) => judgement.withdrawnAt]
  );
  const pings = arraysOf(
    judged.flatMap((of) => of.upload.fixes.map((fix) => ({ of, fix }))),
    ['bigint', ({ of }) => of.trip.ordinal],
    ['float8', ({ fix }) => fix.at],
    ['uuid', ({ fix }) => fix.id],
    ['integer', ({ fix }) => packDegrees(fix.lat)],
    ['integer', ({ fix }) => packDegrees(fix.lng)],
    ['real', ({ fix }) => Math.round(fix.accuracyM * 100) / 100],
    ['boolean', ({ of, fix }) => of.judgement.trusted.has(fix)]
  );
  const towns = arraysOf(
    judged.flatMap((of) => of.judgement.passes.map((pass) => ({ of, pass }))),
    ['bigint', ({ of }) => of.trip.ordinal],
    ['float8', ({ pass }) => pass.at],
    ['text', ({ pass }) => pass.city],
    ['text', ({ pass }) => pass.stateCode]
  );
  const [row] = await selectRows<{ counts: Record<number, number> }>(
    db,
    sql`select save_pings(${uploads}, ${pings}, ${towns}) as counts`
  );
  return row?.counts ?? {};
}
