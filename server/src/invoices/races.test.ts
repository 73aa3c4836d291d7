import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { sumOf } from '@lorrybook/domain/lists';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { Books, paymentBody } from '../testing/books';
import { ledgerFaults } from '../testing/ledger-audit';
import { seedDeliveries } from '../testing/seed-deliveries';
import { testServer } from '../testing/test-server';
import { on } from '../testing/trips';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server);
});

afterEach(async () =>
  expect(await ledgerFaults(server.services.database.db)).toEqual([])
);

const atOnce = <T>(count: number, run: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const sequences = async () =>
  (await books.list())
    .flatMap(({ number }) => (number ? Number(number.slice(-5)) : []))
    .reverse();

test('twenty clerks who issue at once leave no gap or twin, though others are refused', async () => {
  await books.configure({ autoInvoice: 'off' });
  const ids = await atOnce(20, () => books.deliver());
  const responses = await atOnce(40, (index) =>
    books.admin.fetch(invoiceCalls.create, {
      body: books.invoiceBody([ids[index % 20] ?? '']),
    })
  );
  expect(responses.filter(({ status }) => status === 409)).toHaveLength(20);
  expect(await sequences()).toEqual(upTo(20));
});

test('of two invoices for one consignment one wins, and the other is told where it is', async () => {
  const ids = [await books.deliver(), await books.deliver()];
  const responses = await Promise.all(
    [ids, [...ids].reverse()].map((order) =>
      books.admin.fetch(invoiceCalls.create, { body: books.invoiceBody(order) })
    )
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  const [winner] = await books.list();
  expect(await responses.find(({ ok }) => !ok)?.json()).toMatchObject({
    code: 'already_invoiced',
    detail: expect.stringContaining(`is already on invoice ${winner?.number}`),
  });
});

test('payments, spread receipts and credit notes at once all count', async () => {
  const { id } = await books.bill(100_000);
  await Promise.all([
    atOnce(8, () => books.pay(id, 100)),
    atOnce(4, () =>
      books.admin.send(paymentCalls.spread, {
        params: books.firm.consignor,
        body: paymentBody(1000),
      })
    ),
    atOnce(4, () => books.credit(id, 10_000)),
  ]);
  const { paidPaise, creditNotes } = await books.read(id);
  expect(paidPaise).toBe(800 + 4000 + 42_000);
  expect(creditNotes.map(({ number }) => Number(number.slice(-5)))).toEqual(upTo(4));
});

test('deliveries at once share one automatic draft', async () => {
  const ids = await atOnce(12, () => books.dispatch());
  await Promise.all(ids.map((id) => books.complete(id)));
  expect(await books.list()).toMatchObject([{ subtotalPaise: 1_200_000 }]);
});

test('two billing runs at once bill each consignment once', async () => {
  await seedDeliveries(server.services.database.db, books.firm, {
    consignments: 300,
    parties: 30,
  });
  const steps = await atOnce(2, () =>
    books.admin.send(billingCalls.billNext, { body: {} })
  );
  expect(sumOf(steps, (step) => step.consignmentCount)).toBe(300);
  expect(await sequences()).toEqual(upTo(30));
});

test('every kind of write on the same goods at once never deadlocks or loses a paisa', async () => {
  const { admin } = books;
  for (let round = 0; round < 6; round++) {
    const advance = { amountPaise: 700, method: 'cash' } as const;
    const [first = '', second = ''] = await atOnce(2, () => books.deliver({ advance }));
    const issued = await books.invoice([await books.deliver({ advance })]);
    const late = await books.dispatch();
    const { invoice: draft, receipts } = await books.billing(first);
    const reason = { reason: 'Mistake' };
    const writes = [
      () =>
        admin.fetch(invoiceCalls.issue, { params: { id: draft?.id ?? '' }, body: {} }),
      () => admin.fetch(invoiceCalls.create, { body: books.invoiceBody([second]) }),
      () => admin.fetch(billingCalls.billNext, { body: {} }),
      () =>
        admin.fetch(
          billingCalls.adjust,
          on(
            { id: first },
            { kind: 'charge', head: 'other', amountPaise: 900, ...reason }
          )
        ),
      () =>
        admin.fetch(paymentCalls.receive, {
          params: { id: second },
          body: paymentBody(30),
        }),
      () =>
        admin.fetch(paymentCalls.reverse, {
          params: { id: receipts[0]?.id ?? '' },
          body: reason,
        }),
      () => admin.fetch(invoiceCalls.void, { params: issued, body: reason }),
      () =>
        admin.fetch(paymentCalls.spread, {
          params: books.firm.consignor,
          body: paymentBody(500_000),
        }),
    ];
    const turned = [...writes.slice(round), ...writes.slice(0, round)];
    const [responses] = await Promise.all([
      Promise.all(turned.map((write) => write())),
      books.complete(late),
    ]);
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  }
  const listed = (await books.list()).filter(({ status }) => status !== 'void');
  for (const { id, subtotalPaise, paidPaise } of listed) {
    const { lines, payments } = await books.read(id);
    expect(subtotalPaise).toBe(sumOf(lines, (line) => line.amountPaise));
    expect(paidPaise).toBe(
      sumOf(payments, (each) => (each.reversedAt ? 0 : each.amountPaise))
    );
  }
  const billed = listed.flatMap(({ consignmentIds }) => consignmentIds);
  expect(new Set(billed).size).toBe(billed.length);
  const numbers = await sequences();
  expect(numbers).toEqual(upTo(numbers.length));
});
