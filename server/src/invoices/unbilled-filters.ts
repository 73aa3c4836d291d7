import { COLLECTOR_PATTERN } from '@lorrybook/domain/india/gstin';
import type {
  BillingRun,
  UnbilledFilter,
} from '@lorrybook/domain/invoices/billing-calls';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import { consignments, IS_UNBILLED } from '../db/schema/bookings';
import { MAY_BE_COLLECTOR } from '../db/schema/parties';

export const SUBTOTAL = sql<number>`(freight_paise + loading_paise + other_paise
  + added_freight_paise + added_loading_paise + added_other_paise)`;
export const SUM_OF_SUBTOTALS = sql`coalesce(sum(${SUBTOTAL}), 0)`.mapWith(Number);
export const COUNT_OF_UNPRICED = sql`count(*) filter (where ${SUBTOTAL} = 0)`.mapWith(
  Number
);

const BRANCH_GSTIN = sql`coalesce(branches.gstin, (select gstin from companies))`;

/** By their pickup, and the GSTIN under which they were booked. */
export function isWithin({ upTo, gstin }: UnbilledFilter): SQL | undefined {
  return and(
    upTo ? lte(consignments.pickupDate, upTo) : undefined,
    gstin
      ? sql`origin_branch_id = any(array(select id from branches where ${BRANCH_GSTIN} = ${gstin}))`
      : undefined
  );
}

export function isUnbilled(run: BillingRun): SQL | undefined {
  const { status, partyId, issuedAt } = run;
  return and(
    IS_UNBILLED,
    isWithin(run),
    isWithin({ upTo: issuedAt }),
    status && eq(consignments.status, status),
    partyId ? eq(consignments.payingPartyId, partyId) : undefined
  );
}

/** The priced goods for whose payer and branch `recipientObstacle` finds nothing. */
export const IS_BILLABLE = sql`(${SUBTOTAL} > 0
  and paying_party_id <> all(array(select id from parties where ${MAY_BE_COLLECTOR} and gstin ~ ${COLLECTOR_PATTERN}))
  and (paying_party_id, origin_branch_id) not in (
    select parties.id, branches.id from parties join branches on parties.gstin = ${BRANCH_GSTIN}))`;
