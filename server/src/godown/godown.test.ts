import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { godownCalls } from '@lorrybook/domain/godown/calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { sumOf } from '@lorrybook/domain/lists';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { describeShipment, publicCalls } from '@lorrybook/domain/tracking/public';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { nextStep } from '@lorrybook/domain/trips/stops';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectRows } from '../db/database';
import { Firm } from '../testing/firm';
import { addBranch, haul, receive } from '../testing/line-haul';
import { MISPLACED_GOODS } from '../testing/misplaced';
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

const server = await testServer();

async function openLine() {
  const firm = await Firm.open(server);
  const { admin } = firm;
  const nashik = await addBranch(firm, 'Nashik', 'NSK');
  const surat = await addBranch(firm, 'Surat', 'SRT');
  return {
    ...{ firm, admin, nashik, surat },
    book: (details = {}) =>
      firm.book({ destCity: 'Surat', destBranchId: surat.id, ...details }),
    read: ({ id }) => admin.send(bookingCalls.read, { params: { id } }),
    stock: ({ id }) => admin.send(godownCalls.stock, { params: { id } }),
    open: async (query = {}) =>
      (await admin.send(godownCalls.shortages, { query })).items,
    settle: (shortage, body) => admin.send(godownCalls.settle, on(shortage, body)),
    news: async ({ id }) =>
      describeShipment(
        await admin.send(publicCalls.track, { params: { number: id }, query: {} })
      ),
  };
}
const counted = ({ id }, receivedCount, damagedCount = 0) => ({
  consignmentId: id,
  receivedCount,
  damagedCount,
});

test('each branch sees its own part of the way, and every paper follows the hub', async () => {
  const { firm, admin, nashik, surat, book, stock, news } = await openLine();
  const through = await book({ freightTerms: 'to_pay' });
  const local = await book({ destCity: 'Nashik', destBranchId: null });
  const first = await haul(firm, [through, local], nashik);
  expect(first).toMatchObject({ number: 'T-000001', destCities: ['Nashik'] });
  expect(nextStep(first)).toMatchObject({
    kind: 'unload',
    stop: { branchId: nashik.id },
  });
  expect((await stock(nashik)).coming).toMatchObject([
    {
      tripId: first.id,
      fromCity: 'Pune',
      count: 2,
      packageCount: 6,
      collectPaise: 105_000,
    },
  ]);
  expect((await stock(surat)).coming).toEqual([]);
  const board = await admin.send(journeyCalls.board, { query: {} });
  expect(board.items).toMatchObject([{ destCities: ['Nashik'] }]);

  expect(await receive(admin, first, nashik)).toMatchObject({ unloadedCount: 2 });
  expect(await stock(nashik)).toMatchObject({
    coming: [],
    onward: { count: 1, collectPaise: 105_000 },
    delivery: { count: 1, collectPaise: 0 },
  });
  const onward = await admin.send(godownCalls.goods, {
    params: nashik,
    query: { shelf: 'onward' },
  });
  expect(onward.items).toMatchObject([{ id: through.id, collectPaise: 105_000 }]);
  expect(await news(through)).toMatch(/waits for its next truck/);

  const second = await haul(firm, [through], surat, 'MH15CD5678');
  expect(second).toMatchObject({
    number: 'T-000002',
    challan: { route: 'Nashik → Surat' },
  });
  await receive(admin, second, surat);
  expect(await news(through)).toMatch(/reached its destination/);
  await deliver(admin, through);
  const body = {
    id: randomUUID(),
    partyId: firm.consignee.id,
    consignmentIds: [through.id],
  };
  const invoice = await admin.send(invoiceCalls.create, { body });
  expect(invoice.lines[0].vehicleNo).toBe('MH12AB1234, MH15CD5678');

  const found = async (q) =>
    (await admin.send(tripCalls.list, { query: { q } })).items.map(({ id }) => id);
  expect(await found('pune')).toEqual([first.id]);
  expect(await found('nash')).toEqual([second.id, first.id]);
  expect(await found('t-2')).toEqual([second.id]);
  expect(await found(local.number)).toEqual([first.id]);
  expect(await found('000002')).toEqual([first.id]);
});

