import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { settlements } from '@lorrybook/domain/invoices/settlements';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { testServer } from '../testing/test-server';
import { on } from '../testing/trips';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server, { autoInvoice: 'off', taxRatePct: 0 });
});

async function overpaid(excessPaise: number, partyId?: string) {
  const invoice = await books.bill(1_000_00, partyId ? { partyId } : {});
  return { ...invoice, payment: await books.pay(invoice.id, 1_000_00 + excessPaise) };
}
const account = () =>
  books.admin.send(accountCalls.read, { params: books.firm.consignor });
const moneyRecords = () =>
  Promise.all([
    books.admin.send(accountCalls.statement, { params: books.firm.consignor, query: {} }),
    books.admin.send(transferCalls.export, { params: { kind: 'payments' } }),
    books.admin.send(invoiceCalls.summary, {}).then((all) => all.collectedThisMonthPaise),
  ]);

test('credit is taken oldest first, lowers ageing, and is not money received', async () => {
  const [first, second] = [await overpaid(300_00), await overpaid(500_00)];
  const later = await books.bill(600_00);
  const before = await moneyRecords();
  const request = on(later, { amountPaise: 600_00 });
  for (const _attempt of [1, 2]) await books.admin.send(paymentCalls.useCredit, request);

  expect(await books.read(later.id)).toMatchObject({
    status: 'paid',
    payments: [{ method: 'credit', reference: `${first.number}, ${second.number}` }],
  });
  expect(await books.read(first.id)).toMatchObject({ status: 'paid', excessPaise: 0 });
  expect(settlements(await books.read(second.id))).toEqual([
    { label: 'Received', paise: 1_500_00 },
    { label: 'Used elsewhere', paise: -300_00 },
  ]);
  expect(await account()).toMatchObject({
    outstandingPaise: 0,
    excessPaise: 200_00,
    balancePaise: -200_00,
  });
  expect(await moneyRecords()).toEqual(before);
});

test('no more is used than is due, or than this party has', async () => {
  await overpaid(300_00);
  await overpaid(900_00, (await books.firm.addParty()).id);
  const [small, large] = [await books.bill(100_00), await books.bill(800_00)];
  await expect(books.useCredit(small.id, 100_01)).rejects.toThrow('Only ₹100.00 is due');
  await expect(books.useCredit(large.id, 300_01)).rejects.toThrow(
    'Only ₹300.00 of their'
  );
  const draft = await books.bill(100_00, { draft: true });
  await expect(books.useCredit(draft.id, 1)).rejects.toThrow('A draft cannot use credit');
});

test('two clerks cannot spend one credit twice', async () => {
  await overpaid(300_00);
  const invoices = [await books.bill(300_00), await books.bill(300_00)];
  const tries = await Promise.allSettled(
    invoices.map(({ id }) => books.useCredit(id, 300_00))
  );
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await account()).toMatchObject({ outstandingPaise: 300_00, excessPaise: 0 });
});

test('a bounced cheque whose excess was used is reversed after that use', async () => {
  const source = await overpaid(300_00);
  const later = await books.bill(600_00);
  const use = await books.useCredit(later.id, 300_00);
  await expect(books.reverse(source.payment.id)).rejects.toThrow(
    `used as credit on ${later.number}`
  );
  await expect(books.void(later.id)).rejects.toThrow('Reverse the payments');
  await books.reverse(use.id);
  expect(await account()).toMatchObject({
    outstandingPaise: 600_00,
    excessPaise: 300_00,
  });
  await books.reverse(source.payment.id);
  expect(await account()).toMatchObject({ outstandingPaise: 1_600_00, excessPaise: 0 });
});

test('an opening credit can be used too', async () => {
  await books.admin.send(accountCalls.setOpening, {
    params: books.firm.consignor,
    body: { amountPaise: -500_00, asOf: '2020-04-01' },
  });
  const { id } = await books.bill(200_00);
  expect((await books.useCredit(id, 200_00)).reference).toBe('the opening balance');
  expect(await account()).toMatchObject({ outstandingPaise: 0, excessPaise: 300_00 });
});
