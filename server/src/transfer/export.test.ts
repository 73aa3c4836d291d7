import { companyCalls } from '@lorrybook/domain/company/calls';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { csvRows, exportFile } from '../testing/imports';
import { seedDeliveries } from '../testing/seed-deliveries';
import { testServer } from '../testing/test-server';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  server.setClock('2027-01-05T19:00:00Z');
  books = await Books.open(server);
});

const rows = async (kind) => csvRows(await exportFile(books.admin, kind));

test('an export holds every row once, across its pages, and only its own company’s', async () => {
  const { db } = server.services.database;
  await seedDeliveries(db, books.firm, { consignments: 2500, parties: 1200 });
  await (await Books.open(server)).deliver();
  const numbers = (await rows('bookings')).map((row) => row['LR number']);
  expect(numbers).toHaveLength(2500);
  expect(new Set(numbers).size).toBe(2500);
  expect(await rows('parties')).toHaveLength(1202);
});

test('bookings carry their custom fields, removed ones too, and no formula', async () => {
  const po = { key: 'po', label: '=PO', type: 'text' as const };
  const km = { key: 'km', label: 'Distance', type: 'number' as const };
  await books.configure({ customFields: [po, km] });
  await books.firm.book({ custom: { po: '@cmd', km: 150 } });
  await books.admin.send(companyCalls.update, { body: { customFields: [po] } });
  const response = await books.admin.fetch(transferCalls.export, {
    params: { kind: 'bookings' },
  });
  expect(response.headers.get('content-disposition')).toContain(
    'bookings-2027-01-06.csv'
  );
  expect(csvRows(await response.text())).toMatchObject([
    {
      'Booked on': '2027-01-06',
      Goods: 'Cartons',
      "'=PO": "'@cmd",
      'Removed fields': 'km: 150',
    },
  ]);
});

test('invoices and payments show what stands and what was undone, without drafts', async () => {
  const invoice = await books.bill(150_000);
  await books.pay(invoice.id, 57_500, { tdsPaise: 3000 });
  await books.reverse((await books.pay(invoice.id, 100)).id);
  await books.credit(invoice.id, 10_000);
  await books.void((await books.bill(1000)).id);
  await books.bill(1000, { draft: true });
  await books.firm.book({ advance: { amountPaise: 20_000, method: 'cash' } });

  expect(await rows('invoices')).toMatchObject([
    {
      Invoice: invoice.number,
      Date: '2027-01-06',
      CGST: '37.50',
      Total: '1575.00',
      Credited: '105.00',
      Balance: '865.00',
    },
    { Status: 'Void', Balance: '0.00', 'Void reason': 'Wrong party' },
  ]);
  expect(await rows('payments')).toMatchObject([
    { Invoice: invoice.number, Collected: '575.00', TDS: '30.00' },
    { Amount: '1.00', Collected: '0.00', 'Reversed on': '2027-01-06' },
    { Invoice: '', 'LR number': 'PUN-26-000004', Method: 'Cash', Collected: '200.00' },
  ]);
});

test('only an admin exports', async () => {
  const operator = await books.firm.hire('operator');
  const refusal = await operator.refusal(transferCalls.export, {
    params: { kind: 'parties' },
  });
  expect(refusal.status).toBe(403);
});
