import { podCalls } from '@lorrybook/domain/pods/calls';
import { reportCalls } from '@lorrybook/domain/reports/calls';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from '../testing/test-server';
import {
  arriveTrip,
  deliver,
  endTrip,
  on,
  planTrip,
  podInput,
  startTrip,
} from '../testing/trips';
import { inboxTitles, openYard, type Yard } from '../testing/yard';

const server = await testServer();
const at = (time) => `2027-01-08T${time}:00.000Z`;
const CASH = { collectedPaise: 105_000 };
let yard: Yard;
let relief: Yard['driver'];
beforeEach(async () => {
  server.setClock(at('06:00'));
  yard = await openYard(server, { pickupDate: '2027-01-08', freightTerms: 'to_pay' });
  relief = await yard.firm.hire('driver', { name: 'Suresh More' });
});

async function replaceAt(time) {
  server.setClock(at(time));
  await yard.admin.send(
    tripCalls.update,
    on(yard.trip, { driverMemberId: relief.member.id })
  );
}
const decision = ({ id }, verdict) => ({
  params: { id: yard.trip.id, stepId: id },
  body: { verdict },
});
const decide = (step, verdict) =>
  yard.admin.send(tripCalls.decideHeldStep, decision(step, verdict));
const proofs = async (by, goods) =>
  (await by.send(podCalls.list, { params: goods })).items;
const collected = async () =>
  (
    await yard.admin.send(reportCalls.read, {
      query: { from: '2027-01-08', to: '2027-01-08' },
    })
  ).collectedPaise;

async function callOffAndSendWithRelief() {
  server.setClock(at('07:00'));
  await yard.admin.send(tripCalls.callOff, on(yard.trip, { reason: 'No truck' }));
  const other = await planTrip(yard.firm, [yard.far], {
    driverMemberId: relief.member.id,
  });
  await startTrip(relief, other);
  server.setClock(at('09:00'));
  return other;
}

test('a proof from a trip that was called off moves no goods or money, however it is dated', async () => {
  const { admin, driver, trip, far } = yard;
  const other = await callOffAndSendWithRelief();
  await startTrip(driver, trip, { at: at('06:30'), consignmentIds: [far.id] });
  for (const time of ['06:45', '08:00']) {
    expect((await deliver(driver, far, { ...CASH, at: at(time) })).held).toBe(true);
  }
  expect(await yard.read(far)).toMatchObject({ status: 'in_transit', tripId: other.id });
  expect([await collected(), await proofs(admin, far)]).toEqual([0, []]);
  const proof = { kind: 'pod', numbers: [far.number], ...CASH, verdict: null };
  await admin.send(tripCalls.clearAlerts, { params: trip });
  expect(await yard.readTrip()).toMatchObject({
    status: 'completed',
    needsAttention: true,
    heldSteps: [{ kind: 'start' }, proof, proof],
  });
  expect(
    (await inboxTitles(admin)).filter((title) => /attention/.test(title))
  ).toHaveLength(1);
});

test('an accepted proof delivers once, in the driver’s name and at his time', async () => {
  const { admin, driver, far } = yard;
  await callOffAndSendWithRelief();
  const input = podInput(far, { ...CASH, at: at('08:00') });
  const pod = await driver.send(podCalls.create, input);
  expect(await driver.send(podCalls.create, input)).toEqual(pod);
  await Promise.all([decide(pod, 'accepted'), decide(pod, 'accepted')]);
  const { events } = await yard.read(far);
  expect(events.at(-1)).toMatchObject({
    status: 'delivered',
    at: at('08:00'),
    byName: 'Ravi Pawar',
  });
  expect(await collected()).toBe(105_000);
  expect((await yard.readTrip()).needsAttention).toBe(false);
  const refusal = await admin.refusal(
    tripCalls.decideHeldStep,
    decision(pod, 'rejected')
  );
  expect(refusal.code).toBe('step_decided');
});

