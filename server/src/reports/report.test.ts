import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { reportCalls } from '@lorrybook/domain/reports/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { sendPartnerEvent } from '../testing/partner';
import { testServer } from '../testing/test-server';
import { bookInTransit, on } from '../testing/trips';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  server.setClock('2027-01-04T06:00:00Z');
  books = await Books.open(server);
});

const report = (from, to = from, branchId = undefined) =>
  books.admin.send(reportCalls.read, { query: { from, to, branchId } });
const deliverAt = (docket, at) =>
  sendPartnerEvent(books.firm, books.partner, { docket, at });

test('a booking, an invoice and a payment each count on their Indian day', async () => {
  // The clock runs on from where it is set, so each step has a few minutes.
  for (const time of ['04T23:55', '05T00:00', '05T23:55', '06T00:00']) {
    server.setClock(`2027-01-${time}:00+05:30`);
    await books.pay((await books.bill(100_000)).id, 500);
  }
  expect(await report('2027-01-05')).toMatchObject({
    bookingCount: 2,
    invoicedPaise: 210_000,
    collectedPaise: 1000,
  });
  const { days } = await report('2027-01-01', '2027-01-31');
  expect(days.map(({ day, bookingCount }) => [day, bookingCount])).toEqual([
    ['2027-01-04', 1],
    ['2027-01-05', 2],
    ['2027-01-06', 1],
  ]);
});

test('a delivery is on time until the last millisecond of its expected day', async () => {
  const dispatch = () =>
    books.dispatch({ pickupDate: '2027-01-04', expectedDate: '2027-01-05' });
  const [early, last, late] = [await dispatch(), await dispatch(), await dispatch()];
  await dispatch();
  server.setClock('2027-01-07T06:00:00Z');
  await deliverAt(early, '2027-01-04T18:30:00.000Z');
  await deliverAt(last, '2027-01-05T18:29:59.999Z');
  await deliverAt(late, '2027-01-05T18:30:00.000Z');
  expect(await report('2027-01-04')).toMatchObject({ bookingCount: 4, onTimePct: null });
  expect(await report('2027-01-05')).toMatchObject({ deliveryCount: 2, onTimePct: 100 });
  expect(await report('2027-01-06')).toMatchObject({ deliveryCount: 1, onTimePct: 0 });
  expect((await report('2027-01-04', '2027-01-06')).onTimePct).toBe(66.7);
});

test('a load that is past its date and undelivered shows as overdue, however old', async () => {
  const { firm, admin } = books;
  const due = { pickupDate: '2027-01-04', expectedDate: '2027-01-05' };
  await bookInTransit(firm, due);
  await firm.book({ ...due, expectedDate: '2027-01-12' });
  await deliverAt(await books.dispatch(due), '2027-01-04T07:00:00Z');
  const returned = await bookInTransit(firm, due);
  await admin.send(tripCalls.flag, on(returned, { flag: 'returned', reason: 'Refused' }));
  server.setClock('2027-01-12T06:00:00Z');
  expect(await report('2027-01-01', '2027-01-31')).toMatchObject({
    onTimePct: 100,
    overdueCount: 1,
  });
  expect((await report('2027-01-12')).overdueCount).toBe(1);
  expect((await report('2027-01-04')).overdueCount).toBe(0);
});

test('flagged goods are counted apart from their status', async () => {
  const { firm, admin } = books;
  await admin.send(
    bookingCalls.changeStatus,
    on(await firm.book(), { status: 'cancelled' })
  );
  await bookInTransit(firm);
  const returned = await bookInTransit(firm);
  await admin.send(tripCalls.flag, on(returned, { flag: 'returned', reason: 'Refused' }));
  expect(await report('2027-01-04')).toMatchObject({
    bookingCount: 3,
    byStatus: { cancelled: 1, in_transit: 1, booked: 0 },
    flagged: { returned: 1, withdrawn: 0 },
  });
});

test('only issued invoices are invoiced, and only money is collected', async () => {
  const { id } = await books.bill(150_000);
  await books.pay(id, 57_500, { tdsPaise: 3000 });
  await books.reverse((await books.pay(id, 9900)).id);
  await books.credit(id, 10_000);
  await books.void((await books.bill(70_000)).id);
  await books.bill(80_000, { draft: true });
  await books.firm.book({ advance: { amountPaise: 20_000, method: 'cash' } });
  expect(await report('2027-01-04')).toMatchObject({
    invoicedPaise: 157_500,
    creditedPaise: 10_500,
    collectedPaise: 77_500,
    tdsPaise: 3000,
  });
});

test('a branch gets its own bookings, its share of a mixed invoice, and the money that it took', async () => {
  const body = { id: randomUUID(), name: 'Nashik', code: 'NSK' };
  const nashik = await books.admin.send(branchCalls.create, { body });
  const invoice = await books.invoice([
    await books.deliver({ freightPaise: 100_000 }),
    await books.deliver({ freightPaise: 50_000, originBranchId: nashik.id }),
  ]);
  await books.pay(invoice.id, 30_000);
  const clerk = await books.firm.hire('operator', { branchId: nashik.id });
  await clerk.send(
    paymentCalls.record,
    on(invoice, { amountPaise: 7000, method: 'cash' })
  );
  await (await Books.open(server)).bill(999);
  expect(await report('2027-01-04', '2027-01-04', nashik.id)).toMatchObject({
    bookingCount: 1,
    deliveryCount: 1,
    invoicedPaise: 52_500,
    collectedPaise: 7000,
  });
  expect(await report('2027-01-04')).toMatchObject({
    collectedPaise: 37_000,
    bookingCount: 2,
    invoicedPaise: 157_500,
  });
});

test('a backward range, an unknown branch and a driver are refused', async () => {
  const day = { from: '2027-01-04', to: '2027-01-04' };
  const refusal = (query, by = books.admin) =>
    by.refusal(reportCalls.read, { query: { ...day, ...query } });
  expect((await refusal({ to: '2027-01-03' })).errors).toMatchObject([{ path: 'to' }]);
  expect((await refusal({ branchId: randomUUID() })).status).toBe(404);
  expect((await refusal({}, await books.firm.hire('driver'))).status).toBe(403);
});
