import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { idField, idParams } from '../api/fields';
import { pageOf } from '../api/paging';
import { consignmentDetailSchema } from '../bookings/record';
import { verdictSchema } from './held-steps';
import {
  attemptSchema,
  callOffSchema,
  crewFields,
  endSchema,
  flagSchema,
  loadingSchema,
  loadStepSchema,
  newTripSchema,
  stopsField,
  tripQuery,
  unloadingSchema,
} from './input';
import { tripDetailSchema, tripSchema } from './record';

const onTrip = { method: 'POST', params: idParams, answer: tripDetailSchema } as const;

export const tripCalls = {
  list: defineCall({
    method: 'GET',
    path: '/trips',
    summary:
      'List trips, newest first; `q` is a vehicle, a driver, a town, or a trip’s or a consignment’s number. A driver gets their own',
    access: 'member',
    staleOn: ['trip', 'consignment', 'member', 'invoice'],
    query: tripQuery,
    answer: pageOf(tripSchema),
  }),
  read: defineCall({
    ...onTrip,
    method: 'GET',
    path: '/trips/:id',
    summary: 'Read a trip, with its consignments',
    access: 'member',
    staleOn: ['trip:id', 'consignment', 'member', 'party', 'invoice'],
  }),
  create: defineCall({
    method: 'POST',
    path: '/trips',
    summary: 'Plan a trip for one FTL consignment or many parcels',
    access: 'staff',
    body: newTripSchema,
    answer: tripDetailSchema,
    status: 201,
  }),
  update: defineCall({
    ...onTrip,
    method: 'PATCH',
    path: '/trips/:id',
    summary: 'Change the driver or the capacity, or before departure the vehicle',
    access: 'staff',
    body: editOf(crewFields),
  }),
  load: defineCall({
    ...onTrip,
    path: '/trips/:id/consignments',
    summary: 'Add consignments, or move them here from `fromTripId`',
    access: 'staff',
    body: loadingSchema,
  }),
  setStops: defineCall({
    ...onTrip,
    method: 'PUT',
    path: '/trips/:id/stops',
    summary:
      'Set the stops in order. Goods for any other town come off at the last branch',
    access: 'staff',
    body: z.object({ stops: stopsField }),
  }),
  unload: defineCall({
    ...onTrip,
    path: '/trips/:id/unload',
    summary:
      'Take consignments off at `branchId` or `city`. Before departure only staff can, with a `reason`',
    access: 'member',
    body: unloadingSchema,
  }),
  start: defineCall({
    ...onTrip,
    path: '/trips/:id/start',
    summary: 'Start the trip; `consignmentIds` is the load that the driver saw',
    access: 'member',
    body: loadStepSchema,
  }),
  arrive: defineCall({
    ...onTrip,
    path: '/trips/:id/arrive',
    summary: 'Mark the given consignments arrived, or else all that are in transit',
    access: 'member',
    body: loadStepSchema,
  }),
  attempt: defineCall({
    ...onTrip,
    path: '/trips/:id/attempts',
    summary: 'Record a failed attempt to deliver',
    access: 'member',
    body: attemptSchema,
  }),
  end: defineCall({
    ...onTrip,
    path: '/trips/:id/end',
    summary: 'End the trip. With goods aboard it needs a reason',
    access: 'member',
    body: endSchema,
  }),
  callOff: defineCall({
    ...onTrip,
    path: '/trips/:id/call-off',
    summary: 'Close a trip that has not left. Its goods wait for another',
    access: 'staff',
    body: callOffSchema,
  }),
  clearAlerts: defineCall({
    ...onTrip,
    method: 'DELETE',
    path: '/trips/:id/alerts',
    summary: 'Mark the trip’s alerts as seen',
    access: 'staff',
  }),
  decideHeldStep: defineCall({
    ...onTrip,
    path: '/trips/:id/held-steps/:stepId',
    summary: 'Accept or reject what a driver sent for a time when the trip was not his',
    access: 'staff',
    params: idParams.extend({ stepId: idField() }),
    body: verdictSchema,
  }),
  flag: defineCall({
    method: 'POST',
    path: '/consignments/:id/flag',
    summary: 'Flag assigned goods as withdrawn or returned, or lift the flag',
    access: 'staff',
    params: idParams,
    body: flagSchema,
    answer: consignmentDetailSchema,
  }),
};
