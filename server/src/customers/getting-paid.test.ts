import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import { enclosureCalls } from '@lorrybook/domain/customers/enclosure-calls';
import { reminderCalls } from '@lorrybook/domain/customers/reminder-calls';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { testServer } from '../testing/test-server';
import { bookDelivered, bookInTransit } from '../testing/trips';

const server = await testServer();
let books: Books;
let params: { id: string };
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(server, { dueDays: 2, upiId: 'sahyadri@okbank' });
  params = { id: books.firm.consignor.id };
});

const reminder = () => books.admin.send(reminderCalls.read, { params });
const promise = (body) => books.admin.send(reminderCalls.promise, { params, body });

test('one reminder lists the overdue bills, less credit, and remembers when it went', async () => {
  const late = await books.bill(1000_00);
  await books.pay(late.id, 50_00);
  await books.pay((await books.bill(100_00)).id, 205_00);
  server.setClock('2027-01-08T18:00:00Z');
  expect(await reminder()).toMatchObject({ message: null, remindedAt: null });
  server.setClock('2027-01-11T06:00:00Z');
  const fresh = await books.bill(700_00);
  const { url } = await books.admin.send(customerLinkCalls.make, { params });
  const { message } = await reminder();
  expect(message).toContain(`${late.number}: ₹1,000.00, due 8 Jan 2027 (3 days)`);
  expect(message).toContain('Less your credit with us: ₹100.00\n\nPlease pay ₹900.00.');
  expect(message).toContain(url);
  expect(message).not.toContain(fresh.number);
  const sent = await books.admin.send(reminderCalls.markSent, { params });
  expect(sent).toMatchObject({ remindedByName: 'Meera Joshi' });
  const { items } = await books.admin.send(accountCalls.ageing, { query: {} });
  expect(items[0].remindedAt).toMatch(/^2027-01-11/);
});

test('a long list is cut short, and still adds up', async () => {
  await Promise.all(Array.from({ length: 17 }, () => books.bill(100_00)));
  server.setClock('2027-01-11T06:00:00Z');
  expect((await reminder()).message).toContain(
    '2 more bills: ₹210.00\n\nPlease pay ₹1,785.00.'
  );
});

test('a promise lapses once its bills are settled, and never haunts a later one', async () => {
  const { id } = await books.bill(100_00);
  for (const promisedOn of ['2027-01-05', '2027-01-07']) {
    const refusal = await books.admin.refusal(reminderCalls.promise, {
      params,
      body: { promisedOn },
    });
    expect(refusal.errors[0].path).toBe('promisedOn');
  }
  await promise({ promisedOn: '2027-01-10', was: { promisedOn: null } });
  const body = { promisedOn: '2027-01-12', was: { promisedOn: null } };
  expect((await books.admin.refusal(reminderCalls.promise, { params, body })).code).toBe(
    'stale_edit'
  );
  server.setClock('2027-01-11T06:00:00Z');
  expect((await reminder()).message).toContain('You promised payment by 10 Jan 2027');
  await books.pay(id, 105_00);
  await books.bill(100_00);
  server.setClock('2027-01-20T06:00:00Z');
  expect(await reminder()).toMatchObject({
    promisedOn: null,
    message: expect.not.stringContaining('promised'),
  });
});

test("an invoice's proofs come with their pictures, and what is missing is named", async () => {
  const proved = await bookDelivered(books.firm);
  const onTheRoad = await bookInTransit(books.firm);
  const byPartner = await books.deliver();
  const { id } = await books.invoice([proved.id, onTheRoad.id, byPartner]);
  expect(
    await books.admin.send(enclosureCalls.coverage, { params: { id } })
  ).toMatchObject({
    podCount: 1,
    missing: [
      { id: onTheRoad.id, isDelivered: false },
      { id: byPartner, isDelivered: true },
    ],
  });
  const pictures = (skip) =>
    books.admin.send(enclosureCalls.pictures, { params: { id }, query: { skip } });
  expect((await pictures(0)).items).toMatchObject([
    {
      consignmentId: proved.id,
      photo: expect.stringMatching(/^data:image\/jpeg;base64,\/9j/),
    },
  ]);
  expect((await pictures(1)).items).toEqual([]);
});
