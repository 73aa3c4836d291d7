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
import { settledBy } from './spread';

const paymentFields = z.object({
  id: idField(),
  /** The money received. */
  amountPaise: paiseField,
  /** Tax that the payer deducted. It settles the invoice, but is not money collected. */
  tdsPaise: paiseField.default(0),
  method: z.enum(PAYMENT_METHODS),
  reference: textField(120).default(''),
  /** When it was received. Left out, it is now. A day after today is refused. */
  at: instantField.optional(),
});
const NO_AMOUNT = { path: ['amountPaise'], message: 'Enter an amount above 0' };

const newPaymentSchema = paymentFields.refine(
  (payment) => settledBy(payment) > 0,
  NO_AMOUNT
);
export type NewPayment = z.output<typeof newPaymentSchema>;

/** A payment on bills, which can write off what it leaves. */
export const settlementSchema = paymentFields
  .extend({
    /** It changes no tax. With an amount of 0, the write-off stands alone. */
    writeOffPaise: paiseField.optional(),
    writeOffReason: textField(400).optional(),
  })
  .refine((each) => settledBy(each) + (each.writeOffPaise ?? 0) > 0, NO_AMOUNT)
  .refine((each) => !each.writeOffPaise || Boolean(each.writeOffReason), {
    path: ['writeOffReason'],
    message: 'Enter why it is written off',
  });
export type Settlement = z.output<typeof settlementSchema>;

export const MAX_BILLS_AT_ONCE = 1000;

const partyReceiptSchema = settlementSchema.safeExtend({
  /** The invoices, debit notes or opening balance that it settles. Left out, it is the oldest. */
  billIds: z.array(idField()).min(1, 'Choose a bill').max(MAX_BILLS_AT_ONCE).optional(),
});
export type PartyReceipt = z.output<typeof partyReceiptSchema>;

/** The most that an operator can write off on one bill. */
export const SMALL_WRITE_OFF_PAISE = 1000;

export const newRefundSchema = paymentFields.omit({ tdsPaise: true }).extend({
  amountPaise: paiseField.refine((paise) => paise > 0, NO_AMOUNT.message),
  reason: textField(400).optional(),
  /** Returns an advance on this booking, and leaves the party's other credit alone. */
  consignmentId: idField().optional(),
});
export type NewRefund = z.output<typeof newRefundSchema>;

export function postDatedFault(day: Day, today: Day): string | null {
  return day > today
    ? 'A payment cannot be dated after today. Record a post-dated cheque on the day that it clears'
    : null;
}

export const creditUseSchema = z.object({
  id: idField(),
  amountPaise: paiseField.refine((paise) => paise > 0, 'Enter an amount above 0'),
  /** Settles this debit note of the invoice, and not the invoice itself. */
  debitNoteId: idField().optional(),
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

const refundSchema = z.object({
  id: z.string(),
  partyId: z.string(),
  amountPaise: z.int(),
  method: z.enum(PAYMENT_METHODS),
  /** With its reason. */
  reference: z.string(),
  at: z.string(),
  byName: z.string(),
});
export type Refund = z.infer<typeof refundSchema>;

export const paymentCalls = {
  record: defineCall({
    method: 'POST',
    path: '/invoices/:id/payments',
    summary: 'Record a payment on an invoice, with any write-off',
    access: 'staff',
    params: idParams,
    body: settlementSchema,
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
    summary: "Spread one receipt over a party's open bills: those chosen, or the oldest",
    access: 'staff',
    params: idParams,
    body: partyReceiptSchema,
    answer: spreadSchema,
    status: 201,
  }),
  refund: defineCall({
    method: 'POST',
    path: '/parties/:id/refunds',
    summary: 'Record money returned to a party, out of its credit',
    access: 'admin',
    params: idParams,
    body: newRefundSchema,
    answer: refundSchema,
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
    summary: 'Reverse a payment, a receipt, a write-off, a refund or a use of credit',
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
