import type { Invoice } from '@lorrybook/domain/invoices/record';
import {
  daysOverdue,
  INVOICE_STATUS_LABELS,
  type InvoiceStatus,
} from '@lorrybook/domain/invoices/status';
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
