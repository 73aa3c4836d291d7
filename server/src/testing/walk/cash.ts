import { randomUUID as id } from 'node:crypto';
import { PHOTO } from '../pictures';
import { type Sample, type Specimen, today } from './specimen';
import type { Ids } from './world';

const diesel = (): Record<string, unknown> => ({
  id: id(),
  head: 'diesel',
  amountPaise: 100,
  method: 'cash',
});

const withDriver = (ids: Ids): Sample => ({
  at: [ids.runningTrip],
  body: { id: id(), memberId: ids.driver, branchId: ids.branch, amountPaise: 100 },
});

export const CASH: Record<string, Specimen> = {
  'GET /day-book': [
    'staff',
    (ids) => ({ query: { branchId: ids.branch, day: today() } }),
  ],
  'POST /day-book/closes': [
    'staff',
    (ids) => ({
      body: { id: id(), branchId: ids.branch, day: today(), countedPaise: 100 },
    }),
  ],
  'POST /branches/{id}/cash-entries': [
    'staff',
    (ids) => ({ at: [ids.branch], body: { ...diesel(), move: 'expense' } }),
  ],
  'GET /driver-cash': ['member'],
  'GET /trips/{id}/cash': ['member', (ids) => ({ at: [ids.runningTrip] })],
  'POST /trips/{id}/expenses': [
    'member',
    (ids) => ({ at: [ids.runningTrip], body: diesel() }),
  ],
  'POST /trips/{id}/bills': [
    'member',
    (ids) => ({ at: [ids.runningTrip], body: diesel(), files: { photo: PHOTO } }),
  ],
  'POST /trips/{id}/driver-advances': ['staff', withDriver],
  'POST /trips/{id}/hand-ins': ['staff', withDriver],
  'GET /cash-entries/{id}/bill': ['member', (ids) => ({ at: [ids.expense] })],
  'POST /cash-entries/{id}/reverse': [
    'admin',
    (ids) => ({ at: [ids.expense], body: { reason: 'Entered twice' } }),
  ],
};
