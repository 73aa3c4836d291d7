import { randomUUID as id } from 'node:crypto';
import { PHOTO, SIGNATURE } from '../pictures';
import { PUNE, pingAt } from '../pings';
import { now, POSTED_AT, type Specimen } from './specimen';

export const TRIPS: Record<string, Specimen> = {
  'GET /trips': ['member', (ids) => ({ query: { driverMemberId: ids.driver } })],
  'POST /trips': [
    'staff',
    (ids) => ({
      body: {
        id: id(),
        vehicleNo: 'MH12AB1',
        driverMemberId: ids.operator,
        consignmentIds: [ids.booked],
      },
    }),
  ],
  'GET /trips/{id}': ['member', (ids) => ({ at: [ids.runningTrip] })],
  'PATCH /trips/{id}': [
    'staff',
    (ids) => ({ at: [ids.plannedTrip], body: { driverMemberId: ids.operator } }),
  ],
  'POST /trips/{id}/consignments': [
    'staff',
    (ids) => ({ at: [ids.plannedTrip], body: { consignmentIds: [ids.booked] } }),
  ],
  'GET /trips/{id}/driver-link': ['staff', (ids) => ({ at: [ids.hiredTrip] })],
  'POST /trips/{id}/driver-link': ['staff', (ids) => ({ at: [ids.hiredTrip] })],
  'DELETE /trips/{id}/driver-link': ['staff', (ids) => ({ at: [ids.hiredTrip] })],
  'DELETE /trips/{id}/alerts': ['staff', (ids) => ({ at: [ids.runningTrip] })],
  'POST /trips/{id}/unload': [
    'member',
    (ids) => ({
      at: [ids.runningTrip],
      body: { id: id(), consignmentIds: [ids.aboard], reason: 'Hub' },
    }),
  ],
  'PUT /trips/{id}/stops': [
    'staff',
    (ids) => ({ at: [ids.plannedTrip], body: { stops: [{ branchId: ids.branch }] } }),
  ],
  'GET /godowns': ['member'],
  'GET /godowns/{id}': ['staff', (ids) => ({ at: [ids.branch] })],
  'GET /godowns/{id}/goods': [
    'staff',
    (ids) => ({ at: [ids.branch], query: { shelf: 'onward' } }),
  ],
  'GET /shortages': ['staff', (ids) => ({ query: { tripId: ids.runningTrip } })],
  'POST /shortages/{id}/settle': [
    'staff',
    (ids) => ({ at: [ids.shortage], body: { id: id(), outcome: 'found' } }),
  ],
  'POST /trips/{id}/start': [
    'member',
    (ids) => ({
      at: [ids.plannedTrip],
      body: { id: id(), consignmentIds: [ids.assigned] },
    }),
  ],
  'POST /trips/{id}/arrive': [
    'member',
    (ids) => ({
      at: [ids.runningTrip],
      body: { id: id(), consignmentIds: [ids.aboard] },
    }),
  ],
  'POST /trips/{id}/attempts': [
    'member',
    (ids) => ({
      at: [ids.runningTrip],
      body: { id: id(), consignmentId: ids.aboard, reason: 'Closed' },
    }),
  ],
  'POST /trips/{id}/end': [
    'member',
    (ids) => ({ at: [ids.runningTrip], body: { id: id(), reason: 'Breakdown' } }),
  ],
  'POST /trips/{id}/call-off': [
    'staff',
    (ids) => ({ at: [ids.plannedTrip], body: { id: id(), reason: 'No truck' } }),
  ],
  'POST /trips/{id}/held-steps/{stepId}': [
    'staff',
    (ids) => ({ at: [ids.runningTrip, ids.heldStep], body: { verdict: 'rejected' } }),
  ],
  'POST /consignments/{id}/flag': [
    'staff',
    (ids) => ({
      at: [ids.assigned],
      body: { id: id(), flag: 'withdrawn', reason: 'Asked' },
    }),
  ],
  'POST /consignments/{id}/pod': [
    'member',
    (ids) => ({
      at: [ids.aboard],
      body: { id: id(), receiverName: 'Sunil' },
      files: { photo: PHOTO, signature: SIGNATURE },
    }),
  ],
  'GET /consignments/{id}/pods': ['member', (ids) => ({ at: [ids.delivered] })],
  'GET /consignments/{id}/pod.pdf': ['member', (ids) => ({ at: [ids.delivered] })],
  'GET /pods/{id}/{part}': ['member', (ids) => ({ at: [ids.pod, 'photo'] })],
  'POST /trips/{id}/pings': [
    'member',
    (ids) => ({ at: [ids.runningTrip], body: { pings: [pingAt(PUNE, now())] } }),
  ],
  'GET /trips/{id}/pings': ['member', (ids) => ({ at: [ids.runningTrip] })],
  'POST /trips/{id}/town': [
    'member',
    (ids) => ({ at: [ids.runningTrip], body: { id: id(), city: 'Lonavla' } }),
  ],
  'GET /writes': ['member', () => ({ query: { ids: id() } })],
  'PUT /trips/{id}/town': [
    'staff',
    (ids) => ({ at: [ids.runningTrip], body: { at: POSTED_AT, city: 'Lonavla' } }),
  ],
  'GET /towns': ['user', () => ({ query: { q: 'pun' } })],
  'GET /trips/{id}/journey': ['member', (ids) => ({ at: [ids.runningTrip] })],
  'GET /consignments/{id}/journey': ['staff', (ids) => ({ at: [ids.aboard] })],
  'GET /board': ['staff'],
  'GET /board/counts': ['staff'],
  'GET /public/track/{number}': ['public', (ids) => ({ at: [ids.aboard] })],
  'GET /t': ['public', () => ({ query: { number: 'PUN-26-1' } })],
  'GET /t/{number}': ['public', (ids) => ({ at: [ids.aboard] })],
};
