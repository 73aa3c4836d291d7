import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { emailField, idField } from '../api/fields';
import { branchSchema } from '../company/branches';
import { memberSchema, newMemberSchema } from '../company/members';
import { ROLES } from '../company/roles';
import { companySchema } from '../company/settings';
import { faultText } from '../language/translate';

const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const CODE_DIGITS = { short: 6, long: 20, driver: 16 };

export const signInCodeField = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^(\d{6}|\d{20})$/, faultText('Enter the whole code from the mail'));

export const driverCodeField = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{16}$/, faultText('Enter all 16 digits of the code'));

/** `1234 5678 9012 3456`. */
export function groupCode(code: string): string {
  return code.match(/.{1,4}/g)?.join(' ') ?? '';
}

const signedInSchema = tokensSchema.extend({
  member: memberSchema.nullable(),
  /** This sign-in accepted the person's one invite. */
  joined: z.boolean(),
});

const refreshTokenBody = z.object({ refreshToken: z.string().max(200) });

const inviteSchema = z.object({
  memberId: z.string(),
  companyName: z.string(),
  role: z.enum(ROLES),
});
export type Invite = z.infer<typeof inviteSchema>;

export const meSchema = z.object({
  user: z.object({ id: z.string(), email: z.string().nullable() }),
  member: memberSchema.nullable(),
  company: companySchema.nullable(),
  /** The member's own branch, or else the company's first. */
  branch: branchSchema.nullable(),
  /** Open invites, for someone who has no company. */
  invites: z.array(inviteSchema),
  /** For someone who has no company, the names of those that deactivated them. */
  deactivatedBy: z.array(z.string()).optional(),
  /** The base of tracking and payment links. */
  publicUrl: z.string(),
  /** Who can open it: the server's own computer, its network, or anyone. */
  publicReach: z.enum(['loopback', 'private', 'public']),
});
export type Me = z.infer<typeof meSchema>;

export const authCalls = {
  start: defineCall({
    method: 'POST',
    path: '/auth/start',
    summary: 'Mail a one-time sign-in code',
    access: 'public',
    body: z.object({ email: emailField }),
    answer: z.object({
      /** `outbox` where no mail server is set, and the code is in the server's terminal. */
      sentTo: z.enum(['email', 'outbox']),
    }),
    status: 202,
  }),
  verify: defineCall({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: z.object({ email: emailField, code: signInCodeField }),
    answer: signedInSchema,
  }),
  redeem: defineCall({
    method: 'POST',
    path: '/auth/redeem',
    summary:
      'Exchange a driver’s one-time code for tokens. It signs out his earlier code’s device',
    access: 'public',
    body: z.object({ code: driverCodeField }),
    answer: signedInSchema.extend({ member: memberSchema }),
  }),
  refresh: defineCall({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenBody,
    answer: tokensSchema,
  }),
  revoke: defineCall({
    method: 'POST',
    path: '/auth/revoke',
    summary:
      "End a refresh token's session, also after its token has expired, or a hired driver's link",
    access: 'public',
    body: refreshTokenBody,
    status: 204,
  }),
  signOut: defineCall({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    status: 204,
  }),
};

export const ownDetailsSchema = newMemberSchema.pick({ name: true, phone: true });

export const meCalls = {
  read: defineCall({
    method: 'GET',
    path: '/me',
    summary: 'Who is signed in, and their company',
    access: 'user',
    staleOn: ['company', 'member', 'branch'],
    answer: meSchema,
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/me',
    summary: "Change one's own name or phone",
    access: 'member',
    body: editOf(ownDetailsSchema),
    answer: memberSchema,
  }),
  join: defineCall({
    method: 'POST',
    path: '/me/join',
    summary: 'Accept one of several invites',
    access: 'user',
    body: z.object({ memberId: idField() }),
    answer: meSchema,
  }),
  leave: defineCall({
    method: 'POST',
    path: '/me/leave',
    summary: 'Leave the company',
    access: 'member',
    status: 204,
  }),
};
