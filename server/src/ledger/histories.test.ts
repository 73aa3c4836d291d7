import { randomUUID } from 'node:crypto';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { sumOf } from '@lorrybook/domain/lists';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Books } from '../testing/books';
import { HIRE_MOVES } from '../testing/hire-history';
import { ledgerFaults, ledgerRows } from '../testing/ledger-audit';
import { ACTIONS, attempt, choose, newHistory } from '../testing/ledger-history';
import { tallyFaults } from '../testing/tally-audit';
import { testServer } from '../testing/test-server';

const SEED = Number(process.env.SEED ?? 1118);
const RUNS = Number(process.env.RUNS ?? 3);
const server = await testServer();
const { db } = server.services.database;

// These move money between accounts, which the invoices' own histories do not follow.
const MOVES = {
  ...ACTIONS,
  ...HIRE_MOVES,
  setOpening: ({ books, parties }, { pick, other, paise }) =>
    attempt(
      books.admin.fetch(accountCalls.setOpening, {
        params: choose(parties, pick),
        body: {
          amountPaise: choose([-paise, -paise, paise, 0], other),
          asOf: '2026-04-01',
        },
      })
    ),
  async billConsignee(
    { books, parties, consignments, payments },
    { pick, other, paise }
  ) {
    const partyId = choose(parties, pick).id;
    const advance = {
      amountPaise: Math.ceil(paise / 2),
      method: other % 2 ? 'cash' : 'upi',
    };
    const id = await books.dispatch({
      consignorId: partyId,
      freightPaise: paise,
      advance,
    });
    consignments.set(await books.complete(id), { partyId, paise });
    for (const receipt of (await books.billing(id)).receipts)
      payments.set(receipt.id, receipt);
    const body = {
      id: randomUUID(),
      partyId: books.firm.consignee.id,
      consignmentIds: [id],
    };
    return attempt(books.admin.fetch(invoiceCalls.create, { body }));
  },
};
const step = fc.record({
  move: fc.constantFrom(
    ...Object.keys(MOVES),
    'deliver',
    'invoice',
    'setOpening',
    'useCredit',
    'addToHire'
  ),
  pick: fc.nat(999),
  other: fc.nat(999),
  paise: fc.integer({ min: 1, max: 500_000 }),
});

async function play(steps) {
  const books = await Books.open(server);
  const { consignor, consignee } = books.firm;
  const history = await newHistory(server, books, [
    consignor,
    await books.firm.addParty(),
  ]);
  let posted = [];
  for (const { move, ...choices } of steps) {
    await MOVES[move](history, choices);
    history.invoices = await books.list();
    const rows = new Set(await ledgerRows(db, books.firm.company.id));
    expect(posted.filter((row) => !rows.has(row))).toEqual([]);
    posted = [...rows];
    expect(await ledgerFaults(db)).toEqual([]);
  }
  expect(await tallyFaults(server, books)).toEqual([]);
  for (const params of [...history.parties, consignee]) {
    const items = await books.admin.listAll(accountCalls.statement, {}, params);
    const { balancePaise } = await books.admin.send(accountCalls.read, { params });
    expect(sumOf(items, (line) => line.amountPaise)).toBe(balancePaise);
    expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
  }
}

test(
  'after each step of any history, entries balance, none has changed, and kept totals agree',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.array(step, { minLength: 80, maxLength: 100 })),
        play
      ),
      { seed: SEED, numRuns: RUNS, endOnFailure: true }
    ),
  40_000 * RUNS
);
