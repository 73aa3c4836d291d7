import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import { hireCalls } from '@lorrybook/domain/hire/calls';
import { vehicleResultsCsv } from '@lorrybook/domain/hire/result';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { monthOf } from '@lorrybook/domain/invoices/months';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { addDays, indianDay } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
import { Books } from '../testing/books';
import { Firm } from '../testing/firm';
import { addHireItem, setHire } from '../testing/hire';
import { accountantFile, readTally } from '../testing/month-files';
import { tallyFaults } from '../testing/tally-audit';
import { testServer } from '../testing/test-server';
import { byLink, deliver, HIRED, on, planTrip, startTrip } from '../testing/trips';

const server = await testServer();
const today = () => indianDay(server.services.now());
const account = ({ admin }, params) => admin.send(hireCalls.account, { params });
const reverse = ({ admin }, params) =>
  admin.send(hireCalls.reverse, { params, body: { reason: 'Wrong' } });
const book = (firm, freightPaise) =>
  firm.book({ freightPaise, loadingPaise: 0, otherPaise: 0 });
const hired = async (firm, freightPaise = 30_000_00) =>
  planTrip(firm, [await book(firm, freightPaise)], HIRED);

test('a hire is settled step by step, and shows when its POD is back', async () => {
  const firm = await Firm.open(server);
  const { admin } = firm;
  const owner = await firm.addParty({ name: 'Gill Roadlines' });
  const trip = await hired(firm);
  await setHire(admin, trip, owner, 24_000_00);
  await addHireItem(admin, trip, 'hire_advance', 15_000_00);
  await addHireItem(admin, trip, 'hire_addition', 1000_00);
  await addHireItem(admin, trip, 'hire_deduction', 300_00);
  await addHireItem(admin, trip, 'hire_tds', 240_00);
  expect(await account(firm, trip)).toMatchObject({
    freightPaise: 30_000_00,
    costPaise: 24_700_00,
    profitPaise: 5300_00,
    hire: { hirePaise: 24_000_00, balancePaise: 9460_00, podsDue: 1, podsBack: 0 },
  });

  await startTrip(admin, trip);
  await deliver(admin, trip.consignments[0]);
  expect(await admin.send(hireCalls.open, { query: {} })).toMatchObject({
    totalPaise: 9460_00,
    items: [{ ownerName: 'Gill Roadlines', balancePaise: 9460_00, podsBack: 1 }],
  });
  const payment = on(trip, {
    kind: 'hire_payment',
    amountPaise: 9460_00,
    method: 'bank',
  });
  await Promise.all([1, 2].map(() => admin.send(hireCalls.addItem, payment)));
  expect(await admin.send(hireCalls.open, { query: {} })).toMatchObject({
    totalPaise: 0,
    items: [],
  });
  const statement = await admin.send(hireCalls.statement, { params: owner, query: {} });
  expect(statement.lines.map((line) => line.balancePaise / 100)).toEqual([
    24_000, 9000, 10_000, 9700, 9460, 0,
  ]);
});

test('a wrong entry is reversed once, and a hire keeps its owner while it has entries', async () => {
  const firm = await Firm.open(server);
  const { admin, consignor, consignee } = firm;
  const trip = await hired(firm);
  await expect(addHireItem(admin, trip, 'hire_advance', 100)).rejects.toThrow('no_hire');
  const owner = await firm.addParty({ name: 'Gill Roadlines' });
  await Promise.all([1, 2].map(() => setHire(admin, trip, owner, 2400_00)));
  const { hireLines } = await setHire(admin, trip, owner, 24_000_00);
  expect(hireLines.map((line) => line.owedPaise)).toEqual([2400_00, -2400_00, 24_000_00]);
  const late = { ownerId: owner.id, hirePaise: 5, was: { hirePaise: 2400_00 } };
  await expect(admin.send(hireCalls.set, { params: trip, body: late })).rejects.toThrow(
    'stale_edit'
  );

  const advance = await addHireItem(admin, trip, 'hire_advance', 5000_00);
  await expect(
    addHireItem(admin, trip, 'hire_deduction', 1, { note: ' ' })
  ).rejects.toThrow('Enter a reason');
  await expect(setHire(admin, trip, consignee, 24_000_00)).rejects.toThrow(
    'before its owner changes'
  );
  await expect(reverse(firm, hireLines[2])).rejects.toThrow('hire_has_entries');
  await Promise.all([1, 2].map(() => reverse(firm, advance)));
  const { hire } = await setHire(admin, trip, consignor, 20_000_00);
  expect(hire).toMatchObject({ owner: { id: consignor.id }, balancePaise: 20_000_00 });
  const former = await admin.send(hireCalls.statement, { params: owner, query: {} });
  expect(former.closingPaise).toBe(0);
  await expect(admin.send(partyCalls.remove, { params: owner })).rejects.toThrow(
    'party_in_use'
  );
});

