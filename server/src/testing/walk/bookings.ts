import { randomUUID as id } from 'node:crypto';
import { partyBody } from '../firm';
import { SIGNATURE } from '../pictures';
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
  'POST /consignments/{id}/return': [
    'staff',
    (ids) => ({
      at: [ids.atCounter],
      body: {
        id: id(),
        ...booking(ids),
        consignorId: ids.consignee,
        consigneeId: ids.consignor,
        reason: 'Refused',
      },
    }),
  ],
  'POST /consignments/{id}/rebook': [
    'staff',
    (ids) => ({
      at: [ids.assigned],
      body: { id: id(), ...booking(ids), reason: 'Wrong town' },
    }),
  ],
  'GET /godowns/{id}/call-list': [
    'staff',
    (ids) => ({ at: [ids.branch], query: { consigneeId: ids.consignee } }),
  ],
  'PUT /godowns/{id}/informed': [
    'staff',
    (ids) => ({
      at: [ids.branch],
      body: { consignmentIds: [ids.atCounter], informed: true },
    }),
  ],
  'POST /godowns/{id}/deliveries': [
    'staff',
    (ids) => ({
      at: [ids.branch],
      body: { id: id(), consignmentIds: ids.atCounter, receiverName: 'Sunil' },
      files: { signature: SIGNATURE },
    }),
  ],
  'GET /money-receipts/{id}': ['staff', (ids) => ({ at: [ids.moneyReceipt] })],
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
