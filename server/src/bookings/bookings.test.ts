import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(server);
});

const numbers = async (query) =>
  (await firm.admin.send(bookingCalls.list, { query })).items.map(({ number }) => number);
const setStatus = (id, status) => ({
  params: { id },
  body: { id: randomUUID(), status },
});

test('a parcel gets its number, totals, expected date and first event', async () => {
  expect(await firm.book({ pickupDate: '2027-01-06' })).toMatchObject({
    number: 'PUN-26-000001',
    status: 'booked',
    packageCount: 3,
    weightKg: 30,
    expectedDate: '2027-01-09',
    pickupStateCode: '27',
    events: [{ status: 'booked', source: 'staff' }],
  });
});

test('the year turns at midnight on 1 April in India, and the sequence runs on', async () => {
  server.setClock('2027-03-31T18:29:00Z');
  expect((await firm.book()).number).toBe('PUN-26-000001');
  server.setClock('2027-03-31T18:31:00Z');
  expect((await firm.book()).number).toBe('PUN-27-000002');
  await firm.book();
  const pages = async (q) => {
    const first = await firm.admin.send(bookingCalls.list, { query: { q, limit: 1 } });
    const cursor = first.nextCursor;
    const second =
      cursor && (await firm.admin.send(bookingCalls.list, { query: { q, cursor } }));
    return [...first.items, ...(second?.items ?? [])].map(({ number }) => number);
  };
  expect(await pages('pun-26')).toEqual(['PUN-26-000001']);
  expect(await pages('PUN-27-')).toEqual(['PUN-27-000003', 'PUN-27-000002']);
});

test('20 clerks at one branch get 20 consecutive numbers', async () => {
  const booked = await Promise.all(Array.from({ length: 20 }, () => firm.book()));
  expect(
    booked.map(({ number }) => Number(number.slice(-6))).sort((a, b) => a - b)
  ).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
});

test('a retry or a double tap books once; other content under the id is a conflict', async () => {
  const body = firm.bookingBody();
  await Promise.all([1, 2, 3].map(() => firm.admin.send(bookingCalls.create, { body })));
  expect(await numbers({})).toEqual(['PUN-26-000001']);
  expect(
    await firm.admin.refusal(bookingCalls.create, { body: { ...body, freightPaise: 1 } })
  ).toMatchObject({ status: 409, code: 'id_reused', stored: { freightPaise: 100_000 } });
});

test('bad input names its field, and takes no number', async () => {
  const packages = [{ id: randomUUID(), count: 1, description: '', weightKg: 0 }];
  const problem = await firm.admin.refusal(bookingCalls.create, {
    body: firm.bookingBody({ packages }),
  });
  expect(problem).toMatchObject({
    status: 400,
    errors: [{ path: 'packages.0.weightKg' }],
  });
  expect((await firm.book()).number).toBe('PUN-26-000001');
});

test("another company's records can be neither read nor referred to", async () => {
  const other = await Firm.open(server);
  const { id } = await other.book();
  expect((await firm.admin.refusal(bookingCalls.read, { params: { id } })).status).toBe(
    404
  );
  const body = firm.bookingBody({ consigneeId: other.consignee.id });
  expect(await firm.admin.refusal(bookingCalls.create, { body })).toMatchObject({
    status: 404,
    errors: [{ path: 'consigneeId' }],
  });
  expect(await numbers({ q: 'Deccan' })).toEqual([]);
});

test('the later of two edits is refused with the stored booking; a retried edit is not', async () => {
  const body = firm.bookingBody();
  const { id, version } = await firm.admin.send(bookingCalls.create, { body });
  const edit = (freightPaise) => ({
    params: { id },
    body: { ...body, version, freightPaise },
  });
  await firm.admin.send(bookingCalls.update, edit(200));
  expect((await firm.admin.send(bookingCalls.update, edit(200))).version).toBe(2);
  expect(await firm.admin.refusal(bookingCalls.update, edit(300))).toMatchObject({
    code: 'stale_edit',
    stored: { freightPaise: 200 },
  });
});

