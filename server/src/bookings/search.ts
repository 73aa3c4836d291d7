import type { BookingFilterQuery } from '@lorrybook/domain/bookings/calls';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import {
  ewayBillIn,
  type NumberPart,
  readNumberPart,
} from '@lorrybook/domain/bookings/references';
import { financialYearDays } from '@lorrybook/domain/time';
import { and, between, eq, gte, like, lte, or, type SQL, sql } from 'drizzle-orm';
import {
  consignments,
  NEEDS_TRIP,
  paperKeyOf,
  referenceKeyOf,
} from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { matchesNothing } from '../db/search';
import type { Work } from '../db/work';
import { partyMatcher } from '../parties/queries';
import { HAS_PACKAGES_LEFT } from './missing';
import { liesAt } from './place';

/** The serials that end in those digits are listed, so that each is reached by index. */
function hasNumberPart({ code, year, serial, step }: NumberPart): SQL | undefined {
  const { number, sequence } = consignments;
  const last = sql`(select max(${branches.lastSequence}) from ${branches})`;
  return and(
    step
      ? sql`${sequence} = any(array(select generate_series(${serial}::integer, ${last}, ${step}::integer)))`
      : eq(sequence, serial),
    code ? like(number, `${code}-%`) : undefined,
    year ? like(number, `%-${year}-%`) : undefined
  );
}

/** A whole number, the start of one (`pun-26`), or its end (`2345`, `26-012345`). */
function numberMatches(text: string): SQL | undefined {
  const number = readConsignmentNumber(text);
  if (number) return eq(consignments.number, number);
  const part = readNumberPart(text);
  if (part) return hasNumberPart(part);
  if (!/^[a-z]{2,5}-(\d{0,2}|\d\d-)$/i.test(text)) return undefined;
  return sql`starts_with(${consignments.number}, ${text.toUpperCase()})`;
}

/** Any of the numbers and marks by which a consignment is asked for. */
function referenceMatches(text: string): SQL | undefined {
  const key = referenceKeyOf(sql`${text}`);
  const ewayBillNo = ewayBillIn(text);
  return or(
    eq(consignments.paperKey, paperKeyOf(sql`${text}`)),
    eq(consignments.partyInvoiceKey, key),
    eq(consignments.privateMarkKey, key),
    /^\d+$/.test(text)
      ? eq(consignments.partyInvoiceSerial, text.replace(/^0+/, ''))
      : undefined,
    ewayBillNo ? eq(consignments.ewayBillNo, ewayBillNo) : undefined,
    numberMatches(text)
  );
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
  /** Its index is in order of days, so it is paged by day. */
  isDated: boolean;
}

async function textMatches(work: Work, text: string): Promise<BookingFilter> {
  const isMatchingParty = await partyMatcher(work, text);
  const days = isMatchingParty === matchesNothing ? daysOfSeries(text) : undefined;
  const matches = or(
    referenceMatches(text),
    isMatchingParty(consignments.consignorId),
    isMatchingParty(consignments.consigneeId)
  );
  return { where: and(matches, days), isDated: days !== undefined };
}

export async function bookingFilter(
  work: Work,
  query: BookingFilterQuery
): Promise<BookingFilter> {
  const {
    q,
    reference,
    freightTerms,
    from,
    to,
    type,
    status,
    branchId,
    partyId,
    needsTrip,
  } = query;
  const text = q ? await textMatches(work, q) : undefined;
  const where = and(
    text?.where,
    reference ? referenceMatches(reference) : undefined,
    freightTerms && eq(consignments.freightTerms, freightTerms),
    from ? gte(consignments.bookedOn, from) : undefined,
    to ? lte(consignments.bookedOn, to) : undefined,
    type && eq(consignments.type, type),
    status && eq(consignments.status, status),
    needsTrip && and(NEEDS_TRIP, HAS_PACKAGES_LEFT),
    query.tripId ? eq(consignments.tripId, query.tripId) : undefined,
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
  return { where, isDated: Boolean(text?.isDated || from || to || freightTerms) };
}
