import { z } from 'zod';
import { defineCall } from '../api/call';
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
  cdnr: 'Credit notes, registered',
  cdnur: 'Credit notes, unregistered',
  exemp: 'Exempt freight',
  'hsn-b2b': 'SAC summary, registered',
  'hsn-b2c': 'SAC summary, unregistered',
  docs: 'Documents issued',
  register: 'Sales register',
};

export function monthFileName(month: string, file: MonthFile): string {
  return file === 'register'
    ? `sales-register-${month}.csv`
    : `gstr1-${month}-${file}.csv`;
}

const monthParams = z.object({
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'A month reads like 2027-01'),
});

const monthSummarySchema = z.object({
  invoiceCount: z.int(),
  voidCount: z.int(),
  creditNoteCount: z.int(),
  /** These are net of credit notes, and leave out void invoices. */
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
    answer: monthSummarySchema,
  }),
  file: defineCall({
    method: 'GET',
    path: '/month-end/:month/:file',
    summary: "Download one of a month's GSTR-1 files, or its sales register, as CSV",
    access: 'staff',
    params: monthParams.extend({ file: z.enum(MONTH_FILES) }),
  }),
};
