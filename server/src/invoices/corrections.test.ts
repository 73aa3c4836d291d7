import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { MONTH_FILES, monthEndCalls } from '@lorrybook/domain/invoices/month-end-calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { statusLabel } from '@lorrybook/domain/invoices/status';
import { reportCalls } from '@lorrybook/domain/reports/calls';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { Books, paymentBody } from '../testing/books';
import { ledgerFaults } from '../testing/ledger-audit';
import { testServer } from '../testing/test-server';
import { on } from '../testing/trips';

const server = await testServer();
const goTo = (day: string) => server.setClock(`${day}T06:00:00Z`);
const refused = (request: Promise<unknown>, code: string) =>
  expect(request).rejects.toMatchObject({ problem: { code } });
let books: Books;
beforeEach(async () => {
  goTo('2027-01-20');
  books = await Books.open(server, { autoInvoice: 'off' });
});
afterEach(async () =>
  expect(await ledgerFaults(server.services.database.db)).toEqual([])
);

const account = () =>
  books.admin.send(accountCalls.read, { params: books.firm.consignor });
const statement = async () =>
  (await books.admin.listAll(accountCalls.statement, {}, books.firm.consignor)).map(
    ({ date, kind, amountPaise }) => [date, kind, amountPaise]
  );
const filesOf = (month) =>
  Promise.all(MONTH_FILES.map((file) => books.monthFile(month, file)));
const report = (from, to = from) =>
  books.admin.send(reportCalls.read, { query: { from, to } });
const receive = (amountPaise, details) =>
  books.admin.send(paymentCalls.spread, {
    params: books.firm.consignor,
    body: paymentBody(amountPaise, details),
  });

test("voiding January's invoice in February leaves January as it was, and frees its goods and advance", async () => {
  const goods = await books.deliver({
    freightPaise: 100_000,
    advance: { amountPaise: 40_000, method: 'cash' },
  });
  const { id } = await books.invoice([goods]);
  await books.pay(id, 0, { writeOffPaise: 500, writeOffReason: 'Kasar' });
  const january = await filesOf('2027-01');
  goTo('2027-02-10');
  expect(await books.void(id)).toMatchObject({
    status: 'void',
    voidedByNote: true,
    balancePaise: 0,
    excessPaise: 0,
    unbilledIds: [goods],
    creditNotes: [{ issuedAt: '2027-02-10', totalPaise: 105_000, reason: 'Wrong party' }],
  });
  expect((await books.void(id)).creditNotes).toHaveLength(1);
  expect(await filesOf('2027-01')).toEqual(january);
  const again = await books.invoice([goods]);
  expect(again.balancePaise).toBe(65_000);
  expect(await books.read(id)).toMatchObject({
    unbilledIds: [],
    remadeAs: [{ id: again.id, number: again.number }],
  });
  expect(
    await books.admin.send(monthEndCalls.summary, { params: { month: '2027-02' } })
  ).toMatchObject({ taxPaise: 0 });
  expect(await report('2027-01-01', '2027-02-28')).toMatchObject({
    invoicedPaise: 105_000,
    creditedPaise: 0,
  });
  expect((await account()).balancePaise).toBe(65_000);
});

test('an admin voids outright only in a month that is not filed, and with no note', async () => {
  const [open, filed, noted] = [
    await books.bill(100),
    await books.bill(200),
    await books.bill(300),
  ];
  await books.credit(noted.id, 100);
  goTo('2027-02-10');
  expect(await books.void(open.id, true)).toMatchObject({
    voidedByNote: false,
    creditNotes: [],
  });
  await refused(books.void(noted.id, true), 'invoice_has_notes');
  await books.file('2027-01');
  await refused(books.void(filed.id, true), 'month_is_filed');
});

test('an invoice that is credited in full says so, is found by its note, and is voided with no other', async () => {
  const { id } = await books.bill(100_000);
  await books.bill(500);
  await books.credit(id, 100_000);
  for (const q of ['cn/26-27/00001', 'CN/26-27/1', 'cn/'])
    expect((await books.list({ q })).map((each) => [each.id, statusLabel(each)])).toEqual(
      [[id, 'Credited']]
    );
  expect((await books.void(id)).creditNotes).toHaveLength(1);
});

test('a paid invoice is voided once its money has been refunded, and gets that back if the refund bounces', async () => {
  const { id } = await books.bill(100_000);
  const payment = await books.pay(id, 105_000);
  await books.credit(id, 100_000);
  await refused(books.void(id), 'invoice_has_payments');
  const refund = await books.refund(105_000);
  await books.void(id);
  await refused(books.reverse(payment.id), 'was_refunded');
  await books.reverse(refund.id);
  expect(await books.read(id)).toMatchObject({ status: 'void', excessPaise: 105_000 });
  expect((await account()).refundablePaise).toBe(105_000);
});

test('a debit note has its own number, GSTR-1 row and balance, and is voided with its invoice', async () => {
  const partyId = (
    await books.firm.addParty({ name: 'Kaveri', gstin: '29ZZZCK3003C1ZE' })
  ).id;
  const { id } = await books.bill(100_000, { partyId });
  goTo('2027-02-10');
  await books.configure({ taxRatePct: 18 });
  expect(await books.debit(id, 20_000)).toMatchObject({
    number: 'DN/26-27/00001',
    igstPaise: 1000,
    balancePaise: 21_000,
    dueAt: '2027-03-12',
  });
  expect(await books.monthFile('2027-02', 'cdnr')).toContain(
    '29ZZZCK3003C1ZE,Kaveri,DN/26-27/00001,10-Feb-2027,D,29-Karnataka,N,Regular B2B,210.00,,5,200.00,0'
  );
  expect(
    (await books.admin.send(accountCalls.read, { params: { id: partyId } })).balancePaise
  ).toBe(126_000);
  expect(await books.void(id)).toMatchObject({
    creditNotes: [{ totalPaise: 105_000 }],
    debitNotes: [{ balancePaise: 0, creditNotes: [{ totalPaise: 21_000 }] }],
  });
  await refused(books.debit(id, 100), 'invoice_is_void');
});

