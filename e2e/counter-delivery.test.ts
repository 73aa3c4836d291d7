import { randomUUID } from 'node:crypto';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { DAY_MS, formatDay, indianDay } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { expect, test } from 'vitest';
import { bookToCounter } from '../server/src/testing/counter';
import { PHOTO } from '../server/src/testing/pictures';
import { deliver, HIRED, on, planTrip, startTrip } from '../server/src/testing/trips';
import { openYard } from '../server/src/testing/yard';
import { button, field, openPrinted, shown } from './support/counter';
import { answer, DRIVERS_PHONE, saveProof, sign } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
const visit = (page, path) => page.goto(`${stage.server.url}/app/${path}`);
const TO_PAY = { freightTerms: 'to_pay', freightPaise: 1000_00 };

test('a clerk tells a consignee, hands over three LRs in four taps, and sends a fourth back', async () => {
  const { firm, admin, read } = await openYard(stage.server);
  const branch = await admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Surat', code: 'SRT', city: 'Surat' },
  });
  await admin.send(companyCalls.update, { body: { storagePaise: 5_00 } });
  const other = await firm.addParty({ name: 'Tapi Textiles' });
  const goods = await bookToCounter(
    firm,
    branch,
    [TO_PAY, TO_PAY, {}, { consigneeId: other.id }],
    daysAgo(9)
  );
  const { name } = firm.consignee;
  const page = await stage.signIn(admin.email);
  await visit(page, `counter/${branch.id}`);
  await button(page, `Mark ${name} as informed`).click();
  await shown(page, 'Informed').waitFor();
  await snap(page, 'call-list');

  await button(page, `Deliver to ${name}`).click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await snap(page, 'counter-form');
  await sign(page);
  await snap(page, 'counter-signed');
  await button(page, 'Deliver 3 consignments').click();
  await shown(page, '₹2,164.00 received, on SRT-MR-000001.').waitFor();
  await snap(page, 'counter-done');
  const receipt = await openPrinted(page, 'Money receipt');
  await receipt.setViewportSize({ width: 794, height: 520 });
  expect(await receipt.locator('body').innerText()).toContain(goods[2].number);
  await snap(receipt, 'money-receipt');
  await button(page, 'Done').click();

  await visit(page, `bookings/${goods[3].id}`);
  await button(page, 'Deliver at the counter').scrollIntoViewIfNeeded();
  await snap(page, 'counter-booking');
  await button(page, 'Book a return').click();
  await button(page, 'Not collected').click();
  await button(page, 'Go to the form').click();
  await shown(page, 'Return Booking').waitFor();
  await snap(page, 'return-form');
  await button(page, /^Save/).first().click();
  await button(page, `Return of ${goods[3].number}`).scrollIntoViewIfNeeded();
  await snap(page, 'return-booked');
  expect((await read(goods[3])).flag).toBe('returned');
});

test('the office enters a hired truck’s trip days later, and its paper after the end', async () => {
  const { firm, admin, read } = await openYard(stage.server);
  const goods = await firm.book({ destCity: 'Indore' });
  const trip = await planTrip(firm, [goods], HIRED);
  const page = await stage.signIn(admin.email);
  const enter = async (days, time) => {
    await button(page, /^When/).click();
    await field(page, 'Date').fill(formatDay(indianDay(daysAgo(days))));
    await field(page, 'Time').fill(time);
  };
  await visit(page, `trips/${trip.id}`);
  await button(page, 'Start Trip').click();
  await enter(3, '9 pm');
  await snap(page, 'office-start');
  await answer(page, /left\?/, 'Yes, it has left');
  await button(page, 'Mark Arrived').click();
  await enter(4, '10:30');
  await button(page, /^Indore ·/).click();
  await page.getByText(/That is before the step/).waitFor();
  await snap(page, 'office-backwards');
  await field(page, 'Date').fill(formatDay(indianDay(daysAgo(2))));
  await answer(page, 'Arrived at', /^Indore ·/);
  await admin.send(tripCalls.end, on(trip, { reason: 'Paper to follow' }));

  await visit(page, `deliver/${goods.id}`);
  await field(page, 'Received by').fill('Gate clerk');
  await enter(2, '12:00');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({
    name: 'paper.jpg',
    mimeType: 'image/jpeg',
    buffer: PHOTO,
  });
  await button(page, 'Retake').waitFor();
  await snap(page, 'office-paper');
  await saveProof(page);
  await expect
    .poll(() => read(goods))
    .toMatchObject({
      deliveredAt: `${indianDay(daysAgo(2))}T06:30:00.000Z`,
      lastCity: 'Indore',
    });
});

test('a driver is warned of goods withdrawn under his hand, and the office moves the rest in one step', async () => {
  const { firm, admin, driver, near, far, trip, read } = await openYard(
    stage.server,
    TO_PAY
  );
  const rest = [
    await firm.book(),
    await firm.book({ packages: near.packages.map((line) => ({ ...line, count: 1 })) }),
  ];
  await admin.send(tripCalls.update, { params: trip, body: { capacityKg: null } });
  await admin.send(
    tripCalls.load,
    on(trip, { consignmentIds: rest.map(({ id }) => id) })
  );
  await startTrip(driver, trip);
  await deliver(driver, far, { collectedPaise: 600_00 });
  const phone = await stage.signIn(driver.email, DRIVERS_PHONE);
  await visit(phone, `deliver/${near.id}?tripId=${trip.id}`);
  await field(phone, 'Received by').fill('Sunil');
  await admin.send(
    tripCalls.flag,
    on(near, { flag: 'withdrawn', reason: 'Order cancelled' })
  );
  await phone.getByText('Keep it aboard until').waitFor();
  await snap(phone, 'deliver-withdrawn');

  const page = await stage.signIn(admin.email);
  const relief = await planTrip(firm, [await firm.book()], {
    ...HIRED,
    vehicleNo: 'MH14XY9',
  });
  await visit(page, `trips/${trip.id}`);
  await button(page, 'More for this trip').waitFor();
  await snap(page, 'trip-attention');
  await button(page, 'More for this trip').click();
  await button(page, 'Move everything to another trip').click();
  await button(page, 'New Trip').click();
  await page.getByText(new RegExp(`^${rest[1].number} · `)).waitFor();
  await snap(page, 'move-to-new-trip');
  await button(page, 'Back').click();
  await button(page, 'More for this trip').click();
  await button(page, 'Move everything to another trip').click();
  await page.getByText(/^MH14XY9/).click();
  await shown(page, '2 consignments are on MH14XY9').waitFor();
  expect((await read(rest[1])).tripId).toBe(relief.id);
});
