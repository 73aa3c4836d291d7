import { randomUUID } from 'node:crypto';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { monthEndCalls } from '@lorrybook/domain/invoices/month-end-calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { DAY_MS } from '@lorrybook/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { Books, paymentBody } from '../testing/books';
import { partyBody } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { arriveTrip, planTrip, startTrip } from '../testing/trips';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server);
});

const total = (query = {}) => books.admin.send(billingCalls.total, { query });
const payers = async () =>
  (await books.admin.send(billingCalls.payers, { query: {} })).items;
const billNext = (body = {}) => books.admin.send(billingCalls.billNext, { body });
const refusalOf = (ids, details = {}) =>
  books.admin.refusal(invoiceCalls.create, { body: books.invoiceBody(ids, details) });
const monthOf = ({ issuedAt }) => issuedAt.slice(0, 7);

test.each([
  ['27ZZZCR1001A1ZL', 'own_gstin', 'your own GSTIN'],
  ['27ZZZCR1001A1C0', 'unbillable_gstin', 'collecting tax (TCS)'],
])('no path invoices a party with the GSTIN %s', async (gstin, code, reason) => {
  const party = await books.firm.addParty({ name: 'Own Godown', gstin });
  await books.configure({ autoInvoice: 'issue' });
  const id = await books.deliver({ consignorId: party.id });
  expect((await refusalOf([id], { partyId: party.id })).code).toBe(code);
  expect(await billNext()).toMatchObject({ invoiceCount: 0, done: true });
  expect(await books.list()).toEqual([]);
  expect(await payers()).toMatchObject([{ obstacle: expect.stringContaining(reason) }]);
  expect(await total()).toMatchObject({ consignmentCount: 1, billableCount: 0 });
});

test('a draft cannot be issued once its party has the own GSTIN, and an issued one has no b2b row', async () => {
  const party = await books.firm.addParty({ name: 'Twin', gstin: '29ZZZCK3003C1ZE' });
  const issued = await books.bill(100_000, { partyId: party.id });
  const { id } = await books.bill(100_000, { partyId: party.id, draft: true });
  await books.configure({ gstin: '29ZZZCK3003C1ZE' });
  expect((await books.read(id)).obstacle).toContain('your own GSTIN');
  expect(
    (await books.admin.refusal(invoiceCalls.issue, { params: { id }, body: {} })).code
  ).toBe('own_gstin');
  const month = monthOf(issued);
  expect(await books.monthFile(month, 'b2b')).not.toContain(issued.number);
  expect(
    (await books.admin.send(monthEndCalls.summary, { params: { month } })).warnings
  ).toEqual([expect.stringContaining(issued.number)]);
});

test('a UIN is charged IGST and listed in b2b, and cannot be the company’s', async () => {
  const gstin = '0717USA00001UN5';
  const party = await books.firm.addParty({ name: 'Embassy', gstin });
  const invoice = await books.bill(100_000, { partyId: party.id });
  expect(invoice).toMatchObject({ igstPaise: 5000, placeOfSupply: '07' });
  expect(await books.monthFile(monthOf(invoice), 'b2b')).toContain(`${gstin},Embassy,`);
  expect(
    (await books.admin.refusal(companyCalls.update, { body: { gstin } })).errors
  ).toMatchObject([{ path: 'gstin' }]);
});

test.each([
  ['2717USA00001NR5', 'non-resident'],
  ['9917USA29001OS5', 'OIDAR'],
])('%s is refused by its name', async (gstin, name) => {
  const { errors } = await books.admin.refusal(partyCalls.create, {
    body: partyBody({ gstin }),
  });
  expect(errors).toEqual([{ path: 'gstin', message: expect.stringContaining(name) }]);
});

test('b2b leaves out a name that the offline tool would refuse', async () => {
  const names = ['Shah & Sons (Pune)', 'Shah [Pune]', 'A|B', 'A\\B', 'x'.repeat(100)];
  const issued = [];
  for (const name of names) {
    const party = await books.firm.addParty({ name, gstin: '29ZZZCK3003C1ZE' });
    issued.push(await books.bill(100, { partyId: party.id }));
  }
  const rows = (await books.monthFile(monthOf(issued[0]), 'b2b')).trim().split('\n');
  expect(rows.slice(1).map((row) => row.split(',')[1])).toEqual([
    names[0],
    '',
    '',
    '',
    '',
  ]);
});

test.each(['draft', 'issue'])(
  'in %s mode unpriced goods stay unbilled until they are priced',
  async (autoInvoice) => {
    await books.configure({ autoInvoice });
    const unpriced = await books.deliver({ freightPaise: 0 });
    const priced = await books.deliver();
    await billNext();
    expect(await books.list()).toMatchObject([{ consignmentIds: [priced] }]);
    expect((await refusalOf([unpriced])).code).toBe('unpriced');
    expect(await payers()).toMatchObject([{ unpricedCount: 1, obstacle: null }]);
    expect(await total()).toMatchObject({ unpricedCount: 1, billableCount: 0 });
    await books.admin.send(billingCalls.adjust, {
      params: { id: unpriced },
      body: {
        id: randomUUID(),
        kind: 'charge',
        head: 'freight',
        amountPaise: 20_000,
        reason: 'Agreed',
      },
    });
    expect(await billNext()).toMatchObject({ invoiceCount: 1, totalPaise: 21_000 });
  }
);

test('a post-dated cheque is refused wherever money is recorded', async () => {
  const { id, partyId, consignmentIds } = await books.bill(100_000);
  const body = paymentBody(105_000, {
    at: new Date(Date.now() + 15 * DAY_MS).toISOString(),
  });
  for (const [call, target] of [
    [paymentCalls.record, id],
    [paymentCalls.receive, consignmentIds[0]],
    [paymentCalls.spread, partyId],
  ]) {
    const { errors } = await books.admin.refusal(call, { params: { id: target }, body });
    expect(errors).toEqual([
      { path: 'at', message: expect.stringContaining('post-dated') },
    ]);
  }
  expect((await books.read(id)).paidPaise).toBe(0);
});

test('a step that is sent again bills nothing more, and answers as it did', async () => {
  await books.deliver();
  const step = { id: randomUUID() };
  const [first, twin] = await Promise.all([billNext(step), billNext(step)]);
  await books.deliver();
  expect(first).toMatchObject({ invoiceCount: 1, totalPaise: 105_000 });
  expect([twin, await billNext(step)]).toEqual([first, first]);
  expect((await total()).consignmentCount).toBe(1);
});

test('the total names arrived goods and saved drafts, up to the day asked for', async () => {
  const trip = await planTrip(books.firm, [await books.firm.book()]);
  await startTrip(books.admin, trip);
  await arriveTrip(books.admin, trip);
  await books.bill(70_000, { draft: true });
  await books.deliver();
  expect(await total()).toMatchObject({
    consignmentCount: 1,
    arrivedCount: 1,
    arrivedPaise: 100_000,
    arrivedNumbers: [expect.stringMatching(/^PUN-..-000001$/)],
    draftCount: 1,
    draftPaise: 70_000,
    drafts: [{ partyName: 'Deccan Auto Parts' }],
  });
  expect(await total({ upTo: '2020-01-31' })).toMatchObject({
    arrivedCount: 0,
    draftCount: 0,
  });
});
