import { randomUUID } from 'node:crypto';
import { authCalls } from '@lorrybook/domain/auth/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { DAY_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { TOKEN_LIFE_MS } from '../auth/sessions';
import { tripPositions } from '../db/schema/tracking';
import { Client } from '../testing/client';
import { Firm } from '../testing/firm';
import { raceInTurn } from '../testing/in-turn';
import {
  DELHI,
  LONAVLA,
  MUMBAI,
  PANVEL,
  PUNE,
  pingAt,
  sendPings,
} from '../testing/pings';
import { testServer } from '../testing/test-server';
import { deliver, endTrip, HIRED, on, planTrip, startTrip } from '../testing/trips';
import { MAX_TRIP_PINGS } from './judge-upload';

const server = await testServer();
const firm = await Firm.open(server);
const { admin } = firm;

const START = Date.now() - 2 * DAY_MS;
const minute = (count) => new Date(START + count * MINUTE_MS).toISOString();
const near = ({ lat, lng }, steps) => ({ lat: lat + steps / 1000, lng });
const read = ({ id }) => admin.send(bookingCalls.read, { params: { id } });
const townsOf = async (call, { id }) =>
  (await admin.send(call, { params: { id } })).towns.map(({ city }) => city).reverse();
const stored = async ({ id }) =>
  (await admin.send(trackingCalls.listPings, { params: { id }, query: { limit: 1000 } }))
    .items;

async function setOff(count = 1) {
  const load = await Promise.all(Array.from({ length: count }, () => firm.book()));
  const trip = await planTrip(firm, load, HIRED);
  await startTrip(admin, trip, { at: minute(0) });
  return {
    trip,
    load,
    booking: load[0],
    send: (...pings) => sendPings(admin, trip, ...pings),
    /** Sends one ping alone, and gives the city that the office then sees. */
    async cityAfter(point, at, accuracyM = 10) {
      await sendPings(admin, trip, pingAt(point, minute(at), accuracyM));
      return (await read(load[0])).lastCity;
    },
  };
}

describe('an upload', () => {
  test('with one impossible ping stores the other 49 and names that one', async () => {
    const { trip, send } = await setOff();
    const pings = Array.from({ length: 50 }, (_, at) =>
      pingAt(near(PUNE, at), minute(at))
    );
    pings[20].lat = 999;
    expect(await send(...pings)).toEqual({
      accepted: 49,
      duplicates: 0,
      rejected: [
        { id: pings[20].id, reason: 'Latitude must be a number from -90 to 90' },
      ],
      running: true,
    });
    expect((await stored(trip)).map(({ id }) => id)).toEqual(
      pings.toSpliced(20, 1).map(({ id }) => id)
    );
  });

  test('rejects whatever is not a ping, and nothing else', async () => {
    const { send } = await setOff();
    const good = pingAt(PUNE, minute(1), 1e-50);
    const bad = [null, 7, {}, { ...good, at: 'noon' }, { ...good, accuracyM: -1 }];
    const receipt = await send(...bad, good);
    expect(receipt.accepted).toBe(1);
    expect(receipt.rejected.map(({ id }) => id)).toEqual([
      null,
      null,
      null,
      good.id,
      good.id,
    ]);
  });

  test('is harmless to repeat, by id or by fix', async () => {
    const { trip, send } = await setOff();
    const ping = pingAt(PUNE, minute(1));
    expect(await send(ping, ping)).toMatchObject({ accepted: 1, duplicates: 1 });
    const twins = [ping, { ...ping, id: randomUUID() }, { ...ping, at: minute(2) }];
    expect(await send(...twins)).toMatchObject({ accepted: 0, duplicates: 3 });
    expect(await stored(trip)).toEqual([{ ...ping, tripId: trip.id }]);
  });

  test('takes 1,000 pings and no more, and lists them a page at a time', async () => {
    const { trip, send } = await setOff();
    const params = { id: trip.id };
    const pings = Array.from({ length: 1001 }, (_, at) => pingAt(PUNE, minute(at)));
    expect(
      await admin.refusal(trackingCalls.sendPings, { params, body: { pings } })
    ).toMatchObject({ status: 400 });
    expect(await send(...pings.slice(1).reverse())).toMatchObject({ accepted: 1000 });
    const first = await admin.send(trackingCalls.listPings, {
      params,
      query: { limit: 600 },
    });
    const query = { limit: 600, cursor: first.nextCursor };
    const second = await admin.send(trackingCalls.listPings, { params, query });
    expect([...first.items, ...second.items].map(({ at }) => at)).toEqual(
      pings.slice(1).map(({ at }) => at)
    );
  });

  test('rejects fixes dated over 30 days after their trip, and stores the rest', async () => {
    const { trip, send } = await setOff();
    await endTrip(admin, trip, { at: minute(100), reason: 'Breakdown' });
    const days = (count) => minute(count * 24 * 60);
    const far = ['2090-01-01T00:00:00Z', days(31)].map((at) => pingAt(PUNE, at));
    const close = [days(-29), minute(50), days(29)].map((at) => pingAt(PUNE, at));
    expect(await send(...far, ...close)).toMatchObject({
      accepted: 3,
      duplicates: 0,
      rejected: far.map(({ id }) => ({ id, reason: expect.stringContaining('30 days') })),
    });
    expect((await stored(trip)).map(({ id }) => id)).toEqual(close.map(({ id }) => id));
  });

  test('rejects what would take its trip past the most that one holds', async () => {
    const { trip, send } = await setOff();
    const [first, second, third, fourth] = [1, 2, 3, 4].map((at) =>
      pingAt(PUNE, minute(at))
    );
    await send(first);
    await server.services.database.db
      .update(tripPositions)
      .set({ pingCount: MAX_TRIP_PINGS - 1, version: 99 })
      .where(eq(tripPositions.tripId, trip.id));
    expect(await send(second, third)).toMatchObject({
      accepted: 1,
      rejected: [{ id: third.id }],
    });
    expect(await send(fourth)).toMatchObject({
      accepted: 0,
      rejected: [{ id: fourth.id }],
    });
    expect(await stored(trip)).toHaveLength(2);
  });

  test('is counted for its own sender when many arrive at once', async () => {
    const runs = await Promise.all([setOff(), setOff(), setOff()]);
    const receipts = await Promise.all(
      runs.map(({ send }, index) => {
        const pings = Array.from({ length: index + 1 }, (_, at) =>
          pingAt(PUNE, minute(at))
        );
        return Promise.all(Array.from({ length: 8 }, () => send(...pings)));
      })
    );
    expect(
      receipts.map((each) => each.reduce((sum, { accepted }) => sum + accepted, 0))
    ).toEqual([1, 2, 3]);
  });
});

