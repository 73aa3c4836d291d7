import { fractionOf } from './tax';

interface Received {
  amountPaise: number;
  tdsPaise: number;
}

export const settledBy = ({ amountPaise, tdsPaise }: Received): number =>
  amountPaise + tdsPaise;

/**
 * Shares a receipt among balances in their order, as far as it goes. What is left over stays
 * with the last as credit. Each part takes TDS in proportion, and the parts add up exactly.
 */
export function spreadReceipt(
  receipt: Received,
  balancesPaise: readonly number[]
): Received[] {
  const whole = settledBy(receipt);
  const tdsWithin = (paise: number): number => fractionOf(receipt.tdsPaise, paise, whole);
  const parts: Received[] = [];
  let given = 0;
  for (const [index, balance] of balancesPaise.entries()) {
    if (given === whole) break;
    const isLast = index === balancesPaise.length - 1;
    const reached = isLast ? whole : Math.min(given + balance, whole);
    const tdsPaise = tdsWithin(reached) - tdsWithin(given);
    parts.push({ amountPaise: reached - given - tdsPaise, tdsPaise });
    given = reached;
  }
  return parts;
}

/**
 * Shares an invoice's balance among what its consignments, in booking order, would each still owe
 * alone. Money paid on the invoice as a whole thus counts for the oldest first.
 */
export function shareBalance(
  balancePaise: number,
  unpaid: readonly { id: string; paise: number }[]
): Map<string, number> {
  const shares = new Map<string, number>();
  let left = balancePaise;
  for (const { id, paise } of [...unpaid].reverse()) {
    const share = Math.min(Math.max(paise, 0), left);
    shares.set(id, share);
    left -= share;
  }
  return shares;
}
