import { randomUUID } from 'node:crypto';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { branches } from '../db/schema/company';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
const GUJARAT_GSTIN = '24ZZZCS2002B1Z5';
const addBranch = (firm, details) =>
  firm.admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Hub', code: 'HUB', ...details },
  });

test('a party’s address is in its city’s state, whatever its GSTIN', async () => {
  const firm = await Firm.open(server);
  const party = await firm.addParty({ city: 'Mumbai', gstin: GUJARAT_GSTIN });
  const change = async (body) =>
    (await firm.admin.send(partyCalls.update, { params: { id: party.id }, body }))
      .stateCode;
  expect(party.stateCode).toBe('27');
  expect(await change({ gstin: '29ZZZCK3003C1ZE' })).toBe('27');
  expect(await change({ city: 'Chennai' })).toBe('33');
  expect(await change({ city: 'Zuarinagar Estate', stateCode: '30' })).toBe('30');
});

test('a branch is in its city’s state: at set-up, when added and when moved', async () => {
  const firm = await Firm.open(server, {
    branch: { id: randomUUID(), name: 'Bangalore', code: 'BLR' },
  });
  expect(firm.branch.stateCode).toBe('29');
  expect((await firm.book()).pickupStateCode).toBe('29');

  const { id, stateCode } = await addBranch(firm, { city: 'Chakan MIDC' });
  expect(stateCode).toBe('27');
  const moved = await firm.admin.send(branchCalls.update, {
    params: { id },
    body: { city: 'Surat' },
  });
  expect(moved.stateCode).toBe('24');
});

test('of two towns with one name, a branch is in the one of the company’s state', async () => {
  const firm = await Firm.open(server, { gstin: '10ZZZCR1001A1ZL' });
  expect((await addBranch(firm, { city: 'Aurangabad' })).stateCode).toBe('10');
});

test('a pickup has its own city’s state, and a destination not its branch’s', async () => {
  const firm = await Firm.open(server);
  const { id } = await addBranch(firm, { city: 'Mumbai' });
  expect(
    await firm.book({ pickupCity: 'Surat', destCity: 'Vapi', destBranchId: id })
  ).toMatchObject({ pickupStateCode: '24', destStateCode: '24' });
});

test('a branch that was stored in another state is pointed out until its state is saved', async () => {
  const firm = await Firm.open(server);
  const { id } = await addBranch(firm, { city: 'Bengaluru', stateCode: '27' });
  await server.services.database.db
    .update(branches)
    .set({ stateChecked: false })
    .where(eq(branches.companyId, firm.company.id));
  const misplaced = async () => (await firm.admin.send(branchCalls.misplaced, {})).items;
  const save = (body) => firm.admin.send(branchCalls.update, { params: { id }, body });

  await save({ name: 'Peenya' });
  expect(await misplaced()).toMatchObject([{ id, stateCode: '27', cityStateCode: '29' }]);
  await save({ stateCode: '27' });
  expect(await misplaced()).toEqual([]);
});