test('a driver replaced before departure reads and changes nothing of the trip that followed', async () => {
  const { admin, driver, trip, near, far } = yard;
  await replaceAt('07:00');
  await startTrip(relief, trip);
  expect((await driver.refusal(tripCalls.read, { params: trip })).status).toBe(404);
  await driver.send(trackingCalls.checkIn, on(trip, { city: 'Jaipur' }));
  expect((await yard.read(far)).lastCity).toBeNull();
  const real = await deliver(relief, far);
  await endTrip(relief, trip, { reason: 'Late' });
  expect(await proofs(driver, far)).toEqual([]);
  expect(
    (await driver.refusal(podCalls.file, { params: { id: real.id, part: 'pdf' } })).status
  ).toBe(404);

  const pod = await deliver(driver, near, { collectedPaise: 100_000_000_000 });
  await decide(pod, 'rejected');
  expect([await collected(), (await yard.read(near)).status]).toEqual([0, 'in_transit']);
  expect(await proofs(admin, near)).toEqual([]);
  expect(await inboxTitles(driver)).toContain('MH12AB1234: Delivery rejected');
});

test('what he did in his own time counts, and he keeps sight of that alone', async () => {
  const { driver, trip, near, far } = yard;
  await startTrip(driver, trip);
  await replaceAt('09:00');
  await deliver(relief, near);
  const pod = await deliver(driver, far, { ...CASH, at: at('08:00') });
  expect([pod.held, await collected()]).toEqual([false, 105_000]);
  const replacedAt = expect.stringContaining('T09:00');
  const his = { status: 'completed', replacedAt, consignmentCount: 1, deliveredCount: 1 };
  expect(await driver.send(tripCalls.read, { params: trip })).toMatchObject({
    ...his,
    consignments: [{ id: far.id, ...CASH }],
  });
  expect((await driver.send(tripCalls.list, { query: {} })).items).toMatchObject([his]);
  expect((await driver.send(tripCalls.list, { query: { open: 'true' } })).items).toEqual(
    []
  );
  expect(await proofs(driver, far)).toMatchObject([{ id: pod.id }]);
  expect((await yard.readTrip()).formerDrivers).toMatchObject([
    { name: 'Ravi Pawar', since: trip.createdAt, until: replacedAt },
  ]);
});

test('a whole trip that he drove unaware is his again once staff accept each step', async () => {
  const { admin, driver, trip, near, far } = yard;
  await replaceAt('07:00');
  server.setClock(at('12:00'));
  const consignmentIds = [near.id, far.id];
  await startTrip(driver, trip, { at: at('08:00'), consignmentIds });
  await arriveTrip(driver, trip, { at: at('09:00'), consignmentIds });
  await deliver(driver, near, { at: at('10:00') });
  await deliver(driver, far, { at: at('10:30') });
  await endTrip(driver, trip, { at: at('11:00'), consignmentIds: [] });
  const { status, heldSteps } = await yard.readTrip();
  expect(status).toBe('planned');
  const tooSoon = await admin.refusal(
    tripCalls.decideHeldStep,
    decision(heldSteps[1], 'accepted')
  );
  expect(tooSoon.code).toBe('trip_not_started');
  for (const step of heldSteps) await decide(step, 'accepted');
  expect(await yard.readTrip()).toMatchObject({
    driverName: 'Ravi Pawar',
    formerDrivers: [],
    startedAt: at('08:00'),
    endedAt: at('11:00'),
    deliveredCount: 2,
  });
});

test('a proof for goods that had gone on with another truck waits too', async () => {
  const { firm, driver, trip, far } = yard;
  await startTrip(driver, trip);
  const crew = {
    driverMemberId: relief.member.id,
    vehicleNo: 'MH14X1',
    fromTripId: trip.id,
  };
  await startTrip(relief, await planTrip(firm, [far], crew));
  expect((await deliver(driver, far, CASH)).held).toBe(true);
  expect(await collected()).toBe(0);
});
