import { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams } from '../api/fields';
import { newExpenseSchema } from './input';

const saved = z.object({ id: z.string() });

export const driverCashCalls = {
  spend: defineCall({
    method: 'POST',
    path: '/trips/:id/expenses',
    summary: 'Record diesel, a toll or the like, paid by the driver or by a branch',
    access: 'member',
    params: idParams,
    body: newExpenseSchema,
    answer: saved,
    status: 201,
  }),
};
