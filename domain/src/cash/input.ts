import { z } from 'zod';
import { dayField, idField, paiseField, textField, timingFields } from '../api/fields';
import { faultText } from '../language/translate';
import { fromText } from '../pods/calls';
import { EXPENSE_HEADS } from './heads';

export const CASH_METHODS = ['cash', 'upi', 'bank'] as const;

export const sumFields = timingFields.extend({
  id: idField(),
  amountPaise: paiseField.min(1, faultText('Enter an amount above 0')),
  note: textField(200).default(''),
});

export const newExpenseSchema = sumFields.extend({
  head: z.enum(EXPENSE_HEADS, faultText('Choose what it was for')),
  method: z.enum(CASH_METHODS),
  /** The branch that paid. Left out, the driver did, and it comes off what he holds. */
  branchId: idField().optional(),
  /** For staff: the driver who paid, if not the one who has the trip now. */
  memberId: idField().optional(),
});
export type NewExpense = z.output<typeof newExpenseSchema>;

/** The same as the fields of a multipart form, which arrive as text. */
export const billedExpenseSchema = newExpenseSchema.extend({
  amountPaise: fromText(sumFields.shape.amountPaise),
  queued: z.stringbool().optional(),
});

export const handInSchema = sumFields.extend({
  memberId: idField(),
  branchId: idField(),
});
export type HandIn = z.output<typeof handInSchema>;

export const advanceSchema = handInSchema.extend({
  method: z.enum(CASH_METHODS).default('cash'),
});
export type Advance = z.output<typeof advanceSchema>;

/** Each changes a drawer by nobody's payment, so it is an admin's. */
export const ADMIN_MOVES = ['opening', 'short', 'over'] as const;
export const BRANCH_MOVES = [
  'expense',
  'to_bank',
  'from_bank',
  'to_branch',
  ...ADMIN_MOVES,
] as const;
export type BranchMove = (typeof BRANCH_MOVES)[number];

export const isAdminMove = (move: BranchMove): boolean =>
  ADMIN_MOVES.some((each) => each === move);

export const branchEntrySchema = sumFields
  .extend({
    move: z.enum(BRANCH_MOVES),
    /** These two are for an expense. Every other move is of cash. */
    head: z.enum(EXPENSE_HEADS).optional(),
    method: z.enum(CASH_METHODS).default('cash'),
    toBranchId: idField().optional(),
  })
  .refine(({ move, head }) => move !== 'expense' || head, {
    path: ['head'],
    message: faultText('Choose what it was for'),
  })
  .refine(({ move, toBranchId }) => move !== 'to_branch' || toBranchId, {
    path: ['toBranchId'],
    message: 'Choose the branch',
  })
  .refine(({ move, note }) => (move !== 'short' && move !== 'over') || note, {
    path: ['note'],
    message: 'Enter a reason',
  });
export type BranchEntry = z.output<typeof branchEntrySchema>;

export const dayOfBranch = z.object({ branchId: idField(), day: dayField });
export type DayOfBranch = z.output<typeof dayOfBranch>;

export const newCloseSchema = dayOfBranch.extend({
  id: idField(),
  countedPaise: paiseField,
  /** The closing cash that the clerk saw. If an entry has changed it since, the close is refused. */
  closingPaise: z.int().optional(),
  note: textField(200).default(''),
});
export type NewClose = z.output<typeof newCloseSchema>;
