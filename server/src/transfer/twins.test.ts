import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { DB_FOLDER } from '../folders';
import { Firm } from '../testing/firm';
import { csvRows, exportFile, fileInput, importFile, said } from '../testing/imports';
import { testServer } from '../testing/test-server';
import { bookDelivered } from '../testing/trips';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(server);
});

const HEADINGS = 'Date,Consignor,Consignee,To,Weight,Freight';
const parcel = (freight, day = '5/1/27') =>
  `${day},Deccan Auto Parts,Konkan Hardware,Mumbai,30,${freight}`;
const load = (kind, ...lines) => importFile(firm.admin, kind, lines.join('\n'));
const bookings = async (q = undefined, { admin } = firm) =>
  (await admin.send(bookingCalls.list, { query: { q } })).items.reverse();

test('an export of parties adds nothing, however their names are spaced or repeated', async () => {
  const names = ['Shah  Traders', 'Rao\u00A0Stores\u200B', 'Cafe\u0301', 'Twin', 'Twin'];
  for (const [index, name] of names.entries()) {
    const params = await firm.addParty({ name });
    const body = { amountPaise: 500_000 + index, asOf: '2026-03-31' };
    await firm.admin.send(accountCalls.setOpening, { params, body });
  }
  const result = await load('parties', await exportFile(firm.admin, 'parties'));
  expect(result).toMatchObject({ readyCount: 0, knownCount: 7, faults: [] });
});

test('a second row with the same balance for one party is a fault, each time', async () => {
  const file = ['Name,Phone,City,Balance', ...Array(2).fill('Shah,9000000001,Pune,5000')];
  for (const addedCount of [1, 0]) {
    const result = await load('parties', ...file);
    expect(result.addedCount).toBe(addedCount);
    expect(said(result)).toEqual([expect.stringContaining('3 Balance “5000”: Row 2')]);
  }
});

test('a known party with another phone is a fault in its own city, and a likely twin elsewhere', async () => {
  await firm.addParty({ name: 'Shah', phone: '9000000001', city: 'Pune' });
  const known = 'Shah is already here with the phone 90000 00001';
  const inBooking = await load(
    'bookings',
    `${HEADINGS},Consignor phone`,
    '5/1/27,Shah,Konkan Hardware,Goa,3,10,9000000002'
  );
  expect(said(inBooking)).toEqual([expect.stringContaining(known)]);
  const result = await load(
    'parties',
    'Name,Phone,City',
    'Shah,9000000002,Pune',
    'Shah,9000000003,Agra'
  );
  expect(said(result)).toEqual([
    expect.stringContaining(`2 Phone “9000000002”: ${known}`),
  ]);
  expect(result).toMatchObject({
    addedCount: 1,
    twins: [{ row: 3, likeness: 'There is another Shah: 90000 00001, Pune' }],
  });
});

test('a balance is never given to one of two namesakes by chance', async () => {
  for (const phone of ['9000000001', '9000000002'])
    await firm.addParty({ name: 'Shah', phone });
  const result = await load('parties', 'Name,Balance', 'Shah,500');
  expect(result.readyCount).toBe(0);
  expect(said(result)).toEqual([
    '2 Name “Shah”: Several parties have this name. Give the phone',
  ]);
});

test('a paper LR number identifies its row, and finds its booking', async () => {
  await load(
    'bookings',
    `LR No,${HEADINGS}`,
    `00900,${parcel(1000)}`,
    `a/17,${parcel(5)}`
  );
  const again = await load(
    'bookings',
    `LR No,${HEADINGS}`,
    `900,${parcel(1200)}`,
    `A/17,${parcel(5)}`,
    `901,${parcel(1000)}`,
    `901,${parcel(7)}`
  );
  expect(again).toMatchObject({ addedCount: 1, knownCount: 1, twinCount: 0 });
  expect(said(again)).toEqual([
    '2 LR No “900”: Already here as PUN-26-000001, which differs in its freight. To correct it, edit that booking',
    '5 LR No “901”: Row 4 has this LR number too',
  ]);
  expect(await bookings('900')).toMatchObject([{ paperNumber: '00900' }]);
  expect(await bookings('A / 17')).toMatchObject([{ number: 'PUN-26-000002' }]);
});

