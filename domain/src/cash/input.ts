import { z } from 'zod';
import { idField, paiseField, textField, timingFields } from '../api/fields';
import { faultText } from '../language/translate';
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
});
export type NewExpense = z.output<typeof newExpenseSchema>;
