import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { dayBookCalls } from '@lorrybook/domain/cash/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { DAY_MS, indianDay } from '@lorrybook/domain/time';
import { expect, test } from 'vitest';
import { bookToCounter, counterInput } from '../testing/counter';
import { Firm } from '../testing/firm';
import { ledgerFaults } from '../testing/ledger-audit';
import { PHOTO } from '../testing/pictures';
import { testServer } from '../testing/test-server';

const server = await testServer();
const toPay = (freightPaise) => ({ freightTerms: 'to_pay', freightPaise });

async function openCounter(each, daysAgo = 0) {
  const firm = await Firm.open(server);
  const { admin } = firm;
  const branch = await admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Surat', code: 'SRT', city: 'Surat' },
  });
  const at = daysAgo
    ? new Date(server.services.now().getTime() - daysAgo * DAY_MS).toISOString()
    : undefined;
  return {
    firm,
    admin,
    branch,
    goods: await bookToCounter(firm, branch, each, at),
    list: (query = {}) => admin.send(counterCalls.callList, { params: branch, query }),
    billing: (params) => admin.send(billingCalls.ofConsignment, { params }),
  };
}

test('several LRs go with one signature, one payment and one receipt, however often it is sent', async () => {
  const { admin, branch, goods, list, billing } = await openCounter([
    toPay(1000_00),
    {},
    toPay(333_00),
  ]);
  expect((await list()).items[0].goods.map((each) => each.collectPaise)).toEqual([
    1050_00, 0, 350_00,
  ]);
  const details = { id: randomUUID(), collectedPaise: 1400_00 };
  const send = () =>
    admin.send(counterCalls.deliver, counterInput(branch, goods, details));
  const [first, twin] = await Promise.all([send(), send()]);
  expect(first.receipt).toMatchObject({
    number: 'SRT-MR-000001',
    amountPaise: 1400_00,
    lines: [{ paidPaise: 1050_00 }, { paidPaise: 0 }, { paidPaise: 350_00 }],
  });
  expect([twin, await send()]).toEqual([first, first]);
  expect(await billing(goods[2])).toMatchObject({
    receivedPaise: 350_00,
    leftToCollectPaise: 0,
  });
  for (const params of goods) {
    expect(await admin.send(bookingCalls.read, { params })).toMatchObject({
      status: 'delivered',
      tripId: null,
      lastCity: 'Surat',
    });
    expect((await admin.send(podCalls.list, { params })).items).toMatchObject([
      { city: 'Surat', photoPath: null, receiptId: first.id },
    ]);
  }
  expect((await list()).items).toEqual([]);
  expect(await ledgerFaults(server.services.database.db)).toEqual([]);
});

test('cash at a counter goes into that branch’s drawer, also when a colleague from another takes it', async () => {
  const { firm, branch, goods } = await openCounter([toPay(1000_00)]);
  const visitor = await firm.hire('operator', { branchId: firm.branch.id });
  await visitor.send(
    counterCalls.deliver,
    counterInput(branch, goods, { collectedPaise: 1050_00 })
  );
  const day = indianDay(server.services.now());
  const cashAt = async ({ id }) =>
    (await visitor.send(dayBookCalls.read, { query: { branchId: id, day } }))
      .closingPaise;
  expect([await cashAt(branch), await cashAt(firm.branch)]).toEqual([1050_00, 0]);
});

test('of two desks that hand over the same goods, one is refused and takes no money', async () => {
  const { admin, branch, goods, billing } = await openCounter([toPay(1000_00)]);
  const send = () =>
    admin.send(
      counterCalls.deliver,
      counterInput(branch, goods, { collectedPaise: 1050_00 })
    );
  const results = await Promise.allSettled([send(), send()]);
  expect(results.flatMap(({ reason }) => reason?.problem.code ?? [])).toEqual([
    'not_at_counter',
  ]);
  expect((await billing(goods[0])).receivedPaise).toBe(1050_00);
});

test('storage is suggested after the free days, and charged or waived', async () => {
  const { admin, branch, goods, list, billing } = await openCounter(
    [toPay(1000_00), toPay(1000_00)],
    10
  );
  expect((await list()).items[0].goods[0].storagePaise).toBe(0);
  await admin.send(companyCalls.update, {
    body: { freeStorageDays: 6, storagePaise: 5_00 },
  });
  // 3 packages, for 4 days
  expect((await list()).items[0].goods[0]).toMatchObject({
    storagePaise: 60_00,
    collectWithStoragePaise: 1113_00,
  });
  const input = (each, details) => counterInput(branch, [each], details);
  expect(
    (await admin.refusal(counterCalls.deliver, input(goods[0], { storagePaise: 45_00 })))
      .code
  ).toBe('storage_changed');
  await admin.send(
    counterCalls.deliver,
    input(goods[0], { storagePaise: 60_00, collectedPaise: 1113_00 })
  );
  expect(await billing(goods[0])).toMatchObject({
    leftToCollectPaise: 0,
    adjustments: [{ amountPaise: 60_00 }],
  });
  const paper = { signature: null, photo: PHOTO, collectedPaise: 1000_00 };
  expect(
    (await admin.send(counterCalls.deliver, input(goods[1], paper))).receipt.number
  ).toBe('SRT-MR-000002');
  expect(await billing(goods[1])).toMatchObject({
    leftToCollectPaise: 50_00,
    adjustments: [],
  });
});

test('the call list goes by consignee, and a delivery takes the signed-for goods of one', async () => {
  const { firm, admin, branch, goods, list } = await openCounter([{}, {}]);
  const other = await firm.addParty({ name: 'Tapi Textiles' });
  const [theirs] = await bookToCounter(firm, branch, [{ consigneeId: other.id }]);
  const page = await list({ limit: 1 });
  expect(page.items).toMatchObject([{ id: firm.consignee.id, goods: [{}, {}] }]);
  expect((await list({ cursor: page.nextCursor })).items).toMatchObject([
    { id: other.id },
  ]);
  expect((await list({ q: goods[1].number })).items).toMatchObject([{ goods: [{}, {}] }]);
  for (const informed of [true, false]) {
    await admin.send(counterCalls.inform, {
      params: branch,
      body: { consignmentIds: [theirs.id], informed },
    });
    expect(
      (await list({ consigneeId: other.id })).items[0].goods[0].informedAt !== null
    ).toBe(informed);
  }
  const refusal = (...input) =>
    admin.refusal(counterCalls.deliver, counterInput(...input));
  expect((await refusal(branch, [goods[0], theirs])).errors[0].path).toBe(
    'consignmentIds'
  );
  expect((await refusal(branch, goods, { signature: null })).errors[0].path).toBe(
    'signature'
  );
  expect((await refusal(firm.branch, goods)).code).toBe('not_at_counter');
  expect(
    (await admin.send(counterCalls.deliver, counterInput(branch, goods))).receipt
  ).toBeNull();
});
