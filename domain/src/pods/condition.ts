import { countOf } from '../words';

export type Condition = { shortCount: number; damagedCount: number };

/** `1 package short, 2 packages damaged`, or nothing for a clean delivery. */
export function describeLoss({ shortCount, damagedCount }: Condition): string {
  return [
    shortCount > 0 && `${countOf(shortCount, 'package')} short`,
    damagedCount > 0 && `${countOf(damagedCount, 'package')} damaged`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A full load may be booked with no package count, and then any count stands. */
export function lossFault(
  { shortCount, damagedCount }: Condition,
  packageCount: number
): string | undefined {
  if (packageCount === 0 || shortCount + damagedCount <= packageCount) return undefined;
  return `Short and damaged come to more than the ${countOf(packageCount, 'package')} booked`;
}
