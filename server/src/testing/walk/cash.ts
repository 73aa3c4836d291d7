import { randomUUID as id } from 'node:crypto';
import type { Specimen } from './specimen';

const diesel = (): Record<string, unknown> => ({
  id: id(),
  head: 'diesel',
  amountPaise: 100,
  method: 'cash',
});

export const CASH: Record<string, Specimen> = {
  'POST /trips/{id}/expenses': [
    'member',
    (ids) => ({ at: [ids.runningTrip], body: diesel() }),
  ],
};
