import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectRows } from '../db/database';
import { places } from '../db/schema/places';
import { Firm } from '../testing/firm';
import { MISPLACED_GOODS } from '../testing/misplaced';
import { testServer } from '../testing/test-server';
import {
  arriveTrip,
  deliver,
  endTrip,
  HIRED,
  on,
  planTrip,
  startTrip,
} from '../testing/trips';
import { openYard } from '../testing/yard';

const server = await testServer();
const { db } = server.services.database;

const historyOf = async ({ id }) =>
  (
    await db
      .select()
      .from(places)
      .where(eq(places.consignmentId, id))
      .orderBy(places.ordinal)
  ).map(({ kind, city }) => city ?? kind);
const unload = (by, trip, { id }) =>
  by.send(tripCalls.unload, on(trip, { consignmentIds: [id], reason: 'Hub' }));

test('goods go from their branch by two trucks to the receiver, and each place stays on record', async () => {
  const { firm, admin, driver, near, far, trip, read } = await openYard(server);
  const lyingAtPune = async () =>
    (
      await admin.send(bookingCalls.list, { query: { atBranchId: firm.branch.id } })
    ).items.map(({ id }) => id);
  expect(await read(far)).toMatchObject({
    status: 'assigned',
    atBranchId: firm.branch.id,
  });
  expect(await lyingAtPune()).toEqual([far.id, near.id]);

  await startTrip(driver, trip);
  expect((await read(far)).place).toEqual({ kind: 'trip', tripId: trip.id });
  expect(await lyingAtPune()).toEqual([]);

  await unload(driver, trip, near);
  expect(await lyingAtPune()).toEqual([near.id]);
  await driver.send(trackingCalls.checkIn, on(trip, { city: 'Panvel' }));
  await unload(driver, trip, far);
  expect(await read(far)).toMatchObject({
    place: { kind: 'town', city: 'Panvel' },
    atBranchId: null,
  });

  await startTrip(admin, await planTrip(firm, [far], HIRED));
  await deliver(admin, far);
  expect(await historyOf(far)).toEqual([
    'branch',
    'trip',
    'Panvel',
    'trip',
    'handed_over',
  ]);
});

test('goods left after an arrival lie where they arrived, not where the truck last reported', async () => {
  const { driver, near, trip, read } = await openYard(server);
  await startTrip(driver, trip);
  await driver.send(trackingCalls.checkIn, on(trip, { city: 'Talegaon' }));
  await arriveTrip(driver, trip, { consignmentIds: [near.id] });
  await endTrip(driver, trip, { reason: 'Shop closed' });
  expect((await read(near)).place).toEqual({ kind: 'town', city: 'Lonavla' });
});

test('goods to be picked up wait at the pickup city, until the booking is cancelled', async () => {
  const firm = await Firm.open(server);
  const booking = await firm.book({ pickupCity: 'Chakan' });
  await firm.admin.send(bookingCalls.changeStatus, on(booking, { status: 'cancelled' }));
  expect(await historyOf(booking)).toEqual(['Chakan', 'handed_over']);
});

const STEPS = {
  plan: async ({ firm, trips, goods }) =>
    trips.push(await planTrip(firm, [goods], HIRED)),
  load: ({ admin, trip, goods }) =>
    admin.send(tripCalls.load, {
      params: { id: trip.id },
      body: { consignmentIds: [goods.id], fromTripId: goods.tripId ?? undefined },
    }),
  start: ({ by, trip }) => startTrip(by, trip),
  startWith: ({ by, trip, goods }) => startTrip(by, trip, { consignmentIds: [goods.id] }),
  arrive: ({ by, trip }) => arriveTrip(by, trip),
  arriveAlone: ({ by, goods }) =>
    by.send(bookingCalls.changeStatus, on(goods, { status: 'arrived' })),
  unload: ({ by, trip, goods }) => unload(by, trip, goods),
  deliver: ({ by, goods }) => deliver(by, goods),
  end: ({ by, trip }) => endTrip(by, trip, { reason: 'Breakdown' }),
  callOff: ({ admin, trip }) =>
    admin.send(tripCalls.callOff, on(trip, { reason: 'No truck' })),
  flag: ({ admin, goods }) =>
    admin.send(
      tripCalls.flag,
      on(goods, { flag: goods.flag ? null : 'returned', reason: 'Refused' })
    ),
};

test('after each step of any history, goods have exactly one place, which their status allows', async () => {
  const taken = new Set();
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.nat(),
    fc.boolean(),
    fc.boolean()
  );
  const history = fc.asyncProperty(
    fc.array(step, { minLength: 25, maxLength: 25 }),
    async (steps) => {
      const yard = await openYard(server);
      const trips = [yard.trip];
      for (const [name, pick, isFar, byDriver] of steps) {
        const goods = await yard.read(isFar ? yard.far : yard.near);
        const by = byDriver ? yard.driver : yard.admin;
        await STEPS[name]({
          ...yard,
          trips,
          trip: trips[pick % trips.length],
          goods,
          by,
        }).then(
          () => taken.add(name),
          ({ problem }) => expect([403, 404, 409]).toContain(problem?.status)
        );
        expect(await selectRows(db, sql.raw(MISPLACED_GOODS))).toEqual([]);
      }
    }
  );
  await fc.assert(history, { seed: 14, numRuns: 12, endOnFailure: true });
  expect([...taken].sort()).toEqual(Object.keys(STEPS).sort());
});
