import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { and, eq, ne, sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { driverError } from '../db/faults';
import { lines } from '../db/schema/ledger';
import { asMember } from '../db/work';
import { Books, paymentBody } from '../testing/books';
import { ledgerFaults } from '../testing/ledger-audit';
import { testServer } from '../testing/test-server';
import { bookInTransit, deliver } from '../testing/trips';
import { debit } from './entry';
import { post } from './post';

const server = await testServer();
const { db } = server.services.database;
let books: Books;
beforeEach(async () => {
  books = await Books.open(server, { autoInvoice: 'off' });
});
afterEach(async () => expect(await ledgerFaults(db)).toEqual([]));

const cash = (amountPaise) => ({ amountPaise, method: 'cash' }) as const;
const account = (params = books.firm.consignor) =>
  books.admin.send(accountCalls.read, { params });
const statement = async (params = books.firm.consignor) =>
  (await books.admin.send(accountCalls.statement, { params, query: {} })).items.map(
    ({ kind, amountPaise }) => [kind, amountPaise]
  );
const setOpening = (amountPaise) =>
  books.admin.send(accountCalls.setOpening, {
    params: books.firm.consignor,
    body: { amountPaise, asOf: '2020-04-01' },
  });
const firstLeg = async ({ tripId }) =>
  (await books.admin.send(tripCalls.read, { params: { id: tripId } })).consignments[0];

test.each([
  'update ledger_entries set amount_paise = 1',
  'update ledger_lines set amount_paise = 1',
  'update ledger_allocations set amount_paise = 1',
  'delete from ledger_lines',
  'truncate ledger_allocations',
])("the database refuses even its owner's %s", async (statement) => {
  await books.pay((await books.bill(100_000)).id, 500);
  const fault = await db.execute(sql.raw(statement)).catch(driverError);
  expect(fault.message).toContain('is never changed');
});

test('an entry that does not balance is not posted', async () => {
  const lopsided = { kind: 'payment', amountPaise: 5, lines: [debit('bank', 5)] };
  await expect(
    asMember(server.services, books.admin.member, (work) => post(work, [lopsided]))
  ).rejects.toThrow('5 paise out');
});

test('ageing shows the advances that set it apart from the statement', async () => {
  await setOpening(7_500_00);
  await books.firm.book({ freightPaise: 2_000_00, advance: cash(2_100_00) });
  const figures = {
    outstandingPaise: 7_500_00,
    advancesPaise: 2_100_00,
    balancePaise: 5_400_00,
  };
  expect(await books.admin.send(accountCalls.ageingTotal, {})).toMatchObject(figures);
  const { items } = await books.admin.send(accountCalls.ageing, { query: {} });
  expect(items).toMatchObject([figures]);
});

test("a Paid booking edited to To Pay leaves the consignor's cash with the consignor", async () => {
  const { firm, admin } = books;
  const booking = await firm.book({ freightTerms: 'paid', advance: cash(1_050_00) });
  const body = {
    ...firm.bookingBody({ freightTerms: 'to_pay' }),
    version: booking.version,
  };
  await admin.send(bookingCalls.update, { params: booking, body });
  expect(await statement()).toEqual([['advance', -1_050_00]]);
  expect(await statement(firm.consignee)).toEqual([]);
  expect(await books.billing(booking.id)).toMatchObject({
    receivedPaise: 0,
    leftToCollectPaise: 1_050_00,
    refundDuePaise: 1_050_00,
  });
});

test('an advance that staff invoice to another party moves in both statements, and back on a void', async () => {
  const { consignee } = books.firm;
  const id = await books.deliver({ advance: cash(400_00) });
  const invoice = await books.invoice([id], { partyId: consignee.id });
  expect(await statement()).toEqual([
    ['payment', -400_00],
    ['transfer', 400_00],
  ]);
  expect(await statement(consignee)).toEqual([
    ['invoice', 1_050_00],
    ['transfer', -400_00],
  ]);
  await books.void(invoice.id);
  expect([await account(), await account(consignee)]).toMatchObject([
    { balancePaise: -400_00 },
    { balancePaise: 0 },
  ]);
  const again = await books.invoice([id], { partyId: consignee.id });
  await books.reverse(again.payments[0].id);
  expect([await account(), await account(consignee)]).toMatchObject([
    { balancePaise: 0 },
    { balancePaise: 1_050_00 },
  ]);
});

test('lowering an opening credit reopens the invoices that it no longer covers', async () => {
  await setOpening(-2_100_00);
  const [first, second] = [await books.bill(1_000_00), await books.bill(1_000_00)];
  for (const { id } of [first, second]) await books.useCredit(id, 1_050_00);
  await setOpening(-1_050_00);
  expect(await books.list()).toMatchObject([{ status: 'issued' }, { status: 'paid' }]);
  expect(await setOpening(0)).toMatchObject({
    notDuePaise: 2_100_00,
    over90Paise: 0,
    balancePaise: 2_100_00,
  });
  expect(await books.read(first.id)).toMatchObject({
    status: 'issued',
    payments: [{ reversalReason: 'The opening balance was changed' }],
  });
});

test('a use of credit is reversed whole from the end that gave it', async () => {
  const [source, later] = [await books.bill(1_000_00), await books.bill(1_000_00)];
  await books.pay(source.id, 1_350_00);
  await books.useCredit(later.id, 300_00);
  const given = (await books.read(source.id)).payments[1];
  expect(given).toMatchObject({ amountPaise: -300_00, reference: later.number });
  expect(await books.reverse(given.id)).toMatchObject({
    id: given.id,
    reversalReason: 'Cheque bounced',
  });
  expect(await account()).toMatchObject({
    outstandingPaise: 1_050_00,
    excessPaise: 300_00,
  });
});

test("a reversed collection leaves the trip's cash", async () => {
  const booking = await bookInTransit(books.firm, { freightTerms: 'to_pay' });
  const pod = await deliver(books.admin, booking, { collectedPaise: 10_500_00 });
  expect((await firstLeg(booking)).collectedPaise).toBe(10_500_00);
  await books.reverse(pod.id);
  expect((await firstLeg(booking)).collectedPaise).toBe(0);
});

test('cash is held by the branch or the driver who took it', async () => {
  const { firm, admin } = books;
  const booking = await bookInTransit(firm, {
    freightTerms: 'to_pay',
    advance: cash(50_00),
  });
  await deliver(admin, booking, { collectedPaise: 1_000_00 });
  await books.pay((await books.bill(100_00)).id, 7_00, { method: 'upi' });
  const { driverMemberId } = await admin.send(tripCalls.read, {
    params: { id: booking.tripId },
  });
  const held = await db
    .select()
    .from(lines)
    .where(
      and(
        eq(lines.companyId, firm.company.id),
        eq(lines.kind, 'payment'),
        ne(lines.account, 'party')
      )
    )
    .orderBy(lines.ordinal);
  expect(held).toMatchObject([
    { account: 'branch_cash', holderId: firm.branch.id, amountPaise: 50_00 },
    { account: 'driver_cash', holderId: driverMemberId, amountPaise: 1_000_00 },
    { account: 'bank', holderId: null, amountPaise: 7_00 },
  ]);
});

test('two To Pay loads on a part-paid invoice are asked for its balance between them', async () => {
  const { firm } = books;
  const loads = [];
  for (const freightPaise of [1_000_00, 2_000_00])
    loads.push(await bookInTransit(firm, { freightTerms: 'to_pay', freightPaise }));
  const { id } = await books.invoice(
    loads.map((each) => each.id),
    { partyId: firm.consignee.id }
  );
  const asked = async () =>
    (await Promise.all(loads.map(firstLeg))).map((leg) => leg.collectPaise);
  await books.pay(id, 1_050_00);
  expect(await asked()).toEqual([0, 2_100_00]);
  await books.admin.send(paymentCalls.receive, {
    params: loads[1],
    body: paymentBody(100_00),
  });
  expect(await asked()).toEqual([0, 2_000_00]);
});

test('any part of a receipt leads to the whole of it', async () => {
  for (const paise of [1_000_00, 2_000_00]) await books.bill(paise);
  const spread = await books.admin.send(paymentCalls.spread, {
    params: books.firm.consignor,
    body: paymentBody(3_000_00),
  });
  expect(
    await books.admin.send(paymentCalls.receipt, { params: spread.parts[1] })
  ).toEqual(spread);
});

test('the other staff are told of money taken with a booking', async () => {
  const operator = await books.firm.hire('operator');
  const { id } = await books.firm.book({ advance: cash(450_00) });
  const { items } = await operator.send(notificationCalls.list, { query: {} });
  expect(items).toContainEqual(
    expect.objectContaining({ title: '₹450 received', subjectId: id })
  );
});
