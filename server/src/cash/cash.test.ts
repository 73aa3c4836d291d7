import { randomUUID } from 'node:crypto';
import {
  cashEntryCalls,
  dayBookCalls,
  driverCashCalls,
} from '@lorrybook/domain/cash/calls';
import { totalsOf } from '@lorrybook/domain/cash/record';
import { type Branch, branchCalls } from '@lorrybook/domain/company/branches';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { dayBookPaper } from '@lorrybook/domain/documents/day-book';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { sumOf } from '@lorrybook/domain/lists';
import { reportCalls } from '@lorrybook/domain/reports/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { beforeEach, expect, test } from 'vitest';
import { billInput } from '../testing/cash';
import { bookToCounter, counterInput } from '../testing/counter';
import { Firm, type Person } from '../testing/firm';
import { addHireItem, setHire } from '../testing/hire';
import { testServer } from '../testing/test-server';
import { deliver, endTrip, HIRED, on, planTrip, startTrip } from '../testing/trips';

const server = await testServer();
const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-04', '2027-01-05', '2027-01-06'];
const noonOf = (day) => `${day}T06:30:00.000Z`;
const TO_PAY = { freightTerms: 'to_pay', freightPaise: 100_000, taxTreatment: 'exempt' };
let firm: Firm;
let pune: Branch;
let surat: Branch;
let clerk: Person;
beforeEach(async () => {
  server.setClock(noonOf(MONDAY));
  firm = await Firm.open(server);
  pune = firm.branch;
  surat = await firm.admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Surat', code: 'SUR' },
  });
  clerk = await firm.hire('operator', { branchId: surat.id });
});

const bookOf = (branch, day = MONDAY) =>
  firm.admin.send(dayBookCalls.read, { query: { branchId: branch.id, day } });
const enter = (branch, move, amountPaise, more = {}) =>
  firm.admin.send(dayBookCalls.enter, on(branch, { move, amountPaise, ...more }));
const closing = (branch, day, countedPaise, more = {}) => ({
  body: { id: randomUUID(), branchId: branch.id, day, countedPaise, ...more },
});
const undo = (params) =>
  firm.admin.send(cashEntryCalls.reverse, { params, body: { reason: 'Mistyped' } });
const collectedAt = async (branch) =>
  (
    await firm.admin.send(reportCalls.read, {
      query: { from: MONDAY, to: MONDAY, branchId: branch.id },
    })
  ).collectedPaise;

test('money taken at Surat for Pune’s goods is Surat’s, in its drawer and in its report', async () => {
  const [paid, unpaid] = await bookToCounter(firm, surat, [TO_PAY, TO_PAY]);
  await clerk.send(
    counterCalls.deliver,
    counterInput(surat, [paid], { collectedPaise: 100_000 })
  );
  await clerk.send(counterCalls.deliver, counterInput(surat, [unpaid]));
  const driver = await firm.hire('driver', { branchId: surat.id });
  const atDoor = await firm.book(TO_PAY);
  await startTrip(
    driver,
    await planTrip(firm, [atDoor], { driverMemberId: driver.member.id })
  );
  await deliver(driver, atDoor, { collectedPaise: 100_000, collectedBy: 'upi' });
  await firm.book({ ...TO_PAY, advance: { amountPaise: 30_000, method: 'cash' } });

  const book = await bookOf(surat);
  expect(book).toMatchObject({
    openingPaise: 0,
    closingPaise: 100_000,
    uncollected: [{ number: unpaid.number, duePaise: 100_000 }],
  });
  expect(totalsOf(book)).toEqual([
    { purpose: 'delivery', cashPaise: 100_000, bankPaise: 100_000 },
  ]);
  expect(totalsOf(await bookOf(pune))).toEqual([
    { purpose: 'booking', cashPaise: 30_000, bankPaise: 0 },
  ]);
  expect([await collectedAt(surat), await collectedAt(pune)]).toEqual([200_000, 30_000]);

  const closed = await clerk.send(dayBookCalls.close, closing(surat, MONDAY, 100_000));
  await clerk.send(
    paymentCalls.receive,
    on(unpaid, { amountPaise: 100_000, method: 'cash' })
  );
  expect(await bookOf(surat)).toEqual(closed);
  expect((await bookOf(surat, TUESDAY)).closingPaise).toBe(200_000);
});

