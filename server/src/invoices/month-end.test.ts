import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import {
  type MonthFile,
  monthEndCalls,
} from '@lorrybook/domain/invoices/month-end-calls';
import { expect, test } from 'vitest';
import { Books } from '../testing/books';
import { testServer } from '../testing/test-server';

const server = await testServer();
server.setClock('2027-01-06T06:00:00Z');
const books = await Books.open(server, { autoInvoice: 'off' });
const { firm, admin } = books;
const party = async (name: string, gstin: string) => ({
  partyId: (await firm.addParty({ name, gstin })).id,
});
const fromGoa = async (freightPaise: number) =>
  books.invoice([await books.deliver({ freightPaise, pickupStateCode: '30' })]);

const kaveri = await party('Kaveri Mills, Hosur', '29ZZZCK3003C1ZE');
const registered = await books.bill(100_000, kaveri);
await books.bill(100_100, await party('श्री गणेश ट्रेडर्स', '27PNEZ09009J1DM'));
await books.bill(200_000, {
  ...(await party('=HYPERLINK("x")', '27ABCDE1234F1Z5')),
  treatment: 'reverse',
});
await books.void((await books.bill(999)).id);
// With 5% these fall just either side of ₹1,00,000.
await fromGoa(9_523_809);
const large = await fromGoa(9_523_810);
const small = await books.bill(50_000);
await admin.send(invoiceCalls.setSeries, { body: { nextSequence: 20 } });
const exempt = await books.bill(30_000, { treatment: 'exempt' });
await books.configure({ invoicePrefix: 'SR' });
await books.bill(7000, { treatment: 'reverse' });
await books.bill(999, { draft: true });
for (const { id } of [registered, large, small, exempt]) await books.credit(id, 10_000);
server.setClock('2027-02-01T00:01:00+05:30');
await books.credit(small.id, 5000);

const HSN =
  'HSN,Description,UQC,Total Quantity,Total Value,Rate,Taxable Value,Integrated Tax Amount,Central Tax Amount,State/UT Tax Amount,Cess Amount';
const B2CS =
  'Type,Place Of Supply,Rate,Applicable % of Tax Rate,Taxable Value,Cess Amount,E-Commerce GSTIN';
const JANUARY: Record<Exclude<MonthFile, 'register'>, string[]> = {
  b2b: [
    'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
    '29ZZZCK3003C1ZE,"Kaveri Mills, Hosur",INV/26-27/00001,06-Jan-2027,1050.00,29-Karnataka,N,,Regular B2B,,5,1000.00,0',
    '27PNEZ09009J1DM,,INV/26-27/00002,06-Jan-2027,1051.05,27-Maharashtra,N,,Regular B2B,,5,1001.00,0',
    '27ABCDE1234F1Z5,,INV/26-27/00003,06-Jan-2027,2000.00,27-Maharashtra,Y,,Regular B2B,,5,2000.00,0',
  ],
  b2cl: [
    'Invoice Number,Invoice date,Invoice Value,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
    'INV/26-27/00006,06-Jan-2027,100000.01,30-Goa,,5,95238.10,0,',
  ],
  b2cs: [B2CS, 'OE,30-Goa,5,,95238.09,0,', 'OE,27-Maharashtra,5,,400.00,0,'],
  cdnr: [
    'GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    '29ZZZCK3003C1ZE,"Kaveri Mills, Hosur",CN/26-27/00001,06-Jan-2027,C,29-Karnataka,N,Regular B2B,105.00,,5,100.00,0',
  ],
  cdnur: [
    'UR Type,Note Number,Note Date,Note Type,Place Of Supply,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    'B2CL,CN/26-27/00002,06-Jan-2027,C,30-Goa,105.00,,5,100.00,0',
  ],
  exemp: [
    'Description,Nil Rated Supplies,Exempted(other than nil rated/non GST supply),Non-GST Supplies',
    'Intra-State supplies to unregistered persons,0,200.00,0',
  ],
  'hsn-b2b': [
    HSN,
    '996511,Transport of goods by road,NA,0,3996.05,5,3901.00,45.00,25.03,25.03,0',
  ],
  'hsn-b2c': [
    HSN,
    '996511,Transport of goods by road,NA,0,200315.00,5,190776.19,9518.81,10.00,10.00,0',
    '996511,Transport of goods by road,NA,0,200.00,0,200.00,0.00,0.00,0.00,0',
  ],
  docs: [
    'Nature of Document,Sr. No. From,Sr. No. To,Total Number,Cancelled',
    'Invoices for outward supply,INV/26-27/00001,INV/26-27/00007,7,1',
    'Invoices for outward supply,INV/26-27/00020,INV/26-27/00020,1,0',
    'Invoices for outward supply,SR/26-27/00021,SR/26-27/00021,1,0',
    'Credit Note,CN/26-27/00001,CN/26-27/00004,4,0',
  ],
};

test.each(Object.entries(JANUARY))(
  '%s has the exact headings and rows',
  async (file, lines) => {
    expect(await books.monthFile('2027-01', file as MonthFile)).toBe(
      `${lines.join('\r\n')}\r\n`
    );
  }
);

test('a credit note counts in the Indian month in which it was issued', async () => {
  expect(await books.monthFile('2027-02', 'b2cs')).toBe(
    `${B2CS}\r\nOE,27-Maharashtra,5,,-50.00,0,\r\n`
  );
});

test('the register lists every number, and keeps names as text', async () => {
  const lines = (await books.monthFile('2027-01', 'register')).trimEnd().split('\r\n');
  expect(lines).toHaveLength(1 + 9 + 4);
  expect(lines[2]).toContain(
    'श्री गणेश ट्रेडर्स,27PNEZ09009J1DM,27-Maharashtra,Forward charge,996511,5,1001.00,25.03,25.03,0.00,-0.01,1051.05'
  );
  expect(lines[3]).toContain(`"'=HYPERLINK(""x"")"`);
  expect(lines[4]).toMatch(/,Void,.*,0\.00$/);
  expect(lines[10]).toMatch(/Credit Note,Issued,INV\/26-27\/00001,.*,-105\.00$/);
});

test('the summary counts the month, and names what needs a look', async () => {
  expect(
    await admin.send(monthEndCalls.summary, { params: { month: '2027-01' } })
  ).toMatchObject({
    invoiceCount: 8,
    voidCount: 1,
    creditNoteCount: 4,
    totalPaise: 399_605 + 20_031_500 + 20_000 + 7000,
    warnings: [
      expect.stringContaining('SR/26-27/00021'),
      expect.stringContaining('INV/26-27/00003'),
    ],
  });
  expect(
    (await admin.refusal(monthEndCalls.summary, { params: { month: '2027-13' } })).status
  ).toBe(400);
});
