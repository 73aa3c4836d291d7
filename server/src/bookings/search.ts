import type { BookingQuery } from '@lorrybook/domain/bookings/calls';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { consignments, NEEDS_TRIP } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { partyMatcher } from '../parties/queries';

/** A whole number, the start of one (`pun-26`), or its last digits (`123`). */
function numberMatches(text: string): SQL | undefined {
  const number = readConsignmentNumber(text);
  if (number) return eq(consignments.number, number);
  if (/^\d{1,9}$/.test(text)) return eq(consignments.sequence, Number(text));
  if (!/^[a-z]{2,5}-(\d{0,2}|\d\d-)$/i.test(text)) return undefined;
  return sql`starts_with(${consignments.number}, ${text.toUpperCase()})`;
}

async function textMatches(work: Work, text: string): Promise<SQL | undefined> {
  const isMatchingParty = await partyMatcher(work, text);
  return or(
    numberMatches(text),
    isMatchingParty(consignments.consignorId),
    isMatchingParty(consignments.consigneeId)
  );
}

export async function bookingFilter(
  work: Work,
  query: BookingQuery
): Promise<SQL | undefined> {
  const { q, type, status, branchId, partyId, needsTrip } = query;
  return and(
    q ? await textMatches(work, q) : undefined,
    type && eq(consignments.type, type),
    status && eq(consignments.status, status),
    needsTrip && NEEDS_TRIP,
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
}
