import type { Payment } from '@lorrybook/domain/invoices/record';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { countOf } from '@lorrybook/domain/words';

type Part = Pick<Payment, 'amountPaise' | 'tdsPaise'>;

/** Names the money that reversing these parts of a receipt takes back. */
export function reversalEffect(parts: readonly Part[]): string {
  const tdsPaise = sumOf(parts, (part) => part.tdsPaise);
  return [
    formatRupees(sumOf(parts, (part) => part.amountPaise)),
    tdsPaise > 0 && `with TDS of ${formatRupees(tdsPaise)}`,
    parts.length > 1 && `on ${countOf(parts.length, 'bill')}`,
    'will no longer count as paid.',
  ]
    .filter(Boolean)
    .join(' ');
}
