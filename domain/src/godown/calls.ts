import { z } from 'zod';
import { defineCall } from '../api/call';
import { idField, idParams, paiseField, textField } from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { consignmentSchema } from '../bookings/record';
import { branchSchema } from '../company/branches';

const optionalText = z.string().nullable();

const godownSchema = branchSchema.pick({
  id: true,
  name: true,
  city: true,
  stateCode: true,
});
export type Godown = z.infer<typeof godownSchema>;

/** What lies at a branch waits to go on, or to be delivered. */
export const SHELVES = ['onward', 'delivery'] as const;
export type Shelf = (typeof SHELVES)[number];

const totalsSchema = z.object({
  count: z.int(),
  packageCount: z.int(),
  weightKg: z.number(),
  /** What receivers still have to pay, with GST. */
  collectPaise: z.int(),
});
export type StockTotals = z.infer<typeof totalsSchema>;

const comingSchema = totalsSchema.extend({
  tripId: z.string(),
  tripNumber: z.string(),
  vehicleNo: z.string(),
  fromCity: optionalText,
  startedAt: z.string(),
});
export type ComingTruck = z.infer<typeof comingSchema>;

const stockSchema = z.object({
  /** Trucks on the road with goods for this branch, the first to leave first. */
  coming: z.array(comingSchema),
  onward: totalsSchema,
  delivery: totalsSchema,
  /** Open in the whole company, since what one branch lacks may lie in another. */
  shortageCount: z.int(),
});
export type Stock = z.infer<typeof stockSchema>;

const heldSchema = consignmentSchema
  .pick({
    id: true,
    number: true,
    status: true,
    flag: true,
    consigneeName: true,
    destCity: true,
    vehicleNo: true,
    packageCount: true,
    weightKg: true,
  })
  .extend({
    since: z.string(),
    /** Of `packageCount`, those that were short on the way. */
    missingCount: z.int(),
    collectPaise: z.int(),
  });
export type HeldGoods = z.infer<typeof heldSchema>;

export const SHORTAGE_OUTCOMES = ['found', 'delivered', 'claim'] as const;
export type ShortageOutcome = (typeof SHORTAGE_OUTCOMES)[number];

const shortageSchema = z.object({
  id: z.string(),
  consignmentId: z.string(),
  number: z.string(),
  packageCount: z.int(),
  /** The leg on which it happened. */
  tripId: z.string(),
  tripNumber: z.string(),
  vehicleNo: z.string(),
  /** Where it was counted. */
  branchId: optionalText,
  placeName: z.string(),
  at: z.string(),
  /** Less those that have been found since. */
  shortCount: z.int(),
  damagedCount: z.int(),
  /** Null while it is open. */
  outcome: z.enum(SHORTAGE_OUTCOMES).nullable(),
  claimPaise: z.int().nullable(),
});
export type Shortage = z.infer<typeof shortageSchema>;

export const settlementFields = z.object({
  outcome: z.enum(SHORTAGE_OUTCOMES, 'Choose what became of it'),
  /** For `found`: how many. Left out, all. */
  count: z.int('Enter a whole number').min(1, 'Enter at least 1').nullish(),
  /** For `found`, where the whole consignment was missing. Left out, the member's own. */
  branchId: idField('Choose a branch').nullish(),
  /** For `claim`. It is only recorded: a write-off or a refund moves the money. */
  claimPaise: paiseField.nullish(),
  note: textField(400).default(''),
});
export type Settlement = z.output<typeof settlementFields>;

const shortageQuery = searchQuery.omit({ q: true }).extend({
  /** Those counted at this branch. */
  branchId: idField().optional(),
  tripId: idField().optional(),
  consignmentId: idField().optional(),
});
export type ShortageQuery = z.output<typeof shortageQuery>;

const heldQuery = searchQuery.extend({ shelf: z.enum(SHELVES) });
export type HeldQuery = z.output<typeof heldQuery>;

export const godownCalls = {
  list: defineCall({
    method: 'GET',
    path: '/godowns',
    summary: 'Every branch, as a place at which goods can be unloaded',
    access: 'member',
    staleOn: ['branch'],
    answer: z.object({ items: z.array(godownSchema) }),
  }),
  stock: defineCall({
    method: 'GET',
    path: '/godowns/:id',
    summary: 'What is coming to a branch, and the totals of what lies there',
    access: 'staff',
    staleOn: ['consignment', 'trip', 'invoice'],
    params: idParams,
    answer: stockSchema,
  }),
  goods: defineCall({
    method: 'GET',
    path: '/godowns/:id/goods',
    summary: 'What waits at a branch to go on or to be delivered, the longest held first',
    access: 'staff',
    staleOn: ['consignment', 'trip', 'invoice', 'party'],
    params: idParams,
    query: heldQuery,
    answer: pageOf(heldSchema),
  }),
  shortages: defineCall({
    method: 'GET',
    path: '/shortages',
    summary: 'List open shortages and damage, oldest first',
    access: 'staff',
    staleOn: ['consignment'],
    query: shortageQuery,
    answer: pageOf(shortageSchema),
  }),
  settle: defineCall({
    method: 'POST',
    path: '/shortages/:id/settle',
    summary: 'Say that packages were found, delivered later, or settled as a claim',
    access: 'staff',
    params: idParams,
    body: settlementFields.extend({ id: idField() }),
    answer: shortageSchema,
  }),
};
