import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { endTrip, planTrip, startTrip } from '../server/src/testing/trips';
import { numbersNeedingTrip, openYard } from '../server/src/testing/yard';
import { openAt } from './support/accounts';
import { button, field, openPrinted, pick, shown } from './support/counter';
import { answer } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const { server } = stage;

const alert = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text }).waitFor();
const tick = (page: Page, number: string) =>
  page.getByRole('checkbox', { name: number }).click();

test('acceptance 4: an FTL booking goes on a trip, and its driver gets a push', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const load = await firm.book({ type: 'ftl' });
  const phone = await stage.signIn(driver.email, { permissions: ['notifications'] });
  await phone.addInitScript(`
    window.raised = [];
    window.Notification = class { static permission = 'granted'; constructor(title) { raised.push(title); } };`);
  const registered = phone.waitForResponse(/notifications\/device/);
  await phone.reload();
  await registered;
  await shown(phone, 'No trips yet').waitFor();
  await snap(phone, 'trips-driver-empty');

  const office = await openAt(stage, firm.admin.email, `bookings/${load.id}`);
  await button(office, 'Assign to Trip').click();
  await button(office, 'Create Trip').click();
  await alert(office, 'Enter the vehicle number');
  await alert(office, 'Choose a driver');
  await snap(office, 'trip-form-errors');
  await field(office, 'Vehicle no.').fill('mh 12-ab 1234');
  await pick(office, 'Driver', 'Ravi Pawar');
  await button(office, 'Create Trip').click();
  await office.getByRole('heading', { name: 'MH12AB1234' }).waitFor();
  await snap(office, 'trip-planned-ftl');
  await button(office, 'Back').click();
  await button(office, /^Move to another trip/).waitFor();
  await shown(office, /^Assigned$/).waitFor();
  await snap(office, 'booking-assigned');

  await expect
    .poll(() => phone.evaluate('raised'), { timeout: 20_000 })
    .toEqual(['New trip on MH12AB1234']);
  await shown(phone, 'You drive next').waitFor();
  await snap(phone, 'trips-driver-next');
});

test('acceptance 5: a second FTL consignment is refused with a message', async () => {
  const firm = await Firm.open(server);
  const [first, second] = [
    await firm.book({ type: 'ftl' }),
    await firm.book({ type: 'ftl' }),
  ];
  const trip = await planTrip(firm, [first]);
  const page = await openAt(stage, firm.admin.email, `trips/${trip.id}`);
  await button(page, 'Add consignments').click();
  await tick(page, second.number);
  await alert(page, 'An FTL trip holds one consignment');
  await snap(page, 'trip-second-ftl');
  expect(await button(page, 'Add').isDisabled()).toBe(true);
  expect(await numbersNeedingTrip(firm)).toEqual([second.number]);
});

test('parcels are loaded on a hired truck up to its capacity, and its manifest prints', async () => {
  const firm = await Firm.open(server);
  const hostile = await firm.addParty({
    name: '<img src=x> श्री गणेश ट्रेडर्स and Sons Wholesale Hardware Private Limited',
  });
  await firm.book({
    consigneeId: hostile.id,
    freightTerms: 'to_pay',
    freightPaise: 1_234_567_800,
    ewayBillNo: '123456789012',
  });
  await firm.book();
  const [fits, tooMuch] = [
    await firm.book({ destCity: 'Lonavla' }),
    await firm.book({ destCity: 'Thane' }),
  ];
  const page = await openAt(stage, firm.admin.email, 'trips');
  await shown(page, 'No trips yet').waitFor();
  await snap(page, 'trips-empty');
  await button(page, 'New Trip').first().click();
  await field(page, 'Vehicle no.').fill('PB10XY9');
  await field(page, 'Capacity').fill('100');
  await page.getByRole('switch', { name: 'Hired truck' }).click();
  await field(page, 'Driver’s name').fill('Baldev Singh');
  await field(page, 'Driver’s phone').fill('98140 12345');
  await button(page, 'Create Trip').click();
  await alert(page, 'Add a consignment');
  await button(page, 'Add consignments').click();
  await tick(page, fits.number);
  await button(page, '+ 2 to Mumbai').click();
  await tick(page, tooMuch.number);
  await alert(page, '20 kg over');
  await snap(page, 'trip-load-sheet');
  await answer(page, 'Add consignments', 'Add 3 consignments');
  await snap(page, 'trip-form');
  await button(page, 'Create Trip').click();
  await button(page, 'Call Baldev Singh').waitFor();
  await snap(page, 'trip-planned');
  expect(await numbersNeedingTrip(firm)).toEqual([tooMuch.number]);

  const manifest = await openPrinted(page, 'Print manifest');
  await manifest.setViewportSize({ width: 794, height: 700 });
  const text = await manifest.locator('body').innerText();
  for (const fact of [
    hostile.name,
    'Baldev Singh',
    'Mumbai · 2 consignments',
    '₹1,29,62,962',
    '90 kg',
  ]) {
    expect(text).toContain(fact);
  }
  await snap(manifest, 'manifest');
});

