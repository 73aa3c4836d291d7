import {
  EXPENSE_HEADS,
  type ExpenseHead,
  HEAD_LABELS,
} from '@lorrybook/domain/cash/heads';
import { t } from '@lorrybook/domain/language/translate';
import { formatRupees } from '@lorrybook/domain/money';
import type { Option, Summary } from '@/components/kit';

export function headOptions(): Option<ExpenseHead>[] {
  return EXPENSE_HEADS.map((value) => ({ value, label: t(HEAD_LABELS[value]) }));
}

export const METHOD_OPTIONS = [
  { value: 'cash', label: 'Cash' },
  { value: 'upi', label: 'UPI' },
  { value: 'bank', label: 'Bank' },
];

/** A driver who has spent more than he was given is owed the rest. */
export function holdingOf(balancePaise: number): Summary {
  const value = formatRupees(Math.abs(balancePaise));
  return balancePaise < 0
    ? { label: t('The office owes'), value, tone: 'waiting' }
    : { label: t('Cash in hand'), value };
}
