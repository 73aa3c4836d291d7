import type { Invoice, InvoiceDetail } from '@lorrybook/domain/invoices/record';
import {
  daysOverdue,
  INVOICE_STATUS_LABELS,
  type InvoiceStatus,
} from '@lorrybook/domain/invoices/status';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { type Day, formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import type { Tone } from '@/theme/palette';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'inkSoft',
  issued: 'waiting',
  part_paid: 'waiting',
  paid: 'good',
  void: 'inkSoft',
};

export function statusBadge(status: InvoiceStatus): { label: string; tone: Tone } {
  return { label: INVOICE_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

export function dueLine(invoice: Invoice, today: Day): { text: string; tone: Tone } {
  const { dueAt, status, automatic, consignmentIds } = invoice;
  if (!dueAt) {
    const lines = countOf(consignmentIds.length, 'consignment');
    return { text: automatic ? `${lines}, added on delivery` : lines, tone: 'inkSoft' };
  }
  if (status === 'void') return { text: 'Nothing is payable', tone: 'inkSoft' };
  const late = daysOverdue(invoice, today);
  if (late > 0) {
    const text = `Due ${formatDay(dueAt)}, ${countOf(late, 'day')} overdue`;
    return { text, tone: 'fault' };
  }
  return dueAt === today && status !== 'paid'
    ? { text: 'Due today', tone: 'waiting' }
    : { text: `Due ${formatDay(dueAt)}`, tone: 'inkSoft' };
}

/** What the total alone does not tell. */
export function balanceNote(invoice: Invoice): string | null {
  if (invoice.excessPaise > 0) return `${formatRupees(invoice.excessPaise)} in credit`;
  return invoice.status === 'part_paid'
    ? `${formatRupees(invoice.balancePaise)} left`
    : null;
}

/** The taxable value that its credit notes have taken off. */
export function creditedSubtotal({ creditNotes }: InvoiceDetail): number {
  return sumOf(creditNotes, (note) => note.subtotalPaise);
}

/** What has settled it, kind by kind, leaving out the kinds that it has none of. */
export function settlements(invoice: InvoiceDetail): { label: string; paise: number }[] {
  const standing = invoice.payments.filter(({ reversedAt }) => reversedAt === null);
  return [
    { label: 'Received', paise: sumOf(standing, (each) => each.amountPaise) },
    { label: 'TDS', paise: sumOf(standing, (each) => each.tdsPaise) },
    {
      label: 'Credit notes',
      paise: sumOf(invoice.creditNotes, (each) => each.totalPaise),
    },
  ].filter(({ paise }) => paise > 0);
}