test('a driver’s balance is carried from trip to trip, and he sees only his own', async () => {
  const [driver, relief] = [await firm.hire('driver'), await firm.hire('driver')];
  const goods = await firm.book(TO_PAY);
  const first = await planTrip(firm, [goods], { driverMemberId: driver.member.id });
  const atPune = { memberId: driver.member.id, branchId: pune.id };
  await firm.admin.send(
    driverCashCalls.advance,
    on(first, { ...atPune, amountPaise: 500_000 })
  );
  await startTrip(driver, first);
  const diesel = { id: randomUUID(), amountPaise: 320_000 };
  await driver.send(driverCashCalls.spendWithBill, billInput(first, diesel));
  await driver.send(driverCashCalls.spendWithBill, billInput(first, diesel));
  const toll = { head: 'toll', amountPaise: 20_000, method: 'upi' };
  await driver.send(driverCashCalls.spend, on(first, toll));
  await firm.admin.send(driverCashCalls.spend, on(first, { ...toll, branchId: pune.id }));
  await deliver(driver, goods, { collectedPaise: 100_000 });
  await endTrip(driver, first);
  await clerk.send(
    driverCashCalls.handIn,
    on(first, { ...atPune, branchId: surat.id, amountPaise: 200_000 })
  );
  expect(await driver.send(driverCashCalls.ofTrip, { params: first })).toMatchObject({
    drivers: [
      {
        advancedPaise: 500_000,
        collectedPaise: 100_000,
        spentPaise: 340_000,
        handedInPaise: 200_000,
        carriedPaise: 0,
        balancePaise: 60_000,
      },
    ],
    paidByBranch: [],
  });
  expect((await bookOf(pune)).closingPaise).toBe(-500_000);
  expect((await bookOf(surat)).closingPaise).toBe(200_000);

  const second = await planTrip(firm, [await firm.book()], {
    driverMemberId: driver.member.id,
  });
  await firm.admin.send(tripCalls.update, {
    params: second,
    body: { driverMemberId: relief.member.id },
  });
  await driver.send(driverCashCalls.spend, on(second, toll));
  const balances = async (by) =>
    (await by.send(driverCashCalls.ofTrip, { params: second })).drivers.map((each) => [
      each.carriedPaise,
      each.balancePaise,
    ]);
  expect(await balances(clerk)).toEqual([
    [0, 0],
    [60_000, 40_000],
  ]);
  expect(await balances(relief)).toEqual([[0, 0]]);
  expect((await clerk.send(driverCashCalls.holders, {})).items).toMatchObject([
    { memberId: driver.member.id, balancePaise: 40_000, tripId: second.id },
  ]);
  expect((await relief.send(driverCashCalls.holders, {})).items).toEqual([]);
  expect(
    (await driver.fetch(cashEntryCalls.bill, { params: diesel })).headers.get(
      'content-type'
    )
  ).toBe('image/jpeg');

  const refused = async (by, call, input) => (await by.refusal(call, input)).status;
  expect(
    await refused(
      relief,
      driverCashCalls.spend,
      on(second, { ...toll, branchId: pune.id })
    )
  ).toBe(403);
  expect(
    await refused(
      relief,
      driverCashCalls.spend,
      on(second, { ...toll, memberId: driver.member.id })
    )
  ).toBe(403);
  expect(
    await refused(
      clerk,
      driverCashCalls.handIn,
      on(first, { ...atPune, memberId: relief.member.id, amountPaise: 1 })
    )
  ).toBe(422);
  expect(
    await refused(
      driver,
      driverCashCalls.spendWithBill,
      billInput(first, {}, new Uint8Array(9))
    )
  ).toBe(422);
  expect(
    await refused(
      driver,
      driverCashCalls.spend,
      on(first, { ...toll, at: noonOf(TUESDAY) })
    )
  ).toBe(422);
});

