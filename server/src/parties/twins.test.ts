import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { beforeEach, expect, test } from 'vitest';
import { Firm, partyBody } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  firm = await Firm.open(server);
});

const GSTIN = '27PNEZ09009J1DM';
const SAVED = {
  name: 'M/s R.K. D’Souza Pvt. Ltd.',
  phone: '9000000001',
  city: 'Nashik',
  gstin: null,
};
const typed = (changes = {}, except = []) => ({
  ...partyBody({ ...SAVED, name: "rk d'souza", ...changes }),
  unlessSaved: { except },
});
const add = (body) => firm.admin.send(partyCalls.create, { body });

test('a party is alike by its name however written, by its phone or by its GSTIN', async () => {
  const { id } = await firm.addParty({ ...SAVED, gstin: GSTIN });
  const alike = async (query) =>
    (await firm.admin.send(partyCalls.alike, { query })).items.map((party) => party.id);
  expect(await alike({ name: "RK D'Souza" })).toEqual([id]);
  expect(await alike({ name: 'Another', phone: SAVED.phone })).toEqual([id]);
  expect(await alike({ gstin: GSTIN })).toEqual([id]);
  expect(await alike({ phone: SAVED.phone, gstin: '29PNEZ09009J1DM' })).toEqual([]);
  expect(await alike({})).toEqual([]);
});

test('a queued twin is the saved party, and the bookings behind it follow', async () => {
  const saved = await firm.addParty({ ...SAVED, address: '' });
  const twin = typed({ address: 'Plot 4', gstin: GSTIN });
  const expected = { id: saved.id, name: SAVED.name, address: 'Plot 4', gstin: GSTIN };
  expect(await add(twin)).toMatchObject(expected);
  expect(await add(twin)).toMatchObject(expected);

  const body = firm.bookingBody({ consigneeId: twin.id, payerId: twin.id });
  const booking = await firm.admin.send(bookingCalls.create, { body });
  expect(booking).toMatchObject({ consigneeId: saved.id, payerId: saved.id });
  expect(booking.events.at(-1).note).toMatch(
    /entered as rk d'souza, .*Plot 4.* saved as M\/s R/
  );
  expect(
    await firm.admin.send(bookingCalls.update, {
      params: { id: booking.id },
      body: { ...body, version: 1 },
    })
  ).toMatchObject({ consigneeId: saved.id });
});

test.each([
  ['another firm on the same phone', { name: 'Godavari Agro' }],
  ['a namesake with another phone', { phone: '9000000002' }],
  ['another GSTIN', { gstin: '29PNEZ09009J1DM' }],
  ['a depot in another city', { gstin: GSTIN, phone: '9000000002', city: 'Satara' }],
])('%s is a party of its own', async (_, changes) => {
  await firm.addParty({ ...SAVED, gstin: GSTIN });
  const body = typed(changes);
  expect((await add(body)).id).toBe(body.id);
});

test('no party is matched against the clerk’s word, or for a caller who did not ask', async () => {
  const saved = await firm.addParty(SAVED);
  for (const body of [typed({}, [saved.id]), partyBody(SAVED)])
    expect((await add(body)).id).toBe(body.id);
});

test('two counters that send one customer at once add one party, which can be deleted', async () => {
  const [one, other] = await Promise.all([add(typed()), add(typed())]);
  expect(one.id).toBe(other.id);
  await firm.admin.send(partyCalls.remove, { params: { id: one.id } });
  expect(
    await firm.admin.send(partyCalls.alike, { query: { phone: SAVED.phone } })
  ).toEqual({ items: [] });
});

test('a destination that was typed with no state gets its own', async () => {
  expect(await firm.book({ destCity: 'Surat', destStateCode: null })).toMatchObject({
    destStateCode: '24',
  });
});
