import { z } from 'zod';
import {
  idField,
  instantField,
  phoneField,
  reasonField,
  requiredText,
  stateCodeField,
  textField,
  timingFields,
} from '../api/fields';
import { searchQuery } from '../api/paging';
import { FLAGS } from '../bookings/status';
import { countedSchema } from '../godown/tally';
import { tidyPlate } from '../india/plate';
import { uniqueBy } from '../lists';
import { MAX_TRIP_CONSIGNMENTS } from './load';
import { TRIP_STATUSES } from './record';

const consignmentIdsField = z
  .array(idField())
  .min(1, 'Choose a consignment')
  .max(MAX_TRIP_CONSIGNMENTS, `Choose at most ${MAX_TRIP_CONSIGNMENTS} consignments`)
  .overwrite((ids) => [...new Set(ids)]);

export const crewFields = z.object({
  vehicleNo: textField(40)
    .overwrite(tidyPlate)
    .min(1, 'Enter the vehicle number')
    .max(20, 'Use at most 20 characters'),
  driverMemberId: idField('Choose a driver'),
  capacityKg: z
    .number('Enter the capacity in kg')
    .min(1, 'Enter at least 1 kg, or leave it empty')
    .max(500_000, 'Enter at most 5,00,000 kg')
    .nullish(),
  /** Makes it a hired truck, which the staff member in `driverMemberId` updates by hand. */
  hiredDriverName: requiredText('the driver’s name', 80).nullish(),
  hiredDriverPhone: phoneField.nullish(),
});
export type Crew = z.output<typeof crewFields>;

export const loadingSchema = z.object({
  consignmentIds: consignmentIdsField,
  /** The trip that they may be taken from. Goods on any other trip are refused. */
  fromTripId: idField().nullish(),
  at: instantField.optional(),
});
export type Loading = z.output<typeof loadingSchema>;

/** A branch, or else a town. */
export const spotFields = z.object({
  branchId: idField('Choose a branch').nullish(),
  city: requiredText('a town', 120).nullish(),
  stateCode: stateCodeField.nullish(),
});
export type NamedSpot = z.output<typeof spotFields>;

export const stopsField = z
  .array(
    spotFields
      .omit({ stateCode: true })
      .refine(({ branchId, city }) => branchId || city, 'Name a branch or a town')
  )
  .max(MAX_TRIP_CONSIGNMENTS);

export const newTripSchema = crewFields.extend({
  id: idField(),
  stops: stopsField.optional(),
  ...loadingSchema.omit({ at: true }).shape,
});
export type NewTrip = z.output<typeof newTripSchema>;

const stepSchema = z.object({ id: idField(), ...timingFields.shape });

export const loadStepSchema = stepSchema.extend({
  consignmentIds: consignmentIdsField.optional(),
});
export type LoadStep = z.output<typeof loadStepSchema>;

export const endSchema = stepSchema.extend({
  reason: textField(400).optional(),
  /** What the driver saw still aboard. Goods that they never heard of need no reason. */
  consignmentIds: z.array(idField()).max(MAX_TRIP_CONSIGNMENTS).optional(),
  /** Goods that the driver has delivered, whose proof is still on the phone. */
  provedIds: z.array(idField()).max(MAX_TRIP_CONSIGNMENTS).optional(),
});
export type TripEnd = z.output<typeof endSchema>;

export const callOffSchema = z.object({ id: idField(), reason: reasonField });

export const unloadingSchema = stepSchema
  .extend({
    consignmentIds: consignmentIdsField,
    reason: textField(400).optional(),
    ...spotFields.shape,
    /** Goods that it leaves out came as on the challan. It can name goods that were not on it. */
    tally: z
      .array(countedSchema)
      .max(2 * MAX_TRIP_CONSIGNMENTS)
      .refine(
        (lines) => uniqueBy(lines, (line) => line.consignmentId).length === lines.length,
        'Count each consignment once'
      )
      .optional(),
  })
  .refine(({ tally = [], branchId, city }) => tally.length === 0 || branchId || city, {
    path: ['branchId'],
    message: 'Name the branch or town at which the goods were counted',
  })
  .refine(({ reason, branchId, city }) => reason || branchId || city, {
    path: ['reason'],
    message: 'Enter a reason',
  });
export type Unloading = z.output<typeof unloadingSchema>;

export const attemptSchema = stepSchema.extend({
  consignmentId: idField(),
  reason: reasonField,
});
export type FailedAttempt = z.output<typeof attemptSchema>;

export const flagSchema = z.object({
  id: idField(),
  /** Null puts the goods back on the work lists. */
  flag: z.enum(FLAGS).nullable(),
  reason: reasonField,
});
export type FlagChange = z.output<typeof flagSchema>;

export const tripQuery = searchQuery.extend({
  status: z.enum(TRIP_STATUSES).optional(),
  driverMemberId: idField().optional(),
  vehicleNo: crewFields.shape.vehicleNo.optional(),
  hired: z.enum(['true', 'false']).optional(),
  /** Only planned and running trips. */
  open: z.enum(['true']).optional(),
  /** Only trips with an alert that nobody has marked as seen. */
  needsAttention: z.enum(['true']).optional(),
});
export type TripQuery = z.output<typeof tripQuery>;
