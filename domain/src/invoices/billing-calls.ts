import { z } from 'zod';
import { defineCall } from '../api/call';
import {
  dayField,
  gstinField,
  idField,
  idParams,
  paiseField,
  reasonField,
} from '../api/fields';
import { pageOf, pageQuery, searchQuery } from '../api/paging';
import { STATUSES } from '../bookings/status';
import { TAX_TREATMENTS } from '../company/settings';
import { invoiceSchema, paymentSchema } from './record';

export const CHARGE_HEADS = ['freight', 'loading', 'other'] as const;
type ChargeHead = (typeof CHARGE_HEADS)[number];

export const CHARGE_HEAD_LABELS: Record<ChargeHead, string> = {
  freight: 'Freight',
  loading: 'Loading',
  other: 'Other',
};

export const newAdjustmentSchema = z.object({
  id: idField(),
  kind: z.enum(['charge', 'deduction']),
  head: z.enum(CHARGE_HEADS),
  amountPaise: paiseField.min(1, 'Enter an amount above 0'),
  reason: reasonField,
});
export type NewAdjustment = z.output<typeof newAdjustmentSchema>;

const consignmentBillingSchema = z.object({
  /** Its invoice or draft. */
  invoice: invoiceSchema.nullable(),
  canInvoice: z.boolean(),
  canAdjust: z.boolean(),
  /** A deduction's amount is below 0. */
  adjustments: z.array(
    z.object({
      id: z.string(),
      head: z.enum(CHARGE_HEADS),
      amountPaise: z.int(),
      reason: z.string(),
      byName: z.string(),
      at: z.string(),
    })
  ),
  receipts: z.array(paymentSchema),
  treatment: z.enum(TAX_TREATMENTS),
  taxRatePct: z.number(),
  /** This consignment alone, with its adjustments. */
  subtotalPaise: z.int(),
  taxPaise: z.int(),
  totalPaise: z.int(),
  /** Its receipts that stand, with their TDS, but for those of a party who no longer pays. */
  receivedPaise: z.int(),
  /** The paise that its receipts were rounded by. Below 0 where they were rounded up. */
  writtenOffPaise: z.int(),
  /** With GST, and never more than its share of its invoice's balance. */
  leftToCollectPaise: z.int(),
  /** Money held for a cancelled booking, or from a party who no longer pays it. */
  refundDuePaise: z.int(),
  /** To whom. Where several parties are owed, it is the first of them. */
  refundPartyId: z.string().nullable(),
});
export type ConsignmentBilling = z.infer<typeof consignmentBillingSchema>;

const unbilledFilter = z.object({
  /** Only goods picked up on or before this day. */
  upTo: dayField.optional(),
  /** Left out, both count. */
  status: z.enum(['delivered', 'in_transit']).optional(),
  /** Only goods that were booked under this GSTIN of the company's. */
  gstin: gstinField.optional(),
});
export type UnbilledFilter = z.output<typeof unbilledFilter>;

const unbilledPayerSchema = z.object({
  partyId: z.string(),
  partyName: z.string(),
  consignmentCount: z.int(),
  subtotalPaise: z.int(),
  oldestPickupDate: z.string(),
  /** How many of them have no charge. */
  unpricedCount: z.int(),
  /** Why no invoice can go to this payer. */
  obstacle: z.string().nullable(),
});
export type UnbilledPayer = z.infer<typeof unbilledPayerSchema>;

const unbilledTotalSchema = z.object({
  payerCount: z.int(),
  consignmentCount: z.int(),
  subtotalPaise: z.int(),
  /** The part that a billing run takes. It leaves the unpriced, and payers with an obstacle. */
  billablePayerCount: z.int(),
  billableCount: z.int(),
  billablePaise: z.int(),
  unpricedCount: z.int(),
  /** Counted apart: goods that have arrived, and can be invoiced once they are delivered. */
  arrivedCount: z.int(),
  arrivedPaise: z.int(),
  /** The first few. */
  arrivedNumbers: z.array(z.string()),
  /** Counted apart: drafts that staff saved, which a billing run leaves alone. */
  draftCount: z.int(),
  draftPaise: z.int(),
  /** The first few. */
  drafts: z.array(z.object({ id: z.string(), partyName: z.string() })),
});
export type UnbilledTotal = z.infer<typeof unbilledTotalSchema>;

const unbilledConsignmentSchema = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(STATUSES),
  pickupDate: z.string(),
  originCity: z.string(),
  destCity: z.string(),
  /** Consignments with different places of supply need separate invoices. */
  placeOfSupply: z.string(),
  treatment: z.enum(TAX_TREATMENTS),
  /** That of the branch which booked it. */
  supplierGstin: z.string(),
  subtotalPaise: z.int(),
});
export type UnbilledConsignment = z.infer<typeof unbilledConsignmentSchema>;

const billingRunSchema = unbilledFilter.extend({
  /** A new one for each step. Sent again, it bills nothing and answers as it did at first. */
  id: idField().optional(),
  /** Bills this payer alone. */
  partyId: idField().optional(),
  /** Left out, it is today. Goods that were picked up after it stay unbilled. */
  issuedAt: dayField.optional(),
});
export type BillingRun = z.output<typeof billingRunSchema>;

const billingStepSchema = z.object({
  invoiceCount: z.int(),
  consignmentCount: z.int(),
  totalPaise: z.int(),
  done: z.boolean(),
});
export type BillingStep = z.infer<typeof billingStepSchema>;

export const billingCalls = {
  ofConsignment: defineCall({
    method: 'GET',
    path: '/consignments/:id/billing',
    summary:
      "Read a consignment's invoice, adjustments, receipts and what is left to collect",
    access: 'staff',
    staleOn: ['consignment:id', 'trip', 'invoice', 'party', 'company'],
    params: idParams,
    answer: consignmentBillingSchema,
  }),
  adjust: defineCall({
    method: 'POST',
    path: '/consignments/:id/adjustments',
    summary: 'Add a charge or a deduction to a consignment that is not yet invoiced',
    access: 'staff',
    params: idParams,
    body: newAdjustmentSchema,
    answer: consignmentBillingSchema,
    status: 201,
  }),
  payers: defineCall({
    method: 'GET',
    path: '/unbilled',
    summary: 'List the payers who have unbilled consignments, by name',
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party', 'company'],
    query: searchQuery.extend(unbilledFilter.shape),
    answer: pageOf(unbilledPayerSchema),
  }),
  total: defineCall({
    method: 'GET',
    path: '/unbilled/total',
    summary: 'Count all that is unbilled',
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party', 'company'],
    query: unbilledFilter,
    answer: unbilledTotalSchema,
  }),
  consignments: defineCall({
    method: 'GET',
    path: '/parties/:id/unbilled',
    summary: "List a payer's unbilled consignments, oldest first",
    access: 'staff',
    staleOn: ['party:id', 'consignment', 'invoice', 'company'],
    params: idParams,
    query: pageQuery.extend(unbilledFilter.shape),
    answer: pageOf(unbilledConsignmentSchema),
  }),
  billNext: defineCall({
    method: 'POST',
    path: '/unbilled/bill',
    summary: 'Invoice the next 1,000 or so unbilled consignments; repeat until `done`',
    access: 'staff',
    body: billingRunSchema,
    answer: billingStepSchema,
  }),
};
