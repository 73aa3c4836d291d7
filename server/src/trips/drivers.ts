import { drives, type TripDetail, wasCalledOff } from '@lorrybook/domain/trips/record';
import type { Turn } from '@lorrybook/domain/trips/turns';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { members } from '../db/schema/company';
import { formerDrivers, type TripRow } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';

type FormerDriver = TripDetail['formerDrivers'][number] & { ordinal: number };

/** In the order in which they had the trip. */
export function readFormerDrivers({ tx }: Work, tripId: string): Promise<FormerDriver[]> {
  return tx
    .select({
      ...getTableColumns(formerDrivers),
      name: sql<string>`coalesce(${formerDrivers.hiredDriverName}, ${members.name})`,
    })
    .from(formerDrivers)
    .innerJoin(members, eq(members.id, formerDrivers.memberId))
    .where(eq(formerDrivers.tripId, tripId))
    .orderBy(formerDrivers.ordinal);
}

/** The first driver has had the trip from its start, which can be before it was entered. */
function presentSince(
  { createdAt, startedAt }: TripRow,
  former: readonly Turn[]
): string {
  const leftFirst = startedAt !== null && startedAt < createdAt;
  return former.at(-1)?.until ?? (leftFirst ? startedAt : createdAt);
}

/** The member's turns that are over, because he was replaced or the trip was called off. */
export async function readPastTurns(work: MemberWork, trip: TripRow): Promise<Turn[]> {
  const { id } = work.member;
  const former = await readFormerDrivers(work, trip.id);
  const own: Turn[] = former.filter(({ memberId }) => memberId === id);
  if (!drives(work.member, trip) || !wasCalledOff(trip) || !trip.endedAt) return own;
  return [...own, { since: presentSince(trip, former), until: trip.endedAt }];
}

/** Puts the present driver of a locked trip on record, before it goes to another. */
export async function endTurn(work: Work, trip: TripRow): Promise<void> {
  await work.tx.insert(formerDrivers).values({
    tripId: trip.id,
    memberId: trip.linkMemberId ?? trip.driverMemberId,
    hiredDriverName: trip.hiredDriverName,
    hiredDriverPhone: trip.hiredDriverPhone,
    since: presentSince(trip, await readFormerDrivers(work, trip.id)),
    until: work.now,
  });
}

/** The member left with the goods after all, so those who were named after him never had them. */
export async function resumeTurn(work: MemberWork, trip: TripRow): Promise<void> {
  const former = await readFormerDrivers(work, trip.id);
  const own = former.findLast(({ memberId }) => memberId === work.member.id);
  await work.tx
    .delete(formerDrivers)
    .where(
      and(
        eq(formerDrivers.tripId, trip.id),
        gte(formerDrivers.ordinal, own?.ordinal ?? 0)
      )
    );
}
