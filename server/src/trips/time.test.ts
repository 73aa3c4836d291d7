import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { reportCalls } from '@lorrybook/domain/reports/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { beforeEach, expect, test } from 'vitest';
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
import { openYard, type Yard } from '../testing/yard';

const server = await testServer();
const at = (day, time = '06:00') => `2027-01-${day}T${time}:00.000Z`;
const PICKUP = { pickupDate: '2027-01-07' };
let yard: Yard;
beforeEach(async () => {
  server.setClock(at('08', '12:00'));
  yard = await openYard(server, { ...PICKUP, freightTerms: 'to_pay' });
  await yard.admin.send(
    tripCalls.unload,
    on(yard.trip, { consignmentIds: [yard.near.id], reason: 'Later' })
  );
});

const report = (day) => {
  const from = `2027-01-${day}`;
  return yard.admin.send(reportCalls.read, { query: { from, to: from } });
};
/** Its moves, from a timeline that is checked to run forwards. */
async function movesOf(goods) {
  const { events } = await yard.read(goods);
  const times = events.map((event) => event.at);
  expect(times).toEqual(times.toSorted());
  return Object.fromEntries(
    events.filter(({ kind }) => kind === 'move').map((move) => [move.status, move])
  );
}
const arrivedAt = expect.stringMatching(/^2027-01-08T12:0/);

test('a booking made offline, and its cash, keep their day', async () => {
  const advance = { amountPaise: 20_000, method: 'cash' };
  const booking = await yard.firm.book({ ...PICKUP, at: at('07'), advance });
  expect(booking).toMatchObject({
    createdAt: at('07'),
    events: [{ at: at('07'), enteredAt: arrivedAt }],
  });
  expect(await report('07')).toMatchObject({ bookingCount: 1, collectedPaise: 20_000 });
  expect((await report('08')).collectedPaise).toBe(0);
});

test('a booking is numbered in the financial year in which it was made', async () => {
  server.setClock('2027-04-01T06:00:00Z');
  const booking = await yard.firm.book({
    pickupDate: '2027-03-31',
    at: '2027-03-31T12:00:00Z',
  });
  expect(booking.number).toMatch(/^PUN-26-/);
});

test('a booking dated years ago is dated on arrival, and says so', async () => {
  const booking = await yard.firm.book({ ...PICKUP, at: '2010-01-01T00:00:00Z' });
  expect(booking.createdAt).toEqual(arrivedAt);
  expect(booking.events.at(-1).note).toContain('it said 1 Jan 2010');
});

test('a driver’s offline trip wins over the office’s start, arrival and end', async () => {
  const { admin, driver, trip, far } = yard;
  await startTrip(admin, trip);
  await arriveTrip(admin, trip);
  await startTrip(driver, trip, { at: at('07', '04:00'), consignmentIds: [far.id] });
  await arriveTrip(driver, trip, { at: at('07', '08:00'), consignmentIds: [far.id] });
  await deliver(driver, far, { at: at('07', '09:00'), collectedPaise: 105_000 });
  await endTrip(admin, trip);
  await endTrip(driver, trip, { at: at('07', '10:00') });
  const his = { source: 'driver', byName: 'Ravi Pawar' };
  expect(await movesOf(far)).toMatchObject({
    in_transit: { ...his, at: at('07', '04:00') },
    arrived: { ...his, at: at('07', '08:00') },
    delivered: { ...his, at: at('07', '09:00'), enteredAt: arrivedAt },
  });
  expect(await yard.readTrip()).toMatchObject({
    startedAt: at('07', '04:00'),
    endedAt: at('07', '10:00'),
    alerts: [],
  });
});

test('his start wins also when he left after the office said so', async () => {
  const { admin, driver, trip, far } = yard;
  await startTrip(admin, trip, { at: at('07', '02:00') });
  await startTrip(driver, trip, { at: at('07', '04:00') });
  expect((await movesOf(far)).in_transit).toMatchObject({
    source: 'driver',
    at: at('07', '04:00'),
  });
});

test.each(['2010-01-01T00:00:00Z', at('04')])(
  'a proof dated %s is kept, dated on arrival and flagged',
  async (claimed) => {
    const { driver, trip, far } = yard;
    await startTrip(driver, trip, { at: at('07') });
    const pod = await deliver(driver, far, { at: claimed, collectedPaise: 50_000 });
    expect(pod.at).toEqual(arrivedAt);
    expect((await movesOf(far)).delivered.at).toBe(pod.at);
    expect(await report('08')).toMatchObject({
      deliveryCount: 1,
      collectedPaise: 50_000,
    });
    expect((await yard.readTrip()).alerts).toMatchObject([
      { coded: { code: 'unpaid' } },
      {
        message: expect.stringContaining(
          'before the step that it follows, on 7 Jan 2027'
        ),
      },
    ]);
  }
);

test('a driver’s start long before the pickup is dated on arrival, and the office’s is refused', async () => {
  const { admin, driver, trip } = yard;
  const long = { at: '2026-11-01T00:00:00Z' };
  expect((await admin.refusal(tripCalls.start, on(trip, long))).errors).toEqual([
    { path: 'at', message: 'That is more than 30 days before the pickup date' },
  ]);
  await startTrip(driver, trip, long);
  expect(await yard.readTrip()).toMatchObject({
    startedAt: arrivedAt,
    needsAttention: true,
  });
});

test('the office can enter a hired truck’s trip days later, but no step backwards', async () => {
  const { firm, admin } = yard;
  const [goods, extra] = [await firm.book(PICKUP), await firm.book(PICKUP)];
  const trip = await planTrip(firm, [goods], HIRED);
  await startTrip(admin, trip, { at: at('06') });
  const early = { at: at('05'), reason: 'Hub', consignmentIds: [goods.id] };
  for (const [call, input] of [
    [tripCalls.arrive, on(trip, early)],
    [tripCalls.attempt, on(trip, { ...early, consignmentId: goods.id })],
    [tripCalls.unload, on(trip, early)],
    [tripCalls.end, on(trip, early)],
    [tripCalls.load, on(trip, { ...early, consignmentIds: [extra.id] })],
    [bookingCalls.changeStatus, on(goods, { ...early, status: 'arrived' })],
    [bookingCalls.changeStatus, on(extra, { ...early, status: 'cancelled' })],
  ]) {
    expect(await admin.refusal(call, input)).toMatchObject({
      status: 422,
      errors: [{ path: 'at' }],
    });
  }
  await expect(deliver(admin, goods, { at: at('05') })).rejects.toThrow('invalid_input');
  await deliver(admin, goods, { at: at('07') });
  expect(
    (await admin.refusal(tripCalls.end, on(trip, { at: at('06', '12:00') }))).status
  ).toBe(422);
  expect(await movesOf(goods)).toMatchObject({
    booked: { at: at('06'), enteredAt: arrivedAt },
    delivered: { at: at('07') },
  });
  await endTrip(admin, trip, { at: at('05'), queued: true });
  expect(await yard.readTrip(trip)).toMatchObject({
    endedAt: arrivedAt,
    needsAttention: true,
  });
});
