import type { Status } from '../bookings/status';
import { type Day, daysBetween } from '../time';

export const INVOICE_STATUSES = ['draft', 'issued', 'part_paid', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  issued: 'Issued',
  part_paid: 'Part paid',
  paid: 'Paid',
  void: 'Void',
};

/** One that credit notes have cancelled has the status `paid`, though no money need have come. */
export function isCredited(
  invoice: Omit<Settling, 'paidPaise'> & { creditedPaise: number }
): boolean {
  const { status, creditedPaise, totalPaise } = invoice;
  return status === 'paid' && creditedPaise > 0 && creditedPaise >= totalPaise;
}

export function statusLabel(invoice: Settling & { creditedPaise: number }): string {
  if (isCredited(invoice)) return 'Credited';
  const isOnlyCredited =
    invoice.status === 'part_paid' && invoice.paidPaise === invoice.creditedPaise;
  return isOnlyCredited ? 'Part credited' : INVOICE_STATUS_LABELS[invoice.status];
}

export const MAX_INVOICE_LINES = 500;

export function canBeInvoiced(status: Status): boolean {
  return status === 'delivered' || status === 'in_transit';
}

/** Goods that could be invoiced on the road cannot be between their arrival and their delivery. */
export function waitsForDelivery(status: Status): boolean {
  return status === 'arrived';
}

/** Issued and not void: it counts in the accounts, and takes payments and credit notes. */
export function isInForce(status: InvoiceStatus): boolean {
  return status !== 'draft' && status !== 'void';
}

export function settledStatus(totalPaise: number, paidPaise: number): InvoiceStatus {
  if (paidPaise >= totalPaise) return 'paid';
  return paidPaise > 0 ? 'part_paid' : 'issued';
}

interface Settling {
  status: InvoiceStatus;
  totalPaise: number;
  paidPaise: number;
}

/** What is still owed, and what was paid beyond the total. At most one is above 0. */
export function balanceOf({ status, totalPaise, paidPaise }: Settling): {
  balancePaise: number;
  excessPaise: number;
} {
  const owed = totalPaise - paidPaise;
  return {
    balancePaise: isInForce(status) ? Math.max(owed, 0) : 0,
    excessPaise: Math.max(-owed, 0),
  };
}

/** 0 until the day after it is due, and once nothing is owed. */
export function daysOverdue(
  invoice: Settling & { dueAt: Day | null },
  today: Day
): number {
  if (!invoice.dueAt || balanceOf(invoice).balancePaise === 0) return 0;
  return Math.max(daysBetween(invoice.dueAt, today), 0);
}

/** Each band holds what is overdue by `from` to `to` days. */
export const AGEING_BANDS = [
  { key: 'notDuePaise', label: 'Not due', from: null, to: 0 },
  { key: 'days1To30Paise', label: '1–30 days', from: 1, to: 30 },
  { key: 'days31To60Paise', label: '31–60 days', from: 31, to: 60 },
  { key: 'days61To90Paise', label: '61–90 days', from: 61, to: 90 },
  { key: 'over90Paise', label: 'Over 90 days', from: 91, to: null },
] as const;
export type AgeingBand = (typeof AGEING_BANDS)[number];
