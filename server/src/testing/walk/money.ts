import { randomUUID as id } from 'node:crypto';
import { type Specimen, today } from './specimen';

const payment = (): Record<string, unknown> => ({
  id: id(),
  amountPaise: 100,
  method: 'cash',
});

export const MONEY: Record<string, Specimen> = {
  'GET /invoices': ['staff', (ids) => ({ query: { partyId: ids.consignor } })],
  'POST /invoices': [
    'staff',
    (ids) => ({
      body: { id: id(), partyId: ids.consignor, consignmentIds: [ids.delivered] },
    }),
  ],
  'GET /invoices/summary': ['staff'],
  'GET /invoices/{id}': ['staff', (ids) => ({ at: [ids.invoice] })],
  'DELETE /invoices/{id}': ['staff', (ids) => ({ at: [ids.draft] })],
  'POST /invoices/preview': [
    'staff',
    (ids) => ({ body: { partyId: ids.consignor, consignmentIds: [ids.delivered] } }),
  ],
  'POST /invoices/{id}/issue': ['staff', (ids) => ({ at: [ids.draft], body: {} })],
  'POST /invoices/{id}/void': [
    'admin',
    (ids) => ({ at: [ids.unpaidInvoice], body: { reason: 'Wrong party' } }),
  ],
  'POST /invoices/{id}/credit-notes': [
    'admin',
    (ids) => ({
      at: [ids.invoice],
      body: { id: id(), subtotalPaise: 100, reason: 'Short' },
    }),
  ],
  'POST /invoices/{id}/debit-notes': [
    'staff',
    (ids) => ({
      at: [ids.invoice],
      body: { id: id(), subtotalPaise: 100, reason: 'Detention' },
    }),
  ],
  'POST /parties/{id}/refunds': [
    'admin',
    (ids) => ({ at: [ids.consignor], body: payment() }),
  ],
  'GET /parties/{id}/open-bills': ['staff', (ids) => ({ at: [ids.consignor] })],
  'GET /gstins': ['staff'],
  'PUT /month-end/{month}/filed': [
    'admin',
    () => ({ at: ['2020-04'], body: { filed: true } }),
  ],
  'POST /invoices/{id}/payment-link': ['staff', (ids) => ({ at: [ids.invoice] })],
  'GET /invoices/series': ['staff'],
  'PUT /invoices/series': ['admin', () => ({ body: { nextSequence: 500 } })],
  'POST /invoices/{id}/payments': [
    'staff',
    (ids) => ({ at: [ids.invoice], body: payment() }),
  ],
  'POST /consignments/{id}/receipts': [
    'staff',
    (ids) => ({ at: [ids.booked], body: payment() }),
  ],
  'POST /parties/{id}/receipts': [
    'staff',
    (ids) => ({ at: [ids.consignor], body: payment() }),
  ],
  'POST /invoices/{id}/credit-uses': [
    'staff',
    (ids) => ({ at: [ids.invoice], body: { id: id(), amountPaise: 100 } }),
  ],
  'GET /payments/{id}/receipt': ['staff', (ids) => ({ at: [ids.payment] })],
  'POST /payments/{id}/reverse': [
    'admin',
    (ids) => ({ at: [ids.payment], body: { reason: 'Bounced' } }),
  ],
  'GET /consignments/{id}/billing': ['staff', (ids) => ({ at: [ids.billed] })],
  'POST /consignments/{id}/adjustments': [
    'staff',
    (ids) => ({
      at: [ids.aboard],
      body: {
        id: id(),
        kind: 'charge',
        head: 'other',
        amountPaise: 100,
        reason: 'Detention',
      },
    }),
  ],
  'GET /unbilled': ['staff'],
  'GET /unbilled/total': ['staff'],
  'GET /parties/{id}/unbilled': ['staff', (ids) => ({ at: [ids.consignor] })],
  'POST /unbilled/bill': ['staff', (ids) => ({ body: { partyId: ids.consignor } })],
  'GET /parties/{id}/account': ['staff', (ids) => ({ at: [ids.consignor] })],
  'GET /parties/{id}/statement': ['staff', (ids) => ({ at: [ids.consignor] })],
  'PUT /parties/{id}/opening-balance': [
    'admin',
    (ids) => ({ at: [ids.consignor], body: { amountPaise: 100, asOf: '2020-04-01' } }),
  ],
  'GET /ageing': ['staff'],
  'GET /ageing/total': ['staff'],
  'GET /month-end/{month}': ['staff', () => ({ at: [today().slice(0, 7)] })],
  'GET /month-end/{month}/{file}': [
    'staff',
    () => ({ at: [today().slice(0, 7), 'b2cs'] }),
  ],
  'GET /pay/{link}': ['public', (ids) => ({ at: [ids.link] })],
  'GET /pay/{link}/invoice': ['public', (ids) => ({ at: [ids.link] })],
  'GET /reports': [
    'staff',
    (ids) => ({ query: { from: today(), to: today(), branchId: ids.branch } }),
  ],
};
