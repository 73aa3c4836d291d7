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
