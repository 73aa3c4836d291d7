import { z } from 'zod';
import { branchSchema } from '../company/branches';
import { TAX_TREATMENTS } from '../company/settings';
import { codedSchema } from '../messages/wording';
import { partySchema } from '../parties/calls';
import { UNIT_BASES } from '../rates/basis';
import { DELIVERY_MODES, RISKS } from './carriage';
import { storedDetails } from './details';
import { CONSIGNMENT_TYPES } from './input';
import { issuedReceiptSchema } from './issued';
import { storedNamedCharges } from './named-charges';
import { placeSchema } from './place';
import { EVENT_SOURCES, FLAGS, STATUSES } from './status';
import { FREIGHT_TERMS } from './terms';

const optionalText = z.string().nullable();

export const statusEventSchema = z.object({
  id: z.string(),
  consignmentId: z.string(),
  status: z.enum(STATUSES),
  /** A `note` leaves the status as it was, and is never shown to the public. */
  kind: z.enum(['move', 'note']),
  note: z.string(),
  coded: codedSchema,
  city: optionalText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  source: z.enum(EVENT_SOURCES),
  byName: optionalText,
  at: z.string(),
  /** When it reached the server. Null on events from before that was kept. */
  enteredAt: optionalText,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const consignmentSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  number: z.string(),
  /** Its LR number in the firm's earlier books, if it was imported with one. */
  paperNumber: optionalText,
  version: z.int(),
  type: z.enum(CONSIGNMENT_TYPES),
  status: z.enum(STATUSES),
  flag: z.enum(FLAGS).nullable(),
  flagReason: optionalText,
  consignorId: z.string(),
  consignorName: z.string(),
  consigneeId: z.string(),
  consigneeName: z.string(),
  payerId: optionalText,
  freightTerms: z.enum(FREIGHT_TERMS),
  originBranchId: z.string(),
  originBranchName: z.string(),
  /** The pickup city, or else the origin branch's. */
  originCity: z.string(),
  pickupCity: optionalText,
  pickupStateCode: z.string(),
  destCity: z.string(),
  destStateCode: optionalText,
  destBranchId: optionalText,
  pickupDate: z.string(),
  expectedDate: z.string(),
  vehicleType: optionalText,
  capacityT: z.number().nullable(),
  packageCount: z.int(),
  weightKg: z.number(),
  declaredValuePaise: z.int(),
  freightPaise: z.int(),
  loadingPaise: z.int(),
  otherPaise: z.int(),
  ...storedNamedCharges,
  chargedWeightKg: z.number().nullable(),
  rateBasis: z.enum(UNIT_BASES).nullable(),
  ratePaise: z.int(),
  /** Null follows the payer's, and then the company's. */
  taxTreatment: z.enum(TAX_TREATMENTS).nullable(),
  deliveryMode: z.enum(DELIVERY_MODES).nullable(),
  risk: z.enum(RISKS).nullable(),
  ewayBillNo: optionalText,
  ewayBillExpiry: optionalText,
  ...storedDetails,
  custom: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
  partnerId: optionalText,
  partnerDocket: optionalText,
  /** The trip that carries it now, or that delivered it. */
  tripId: optionalText,
  vehicleNo: optionalText,
  /** Its one invoice that is not void. */
  invoiceId: optionalText,
  place: placeSchema,
  /** The branch at which it lies now, if that is its place. */
  atBranchId: optionalText,
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastCity: optionalText,
  lastSeenAt: optionalText,
  deliveredAt: optionalText,
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Consignment = z.infer<typeof consignmentSchema>;

export const consignmentDetailSchema = consignmentSchema.extend({
  consignor: partySchema,
  consignee: partySchema,
  payer: partySchema.nullable(),
  originBranch: branchSchema,
  destBranchName: optionalText,
  partnerName: optionalText,
  packages: z.array(
    z.object({
      id: z.string(),
      consignmentId: z.string(),
      count: z.int(),
      description: z.string(),
      /** Of each package. It is their average where the total was given. */
      weightKg: z.number(),
      totalWeightKg: z.number().nullable(),
      declaredValuePaise: z.int(),
    })
  ),
  events: z.array(statusEventSchema),
  /** Null for a booking that has not reached the server. */
  issued: issuedReceiptSchema.nullable(),
});
export type ConsignmentDetail = z.infer<typeof consignmentDetailSchema>;
