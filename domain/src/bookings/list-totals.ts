import { z } from 'zod';
import { sumOf } from '../lists';
import { countOf, formatKg } from '../words';
import type { Consignment } from './record';
import { FREIGHT_TERMS, type FreightTerms } from './terms';
import { chargesTotal, sumKg } from './totals';

const sumsSchema = z.object({
  count: z.int(),
  packageCount: z.int(),
  weightKg: z.number(),
  /** Freight, loading and other as booked, before GST. */
  chargesPaise: z.int(),
});
export type Sums = z.infer<typeof sumsSchema>;

export const listTotalsSchema = z.object({
  /** Cancelled bookings are left out of these. */
  all: sumsSchema,
  byTerms: z.record(z.enum(FREIGHT_TERMS), sumsSchema),
  cancelledCount: z.int(),
});
export type ListTotals = z.infer<typeof listTotalsSchema>;

type Bundle = Sums & { freightTerms: FreightTerms; isCancelled: boolean };

function addUp(bundles: readonly Sums[]): Sums {
  return {
    count: sumOf(bundles, ({ count }) => count),
    packageCount: sumOf(bundles, ({ packageCount }) => packageCount),
    weightKg: sumKg(bundles.map(({ weightKg }) => weightKg)),
    chargesPaise: sumOf(bundles, ({ chargesPaise }) => chargesPaise),
  };
}

/** From bookings that the database has already added up in part. */
export function totalsOfBundles(bundles: readonly Bundle[]): ListTotals {
  const live = bundles.filter(({ isCancelled }) => !isCancelled);
  const under = (terms: FreightTerms): Sums =>
    addUp(live.filter(({ freightTerms }) => freightTerms === terms));
  const all = addUp(live);
  return {
    all,
    byTerms: {
      to_be_billed: under('to_be_billed'),
      paid: under('paid'),
      to_pay: under('to_pay'),
    },
    cancelledCount: addUp(bundles).count - all.count,
  };
}

export function totalsOf(bookings: readonly Consignment[]): ListTotals {
  return totalsOfBundles(
    bookings.map((booking) => ({
      ...booking,
      count: 1,
      chargesPaise: chargesTotal(booking),
      isCancelled: booking.status === 'cancelled',
    }))
  );
}

/** `12 bookings · 40 packages · 310 kg`. */
export function describeSums({ count, packageCount, weightKg }: Sums): string {
  return [
    countOf(count, 'booking'),
    countOf(packageCount, 'package'),
    formatKg(weightKg),
  ].join(' · ');
}
