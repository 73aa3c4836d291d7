import { z } from 'zod';
import { defineCall } from '../api/call';
import { dayField, idField, idParams, paiseField, reasonField } from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { gstinQuery } from '../company/issuers';
import { TAX_TREATMENTS } from '../company/settings';
import { MAX_SEQUENCE } from './number';
import { invoiceDetailSchema, invoicePreviewSchema, invoiceSchema } from './record';
import { INVOICE_STATUSES, MAX_INVOICE_LINES } from './status';

export const newInvoiceSchema = z.object({
  id: idField(),
  partyId: idField('Choose who pays'),
  consignmentIds: z
    .array(idField())
    .min(1, 'Choose a consignment')
    .max(MAX_INVOICE_LINES, `An invoice holds at most ${MAX_INVOICE_LINES} consignments`),
  /** Left out, it follows the party, or else the company. */
  treatment: z.enum(TAX_TREATMENTS).nullish(),
  draft: z.boolean().default(false),
  /** Left out, it is today. A draft is dated when it is issued. */
  issuedAt: dayField.optional(),
});
export type NewInvoice = z.output<typeof newInvoiceSchema>;

const previewRequestSchema = newInvoiceSchema
  .pick({ consignmentIds: true, treatment: true, issuedAt: true })
  .extend({
    /** Left out, it is whoever owes the freight. */
    partyId: idField().nullish(),
  });
export type PreviewRequest = z.output<typeof previewRequestSchema>;

const invoiceQuery = searchQuery.extend({
  /** `unpaid` is issued or part paid, and `overdue` is unpaid past its due date. */
  status: z.enum([...INVOICE_STATUSES, 'unpaid', 'overdue']).optional(),
  partyId: idField().optional(),
  /** By date of issue, both days included. */
  from: dayField.optional(),
  to: dayField.optional(),
});
export type InvoiceQuery = z.output<typeof invoiceQuery>;

const invoiceSummarySchema = z.object({
  /** These two include opening balances, as ageing does. */
  outstandingPaise: z.int(),
  overduePaise: z.int(),
  invoicedThisMonthPaise: z.int(),
  collectedThisMonthPaise: z.int(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const newNoteSchema = z.object({
  id: idField(),
  /** The taxable value to take off or to add. The invoice's tax is added to it. */
  subtotalPaise: paiseField.min(1, 'Enter an amount above 0'),
  reason: reasonField,
});
export type NewNote = z.output<typeof newNoteSchema>;

const newCreditNoteSchema = newNoteSchema.extend({
  /** Credits this debit note of the invoice, and not the invoice itself. */
  debitNoteId: idField().optional(),
});
export type NewCreditNote = z.output<typeof newCreditNoteSchema>;

export const voidingSchema = z.object({
  reason: reasonField,
  /** Strikes an earlier month's invoice out of that month, in place of a credit note today. */
  outright: z.boolean().optional(),
});
export type Voiding = z.output<typeof voidingSchema>;

export const nextNumberSchema = z.object({
  nextSequence: z
    .int('Enter a whole number')
    .min(1, 'Enter 1 or more')
    .max(MAX_SEQUENCE, 'Use at most 7 digits'),
});

const seriesSchema = z.object({ nextSequence: z.int(), nextNumber: z.string() });
export type InvoiceSeries = z.infer<typeof seriesSchema>;

export const invoiceCalls = {
  list: defineCall({
    method: 'GET',
    path: '/invoices',
    summary:
      "List invoices, newest first; `q` is its number, a note's or an LR's, or part of a party's name",
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party', 'company'],
    query: invoiceQuery,
    answer: pageOf(invoiceSchema),
  }),
  summary: defineCall({
    method: 'GET',
    path: '/invoices/summary',
    summary: 'Read what is owed, and what this month has invoiced and collected',
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party', 'company'],
    answer: invoiceSummarySchema,
  }),
  read: defineCall({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read an invoice with all that it prints, its payments and its credit notes',
    access: 'staff',
    staleOn: ['invoice', 'consignment', 'party', 'company', 'branch'],
    params: idParams,
    answer: invoiceDetailSchema,
  }),
  preview: defineCall({
    method: 'POST',
    path: '/invoices/preview',
    summary: 'Work out an invoice and the reason for its tax, saving nothing',
    access: 'staff',
    body: previewRequestSchema,
    answer: invoicePreviewSchema,
  }),
  create: defineCall({
    method: 'POST',
    path: '/invoices',
    summary: 'Issue an invoice, or save it as a draft',
    access: 'staff',
    body: newInvoiceSchema,
    answer: invoiceDetailSchema,
    status: 201,
  }),
  issue: defineCall({
    method: 'POST',
    path: '/invoices/:id/issue',
    summary: 'Issue a draft',
    access: 'staff',
    params: idParams,
    body: z.object({
      /** The total that the user saw. If the draft has changed since, it is not issued. */
      totalPaise: z.int().optional(),
      issuedAt: dayField.optional(),
    }),
    answer: invoiceDetailSchema,
  }),
  discard: defineCall({
    method: 'DELETE',
    path: '/invoices/:id',
    summary: 'Discard a draft and free its consignments',
    access: 'staff',
    params: idParams,
    status: 204,
  }),
  void: defineCall({
    method: 'POST',
    path: '/invoices/:id/void',
    summary:
      "Void an invoice and free its consignments; an earlier month's, by a credit note",
    access: 'admin',
    params: idParams,
    body: voidingSchema,
    answer: invoiceDetailSchema,
  }),
  credit: defineCall({
    method: 'POST',
    path: '/invoices/:id/credit-notes',
    summary: 'Issue a credit note against an invoice',
    access: 'admin',
    params: idParams,
    body: newCreditNoteSchema,
    answer: invoiceDetailSchema,
    status: 201,
  }),
  debit: defineCall({
    method: 'POST',
    path: '/invoices/:id/debit-notes',
    summary: 'Issue a debit note for what an invoice billed short',
    access: 'staff',
    params: idParams,
    body: newNoteSchema,
    answer: invoiceDetailSchema,
    status: 201,
  }),
  paymentLink: defineCall({
    method: 'POST',
    path: '/invoices/:id/payment-link',
    summary: "Get the address of an invoice's payment page, and a message to send it in",
    access: 'staff',
    params: idParams,
    answer: z.object({ url: z.string(), message: z.string() }),
  }),
  series: defineCall({
    method: 'GET',
    path: '/invoices/series',
    summary: "Read this financial year's next invoice number",
    access: 'staff',
    staleOn: ['invoice', 'company', 'branch'],
    query: gstinQuery,
    answer: seriesSchema,
  }),
  setSeries: defineCall({
    method: 'PUT',
    path: '/invoices/series',
    summary: "Move this financial year's next invoice number upwards",
    access: 'admin',
    query: gstinQuery,
    body: nextNumberSchema,
    answer: seriesSchema,
  }),
};
