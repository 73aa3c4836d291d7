import { randomUUID } from 'node:crypto';
import { editBetween } from '@lorrybook/domain/api/edits';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { NOTIFICATION_EVENTS } from '@lorrybook/domain/notifications/events';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { partnerCalls } from '@lorrybook/domain/partners/calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
const GSTIN = '24ZZZCS2002B1Z5';
const created = (firm, call, body) =>
  firm.admin.send(call, { body: { id: randomUUID(), ...body } });

// The call, a record to edit, a change to one field, a rival to it, and a change to another.
const RECORDS = {
  party: [
    partyCalls.update,
    (firm) => firm.consignor,
    { name: 'A' },
    { name: 'B' },
    { gstin: GSTIN },
  ],
  member: [
    memberCalls.update,
    async (firm) => (await firm.hire('admin')).member,
    { role: 'driver' },
    { role: 'operator' },
    { name: 'Asha' },
  ],
  self: [
    meCalls.update,
    (firm) => firm.admin.member,
    { name: 'A' },
    { name: 'B' },
    { phone: '9822011223' },
  ],
  branch: [
    branchCalls.update,
    (firm) => firm.branch,
    { name: 'A' },
    { name: 'B' },
    { code: 'NIG' },
  ],
  company: [
    companyCalls.update,
    (firm) => firm.company,
    { upiId: 'one@bank' },
    { upiId: 'two@bank' },
    { dueDays: 7 },
  ],
  partner: [
    partnerCalls.update,
    (firm) => created(firm, partnerCalls.create, { name: 'Kaveri', mode: 'manual' }),
    { name: 'A' },
    { name: 'B' },
    { type: 'broker' },
  ],
  rate: [
    rateCalls.update,
    (firm) =>
      firm.admin.send(rateCalls.save, {
        params: { id: randomUUID() },
        body: { fromCity: 'Pune', toCity: 'Mumbai', basis: 'per_kg', ratePaise: 800 },
      }),
    { ratePaise: 900 },
    { ratePaise: 950 },
    { minimumPaise: 30_000 },
  ],
  crew: [
    tripCalls.update,
    async (firm) =>
      created(firm, tripCalls.create, {
        vehicleNo: 'MH12AB1234',
        driverMemberId: firm.admin.member.id,
        consignmentIds: [(await firm.book()).id],
      }),
    { vehicleNo: 'MH12AB1' },
    { vehicleNo: 'MH12AB2' },
    { capacityKg: 900 },
  ],
  'e-way bill': [
    bookingCalls.setEwayBill,
    (firm) => firm.book(),
    { ewayBillNo: '181234567890' },
    { ewayBillNo: '181234567891' },
    { ewayBillExpiry: '2099-01-01' },
  ],
};

test.each(Object.entries(RECORDS))(
  'three saves of one %s at once: one rival is refused, and nothing else is lost',
  async (_, [call, open, one, rival, other]) => {
    const firm = await Firm.open(server);
    const opened = await open(firm);
    const save = (change) =>
      firm.admin.send(call, {
        params: { id: opened.id },
        body: editBetween(opened, change),
      });
    const [first, second, third] = await Promise.allSettled(
      [one, rival, other].map(save)
    );

    const [won, lost] = first.status === 'fulfilled' ? [one, second] : [rival, first];
    expect(lost.reason.problem).toMatchObject({
      status: 409,
      code: 'stale_edit',
      errors: [{ path: Object.keys(one)[0] }],
    });
    expect(lost.reason.problem.stored).toEqual(won);
    expect(third.status).toBe('fulfilled');
    expect(await save(won)).toMatchObject({ ...won, ...other });
  }
);

test('every PATCH takes `was`', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const without = Object.keys(paths).filter(
    (path) =>
      paths[path].patch &&
      !JSON.stringify(paths[path].patch.requestBody).includes('"was"')
  );
  expect(without).toEqual([]);
});

test('a program’s two plain changes to a party at once are both kept', async () => {
  const firm = await Firm.open(server);
  for (let round = 0; round < 20; round++) {
    const params = { id: (await firm.addParty()).id };
    await Promise.all(
      [{ gstin: GSTIN }, { name: 'Shah' }].map((body) =>
        firm.admin.send(partyCalls.update, { params, body })
      )
    );
    expect(await firm.admin.send(partyCalls.read, { params })).toMatchObject({
      gstin: GSTIN,
      name: 'Shah',
    });
  }
});

test('switches and custom fields that are saved at once all count, up to the limit', async () => {
  const firm = await Firm.open(server);
  const add = (list, item) =>
    firm.admin.send(companyCalls.update, {
      body: { [list]: [item], was: { [list]: [] } },
    });
  await Promise.all(NOTIFICATION_EVENTS.map((event) => add('mutedNotifications', event)));
  const added = await Promise.allSettled(
    Array.from({ length: 21 }, (_, n) =>
      add('customFields', { key: `f${n}`, label: `F${n}`, type: 'text' })
    )
  );
  const { company } = await firm.admin.send(meCalls.read, {});
  expect(company.mutedNotifications).toHaveLength(NOTIFICATION_EVENTS.length);
  expect(company.customFields).toHaveLength(20);
  expect(added.flatMap(({ reason }) => reason?.problem.detail ?? [])).toEqual([
    'Use at most 20 custom fields',
  ]);
});

test('an edit does not bring back a rate that was deleted', async () => {
  const firm = await Firm.open(server);
  const params = { id: (await RECORDS.rate[1](firm)).id };
  await firm.admin.send(rateCalls.remove, { params });
  expect(
    (await firm.admin.fetch(rateCalls.update, { params, body: { ratePaise: 1 } })).status
  ).toBe(404);
});
