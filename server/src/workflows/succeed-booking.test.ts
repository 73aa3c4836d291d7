import { randomUUID } from 'node:crypto';
import { linkOf, successionCalls } from '@lorrybook/domain/bookings/succession';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { reportCalls } from '@lorrybook/domain/reports/calls';
import { indianDay } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { selectRows } from '../db/database';
import { bookToCounter } from '../testing/counter';
import { ledgerFaults } from '../testing/ledger-audit';
import { MISPLACED_GOODS } from '../testing/misplaced';
import { testServer } from '../testing/test-server';
import { deliver, on, startTrip } from '../testing/trips';
import { inboxTitles, numbersNeedingTrip, openYard } from '../testing/yard';

const server = await testServer();
const { db } = server.services.database;
const successor = (first, details) =>
  on(first, {
    ...{ type: 'parcel', consignorId: first.consignorId, consigneeId: first.consigneeId },
    ...{
      originBranchId: first.originBranchId,
      destCity: first.destCity,
      pickupDate: first.pickupDate,
    },
    packages: [{ id: randomUUID(), count: 3, description: 'Bales', weightKg: 10 }],
    ...{ freightPaise: first.freightPaise, reason: 'Refused', ...details },
  });
const wayBack = (first) =>
  successor(first, {
    consignorId: first.consigneeId,
    consigneeId: first.consignorId,
    destCity: 'Pune',
  });

test('a return takes over goods on the shelf, once, with the parties swapped', async () => {
  const { firm, admin, read, near } = await openYard(server);
  const [first] = await bookToCounter(firm, firm.branch, [{}]);
  expect(
    (await admin.refusal(successionCalls.return, successor(first))).errors[0].path
  ).toBe('consignorId');
  expect((await admin.refusal(successionCalls.return, wayBack(near))).code).toBe(
    'invalid_transition'
  );
  const input = wayBack(first);
  const back = await admin.send(successionCalls.return, input);
  expect((await admin.send(successionCalls.return, input)).id).toBe(back.id);
  expect(back).toMatchObject({ status: 'booked', atBranchId: firm.branch.id });
  expect(linkOf(back, 'succeeds')).toMatchObject({ id: first.id, kind: 'return' });
  expect(await read(first)).toMatchObject({
    status: 'arrived',
    flag: 'returned',
    atBranchId: null,
  });
  expect(await numbersNeedingTrip(firm)).toEqual([back.number]);
  for (const refusal of [
    await admin.refusal(successionCalls.return, wayBack(first)),
    await admin.refusal(tripCalls.flag, on(first, { flag: null, reason: 'A slip' })),
  ])
    expect(refusal.code).toBe('already_succeeded');
  expect(await selectRows(db, sql.raw(MISPLACED_GOODS))).toEqual([]);
});

test('refused goods ride back on the truck that has them, and get their own POD', async () => {
  const { admin, driver, trip, far, read, readTrip } = await openYard(server);
  await startTrip(driver, trip);
  await driver.send(
    tripCalls.attempt,
    on(trip, { consignmentId: far.id, reason: 'Refused' })
  );
  const back = await admin.send(successionCalls.return, wayBack(far));
  expect(back).toMatchObject({ status: 'in_transit', tripId: trip.id });
  expect((await readTrip()).needsAttention).toBe(false);
  expect(await inboxTitles(driver)).toContain(`${far.number} is now ${back.number}`);
  expect((await deliver(driver, back)).city).toBe('Pune');
  expect((await read(far)).status).toBe('arrived');
});

test('a correction takes the first booking’s trip and receipts, and the day’s cash stays as it was', async () => {
  const paid = { freightTerms: 'paid', freightPaise: 333_00 };
  const { admin, trip, far, read } = await openYard(server, {
    ...paid,
    advance: { amountPaise: 350_00, method: 'cash' },
  });
  const next = await admin.send(
    successionCalls.correction,
    successor(far, { ...paid, destCity: 'Thane' })
  );
  expect(next).toMatchObject({ status: 'assigned', tripId: trip.id, destCity: 'Thane' });
  expect(await read(far)).toMatchObject({ flag: 'withdrawn', tripId: null });
  const billing = (params) => admin.send(billingCalls.ofConsignment, { params });
  expect(await billing(next)).toMatchObject({
    receivedPaise: 350_00,
    leftToCollectPaise: 0,
  });
  expect((await billing(far)).receivedPaise).toBe(0);
  const day = indianDay(server.services.now());
  expect(
    (await admin.send(reportCalls.read, { query: { from: day, to: day } })).collectedPaise
  ).toBe(350_00);
  expect(await ledgerFaults(db)).toEqual([]);
  expect(await selectRows(db, sql.raw(MISPLACED_GOODS))).toEqual([]);
});
