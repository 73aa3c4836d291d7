import { z } from 'zod';
import { defineCall } from '../api/call';
import { type Edit, editOf } from '../api/edits';
import { dayField, idField, idParams } from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { crewFields } from '../trips/input';

export const vehicleSchema = z.object({
  id: z.string(),
  vehicleNo: z.string(),
  capacityKg: z.number().nullable(),
  usualDriverId: z.string().nullable(),
  /** Null too once that driver has left the staff. */
  usualDriverName: z.string().nullable(),
  hasTracker: z.boolean(),
  /** When its GPS box last called, to the minute, on a trip or not. */
  lastHeardAt: z.string().nullable(),
  /** Each paper's last valid day. */
  insuranceExpiry: z.string().nullable(),
  permitExpiry: z.string().nullable(),
  fitnessExpiry: z.string().nullable(),
  pucExpiry: z.string().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export function usualDriverOf({
  usualDriverId: id,
  usualDriverName: name,
}: Vehicle): { id: string; name: string } | undefined {
  return id && name ? { id, name } : undefined;
}

const vehicleFields = z.object({
  capacityKg: crewFields.shape.capacityKg,
  usualDriverId: idField().nullish(),
  insuranceExpiry: dayField.nullish(),
  permitExpiry: dayField.nullish(),
  fitnessExpiry: dayField.nullish(),
  pucExpiry: dayField.nullish(),
});
export type VehicleEdit = Edit<z.output<typeof vehicleFields>>;

export const newVehicleSchema = vehicleFields.extend({
  id: idField(),
  vehicleNo: crewFields.shape.vehicleNo,
});
export type NewVehicle = z.output<typeof newVehicleSchema>;

const vehicleQuery = searchQuery.extend({
  /** Those that were last given a trip come first. */
  recent: z.enum(['true']).optional(),
});
export type VehicleQuery = z.output<typeof vehicleQuery>;

const trackerSchema = z.object({ url: z.string(), deviceId: z.string() });
export type Tracker = z.infer<typeof trackerSchema>;

const onVehicle = { path: '/vehicles/:id', access: 'staff', params: idParams } as const;

export const vehicleCalls = {
  list: defineCall({
    method: 'GET',
    path: '/vehicles',
    summary: 'List vehicles by number. A trip adds its vehicle by itself',
    access: 'staff',
    staleOn: ['vehicle', 'member'],
    query: vehicleQuery,
    answer: pageOf(vehicleSchema),
  }),
  create: defineCall({
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle. A number that is there already is a 409 with its record',
    access: 'staff',
    body: newVehicleSchema,
    answer: vehicleSchema,
    status: 201,
  }),
  update: defineCall({
    ...onVehicle,
    method: 'PATCH',
    summary: 'Change a vehicle',
    body: editOf(vehicleFields),
    answer: vehicleSchema,
  }),
  remove: defineCall({
    ...onVehicle,
    method: 'DELETE',
    summary: 'Take a vehicle off the register. Its trips stay as they are',
    status: 204,
  }),
  connectTracker: defineCall({
    ...onVehicle,
    method: 'POST',
    path: '/vehicles/:id/tracker',
    summary:
      'Give a vehicle’s GPS box a secret device id, this once. It ends the old one',
    answer: trackerSchema,
  }),
  disconnectTracker: defineCall({
    ...onVehicle,
    method: 'DELETE',
    path: '/vehicles/:id/tracker',
    summary: 'End a vehicle’s device id',
    answer: vehicleSchema,
  }),
};
