import type { Invoice } from '@lorrybook/domain/invoices/record';
import {
  daysOverdue,
  type InvoiceStatus,
  isCredited,
  statusLabel,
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

export function statusBadge(invoice: Invoice): { label: string; tone: Tone } {
  const tone = isCredited(invoice) ? 'inkSoft' : STATUS_TONES[invoice.status];
  return { label: statusLabel(invoice), tone };
}

export function dueLine(invoice: Invoice, today: Day): { text: string; tone: Tone } {
  const { dueAt, status, automatic, consignmentIds } = invoice;
  if (!dueAt) {
    const lines = countOf(consignmentIds.length, 'consignment');
    return { text: automatic ? `${lines}, added on delivery` : lines, tone: 'inkSoft' };
  }
  if (status === 'void' || isCredited(invoice))
    return { text: 'Nothing is payable', tone: 'inkSoft' };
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
