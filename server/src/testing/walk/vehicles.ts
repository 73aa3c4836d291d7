import { randomUUID as id } from 'node:crypto';
import { PUNE } from '../pings';
import type { Specimen } from './specimen';

export const VEHICLES: Record<string, Specimen> = {
  'GET /vehicles': ['staff', () => ({ query: { q: 'mh12' } })],
  'POST /vehicles': [
    'staff',
    (ids) => ({
      body: { id: id(), vehicleNo: id().slice(0, 18), usualDriverId: ids.driver },
    }),
  ],
  'PATCH /vehicles/{id}': [
    'staff',
    (ids) => ({ at: [ids.vehicle], body: { usualDriverId: ids.driver } }),
  ],
  'DELETE /vehicles/{id}': ['staff', (ids) => ({ at: [ids.vehicle] })],
  'POST /vehicles/{id}/tracker': ['staff', (ids) => ({ at: [ids.vehicle] })],
  'DELETE /vehicles/{id}/tracker': ['staff', (ids) => ({ at: [ids.vehicle] })],
  'GET /tracker': [
    'public',
    (ids) => ({ query: { id: ids.deviceId, lat: PUNE.lat, lon: PUNE.lng } }),
  ],
  'POST /tracker': [
    'public',
    (ids) => ({
      body: {
        device: { uniqueId: ids.deviceId },
        position: { valid: true, latitude: PUNE.lat, longitude: PUNE.lng },
      },
    }),
  ],
};
