import { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams } from '../api/fields';

export const IMPORT_KINDS = ['parties', 'bookings'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const EXPORT_KINDS = [...IMPORT_KINDS, 'invoices', 'payments'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
/** The rows at fault that a preview lists. The rest are only counted. */
export const MAX_LISTED_FAULTS = 1000;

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
    summary: 'Read a CSV file, sent as the multipart field `file`, and add nothing yet',
    access: 'admin',
    query: z.object({ kind: z.enum(IMPORT_KINDS) }),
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
    summary: 'Download all parties, bookings, invoices or payments as CSV',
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
