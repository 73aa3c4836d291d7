import { z } from 'zod';
import { defineCall } from '../api/call';
import {
  idField,
  idParams,
  instantField,
  paiseField,
  reasonField,
  textField,
} from '../api/fields';
import type { Day } from '../time';
import { PAYMENT_METHODS, paymentSchema } from './record';

export const newPaymentSchema = z
  .object({
    id: idField(),
    /** The money received. */
    amountPaise: paiseField,
    /** Tax that the payer deducted. It settles the invoice, but is not money collected. */
    tdsPaise: paiseField.default(0),
    method: z.enum(PAYMENT_METHODS),
    reference: textField(120).default(''),
    /** When it was received. Left out, it is now. A day after today is refused. */
    at: instantField.optional(),
  })
  .refine(({ amountPaise, tdsPaise }) => amountPaise + tdsPaise > 0, {
    path: ['amountPaise'],
    message: 'Enter an amount above 0',
  });
export type NewPayment = z.output<typeof newPaymentSchema>;

export function postDatedFault(day: Day, today: Day): string | null {
  return day > today
    ? 'A payment cannot be dated after today. Record a post-dated cheque on the day that it clears'
    : null;
}

export const creditUseSchema = z.object({
  id: idField(),
  amountPaise: paiseField.refine((paise) => paise > 0, 'Enter an amount above 0'),
});
export type CreditUse = z.output<typeof creditUseSchema>;

const reversalSchema = z.object({
  reason: reasonField,
  /** Also reverses the other parts of a receipt that was spread over invoices. */
  wholeReceipt: z.boolean().default(false),
});
export type Reversal = z.output<typeof reversalSchema>;

const spreadSchema = z.object({
  id: z.string(),
  /** Oldest invoice first. The opening balance has no number. */
  parts: z.array(paymentSchema.extend({ invoiceNumber: z.string().nullable() })),
});
export type Spread = z.infer<typeof spreadSchema>;

export const paymentCalls = {
  record: defineCall({
    method: 'POST',
    path: '/invoices/:id/payments',
    summary: 'Record a payment on an invoice',
    access: 'staff',
    params: idParams,
    body: newPaymentSchema,
    answer: paymentSchema,
    status: 201,
  }),
  receive: defineCall({
    method: 'POST',
    path: '/consignments/:id/receipts',
    summary: 'Record money taken on a consignment; it counts towards its invoice',
    access: 'staff',
    params: idParams,
    body: newPaymentSchema,
    answer: paymentSchema,
    status: 201,
  }),
  spread: defineCall({
    method: 'POST',
    path: '/parties/:id/receipts',
    summary: "Spread one receipt over a party's open invoices, oldest first",
    access: 'staff',
    params: idParams,
    body: newPaymentSchema,
    answer: spreadSchema,
    status: 201,
  }),
  useCredit: defineCall({
    method: 'POST',
    path: '/invoices/:id/credit-uses',
    summary: 'Settle an invoice from what its party overpaid on others, oldest first',
    access: 'staff',
    params: idParams,
    body: creditUseSchema,
    answer: paymentSchema,
    status: 201,
  }),
  receipt: defineCall({
    method: 'GET',
    path: '/payments/:id/receipt',
    staleOn: ['consignment', 'invoice'],
    summary: 'Read all the parts of the receipt that a payment belongs to',
    access: 'staff',
    params: idParams,
    answer: spreadSchema,
  }),
  reverse: defineCall({
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Reverse a payment, a receipt or a use of credit',
    access: 'admin',
    params: idParams,
    body: reversalSchema,
    answer: paymentSchema,
  }),
};

const linkParams = z.object({ link: z.string() });

export const paymentPageCalls = {
  page: defineCall({
    method: 'GET',
    path: '/pay/:link',
    summary: "An invoice's payment page. Opening it marks nothing paid",
    access: 'public',
    params: linkParams,
  }),
  invoice: defineCall({
    method: 'GET',
    path: '/pay/:link/invoice',
    summary: 'The invoice behind a payment link, as a page to print',
    access: 'public',
    params: linkParams,
  }),
};
