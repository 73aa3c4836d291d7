import { randomUUID as id } from 'node:crypto';
import { type Specimen, today } from './specimen';

const period = (): Record<string, string> => ({ from: today(), to: today() });

export const HIRE: Record<string, Specimen> = {
  'GET /trips/{id}/account': ['staff', (ids) => ({ at: [ids.hiredTrip] })],
  'PUT /trips/{id}/hire': [
    'staff',
    (ids) => ({
      at: [ids.hiredTrip],
      body: { ownerId: ids.consignee, hirePaise: 9000_00 },
    }),
  ],
  'POST /trips/{id}/hire/entries': [
    'staff',
    (ids) => ({
      at: [ids.hiredTrip],
      body: {
        id: id(),
        kind: 'hire_advance',
        amountPaise: 100,
        method: 'bank',
        branchId: ids.branch,
      },
    }),
  ],
  'POST /hire-entries/{id}/reverse': [
    'admin',
    (ids) => ({ at: [ids.hireEntry], body: { reason: 'Entered twice' } }),
  ],
  'GET /hires': ['staff', () => ({})],
  'GET /parties/{id}/hire-statement': [
    'staff',
    (ids) => ({ at: [ids.consignee], query: period() }),
  ],
  'GET /reports/vehicles': ['staff', () => ({ query: period() })],
};
