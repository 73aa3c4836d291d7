import type { Company } from '@lorrybook/domain/company/settings';
import { COLLECTOR_PATTERN } from '@lorrybook/domain/india/gstin';
import type { BillingRun } from '@lorrybook/domain/invoices/billing-calls';
import { and, eq, lte, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { consignments, IS_UNBILLED } from '../db/schema/bookings';
import { parties } from '../db/schema/parties';

export const SUBTOTAL = sql<number>`(freight_paise + loading_paise + other_paise
  + added_freight_paise + added_loading_paise + added_other_paise)`;
export const SUM_OF_SUBTOTALS = sql`coalesce(sum(${SUBTOTAL}), 0)`.mapWith(Number);
export const COUNT_OF_UNPRICED = sql`count(*) filter (where ${SUBTOTAL} = 0)`.mapWith(
  Number
);

export function isPickedUpBy(upTo: string | undefined): SQL | undefined {
  return upTo ? lte(consignments.pickupDate, upTo) : undefined;
}

export function isUnbilled({ upTo, status, partyId }: BillingRun): SQL | undefined {
  return and(
    IS_UNBILLED,
    isPickedUpBy(upTo),
    status && eq(consignments.status, status),
    partyId ? eq(consignments.payingPartyId, partyId) : undefined
  );
}

/** The payers for whom `recipientObstacle` finds nothing. */
export function canBeBilled(payerId: SQLWrapper, company: Company): SQL {
  return sql`${payerId} <> all(array(select id from ${parties}
    where gstin = ${company.gstin} or gstin ~ ${COLLECTOR_PATTERN}))`;
}
