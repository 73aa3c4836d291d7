import { randomUUID } from 'node:crypto';
import {
  cashEntryCalls,
  dayBookCalls,
  driverCashCalls,
} from '@lorrybook/domain/cash/calls';
import { EXPENSE_HEADS } from '@lorrybook/domain/cash/heads';
import { hireCalls } from '@lorrybook/domain/hire/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { sumOf } from '@lorrybook/domain/lists';
import { addDays, DAY_MS, indianDay } from '@lorrybook/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Books } from '../testing/books';
import { addHireItem, setHire } from '../testing/hire';
import { ledgerFaults } from '../testing/ledger-audit';
import { attempt, choose } from '../testing/ledger-history';
import { tallyFaults } from '../testing/tally-audit';
import { testServer } from '../testing/test-server';
import { deliver, on, planTrip, startTrip } from '../testing/trips';

const SEED = Number(process.env.SEED ?? 1901);
const RUNS = Number(process.env.RUNS ?? 2);
const server = await testServer();
const today = () => indianDay(server.services.now());

/** Sends a write, and notes by hand what it does to each holder's cash and to the company's. */
async function note(notebook, request, moves, reversedBy = cashEntryCalls.reverse) {
  const answer = await attempt(request);
  if (answer) notebook.set(answer.id, { moves, reversedBy });
}

const atBranch =
  (move, sign) =>
  ({ admin, notebook }, { branch, paise, at }) =>
    note(
      notebook,
      admin.fetch(
        dayBookCalls.enter,
        on(branch, { move, amountPaise: paise, at, note: 'Counted' })
      ),
      { [branch.id]: sign * paise, company: sign * paise }
    );

const MOVES = {
  opening: atBranch('opening', 1),
  toBank: atBranch('to_bank', -1),
  fromBank: atBranch('from_bank', 1),
  short: atBranch('short', -1),
  over: atBranch('over', 1),
  toBranch: ({ admin, notebook }, { branch, otherBranch, paise, at }) =>
    note(
      notebook,
      admin.fetch(
        dayBookCalls.enter,
        on(branch, {
          move: 'to_branch',
          toBranchId: otherBranch.id,
          amountPaise: paise,
          at,
        })
      ),
      { [branch.id]: -paise, [otherBranch.id]: paise }
    ),
  branchSpends: (
    { admin, notebook },
    { branch, driver, paise, cash, method, head, at }
  ) =>
    note(
      notebook,
      admin.fetch(
        driverCashCalls.spend,
        on(driver.trip, { branchId: branch.id, head, method, amountPaise: paise, at })
      ),
      { [branch.id]: -cash, company: -cash }
    ),
  driverSpends: ({ notebook }, { driver, paise, method, head, at }) =>
    note(
      notebook,
      driver.person.fetch(
        driverCashCalls.spend,
        on(driver.trip, { head, method, amountPaise: paise, at })
      ),
      { [driver.id]: -paise, company: -paise }
    ),
  advance: ({ admin, notebook }, { branch, driver, paise, cash, method, at }) =>
    note(
      notebook,
      admin.fetch(
        driverCashCalls.advance,
        on(driver.trip, {
          memberId: driver.id,
          branchId: branch.id,
          method,
          amountPaise: paise,
          at,
        })
      ),
      { [branch.id]: -cash, [driver.id]: paise, company: paise - cash }
    ),
  handIn: ({ admin, notebook }, { branch, driver, paise, at }) =>
    note(
      notebook,
      admin.fetch(
        driverCashCalls.handIn,
        on(driver.trip, {
          memberId: driver.id,
          branchId: branch.id,
          amountPaise: paise,
          at,
        })
      ),
      { [branch.id]: paise, [driver.id]: -paise }
    ),
  receive: async ({ firm, notebook }, { branch, paise, cash, method, at }) =>
    note(
      notebook,
      branch.clerk.fetch(
        paymentCalls.receive,
        on(await firm.book(), { amountPaise: paise, method, at })
      ),
      { [branch.id]: cash, company: cash },
      paymentCalls.reverse
    ),
  async collect({ notebook }, { driver, paise, cash, method }) {
    const goods = driver.load.pop();
    if (!goods) return;
    const { id } = await deliver(driver.person, goods, {
      collectedPaise: paise,
      collectedBy: method,
    });
    notebook.set(id, {
      moves: { [driver.id]: cash, company: cash },
      reversedBy: paymentCalls.reverse,
    });
  },
  async payOwner(
    { admin, firm, notebook },
    { branch, driver, paise, cash, method, pick }
  ) {
    await setHire(admin, driver.trip, firm.consignor, 2 * paise);
    const kind = pick % 3 ? 'hire_advance' : 'hire_payment';
    const { id } = await addHireItem(branch.clerk, driver.trip, kind, paise, { method });
    notebook.set(id, {
      moves: { [branch.id]: -cash, company: -cash },
      reversedBy: hireCalls.reverse,
    });
  },
  async reverse({ admin, notebook }, { pick }) {
    const [id, { reversedBy } = {}] = choose([...notebook], pick) ?? [];
    if (!id) return;
    await admin.send(reversedBy, { params: { id }, body: { reason: 'Mistyped' } });
    notebook.delete(id);
  },
  async close({ closed, bookOf }, { branch, paise, pick }) {
    const day = addDays(today(), -(pick % 3));
    const body = { id: randomUUID(), branchId: branch.id, day, countedPaise: paise };
    if (!(await attempt(branch.clerk.fetch(dayBookCalls.close, { body })))) return;
    for (const each of [day, addDays(day, -1)])
      closed.push(await bookOf(branch.id, each));
  },
  async wait({ branches, drivers }, { pick }) {
    server.setClock(server.services.now().getTime() + (1 + (pick % 2)) * DAY_MS);
    // Each renews the token that has lapsed meanwhile.
    for (const { clerk, person } of [...branches, ...drivers])
      await (clerk ?? person).send(driverCashCalls.holders, {});
  },
};

