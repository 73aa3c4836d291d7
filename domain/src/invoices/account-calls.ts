import { z } from 'zod';
import { defineCall } from '../api/call';
import { dayField, idParams, MAX_PAISE } from '../api/fields';
import { pageOf, pageQuery, searchQuery } from '../api/paging';
import { followUpSchema } from '../customers/follow-up';
import { partySchema } from '../parties/calls';
import { PAYMENT_METHODS } from './record';

export const ENTRY_KIND_LABELS = {
  opening: 'Opening balance',
  invoice: 'Invoice',
  payment: 'Payment',
  advance: 'Advance',
  tds: 'TDS deducted',
  credit_note: 'Credit note',
  debit_note: 'Debit note',
  refund: 'Refund',
  write_off: 'Written off',
  reversal: 'Payment reversed',
  refund_reversal: 'Refund reversed',
  write_off_reversal: 'Write-off reversed',
  transfer: 'Moved between parties',
};
export type StatementKind = keyof typeof ENTRY_KIND_LABELS;

const statementEntrySchema = z.object({
  /** Unique in the statement. */
  key: z.string(),
  kind: z.enum(Object.keys(ENTRY_KIND_LABELS) as StatementKind[]),
  date: z.string(),
  /** The invoice's, the credit note's or, for an advance, the consignment's. */
  number: z.string().nullable(),
  /** A payment's reference, or the reason for a credit note or a reversal. */
  note: z.string(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  /** Null for an advance, and for the opening balance and payments on it. */
  invoiceId: z.string().nullable(),
  consignmentId: z.string().nullable(),
  /** Set while the payment, write-off or refund can still be reversed. */
  paymentId: z.string().nullable(),
  /** Above 0 adds to what the party owes; below 0 settles it. */
  amountPaise: z.int(),
  /** What the party owes after this entry. Below 0 is their credit. */
  balancePaise: z.int(),
});
export type StatementEntry = z.infer<typeof statementEntrySchema>;

const statementQuery = pageQuery.extend({
  from: dayField.optional(),
  to: dayField.optional(),
});
export type StatementQuery = z.output<typeof statementQuery>;

const statementSchema = pageOf(statementEntrySchema).extend({
  /** The balance before the period's first entry, and after its last. */
  broughtForwardPaise: z.int(),
  closingPaise: z.int(),
});
export type Statement = z.infer<typeof statementSchema>;

const ageingSchema = z.object({
  notDuePaise: z.int(),
  days1To30Paise: z.int(),
  days31To60Paise: z.int(),
  days61To90Paise: z.int(),
  over90Paise: z.int(),
  /** The five bands together. */
  outstandingPaise: z.int(),
  /** Paid beyond invoices' totals. It is not taken off the bands. */
  excessPaise: z.int(),
  /** Receipts on consignments that have no invoice yet. */
  advancesPaise: z.int(),
  /** Outstanding, less excess and advances: where the statement ends. */
  balancePaise: z.int(),
});
export type Ageing = z.infer<typeof ageingSchema>;

const partyAgeingSchema = ageingSchema.extend({
  partyId: z.string(),
  partyName: z.string(),
  ...followUpSchema.shape,
});
export type PartyAgeing = z.infer<typeof partyAgeingSchema>;

export const openingBalanceSchema = z.object({
  /** Below 0 for a party who was in credit. 0 clears it. */
  amountPaise: z
    .int('Enter an amount in rupees and paise')
    .min(-MAX_PAISE, 'Enter at most ₹100 crore')
    .max(MAX_PAISE, 'Enter at most ₹100 crore'),
  /** The day on which it was owed. It ages from then. */
  asOf: dayField,
});
export type OpeningBalance = z.output<typeof openingBalanceSchema>;

const partyAccountSchema = ageingSchema.extend({
  party: partySchema,
  /** The excess, and advances on bookings that are cancelled or that another party now pays. */
  refundablePaise: z.int(),
  opening: z.object({ amountPaise: z.int(), asOf: z.string() }).nullable(),
});
export type PartyAccount = z.infer<typeof partyAccountSchema>;

const openBillSchema = z.object({
  id: z.string(),
  /** An invoice's or a debit note's. The opening balance has none. */
  number: z.string().nullable(),
  day: z.string(),
  balancePaise: z.int(),
});
export type OpenBill = z.infer<typeof openBillSchema>;

export const accountCalls = {
  openBills: defineCall({
    method: 'GET',
    path: '/parties/:id/open-bills',
    summary:
      "List a party's unpaid invoices, debit notes and opening balance, oldest first",
    access: 'staff',
    staleOn: ['party:id', 'consignment', 'invoice'],
    params: idParams,
    query: pageQuery,
    answer: pageOf(openBillSchema),
  }),
  read: defineCall({
    method: 'GET',
    path: '/parties/:id/account',
    summary: 'Read what a party owes today, by age',
    access: 'staff',
    staleOn: ['party:id', 'consignment', 'invoice'],
    params: idParams,
    answer: partyAccountSchema,
  }),
  statement: defineCall({
    method: 'GET',
    path: '/parties/:id/statement',
    summary: "List a party's entries with a running balance, oldest first",
    access: 'staff',
    staleOn: ['party:id', 'consignment', 'invoice'],
    params: idParams,
    query: statementQuery,
    answer: statementSchema,
  }),
  setOpening: defineCall({
    method: 'PUT',
    path: '/parties/:id/opening-balance',
    summary: 'Set what a party owed before its first invoice here',
    access: 'admin',
    params: idParams,
    body: openingBalanceSchema,
    answer: partyAccountSchema,
  }),
  ageing: defineCall({
    method: 'GET',
    path: '/ageing',
    summary: 'List what each party owes by age, the largest debt first',
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party'],
    query: searchQuery,
    answer: pageOf(partyAgeingSchema),
  }),
  ageingTotal: defineCall({
    method: 'GET',
    path: '/ageing/total',
    summary: 'Read what all parties owe, by age',
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party'],
    answer: ageingSchema,
  }),
};
