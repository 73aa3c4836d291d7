import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { DAY_MS, HOUR_MS } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { LONAVLA, MUMBAI, PANVEL, pingAt, sendPings } from '../testing/pings';
import { testServer } from '../testing/test-server';
import {
  arriveTrip,
  deliver,
  endTrip,
  HIRED,
  on,
  planTrip,
  podInput,
  startTrip,
} from '../testing/trips';
import { inboxTitles, numbersNeedingTrip, openYard } from '../testing/yard';

const server = await testServer();
const ago = (ms: number): string => new Date(Date.now() - ms).toISOString();
const WHOLE_WAY = ['booked', 'assigned', 'in_transit', 'arrived', 'delivered'];

test('a parcel trip arrives town by town, and each event says who took the step', async () => {
  const { admin, driver, trip, near, far, read, moves } = await openYard(server);
  await startTrip(driver, trip);
  const { consignments } = await arriveTrip(admin, trip, { consignmentIds: [near.id] });
  expect(consignments.map(({ status }) => status)).toEqual(['arrived', 'in_transit']);
  await deliver(driver, near);
  await deliver(driver, far);
  expect(await endTrip(driver, trip)).toMatchObject({
    status: 'completed',
    deliveredCount: 2,
  });

  expect([await moves(near), await moves(far)]).toEqual([WHOLE_WAY, WHOLE_WAY]);
  expect((await read(near)).events.map(({ source }) => source)).toEqual([
    'staff',
    'staff',
    'driver',
    'staff',
    'driver',
  ]);
  expect((await inboxTitles(admin)).slice(0, 3)).toEqual([
    `${far.number} delivered`,
    `${near.number} delivered`,
    'MH12AB1234 has left',
  ]);
});

test('steps out of order are refused, and a repeated step is not', async () => {
  const { driver, trip, near, far, moves } = await openYard(server);
  const refused = async (call: 'start' | 'arrive' | 'end') => {
    const { status, code } = await driver.refusal(tripCalls[call], on(trip));
    return `${status} ${code}`;
  };
  expect([await refused('arrive'), await refused('end')]).toEqual(
    Array(2).fill('409 trip_not_started')
  );
  const start = on(trip);
  await Promise.all([
    driver.send(tripCalls.start, start),
    driver.send(tripCalls.start, start),
  ]);
  expect(await refused('start')).toBe('409 trip_started');
  await arriveTrip(driver, trip);
  expect(await refused('arrive')).toBe('409 invalid_transition');
  expect(await refused('end')).toBe('409 goods_aboard');
  await Promise.all([deliver(driver, near), deliver(driver, far)]);
  await endTrip(driver, trip);
  expect([await refused('start'), await refused('arrive'), await refused('end')]).toEqual(
    Array(3).fill('409 trip_ended')
  );
  expect(await moves(far)).toEqual(WHOLE_WAY);
});

test('a step keeps the time at which it happened, unless that is in the future', async () => {
  const { driver, trip, far, read } = await openYard(server);
  const left = ago(3 * DAY_MS);
  expect((await startTrip(driver, trip, { at: left })).startedAt).toBe(left);
  await arriveTrip(driver, trip, { at: ago(-7 * DAY_MS) });
  const [, , departure, arrival] = (await read(far)).events;
  expect(departure?.at).toBe(left);
  expect(Date.parse(arrival?.at ?? '')).toBeLessThanOrEqual(Date.now());
  const { endedAt } = await endTrip(driver, trip, {
    at: ago(4 * DAY_MS),
    reason: 'Test',
  });
  expect(Date.parse(endedAt ?? '')).toBeGreaterThan(Date.parse(arrival?.at ?? ''));
});

test('a driver runs one trip at a time, while staff run any number of hired trucks', async () => {
  const { firm, admin, driver, trip } = await openYard(server);
  const next = await planTrip(firm, [await firm.book()], {
    driverMemberId: driver.member.id,
  });
  const starts = await Promise.all(
    [trip, next].map((each) => driver.fetch(tripCalls.start, on(each)))
  );
  expect(starts.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await starts.find(({ ok }) => !ok)?.json()).toMatchObject({
    code: 'driver_busy',
  });
  for (const crew of [HIRED, HIRED, {}]) {
    const started = await startTrip(
      admin,
      await planTrip(firm, [await firm.book()], crew)
    );
    expect(started.status).toBe('running');
  }
});

test('a failed attempt stays arrived, with its reason, and can be delivered later', async () => {
  const { admin, driver, trip, far, read, moves } = await openYard(server);
  await startTrip(driver, trip);
  const { consignments } = await driver.send(
    tripCalls.attempt,
    on(trip, { consignmentId: far.id, reason: 'Shop closed' })
  );
  const noted = { status: 'arrived', note: 'Could not deliver: Shop closed' };
  expect(consignments[1]).toMatchObject(noted);
  expect((await read(far)).events.at(-1)).toMatchObject({ ...noted, kind: 'note' });
  expect(await inboxTitles(admin)).toContain(`${far.number} could not be delivered`);
  await deliver(driver, far);
  expect(await moves(far)).toEqual(WHOLE_WAY);
});

