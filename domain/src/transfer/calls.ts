import { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams } from '../api/fields';

export const IMPORT_KINDS = ['parties', 'bookings', 'rates'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const EXPORT_KINDS = [...IMPORT_KINDS, 'invoices', 'payments'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
/** What a workbook may hold once it is unzipped. */
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
/** The rows at fault, and the likely twins, that a preview lists. The rest are only counted. */
export const MAX_LISTED_FAULTS = 1000;

const columnChoicesField = z
  .string()
  .transform((text, context) => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: 'custom', message: 'Write this as JSON' });
    }
  })
  .pipe(z.record(z.string(), z.string().nullable()));

const importQuerySchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  /** With `skip`, a row that is likely to be here already counts as here. */
  twins: z.enum(['add', 'skip']).default('add'),
  /** JSON: for a heading of the file, the template's heading, or null to leave it unread. */
  columns: columnChoicesField.optional(),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

const importPreviewSchema = z.object({
  id: z.string(),
  kind: z.enum(IMPORT_KINDS),
  /** Every row is one of these three: to be added, already here, or at fault. */
  readyCount: z.int(),
  knownCount: z.int(),
  faultyCount: z.int(),
  newPartyCount: z.int(),
  /** The ready rows' charges, or their opening balances. */
  totalPaise: z.int(),
  columns: z.array(z.object({ heading: z.string(), readAs: z.string().nullable() })),
  /** Required columns that are still to be chosen. Without `columns`, these are a refusal. */
  missingColumns: z.array(z.string()),
  /** A workbook's sheets that hold something. Only the first named is read. */
  sheets: z.array(z.string()),
  /** Rows that look like a record which is already here, whether added or skipped. */
  twinCount: z.int(),
  twins: z.array(z.object({ row: z.int(), title: z.string(), likeness: z.string() })),
  /** The numbers of the rows that hold totals, which are left out. */
  totalRows: z.array(z.int()),
  /** The first ready rows, as they were understood. */
  sample: z.array(
    z.object({
      row: z.int(),
      title: z.string(),
      detail: z.string(),
      amountPaise: z.int(),
    })
  ),
  faults: z.array(
    z.object({ row: z.int(), column: z.string(), value: z.string(), message: z.string() })
  ),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const importTallySchema = z.object({
  readyCount: z.int(),
  doneCount: z.int(),
  /** Fewer than are done, if someone else imported the same rows meanwhile. */
  addedCount: z.int(),
});
export type ImportTally = z.infer<typeof importTallySchema>;

export const nextNumberSchema = z.object({
  sequence: z
    .int('Enter a whole number')
    .min(1, 'Enter at least 1')
    .max(9_999_999, 'Enter at most 7 digits'),
});

const numberingSchema = z.object({ sequence: z.int(), number: z.string() });
export type Numbering = z.infer<typeof numberingSchema>;

export const transferCalls = {
  preview: defineCall({
    method: 'POST',
    path: '/imports',
    summary:
      'Read a CSV or .xlsx file, sent as the multipart field `file`, and add nothing yet',
    access: 'admin',
    query: importQuerySchema,
    answer: importPreviewSchema,
  }),
  addNext: defineCall({
    method: 'POST',
    path: '/imports/:id/next',
    summary: "Add a previewed file's next rows. Repeat until `doneCount` is `readyCount`",
    access: 'admin',
    params: idParams,
    answer: importTallySchema,
  }),
  export: defineCall({
    method: 'GET',
    path: '/exports/:kind',
    summary: 'Download all parties, bookings, rates, invoices or payments as CSV',
    access: 'admin',
    params: z.object({ kind: z.enum(EXPORT_KINDS) }),
  }),
  nextNumber: defineCall({
    method: 'GET',
    path: '/branches/:id/next-number',
    summary: "Read the number that a branch's next consignment will get",
    access: 'admin',
    staleOn: ['branch:id', 'consignment'],
    params: idParams,
    answer: numberingSchema,
  }),
  setNextNumber: defineCall({
    method: 'PUT',
    path: '/branches/:id/next-number',
    summary: "Raise a branch's next consignment number",
    access: 'admin',
    params: idParams,
    body: nextNumberSchema,
    answer: numberingSchema,
  }),
};
