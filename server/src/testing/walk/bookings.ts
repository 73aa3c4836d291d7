import { randomUUID as id } from 'node:crypto';
import { partyBody } from '../firm';
import { now, type Specimen, today } from './specimen';
import { type Ids, PARTIES_CSV, RATE } from './world';

const booking = (ids: Ids): object => ({
  type: 'parcel',
  consignorId: ids.consignor,
  consigneeId: ids.consignee,
  payerId: ids.spareParty,
  originBranchId: ids.branch,
  destCity: 'Mumbai',
  pickupDate: today(),
  freightPaise: 100,
  packages: [{ id: id(), count: 1, description: 'Box', weightKg: 1 }],
});

export const BOOKINGS: Record<string, Specimen> = {
  'GET /parties': ['staff', () => ({ query: { q: 'Deccan' } })],
  'POST /parties': ['staff', () => ({ body: partyBody() })],
  'GET /parties/recent': ['staff'],
  'GET /parties/alike': [
    'staff',
    () => ({ query: { name: 'Deccan Auto Parts', phone: '9700000123' } }),
  ],
  'GET /parties/{id}': ['staff', (ids) => ({ at: [ids.consignor] })],
  'PATCH /parties/{id}': [
    'staff',
    (ids) => ({ at: [ids.consignor], body: { city: 'Satara' } }),
  ],
  'DELETE /parties/{id}': ['staff', (ids) => ({ at: [ids.spareParty] })],
  'GET /consignments': [
    'staff',
    (ids) => ({ query: { partyId: ids.consignor, branchId: ids.branch } }),
  ],
  'GET /consignments/totals': [
    'staff',
    () => ({ query: { from: today(), to: today() } }),
  ],
  'POST /consignments': ['staff', (ids) => ({ body: { id: id(), ...booking(ids) } })],
  'GET /consignments/{id}': ['staff', (ids) => ({ at: [ids.booked] })],
  'PUT /consignments/{id}': [
    'staff',
    (ids) => ({ at: [ids.booked], body: { version: 1, ...booking(ids) } }),
  ],
  'PUT /consignments/{id}/eway-bill': [
    'staff',
    (ids) => ({ at: [ids.aboard], body: { ewayBillNo: '123456789012' } }),
  ],
  'POST /consignments/{id}/status': [
    'member',
    (ids) => ({ at: [ids.aboard], body: { id: id(), status: 'arrived' } }),
  ],
  'GET /rates': ['staff'],
  'PUT /rates/{id}': [
    'admin',
    () => ({ at: [id()], body: { ...RATE, toCity: 'Satara' } }),
  ],
  'PATCH /rates/{id}': [
    'admin',
    (ids) => ({ at: [ids.rate], body: { ratePaise: 900, was: {} } }),
  ],
  'DELETE /rates/{id}': ['admin', (ids) => ({ at: [ids.rate] })],
  'GET /partners': ['staff'],
  'POST /partners': [
    'admin',
    () => ({ body: { id: id(), name: 'Konkan Couriers', mode: 'manual' } }),
  ],
  'PATCH /partners/{id}': [
    'admin',
    (ids) => ({ at: [ids.partner], body: { name: 'Malabar' } }),
  ],
  'POST /partners/{id}/secret': ['admin', (ids) => ({ at: [ids.partner] })],
  'GET /partners/unmatched-events': ['admin'],
  'POST /partners/{id}/dismissals': [
    'admin',
    (ids) => ({ at: [ids.partner], body: { docket: 'D-9' } }),
  ],
  'POST /partners/{id}/events': [
    'public',
    (ids) => ({
      at: [ids.partner],
      body: { eventId: id(), docket: 'D-1', status: 'in_transit', at: now() },
    }),
  ],
  'POST /consignments/{id}/partner-updates': [
    'staff',
    (ids) => ({ at: [ids.handedOver], body: { id: id(), note: 'At the hub' } }),
  ],
  'PUT /consignments/{id}/docket': [
    'staff',
    (ids) => ({ at: [ids.handedOver], body: { partnerDocket: 'D-2' } }),
  ],
  'POST /imports': [
    'admin',
    () => ({ query: { kind: 'parties' }, files: { file: PARTIES_CSV } }),
  ],
  'POST /imports/{id}/next': ['admin', (ids) => ({ at: [ids.import] })],
  'GET /exports/{kind}': ['admin', () => ({ at: ['bookings'] })],
};
