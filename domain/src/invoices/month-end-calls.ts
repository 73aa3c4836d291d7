import { z } from 'zod';
import { defineCall } from '../api/call';
import { textField } from '../api/fields';
import { gstinQuery } from '../company/issuers';
import { amountsShape } from './record';

export const MONTH_FILES = [
  'b2b',
  'b2cl',
  'b2cs',
  'cdnr',
  'cdnur',
  'exemp',
  'hsn-b2b',
  'hsn-b2c',
  'docs',
  'register',
] as const;
export type MonthFile = (typeof MONTH_FILES)[number];

export const MONTH_FILE_LABELS: Record<MonthFile, string> = {
  b2b: 'Invoices to registered parties',
  b2cl: 'Large inter-state invoices, unregistered',
  b2cs: 'Other invoices, unregistered',
  cdnr: 'Credit and debit notes, registered',
  cdnur: 'Credit and debit notes, unregistered',
  exemp: 'Exempt freight',
  'hsn-b2b': 'SAC summary, registered',
  'hsn-b2c': 'SAC summary, unregistered',
  docs: 'Documents issued',
  register: 'Sales register',
};

/** For the names of files, so that those of two GSTINs are not mixed up. */
export function monthTag(month: string, gstin: string | undefined): string {
  return gstin ? `${gstin}-${month}` : month;
}

export function monthFileName(month: string, file: MonthFile, gstin?: string): string {
  const tag = monthTag(month, gstin);
  return file === 'register' ? `sales-register-${tag}.csv` : `gstr1-${tag}-${file}.csv`;
}

export const monthParams = z.object({
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'A month reads like 2027-01'),
});

const filingChangeSchema = z
  .object({ filed: z.boolean(), reason: textField(400).optional() })
  .refine(({ filed, reason }) => filed || Boolean(reason), {
    path: ['reason'],
    message: 'Enter why it is reopened',
  });
export type FilingChange = z.output<typeof filingChangeSchema>;

const filingSchema = z.object({
  gstin: z.string(),
  filed: z.boolean(),
  /** Each time that it was marked as filed or reopened, oldest first. */
  filings: z.array(
    z.object({
      filed: z.boolean(),
      reason: z.string(),
      byName: z.string(),
      at: z.string(),
    })
  ),
});
export type Filing = z.infer<typeof filingSchema>;

const monthSummarySchema = filingSchema.extend({
  invoiceCount: z.int(),
  voidCount: z.int(),
  creditNoteCount: z.int(),
  debitNoteCount: z.int(),
  /** These are net of notes, and leave out invoices that were voided outright. */
  ...amountsShape,
  files: z.array(z.object({ file: z.enum(MONTH_FILES), rowCount: z.int() })),
  /** What the accountant should look at before filing. */
  warnings: z.array(z.string()),
});
export type MonthSummary = z.infer<typeof monthSummarySchema>;

export const monthEndCalls = {
  summary: defineCall({
    method: 'GET',
    path: '/month-end/:month',
    summary: "Read a month's sales and tax, and how many rows each of its files has",
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party', 'company'],
    params: monthParams,
    query: gstinQuery,
    answer: monthSummarySchema,
  }),
  setFiled: defineCall({
    method: 'PUT',
    path: '/month-end/:month/filed',
    summary:
      'Mark a past month as filed, which fixes its files, or reopen it with a reason',
    access: 'admin',
    params: monthParams,
    query: gstinQuery,
    body: filingChangeSchema,
    answer: filingSchema,
  }),
  file: defineCall({
    method: 'GET',
    path: '/month-end/:month/:file',
    summary: "Download one of a month's GSTR-1 files, or its sales register, as CSV",
    access: 'staff',
    params: monthParams.extend({ file: z.enum(MONTH_FILES) }),
    query: gstinQuery,
  }),
};
