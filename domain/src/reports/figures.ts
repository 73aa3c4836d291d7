import { FLAGS, STATUSES } from '../bookings/status';
import { sumOf } from '../lists';
import type { Figures } from './calls';

const TOTALS = [
  'bookingCount',
  'deliveryCount',
  'onTimeCount',
  'invoicedPaise',
  'creditedPaise',
  'collectedPaise',
  'tdsPaise',
] as const;

function sumEach<K extends string>(
  keys: readonly K[],
  records: Record<K, number>[]
): Record<K, number> {
  const sums = keys.map((key) => [key, sumOf(records, (record) => record[key])]);
  return Object.fromEntries(sums);
}

/** All zeros for no days. */
export function addFigures(days: Figures[]): Figures {
  return {
    ...sumEach(TOTALS, days),
    byStatus: sumEach(
      STATUSES,
      days.map(({ byStatus }) => byStatus)
    ),
    flagged: sumEach(
      FLAGS,
      days.map(({ flagged }) => flagged)
    ),
  };
}

/** To one decimal. A single late delivery never rounds up to 100. */
export function onTimePct({ deliveryCount, onTimeCount }: Figures): number | null {
  if (deliveryCount === 0) return null;
  const rounded = Math.round((onTimeCount * 1000) / deliveryCount) / 10;
  return onTimeCount < deliveryCount ? Math.min(rounded, 99.9) : rounded;
}
