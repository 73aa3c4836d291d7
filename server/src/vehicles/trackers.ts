import { randomBytes } from 'node:crypto';
import { boxCalls } from '@lorrybook/domain/tracking/boxes';
import type { Tracker, Vehicle } from '@lorrybook/domain/vehicles/calls';
import { hashSecret } from '../auth/secrets';
import type { Work } from '../db/work';
import { saveVehicle } from './register';

/** It is typed by hand into a tracker, so its case does not matter. */
export const hashDeviceId = (deviceId: string): string =>
  hashSecret(deviceId.trim().toLowerCase());

export async function connectTracker(work: Work, id: string): Promise<Tracker> {
  const deviceId = randomBytes(12).toString('hex');
  await saveVehicle(work, id, { trackerHash: hashDeviceId(deviceId), lastHeardAt: null });
  return { url: work.services.publicUrl() + boxCalls.report.path, deviceId };
}

export function disconnectTracker(work: Work, id: string): Promise<Vehicle> {
  return saveVehicle(work, id, { trackerHash: null, lastHeardAt: null });
}
