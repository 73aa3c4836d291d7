import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { MAX_IMPORT_BYTES, transferCalls } from '@lorrybook/domain/transfer/calls';
import { importTemplate } from '@lorrybook/domain/transfer/template';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import {
  bookingRegister,
  csvRows,
  exportFile,
  fileInput,
  finishImport,
  importFile,
  said,
} from '../testing/imports';
import { testServer } from '../testing/test-server';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(server);
});

const HEADINGS = 'Date,Consignor,Consignee,To,Pkgs,Weight,Freight';
const PARCEL = '5/1/27,deccan auto parts,Konkan Hardware,Mumbai,3,30,1000';
const load = (kind, ...lines) => importFile(firm.admin, kind, lines.join('\n'));
const preview = (kind, text, by = firm.admin) =>
  by.send(transferCalls.preview, fileInput(kind, text));
const bookings = async () =>
  (await firm.admin.send(bookingCalls.list, { query: { limit: 1000 } })).items.reverse();
const partiesNamed = async (q) =>
  (await firm.admin.send(partyCalls.list, { query: { q } })).items;
const openingOf = async (q) =>
  (await firm.admin.send(accountCalls.read, { params: (await partiesNamed(q))[0] }))
    .opening;

test('parties come in with their balances, however the sheet was kept', async () => {
  const file = [
    'Sundry debtors;;;',
    'PARTY NAME;Mobile No.;GST No;Station;Op. Bal;As on;Salesman',
    'Ganesh Traders;+91 98220-12345;24aaacg1234a1z5;Surat;₹1,25,000.50 Dr;31-Mar-26;Raju',
    'श्री गणेश;09822054321;URP;Nashik;2,500 Cr;;',
    'Total;;;;1,22,500.50;;',
  ];
  expect(await load('parties', ...file)).toMatchObject({
    addedCount: 2,
    faults: [],
    totalRows: [5],
    totalPaise: 12_250_050,
  });
  expect(await partiesNamed('Ganesh')).toMatchObject([
    { phone: '9822012345', gstin: '24AAACG1234A1Z5', stateCode: '24' },
  ]);
  expect(await openingOf('Ganesh')).toEqual({
    amountPaise: 12_500_050,
    asOf: '2026-03-31',
  });
  expect(await openingOf('श्री')).toEqual({ amountPaise: -250_000, asOf: '2027-01-06' });

  const [params] = await partiesNamed('Ganesh');
  await firm.admin.send(partyCalls.update, { params, body: { name: 'Renamed' } });
  expect(await load('parties', ...file)).toMatchObject({ readyCount: 0, knownCount: 2 });
});

test('a party is matched by name and phone or GSTIN, and its balance is never overwritten', async () => {
  await firm.addParty({ name: 'D’Souza Stores' });
  const result = await load(
    'parties',
    'Name,Phone,GSTIN,City,Balance,Dr/Cr',
    "D'SOUZA STORES,9876543210,,Goa,100,Cr",
    "D'Souza Stores,9876543210,,Goa,200,",
    'Sharma,9000000001,27AAACG1234A1Z5,Pune,,',
    'Sharma,9000000001,24AAACG1234A1Z5,Surat,,',
    'Sharma,9000000002,27AAACG1234A1Z5,Pune,,',
    'Sharma,9000000003,,Agra,,'
  );
  expect(result).toMatchObject({ addedCount: 4, newPartyCount: 3, knownCount: 1 });
  expect(said(result)).toEqual([
    '3 Balance “200”: Row 2 gives this party’s balance too. Keep one row, with their sum',
  ]);
  expect(said(await load('parties', 'Name,Balance', "D'Souza Stores,200"))).toEqual([
    '2 Balance “200”: This party already has an opening balance of −₹100.00',
  ]);
  expect(await partiesNamed('Souza')).toMatchObject([{ city: 'Pune' }]);
  expect(await openingOf('Souza')).toMatchObject({ amountPaise: -10_000 });
});

