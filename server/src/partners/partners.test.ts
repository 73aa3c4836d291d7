import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { partnerCalls, type SavedPartner } from '@lorrybook/domain/partners/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { notifications } from '../db/schema/notifications';
import { partners } from '../db/schema/partners';
import { Firm } from '../testing/firm';
import { raceInTurn } from '../testing/in-turn';
import { addPartner, bookWithPartner, sendPartnerEvent } from '../testing/partner';
import { testServer } from '../testing/test-server';
import { deliver, on } from '../testing/trips';
import { inboxTitles } from '../testing/yard';

const server = await testServer();
const { db } = server.services.database;
let firm: Firm;
let partner: SavedPartner;
let id: string;
beforeEach(async () => {
  server.setClock('2027-01-06T12:00:00Z');
  firm = await Firm.open(server);
  partner = await addPartner(firm);
  id = await bookWithPartner(firm, partner.id, 'mx 1001', { pickupDate: '2027-01-06' });
});

const at = (time) => `2027-01-06T${time}:00.000Z`;
const read = () => firm.admin.send(bookingCalls.read, { params: { id } });
const unmatched = async () =>
  (await firm.admin.send(partnerCalls.unmatchedEvents, { query: {} })).items;
async function send(event = {}, as: { id; secret } = partner) {
  const response = await sendPartnerEvent(firm, as, {
    docket: 'MX1001',
    at: at('10:00'),
    ...event,
  });
  const { outcome, code } = (await response.json()) as { outcome?; code? };
  return `${response.status} ${outcome ?? code}`;
}

test('a delivered event delivers, whatever the case and spacing of its docket', async () => {
  expect(await send({ status: 'DELIVERED', city: 'Kochi' })).toBe('200 delivered');
  const booking = await read();
  expect(booking).toMatchObject({ deliveredAt: at('10:00'), lastCity: 'Kochi' });
  expect(booking.events.at(-1)).toMatchObject({ status: 'delivered', source: 'partner' });
});

test('a step short of delivery is a note that moves the last city and tells staff', async () => {
  const step = { status: 'OUT_FOR_DELIVERY', city: 'Kochi', note: 'Van 4' };
  expect(await send(step)).toBe('200 noted');
  await send({ status: 'undelivered', at: at('11:00') });
  const booking = await read();
  expect(booking).toMatchObject({
    status: 'handed_to_partner',
    lastCity: 'Kochi',
    lastSeenAt: at('10:00'),
  });
  expect(booking.events.slice(2)).toMatchObject([
    { kind: 'note', source: 'partner', note: 'Out for delivery: Van 4', city: 'Kochi' },
    { kind: 'note', note: 'Undelivered' },
  ]);
  const told = await db
    .select()
    .from(notifications)
    .where(eq(notifications.subjectId, id));
  expect(told.filter(({ event }) => event === 'partner_update')).toHaveLength(2);
});

test('a repeated or late event changes nothing', async () => {
  const step = { eventId: 'one', status: 'in_transit', city: 'Goa' };
  await send(step);
  const before = await read();
  expect(await send(step)).toBe('200 repeated');
  expect(await send({ status: 'picked', city: 'Pune', at: at('09:00') })).toBe(
    '200 late'
  );
  expect(await read()).toEqual(before);

  await send();
  const delivered = await read();
  expect(await send({ at: at('11:00') })).toBe('200 late');
  expect(await send({ ...step, eventId: 'two', at: at('11:30') })).toBe('200 late');
  expect(await read()).toEqual(delivered);
});

test('a step dated next week does not hold back the ones after it', async () => {
  await send({ status: 'in_transit', city: 'Goa', at: '2027-01-13T00:00:00Z' });
  server.setClock(at('12:10'));
  await send({ status: 'in_transit', city: 'Kochi', at: at('12:05') });
  expect((await read()).lastCity).toBe('Kochi');
});

test('deliveries sent at once make one delivered event', async () => {
  const answers = await Promise.all([1, 1, 2, 3].map((n) => send({ eventId: `e${n}` })));
  expect(answers.filter((answer) => answer === '200 delivered')).toHaveLength(1);
  const { events } = await read();
  expect(events.filter(({ status }) => status === 'delivered')).toHaveLength(1);
});

test('a delivery that races a manual POD makes one delivered event, and keeps the POD', async () => {
  for (const podFirst of [true, false]) {
    const docket = `RACE${+podFirst}`;
    id = await bookWithPartner(firm, partner.id, docket);
    const calls = [
      async () => expect((await deliver(firm.admin, { id })).consignmentId).toBe(id),
      () => send({ docket }),
    ];
    await raceInTurn(server, id, podFirst ? calls : calls.reverse());
    const { events } = await read();
    const moves = events.filter(({ kind }) => kind === 'move');
    expect(moves.filter(({ status }) => status === 'delivered')).toHaveLength(1);
  }
});

test('an unknown docket is logged once, and applies if resent after a correction', async () => {
  const event = { eventId: 'one', docket: 'MX1010' };
  expect(await send(event)).toBe('202 unknown_docket');
  expect(await send(event)).toBe('202 unknown_docket');
  expect(await unmatched()).toMatchObject([{ ...event, partnerName: 'Malabar Express' }]);
  expect((await read()).status).toBe('handed_to_partner');

  await firm.admin.send(partnerCalls.correctDocket, {
    params: { id },
    body: { partnerDocket: 'MX1010' },
  });
  expect(await send(event)).toBe('200 delivered');
  expect(await unmatched()).toEqual([]);
});

