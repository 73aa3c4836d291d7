import { z } from 'zod';
import { defineCall } from '../api/call';
import { gstinField } from '../api/fields';
import type { Branch } from './branches';
import type { Company } from './settings';

/** The company as one of its branches invoices: with that branch's GSTIN, if it has its own. */
export interface Issuer extends Company {
  /** Names its series and its returns. It is '' for the company's own, whatever that becomes. */
  branchGstin: string;
}

type Registered = Pick<Branch, 'gstin' | 'invoicePrefix' | 'address' | 'city' | 'phone'>;

export function issuerAt(company: Company, branch: Registered | undefined): Issuer {
  if (!branch?.gstin || !branch.invoicePrefix) return { ...company, branchGstin: '' };
  return {
    ...company,
    branchGstin: branch.gstin,
    gstin: branch.gstin,
    invoicePrefix: branch.invoicePrefix,
    address: branch.address || branch.city,
    phone: branch.phone ?? company.phone,
  };
}

export const gstinQuery = z.object({
  /** One of the company's GSTINs. Left out, it is the company's own. */
  gstin: gstinField.optional(),
});

export const issuerCalls = {
  list: defineCall({
    method: 'GET',
    path: '/gstins',
    summary: "List the company's GSTIN, then those that its branches have or had",
    access: 'staff',
    staleOn: ['company', 'branch'],
    answer: z.object({ items: z.array(z.object({ gstin: z.string() })) }),
  }),
};
