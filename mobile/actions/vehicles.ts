import type { CallBody } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import {
  type Tracker,
  type Vehicle,
  vehicleCalls,
} from '@lorrybook/domain/vehicles/calls';
import { write } from './write';

export function addVehicle(body: CallBody<typeof vehicleCalls.create>): Promise<Vehicle> {
  return write(vehicleCalls.create, { body });
}

export function updateVehicle(
  id: string,
  body: EditBody<typeof vehicleCalls.update>
): Promise<Vehicle> {
  return write(vehicleCalls.update, { params: { id }, body });
}

export function removeVehicle(id: string): Promise<unknown> {
  return write(vehicleCalls.remove, { params: { id } });
}

export function connectTracker(id: string): Promise<Tracker> {
  return write(vehicleCalls.connectTracker, { params: { id } });
}

export function disconnectTracker(id: string): Promise<Vehicle> {
  return write(vehicleCalls.disconnectTracker, { params: { id } });
}
