import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { emailField, idField, idParams, phoneField, requiredText } from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { isStaff, ROLES } from './roles';

export const memberSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  /** Null until the invited person signs in. */
  userId: z.string().nullable(),
  /** Set once a driver has signed in with a one-time code. */
  codeUserId: z.string().nullable(),
  /** Set for a hired driver who came by the link of this trip. */
  linkTripId: z.string().nullable(),
  /** Only a driver can be without one. */
  email: z.string().nullable(),
  name: z.string(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  branchId: z.string().nullable(),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const newMemberSchema = z.object({
  id: idField(),
  email: emailField.nullish(),
  name: requiredText('a name', 80),
  phone: phoneField.nullish(),
  role: z.enum(ROLES, 'Choose a role'),
  branchId: idField().nullish(),
});
export type NewMember = z.output<typeof newMemberSchema>;

export const STAFF_NEED_EMAIL =
  'Enter an e-mail address. Only a driver can do without one';

export function lacksEmail({ role, email }: Pick<NewMember, 'role' | 'email'>): boolean {
  return isStaff(role) && !email;
}

export const inviteSchema = newMemberSchema.refine((member) => !lacksEmail(member), {
  path: ['email'],
  error: STAFF_NEED_EMAIL,
});

export function hasSignedIn({
  userId,
  codeUserId,
}: Pick<Member, 'userId' | 'codeUserId'>): boolean {
  return Boolean(userId ?? codeUserId);
}

const memberEditSchema = editOf(
  newMemberSchema.omit({ id: true }).extend({ active: z.boolean() })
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
    summary: 'Invite someone by e-mail, or add a driver who has none',
    access: 'admin',
    body: inviteSchema,
    answer: memberSchema,
    status: 201,
  }),
  signInCode: defineCall({
    method: 'POST',
    path: '/members/:id/sign-in-code',
    summary: 'Make a one-time sign-in code for a driver. It ends any earlier one',
    access: 'staff',
    params: idParams,
    answer: z.object({
      code: z.string(),
      /** Opens the app in a browser with the code filled in. */
      url: z.string(),
      expiresAt: z.string(),
    }),
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/members/:id',
    summary:
      'Change or deactivate a member. `email` can only be given to one who has none',
    access: 'admin',
    params: idParams,
    body: memberEditSchema,
    answer: memberSchema,
  }),
};
