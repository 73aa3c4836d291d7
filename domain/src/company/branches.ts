import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import {
  idField,
  idParams,
  phoneField,
  requiredText,
  stateCodeField,
  textField,
} from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { companySettingsSchema } from './settings';

export const branchSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  code: z.string(),
  city: z.string(),
  stateCode: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  /** Both are null for a branch that works under the company's GSTIN. */
  gstin: z.string().nullable(),
  invoicePrefix: z.string().nullable(),
});
export type Branch = z.infer<typeof branchSchema>;

export const newBranchSchema = z.object({
  id: idField(),
  name: requiredText('the branch name', 80),
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2,5}$/, 'Use 2 to 5 letters, like PUN'),
  /** The branch's name, if left out. */
  city: textField(80).optional(),
  /** If left out, its city's. For a city that is in no list, the company's. */
  stateCode: stateCodeField.nullish(),
  /** These print on the lorry receipt of goods that go to this branch. */
  address: textField(200).optional(),
  phone: phoneField.nullish(),
  /** Its own, for another state. Its lorry receipts and invoices carry it. */
  gstin: companySettingsSchema.shape.gstin.nullish(),
  /** Needed with a GSTIN that no other branch has. Branches with one GSTIN share it. */
  invoicePrefix: companySettingsSchema.shape.invoicePrefix.nullish(),
});
export type NewBranch = z.output<typeof newBranchSchema>;

const branchEditSchema = editOf(
  newBranchSchema.omit({ id: true }).extend({ city: requiredText('the city', 80) })
);
export type BranchEdit = z.output<typeof branchEditSchema>;

const misplacedBranchSchema = branchSchema.extend({ cityStateCode: z.string() });
export type MisplacedBranch = z.infer<typeof misplacedBranchSchema>;

export const branchCalls = {
  list: defineCall({
    method: 'GET',
    path: '/branches',
    summary: 'List branches by name',
    access: 'staff',
    staleOn: ['branch'],
    query: searchQuery,
    answer: pageOf(branchSchema),
  }),
  misplaced: defineCall({
    method: 'GET',
    path: '/branches/misplaced',
    summary:
      'Branches stored in another state than their city’s, until their state is saved',
    access: 'admin',
    staleOn: ['branch'],
    answer: z.object({ items: z.array(misplacedBranchSchema) }),
  }),
  read: defineCall({
    method: 'GET',
    path: '/branches/:id',
    summary: 'One branch',
    access: 'staff',
    staleOn: ['branch:id'],
    params: idParams,
    answer: branchSchema,
  }),
  create: defineCall({
    method: 'POST',
    path: '/branches',
    summary: 'Add a branch',
    access: 'admin',
    body: newBranchSchema,
    answer: branchSchema,
    status: 201,
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Change a branch. Its code is frozen once it has a booking',
    access: 'admin',
    params: idParams,
    body: branchEditSchema,
    answer: branchSchema,
  }),
};
