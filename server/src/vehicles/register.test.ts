import { randomUUID } from 'node:crypto';
import { memberCalls } from '@lorrybook/domain/company/members';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { HIRED, planTrip } from '../testing/trips';

const server = await testServer();
const list = async ({ admin }, query = {}) =>
  (await admin.send(vehicleCalls.list, { query })).items;
const add = ({ admin }, body) =>
  admin.send(vehicleCalls.create, { body: { id: randomUUID(), ...body } });

test('trips fill the register, and never change what it says', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const plan = async (details) => planTrip(firm, [await firm.book()], details);
  await plan({ vehicleNo: 'mh 12-ab 1', driverMemberId: driver.member.id });
  await plan({ vehicleNo: 'MH12AB1', capacityKg: 9000 });
  await plan({ vehicleNo: 'MH12AB1', capacityKg: 500 });
  const hired = await plan({ vehicleNo: 'PB10X5', ...HIRED });
  await firm.admin.send(tripCalls.update, {
    params: hired,
    body: { vehicleNo: 'PB10X6' },
  });

  expect(await list(firm)).toMatchObject([
    { vehicleNo: 'MH12AB1', capacityKg: 9000, usualDriverName: driver.member.name },
    { vehicleNo: 'PB10X5', capacityKg: null, usualDriverId: null },
    { vehicleNo: 'PB10X6', hasTracker: false },
  ]);
  expect(await list(firm, { recent: 'true', limit: 1 })).toMatchObject([
    { vehicleNo: 'PB10X6' },
  ]);

  await firm.admin.send(memberCalls.update, {
    params: driver.member,
    body: { active: false },
  });
  expect(await list(firm, { q: 'mh 12' })).toMatchObject([{ usualDriverName: null }]);
});

test('a number is on the register once, and can be changed or taken off', async () => {
  const firm = await Firm.open(server);
  const vehicle = await add(firm, { vehicleNo: 'ka 01 c 7' });
  expect(await add(firm, { id: vehicle.id, vehicleNo: 'ka 01 c 7' })).toEqual(vehicle);
  await expect(add(firm, { vehicleNo: 'KA01C7' })).rejects.toMatchObject({
    problem: { code: 'vehicle_exists', errors: [{ path: 'vehicleNo' }], stored: vehicle },
  });
  const change = (body) =>
    firm.admin.send(vehicleCalls.update, { params: vehicle, body });
  expect(await change({})).toEqual(vehicle);
  expect(await change({ capacityKg: 750 })).toMatchObject({ capacityKg: 750 });
  await expect(
    change({ capacityKg: 1, was: { capacityKg: null } })
  ).rejects.toMatchObject({
    problem: { code: 'stale_edit' },
  });
  await firm.admin.send(vehicleCalls.remove, { params: vehicle });
  expect(await list(firm)).toEqual([]);
});
