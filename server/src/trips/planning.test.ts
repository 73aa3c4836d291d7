import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import {
  deliver,
  HIRED,
  on,
  planTrip,
  podInput,
  startTrip,
  tripBody,
} from '../testing/trips';
import { inboxTitles, numbersNeedingTrip, openYard } from '../testing/yard';

const server = await testServer();

test('an FTL booking is assigned, its driver is told, and a retry makes no second trip', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const load = await firm.book({ type: 'ftl' });
  const crew = { driverMemberId: driver.member.id, vehicleNo: 'mh 12-ab 1234' };
  const body = tripBody(firm, [load], crew);
  const trip = await firm.admin.send(tripCalls.create, { body });
  expect(trip).toMatchObject({
    status: 'planned',
    vehicleNo: 'MH12AB1234',
    type: 'ftl',
    consignments: [{ id: load.id, status: 'assigned' }],
  });
  expect(await firm.admin.send(tripCalls.create, { body })).toEqual(trip);
  expect(await inboxTitles(driver)).toEqual(['New trip on MH12AB1234']);
  expect(
    await firm.admin.refusal(tripCalls.create, { body: { ...body, vehicleNo: 'KA01X1' } })
  ).toMatchObject({ status: 409, code: 'id_reused', stored: { id: trip.id } });
});

test('a full load shares its trip with nothing, even once it is delivered', async () => {
  const firm = await Firm.open(server);
  const [full, second, parcel] = [
    await firm.book({ type: 'ftl' }),
    await firm.book({ type: 'ftl' }),
    await firm.book(),
  ];
  const alone = { status: 409, code: 'ftl_alone' };
  for (const pair of [
    [full, second],
    [parcel, full],
  ]) {
    expect(
      await firm.admin.refusal(tripCalls.create, { body: tripBody(firm, pair) })
    ).toMatchObject(alone);
  }
  const trip = await planTrip(firm, [full]);
  const add = ({ id }: { id: string }) =>
    firm.admin.refusal(tripCalls.load, on(trip, { consignmentIds: [id] }));
  expect(await add(parcel)).toMatchObject(alone);
  await startTrip(firm.admin, trip);
  await deliver(firm.admin, full);
  expect(await add(second)).toMatchObject({
    ...alone,
    detail: expect.stringContaining(second.number),
  });
  expect(await numbersNeedingTrip(firm)).toEqual([second.number, parcel.number]);
});

test('capacity holds to the gram, and a delivery makes room', async () => {
  const { firm, admin, driver, trip, near } = await openYard(server);
  const weighing = async (weightKg: number) => {
    const line = { id: crypto.randomUUID(), count: 1, description: 'Drum', weightKg };
    return on(trip, { consignmentIds: [(await firm.book({ packages: [line] })).id] });
  };
  await admin.send(tripCalls.load, await weighing(40));
  const gram = await weighing(0.001);
  expect(await admin.refusal(tripCalls.load, gram)).toMatchObject({
    code: 'over_capacity',
    detail: expect.stringContaining('0.001 kg over'),
  });
  expect(
    await admin.refusal(tripCalls.update, on(trip, { capacityKg: 99 }))
  ).toMatchObject({ code: 'over_capacity' });
  await startTrip(driver, trip);
  await deliver(driver, near);
  const { consignments } = await admin.send(tripCalls.load, gram);
  expect(consignments.at(-1)?.status).toBe('in_transit');
});

test('of several clerks who take one consignment, one wins and the rest are told where it is', async () => {
  const firm = await Firm.open(server);
  const [one, other] = [await firm.book(), await firm.book()];
  const answers = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(async (clerk) => {
      const body = tripBody(firm, clerk % 2 ? [one, other] : [other, one], {
        vehicleNo: `MH12AB000${clerk}`,
      });
      const response = await firm.admin.fetch(tripCalls.create, { body });
      return response.ok ? [] : [await response.json()];
    })
  );
  const { items } = await firm.admin.send(tripCalls.list, { query: {} });
  expect(items).toHaveLength(1);
  expect(answers.flat()).toEqual(
    Array(5).fill(
      expect.objectContaining({
        status: 409,
        code: 'on_another_trip',
        detail: expect.stringContaining(`${items[0]?.vehicleNo} with Meera Joshi`),
      })
    )
  );
});

test('two clerks cannot overfill one truck between them', async () => {
  const { firm, admin, trip, readTrip } = await openYard(server);
  const parcels = [await firm.book(), await firm.book(), await firm.book()];
  await Promise.all(
    parcels.map(({ id }) =>
      admin.fetch(tripCalls.load, on(trip, { consignmentIds: [id] }))
    )
  );
  expect((await readTrip()).weightKg).toBe(90);
});

test('before departure goods are moved or held, and stay assigned', async () => {
  const { firm, admin, driver, trip, near, far, read, moves, readTrip } =
    await openYard(server);
  const other = await planTrip(firm, [near], {
    vehicleNo: 'MH14CD5678',
    fromTripId: trip.id,
  });
  const hold = on(trip, { consignmentIds: [far.id], reason: 'No room' });
  expect(await driver.refusal(tripCalls.unload, hold)).toMatchObject({ status: 403 });
  await admin.send(tripCalls.unload, hold);

  expect(await read(near)).toMatchObject({ status: 'assigned', tripId: other.id });
  expect(await read(far)).toMatchObject({ status: 'assigned', tripId: null });
  expect(await numbersNeedingTrip(firm)).toEqual([far.number]);
  expect(await readTrip()).toMatchObject({
    consignmentCount: 0,
    takenOff: [{ outcome: 'removed' }, { outcome: 'removed' }],
  });
  expect(await driver.refusal(tripCalls.start, on(trip))).toMatchObject({
    code: 'empty_trip',
  });

  const back = on(trip, { consignmentIds: [far.id] });
  await admin.send(tripCalls.load, back);
  const { events } = await read(far);
  await admin.send(tripCalls.load, back);
  expect((await read(far)).events).toEqual(events);
  expect(await moves(far)).toEqual(['booked', 'assigned']);
  expect((await readTrip()).consignments).toMatchObject([{ id: far.id, note: '' }]);
});