describe('the last location', () => {
  test('is the newest fix, whichever was uploaded last', async () => {
    const { trip, booking, send } = await setOff();
    await send(pingAt(PUNE, minute(5)));
    await send(pingAt(near(PUNE, 5), minute(1)));
    expect(await read(booking)).toMatchObject({
      lastLat: PUNE.lat,
      lastLng: PUNE.lng,
      lastCity: 'Pune',
      lastSeenAt: minute(5),
    });
    expect((await stored(trip)).map(({ at }) => at)).toEqual([minute(1), minute(5)]);
  });

  test('is never a fix from next week, and true fixes go on after it', async () => {
    const { cityAfter } = await setOff();
    expect(await cityAfter(DELHI, 9 * 24 * 60)).toBeNull();
    expect(await cityAfter(PUNE, 1)).toBe('Pune');
    expect(await cityAfter(DELHI, 10 * 24 * 60)).toBe('Pune');
    expect(await cityAfter(LONAVLA, 60)).toBe('Lonavla');
  });

  test('never shows Delhi between two fixes in Pune', async () => {
    const { trip, cityAfter } = await setOff();
    expect(await cityAfter(PUNE, 0)).toBe('Pune');
    expect(await cityAfter(DELHI, 2)).toBe('Pune');
    expect(await cityAfter(DELHI, 2)).toBe('Pune');
    expect(await cityAfter(PUNE, 4)).toBe('Pune');
    expect(await cityAfter(DELHI, 6)).toBe('Pune');
    expect(await cityAfter({ lat: 0, lng: 0 }, 2000)).toBe('Pune');
    expect(await townsOf(journeyCalls.ofTrip, trip)).toEqual(['Pune']);
  });

  test('shows a real move across a long gap', async () => {
    const { cityAfter } = await setOff();
    await cityAfter(PUNE, 0);
    expect(await cityAfter(DELHI, 30 * 60)).toBe('Delhi');
  });

  test('recovers from a bad first fix, whose town is then forgotten', async () => {
    const { trip, cityAfter } = await setOff();
    await cityAfter(DELHI, 0);
    await cityAfter(PUNE, 2);
    expect(await cityAfter(near(PUNE, 2), 4)).toBe('Pune');
    expect(await townsOf(journeyCalls.ofTrip, trip)).toEqual(['Pune']);
  });

  test('takes a vague fix only after a long silence', async () => {
    const { booking, cityAfter } = await setOff();
    await cityAfter(PUNE, 0);
    await cityAfter(near(PUNE, 30), 2, 5000);
    expect((await read(booking)).lastSeenAt).toBe(minute(0));
    expect(await cityAfter(LONAVLA, 90, 5000)).toBe('Lonavla');
  });
});

