import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { DAY_MS } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { driverLinkCalls, LINK_GRACE_DAYS } from '@lorrybook/domain/trips/driver-link';
import { afterEach, expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { PUNE, pingAt, sendPings } from '../testing/pings';
import { testServer } from '../testing/test-server';
import {
  arriveTrip,
  byLink,
  deliver,
  endTrip,
  HIRED,
  planTrip,
  startTrip,
} from '../testing/trips';

const server = await testServer();
const firm = await Firm.open(server);
const { admin } = firm;
afterEach(() => server.setClock(Date.now()));

async function hire(details = {}) {
  const goods = await firm.book(details);
  const trip = await planTrip(firm, [goods], HIRED);
  return { goods, trip, params: { id: trip.id }, driver: await byLink(firm, trip) };
}
const statusOf = async (client) => (await client.fetch(meCalls.read, {})).status;
const readGoods = ({ id }) => admin.send(bookingCalls.read, { params: { id } });

test('a hired driver runs his trip under his own name, and sees only what he collects', async () => {
  const { goods, trip, params, driver } = await hire({ freightTerms: 'to_pay' });
  const seen = await startTrip(driver, trip);
  expect(seen.consignments[0].collectPaise).toBe(105_000);
  expect(JSON.stringify(seen)).not.toContain('freightPaise');
  await sendPings(driver, trip, pingAt(PUNE, Date.now()));
  expect((await readGoods(goods)).lastCity).toBe('Pune');
  await arriveTrip(driver, trip);
  await deliver(driver, goods, { collectedPaise: 105_000 });
  await endTrip(driver, trip);

  const { events } = await readGoods(goods);
  expect(events.find(({ status }) => status === 'delivered')).toMatchObject({
    source: 'driver',
    byName: HIRED.hiredDriverName,
  });
  expect(await admin.send(tripCalls.read, { params })).toMatchObject({
    ...HIRED,
    status: 'completed',
    driverMemberId: admin.member.id,
    alerts: [],
  });
  expect(await driver.listAll(tripCalls.list)).toMatchObject([params]);
});

test('he is on no staff list, and cannot be made staff or given a code', async () => {
  const { id } = (await (await hire()).driver.send(meCalls.read, {})).member;
  expect(JSON.stringify(await admin.listAll(memberCalls.list))).not.toContain(id);
  const edit = { params: { id }, body: { active: true } };
  expect((await admin.refusal(memberCalls.update, edit)).status).toBe(404);
  expect((await admin.refusal(memberCalls.signInCode, { params: { id } })).status).toBe(
    409
  );
});

test('only an open, hired trip has a link', async () => {
  const own = await planTrip(firm, [await firm.book()]);
  expect((await admin.refusal(driverLinkCalls.create, { params: own })).code).toBe(
    'not_hired'
  );
  const { params } = await hire();
  await admin.send(tripCalls.callOff, {
    params,
    body: { id: crypto.randomUUID(), reason: 'Rain' },
  });
  expect((await admin.refusal(driverLinkCalls.create, { params })).code).toBe(
    'trip_ended'
  );
});

test('a new link ends the old and is for the same man; revoking ends it at once', async () => {
  const { trip, params, driver } = await hire();
  const { member } = await driver.send(meCalls.read, {});
  const again = await byLink(firm, trip);
  expect(await statusOf(driver)).toBe(401);
  expect((await again.send(meCalls.read, {})).member.id).toBe(member.id);
  expect(await admin.send(driverLinkCalls.read, { params })).toEqual({ isLive: true });
  await admin.send(driverLinkCalls.revoke, { params });
  expect(await statusOf(again)).toBe(401);
  expect(await admin.send(driverLinkCalls.read, { params })).toEqual({ isLive: false });
});

test('after the office ends the trip his queue still comes in, and then he ends the link', async () => {
  const { goods, trip, driver } = await hire();
  await startTrip(driver, trip);
  const at = new Date().toISOString();
  await endTrip(admin, trip, { reason: 'No word from him' });
  expect((await sendPings(driver, trip, pingAt(PUNE, Date.parse(at)))).accepted).toBe(1);
  await deliver(driver, goods, { at });
  expect((await readGoods(goods)).status).toBe('delivered');
  await driver.send(authCalls.revoke, { body: driver.tokens });
  expect(await statusOf(driver)).toBe(401);
});

test('a link lasts as long as its trip, and a few days more', async () => {
  const [running, ended] = [await hire(), await hire()];
  for (const { driver, trip } of [running, ended]) await startTrip(driver, trip);
  await endTrip(ended.driver, ended.trip, { reason: 'Breakdown' });
  server.setClock(Date.now() + LINK_GRACE_DAYS * DAY_MS + 1000);
  expect([await statusOf(running.driver), await statusOf(ended.driver)]).toEqual([
    200, 401,
  ]);
});

test('a corrected name keeps the link, and another man takes the trip from it', async () => {
  const { goods, trip, params, driver } = await hire();
  await admin.send(tripCalls.update, {
    params,
    body: { hiredDriverName: 'Baldev S. Gill' },
  });
  expect((await driver.send(meCalls.read, {})).member.name).toBe('Baldev S. Gill');
  await startTrip(driver, trip);

  const body = { hiredDriverName: 'Iqbal', hiredDriverPhone: '9814000001' };
  await admin.send(tripCalls.update, { params, body });
  expect((await driver.send(tripCalls.read, { params })).consignments).toEqual([]);
  await deliver(driver, goods);
  expect((await readGoods(goods)).status).toBe('in_transit');
  expect((await admin.send(tripCalls.read, { params })).heldSteps).toHaveLength(1);

  await deliver(await byLink(firm, trip), goods);
  expect((await readGoods(goods)).status).toBe('delivered');
  await admin.send(driverLinkCalls.revoke, { params });
  expect(await statusOf(driver)).toBe(401);
});