test('a receipt settles the bills that staff choose, and credit can settle a debit note', async () => {
  const [oldest, newer] = [await books.bill(100_000), await books.bill(200_000)];
  goTo('2027-01-21');
  const note = await books.debit(oldest.id, 20_000);
  const open = await books.admin.listAll(
    accountCalls.openBills,
    { limit: 2 },
    books.firm.consignor
  );
  expect(open.map(({ id }) => id)).toEqual([oldest.id, newer.id, note.id]);
  const { parts } = await receive(211_000, { billIds: [note.id, newer.id] });
  expect(parts.map((part) => [part.invoiceNumber, part.amountPaise])).toEqual([
    [newer.number, 210_000],
    [note.number, 1000],
  ]);
  await refused(receive(100, { billIds: [oldest.id, newer.id] }), 'bill_not_open');
  const { url } = await books.admin.send(invoiceCalls.paymentLink, { params: oldest });
  expect(await (await fetch(url)).text()).toMatch(/DN\/26-27\/00001.{0,200}₹200\.00/s);
  await books.pay(newer.id, 20_000);
  await books.admin.send(
    paymentCalls.useCredit,
    on(oldest, { amountPaise: 20_000, debitNoteId: note.id })
  );
  expect(await books.read(oldest.id)).toMatchObject({
    paidPaise: 0,
    debitNotes: [{ balancePaise: 0 }],
  });
});

test('a refund of excess goes out on its own day, and leaves the payment on its own', async () => {
  const { id } = await books.bill(100_000);
  await books.pay(id, 205_000);
  goTo('2027-01-25');
  await refused(books.refund(100_001), 'credit_too_large');
  const twice = await Promise.allSettled([books.refund(100_000), books.refund(100_000)]);
  expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await books.read(id)).toMatchObject({ status: 'paid', excessPaise: 0 });
  expect((await statement()).slice(1)).toEqual([
    ['2027-01-20', 'payment', -205_000],
    ['2027-01-25', 'refund', 100_000],
  ]);
  expect((await report('2027-01-20')).collectedPaise).toBe(205_000);
  expect(
    String(
      await books.admin.send(transferCalls.export, {
        params: { kind: 'payments' },
        query: {},
      })
    )
  ).toContain('2027-01-25,Deccan Auto Parts,Refund,,Bank,,-1000.00,0.00,0.00');
});

test("a cancelled booking's advance is refunded, with its rounding", async () => {
  const booking = await books.firm.book({
    freightPaise: 100_100,
    advance: { amountPaise: 105_100, method: 'cash' },
  });
  await refused(books.refund(100), 'credit_too_large');
  await books.admin.send(bookingCalls.changeStatus, on(booking, { status: 'cancelled' }));
  await books.refund(5100, { consignmentId: booking.id });
  const { refundDuePaise, receipts } = await books.billing(booking.id);
  expect(refundDuePaise).toBe(100_000);
  await refused(books.reverse(receipts[0].id), 'was_refunded');
  expect((await books.refund(100_000)).amountPaise).toBe(100_000);
  expect(await account()).toMatchObject({ balancePaise: 0, advancesPaise: 0 });
});

test('a write-off settles a short payment, changes no tax, and goes when the payment bounces', async () => {
  const { id } = await books.bill(100_000);
  const files = await filesOf('2027-01');
  await refused(books.pay(id, 100_000, { writeOffPaise: 5000 }), 'invalid_input');
  await refused(
    books.pay(id, 100_000, { writeOffPaise: 5001, writeOffReason: 'Kasar' }),
    'write_off_too_large'
  );
  const payment = await books.pay(id, 100_000, {
    writeOffPaise: 5000,
    writeOffReason: 'Kasar',
  });
  expect(await books.read(id)).toMatchObject({
    status: 'paid',
    paidPaise: 105_000,
    writeOffs: [{ amountPaise: 5000, reference: 'Kasar' }],
  });
  expect(await filesOf('2027-01')).toEqual(files);
  expect((await report('2027-01-20')).collectedPaise).toBe(100_000);
  await books.reverse(payment.id);
  expect((await books.read(id)).paidPaise).toBe(0);
  await books.reverse(
    (await books.pay(id, 0, { writeOffPaise: 105_000, writeOffReason: 'Bad debt' })).id
  );
  expect((await statement()).at(-1)).toEqual([
    '2027-01-20',
    'write_off_reversal',
    105_000,
  ]);
});

test('an operator writes off ₹10 at most, even in steps', async () => {
  const params = await books.bill(100_000);
  const clerk = await books.firm.hire('operator');
  const writeOff = (writeOffPaise) =>
    clerk.send(paymentCalls.record, {
      params,
      body: paymentBody(100, { writeOffPaise, writeOffReason: 'Kasar' }),
    });
  await refused(writeOff(1001), 'forbidden');
  await writeOff(1000);
  await refused(writeOff(1), 'forbidden');
});
