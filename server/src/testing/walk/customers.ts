import { addDays, financialYear } from '@lorrybook/domain/time';
import { type Specimen, today } from './specimen';

export const CUSTOMERS: Record<string, Specimen> = {
  'GET /parties/{id}/link': ['staff', (ids) => ({ at: [ids.consignor] })],
  'POST /parties/{id}/link': ['staff', (ids) => ({ at: [ids.consignee] })],
  'DELETE /parties/{id}/link': ['staff', (ids) => ({ at: [ids.consignee] })],
  'GET /c/{link}': ['public', (ids) => ({ at: [ids.customerLink] })],
  'GET /c/{link}/shipments.csv': ['public', (ids) => ({ at: [ids.customerLink] })],
  'GET /c/{link}/shipments/{id}': [
    'public',
    (ids) => ({ at: [ids.customerLink, ids.delivered] }),
  ],
  'GET /c/{link}/pods/{id}/{part}': [
    'public',
    (ids) => ({ at: [ids.customerLink, ids.pod, 'pdf'] }),
  ],
  'GET /c/{link}/bills': ['public', (ids) => ({ at: [ids.customerLink] })],
  'GET /c/{link}/bills/{id}': [
    'public',
    (ids) => ({ at: [ids.customerLink, ids.unpaidInvoice] }),
  ],
  'GET /c/{link}/statement': ['public', (ids) => ({ at: [ids.customerLink] })],
  'GET /c/{link}/statement.csv': ['public', (ids) => ({ at: [ids.customerLink] })],
  'GET /parties/{id}/reminder': ['staff', (ids) => ({ at: [ids.consignor] })],
  'POST /parties/{id}/reminder/sent': ['staff', (ids) => ({ at: [ids.consignor] })],
  'PATCH /parties/{id}/reminder': [
    'staff',
    (ids) => ({ at: [ids.consignor], body: { promisedOn: addDays(today(), 60) } }),
  ],
  'GET /invoices/{id}/pods': ['staff', (ids) => ({ at: [ids.invoice] })],
  'GET /invoices/{id}/pods/pictures': ['staff', (ids) => ({ at: [ids.invoice] })],
  'GET /month-end/{month}/gstr1.json': ['staff', () => ({ at: [today().slice(0, 7)] })],
  'GET /month-end/{month}/tally.xml': ['staff', () => ({ at: [today().slice(0, 7)] })],
  'GET /tally/ledgers': ['staff'],
  'PATCH /tally/ledgers/{account}': [
    'staff',
    () => ({ at: ['bank'], body: { name: 'Example Bank' } }),
  ],
  'GET /parties/{id}/tally-ledger': ['staff', (ids) => ({ at: [ids.consignor] })],
  'PATCH /parties/{id}/tally-ledger': [
    'staff',
    (ids) => ({ at: [ids.consignor], body: { name: 'Deccan' } }),
  ],
  'GET /tds/{year}': ['staff', () => ({ at: [`${financialYear(today())}`] })],
  'GET /tds/{year}/register.csv': [
    'staff',
    () => ({ at: [`${financialYear(today())}`] }),
  ],
};
