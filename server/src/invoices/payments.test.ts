import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { beforeEach, describe, expect, test } from 'vitest';
import { Books, paymentBody } from '../testing/books';
import { testServer } from '../testing/test-server';
import { bookInTransit, deliver, on, podInput } from '../testing/trips';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server, { autoInvoice: 'off' });
});

const summary = () => books.admin.send(invoiceCalls.summary, {});
const spread = (body: ReturnType<typeof paymentBody>) =>
  books.admin.send(paymentCalls.spread, { params: books.firm.consignor, body });

test('₹575 leaves ₹1,575 part paid, ₹1,000 more pays it, and a reversal reopens it', async () => {
  const { id } = await books.bill(150_000);
  const first = await books.pay(id, 57_500);
  expect(await books.read(id)).toMatchObject({
    status: 'part_paid',
    balancePaise: 100_000,
  });
  await books.pay(id, 100_000, { method: 'link' });
  expect(await books.read(id)).toMatchObject({ status: 'paid', paidPaise: 157_500 });
  await Promise.all([books.reverse(first.id), books.reverse(first.id)]);
  expect(await books.read(id)).toMatchObject({
    status: 'part_paid',
    balancePaise: 57_500,
    payments: [
      { reversedByName: 'Meera Joshi', reversalReason: 'Cheque bounced' },
      { reversedAt: null },
    ],
  });
});

test('₹51,500 and ₹1,000 of TDS pay ₹52,500, and only the money is collected', async () => {
  const { id } = await books.bill(5_000_000);
  await books.pay(id, 5_150_000, { tdsPaise: 100_000 });
  expect(await books.read(id)).toMatchObject({ status: 'paid', totalPaise: 5_250_000 });
  expect(await summary()).toMatchObject({
    collectedThisMonthPaise: 5_150_000,
    outstandingPaise: 0,
  });
});

test('paying more than is due is kept as credit', async () => {
  const { id } = await books.bill(100_000);
  await books.pay(id, 110_000);
  expect(await books.read(id)).toMatchObject({
    status: 'paid',
    balancePaise: 0,
    excessPaise: 5000,
  });
});

test('a retried payment counts once, and one of nothing is refused', async () => {
  const { id } = await books.bill(100_000);
  const body = paymentBody(500);
  await Promise.all([1, 2, 3].map(() => books.pay(id, 500, body)));
  const refuse = (changes: object) =>
    books.admin.refusal(paymentCalls.record, {
      params: { id },
      body: { ...body, ...changes },
    });
  expect(await refuse({ amountPaise: 600 })).toMatchObject({
    status: 409,
    stored: { amountPaise: 500 },
  });
  expect((await refuse({ amountPaise: 0 })).errors).toMatchObject([
    { path: 'amountPaise' },
  ]);
  expect((await books.read(id)).paidPaise).toBe(500);
});

test('the other staff are told of a payment', async () => {
  const operator = await books.firm.hire('operator');
  const { id, number } = await books.bill(100_000);
  await books.pay(id, 57_500, { method: 'upi' });
  const { items } = await operator.send(notificationCalls.list, { query: {} });
  expect(items[0]).toMatchObject({
    title: '₹575 received',
    body: `UPI, from Deccan Auto Parts on ${number}, recorded by Meera Joshi.`,
    subjectId: id,
  });
});

test('one receipt is spread oldest first, and can be reversed whole', async () => {
  expect(
    (
      await books.admin.refusal(paymentCalls.spread, {
        params: books.firm.consignor,
        body: paymentBody(1),
      })
    ).code
  ).toBe('nothing_due');
  const made = [
    await books.bill(100_000),
    await books.bill(200_000),
    await books.bill(100_000),
  ];
  const body = paymentBody(205_800, { tdsPaise: 4200 });
  const { parts } = await spread(body);
  expect(parts).toMatchObject([
    { invoiceNumber: made[0]?.number, amountPaise: 102_900, tdsPaise: 2100 },
    { invoiceNumber: made[1]?.number, amountPaise: 102_900, tdsPaise: 2100 },
  ]);
  expect((await spread(body)).parts).toEqual(parts);
  const statuses = async () => (await books.list()).map(({ status }) => status).reverse();
  expect(await statuses()).toEqual(['paid', 'part_paid', 'issued']);
  await books.reverse(parts[1]?.id ?? '', true);
  expect(await statuses()).toEqual(['issued', 'issued', 'issued']);
});