test('goods unloaded at a hub stay in transit, and follow the trip that carries them now', async () => {
  const { firm, admin, driver, trip, far, read, moves, readTrip } =
    await openYard(server);
  await startTrip(driver, trip, { at: ago(9 * HOUR_MS) });
  await sendPings(driver, trip, pingAt(LONAVLA, ago(8 * HOUR_MS)));
  const at = ago(7 * HOUR_MS);
  await driver.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [far.id], reason: 'Hub', at })
  );
  await sendPings(driver, trip, pingAt(PANVEL, ago(5 * HOUR_MS)));
  expect(await read(far)).toMatchObject({
    status: 'in_transit',
    tripId: null,
    lastLat: LONAVLA.lat,
  });

  const onward = await planTrip(firm, [far], { vehicleNo: 'MH14CD5678' });
  await startTrip(admin, onward, { at: ago(4 * HOUR_MS) });
  await sendPings(admin, onward, pingAt(MUMBAI, ago(HOUR_MS)));
  expect(await read(far)).toMatchObject({ lastCity: 'Mumbai', vehicleNo: 'MH14CD5678' });
  await deliver(admin, far);
  expect(await moves(far)).toEqual(WHOLE_WAY);
  expect(await readTrip()).toMatchObject({
    takenOff: [{ id: far.id, outcome: 'unloaded', leftAt: at }],
    needsAttention: false,
  });
});

test('ending with goods aboard leaves them needing a trip, until they have one', async () => {
  const { firm, admin, driver, trip, near, far, readTrip } = await openYard(server);
  await startTrip(driver, trip);
  await deliver(driver, near);
  expect(await endTrip(driver, trip, { reason: 'Axle broke' })).toMatchObject({
    alerts: [],
    needsAttention: false,
  });
  expect(await numbersNeedingTrip(firm)).toEqual([far.number]);
  expect((await readTrip()).alerts).toMatchObject([
    { message: expect.stringMatching(`${far.number}.*Axle broke`) },
  ]);
  expect(await driver.refusal(podCalls.create, podInput(far))).toMatchObject({
    code: 'trip_ended',
  });
  const flagged = () => admin.send(tripCalls.list, { query: { needsAttention: 'true' } });
  expect((await flagged()).items).toMatchObject([{ id: trip.id, needsAttention: true }]);
  await admin.send(tripCalls.clearAlerts, { params: trip });
  expect((await flagged()).items).toHaveLength(1);
  await planTrip(firm, [far]);
  expect((await flagged()).items).toEqual([]);
});

test('a driver sees what to collect, and no other price', async () => {
  const { driver, trip } = await openYard(server, {
    freightTerms: 'to_pay',
    advance: { amountPaise: 20_000, method: 'cash' },
  });
  const seen = await driver.send(tripCalls.read, { params: trip });
  expect(seen.consignments).toMatchObject([
    {
      collectPaise: 0,
      consignee: { phone: '9123456780', address: '7 Dock Road' },
      goods: 'Cartons',
    },
    { collectPaise: 85_000 },
  ]);
  expect(new Set(JSON.stringify(seen).match(/\w+Paise|gstin/g))).toEqual(
    new Set(['collectPaise', 'collectedPaise', 'unpaidPaise'])
  );
});

test('to another driver or another company, the trip and its goods do not exist', async () => {
  const { firm, admin, driver, trip, near, far } = await openYard(server);
  await startTrip(driver, trip);
  const pod = await deliver(driver, near);
  for (const outsider of [await firm.hire('driver'), (await Firm.open(server)).admin]) {
    const refusals = await Promise.all([
      outsider.refusal(tripCalls.read, { params: trip }),
      ...(['start', 'arrive', 'end'] as const).map((step) =>
        outsider.refusal(tripCalls[step], on(trip))
      ),
      outsider.refusal(
        tripCalls.attempt,
        on(trip, { consignmentId: far.id, reason: 'No' })
      ),
      outsider.refusal(
        tripCalls.unload,
        on(trip, { consignmentIds: [far.id], reason: 'No' })
      ),
      outsider.refusal(bookingCalls.changeStatus, on(far, { status: 'arrived' })),
      outsider.refusal(podCalls.create, podInput(far)),
      outsider.refusal(podCalls.create, podInput(near, { id: pod.id })),
      outsider.refusal(podCalls.pdf, { params: near }),
      outsider.refusal(podCalls.file, { params: { id: pod.id, part: 'photo' } }),
    ]);
    expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
  }
  const stranger = await firm.book();
  expect(
    await driver.refusal(tripCalls.arrive, on(trip, { consignmentIds: [stranger.id] }))
  ).toMatchObject({ status: 404 });
  expect((await admin.send(tripCalls.read, { params: trip })).alerts).toEqual([]);
});

test('a trip that ends ahead of a proof tells the office that the proof is on its way', async () => {
  const { admin, driver, trip, near, far, read } = await openYard(server);
  const openAlerts = async () =>
    (await admin.send(tripCalls.read, { params: trip })).alerts.flatMap(
      ({ clearedBy, message }) => (clearedBy === null ? message : [])
    );
  const { startedAt } = await startTrip(driver, trip);
  await deliver(driver, near);
  await endTrip(driver, trip, { consignmentIds: [], provedIds: [near.id, far.id] });
  expect(await openAlerts()).toEqual([
    expect.stringContaining(`delivered ${far.number}, and the proof is on its way`),
  ]);

  await deliver(driver, far, { at: startedAt });
  expect((await read(far)).status).toBe('delivered');
  expect(await openAlerts()).toEqual([]);
});