test('before departure the office changes the driver, moves one parcel and holds another', async () => {
  const { firm, trip, near, far, read, readTrip } = await openYard(server);
  await firm.hire('driver', { name: 'Suresh More' });
  const other = await planTrip(firm, [await firm.book()], { vehicleNo: 'MH14CD5678' });
  const page = await openAt(stage, firm.admin.email, `trips/${trip.id}`);
  await button(page, 'More for this trip').click();
  await answer(page, 'MH12AB1234', 'Change vehicle or driver');
  await pick(page, 'Driver', 'Suresh More');
  await snap(page, 'trip-crew-sheet');
  await answer(page, 'Vehicle and driver', 'Save');

  await button(page, `More for ${near.number}`).click();
  await snap(page, 'trip-leg-menu');
  await answer(page, near.number, 'Move to another trip');
  await snap(page, 'trip-move-sheet');
  await answer(page, 'Move to another trip', /^MH14CD5678/);
  await shown(page, 'Moved to MH14CD5678').waitFor();
  await button(page, `More for ${far.number}`).click();
  await answer(page, far.number, 'Hold off this trip');
  await button(page, 'No room').click();
  await answer(page, 'Hold off this trip', 'Hold');
  await snap(page, 'trip-emptied');

  await expect.poll(() => numbersNeedingTrip(firm)).toEqual([far.number]);
  expect((await read(near)).tripId).toBe(other.id);
  expect((await readTrip()).driverName).toBe('Suresh More');
});

test('goods are marked as returned from their booking, and put back', async () => {
  const { firm, driver, trip, far, read } = await openYard(server);
  await startTrip(driver, trip);
  const page = await openAt(stage, firm.admin.email, `bookings/${far.id}`);
  await button(page, /^Withdraw or return/).waitFor();
  await snap(page, 'booking-in-transit');
  await button(page, /^Withdraw or return/).click();
  await answer(page, far.number, 'Returned undelivered');
  await button(page, 'Consignee refused').click();
  await answer(page, 'Mark as returned', 'Mark as returned');
  expect(await read(far)).toMatchObject({
    flag: 'returned',
    flagReason: 'Consignee refused',
  });
  await button(page, /^Put back in service/).click();
  await button(page, 'Marked by mistake').click();
  await answer(page, 'Put back in service', 'Put back');
  await button(page, 'Move to another trip').waitFor();
});

test('staff find the trip that needs attention, and mark it as seen', async () => {
  const { firm, admin, driver, trip, near, far, readTrip } = await openYard(server);
  await planTrip(firm, [await firm.book({ type: 'ftl' })], {
    vehicleNo: 'MH14CD5678',
    driverMemberId: driver.member.id,
  });
  const late = await firm.book();
  await admin.send(tripCalls.load, { params: trip, body: { consignmentIds: [late.id] } });
  await startTrip(driver, trip, { consignmentIds: [near.id, far.id] });
  const page = await openAt(stage, admin.email, 'trips');
  await button(page, /^MH14CD5678/).waitFor();
  await snap(page, 'trips-list');
  await button(page, 'Filter').click();
  await page.getByRole('switch', { name: 'Needs attention' }).click();
  await snap(page, 'trips-filter');
  await answer(page, 'Filter trips', 'Show trips');
  await button(page, /^MH14CD5678/).waitFor({ state: 'hidden' });
  await button(page, /^MH12AB1234/).click();
  await alert(page, late.number);
  await snap(page, 'trip-alert');
  await button(page, 'Seen').click();
  await expect.poll(async () => (await readTrip()).needsAttention).toBe(false);
});

test('planning for a truck that is still out is allowed, with a warning until it is back', async () => {
  const { firm, driver, trip } = await openYard(server);
  await startTrip(driver, trip);
  const page = await openAt(
    stage,
    firm.admin.email,
    `bookings/${(await firm.book()).id}`
  );
  await button(page, 'Assign to Trip').click();
  await button(page, /^New trip/i)
    .or(field(page, 'Vehicle no.'))
    .first()
    .click();
  await field(page, 'Vehicle no.').fill('mh 12-ab 1234');
  await pick(page, 'Driver', 'Ravi Pawar');
  const warning = shown(page, 'MH12AB1234 is still on the road');
  await warning.waitFor();
  await snap(page, 'trip-form-vehicle-out');
  await button(page, 'Create Trip').click();
  await page.getByRole('heading', { name: 'MH12AB1234' }).waitFor();
  await warning.waitFor();
  await snap(page, 'trip-vehicle-out');
  await endTrip(driver, trip, { reason: 'Breakdown' });
  await warning.waitFor({ state: 'hidden' });
});
