import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { arriveTrip, deliver, endTrip, planTrip, startTrip } from '../testing/trips';

const server = await testServer();

test('a driver takes a trip from start to end', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const parcel = await firm.book();
  const trip = await planTrip(firm, [parcel], { driverMemberId: driver.member.id });
  await startTrip(driver, trip);
  await arriveTrip(driver, trip);
  await deliver(driver, parcel);
  expect(await endTrip(driver, trip)).toMatchObject({
    status: 'completed',
    deliveredCount: 1,
  });
  expect((await driver.send(tripCalls.list, { query: {} })).items).toMatchObject([
    { id: trip.id, weightKg: 30 },
  ]);
});
