import type { BookingQuery } from '@lorrybook/domain/bookings/calls';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import { financialYearDays } from '@lorrybook/domain/time';
import { and, between, eq, or, type SQL, sql } from 'drizzle-orm';
import { consignments, NEEDS_TRIP, paperKeyOf } from '../db/schema/bookings';
import { matchesNothing } from '../db/search';
import type { Work } from '../db/work';
import { partyMatcher } from '../parties/queries';
import { liesAt } from './place';

/** A whole number, the start of one (`pun-26`), or its last digits (`123`). */
function numberMatches(text: string): SQL | undefined {
  const number = readConsignmentNumber(text);
  if (number) return eq(consignments.number, number);
  if (/^\d{1,9}$/.test(text)) return eq(consignments.sequence, Number(text));
  if (!/^[a-z]{2,5}-(\d{0,2}|\d\d-)$/i.test(text)) return undefined;
  return sql`starts_with(${consignments.number}, ${text.toUpperCase()})`;
}

/** The days on which numbers that start like `pun-25` were given. */
function daysOfSeries(text: string): SQL | undefined {
  const year = /^[a-z]{2,5}-(\d\d)-?$/i.exec(text)?.[1];
  if (!year) return undefined;
  const { from, to } = financialYearDays(2000 + Number(year));
  return between(consignments.bookedOn, from, to);
}

interface BookingFilter {
  where: SQL | undefined;
  /** It names a range of days, and is best paged by day. */
  isDated: boolean;
}

async function textMatches(work: Work, text: string): Promise<BookingFilter> {
  const isMatchingParty = await partyMatcher(work, text);
  const days = isMatchingParty === matchesNothing ? daysOfSeries(text) : undefined;
  const matches = or(
    numberMatches(text),
    eq(consignments.paperKey, paperKeyOf(sql`${text}`)),
    isMatchingParty(consignments.consignorId),
    isMatchingParty(consignments.consigneeId)
  );
  return { where: and(matches, days), isDated: days !== undefined };
}

export async function bookingFilter(
  work: Work,
  query: BookingQuery
): Promise<BookingFilter> {
  const { q, type, status, branchId, partyId, needsTrip } = query;
  const text = q ? await textMatches(work, q) : undefined;
  const where = and(
    text?.where,
    type && eq(consignments.type, type),
    status && eq(consignments.status, status),
    needsTrip && NEEDS_TRIP,
    query.atBranchId ? liesAt(work, query.atBranchId) : undefined,
    branchId
      ? or(
          eq(consignments.originBranchId, branchId),
          eq(consignments.destBranchId, branchId)
        )
      : undefined,
    partyId
      ? or(eq(consignments.consignorId, partyId), eq(consignments.consigneeId, partyId))
      : undefined
  );
  return { where, isDated: text?.isDated ?? false };
}