test("a partner reaches only its own dockets, in its own company's books", async () => {
  const rival = await addPartner(firm);
  expect(await send({}, rival)).toBe('202 unknown_docket');
  expect(await send({}, { ...partner, secret: rival.secret })).toBe('401 wrong_secret');
  const namesake = await addPartner(await Firm.open(server), { id: partner.id });
  expect(await send({}, namesake)).toBe('202 unknown_docket');
  expect(await unmatched()).toHaveLength(1);
});

test('the secret is shown once and stored only as a hash', async () => {
  expect(partner.secret).toHaveLength(43);
  expect(await addPartner(firm, { id: partner.id })).toEqual({
    ...partner,
    secret: null,
  });
  const listed = await firm.admin.send(partnerCalls.list, { query: {} });
  expect(JSON.stringify(listed)).not.toMatch(/secret/i);
  expect(JSON.stringify(await db.select().from(partners))).not.toContain(partner.secret);
});

test('replacing the secret, or switching to manual, ends the old one', async () => {
  const params = { id: partner.id };
  const step = { status: 'in_transit' };
  const edit = (body) => firm.admin.send(partnerCalls.update, { params, body });
  const replaced = await firm.admin.send(partnerCalls.replaceSecret, { params });
  expect(await send(step)).toBe('401 wrong_secret');
  expect(await edit({ name: 'Malabar Cargo' })).toMatchObject({ secret: null });
  expect(await send(step, replaced)).toBe('200 noted');

  await edit({ mode: 'manual' });
  expect(await send(step, replaced)).toBe('401 wrong_secret');
  const refusal = await firm.admin.refusal(partnerCalls.replaceSecret, { params });
  expect(refusal.code).toBe('manual_partner');
  expect(await send(step, await edit({ mode: 'api' }))).toBe('200 noted');
});

test('a docket is on one booking for each partner', async () => {
  await expect(bookWithPartner(firm, partner.id, 'MX1001')).rejects.toThrow(
    'docket_taken'
  );
  await bookWithPartner(firm, (await addPartner(firm)).id, 'MX1001');
  await bookWithPartner(firm, partner.id, 'MX1002');
  const refusal = await firm.admin.refusal(partnerCalls.correctDocket, {
    params: { id },
    body: { partnerDocket: 'mx1002' },
  });
  expect(refusal).toMatchObject({ status: 409, errors: [{ path: 'partnerDocket' }] });
});

test('an operator enters updates while a partner has the goods, and manages no partner', async () => {
  const operator = await firm.hire('operator');
  const update = (details) => ({
    params: { id },
    body: { id: randomUUID(), note: 'At their hub', ...details },
  });
  const first = update({ city: 'Mangaluru' });
  await operator.send(partnerCalls.addUpdate, first);
  await operator.send(partnerCalls.addUpdate, first);
  const earlier = update({ city: 'Goa', at: at('08:00') });
  const booking = await operator.send(partnerCalls.addUpdate, earlier);
  expect(booking.lastCity).toBe('Mangaluru');
  expect(booking.events.slice(2).map(({ source }) => source)).toEqual(['staff', 'staff']);

  await send();
  const refusal = await operator.refusal(partnerCalls.addUpdate, update({}));
  expect(refusal.code).toBe('not_with_partner');
  const params = { id: partner.id };
  expect((await operator.refusal(partnerCalls.replaceSecret, { params })).status).toBe(
    403
  );
});

test('a delivery dated before the pickup is dated on arrival, and flagged', async () => {
  expect(await send({ at: '2027-01-04T10:00:00Z' })).toBe('200 delivered');
  const { number, deliveredAt, events } = await read();
  expect(deliveredAt).toContain('2027-01-06T12:0');
  expect(events.at(-2)?.note).toContain('before the pickup date');
  expect(await inboxTitles(firm.admin)).toContain(`${number} needs attention`);
});

test.each(['withdrawn', 'returned'])(
  'delivered for %s goods is a note and an alert',
  async (flag) => {
    await firm.admin.send(tripCalls.flag, on({ id }, { flag, reason: 'Asked' }));
    expect(await send({ at: at('12:30') })).toBe('200 noted');
    const { number, events, ...booking } = await read();
    expect(booking).toMatchObject({ status: 'handed_to_partner', flag, invoiceId: null });
    expect(events.at(-1)).toMatchObject({ kind: 'note', note: 'Delivered' });
    expect(await inboxTitles(firm.admin)).toContain(`${number} needs attention`);
  }
);

test('a dismissed docket leaves the list, and its event counts when it is sent again', async () => {
  const event = { docket: 'ZZ 9', eventId: 'one' };
  for (const each of [event, { docket: 'zz9' }, { docket: 'ZZ8' }]) await send(each);
  await firm.admin.send(partnerCalls.dismissDocket, {
    params: partner,
    body: { docket: 'ZZ9' },
  });
  expect(await unmatched()).toMatchObject([{ docket: 'ZZ8' }]);
  await bookWithPartner(firm, partner.id, 'ZZ9');
  expect(await send(event)).toBe('200 delivered');
});

test('a booking under the wrong partner goes to the right one', async () => {
  await send({ status: 'picked', city: 'Goa' });
  const right = await addPartner(firm, { name: 'Konkan Couriers' });
  const body = { partnerId: right.id, partnerDocket: 'K1' };
  const booking = await firm.admin.send(partnerCalls.correctDocket, {
    params: { id },
    body,
  });
  expect(booking).toMatchObject({
    ...body,
    lastCity: null,
    place: { partnerId: right.id },
  });
  expect(booking.events.at(-1)?.note).toContain(
    'from Malabar Express to Konkan Couriers'
  );
  expect(await send()).toBe('202 unknown_docket');
  expect(await send({ docket: 'K1' }, right)).toBe('200 delivered');
});
