import { randomUUID } from 'node:crypto';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
import { testServer } from '../testing/test-server';
import { on, startTrip } from '../testing/trips';
import { openYard } from '../testing/yard';

const server = await testServer();

test('goods lie where they are unloaded, and have arrived only at their delivery branch', async () => {
  const { admin, driver, trip, near, far, read } = await openYard(server);
  const body = { id: randomUUID(), name: 'Lonavla depot', code: 'LNV', city: 'Lonavla' };
  const { id: branchId } = await admin.send(branchCalls.create, { body });
  await startTrip(driver, trip);
  await driver.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [near.id, far.id], branchId })
  );
  const here = { atBranchId: branchId, lastCity: 'Lonavla', tripId: null };
  expect(await read(near)).toMatchObject({ ...here, status: 'arrived' });
  expect(await read(far)).toMatchObject({ ...here, status: 'in_transit' });
  expect((await read(far)).events.at(-1).note).toBe(
    'Unloaded from MH12AB1234 at Lonavla depot'
  );
});

test('an unloading in a town says where the truck and the rest of its load are', async () => {
  const { driver, trip, near, far, read } = await openYard(server);
  await startTrip(driver, trip);
  await driver.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [near.id], city: 'panvel', reason: 'Breakdown' })
  );
  expect(await read(near)).toMatchObject({
    status: 'in_transit',
    place: { kind: 'town', city: 'Panvel' },
  });
  expect((await read(far)).lastCity).toBe('Panvel');
});
