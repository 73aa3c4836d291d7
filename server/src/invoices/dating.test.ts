import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { monthEndCalls } from '@lorrybook/domain/invoices/month-end-calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { testServer } from '../testing/test-server';

const server = await testServer();
const goTo = (day: string) => server.setClock(`${day}T06:00:00Z`);
const refused = (request: Promise<unknown>, code: string) =>
  expect(request).rejects.toMatchObject({ problem: { code } });
let books: Books;
beforeEach(async () => {
  goTo('2027-01-20');
  books = await Books.open(server, { autoInvoice: 'off' });
});
const pickedUp = (pickupDate: string) =>
  books.deliver({ freightPaise: 100_000, pickupDate });
const setFiled = (month: string, body) =>
  books.admin.send(monthEndCalls.setFiled, { params: { month }, body });

test('an invoice is dated no earlier than its pickup or the last invoice, and never after today', async () => {
  const [first, second] = [await pickedUp('2027-01-10'), await pickedUp('2027-01-10')];
  goTo('2027-02-03');
  await refused(books.invoice([first], { issuedAt: '2027-02-04' }), 'invalid_input');
  await refused(books.invoice([first], { issuedAt: '2027-01-09' }), 'before_pickup');
  expect(await books.invoice([first], { issuedAt: '2027-01-31' })).toMatchObject({
    number: 'INV/26-27/00001',
    issuedAt: '2027-01-31',
    dueAt: '2027-03-02',
  });
  const body = { consignmentIds: [second], issuedAt: '2027-01-30' };
  expect((await books.admin.send(invoiceCalls.preview, { body })).dateFault).toContain(
    'INV/26-27/00001 is dated 31 Jan 2027'
  );
  const draft = await books.invoice([second], { draft: true });
  const issue = (issuedAt) =>
    books.admin.send(invoiceCalls.issue, { params: draft, body: { issuedAt } });
  await refused(issue('2027-01-30'), 'before_last_invoice');
  expect((await issue('2027-01-31')).number).toBe('INV/26-27/00002');
  expect(await books.monthFile('2027-01', 'docs')).toContain(
    'INV/26-27/00001,INV/26-27/00002,2,0'
  );
});

test('Bill everyone goes back across 31 March, and leaves goods that were picked up later', async () => {
  goTo('2027-04-03');
  const [march, april] = [await pickedUp('2027-03-30'), await pickedUp('2027-04-01')];
  expect((await books.bill(500)).number).toBe('INV/27-28/00001');
  const step = await books.admin.send(billingCalls.billNext, {
    body: { issuedAt: '2027-03-31' },
  });
  expect(step).toMatchObject({ consignmentCount: 1, done: true });
  expect((await books.billing(march)).invoice).toMatchObject({
    number: 'INV/26-27/00001',
    issuedAt: '2027-03-31',
  });
  expect((await books.billing(april)).invoice).toBeNull();
});

test('a filed month takes no invoice, nor does one before it, until it is reopened with a reason', async () => {
  const goods = await pickedUp('2026-12-28');
  await refused(books.file('2027-01'), 'month_not_over');
  goTo('2027-02-03');
  await books.file('2027-01');
  expect((await books.file('2027-01')).filings).toHaveLength(1);
  for (const issuedAt of ['2026-12-31', '2027-01-31'])
    await refused(books.invoice([goods], { issuedAt }), 'month_is_filed');
  await refused(setFiled('2027-01', { filed: false }), 'invalid_input');
  expect(
    await setFiled('2027-01', { filed: false, reason: 'A bill was missed' })
  ).toMatchObject({
    filed: false,
    filings: [{ filed: true }, { filed: false, reason: 'A bill was missed' }],
  });
  expect((await books.invoice([goods], { issuedAt: '2027-01-31' })).issuedAt).toBe(
    '2027-01-31'
  );
});

test('a late bill or void that races the filing is in the filed month, or is refused', async () => {
  const { id } = await books.bill(700);
  const goods = await Promise.all([1, 2, 3, 4].map(() => pickedUp('2027-01-10')));
  goTo('2027-02-03');
  const [asFiled] = await Promise.all([
    books.file('2027-01').then(() => books.monthFile('2027-01', 'register')),
    Promise.allSettled([
      books.void(id, true),
      ...goods.map((each) => books.invoice([each], { issuedAt: '2027-01-31' })),
    ]),
  ]);
  expect(await books.monthFile('2027-01', 'register')).toBe(asFiled);
});

test("a filed month keeps its files when the company's GSTIN is corrected", async () => {
  const gstin = '27PNEZ09009J1DM';
  await books.bill(700, { partyId: (await books.firm.addParty({ gstin })).id });
  goTo('2027-02-03');
  await books.file('2027-01');
  const asFiled = await books.monthFile('2027-01', 'b2b');
  await books.configure({ gstin });
  expect(await books.monthFile('2027-01', 'b2b')).toBe(asFiled);
});