test('a relief truck is the one that the branch expects, from where the first broke down', async () => {
  const { firm, admin, surat, book, stock, news } = await openLine();
  const goods = await book();
  const broken = await haul(firm, [goods], surat);
  await admin.send(trackingCalls.checkIn, on(broken, { city: 'Valsad' }));
  const crew = { ...HIRED, vehicleNo: 'GJ15EF9012', fromTripId: broken.id };
  await startTrip(admin, await planTrip(firm, [goods], crew));
  expect((await stock(surat)).coming).toMatchObject([
    { vehicleNo: 'GJ15EF9012', fromCity: 'Valsad' },
  ]);
  expect(await news(goods)).toBe('It is on its way.');
});

test('a godown’s list pages from the goods held longest', async () => {
  const { firm, admin, book } = await openLine();
  const load = [await book(), await book(), await book()];
  const page = (cursor) =>
    admin.send(godownCalls.goods, {
      params: firm.branch,
      query: { shelf: 'onward', limit: 2, cursor },
    });
  const first = await page(undefined);
  const items = [...first.items, ...(await page(first.nextCursor)).items];
  expect(items.map(({ id }) => id)).toEqual(load.map(({ id }) => id));
});

test('a challan stays as it left, while its stops can be put in another order', async () => {
  const { firm, admin, book } = await openLine();
  const load = [await book(), await firm.book()];
  const left = await startTrip(admin, await planTrip(firm, load, HIRED));
  await admin.send(partyCalls.update, {
    params: firm.consignee,
    body: { name: 'Renamed' },
  });
  const body = { stops: [{ city: 'Mumbai' }, { city: 'Surat' }] };
  const changed = await admin.send(tripCalls.setStops, { params: left, body });
  expect(changed.destCities).toEqual(['Mumbai', 'Surat']);
  expect(changed.challan).toEqual(left.challan);
  expect(left.challan.lines[0]).toMatchObject({
    stop: 'Surat',
    consigneeName: 'Konkan Hardware',
  });
});

test('a shortage stays with the truck that lost it, until the package turns up', async () => {
  const { firm, admin, nashik, surat, book, open, read } = await openLine();
  const goods = await book();
  const first = await haul(firm, [goods], nashik);
  await receive(admin, first, nashik, [counted(goods, 2)]);
  const second = await haul(firm, [goods], surat);
  expect(second.challan.lines[0].packageCount).toBe(2);
  await receive(admin, second, surat, [counted(goods, 2)]);
  expect(await open()).toMatchObject([
    { consignmentId: goods.id, tripId: first.id, shortCount: 1, damagedCount: 0 },
  ]);

  const third = await haul(firm, [await book()], surat);
  const { unloadings } = await receive(admin, third, surat, [counted(goods, 1)]);
  expect(unloadings[0].lines[1]).toMatchObject({ expectedCount: 0, receivedCount: 1 });
  expect(await open()).toEqual([]);
  expect((await read(goods)).events.at(-1).note).toBe('1 missing package found: Surat');
});

test('goods of which nothing came lie in no godown and go on no truck until they are found', async () => {
  const { firm, admin, nashik, surat, book, open, read, settle, news } = await openLine();
  const goods = await book();
  await receive(admin, await haul(firm, [goods], surat), surat, [counted(goods, 0)]);
  expect(await read(goods)).toMatchObject({ status: 'in_transit', atBranchId: null });
  expect(await news(goods)).toMatch(/held up/);
  await expect(haul(firm, [goods], surat)).rejects.toMatchObject({
    problem: {
      code: 'goods_missing',
    },
  });

  const [shortage] = await open();
  await settle(shortage, { outcome: 'found', count: 2, branchId: nashik.id });
  expect((await read(goods)).atBranchId).toBe(nashik.id);
  await expect(settle(shortage, { outcome: 'found', count: 2 })).rejects.toMatchObject({
    problem: {
      status: 422,
    },
  });
  await expect(settle(shortage, { outcome: 'delivered' })).rejects.toMatchObject({
    problem: {
      status: 422,
    },
  });
  await settle(shortage, { outcome: 'claim', claimPaise: 50_000 });
  expect(await open()).toEqual([]);
  await expect(settle(shortage, { outcome: 'found' })).rejects.toMatchObject({
    problem: {
      code: 'shortage_closed',
    },
  });
});