const step = fc.record({
  move: fc.constantFrom(...Object.keys(MOVES), 'close', 'reverse'),
  pick: fc.nat(999),
  other: fc.nat(999),
  paise: fc.integer({ min: 1, max: 500_000 }),
});

async function openCompany() {
  server.setClock('2027-01-27T06:00:00Z');
  const books = await Books.open(server);
  const { firm, admin } = books;
  const [branches, drivers] = [[], []];
  for (const { id } of [firm.branch, await books.addSurat()]) {
    branches.push({ id, clerk: await firm.hire('operator', { branchId: id }) });
    const person = await firm.hire('driver');
    const load = await Promise.all(
      [1, 2, 3].map(() => firm.book({ freightTerms: 'to_pay' }))
    );
    const trip = await planTrip(firm, load, {
      driverMemberId: person.member.id,
      vehicleNo: `MH12AB100${drivers.length}`,
    });
    await startTrip(person, trip);
    drivers.push({ id: person.member.id, person, trip, load });
  }
  const bookOf = (branchId, day) =>
    admin.send(dayBookCalls.read, { query: { branchId, day } });
  return {
    books,
    firm,
    admin,
    branches,
    drivers,
    bookOf,
    notebook: new Map(),
    closed: [],
  };
}

/** A later reversal marks an entry, and is no part of its day. */
const asClosed = ({ hasOpeningFigure, entries, ...book }) => ({
  ...book,
  entries: entries.map(({ isReversed, canReverse, ...entry }) => entry),
});

async function play(steps) {
  const company = await openCompany();
  const { admin, branches, drivers, notebook, closed, bookOf } = company;
  const noted = (holder) =>
    sumOf([...notebook.values()], ({ moves }) => moves[holder] ?? 0);
  for (const { move, pick, other, paise } of steps) {
    const method = other % 3 ? 'cash' : 'upi';
    await MOVES[move](company, {
      ...{ pick, paise, method, cash: method === 'cash' ? paise : 0 },
      branch: choose(branches, other),
      otherBranch: choose(branches, other + 1),
      driver: choose(drivers, pick),
      head: choose(EXPENSE_HEADS, pick),
      at: new Date(
        server.services.now().getTime() - Math.max(0, (pick % 7) - 3) * DAY_MS
      ).toISOString(),
    });
    const held = new Map(
      (await admin.send(driverCashCalls.holders, {})).items.map((each) => [
        each.memberId,
        each.balancePaise,
      ])
    );
    for (const { id } of branches)
      held.set(id, (await bookOf(id, addDays(today(), 1))).closingPaise);
    for (const { id } of [...branches, ...drivers])
      expect(held.get(id) ?? 0, move).toBe(noted(id));
    expect(sumOf([...held.values()], (each) => each)).toBe(noted('company'));
  }
  expect(closed.length).toBeGreaterThan(0);
  for (const book of closed)
    expect(asClosed(await bookOf(book.branchId, book.day))).toEqual(asClosed(book));
  for (const { id } of branches) {
    let carried = 0;
    for (let day = '2027-01-23'; day <= addDays(today(), 1); day = addDays(day, 1)) {
      const { entries, closingPaise } = await bookOf(id, day);
      carried += sumOf(entries, (entry) => entry.cashPaise);
      expect(closingPaise, day).toBe(carried);
    }
  }
  expect(await ledgerFaults(server.services.database.db)).toEqual([]);
  expect(await tallyFaults(server, company.books)).toEqual([]);
}

test(
  'in any history each holder has what a notebook says, no closed day changes, and Tally agrees',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.array(step, { minLength: 90, maxLength: 110 })),
        play
      ),
      {
        seed: SEED,
        numRuns: RUNS,
        endOnFailure: true,
      }
    ),
  60_000 * RUNS
);
