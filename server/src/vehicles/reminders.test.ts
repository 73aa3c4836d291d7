import { randomUUID } from 'node:crypto';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { addDays, DAY_MS, indianDay } from '@lorrybook/domain/time';
import { vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { remindOfLapsingPapers } from './reminders';

const server = await testServer();

test('staff are told once at 30 days and once at 7, and again of a renewed paper', async () => {
  const { admin } = await Firm.open(server);
  const start = server.services.now().getTime();
  const inDays = (days) => addDays(indianDay(start), days);
  const params = await admin.send(vehicleCalls.create, {
    body: {
      id: randomUUID(),
      vehicleNo: 'MH12AB1',
      permitExpiry: inDays(31),
      pucExpiry: inDays(300),
    },
  });
  const toldBy = async (day) => {
    server.setClock(start + day * DAY_MS);
    await Promise.all([1, 2].map(() => remindOfLapsingPapers(server.services)));
    const { items } = await admin.send(notificationCalls.list, { query: {} });
    return items.map(({ title }) => title.replace('MH12AB1: Permit lapses in ', ''));
  };
  expect(await toldBy(0)).toEqual([]);
  expect(await toldBy(1)).toEqual(['30 days']);
  expect(await toldBy(23)).toEqual(['30 days']);
  expect(await toldBy(24)).toEqual(['7 days', '30 days']);
  expect(await toldBy(33)).toHaveLength(2);
  await admin.send(vehicleCalls.update, { params, body: { permitExpiry: inDays(53) } });
  expect(await toldBy(33)).toEqual(['20 days', '7 days', '30 days']);
});
