import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import {
  idField,
  idParams,
  kilogramsField,
  MAX_WEIGHT_KG,
  paiseField,
  requiredText,
  stateCodeField,
  textField,
} from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';

import { RATE_BASES } from './basis';

/** The app keeps all the rates from its city, so that it can quote offline. */
export const MAX_RATES_FROM_A_CITY = 1_000;

export const rateSchema = z.object({
  id: z.string(),
  /** The party whose contract it is. Null for the lane's own rate. */
  partyId: z.string().nullable(),
  partyName: z.string().nullable(),
  fromCity: z.string(),
  toCity: z.string(),
  toStateCode: z.string().nullable(),
  basis: z.enum(RATE_BASES),
  /** Only for full loads. A `per_tonne` rate with none is for any truck. */
  vehicleType: z.string().nullable(),
  ratePaise: z.int(),
  /** The least that a parcel is charged. */
  minimumPaise: z.int(),
  /** The guaranteed weight of a `per_tonne` rate: the least that a load is charged on. */
  minimumKg: z.number().nullable(),
});
export type Rate = z.infer<typeof rateSchema>;

const rateFields = z.object({
  fromCity: requiredText('the origin', 80),
  toCity: requiredText('the destination', 80),
  toStateCode: stateCodeField.nullish(),
  basis: z.enum(RATE_BASES),
  vehicleType: textField(80).nullish(),
  ratePaise: paiseField.min(1, 'Enter a rate above 0'),
  minimumPaise: paiseField,
  minimumKg: kilogramsField(MAX_WEIGHT_KG).nullish(),
  partyId: idField().nullish(),
});

export const rateTermsSchema = rateFields
  .extend({ minimumPaise: paiseField.default(0) })
  .refine(({ basis, vehicleType }) => basis !== 'per_vehicle' || Boolean(vehicleType), {
    path: ['vehicleType'],
    error: 'Enter the vehicle type',
  });
export type RateTerms = z.output<typeof rateTermsSchema>;

export const rateCalls = {
  list: defineCall({
    method: 'GET',
    path: '/rates',
    summary:
      'List the rate card by lane; `q` is part of either city or of a party’s name',
    access: 'staff',
    staleOn: ['rate', 'party'],
    query: searchQuery.extend({ fromCity: textField(80).optional() }),
    answer: pageOf(rateSchema),
  }),
  save: defineCall({
    method: 'PUT',
    path: '/rates/:id',
    summary:
      'Add or replace a rate. A lane has one for parcels and one a vehicle type, and so has each party on it',
    access: 'admin',
    params: idParams,
    body: rateTermsSchema,
    answer: rateSchema,
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/rates/:id',
    summary: 'Change a rate',
    access: 'admin',
    params: idParams,
    body: editOf(rateFields),
    answer: rateSchema,
  }),
  remove: defineCall({
    method: 'DELETE',
    path: '/rates/:id',
    summary: 'Delete a rate',
    access: 'admin',
    params: idParams,
    status: 204,
  }),
};