test('a new driver gets the trip and the old one loses it; the vehicle is fixed once it leaves', async () => {
  const { firm, admin, driver, trip, far, read } = await openYard(server);
  const relief = await firm.hire('driver', { name: 'Suresh More' });
  await admin.send(
    tripCalls.update,
    on(trip, { driverMemberId: relief.member.id, vehicleNo: 'MH14CD5678' })
  );
  expect((await read(far)).vehicleNo).toBe('MH14CD5678');
  expect(await inboxTitles(relief)).toEqual(['New trip on MH14CD5678']);
  expect(await inboxTitles(driver)).toContain('MH12AB1234 is no longer your trip');
  expect(await driver.refusal(tripCalls.read, { params: trip })).toMatchObject({
    status: 404,
  });
  expect((await driver.send(tripCalls.list, { query: {} })).items).toEqual([]);
  await startTrip(relief, trip);
  expect(
    await admin.refusal(tripCalls.update, on(trip, { vehicleNo: 'KA01X1' }))
  ).toMatchObject({ code: 'trip_started' });
});

test('a hired truck runs under staff, and a deactivated member drives nothing', async () => {
  const { firm, admin, driver, trip } = await openYard(server);
  expect(await admin.refusal(tripCalls.update, on(trip, HIRED))).toMatchObject({
    errors: [{ path: 'driverMemberId' }],
  });
  await admin.send(memberCalls.update, {
    params: driver.member,
    body: { active: false },
  });
  const body = tripBody(firm, [await firm.book()], { driverMemberId: driver.member.id });
  expect(await admin.refusal(tripCalls.create, { body })).toMatchObject({
    code: 'driver_inactive',
  });
});

test('calling a trip off frees its goods', async () => {
  const { firm, admin, trip, near, far } = await openYard(server);
  expect(
    await admin.send(tripCalls.callOff, on(trip, { reason: 'No truck' }))
  ).toMatchObject({
    status: 'completed',
    startedAt: null,
  });
  expect(await numbersNeedingTrip(firm)).toEqual([near.number, far.number]);
  expect(
    await admin.refusal(tripCalls.load, on(trip, { consignmentIds: [far.id] }))
  ).toMatchObject({ code: 'trip_ended' });
  expect(await admin.refusal(tripCalls.start, on(trip))).toMatchObject({
    code: 'trip_ended',
  });
});

test('a flag takes goods off the work lists, until it is lifted', async () => {
  const { firm, admin, driver, trip, far } = await openYard(server);
  await startTrip(driver, trip);
  const returned = { flag: 'returned', reason: 'Refused' } as const;
  expect(await admin.send(tripCalls.flag, on(far, returned))).toMatchObject({
    status: 'in_transit',
    flag: 'returned',
    flagReason: 'Refused',
    tripId: trip.id,
  });
  await driver.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [far.id], reason: 'Hub' })
  );
  expect(await numbersNeedingTrip(firm)).toEqual([]);
  for (const refusal of [
    await admin.refusal(tripCalls.load, on(trip, { consignmentIds: [far.id] })),
    await admin.refusal(podCalls.create, podInput(far)),
    await admin.refusal(bookingCalls.changeStatus, on(far, { status: 'arrived' })),
  ]) {
    expect(refusal).toMatchObject({
      status: 409,
      detail: expect.stringContaining('returned'),
    });
  }
  await admin.send(tripCalls.flag, on(far, { flag: null, reason: 'A mistake' }));
  expect(await numbersNeedingTrip(firm)).toEqual([far.number]);
  expect(
    (await admin.refusal(tripCalls.flag, on(await firm.book(), returned))).detail
  ).toContain('Cancel the booking');
});

test('the list is searched and filtered, pages, and agrees with each trip', async () => {
  const { firm, admin, driver, trip, far, readTrip } = await openYard(server);
  const hired = await planTrip(firm, [await firm.book()], {
    ...HIRED,
    vehicleNo: 'PB10XY9',
  });
  await startTrip(driver, trip);
  await deliver(driver, far);
  const found = async (query: object) =>
    (await admin.send(tripCalls.list, { query })).items.map(({ id }) => id);
  expect(await found({})).toEqual([hired.id, trip.id]);
  for (const query of [
    { q: 'mh 12' },
    { q: 'ravi' },
    { q: far.number.toLowerCase() },
    { status: 'running' },
    { hired: 'false' },
  ]) {
    expect(await found(query)).toEqual([trip.id]);
  }
  expect(await found({ q: 'baldev' })).toEqual([hired.id]);
  expect(await found({ q: '%' })).toEqual([]);
  const { nextCursor } = await admin.send(tripCalls.list, { query: { limit: 1 } });
  const { items } = await admin.send(tripCalls.list, {
    query: { cursor: nextCursor ?? '' },
  });
  expect(items).toMatchObject([
    {
      destCities: ['Lonavla', 'Mumbai'],
      consignmentCount: 2,
      deliveredCount: 1,
      weightKg: 60,
    },
  ]);
  expect(await readTrip()).toMatchObject(items[0] ?? {});
});
