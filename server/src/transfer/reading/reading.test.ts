import { partyCalls } from '@lorrybook/domain/parties/calls';
import { MAX_UNPACKED_BYTES, transferCalls } from '@lorrybook/domain/transfer/calls';
import { zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { importBatches } from '../../db/schema/imports';
import { Firm } from '../../testing/firm';
import {
  bookingRegister,
  csvRows,
  exportFile,
  fileInput,
  importFile,
  said,
} from '../../testing/imports';
import { testServer } from '../../testing/test-server';
import { dropExpiredPreviews } from '../expiry';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(server);
});

const HEADINGS = 'Date,Consignor,Consignee,To,Weight,Freight,Remark';
const PARCEL = '5/1/27,Deccan Auto Parts,Konkan Hardware,Mumbai,30,1000';
const load = (kind, ...lines) => importFile(firm.admin, kind, lines.join('\n'));
const preview = (kind, file, columns = undefined) =>
  firm.admin.send(transferCalls.preview, {
    ...fileInput(kind, file),
    query: { kind, columns: JSON.stringify(columns) },
  });
const refusal = async (file) =>
  (await firm.admin.refusal(transferCalls.preview, fileInput('parties', file))).detail;

test('a remark that is nearly all figures is read', async () => {
  const result = await load(
    'bookings',
    HEADINGS,
    `${PARCEL},"${'Rs.500, '.repeat(40)}paid"`
  );
  expect(result.addedCount).toBe(1);
});

test('a spreadsheet’s empty rows and columns are passed over', async () => {
  const emptyRows = bookingRegister(200) + '\r\n,,,,,,,,,,'.repeat(1_000_000);
  expect(await preview('bookings', emptyRows)).toMatchObject({ readyCount: 200 });
  const emptyColumns = `${bookingRegister(300)}\r`.replaceAll(
    '\r',
    `${','.repeat(16_373)}\r`
  );
  expect(await preview('bookings', emptyColumns)).toMatchObject({ readyCount: 300 });
});

test('a cell with a NUL, or with far too much, is the fault of its row alone', async () => {
  const rows = [
    `${PARCEL},`,
    PARCEL.replace('Auto', '\0'),
    `${PARCEL},${'1'.repeat(1e6)}`,
  ];
  const result = await load('bookings', HEADINGS, ...rows);
  expect(result.addedCount).toBe(1);
  expect(said(result)).toEqual([
    '3 Consignor “Deccan \uFFFD Parts”: Remove the unreadable character',
    `4 Remark “${'1'.repeat(60)}…”: Shorten this`,
  ]);
});

test('a preview lasts an hour from its last use, and is then removed', async () => {
  const { db } = server.services.database;
  const params = await preview('bookings', bookingRegister(600));
  for (const time of ['06:50', '07:40']) {
    server.setClock(`2027-01-06T${time}:00Z`);
    await dropExpiredPreviews(server.services);
    await firm.admin.send(transferCalls.addNext, { params });
  }
  server.setClock('2027-01-06T08:41:00Z');
  expect((await firm.admin.refusal(transferCalls.addNext, { params })).status).toBe(404);
  await dropExpiredPreviews(server.services);
  expect(await db.$count(importBatches)).toBe(0);
});

test.each(
  Object.entries({
    'two sides under one heading':
      'Sundry Debtors\nParticulars,Sundry Debtors,\n,Closing Balance,\n,Debit,Credit\nShah,"5,000.00",\nRao,,200\nGrand Total,"5,000.00",200',
    'dealings beside the balance':
      'Name of Ledger,Debit,Credit,Closing Balance\nShah,9000,4000,5000 Dr\nRao,1,201,200 Cr',
    'a column for the side':
      'Account Name,Op. Bal.,Dr/Cr,Mobile No,Station\nShah,5000,Dr,,Pune\nRao,200,Cr,9000000001,',
    'receivable and payable':
      'Name,Phone No.,Receivable Balance,Payable Balance\nShah,,5000,0\nRao,,0,200',
    'display names':
      'Display Name,Company Name,MobilePhone,Billing City,Opening Balance\nShah,,,,INR 5000.00\nRao,,,,-200',
  })
)('an accounting package’s list with %s imports', async (_, file) => {
  expect(await load('parties', file)).toMatchObject({ addedCount: 2, faults: [] });
  const exported = await exportFile(firm.admin, 'parties');
  expect(csvRows(exported).slice(2)).toMatchObject([
    { Name: 'Rao', 'Opening balance': '-200.00' },
    { Name: 'Shah', Phone: '', 'Opening balance': '5000.00' },
  ]);
  expect(await load('parties', exported)).toMatchObject({ knownCount: 4 });
});

test('the admin says which column is which', async () => {
  const file = 'List\nखाता,Gaon,Baki,Balance\nShah,Pune,50,7';
  expect(await refusal(file)).toContain('Row 2 has no heading for “Name”');
  expect(await preview('parties', file, {})).toMatchObject({
    missingColumns: ['Name'],
    readyCount: 0,
    columns: [{ heading: 'खाता', readAs: null }, {}, {}, { readAs: 'Opening balance' }],
  });
  const chosen = { खाता: 'Name', Gaon: 'City', Baki: 'Opening balance', Balance: null };
  expect(await preview('parties', file, chosen)).toMatchObject({
    missingColumns: [],
    sample: [{ title: 'Shah', detail: 'No phone · Pune', amountPaise: 5000 }],
  });
});

test('a workbook is read from its likeliest sheet, with its own row numbers', async () => {
  const day = { value: new Date('2026-03-31'), type: Date, format: 'mm/dd/yyyy' };
  const data = [
    [null],
    ['Party', 'Mobile', 'Balance', 'As on'],
    ['Shah, "Sons"', 9822012345, 1000.1 + 0.2, day],
    [null],
    ['Rao', 98220],
  ];
  const file = await writeWorkbook([
    { sheet: 'Notes', data: [['Read me']] },
    { sheet: 'Debtors', data },
  ]).toBuffer();
  const result = await importFile(firm.admin, 'parties', file);
  expect(result).toMatchObject({ sheets: ['Debtors', 'Notes'], totalPaise: 100_030 });
  expect(said(result)).toEqual(['5 Mobile “98220”: Enter a 10-digit phone number']);
  const { items } = await firm.admin.send(partyCalls.list, { query: { q: 'Shah' } });
  expect(items).toMatchObject([{ name: 'Shah, "Sons"', phone: '9822012345' }]);
  expect(await exportFile(firm.admin, 'parties')).toContain('1000.30,2026-03-31');

  expect(await refusal(file.subarray(0, 900))).toContain('This workbook cannot be read');
  const swollen = zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) });
  expect(await refusal(swollen)).toContain('holds too much');
});