describe('pings that come at an odd time', () => {
  test('land on their own trip after it has ended and another has begun', async () => {
    const [first, second] = [await setOff(), await setOff()];
    await endTrip(admin, first.trip, { at: minute(100), reason: 'Breakdown' });
    const late = [pingAt(LONAVLA, minute(90)), pingAt(MUMBAI, minute(300))];
    expect(await first.send(...late)).toMatchObject({ accepted: 2, running: false });
    const journey = await admin.send(journeyCalls.ofTrip, {
      params: { id: first.trip.id },
    });
    expect(journey.location.city).toBe('Lonavla');
    expect(await stored(second.trip)).toEqual([]);
  });

  test('learn that a trip has ended since its last upload', async () => {
    const { trip, send } = await setOff();
    expect(await send(pingAt(PUNE, minute(1)))).toMatchObject({ running: true });
    await endTrip(admin, trip, { at: minute(100), reason: 'Breakdown' });
    expect(await send(pingAt(PUNE, minute(2)))).toMatchObject({ running: false });
  });

  test('are kept when they come before Start, and show once it does', async () => {
    const booking = await firm.book();
    const trip = await planTrip(firm, [booking], HIRED);
    const receipt = await sendPings(admin, trip, pingAt(LONAVLA, minute(60)));
    expect(receipt).toMatchObject({ accepted: 1, running: true });
    expect((await read(booking)).lastCity).toBeNull();
    await startTrip(admin, trip);
    expect((await read(booking)).lastCity).toBe('Lonavla');
  });

  test('are taken from a replaced driver, who is told to stop and cannot mislead', async () => {
    const [before, after] = [await firm.hire('driver'), await firm.hire('driver')];
    const booking = await firm.book();
    const trip = await planTrip(firm, [booking], { driverMemberId: before.member.id });
    const params = { id: trip.id };
    await admin.send(tripCalls.update, {
      params,
      body: { driverMemberId: after.member.id },
    });
    await startTrip(after, trip, { at: minute(0) });
    await sendPings(after, trip, pingAt(LONAVLA, minute(60)));
    expect(await sendPings(before, trip, pingAt(PUNE, minute(200)))).toMatchObject({
      accepted: 1,
      running: false,
    });
    expect((await read(booking)).lastCity).toBe('Lonavla');
    expect(await before.refusal(journeyCalls.ofTrip, { params })).toMatchObject({
      status: 404,
    });
  });

  test('count for a replaced driver only while he had the trip', async () => {
    const [before, after] = [await firm.hire('driver'), await firm.hire('driver')];
    const booking = await firm.book();
    const leftAt = Date.now();
    const later = (minutes) => leftAt + minutes * MINUTE_MS;
    onTestFinished(() => server.setClock(Date.now()));
    const trip = await planTrip(firm, [booking], { driverMemberId: before.member.id });
    await startTrip(before, trip);
    server.setClock(later(5));
    await admin.send(tripCalls.update, {
      params: { id: trip.id },
      body: { driverMemberId: after.member.id },
    });
    server.setClock(later(10));
    const [during, since] = [pingAt(PUNE, later(2)), pingAt(near(PUNE, 9), later(8))];
    expect(await sendPings(before, trip, during, since)).toMatchObject({
      accepted: 2,
      running: false,
    });
    expect((await read(booking)).lastSeenAt).toBe(during.at);
  });

  test('move nothing on a trip that was called off', async () => {
    const trip = await planTrip(firm, [await firm.book()], HIRED);
    await admin.send(tripCalls.callOff, on(trip, { reason: 'No truck' }));
    expect(await sendPings(admin, trip, pingAt(PUNE, Date.now()))).toMatchObject({
      accepted: 1,
      running: false,
    });
    expect(await townsOf(journeyCalls.ofTrip, trip)).toEqual([]);
  });

  test.each(['before', 'after'])(
    'leave a parcel where it was delivered, when they come %s its POD',
    async (order) => {
      const { load, send } = await setOff(2);
      const upload = () =>
        send(
          pingAt(PUNE, minute(0)),
          pingAt(LONAVLA, minute(60)),
          pingAt(MUMBAI, minute(200))
        );
      if (order === 'before') await upload();
      await deliver(admin, load[0], { at: minute(65), ...LONAVLA });
      if (order === 'after') await upload();
      expect(await read(load[0])).toMatchObject({
        lastCity: 'Lonavla',
        lastLat: LONAVLA.lat,
        lastSeenAt: minute(60),
      });
      expect(await townsOf(journeyCalls.ofConsignment, load[0])).toEqual([
        'Pune',
        'Lonavla',
      ]);
      expect((await read(load[1])).lastCity).toBe('Mumbai');
    }
  );

  test('still place a parcel when they race its POD', async () => {
    for (const podFirst of [true, false]) {
      const { booking, send } = await setOff();
      const calls = [
        () => deliver(admin, booking, { at: minute(65), ...LONAVLA }),
        () => send(pingAt(LONAVLA, minute(60))),
      ];
      await raceInTurn(server, booking.id, podFirst ? calls : calls.reverse());
      expect((await read(booking)).lastCity).toBe('Lonavla');
    }
  });

  test('fill in the towns behind a newer update by hand', async () => {
    const { trip, booking, send } = await setOff();
    await admin.send(
      trackingCalls.checkIn,
      on(trip, { city: 'bombay', at: minute(200) })
    );
    await send(
      pingAt(PUNE, minute(0)),
      pingAt(LONAVLA, minute(60)),
      pingAt(PANVEL, minute(120))
    );
    expect(await read(booking)).toMatchObject({ lastCity: 'Mumbai', lastLat: null });
    expect(await townsOf(journeyCalls.ofTrip, trip)).toEqual([
      'Pune',
      'Lonavla',
      'Panvel',
      'Mumbai',
    ]);
  });
});

