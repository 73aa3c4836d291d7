import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { HOUR_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { publicCalls } from '@lorrybook/domain/tracking/public';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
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
import { inboxTitles, openYard } from '../testing/yard';

const server = await testServer();
const TO_PAY = { freightTerms: 'to_pay', freightPaise: 3000_00 };
const hoursAgo = (hours) =>
  new Date(server.services.now().getTime() - hours * HOUR_MS).toISOString();
const of = ({ id }) => ({ params: { id } });
const openAlerts = ({ alerts }) =>
  alerts.filter(({ clearedBy }) => clearedBy === null).map(({ coded }) => coded.code);

async function onTheRoad(details) {
  const yard = await openYard(server, details);
  await startTrip(yard.driver, yard.trip);
  return yard;
}

test.each([true, false])(
  'a truck last posted at Dhule delivers at Indore (marked arrived: %s)',
  async (arrives) => {
    const { firm, admin, read } = await openYard(server);
    const goods = await firm.book({ destCity: 'Indore' });
    const trip = await planTrip(firm, [goods], HIRED);
    await startTrip(admin, trip);
    await admin.send(trackingCalls.checkIn, on(trip, { city: 'Dhule' }));
    const towns = async () => [
      (await read(goods)).lastCity,
      (await admin.send(journeyCalls.ofTrip, of(trip))).location.city,
      (await admin.send(publicCalls.track, { params: { number: goods.id }, query: {} }))
        .lastCity,
    ];
    if (arrives) {
      await arriveTrip(admin, trip);
      expect(await towns()).toEqual(['Indore', 'Indore', 'Indore']);
    }
    expect((await deliver(admin, goods)).city).toBe('Indore');
    expect(await towns()).toEqual(['Indore', 'Indore', 'Indore']);
  }
);

test('the paper that follows a hired trip’s end is that trip’s delivery, on its own date', async () => {
  const { firm, admin, read, readTrip } = await openYard(server);
  const goods = await firm.book({ destCity: 'Indore' });
  const trip = await planTrip(firm, [goods], HIRED);
  await startTrip(admin, trip, { at: hoursAgo(9) });
  await admin.send(trackingCalls.checkIn, on(trip, { city: 'Dhule' }));
  expect((await endTrip(admin, trip, { reason: 'Paper to follow' })).needsAttention).toBe(
    true
  );
  const at = hoursAgo(3);
  await deliver(admin, goods, { signature: null, at });
  expect(await read(goods)).toMatchObject({
    deliveredAt: at,
    lastCity: 'Indore',
    tripId: trip.id,
  });
  expect(await readTrip(trip)).toMatchObject({
    deliveredCount: 1,
    needsAttention: false,
  });
});

test('each driver sees the money that he took, and the office sees both', async () => {
  const { firm, admin, driver, near, far, trip, readTrip } = await onTheRoad(TO_PAY);
  await deliver(driver, far, { collectedPaise: 3150_00 });
  const relief = await firm.hire('driver');
  await admin.send(tripCalls.update, {
    ...of(trip),
    body: { driverMemberId: relief.member.id },
  });
  await deliver(relief, near, { collectedPaise: 500_00, collectedBy: 'upi' });
  const takings = ({ consignments }) =>
    consignments.flatMap((leg) =>
      leg.takings.map((each) => [each.memberId, each.method, each.amountPaise])
    );
  const first = [driver.member.id, 'cash', 3150_00];
  const second = [relief.member.id, 'upi', 500_00];
  expect(takings(await driver.send(tripCalls.read, of(trip)))).toEqual([first]);
  expect(takings(await relief.send(tripCalls.read, of(trip)))).toEqual([second]);
  expect(takings(await readTrip())).toEqual([second, first]);
});

test('when a load changes trucks, both drivers hear what, where and whom to ring', async () => {
  const { firm, driver, near, far, trip } = await onTheRoad();
  await driver.send(trackingCalls.checkIn, on(trip, { city: 'Khopoli' }));
  const relief = await firm.hire('driver');
  await planTrip(firm, [near, far], {
    vehicleNo: 'MH14XY1',
    driverMemberId: relief.member.id,
    fromTripId: trip.id,
  });
  const newest = async (who) =>
    (await who.send(notificationCalls.list, { query: {} })).items[0];
  const body = ({ name }) =>
    expect.stringContaining(
      `2 consignments to Lonavla, Mumbai. Hand over at Khopoli. Ring ${name}`
    );
  expect(await newest(driver)).toMatchObject({
    title: 'Give goods to MH14XY1',
    body: body(relief.member),
  });
  expect(await newest(relief)).toMatchObject({
    title: 'Take goods from MH12AB1234',
    body: body(driver.member),
  });
});

test('goods left by a breakdown need attention until another trip has them', async () => {
  const { firm, admin, driver, near, far, trip, readTrip } = await onTheRoad();
  await driver.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [near.id, far.id], reason: 'Breakdown' })
  );
  await endTrip(driver, trip);
  expect(openAlerts(await admin.send(tripCalls.clearAlerts, of(trip)))).toEqual([
    'stranded',
  ]);
  await planTrip(firm, [near], HIRED);
  const listed = () => admin.send(tripCalls.list, { query: { needsAttention: 'true' } });
  expect((await listed()).items).toHaveLength(1);
  await planTrip(firm, [far], HIRED);
  expect((await listed()).items).toEqual([]);
  expect(openAlerts(await readTrip())).toEqual([]);
});

