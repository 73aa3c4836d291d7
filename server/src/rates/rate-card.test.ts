import { randomUUID } from 'node:crypto';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  firm = await Firm.open(server);
});

const rate = (terms = {}, id: string = randomUUID()) => ({
  params: { id },
  body: {
    fromCity: 'Pune',
    toCity: 'Mumbai',
    basis: 'per_kg' as const,
    ratePaise: 800,
    ...terms,
  },
});
const list = (query = {}, client = firm.admin) => client.send(rateCalls.list, { query });

test('saving again under one id replaces the rate, and deleting removes it', async () => {
  const { id } = await firm.admin.send(rateCalls.save, rate());
  await firm.admin.send(rateCalls.save, rate({ ratePaise: 900 }, id));
  expect((await list()).items).toMatchObject([{ id, ratePaise: 900 }]);
  await firm.admin.send(rateCalls.remove, { params: { id } });
  expect((await list()).items).toEqual([]);
});

test('a lane has one rate for parcels, and one for each vehicle type', async () => {
  const truck = (vehicleType) => rate({ basis: 'per_vehicle', vehicleType });
  for (const input of [rate(), truck('Tipper'), truck('Trailer')])
    await firm.admin.send(rateCalls.save, input);
  const refusedField = async (input) =>
    (await firm.admin.refusal(rateCalls.save, input)).errors?.[0]?.path;
  expect(await refusedField(rate({ toCity: 'MUMBAI', basis: 'per_package' }))).toBe(
    'toCity'
  );
  expect(await refusedField(truck('tipper'))).toBe('toCity');
  expect(await refusedField(truck(''))).toBe('vehicleType');
});

test('the list pages by lane, and narrows to one origin', async () => {
  for (const terms of [{ toCity: 'Surat' }, {}, { fromCity: 'Nagpur' }])
    await firm.admin.send(rateCalls.save, rate(terms));
  const first = await list({ fromCity: 'pune', limit: 1 });
  const second = await list({ fromCity: 'pune', cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ toCity }) => toCity)).toEqual([
    'Mumbai',
    'Surat',
  ]);
});

test('an operator reads the card and cannot change it; another company sees none of it', async () => {
  const { id } = await firm.admin.send(rateCalls.save, rate());
  const operator = await firm.hire('operator');
  expect((await list({}, operator)).items).toHaveLength(1);
  expect((await operator.refusal(rateCalls.save, rate({}, id))).status).toBe(403);
  const { admin: stranger } = await Firm.open(server);
  expect((await list({}, stranger)).items).toEqual([]);
  expect((await stranger.refusal(rateCalls.remove, { params: { id } })).status).toBe(404);
});