describe('money taken before there is an invoice', () => {
  const advance = { amountPaise: 40_000, method: 'cash' } as const;

  test('is collected at once, and becomes a payment on issue', async () => {
    const id = await books.deliver({ advance });
    await books.admin.send(paymentCalls.receive, {
      params: { id },
      body: paymentBody(10_000),
    });
    expect(await books.billing(id)).toMatchObject({
      totalPaise: 105_000,
      receivedPaise: 50_000,
      leftToCollectPaise: 55_000,
    });
    const draft = await books.invoice([id], { draft: true });
    expect(draft).toMatchObject({ paidPaise: 0, advancesPaise: 50_000, payments: [] });
    expect(
      await books.admin.send(invoiceCalls.issue, { params: draft, body: {} })
    ).toMatchObject({
      status: 'part_paid',
      balancePaise: 55_000,
      payments: [{ consignmentId: id, method: 'cash' }, { amountPaise: 10_000 }],
    });
    expect((await summary()).collectedThisMonthPaise).toBe(50_000);
    await books.pay(draft.id, 55_000);
    expect((await books.billing(id)).leftToCollectPaise).toBe(0);
  });

  test('outlives a void, and counts once on the next invoice', async () => {
    const id = await books.deliver({ advance });
    expect(await books.void((await books.invoice([id])).id)).toMatchObject({
      paidPaise: 0,
      payments: [],
    });
    expect(
      (await books.invoice([id], { partyId: books.firm.consignee.id })).paidPaise
    ).toBe(40_000);
    expect((await summary()).collectedThisMonthPaise).toBe(40_000);
  });

  test('is due back when the booking is cancelled, until it is reversed', async () => {
    const booking = await books.firm.book({ advance });
    await books.admin.send(
      bookingCalls.changeStatus,
      on(booking, { status: 'cancelled' })
    );
    const { receipts, ...billing } = await books.billing(booking.id);
    expect(billing).toMatchObject({ refundDuePaise: 40_000, leftToCollectPaise: 0 });
    expect(
      (
        await books.admin.refusal(paymentCalls.receive, {
          params: booking,
          body: paymentBody(1),
        })
      ).code
    ).toBe('consignment_cancelled');
    await books.reverse(receipts[0]?.id ?? '');
    expect((await books.billing(booking.id)).refundDuePaise).toBe(0);
    expect((await summary()).collectedThisMonthPaise).toBe(0);
  });
});

describe("a driver's To Pay collection", () => {
  const toCollect = async (tripId: string | null) =>
    (await books.admin.send(tripCalls.read, { params: { id: tripId ?? '' } }))
      .consignments[0]?.collectPaise;

  test.each(['off', 'draft', 'issue', 'invoiced on the way'] as const)(
    'counts once with invoicing: %s',
    async (mode) => {
      const { firm, admin } = books;
      const partyId = firm.consignee.id;
      const booking = await bookInTransit(firm, {
        freightTerms: 'to_pay',
        advance: { amountPaise: 5000, method: 'upi' },
      });
      if (mode === 'invoiced on the way') await books.invoice([booking.id], { partyId });
      else await books.configure({ autoInvoice: mode });
      expect(await toCollect(booking.tripId)).toBe(100_000);
      const pod = podInput(booking, { collectedPaise: 100_000 });
      await admin.send(podCalls.create, pod);
      await admin.send(podCalls.create, pod);
      if ((await books.billing(booking.id)).canInvoice)
        await books.invoice([booking.id], { partyId });
      expect(await books.list()).toMatchObject([
        { partyId, status: 'paid', paidPaise: 105_000, excessPaise: 0 },
      ]);
    }
  );

  test('is not asked for once the consignor is invoiced, but is kept if it was taken', async () => {
    const booking = await bookInTransit(books.firm, { freightTerms: 'to_pay' });
    const { id } = await books.invoice([booking.id]);
    expect(await toCollect(booking.tripId)).toBe(0);
    await books.pay(id, 105_000);
    await deliver(books.admin, booking, { collectedPaise: 105_000 });
    expect((await books.read(id)).excessPaise).toBe(105_000);
  });
});
