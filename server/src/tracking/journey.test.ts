import { addDays, DAY_MS, HOUR_MS, indianDay, MINUTE_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { publicCalls } from '@lorrybook/domain/tracking/public';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { describe, expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { LONAVLA, MUMBAI, PANVEL, PUNE, pingAt, sendPings } from '../testing/pings';
import { testServer } from '../testing/test-server';
import { endTrip, HIRED, on, planTrip, startTrip } from '../testing/trips';

const server = await testServer();
const firm = await Firm.open(server);
const { admin } = firm;
const NOW = Date.now();
const hoursAgo = (hours) => new Date(NOW - hours * HOUR_MS).toISOString();
const ofTrip = ({ id }) => admin.send(journeyCalls.ofTrip, { params: { id } });
const ofBooking = ({ id }) => admin.send(journeyCalls.ofConsignment, { params: { id } });
const cities = ({ towns }) => towns.map(({ city }) => city);

async function setOff(bookings = [{}], { of = firm, hours = 10, ...details } = {}) {
  const load = await Promise.all(bookings.map((each) => of.book(each)));
  const trip = await planTrip(
    of,
    load,
    details.driverMemberId ? details : { ...HIRED, ...details }
  );
  await startTrip(of.admin, trip, { at: hoursAgo(hours) });
  return { trip, load };
}

describe('progress', () => {
  test("is towards each consignment's own town, and a trip's furthest", async () => {
    const { trip, load } = await setOff([{ destCity: 'Panvel' }, { destCity: 'Bombay' }]);
    await sendPings(admin, trip, pingAt(PUNE, hoursAgo(9)), pingAt(LONAVLA, hoursAgo(8)));
    const [near, far] = [await ofBooking(load[0]), await ofBooking(load[1])];
    // By road, Lonavla is 65 km from Pune and 83 km from Mumbai.
    expect(far.progress).toEqual({
      destination: 'Mumbai',
      kmLeft: 80,
      share: expect.closeTo(0.44, 1),
    });
    expect(near.progress).toMatchObject({ destination: 'Panvel', kmLeft: 50 });
    expect((await ofTrip(trip)).progress).toMatchObject({
      destination: 'Mumbai',
      kmLeft: 80,
    });
  });

  test.each(['Godown 4', 'Pune'])('is not guessed for a load to %s', async (destCity) => {
    const { trip, load } = await setOff([{ destCity }]);
    await sendPings(admin, trip, pingAt(PUNE, hoursAgo(9)));
    expect([(await ofTrip(trip)).progress, (await ofBooking(load[0])).progress]).toEqual([
      null,
      null,
    ]);
  });
});

test('a consignment keeps the towns of each trip that carried it, and no others', async () => {
  const [first, second] = [await setOff([{}, {}]), await setOff()];
  const [moved] = first.load;
  await sendPings(
    admin,
    first.trip,
    pingAt(PUNE, hoursAgo(9)),
    pingAt(LONAVLA, hoursAgo(8))
  );
  await sendPings(admin, second.trip, pingAt(MUMBAI, hoursAgo(7)));
  const body = { consignmentIds: [moved.id], fromTripId: first.trip.id };
  await admin.send(tripCalls.load, { params: { id: second.trip.id }, body });
  expect((await ofBooking(moved)).location.city).toBe('Lonavla');

  await sendPings(admin, first.trip, pingAt(PUNE, Date.now() + MINUTE_MS));
  await sendPings(admin, second.trip, pingAt(PANVEL, Date.now() + MINUTE_MS));
  const journey = await ofBooking(moved);
  expect(journey).toMatchObject({ tripId: second.trip.id, location: { city: 'Panvel' } });
  expect(cities(journey)).toEqual(['Panvel', 'Lonavla', 'Pune']);
});

describe('"now at this town"', () => {
  test('places a hired truck with no coordinates, once however often it is sent', async () => {
    const { trip, load } = await setOff();
    const input = on(trip, { city: 'lonavla', at: hoursAgo(3) });
    expect(await admin.send(trackingCalls.checkIn, input)).toMatchObject({
      city: 'Lonavla',
    });
    await admin.send(trackingCalls.checkIn, input);
    await admin.send(
      trackingCalls.checkIn,
      on(trip, { city: 'Toll plaza', at: hoursAgo(4) })
    );
    const journey = await ofBooking(load[0]);
    expect(journey).toMatchObject({
      location: { city: 'Lonavla', lat: null, lng: null, at: hoursAgo(3) },
      progress: { destination: 'Mumbai', kmLeft: 80 },
    });
    expect(cities(journey)).toEqual(['Lonavla', 'Toll plaza']);
    expect((await ofTrip(trip)).progress).toEqual(journey.progress);

    await sendPings(admin, trip, pingAt(PANVEL, hoursAgo(2)));
    expect((await ofTrip(trip)).location).toMatchObject({ city: 'Panvel', ...PANVEL });
  });

  test('is not public unless it is a place, and staff can correct it', async () => {
    const { trip, load } = await setOff();
    const post = (city, hours) =>
      admin.send(trackingCalls.checkIn, on(trip, { city, at: hoursAgo(hours) }));
    const correct = (city, hours) =>
      admin.send(trackingCalls.correctTown, {
        params: trip,
        body: { city, at: hoursAgo(hours) },
      });
    const shown = async () => [
      (await ofBooking(load[0])).location?.city,
      (await admin.send(publicCalls.track, { params: { number: load[0].id }, query: {} }))
        .lastCity,
    ];
    const remark = 'call 98140 00000, breakdown';
    await post(remark, 5);
    expect(await shown()).toEqual([remark, null]);
    await correct(null, 5);
    expect(await shown()).toEqual([undefined, null]);

    await post('Lonavla', 4);
    await post(remark, 3);
    expect(await shown()).toEqual([remark, 'Lonavla']);
    await endTrip(admin, trip, { at: hoursAgo(2), reason: 'Breakdown' });
    await correct('panvel', 3);
    expect(await shown()).toEqual(['Panvel', 'Panvel']);
    await correct(null, 3);
    expect(await shown()).toEqual(['Lonavla', 'Lonavla']);
    expect(cities(await ofTrip(trip))).toEqual(['Lonavla']);
  });

  test('is refused once the trip has ended, unless it was queued on the road', async () => {
    const { trip } = await setOff();
    await endTrip(admin, trip, { at: hoursAgo(2), reason: 'Breakdown' });
    expect(
      await admin.refusal(trackingCalls.checkIn, on(trip, { city: 'Thane' }))
    ).toMatchObject({
      status: 409,
      code: 'trip_not_running',
    });
    await admin.send(
      trackingCalls.checkIn,
      on(trip, { city: 'Panvel', at: hoursAgo(3) })
    );
    expect(cities(await ofTrip(trip))).toEqual(['Panvel']);
  });
});

test('a rough fix does not end a truck’s halt', async () => {
  const { trip } = await setOff();
  const off = { ...PUNE, lat: PUNE.lat + 700 / 111_195 };
  await sendPings(
    admin,
    trip,
    pingAt(PUNE, hoursAgo(1.5)),
    pingAt(off, hoursAgo(0.5), 400),
    pingAt(PUNE, hoursAgo(0))
  );
  expect((await ofTrip(trip)).location.stillSince).toBe(hoursAgo(1.5));
});

test('the board puts the silent, the stopped and the late first, page after page', async () => {
  const fleet = await Firm.open(server);
  const run = async (
    vehicleNo,
    pings,
    { booking = {}, own = false, hours = 10 } = {}
  ) => {
    const crew = own && { driverMemberId: (await fleet.hire('driver')).member.id };
    const { trip } = await setOff([booking], { of: fleet, vehicleNo, hours, ...crew });
    await sendPings(
      fleet.admin,
      trip,
      ...pings.map(([point, ago]) => pingAt(point, hoursAgo(ago)))
    );
    return trip;
  };
  const pickupDate = indianDay(NOW - 5 * DAY_MS);
  const expectedDate = addDays(pickupDate, 3);
  await run(
    'MOVING',
    [
      [PUNE, 2],
      [LONAVLA, 0],
    ],
    { hours: 3 }
  );
  await run('HIRED', []);
  await run('LATE', [[PUNE, 0]], { booking: { pickupDate, expectedDate } });
  await run('STOPPED', [
    [PUNE, 3],
    [{ ...PUNE, lat: PUNE.lat + 0.001 }, 0],
  ]);
  await run('QUIET', [[PUNE, 1]]);
  await run('NEVER', [], { own: true });
  await endTrip(fleet.admin, await run('ENDED', []), { reason: 'Breakdown' });

  const rows = [];
  let cursor = null;
  do {
    const page = await fleet.admin.send(journeyCalls.board, {
      query: { limit: 2, cursor },
    });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(rows.map(({ vehicleNo, concern }) => `${vehicleNo} ${concern}`)).toEqual([
    'NEVER silent',
    'QUIET silent',
    'STOPPED stopped',
    'LATE late',
    'HIRED none',
    'MOVING none',
  ]);
  expect(rows[3]).toMatchObject({
    expectedDate,
    destCities: ['Mumbai'],
    driverName: 'Baldev Singh',
  });
  expect(rows[5]).toMatchObject({
    position: { city: 'Lonavla' },
    progress: { kmLeft: 80 },
  });
  expect(await fleet.admin.send(journeyCalls.boardCounts, {})).toEqual({
    silent: 2,
    stopped: 1,
    late: 1,
    none: 2,
  });
  const late = await fleet.admin.send(journeyCalls.board, { query: { concern: 'late' } });
  expect(late.items).toEqual([rows[3]]);
});