test('two identical rows are two bookings, and the same file again is none', async () => {
  expect(await load('bookings', HEADINGS, PARCEL, PARCEL)).toMatchObject({
    addedCount: 2,
  });
  const resaved = '2027-01-05;Deccan Auto Parts;KONKAN HARDWARE;Mumbai;3;30 kg;₹1,000.00';
  expect(
    await load('bookings', HEADINGS.replaceAll(',', ';'), resaved, resaved, resaved)
  ).toMatchObject({ knownCount: 2, addedCount: 1 });
  expect((await bookings()).map(({ number }) => number.slice(-2))).toEqual([
    '01',
    '02',
    '03',
  ]);

  const other = await Firm.open(server);
  const elsewhere = await importFile(other.admin, 'bookings', `${HEADINGS}\n${PARCEL}`);
  expect(elsewhere.addedCount).toBe(1);
});

test('each fault names its row, value and fix, and the mended file adds only those rows', async () => {
  await firm.addParty({ name: 'Twin', phone: '9000000001' });
  await firm.addParty({ name: 'Twin', phone: '9000000002' });
  const first = await load(
    'bookings',
    HEADINGS,
    PARCEL,
    '31/2/27,Twin,Stranger,Mumbai,3,30,1.500',
    '5/1/27,Deccan Auto Parts,Konkan Hardware,,0,30,-5',
    '5/1/27,Deccan Auto Parts,Konkan Hardware,Mumbai,3,0,'
  );
  expect(first).toMatchObject({ addedCount: 1, faultyCount: 3 });
  expect(said(first)).toEqual([
    '3 Date “31/2/27”: Write the day, month and year, like 25/01/2027',
    '3 Freight “1.500”: Write rupees with at most two decimals after a point, like 1,25,000.50',
    "3 Consignor “Twin”: Several parties have this name. Give the consignor's phone",
    "3 Consignee “Stranger”: No such party. Import parties first, or give the consignee's phone to add it",
    '4 To: Enter the destination',
    '4 Pkgs “0”: Enter at least 1',
    '4 Freight “-5”: Enter 0 or more',
    '5 Weight “0”: Give a parcel’s weight, above 0',
    '5 Freight: Enter the freight, or 0',
  ]);

  const second = await load(
    'bookings',
    `${HEADINGS},Sender mobile,Receiver mobile`,
    `${PARCEL},9876543210,9123456780`,
    '28/2/27,Twin,Stranger,Mumbai,3,30,1500,9000000002,9000000003'
  );
  expect(second).toMatchObject({ knownCount: 1, addedCount: 1, newPartyCount: 1 });
  expect(await partiesNamed('Stranger')).toMatchObject([{ city: 'Mumbai' }]);
});

test('a row keeps its exact weight, its branch, its pickup state and its custom fields', async () => {
  const body = { id: randomUUID(), name: 'Nashik Road', code: 'NSK', city: 'Nashik' };
  await firm.admin.send(branchCalls.create, { body });
  const customFields = [
    { key: 'po', label: 'PO date', type: 'date' as const },
    { key: 'km', label: 'Distance', type: 'number' as const },
  ];
  await firm.admin.send(companyCalls.update, { body: { customFields } });
  const pair = '5/1/27,Deccan Auto Parts,Konkan Hardware,Goa';
  const result = await load(
    'bookings',
    `${HEADINGS},Branch,From,Vehicle type,Capacity,Terms,Bilty No,po date,Distance`,
    `${pair},3,100,900,nsk,,,,To-Pay,A/17,2.1.27,"1,200"`,
    `${pair},,,45000,,Nashik,Open truck,9 MT,TBB,,,`,
    `${pair},1,5,100,Pune,Surat,,,,,,`,
    `${pair},1,5,100,Agra,,,,,,,`
  );
  expect(said(result)).toEqual([expect.stringContaining('5 Branch “Agra”: No branch')]);
  expect(await bookings()).toMatchObject([
    {
      number: 'NSK-26-000001',
      packageCount: 3,
      weightKg: 100,
      freightTerms: 'to_pay',
      paperNumber: 'A/17',
      remark: '',
      custom: { po: '2027-01-02', km: 1200 },
    },
    { number: 'NSK-26-000002', type: 'ftl', capacityT: 9, pickupCity: null },
    { number: 'PUN-26-000001', pickupCity: 'Surat', pickupStateCode: '24' },
  ]);
});

