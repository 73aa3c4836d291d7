import { z } from 'zod';
import { defineCall } from '../api/call';
import {
  idField,
  idParams,
  instantField,
  requiredText,
  stateCodeField,
  textField,
  zonedTimeField,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

const MAX_PINGS_PER_CALL = 1000;

const within = (what: string, min: number, max: number): z.ZodNumber => {
  const message = `${what} must be a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
};

export const pingSchema = z.object({
  id: idField(),
  lat: within('Latitude', -90, 90),
  lng: within('Longitude', -180, 180),
  accuracyM: within('Accuracy', 0, 1_000_000),
  at: zonedTimeField.transform(Date.parse),
});
export type Ping = z.input<typeof pingSchema>;

const pingReceiptSchema = z.object({
  accepted: z.int(),
  duplicates: z.int(),
  rejected: z.array(z.object({ id: z.string().nullable(), reason: z.string() })),
  /** False once the trip has ended or gone to another driver, so the phone can stop. */
  running: z.boolean(),
});
export type PingReceipt = z.infer<typeof pingReceiptSchema>;

export const checkInSchema = z.object({
  id: idField(),
  city: requiredText('a town', 80),
  stateCode: stateCodeField.nullish(),
  at: instantField.optional(),
});
export type CheckIn = z.output<typeof checkInSchema>;

const townCorrectionSchema = z.object({
  /** The time of the posted town, as the trip's journey gives it. */
  at: instantField,
  /** Null removes it. */
  city: checkInSchema.shape.city.nullable(),
  stateCode: checkInSchema.shape.stateCode,
});
export type TownCorrection = z.output<typeof townCorrectionSchema>;

export const townSchema = z.object({
  name: z.string(),
  stateCode: z.string(),
  /** The older or other name that the search matched, such as Bombay. */
  alias: z.string().nullable(),
});
export type TownMatch = z.infer<typeof townSchema>;

export const trackingCalls = {
  sendPings: defineCall({
    method: 'POST',
    path: '/trips/:id/pings',
    summary: 'Upload location pings. Each is judged alone, and a repeat is harmless',
    access: 'member',
    params: idParams,
    body: z.object({
      pings: z
        .array(z.unknown().describe('{id, lat, lng, accuracyM, at}'))
        .max(MAX_PINGS_PER_CALL, 'Send at most 1,000 pings at a time'),
    }),
    answer: pingReceiptSchema,
  }),
  listPings: defineCall({
    method: 'GET',
    path: '/trips/:id/pings',
    summary: "List a trip's pings, oldest fix first",
    access: 'member',
    staleOn: ['trip:id'],
    params: idParams,
    query: pageQuery,
    answer: pageOf(
      z.object({
        id: z.string(),
        tripId: z.string(),
        lat: z.number(),
        lng: z.number(),
        accuracyM: z.number(),
        at: z.string(),
      })
    ),
  }),
  checkIn: defineCall({
    method: 'POST',
    path: '/trips/:id/town',
    summary: 'Say by hand which town a trip is at',
    access: 'member',
    params: idParams,
    body: checkInSchema,
    answer: z.object({ id: z.string(), tripId: z.string(), city: z.string() }),
  }),
  correctTown: defineCall({
    method: 'PUT',
    path: '/trips/:id/town',
    summary: 'Change or remove a town that was posted by hand',
    access: 'staff',
    params: idParams,
    body: townCorrectionSchema,
    status: 204,
  }),
  searchTowns: defineCall({
    method: 'GET',
    path: '/towns',
    summary: 'Find Indian towns by name or former name, the best known first',
    access: 'user',
    staleOn: [],
    query: z.object({
      q: textField(100).optional(),
      limit: z.coerce.number<number>().int().min(1).max(100).default(20),
    }),
    answer: pageOf(townSchema),
  }),
};
