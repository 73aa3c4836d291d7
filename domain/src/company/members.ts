import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { emailField, idField, idParams, phoneField, requiredText } from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { ROLES } from './roles';

export const memberSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  /** Null until the invited person signs in. */
  userId: z.string().nullable(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  branchId: z.string().nullable(),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const newMemberSchema = z.object({
  id: idField(),
  email: emailField,
  name: requiredText('a name', 80),
  phone: phoneField.nullish(),
  role: z.enum(ROLES, 'Choose a role'),
  branchId: idField().nullish(),
});
export type NewMember = z.output<typeof newMemberSchema>;

const memberEditSchema = editOf(
  newMemberSchema.omit({ id: true, email: true }).extend({ active: z.boolean() })
);
export type MemberEdit = z.output<typeof memberEditSchema>;

const memberQuery = searchQuery.extend({ active: z.enum(['true', 'false']).optional() });
export type MemberQuery = z.output<typeof memberQuery>;

export const memberCalls = {
  list: defineCall({
    method: 'GET',
    path: '/members',
    summary: 'List staff and drivers by name',
    access: 'staff',
    staleOn: ['member'],
    query: memberQuery,
    answer: pageOf(memberSchema),
  }),
  invite: defineCall({
    method: 'POST',
    path: '/members',
    summary: 'Invite someone by e-mail',
    access: 'admin',
    body: newMemberSchema,
    answer: memberSchema,
    status: 201,
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change or deactivate a member',
    access: 'admin',
    params: idParams,
    body: memberEditSchema,
    answer: memberSchema,
  }),
};