test.each(['parties', 'bookings', 'rates'] as const)(
  'the %s template imports as it is',
  async (kind) => {
    const result = await load(kind, importTemplate(kind, []));
    expect(result).toMatchObject({ addedCount: 1, faults: [] });
    expect(result.columns.filter(({ heading, readAs }) => heading !== readAs)).toEqual(
      []
    );
  }
);

test('a preview adds nothing, and an import that stopped is finished by the same file', async () => {
  const file = bookingRegister(600);
  const { id } = await preview('bookings', file);
  expect(await bookings()).toEqual([]);
  const progress = await firm.admin.send(transferCalls.addNext, { params: { id } });
  expect(progress).toEqual({ readyCount: 600, doneCount: 250, addedCount: 250 });

  expect(await load('bookings', file)).toMatchObject({
    knownCount: 250,
    addedCount: 350,
  });
  expect(
    (await firm.admin.refusal(transferCalls.addNext, { params: { id } })).status
  ).toBe(404);
  const papers = (await bookings()).map(({ paperNumber }) => paperNumber);
  expect(papers).toEqual(Array.from({ length: 600 }, (_, n) => String(n + 1)));
});

test('two admins who import one file at once add it once', async () => {
  const admins = [firm.admin, await firm.hire('admin')];
  const previews = await Promise.all(
    admins.map((admin) => preview('bookings', bookingRegister(300), admin))
  );
  const [one, other] = await Promise.all(
    admins.map((admin, index) => finishImport(admin, previews[index]))
  );
  expect(one.addedCount + other.addedCount).toBe(300);
  expect(await bookings()).toHaveLength(300);
  expect(await partiesNamed('Trader')).toHaveLength(15);
});

test('a party deleted after the preview stops the import with the way on', async () => {
  const { id } = await preview('bookings', `${HEADINGS}\n${PARCEL}`);
  await firm.admin.send(partyCalls.remove, { params: firm.consignee });
  expect(
    await firm.admin.refusal(transferCalls.addNext, { params: { id } })
  ).toMatchObject({
    detail: 'Consignee not found. Choose the file again to add the rest.',
  });
});

test('an export adds nothing to its own company, and moves whole to another', async () => {
  const payer = await firm.addParty({
    name: '=HYPERLINK("x")',
    gstin: '24AAACG1234A1Z5',
  });
  await firm.book({ payerId: payer.id, ewayBillNo: '181234567890', loadingPaise: 5050 });
  await firm.book({ type: 'ftl', freightTerms: 'to_pay' });
  await load('parties', 'Name,Phone,City,Balance', 'Owed,9000000001,Pune,-12.50');
  const other = await Firm.open(server);
  for (const kind of ['parties', 'bookings'] as const) {
    const file = await exportFile(firm.admin, kind);
    expect(await load(kind, file)).toMatchObject({ readyCount: 0, faults: [] });
    await importFile(other.admin, kind, file);
    const withoutPapers = (text) =>
      csvRows(text).map(({ 'Paper LR number': _, ...row }) => row);
    expect(withoutPapers(await exportFile(other.admin, kind))).toEqual(
      withoutPapers(file)
    );
  }
});

test('what cannot be read is refused with the reason', async () => {
  const refusal = (content, by = firm.admin) =>
    by.refusal(transferCalls.preview, fileInput('bookings', content));
  const latin1 = new Uint8Array(Buffer.from(`${HEADINGS}\nCafé`, 'latin1'));
  expect((await refusal(latin1)).detail).toContain('CSV UTF-8');
  expect((await refusal(HEADINGS)).detail).toBe('There are no rows under the headings.');
  expect((await refusal(new Uint8Array(MAX_IMPORT_BYTES + 1))).status).toBe(413);
  expect((await refusal(HEADINGS, await firm.hire('operator'))).status).toBe(403);
  const noFile = await firm.admin.refusal(transferCalls.preview, {
    query: { kind: 'parties' },
  });
  expect(noFile.errors).toMatchObject([{ path: 'file' }]);
});
