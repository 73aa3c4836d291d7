import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import {
  gstinField,
  idField,
  idParams,
  phoneField,
  requiredText,
  stateCodeField,
  textField,
} from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { TAX_TREATMENTS } from '../company/settings';

export const PARTY_KINDS = ['business', 'person'] as const;
export type PartyKind = (typeof PARTY_KINDS)[number];

export const PARTY_KIND_LABELS: Record<PartyKind, string> = {
  business: 'Business',
  person: 'Private person',
};

export const partySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  phone: z.string(),
  gstin: z.string().nullable(),
  address: z.string(),
  city: z.string(),
  stateCode: z.string().nullable(),
  /** Null follows the company's default. */
  taxTreatment: z.enum(TAX_TREATMENTS).nullable(),
  /** It matters only without a GSTIN. Null until someone says, and taxed as a business meanwhile. */
  kind: z.enum(PARTY_KINDS).nullable(),
});
export type Party = z.infer<typeof partySchema>;

export const newPartySchema = z.object({
  id: idField(),
  name: requiredText('a name', 120),
  phone: phoneField,
  gstin: gstinField.nullish(),
  address: textField(400),
  city: requiredText('the city', 80),
  /** The address's state: its city's, if left out. The GSTIN's decides only tax. */
  stateCode: stateCodeField.nullish(),
  taxTreatment: z.enum(TAX_TREATMENTS).nullish(),
  /** Left out, a business. With null, the app asks when the party first pays. */
  kind: z.enum(PARTY_KINDS).nullish(),
});
export type NewParty = z.output<typeof newPartySchema>;

const partyToAddSchema = newPartySchema.extend({
  /**
   * If it is surely a saved party other than these, that one is answered and none is added.
   * A booking may still name it by this id.
   */
  unlessSaved: z.object({ except: z.array(idField()).max(20) }).optional(),
});
export type PartyToAdd = z.output<typeof partyToAddSchema>;

const partyEditSchema = editOf(newPartySchema.omit({ id: true }));
export type PartyEdit = z.output<typeof partyEditSchema>;

const recentPartiesQuery = z.object({
  /** Which end of those bookings. Left out, both. */
  side: z.enum(['consignor', 'consignee']).optional(),
  /** Only the bookings of this consignor. */
  consignorId: idField().optional(),
  /** Only the bookings made at this branch. */
  branchId: idField().optional(),
  limit: z.coerce.number<number>().int().min(1).max(300).default(8),
});
export type RecentPartiesQuery = z.output<typeof recentPartiesQuery>;

export const partyCalls = {
  list: defineCall({
    method: 'GET',
    path: '/parties',
    summary: 'List parties by name; `q` is part of a name or a phone number',
    access: 'staff',
    staleOn: ['party'],
    query: searchQuery,
    answer: pageOf(partySchema),
  }),
  recent: defineCall({
    method: 'GET',
    path: '/parties/recent',
    summary: 'List the parties of the newest 1,000 bookings, the latest first',
    access: 'staff',
    staleOn: ['party', 'consignment'],
    query: recentPartiesQuery,
    answer: z.object({ items: z.array(partySchema) }),
  }),
  alike: defineCall({
    method: 'GET',
    path: '/parties/alike',
    summary: 'List up to 20 parties with this name, phone or GSTIN, the most alike first',
    access: 'staff',
    staleOn: ['party'],
    query: z.object({
      name: textField(120).default(''),
      phone: textField(30).default(''),
      gstin: textField(30).default(''),
    }),
    answer: z.object({ items: z.array(partySchema) }),
  }),
  read: defineCall({
    method: 'GET',
    path: '/parties/:id',
    summary: 'Read a party',
    access: 'staff',
    staleOn: ['party:id'],
    params: idParams,
    answer: partySchema,
  }),
  create: defineCall({
    method: 'POST',
    path: '/parties',
    summary: 'Add a party',
    access: 'staff',
    body: partyToAddSchema,
    answer: partySchema,
    status: 201,
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/parties/:id',
    summary: 'Change a party',
    access: 'staff',
    params: idParams,
    body: partyEditSchema,
    answer: partySchema,
  }),
  remove: defineCall({
    method: 'DELETE',
    path: '/parties/:id',
    summary: 'Delete a party that has no consignments',
    access: 'staff',
    params: idParams,
    status: 204,
  }),
};