test('an edit to Paid takes its money once, and the timeline names the terms and the payer', async () => {
  const body = firm.bookingBody({ freightTerms: 'to_pay' });
  const { id, version } = await firm.admin.send(bookingCalls.create, { body });
  const received = { amountPaise: 100_000, method: 'cash' };
  const edit = {
    params: { id },
    body: { ...body, version, freightTerms: 'paid', received },
  };
  await firm.admin.send(bookingCalls.update, edit);
  const { events } = await firm.admin.send(bookingCalls.update, edit);
  expect(events.at(-1).note).toBe(
    'Booking edited: terms changed from To Pay to Paid; payer changed from Konkan Hardware to Deccan Auto Parts'
  );
  expect(
    await firm.admin.send(billingCalls.ofConsignment, { params: { id } })
  ).toMatchObject({ receivedPaise: 100_000, leftToCollectPaise: 5_000 });
});

test('a cancelled booking cannot be edited or cancelled again', async () => {
  const body = firm.bookingBody();
  const { id, version } = await firm.admin.send(bookingCalls.create, { body });
  await firm.admin.send(bookingCalls.changeStatus, setStatus(id, 'cancelled'));
  const edit = { params: { id }, body: { ...body, version } };
  expect((await firm.admin.refusal(bookingCalls.update, edit)).code).toBe('not_editable');
  const again = await firm.admin.refusal(
    bookingCalls.changeStatus,
    setStatus(id, 'cancelled')
  );
  expect(again.code).toBe('invalid_transition');
});

test.each(['assigned', 'in_transit', 'arrived', 'delivered'])(
  'the status call cannot take a booked consignment to %s',
  async (status) => {
    const { id } = await firm.book();
    expect(
      (await firm.admin.refusal(bookingCalls.changeStatus, setStatus(id, status))).status
    ).toBe(409);
  }
);

test('the list filters, searches as people type, and pages', async () => {
  const nashik = await firm.admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Nashik', code: 'nsk' },
  });
  const party = await firm.addParty({
    name: 'Godavari Grapes',
    phone: '+91 90000-11111',
  });
  await firm.book();
  await firm.book({ type: 'ftl', consigneeId: party.id });
  await firm.book({ originBranchId: nashik.id });
  expect(await numbers({ type: 'ftl' })).toEqual(['PUN-26-000002']);
  expect(await numbers({ branchId: nashik.id })).toEqual(['NSK-26-000001']);
  expect(await numbers({ status: 'cancelled' })).toEqual([]);
  for (const q of ['pun-26-2', 'grapes', '090000 11111', '2']) {
    expect(await numbers({ q })).toEqual(['PUN-26-000002']);
  }
  const { nextCursor } = await firm.admin.send(bookingCalls.list, {
    query: { limit: 2 },
  });
  expect(await numbers({ cursor: nextCursor })).toEqual(['PUN-26-000001']);
  expect(
    (await firm.admin.refusal(bookingCalls.list, { query: { cursor: 'x' } })).status
  ).toBe(422);
});

test('an awkward name stays that text in search', async () => {
  const names = ['=HYPERLINK("x")', '<img src=x>', '100%_\\', 'श्री गणेश ट्रेडर्स'];
  for (const name of [...names, '1000 Lights']) await firm.addParty({ name });
  for (const q of names) {
    const { items } = await firm.admin.send(partyCalls.list, { query: { q } });
    expect(items.map(({ name }) => name)).toEqual([q]);
  }
});

test('a party with consignments cannot be deleted, and a used branch code is frozen', async () => {
  await firm.book();
  const spare = await firm.addParty();
  await firm.admin.send(partyCalls.remove, { params: { id: spare.id } });
  const removal = await firm.admin.refusal(partyCalls.remove, {
    params: { id: firm.consignor.id },
  });
  expect(removal.code).toBe('party_in_use');
  const recode = { params: { id: firm.branch.id }, body: { code: 'PNQ' } };
  expect((await firm.admin.refusal(branchCalls.update, recode)).code).toBe(
    'branch_code_frozen'
  );
});

test('custom values are checked by type, and outlive their field', async () => {
  const customFields = [{ key: 'seal', label: 'Seal', type: 'number' }];
  await firm.admin.send(companyCalls.update, { body: { customFields } });
  const wrong = firm.bookingBody({ custom: { seal: 'x' } });
  expect(
    (await firm.admin.refusal(bookingCalls.create, { body: wrong })).errors?.[0]?.path
  ).toBe('custom.seal');
  const body = firm.bookingBody({ custom: { seal: 7 } });
  const { id, version } = await firm.admin.send(bookingCalls.create, { body });
  await firm.admin.send(companyCalls.update, { body: { customFields: [] } });
  const edit = { params: { id }, body: { ...body, version, custom: {} } };
  expect((await firm.admin.send(bookingCalls.update, edit)).custom).toEqual({ seal: 7 });
});