describe('access', () => {
  test("another driver's trip and another company's are not found", async () => {
    const { trip } = await setOff();
    const input = { params: { id: trip.id }, body: { pings: [pingAt(PUNE, minute(1))] } };
    for (const outsider of [await firm.hire('driver'), (await Firm.open(server)).admin]) {
      const statuses = await Promise.all([
        outsider.refusal(trackingCalls.sendPings, input),
        outsider.refusal(trackingCalls.listPings, { params: input.params, query: {} }),
        outsider.refusal(trackingCalls.checkIn, on(trip, { city: 'Pune' })),
      ]);
      expect(statuses.map(({ status }) => status)).toEqual([404, 404, 404]);
    }
    expect(await stored(trip)).toEqual([]);
  });

  const withoutRefresh = ({ tokens }) =>
    new Client(server.url, { ...tokens, refreshToken: 'spent' });
  const change = ({ member }, body) =>
    admin.send(memberCalls.update, { params: { id: member.id }, body });

  test.each([
    ['signed out', 401, (sender) => sender.send(authCalls.signOut, {})],
    ['deactivated', 403, (sender) => change(sender, { active: false })],
    ['made a driver', 404, (sender) => change(sender, { role: 'driver' })],
  ])('ends at once for a remembered sender who is %s', async (_, status, end) => {
    const { trip } = await setOff();
    const sender = await firm.hire('operator');
    const remembered = withoutRefresh(sender);
    await sendPings(sender, trip, pingAt(PUNE, minute(1)));
    await end(sender);
    const input = { params: { id: trip.id }, body: { pings: [pingAt(PUNE, minute(2))] } };
    expect(await remembered.refusal(trackingCalls.sendPings, input)).toMatchObject({
      status,
    });
    expect(await stored(trip)).toHaveLength(1);
  });

  test('begins at once for a driver who is given a remembered trip', async () => {
    const driver = await firm.hire('driver');
    const trip = await planTrip(firm, [await firm.book()], HIRED);
    await sendPings(admin, trip, pingAt(PUNE, minute(1)));
    const body = {
      driverMemberId: driver.member.id,
      hiredDriverName: null,
      hiredDriverPhone: null,
    };
    await admin.send(tripCalls.update, { params: { id: trip.id }, body });
    expect(await sendPings(driver, trip, pingAt(PUNE, minute(2)))).toMatchObject({
      accepted: 1,
    });
  });

  test('ends when a remembered token expires', async () => {
    const own = await Firm.open(server);
    const trip = await planTrip(own, [await own.book()], HIRED);
    await sendPings(own.admin, trip, pingAt(PUNE, minute(1)));
    server.setClock(Date.now() + TOKEN_LIFE_MS);
    onTestFinished(() => server.setClock(Date.now()));
    const input = { params: { id: trip.id }, body: { pings: [] } };
    expect(
      await withoutRefresh(own.admin).refusal(trackingCalls.sendPings, input)
    ).toMatchObject({
      status: 401,
    });
  });
});
