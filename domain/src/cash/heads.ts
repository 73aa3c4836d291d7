import type { PlainPhrase } from '../language/translate';

export const EXPENSE_HEADS = [
  'diesel',
  'toll',
  'loading',
  'food',
  'repair',
  'parking',
  'fine',
  'office',
  'other',
] as const;
export type ExpenseHead = (typeof EXPENSE_HEADS)[number];

/** Each head is an account of the ledger. */
export type ExpenseAccount = `expense_${ExpenseHead}`;

export const expenseAccount = (head: ExpenseHead): ExpenseAccount => `expense_${head}`;

export const EXPENSE_ACCOUNTS = EXPENSE_HEADS.map(expenseAccount);

export const HEAD_LABELS: Record<ExpenseHead, PlainPhrase> = {
  diesel: 'Diesel',
  toll: 'Toll',
  loading: 'Hamali',
  food: 'Food',
  repair: 'Repair',
  parking: 'Parking',
  fine: 'Fine',
  office: 'Office costs',
  other: 'Other expense',
};
