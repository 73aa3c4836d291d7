import { podCalls } from '@lorrybook/domain/pods/calls';
import { HOUR_MS } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { describe, expect, test } from 'vitest';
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
import { inboxTitles, numbersNeedingTrip, openYard, type Yard } from '../testing/yard';

const server = await testServer();

/** All that the driver's phone queued on a trip with no signal, sent as the app sends it. */
async function sendWholeTrip({ driver, trip, near, far }: Yard): Promise<void> {
  await startTrip(driver, trip, { consignmentIds: [near.id, far.id] });
  await arriveTrip(driver, trip, { consignmentIds: [near.id] });
  await driver.send(
    tripCalls.attempt,
    on(trip, { consignmentId: far.id, reason: 'Closed' })
  );
  await deliver(driver, near, { receiverName: 'At the door' });
  await deliver(driver, far, { receiverName: 'At the door' });
  await endTrip(driver, trip, { consignmentIds: [] });
}

async function reassign({ firm, admin, trip }: Yard) {
  const relief = await firm.hire('driver', { name: 'Suresh More' });
  await admin.send(tripCalls.update, on(trip, { driverMemberId: relief.member.id }));
  return relief;
}

const addOne = async ({ firm, admin, trip }: Yard) =>
  admin.send(tripCalls.load, on(trip, { consignmentIds: [(await firm.book()).id] }));

const OFFICE_CHANGES: Record<string, (yard: Yard) => Promise<unknown>> = {
  'adds a parcel': addOne,
  'holds a parcel': ({ admin, trip, far }) =>
    admin.send(
      tripCalls.unload,
      on(trip, { consignmentIds: [far.id], reason: 'No room' })
    ),
  'sends a parcel off on another truck': async ({ firm, admin, trip, far }) =>
    startTrip(admin, await planTrip(firm, [far], { ...HIRED, fromTripId: trip.id })),
  'flags a parcel as withdrawn': ({ admin, far }) =>
    admin.send(tripCalls.flag, on(far, { flag: 'withdrawn', reason: 'Cancelled' })),
  'calls the trip off': ({ admin, trip }) =>
    admin.send(tripCalls.callOff, on(trip, { reason: 'No truck' })),
  'changes the driver': reassign,
  'changes the driver, who starts': async (yard) =>
    startTrip(await reassign(yard), yard.trip),
  'changes the driver and calls it off': async (yard) => {
    await reassign(yard);
    await yard.admin.send(tripCalls.callOff, on(yard.trip, { reason: 'No truck' }));
  },
  'starts it and adds a parcel': async (yard) => {
    await startTrip(yard.admin, yard.trip);
    await addOne(yard);
  },
  'starts it and delivers a parcel': async ({ admin, trip, far }) => {
    await startTrip(admin, trip);
    await deliver(admin, far);
  },
  'starts it and ends it': async ({ admin, trip }) => {
    await startTrip(admin, trip);
    await endTrip(admin, trip, { reason: 'No word from the driver' });
  },
};

describe('while the driver runs the whole trip with no signal', () => {
  test.each(Object.entries(OFFICE_CHANGES))(
    'the office %s: all is kept, and staff are told',
    async (_, change) => {
      const yard = await openYard(server);
      await change(yard);
      await sendWholeTrip(yard);
      const { needsAttention, heldSteps } = await yard.readTrip();
      expect(needsAttention).toBe(true);
      for (const { id: stepId } of heldSteps) {
        await yard.admin.send(tripCalls.decideHeldStep, {
          params: { id: yard.trip.id, stepId },
          body: { verdict: 'accepted' },
        });
      }
      for (const parcel of [yard.near, yard.far]) {
        expect(await yard.moves(parcel)).toEqual([
          'booked',
          'assigned',
          'in_transit',
          'arrived',
          'delivered',
        ]);
        expect(await yard.read(parcel)).toMatchObject({
          flag: null,
          tripId: yard.trip.id,
        });
        const { items } = await yard.admin.send(podCalls.list, { params: parcel });
        expect(items.at(-1)?.receiverName).toBe('At the door');
      }
      expect((await yard.readTrip()).deliveredCount).toBe(2);
      expect(await inboxTitles(yard.admin)).toContain('MH12AB1234 needs attention');
    }
  );
});

test('a late start carries what the driver saw, and staff are shown the difference', async () => {
  const { firm, admin, driver, trip, near, far, read, readTrip } = await openYard(server);
  const added = await firm.book();
  await admin.send(tripCalls.load, on(trip, { consignmentIds: [added.id] }));
  const other = await planTrip(firm, [far], { fromTripId: trip.id });
  await startTrip(driver, trip, { consignmentIds: [near.id, far.id] });

  expect(await read(far)).toMatchObject({ status: 'in_transit', tripId: trip.id });
  expect(await read(added)).toMatchObject({ status: 'assigned', tripId: null });
  expect(await numbersNeedingTrip(firm)).toEqual([added.number]);
  expect((await readTrip(other)).consignments).toEqual([]);
  expect((await readTrip()).alerts).toMatchObject([
    {
      message: expect.stringMatching(
        `need of a trip: ${added.number}.*back on this trip: ${far.number}`
      ),
    },
  ]);
});

test('a replaced driver who had already left gets the trip back', async () => {
  const yard = await openYard(server);
  const at = server.services.now().toISOString();
  const relief = await reassign(yard);
  expect(await startTrip(yard.driver, yard.trip, { at })).toMatchObject({
    status: 'running',
    driverName: 'Ravi Pawar',
  });
  expect(await inboxTitles(relief)).toContain('MH12AB1234 is no longer your trip');
});

test('a replaced driver cannot end or unload the trip that another is running, nor see its load', async () => {
  const yard = await openYard(server);
  const { driver, trip, far } = yard;
  await startTrip(await reassign(yard), trip);
  await driver.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [far.id], reason: 'Hub' })
  );
  expect((await endTrip(driver, trip, { reason: 'Unwell' })).consignments).toEqual([]);
  expect(await yard.readTrip()).toMatchObject({
    status: 'running',
    driverName: 'Suresh More',
    takenOff: [],
    heldSteps: [
      { kind: 'unload', detail: 'Hub' },
      { kind: 'end', detail: 'Unwell' },
    ],
  });
});

test('when the office marked the start too, the driver’s earlier time stands', async () => {
  const { admin, driver, trip, near, far, readTrip } = await openYard(server);
  await startTrip(admin, trip);
  const at = new Date(Date.now() - HOUR_MS).toISOString();
  await startTrip(driver, trip, { at, consignmentIds: [near.id, far.id] });
  expect(await readTrip()).toMatchObject({
    startedAt: at,
    consignments: [{ loadedAt: at }, { loadedAt: at }],
    alerts: [],
  });
});

test('a start on a vehicle that is still on the road is accepted, and staff are told', async () => {
  const { firm, admin, driver, trip, readTrip } = await openYard(server);
  await startTrip(driver, trip);
  const relief = await firm.hire('driver', { name: 'Suresh More' });
  const next = await planTrip(firm, [await firm.book()], {
    vehicleNo: 'mh 12-ab 1234',
    driverMemberId: relief.member.id,
  });
  expect((await startTrip(relief, next)).status).toBe('running');
  expect((await readTrip()).alerts).toEqual([]);
  expect((await readTrip(next)).alerts).toMatchObject([
    { message: expect.stringContaining('MH12AB1234 with Ravi Pawar') },
  ]);
  expect(await inboxTitles(admin)).toContain('MH12AB1234 needs attention');
});