test('a branch’s count is taken after the driver has already unloaded and ended', async () => {
  const { firm, admin, nashik, book, open, read } = await openLine();
  const goods = await book();
  const trip = await haul(firm, [goods], nashik);
  await admin.send(
    tripCalls.unload,
    on(trip, { consignmentIds: [goods.id], city: 'Nashik' })
  );
  await endTrip(admin, trip);
  await receive(admin, trip, nashik, [counted(goods, 2)]);
  await receive(admin, trip, nashik, [counted(goods, 2)]);
  expect((await read(goods)).atBranchId).toBe(nashik.id);
  expect(await open()).toMatchObject([{ shortCount: 1 }]);
});

test('refused goods that go out again have to arrive again', async () => {
  const { firm, admin, book, news, stock } = await openLine();
  const goods = await book();
  const first = await startTrip(admin, await planTrip(firm, [goods], HIRED));
  await admin.send(
    tripCalls.attempt,
    on(first, { consignmentId: goods.id, reason: 'Refused' })
  );
  await receive(admin, first, firm.branch);
  expect(await news(goods)).toMatch(/taken back/);
  expect((await stock(firm.branch)).onward.count).toBe(1);

  const again = await startTrip(admin, await planTrip(firm, [goods], HIRED));
  expect(await news(goods)).toMatch(/on the road again/);
  expect(nextStep(again).kind).toBe('arrive');
  expect(nextStep(await arriveTrip(admin, again)).kind).toBe('deliver');
  expect(await news(goods)).toMatch(/reached its destination/);
});

test('goods whose trip is called off are said to wait for a truck', async () => {
  const { firm, admin, book, news } = await openLine();
  const goods = await book();
  await admin.send(
    tripCalls.callOff,
    on(await planTrip(firm, [goods]), { reason: 'No truck' })
  );
  expect(await news(goods)).toBe('It is waiting for a truck.');
});

test('a full load that is put on a second truck is refused with what to do', async () => {
  const firm = await Firm.open(server);
  const load = [await firm.book({ type: 'ftl', capacityT: 40 })];
  await planTrip(firm, load);
  await expect(planTrip(firm, load, HIRED)).rejects.toThrow(/make two bookings/);
});

test('after any history, each package is in one place or in an open shortage', async () => {
  const { firm, admin, nashik, surat, book, open, read, settle, stock } =
    await openLine();
  const branches = [firm.branch, nashik, surat];
  const lying = async () => {
    const stocks = await Promise.all(branches.map(stock));
    return sumOf(
      stocks,
      ({ onward, delivery }) => onward.packageCount + delivery.packageCount
    );
  };
  let booked = 0;
  const step = fc.record({
    to: fc.constantFrom(...branches),
    counts: fc.array(fc.nat(3), { minLength: 2, maxLength: 2 }),
    finds: fc.boolean(),
  });
  const live = async (steps) => {
    const load = [await book(), await book()];
    booked += 6;
    for (const { to, counts, finds } of steps) {
      const inHand = (await Promise.all(load.map(read))).filter(
        (each) => each.atBranchId
      );
      if (inHand.length > 0) {
        const trip = await haul(firm, inHand, to);
        await receive(
          admin,
          trip,
          to,
          load.map((each, index) => counted(each, counts[index]))
        );
      }
      const [shortage] = await open({ consignmentId: load[0].id });
      if (finds && shortage)
        await settle(shortage, { outcome: 'found', count: 1, branchId: to.id });
      const short = sumOf(await open({ limit: 200 }), ({ shortCount }) => shortCount);
      expect((await lying()) + short).toBe(booked);
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 4 }), live),
    {
      numRuns: 10,
      endOnFailure: true,
    }
  );
  expect(await selectRows(server.services.database.db, sql.raw(MISPLACED_GOODS))).toEqual(
    []
  );
});