test('an entry for a closed day keeps its date, and shows as late in the next close', async () => {
  await enter(pune, 'opening', 900_000);
  await enter(pune, 'to_branch', 100_000, { toBranchId: surat.id });
  const stale = closing(pune, MONDAY, 780_000, { closingPaise: 900_000 });
  expect((await clerk.refusal(dayBookCalls.close, stale)).code).toBe('book_changed');
  const monday = await clerk.send(dayBookCalls.close, closing(pune, MONDAY, 780_000));
  expect(monday).toMatchObject({ openingPaise: 900_000, closingPaise: 800_000 });
  expect(dayBookPaper(firm.company, monday).markup).toContain('₹200 short');
  expect((await clerk.refusal(dayBookCalls.close, closing(pune, MONDAY, 0))).code).toBe(
    'day_closed'
  );
  expect(
    (await clerk.refusal(dayBookCalls.close, closing(pune, TUESDAY, 0))).status
  ).toBe(422);

  server.setClock(noonOf(WEDNESDAY));
  await enter(pune, 'to_branch', 20_000, { toBranchId: surat.id, at: noonOf(MONDAY) });
  expect(await bookOf(pune)).toEqual(monday);
  expect(await bookOf(pune, WEDNESDAY)).toMatchObject({
    openingPaise: 800_000,
    closingPaise: 780_000,
    entries: [{ day: MONDAY, about: 'Surat' }],
  });
  expect((await bookOf(surat)).closingPaise).toBe(120_000);
});

test('a wrong entry is reversed once, and only an admin sets or corrects a drawer', async () => {
  const opening = await enter(pune, 'opening', 9_000_000);
  const again = on(pune, { move: 'opening', amountPaise: 900_000 });
  expect((await firm.admin.refusal(dayBookCalls.enter, again)).code).toBe(
    'has_opening_figure'
  );
  await Promise.all([undo(opening), undo(opening)]);
  expect((await clerk.refusal(dayBookCalls.enter, again)).status).toBe(403);
  await firm.admin.send(dayBookCalls.enter, again);
  await undo(await enter(pune, 'expense', 5000, { head: 'office' }));
  await enter(pune, 'short', 300, { note: 'Not found' });
  const book = await bookOf(pune);
  expect(book).toMatchObject({ openingPaise: 900_000, closingPaise: 899_700 });
  expect(book.entries.filter(({ head }) => head)).toMatchObject([
    { cashPaise: -5000, isReversed: true, canReverse: false },
    { cashPaise: 5000, isReversal: true, canReverse: false, note: 'Mistyped' },
  ]);
  const receipt = await clerk.send(
    paymentCalls.receive,
    on(await firm.book(), { amountPaise: 100, method: 'cash' })
  );
  expect(
    (
      await firm.admin.refusal(cashEntryCalls.reverse, {
        params: receipt,
        body: { reason: 'No' },
      })
    ).status
  ).toBe(404);
});

test('entries that race a close are each in that day or the next, and never alter it', async () => {
  const some = () => Array.from({ length: 12 }, () => enter(pune, 'from_bank', 100));
  const [before, closed, after] = [
    some(),
    clerk.send(dayBookCalls.close, closing(pune, MONDAY, 0)),
    some(),
  ];
  await Promise.all([...before, closed, ...after]);
  const books = [await bookOf(pune), await bookOf(pune, TUESDAY)];
  expect(books[0]).toEqual(await closed);
  expect(sumOf(books, ({ entries }) => entries.length)).toBe(24);
  expect(books[1].closingPaise).toBe(2400);
});

test('what a drawer pays to a hired truck’s owner is in its day book', async () => {
  const trip = await planTrip(firm, [await firm.book()], HIRED);
  const owner = await firm.addParty({ name: 'Baldev Roadways' });
  await setHire(firm.admin, trip, owner, 900_000);
  await addHireItem(clerk, trip, 'hire_advance', 400_000, {
    method: 'cash',
    branchId: surat.id,
  });
  await addHireItem(clerk, trip, 'hire_payment', 500_000, {
    method: 'bank',
    branchId: surat.id,
  });
  const book = await bookOf(surat);
  expect(totalsOf(book)).toEqual([
    { purpose: 'hire', cashPaise: -400_000, bankPaise: -500_000 },
  ]);
  expect(book.entries[0]).toMatchObject({
    about: 'Baldev Roadways · MH12AB1234',
    canReverse: false,
  });
});
