import { sumOf } from '../lists';
import type { InvoiceDetail } from './record';

/** The taxable value that its credit notes have taken off. */
export function creditedSubtotal({
  creditNotes,
}: Pick<InvoiceDetail, 'creditNotes'>): number {
  return sumOf(creditNotes, (note) => note.subtotalPaise);
}

/** The taxable value that still stands, which is the most that a credit note can take. */
export function uncreditedSubtotal(
  invoice: Pick<InvoiceDetail, 'subtotalPaise' | 'creditNotes'>
): number {
  return invoice.subtotalPaise - creditedSubtotal(invoice);
}

/** What has settled it, kind by kind, leaving out the kinds that it has none of. */
export function settlements(
  invoice: Pick<InvoiceDetail, 'payments' | 'creditNotes' | 'paidPaise'>
): { label: string; paise: number }[] {
  const standing = invoice.payments.filter(({ reversedAt }) => reversedAt === null);
  const money = standing.filter(({ method }) => method !== 'credit');
  const moved = standing.filter(({ method }) => method === 'credit');
  const amounts = moved.map(({ amountPaise }) => amountPaise);
  const listed = [
    { label: 'Received', paise: sumOf(money, (each) => Math.max(each.amountPaise, 0)) },
    { label: 'TDS', paise: sumOf(standing, (each) => each.tdsPaise) },
    {
      label: 'Credit notes',
      paise: sumOf(invoice.creditNotes, (each) => each.totalPaise),
    },
    { label: 'Credit used', paise: sumOf(amounts, (paise) => Math.max(paise, 0)) },
    { label: 'Refunded', paise: sumOf(money, (each) => Math.min(each.amountPaise, 0)) },
    { label: 'Used elsewhere', paise: sumOf(amounts, (paise) => Math.min(paise, 0)) },
  ];
  const writtenOff = invoice.paidPaise - sumOf(listed, ({ paise }) => paise);
  return [...listed, { label: 'Written off', paise: writtenOff }].filter(
    ({ paise }) => paise !== 0
  );
}
