import { z } from 'zod';
import { defineCall } from '../api/call';
import {
  idField,
  idParams,
  requiredText,
  stateCodeField,
  textField,
} from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';

export const branchSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  code: z.string(),
  city: z.string(),
  stateCode: z.string(),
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
  /** The company's state, if left out. */
  stateCode: stateCodeField.optional(),
});
export type NewBranch = z.output<typeof newBranchSchema>;

const branchEditSchema = newBranchSchema
  .omit({ id: true })
  .extend({ city: requiredText('the city', 80) })
  .partial();
export type BranchEdit = z.output<typeof branchEditSchema>;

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
