import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { idParams, textField } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { gstinQuery } from '../company/issuers';
import { monthParams, monthTag } from '../invoices/month-end-calls';

export const accountantFileCalls = {
  gstr1: defineCall({
    method: 'GET',
    path: '/month-end/:month/gstr1.json',
    summary: "Download a month's GSTR-1 as the JSON that the GST portal takes",
    access: 'staff',
    params: monthParams,
    query: gstinQuery,
  }),
  tally: defineCall({
    method: 'GET',
    path: '/month-end/:month/tally.xml',
    summary: "Download a month's ledgers and vouchers as XML for Tally",
    access: 'staff',
    params: monthParams,
    query: gstinQuery,
  }),
};
export type AccountantFile = keyof typeof accountantFileCalls;

export function accountantFileLabel(
  file: AccountantFile,
  month: string,
  gstin: string | undefined
): { name: string; mimeType: string } {
  const ending = file === 'gstr1' ? 'json' : 'xml';
  return {
    name: `${file}-${monthTag(month, gstin)}.${ending}`,
    mimeType: `application/${ending}`,
  };
}

/** Empty, the ledger has its usual name. */
export const ledgerNameSchema = z.object({ name: textField(100) });

const ledgerSchema = z.object({ name: z.string(), usualName: z.string() });
export type TallyLedger = z.infer<typeof ledgerSchema>;

const accountLedgerSchema = ledgerSchema.extend({
  account: z.string(),
  group: z.string(),
});
export type AccountLedger = z.infer<typeof accountLedgerSchema>;

export const tallyCalls = {
  ledgers: defineCall({
    method: 'GET',
    path: '/tally/ledgers',
    summary: 'List the name that each account has in the Tally file',
    access: 'staff',
    staleOn: ['company'],
    answer: z.object({ items: z.array(accountLedgerSchema) }),
  }),
  nameLedger: defineCall({
    method: 'PATCH',
    path: '/tally/ledgers/:account',
    summary: "Set an account's name in the Tally file",
    access: 'staff',
    params: z.object({ account: textField(40) }),
    body: editOf(ledgerNameSchema),
    answer: accountLedgerSchema,
  }),
  partyLedger: defineCall({
    method: 'GET',
    path: '/parties/:id/tally-ledger',
    summary: "Read a party's name in the Tally file",
    access: 'staff',
    staleOn: ['party'],
    params: idParams,
    answer: ledgerSchema,
  }),
  namePartyLedger: defineCall({
    method: 'PATCH',
    path: '/parties/:id/tally-ledger',
    summary: "Set a party's name in the Tally file",
    access: 'staff',
    params: idParams,
    body: editOf(ledgerNameSchema),
    answer: ledgerSchema,
  }),
};

export const QUARTERS = ['Apr–Jun', 'Jul–Sep', 'Oct–Dec', 'Jan–Mar'] as const;

const yearParams = z.object({
  year: z.coerce
    .number<number>('Enter the year in which the financial year began')
    .int()
    .min(2000)
    .max(2098),
});

const deductedSchema = z.object({
  /** From April. */
  quartersPaise: z.array(z.int()),
  tdsPaise: z.int(),
});
export type Deducted = z.infer<typeof deductedSchema>;

const partyTdsSchema = deductedSchema.extend({
  partyId: z.string(),
  partyName: z.string(),
  gstin: z.string().nullable(),
});
export type PartyTds = z.infer<typeof partyTdsSchema>;

const registerSchema = pageOf(partyTdsSchema).extend({ total: deductedSchema });
export type TdsRegister = z.infer<typeof registerSchema>;

export const tdsCalls = {
  register: defineCall({
    method: 'GET',
    path: '/tds/:year',
    summary: 'List the TDS that each party deducted in a financial year, by quarter',
    access: 'staff',
    staleOn: ['invoice', 'consignment', 'party'],
    params: yearParams,
    query: pageQuery,
    answer: registerSchema,
  }),
  file: defineCall({
    method: 'GET',
    path: '/tds/:year/register.csv',
    summary: 'Download each deduction of a financial year as CSV',
    access: 'staff',
    params: yearParams,
  }),
};