test('each branch and each financial year has its own paper numbers', async () => {
  const body = { id: randomUUID(), name: 'Nashik', code: 'NSK', city: 'Nashik' };
  await firm.admin.send(branchCalls.create, { body });
  const rows = [`PUN,${parcel(1)}`, `NSK,${parcel(1)}`, `PUN,${parcel(1, '30/3/26')}`];
  expect(
    await load('bookings', `LR,Branch,${HEADINGS}`, ...rows.map((row) => `7,${row}`))
  ).toMatchObject({ addedCount: 3, faults: [] });
});

test('a booking whose number is in its remark gets the field, and is not imported again', async () => {
  const remarks = ['Earlier LR 900. Fragile', 'Earlier LR A/17', 'Earlier LR No. 5'];
  await load(
    'bookings',
    `${HEADINGS},Remark`,
    ...remarks.map((each) => `${parcel(1)},${each}`)
  );
  await firm.book({ remark: 'Earlier LR 12' });
  const [, fill] = readFileSync(`${DB_FOLDER}/migrations/0003_imports.sql`, 'utf8').split(
    '--> statement-breakpoint'
  );
  await server.services.database.db.execute(sql.raw(fill));
  const papers = (await bookings()).map(({ paperNumber }) => paperNumber);
  expect(papers).toEqual(['900', 'A/17', null, null]);
  expect(await load('bookings', `LR,${HEADINGS}`, `900,${parcel(1)}`)).toMatchObject({
    knownCount: 1,
  });
});

test('a corrected row with no number is shown as a likely twin, and can be left out', async () => {
  await load('bookings', HEADINGS, parcel(500), parcel(1000));
  const input = fileInput(
    'bookings',
    [HEADINGS, parcel(500), parcel(1200), parcel(9)].join('\n')
  );
  const twins = [
    { row: 3, likeness: 'PUN-26-000002 has the same day and parties, for ₹1,000.00' },
  ];
  expect(await firm.admin.send(transferCalls.preview, input)).toMatchObject({
    readyCount: 2,
    twins,
  });
  const query = { kind: 'bookings', twins: 'skip' };
  expect(await firm.admin.send(transferCalls.preview, { ...input, query })).toMatchObject(
    {
      readyCount: 1,
      knownCount: 2,
      twins,
    }
  );
});

test('an export brings another company only the loads still to be sent, with their money', async () => {
  await bookDelivered(firm);
  await firm.admin.send(bookingCalls.changeStatus, {
    params: await firm.book(),
    body: { id: randomUUID(), status: 'cancelled', reason: 'Not needed' },
  });
  await firm.book({
    freightTerms: 'paid',
    advance: { amountPaise: 40_000, method: 'upi' },
  });
  await firm.book({ freightTerms: 'paid' });
  const file = await exportFile(firm.admin, 'bookings');
  expect(await load('bookings', file)).toMatchObject({ knownCount: 4 });

  const other = await Firm.open(server);
  expect(said(await importFile(other.admin, 'bookings', file))).toEqual([
    expect.stringContaining('2 Status “Delivered”: Left out'),
    expect.stringContaining('3 Status “Cancelled”: Left out'),
  ]);
  expect(csvRows(await exportFile(other.admin, 'bookings'))).toMatchObject([
    { 'Paper LR number': 'PUN-26-000003', Received: '400.00' },
    { 'Paper LR number': 'PUN-26-000004', Received: '0.00' },
  ]);
});

test('a Paid row comes in paid, on its own day and once', async () => {
  const file = [`${HEADINGS},Terms`, `${parcel(1000)},Paid`, `${parcel(7)},To Pay`];
  await load('bookings', ...file);
  await load('bookings', ...file);
  const [paid, toPay] = await Promise.all(
    (await bookings()).map((params) =>
      firm.admin.send(billingCalls.ofConsignment, { params })
    )
  );
  expect(paid).toMatchObject({
    leftToCollectPaise: 0,
    receipts: [{ amountPaise: 105_000, at: '2027-01-05T06:30:00.000Z' }],
  });
  expect(toPay.receivedPaise).toBe(0);
});

test('custom fields named like the export’s own columns keep their values', async () => {
  const labels = ['Vehicle', 'Status', 'Freight', 'Invoice', 'Notes'];
  const customFields = labels.map((label) => ({ key: label, label, type: 'text' }));
  const custom = Object.fromEntries(labels.map((label) => [label, `My ${label}`]));
  const other = await Firm.open(server);
  for (const { admin } of [firm, other])
    await admin.send(companyCalls.update, { body: { customFields } });
  await firm.book({ custom });
  await importFile(other.admin, 'bookings', await exportFile(firm.admin, 'bookings'));
  expect(await bookings(undefined, other)).toMatchObject([{ custom, remark: '' }]);
});
