import { faultText, t, tCount } from '../language/translate';
import { countOf } from '../words';

export type Condition = { shortCount: number; damagedCount: number };

/** `1 package short, 2 packages damaged`, or nothing for a clean delivery. */
export function describeLoss({ shortCount, damagedCount }: Condition): string {
  return [
    shortCount > 0 &&
      t('{packages} short', {
        packages: tCount(shortCount, '{n} package', '{n} packages'),
      }),
    damagedCount > 0 &&
      t('{packages} damaged', {
        packages: tCount(damagedCount, '{n} package', '{n} packages'),
      }),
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
  return faultText('Short and damaged come to more than the {packages} booked', {
    packages: countOf(packageCount, 'package'),
  });
}
