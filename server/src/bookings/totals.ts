import type { BookingFilterQuery } from '@lorrybook/domain/bookings/calls';
import { type ListTotals, totalsOfBundles } from '@lorrybook/domain/bookings/list-totals';
import { count, type SQL, type SQLWrapper, sql, sum } from 'drizzle-orm';
import { consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { bookingFilter } from './search';

const total = (value: SQLWrapper): SQL<number> => sum(value).mapWith(Number);

/** The totals of everything that the list gives for these filters. */
export async function totalBookings(
  work: Work,
  query: BookingFilterQuery
): Promise<ListTotals> {
  const { where } = await bookingFilter(work, query);
  const { freightTerms, status, freightPaise, loadingPaise, otherPaise } = consignments;
  const bundles = await work.tx
    .select({
      freightTerms,
      isCancelled: sql<boolean>`${status} = 'cancelled'`,
      count: count(),
      packageCount: total(consignments.packageCount),
      weightKg: total(consignments.weightKg),
      chargesPaise: total(sql`${freightPaise} + ${loadingPaise} + ${otherPaise}`),
    })
    .from(consignments)
    .where(where)
    .groupBy(freightTerms, status);
  return totalsOfBundles(bundles);
}
