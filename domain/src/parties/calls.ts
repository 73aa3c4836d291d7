import { z } from 'zod';
import { defineCall } from '../api/call';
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
});
export type Party = z.infer<typeof partySchema>;

export const newPartySchema = z.object({
  id: idField(),
  name: requiredText('a name', 120),
  phone: phoneField,
  gstin: gstinField.nullish(),
  address: textField(400),
  city: requiredText('the city', 80),
  stateCode: stateCodeField.nullish(),
  taxTreatment: z.enum(TAX_TREATMENTS).nullish(),
});
export type NewParty = z.output<typeof newPartySchema>;

const partyEditSchema = newPartySchema.omit({ id: true }).partial();
export type PartyEdit = z.output<typeof partyEditSchema>;

export const partyCalls = {
  list: defineCall({
    method: 'GET',
    path: '/parties',
    summary: 'List parties by name; `q` is part of a name or a phone number',
    access: 'staff',
    query: searchQuery,
    answer: pageOf(partySchema),
  }),
  read: defineCall({
    method: 'GET',
    path: '/parties/:id',
    summary: 'Read a party',
    access: 'staff',
    params: idParams,
    answer: partySchema,
  }),
  create: defineCall({
    method: 'POST',
    path: '/parties',
    summary: 'Add a party',
    access: 'staff',
    body: newPartySchema,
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