test('a refusal needs attention until delivery, and unpaid freight until it is paid', async () => {
  const { admin, driver, far, trip, readTrip } = await onTheRoad(TO_PAY);
  await driver.send(
    tripCalls.attempt,
    on(trip, { consignmentId: far.id, reason: 'Refused' })
  );
  expect(openAlerts(await readTrip())).toEqual(['not_delivered']);
  await deliver(driver, far, { collectedPaise: 1000_00 });
  expect(openAlerts(await readTrip())).toEqual(['unpaid']);
  expect((await readTrip()).consignments[1].unpaidPaise).toBe(2150_00);
  await admin.send(
    paymentCalls.receive,
    on(far, { amountPaise: 2150_00, method: 'upi' })
  );
  expect((await readTrip()).needsAttention).toBe(false);
});

test('goods that are flagged on the road stay aboard, and their driver is told', async () => {
  const { admin, driver, far, trip, read } = await onTheRoad(TO_PAY);
  await admin.send(tripCalls.flag, on(far, { flag: 'returned', reason: 'Refused' }));
  expect((await read(far)).place).toEqual({ kind: 'trip', tripId: trip.id });
  expect(await inboxTitles(driver)).toContain(
    `Do not deliver ${far.number}: it is to go back`
  );
  const { consignments } = await driver.send(tripCalls.read, of(trip));
  expect(consignments[1]).toMatchObject({
    flag: 'returned',
    outcome: null,
    collectPaise: 0,
  });
  await driver.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [far.id], city: 'Panvel' })
  );
  expect((await read(far)).place).toEqual({ kind: 'town', city: 'Panvel' });
});

test.each([
  ['rejected', 3150_00],
  ['accepted', 6300_00],
])(
  'a delivery entered twice counts once; its second payment %s makes %i',
  async (verdict, paise) => {
    const { admin, driver, far, trip, readTrip } = await onTheRoad(TO_PAY);
    await deliver(admin, far, { collectedPaise: 3150_00 });
    await deliver(driver, far, { collectedPaise: 3150_00, queued: true });
    const received = async () =>
      (await admin.send(billingCalls.ofConsignment, of(far))).receivedPaise;
    expect(await received()).toBe(3150_00);
    const [{ id: stepId, kind }] = (await readTrip()).heldSteps;
    expect(kind).toBe('money');
    await admin.send(tripCalls.decideHeldStep, {
      params: { id: trip.id, stepId },
      body: { verdict },
    });
    expect(await received()).toBe(paise);
  }
);

test('cash from a delivery that the office enters late is with the driver who had the trip then', async () => {
  const { firm, admin, driver, far, trip, readTrip } = await openYard(server, TO_PAY);
  await startTrip(driver, trip, { at: hoursAgo(5) });
  const relief = await firm.hire('driver', { name: 'Sunil More' });
  await admin.send(tripCalls.update, {
    ...of(trip),
    body: { driverMemberId: relief.member.id },
  });
  await deliver(admin, far, { at: hoursAgo(2), collectedPaise: 3150_00 });
  const { takings } = (await readTrip()).consignments.find(({ id }) => id === far.id);
  expect(takings).toMatchObject([{ memberId: driver.member.id, amountPaise: 3150_00 }]);
});
