import { DAY_MS, HOUR_MS } from '@lorrybook/domain/time';
import { type Allowance, spendAllowance } from '../../auth/allowances';
import { subscriberOf } from '../../network';
import type { Services } from '../../services';

const message =
  'Too many different numbers were looked up from here. Use the tracking link, or try again later.';
const ALLOWANCES: Allowance[] = [
  { name: 'track hourly', limit: 600, perMs: HOUR_MS, message },
  { name: 'track daily', limit: 3_000, perMs: DAY_MS, message },
];
/** People mostly type numbers that exist. Someone who is guessing mostly does not. */
const EXTRA_FOR_A_MISS = 5;
const REMEMBERED = 20_000;

type Limited = <T>(
  address: string,
  key: string,
  look: () => Promise<T[]>
) => Promise<T[]>;

/** Limits how many different numbers an address can try. Asking again for one is free. */
export function lookupLimiter(services: Services): Limited {
  const paidFor = new Set<string>();

  async function spend(who: string, uses: number): Promise<void> {
    for (const allowance of ALLOWANCES)
      await spendAllowance(services, allowance, who, uses);
  }

  return async (address, key, look) => {
    const who = subscriberOf(address);
    if (paidFor.has(`${who} ${key}`)) return look();
    await spend(who, 1);
    const matches = await look();
    if (matches.length === 0) await spend(who, EXTRA_FOR_A_MISS);
    if (paidFor.size >= REMEMBERED) paidFor.clear();
    paidFor.add(`${who} ${key}`);
    return matches;
  };
}
