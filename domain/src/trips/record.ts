import { z } from 'zod';
import { consignmentSchema } from '../bookings/record';
import { unloadingReportSchema } from '../godown/tally';
import type { PlainPhrase } from '../language/translate';
import { codedSchema } from '../messages/wording';
import { COLLECTION_METHODS } from '../pods/calls';
import { heldStepSchema } from './held-steps';

export const TRIP_STATUSES = ['planned', 'running', 'completed'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const TRIP_STATUS_LABELS: Record<TripStatus, PlainPhrase> = {
  planned: 'Planned',
  running: 'Running',
  completed: 'Completed',
};

/** How goods left a trip. `removed` is before they were loaded, `unloaded` after. */
export const LEG_OUTCOMES = ['delivered', 'unloaded', 'removed'] as const;

const optionalText = z.string().nullable();

const contactSchema = z.object({
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  city: z.string(),
});

const takingSchema = z.object({
  memberId: z.string(),
  name: z.string(),
  method: z.enum(COLLECTION_METHODS),
  amountPaise: z.int(),
});
export type Taking = z.infer<typeof takingSchema>;

/** A consignment as one trip knows it. Drivers see this, so it holds no charges. */
export const legSchema = consignmentSchema
  .pick({
    id: true,
    number: true,
    type: true,
    status: true,
    flag: true,
    originCity: true,
    destCity: true,
    destStateCode: true,
    destBranchId: true,
    capacityT: true,
    packageCount: true,
    weightKg: true,
    vehicleType: true,
    freightTerms: true,
    ewayBillNo: true,
    remark: true,
  })
  .extend({
    consignor: contactSchema,
    consignee: contactSchema,
    goods: z.string(),
    /** The town in which it was loaded, which after a hub is not its booking's. */
    fromCity: z.string(),
    /** The town in which it was unloaded, if that was named. */
    leftIn: optionalText,
    /** Of `packageCount`, those that an earlier truck lost. */
    missingCount: z.int(),
    /** It is `arrived` from an earlier trip, came back, and has to reach its town again. */
    outAgain: z.boolean(),
    /** What the receiver still has to pay at the door, with GST. */
    collectPaise: z.int(),
    /** What the receiver still owes for goods that were handed over. */
    unpaidPaise: z.int(),
    /** What was taken at the door on this trip. A driver gets only what he took. */
    collectedPaise: z.int(),
    /** The same, by who took it and how. */
    takings: z.array(takingSchema),
    loadedAt: optionalText,
    leftAt: optionalText,
    /** Null while the goods are on this trip. */
    outcome: z.enum(LEG_OUTCOMES).nullable(),
    /** Why the last attempt to deliver failed, or why the goods left the trip. */
    note: z.string(),
    coded: codedSchema,
  });
export type Leg = z.infer<typeof legSchema>;

const plannedStopSchema = z.object({
  city: z.string(),
  /** Makes it a stop at which goods are unloaded into this branch's godown. */
  branchId: z.string().optional(),
});
export type PlannedStop = z.infer<typeof plannedStopSchema>;

const challanLineSchema = z.object({
  stop: z.string(),
  number: z.string(),
  consignorName: z.string(),
  consigneeName: z.string(),
  /** The consignee's address and phone, for goods that this truck takes to the door. */
  door: z.string().optional(),
  destCity: z.string(),
  goods: z.string(),
  ewayBillNo: optionalText,
  packageCount: z.int(),
  weightKg: z.number(),
  collectPaise: z.int(),
});
export type ChallanLine = z.infer<typeof challanLineSchema>;

const challanSchema = z.object({
  driver: z.object({ name: z.string(), phone: optionalText }),
  route: z.string(),
  lines: z.array(challanLineSchema),
});
export type Challan = z.infer<typeof challanSchema>;

export const tripSchema = z.object({
  id: z.string(),
  /** Its challan's number, like `T-000012`. */
  number: z.string(),
  /** As staff have set them. Empty, they are the load's towns in the order of loading. */
  stops: z.array(plannedStopSchema),
  companyId: z.string(),
  vehicleNo: z.string(),
  /** The driver or, for a hired truck, the staff member who runs it. */
  driverMemberId: z.string(),
  driverName: z.string(),
  driverPhone: optionalText,
  hiredDriverName: optionalText,
  hiredDriverPhone: optionalText,
  /** The member who stands for the hired driver, once he has been given a link. */
  linkMemberId: optionalText,
  capacityKg: z.number().nullable(),
  status: z.enum(TRIP_STATUSES),
  /** Null on a completed trip means that it was called off before it left. */
  startedAt: optionalText,
  endedAt: optionalText,
  endReason: z.string(),
  createdAt: z.string(),
  /** These seven leave out goods that were removed before they were loaded. */
  type: consignmentSchema.shape.type.nullable(),
  originCity: optionalText,
  destCities: z.array(z.string()),
  consignmentCount: z.int(),
  deliveredCount: z.int(),
  unloadedCount: z.int(),
  weightKg: z.number(),
  needsAttention: z.boolean(),
  /** For a driver who was replaced: when. To him the trip is over, and holds only what he did. */
  replacedAt: z.string().optional(),
});
export type Trip = z.infer<typeof tripSchema>;

/** Something that happened on the road and disagrees with what the office had entered. */
const tripAlertSchema = z.object({
  id: z.string(),
  message: z.string(),
  coded: codedSchema,
  at: z.string(),
  /** The goods that keep it open until they are dealt with. Null where seeing it is enough. */
  consignmentIds: z.array(z.string()).nullable(),
  /** Who marked it as seen. Empty once its goods are dealt with, and null while it is open. */
  clearedBy: optionalText,
});

export const tripDetailSchema = tripSchema.extend({
  /** What it carries or has delivered, in the order of loading. */
  consignments: z.array(legSchema),
  /** What left it undelivered. */
  takenOff: z.array(legSchema),
  /** Empty for a driver. */
  alerts: z.array(tripAlertSchema),
  /** Who had it before its present driver. Empty for a driver. */
  formerDrivers: z.array(
    z.object({
      memberId: z.string(),
      name: z.string(),
      since: z.string(),
      until: z.string(),
    })
  ),
  /** As it left. Null before then, and for a trip that left before challans were kept. */
  challan: challanSchema.nullable(),
  unloadings: z.array(unloadingReportSchema),
  /** A driver gets his own. */
  heldSteps: z.array(heldStepSchema),
});
export type TripDetail = z.infer<typeof tripDetailSchema>;

/** Sorts a trip's legs into the two lists of its record. */
export function splitLegs(
  legs: readonly Leg[]
): Pick<TripDetail, 'consignments' | 'takenOff'> {
  const stayed = ({ outcome }: Leg): boolean =>
    outcome === null || outcome === 'delivered';
  return {
    consignments: legs.filter(stayed),
    takenOff: legs.filter((leg) => !stayed(leg)),
  };
}

export function isHired(trip: { hiredDriverName: string | null }): boolean {
  return trip.hiredDriverName !== null;
}

/** The person at the wheel. */
export function driverOf(trip: Trip): { name: string; phone: string | null } {
  return trip.hiredDriverName === null
    ? { name: trip.driverName, phone: trip.driverPhone }
    : { name: trip.hiredDriverName, phone: trip.hiredDriverPhone };
}

/** The trip is this member's now: he drives it, runs it from the office, or has its link. */
export function drives(
  { id }: { id: string },
  trip: Pick<Trip, 'driverMemberId' | 'linkMemberId'>
): boolean {
  return trip.driverMemberId === id || trip.linkMemberId === id;
}

export function wasCalledOff(trip: Pick<Trip, 'status' | 'startedAt'>): boolean {
  return trip.status === 'completed' && trip.startedAt === null;
}