test('what we owe a customer for his truck stays out of his account, Ageing and GSTR-1', async () => {
  const books = await Books.open(server);
  const { admin, firm } = books;
  const params = firm.consignor;
  const month = monthOf(today());
  await books.bill(10_000_00);
  const trip = await hired(firm);
  const asCustomer = () =>
    Promise.all([
      admin.send(accountCalls.read, { params }),
      admin.listAll(accountCalls.statement, {}, params),
      admin.send(invoiceCalls.summary, {}),
      accountantFile(admin, 'gstr1', month),
    ]);
  const before = await asCustomer();
  await setHire(admin, trip, params, 24_000_00);
  await addHireItem(admin, trip, 'hire_tds', 240_00);
  await addHireItem(admin, trip, 'hire_advance', 5000_00);
  await reverse(firm, await addHireItem(admin, trip, 'hire_payment', 700_00));
  expect(await asCustomer()).toEqual(before);
  expect(await tallyFaults(server, books)).toEqual([]);
  expect(readTally(await accountantFile(admin, 'tally', month)).ledgers).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ '@NAME': params.name, PARENT: 'Sundry Debtors' }),
      expect.objectContaining({
        '@NAME': `${params.name} (Hire)`,
        PARENT: 'Sundry Creditors',
      }),
    ])
  );
});

test('freight is shared among the trips that carried it, and costs come off by vehicle', async () => {
  const firm = await Firm.open(server);
  const { admin } = firm;
  const goods = await book(firm, 1000_01);
  const calledOff = await planTrip(firm, [goods], { ...HIRED, vehicleNo: 'MH12C1' });
  await admin.send(tripCalls.callOff, on(calledOff, { reason: 'No truck' }));
  const first = await planTrip(firm, [goods], { ...HIRED, vehicleNo: 'MH12A1' });
  await startTrip(admin, first);
  await admin.send(
    tripCalls.unload,
    on(first, { consignmentIds: [goods.id], city: 'Satara' })
  );
  const second = await planTrip(firm, [goods], { ...HIRED, vehicleNo: 'MH12B1' });
  await startTrip(admin, second);
  const { hire } = await setHire(admin, first, firm.consignee, 600_00);
  expect(hire.podsDue).toBe(0);
  await admin.send(
    driverCashCalls.spend,
    on(second, {
      head: 'diesel',
      amountPaise: 200_00,
      method: 'cash',
      branchId: firm.branch.id,
    })
  );

  const query = { from: addDays(today(), -1), to: today() };
  const csv = vehicleResultsCsv(await admin.send(hireCalls.byVehicle, { query }));
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    'MH12A1,1,500.00,600.00,0.00,-100.00',
    'MH12B1,1,500.01,0.00,200.00,300.01',
    'Total,2,1000.01,600.00,200.00,200.01',
  ]);
});

test('neither a driver nor a driver’s link sees the hire', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const own = await planTrip(firm, [await firm.book()], {
    driverMemberId: driver.member.id,
  });
  const market = await hired(firm);
  const sums = /8264193|3917283/;
  for (const [client, params] of [
    [driver, own],
    [await byLink(firm, market), market],
  ]) {
    await setHire(firm.admin, params, firm.consignee, 8_264_193);
    await addHireItem(firm.admin, params, 'hire_advance', 3_917_283);
    expect((await client.fetch(hireCalls.account, { params })).status).toBe(403);
    expect(JSON.stringify(await client.send(tripCalls.read, { params }))).not.toMatch(
      sums
    );
  }
  expect(
    JSON.stringify(await driver.send(driverCashCalls.ofTrip, { params: own }))
  ).not.toMatch(sums);
});
