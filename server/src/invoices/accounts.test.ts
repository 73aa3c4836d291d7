import { randomUUID } from 'node:crypto';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { monthEndCalls } from '@lorrybook/domain/invoices/month-end-calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { addDays } from '@lorrybook/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { asMember } from '../db/work';
import { moneyByDay } from '../ledger/revenue';
import { Books, paymentBody } from '../testing/books';
import { testServer } from '../testing/test-server';

const TODAY = '2027-01-06';
const server = await testServer();
const goTo = (day: string) => server.setClock(`${day}T00:05:00+05:30`);
let books: Books;
beforeEach(async () => {
  goTo(TODAY);
  books = await Books.open(server, { autoInvoice: 'off' });
});

const statement = (query = {}) =>
  books.admin.send(accountCalls.statement, { params: books.firm.consignor, query });
const setOpening = (
  amountPaise: number,
  asOf = '2026-09-30',
  params = books.firm.consignor
) => books.admin.send(accountCalls.setOpening, { params, body: { amountPaise, asOf } });

test('a statement runs through every kind of entry, by period and by page', async () => {
  await setOpening(20_000);
  const { id, number } = await books.bill(100_000);
  await books.void((await books.bill(999)).id);
  await books.bill(999, { draft: true });
  goTo('2027-01-07');
  const payment = await books.pay(id, 49_000, { tdsPaise: 1000, reference: 'UTR 77' });
  goTo('2027-01-08');
  await books.credit(id, 10_000);
  await books.reverse(payment.id);
  const booking = await books.firm.book({
    advance: { amountPaise: 4500, method: 'cash' },
  });

  const { items, closingPaise } = await statement();
  expect(
    items.map((entry) => [
      entry.date,
      entry.kind,
      entry.number,
      entry.amountPaise,
      entry.balancePaise,
    ])
  ).toEqual([
    ['2026-09-30', 'opening', null, 20_000, 20_000],
    ['2027-01-06', 'invoice', number, 105_000, 125_000],
    ['2027-01-07', 'payment', number, -49_000, 76_000],
    ['2027-01-07', 'tds', number, -1000, 75_000],
    ['2027-01-08', 'credit_note', 'CN/26-27/00001', -10_500, 64_500],
    ['2027-01-08', 'reversal', number, 50_000, 114_500],
    ['2027-01-08', 'advance', booking.number, -4500, 110_000],
  ]);
  expect([items[2]?.note, items[5]?.note, items[4]?.invoiceId]).toEqual([
    'UTR 77',
    'Cheque bounced',
    id,
  ]);
  expect(
    await books.admin.send(accountCalls.read, { params: books.firm.consignor })
  ).toMatchObject({
    outstandingPaise: 114_500,
    advancesPaise: 4500,
    balancePaise: closingPaise,
  });
  expect(await statement({ from: '2027-01-07', to: '2027-01-07' })).toEqual({
    items: items.slice(2, 4),
    broughtForwardPaise: 125_000,
    closingPaise: 75_000,
    nextCursor: null,
  });
  const { nextCursor: cursor } = await statement({ limit: 3 });
  expect((await statement({ cursor })).items).toEqual(items.slice(3));
});

test('ageing turns on the day after each band ends, and lists the largest debt first', async () => {
  for (const [index, late] of [0, 1, 30, 31, 60, 61, 90, 91].entries()) {
    await setOpening(
      2 ** index,
      addDays(TODAY, -late),
      await books.firm.addParty({ name: `Late ${late}` })
    );
  }
  await books.pay((await books.bill(100_000)).id, 105_700);
  expect(await books.admin.send(accountCalls.ageingTotal, {})).toEqual({
    notDuePaise: 1,
    days1To30Paise: 2 + 4,
    days31To60Paise: 8 + 16,
    days61To90Paise: 32 + 64,
    over90Paise: 128,
    outstandingPaise: 255,
    excessPaise: 700,
    advancesPaise: 0,
    balancePaise: 255 - 700,
  });
  expect((await books.admin.send(invoiceCalls.summary, {})).overduePaise).toBe(254);
  const first = await books.admin.send(accountCalls.ageing, { query: { limit: 7 } });
  const rest = await books.admin.send(accountCalls.ageing, {
    query: { cursor: first.nextCursor ?? '' },
  });
  expect([first.items[0], ...rest.items]).toMatchObject([
    { partyName: 'Late 91' },
    { partyName: 'Late 0' },
    { excessPaise: 700 },
  ]);
});

test('an opening balance is settled first, and is never an invoice or revenue', async () => {
  const { admin, firm } = books;
  const { id } = await books.bill(100_000);
  await setOpening(50_000, TODAY);
  await admin.send(paymentCalls.spread, {
    params: firm.consignor,
    body: paymentBody(60_000),
  });
  expect(await books.list()).toMatchObject([{ id, paidPaise: 10_000 }]);
  expect(await admin.send(invoiceCalls.summary, {})).toMatchObject({
    invoicedThisMonthPaise: 105_000,
    collectedThisMonthPaise: 60_000,
  });
  expect(
    await admin.send(monthEndCalls.summary, { params: { month: '2027-01' } })
  ).toMatchObject({ invoiceCount: 1, totalPaise: 105_000 });
  expect(await setOpening(70_000)).toMatchObject({
    over90Paise: 20_000,
    balancePaise: 115_000,
  });
  const tomorrow = { amountPaise: 1, asOf: '2027-01-07' };
  expect(
    (
      await admin.refusal(accountCalls.setOpening, {
        params: firm.consignor,
        body: tomorrow,
      })
    ).errors
  ).toMatchObject([{ path: 'asOf' }]);
});

test('an opening credit shows as one, and clearing it lets the party be deleted', async () => {
  const params = await books.firm.addParty();
  expect(await setOpening(-500, TODAY, params)).toMatchObject({
    excessPaise: 500,
    balancePaise: -500,
  });
  expect((await books.admin.refusal(partyCalls.remove, { params })).code).toBe(
    'party_in_use'
  );
  expect((await setOpening(0, TODAY, params)).opening).toBeNull();
  await books.admin.send(partyCalls.remove, { params });
});

test('branches share an invoice by their freight, and the one that took the money collected it', async () => {
  const { admin, firm } = books;
  const nashik = await admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Nashik', code: 'NSK', city: 'Nashik' },
  });
  const advance = { amountPaise: 700, method: 'cash' } as const;
  const { id } = await books.invoice([
    await books.deliver({ advance }),
    await books.deliver({ originBranchId: nashik.id, freightPaise: 200_000 }),
  ]);
  await books.pay(id, 1000, { tdsPaise: 30 });
  await books.credit(id, 2000);
  const figures = (branchId?: string) =>
    asMember(server.services, admin.member, (work) =>
      moneyByDay(work, { from: TODAY, to: TODAY, branchId })
    );
  expect(
    [await figures(firm.branch.id), await figures(nashik.id), await figures()]
      .flat()
      .map(Object.values)
  ).toEqual([
    [TODAY, 105_000, 700, 1700, 30],
    [TODAY, 210_000, 1400, 0, 0],
    [TODAY, 315_000, 2100, 1700, 30],
  ]);
});
