import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import {
  dayField,
  idField,
  idParams,
  paiseField,
  reasonField,
  textField,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { PAYMENT_METHODS } from '../invoices/record';
import { HIRE_ITEM_KINDS, HIRE_KINDS, isPaidOut, needsReason } from './kinds';

const amountField = paiseField.refine((paise) => paise > 0, 'Enter an amount above 0');

export const hireFields = z.object({
  ownerId: idField('Choose the truck’s owner'),
  hirePaise: amountField,
});
const hireTermsSchema = editOf(hireFields).extend(hireFields.shape);
export type HireTerms = z.output<typeof hireTermsSchema>;

export const newHireItemSchema = z
  .object({
    id: idField(),
    kind: z.enum(HIRE_ITEM_KINDS),
    amountPaise: amountField,
    /** The reason for an addition or a deduction, and otherwise any reference. */
    note: textField(400).default(''),
    /** For an advance or a payment. */
    method: z.enum(PAYMENT_METHODS).exclude(['link']).optional(),
    /** The branch that paid. Left out, it is the member's own, or the company's first. */
    branchId: idField().optional(),
  })
  .refine(({ kind, note }) => !needsReason(kind) || note !== '', {
    path: ['note'],
    message: 'Enter a reason',
  })
  .refine(({ kind, method }) => !isPaidOut(kind) || method !== undefined, {
    path: ['method'],
    message: 'Choose how it was paid',
  });
export type NewHireItem = z.output<typeof newHireItemSchema>;

const hireLineSchema = z.object({
  id: z.string(),
  /** For a reversal, that of the entry which it undoes. */
  kind: z.enum(HIRE_KINDS),
  isReversal: z.boolean(),
  isReversed: z.boolean(),
  day: z.string(),
  /** Above 0, it adds to what we owe. */
  owedPaise: z.int(),
  note: z.string(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  branchName: z.string().nullable(),
  byName: z.string().nullable(),
  ownerId: z.string(),
  tripId: z.string(),
  tripNumber: z.string(),
  vehicleNo: z.string(),
});
export type HireLine = z.infer<typeof hireLineSchema>;

/** Goods that the truck left at a godown, or gave to another, need no POD from it. */
const podCountSchema = z.object({ podsDue: z.int(), podsBack: z.int() });
export type PodCount = z.infer<typeof podCountSchema>;

const ownerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  city: z.string(),
  stateCode: z.string().nullable(),
  gstin: z.string().nullable(),
});
export type Owner = z.infer<typeof ownerSchema>;

const hireSchema = podCountSchema.extend({
  owner: ownerSchema,
  /** As agreed, without additions and deductions. */
  hirePaise: z.int(),
  /** What we still owe for this trip. Below 0, the owner was overpaid. */
  balancePaise: z.int(),
});
export type Hire = z.infer<typeof hireSchema>;

/** All before GST. */
const resultSchema = z.object({
  /** Its share of each consignment's charges. */
  freightPaise: z.int(),
  /** With additions and deductions. */
  hireCostPaise: z.int(),
  expensesPaise: z.int(),
  costPaise: z.int(),
  profitPaise: z.int(),
});
export type TripResult = z.infer<typeof resultSchema>;

const tripAccountSchema = resultSchema.extend({
  hire: hireSchema.nullable(),
  /** Oldest first, with those that were reversed. */
  hireLines: z.array(hireLineSchema),
});
export type TripAccount = z.infer<typeof tripAccountSchema>;

const openHireSchema = podCountSchema.extend({
  tripId: z.string(),
  tripNumber: z.string(),
  vehicleNo: z.string(),
  day: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  balancePaise: z.int(),
  /** On all of this owner's trips. */
  ownerBalancePaise: z.int(),
});
export type OpenHire = z.infer<typeof openHireSchema>;

const openHiresSchema = pageOf(openHireSchema).extend({ totalPaise: z.int() });
export type OpenHires = z.infer<typeof openHiresSchema>;

const periodFields = z.object({ from: dayField, to: dayField });
const isInOrder = ({ from, to }: { from?: string; to?: string }): boolean =>
  !from || !to || from <= to;
const OUT_OF_ORDER = { path: ['to'], error: 'The last day cannot be before the first' };

const ownerStatementSchema = z.object({
  owner: ownerSchema,
  broughtForwardPaise: z.int(),
  /** Oldest first, each with what we owed after it. */
  lines: z.array(hireLineSchema.extend({ balancePaise: z.int() })),
  closingPaise: z.int(),
});
export type OwnerStatement = z.infer<typeof ownerStatementSchema>;

const tripsResultSchema = resultSchema.extend({ tripCount: z.int() });
const vehicleResultsSchema = z.object({
  /** By vehicle number. */
  vehicles: z.array(tripsResultSchema.extend({ vehicleNo: z.string() })),
  total: tripsResultSchema,
});
export type VehicleResults = z.infer<typeof vehicleResultsSchema>;

const onTrip = { access: 'staff', params: idParams, answer: tripAccountSchema } as const;
const RESULT_TOPICS = ['trip', 'consignment', 'party'] as const;

export const hireCalls = {
  account: defineCall({
    ...onTrip,
    method: 'GET',
    path: '/trips/:id/account',
    summary: 'Read a trip’s hire, and its freight less its costs, before GST',
    staleOn: ['trip:id', 'consignment', 'party'],
  }),
  set: defineCall({
    ...onTrip,
    method: 'PUT',
    path: '/trips/:id/hire',
    summary: 'Set a hired truck’s owner and hire. An earlier hire is reversed',
    body: hireTermsSchema,
  }),
  addItem: defineCall({
    ...onTrip,
    method: 'POST',
    path: '/trips/:id/hire/entries',
    summary: 'Record an advance, an addition, a deduction, TDS or a payment on a hire',
    body: newHireItemSchema,
    status: 201,
  }),
  reverse: defineCall({
    ...onTrip,
    method: 'POST',
    path: '/hire-entries/:id/reverse',
    summary: 'Reverse a hire, or an entry on one',
    access: 'admin',
    body: z.object({ reason: reasonField }),
  }),
  open: defineCall({
    method: 'GET',
    path: '/hires',
    summary: 'List the hires that have a balance, by owner',
    access: 'staff',
    staleOn: RESULT_TOPICS,
    query: pageQuery,
    answer: openHiresSchema,
  }),
  statement: defineCall({
    method: 'GET',
    path: '/parties/:id/hire-statement',
    summary: 'Read a party’s account as a truck’s owner, apart from that as a customer',
    access: 'staff',
    staleOn: ['trip', 'party:id'],
    params: idParams,
    query: periodFields.partial().refine(isInOrder, OUT_OF_ORDER),
    answer: ownerStatementSchema,
  }),
  byVehicle: defineCall({
    method: 'GET',
    path: '/reports/vehicles',
    summary: 'Read each vehicle’s result, for the trips that left in a range of days',
    access: 'staff',
    staleOn: RESULT_TOPICS,
    query: periodFields.refine(isInOrder, OUT_OF_ORDER),
    answer: vehicleResultsSchema,
  }),
};
