import { readFile } from 'node:fs/promises';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import {
  addPartner,
  bookWithPartner,
  sendPartnerEvent,
} from '../server/src/testing/partner';
import { drawPicture, PHOTO } from '../server/src/testing/pictures';
import { deliver, on, planTrip, startTrip } from '../server/src/testing/trips';
import { numbersNeedingTrip, openYard } from '../server/src/testing/yard';
import { button, field, shown } from './support/counter';
import { savedForOffline } from './support/offline';
import { answer, DRIVERS_PHONE, fillProof, saveProof, sign } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const { server } = stage;
const SOON = { timeout: 30_000 };

const openOwnTrip = (page: Page) => button(page, /Open trip/).click();

async function arriveAt(page: Page, town: string): Promise<void> {
  await button(page, 'Mark Arrived').click();
  await answer(page, 'Arrived at', new RegExp(`^${town}`));
}

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'paper.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 8: a driver delivers with name, photo and signature, and the office downloads the POD', async () => {
  const { admin, driver, near, read } = await openYard(server);
  const phone = await stage.signIn(driver.email, DRIVERS_PHONE);
  await openOwnTrip(phone);
  await button(phone, 'Start Trip').waitFor();
  await snap(phone, 'drive-planned');
  await button(phone, 'Start Trip').click();
  await button(phone, 'Mark Arrived').waitFor();
  await snap(phone, 'drive-running');
  await arriveAt(phone, 'Lonavla');
  await button(phone, 'Deliver').click();
  await button(phone, 'Save delivery').click();
  await shown(phone, 'Enter the receiver’s name').waitFor();
  await shown(phone, 'Add a photo · Ask the receiver to sign').waitFor();
  await snap(phone, 'deliver-errors');
  await button(phone, 'Take photo').click();
  await button(phone, 'Capture').click({ trial: true });
  await snap(phone, 'deliver-camera');
  await answer(phone, 'Photo', 'Close');
  await fillProof(phone, 'सुनील नाईक');
  await snap(phone, 'deliver-filled');
  await field(phone, 'Packages damaged').fill('1');
  await saveProof(phone);
  await expect.poll(async () => (await read(near)).status, SOON).toBe('delivered');
  await snap(phone, 'drive-one-delivered');
  await button(phone, 'Back').click();
  await shown(phone, '1 of 2 delivered').waitFor();
  await snap(phone, 'trips-driver-running');

  const [pod] = (await admin.send(podCalls.list, { params: near })).items;
  expect(pod).toMatchObject({ receiverName: 'सुनील नाईक', damagedCount: 1, city: 'Pune' });
  const levels = async (part: 'photo' | 'signature') => {
    const bytes = await admin.send(podCalls.file, {
      params: { id: pod?.id ?? '', part },
    });
    return (await sharp(bytes as Buffer).stats()).channels;
  };
  // Chromium's stand-in camera shows a green field.
  expect((await levels('photo'))[1]?.mean).toBeGreaterThan(100);
  const [ink] = await levels('signature');
  expect(ink?.min).toBeLessThan(60);
  expect(ink?.mean).toBeGreaterThan(220);

  const office = await stage.signIn(admin.email);
  await office.goto(`/app/bookings/${near.id}`);
  const download = office.waitForEvent('download');
  await button(office, 'Download POD').click();
  expect((await download).suggestedFilename()).toBe(`POD-${near.number}.pdf`);
  expect(await readFile(await (await download).path())).toEqual(
    await admin.send(podCalls.pdf, { params: near })
  );
  await office.waitForFunction(
    'document.querySelector("img[alt=\'Photo at delivery\']")?.naturalWidth > 0'
  );
  await snap(office, 'booking-pod');
});

test('the address of a saved delivery does not open an empty form again', async () => {
  const { driver, trip, near } = await openYard(server);
  await startTrip(driver, trip);
  const phone = await stage.signIn(driver.email, DRIVERS_PHONE);
  await openOwnTrip(phone);
  await button(phone, `Deliver ${near.number}`).click();
  await fillProof(phone);
  const address = phone.url();
  await saveProof(phone);

  await phone.goto(address);
  await shown(phone, 'Already delivered').waitFor();
  expect(await button(phone, 'Save delivery').count()).toBe(0);
  await button(phone, 'Open the trip').click();
  await shown(phone, '1 of 2 delivered').waitFor();
});

test('a whole trip is driven with no signal from a cold start, though the office gave it away', async () => {
  const { firm, admin, driver, trip, near, far, read, readTrip } = await openYard(
    server,
    { freightTerms: 'to_pay' }
  );
  const phone = await stage.signIn(driver.email, {
    ...DRIVERS_PHONE,
    viewport: { width: 360, height: 640 },
  });
  await shown(phone, 'Next: Start Trip').waitFor();
  await savedForOffline(phone, '/trips', '/trips/:id');
  await phone.evaluate(
    `localStorage.appearance = '{"state":{"appearance":"light"},"version":0}'`
  );
  await phone.context().setOffline(true);
  const relief = await firm.hire('driver', { name: 'Suresh More' });
  await admin.send(tripCalls.update, on(trip, { driverMemberId: relief.member.id }));

  await phone.reload();
  await openOwnTrip(phone);
  await button(phone, 'Start Trip').click();
  await arriveAt(phone, 'Lonavla');
  await button(phone, 'Could not deliver').click();
  await button(phone, 'Premises closed').click();
  await snap(phone, 'drive-attempt');
  await answer(phone, 'Could not deliver', 'Save attempt');
  await arriveAt(phone, 'Mumbai');
  await button(phone, 'Deliver').click();
  await shown(phone, '₹1,050.00').waitFor();
  await fillProof(phone);
  await button(phone, 'Save delivery').click();
  await shown(phone, 'Say how the freight was paid').waitFor();
  await phone.getByRole('radio', { name: 'Cash' }).click();
  await snap(phone, 'deliver-to-pay');
  await saveProof(phone);

  // The address follows the screen a moment later.
  await phone.waitForURL((url) => url.pathname.endsWith(`/trips/${trip.id}`));
  await phone.reload();
  await shown(phone, '1 of 2 delivered').waitFor();
  await shown(phone, 'Collected ₹1,050.00').waitFor();
  await snap(phone, 'drive-offline');
  await button(phone, 'End Trip').click();
  await button(phone, 'Could not be delivered').click();
  await answer(phone, 'End with goods aboard', 'End Trip');
  await shown(phone, /^Completed$/).waitFor();
  await shown(phone, 'Proof saved on this device').waitFor();
  expect((await readTrip()).status).toBe('planned');

  await phone.context().setOffline(false);
  await expect.poll(async () => (await readTrip()).heldSteps.length, SOON).toBe(6);
  await shown(phone, 'Reassigned').waitFor();
  await shown(phone, 'Sent to the office').waitFor();
  await snap(phone, 'drive-held');
  expect((await read(far)).status).toBe('assigned');

  const desk = await stage.signIn(admin.email);
  await desk.goto(`/app/trips/${trip.id}`);
  await button(desk, 'See POD').waitFor();
  await snap(desk, 'held-steps');
  await button(desk, 'See POD').scrollIntoViewIfNeeded();
  await snap(desk, 'held-proof');
  const waiting = desk.getByRole('button', { name: /^Accept ./ });
  for (let left = 6; left > 0; left--) {
    await waiting.first().click();
    await answer(desk, 'Accept this step?', 'Accept');
    await expect.poll(() => waiting.count(), SOON).toBe(left - 1);
  }
  await snap(desk, 'held-accepted');
  await shown(phone, /^Completed$/).waitFor();
  expect(await readTrip()).toMatchObject({
    status: 'completed',
    driverName: 'Ravi Pawar',
    needsAttention: true,
  });
  expect((await read(far)).status).toBe('delivered');
  expect((await read(near)).status).toBe('arrived');
  expect(await numbersNeedingTrip(firm)).toEqual([near.number]);
  expect(await admin.send(billingCalls.ofConsignment, { params: far })).toMatchObject({
    receivedPaise: 105_000,
  });
  await snap(phone, 'drive-ended');
});

test('with no signal, a second trip cannot be started while the first runs', async () => {
  const { firm, driver, trip } = await openYard(server);
  await planTrip(firm, [await firm.book()], {
    vehicleNo: 'MH14CD5678',
    driverMemberId: driver.member.id,
  });
  await startTrip(driver, trip);
  const phone = await stage.signIn(driver.email, DRIVERS_PHONE);
  await button(phone, /^MH14CD5678/).click();
  await button(phone, 'Start Trip').waitFor();
  await phone.context().setOffline(true);
  await button(phone, 'Start Trip').click();
  await shown(phone, 'End your trip on MH12AB1234 first.').waitFor();
  expect(await button(phone, 'Mark Arrived').count()).toBe(0);
});

test('a driver who is looking at a trip sees it go to someone else', async () => {
  const { admin, driver, trip } = await openYard(server);
  const phone = await stage.signIn(driver.email);
  await openOwnTrip(phone);
  await button(phone, 'Start Trip').waitFor();
  await admin.send(tripCalls.update, on(trip, { driverMemberId: admin.member.id }));
  await shown(phone, 'This trip is not yours').waitFor();
  expect(await button(phone, 'Start Trip').count()).toBe(0);
});

test('a driver replaced on the road keeps sight of what he did, and the office sees both', async () => {
  const { firm, admin, driver, trip, near, far } = await openYard(server);
  await startTrip(driver, trip, { at: new Date(Date.now() - 3_600_000).toISOString() });
  await deliver(driver, near, { collectedPaise: 50_000 });
  const relief = await firm.hire('driver', { name: 'Suresh More' });
  await admin.send(tripCalls.update, on(trip, { driverMemberId: relief.member.id }));
  await deliver(driver, far, { collectedPaise: 70_000 });

  const desk = await stage.signIn(admin.email);
  await desk.goto(`/app/trips/${trip.id}`);
  await shown(desk, /^Ravi Pawar had it until/).waitFor();
  await button(desk, 'Reject Delivery').click();
  await snap(desk, 'held-reject');
  await answer(desk, 'Reject this step?', 'Reject');
  await shown(desk, /^Rejected$/).waitFor();
  await snap(desk, 'held-rejected');
  await desk.goto(`/app/bookings/${near.id}`);
  await shown(desk, /\(driver\) · entered/).scrollIntoViewIfNeeded();
  await snap(desk, 'timeline-entered');

  const phone = await stage.signIn(driver.email);
  await button(phone, /^MH12AB1234/).click();
  await shown(phone, /^Given to another driver/).waitFor();
  await shown(phone, 'Collected ₹500.00').waitFor();
  await shown(phone, /^Rejected$/).waitFor();
  await snap(phone, 'drive-replaced');
  expect(await button(phone, /Deliver|Mark Arrived|End Trip/).count()).toBe(0);
});

test('with the camera refused, a driver can still deliver with a photo from the device', async () => {
  const { driver, trip, far, read } = await openYard(server);
  await startTrip(driver, trip);
  const phone = await stage.signIn(driver.email, { permissions: [] });
  await openOwnTrip(phone);
  await button(phone, `Deliver ${far.number}`).click();
  await field(phone, 'Received by').fill('Sunil Naik');
  await button(phone, 'Take photo').click();
  await shown(phone, 'The camera is not allowed').waitFor();
  await snap(phone, 'deliver-no-camera');
  await chooseFile(phone, PHOTO);
  await button(phone, 'Retake').waitFor();
  await sign(phone);
  await button(phone, 'Clear signature').click();
  await button(phone, 'Save delivery').click();
  await shown(phone, 'Ask the receiver to sign').waitFor();
  await sign(phone);
  await saveProof(phone);
  await expect.poll(async () => (await read(far)).status, SOON).toBe('delivered');
});

test('after a partner’s delivered, staff attach the signed paper, shrunk on the device', async () => {
  const firm = await Firm.open(server);
  const partner = await addPartner(firm);
  const goods = { id: await bookWithPartner(firm, partner.id, 'D1') };
  await sendPartnerEvent(firm, partner, { docket: 'D1' });
  const page = await stage.signIn(firm.admin.email, {
    viewport: { width: 1280, height: 800 },
  });
  await page.goto(`/app/bookings/${goods.id}`);
  await button(page, 'Attach POD').click();
  await field(page, 'Received by').fill('Sunil Naik');
  await chooseFile(page, Buffer.from('not a picture'));
  await shown(page, 'paper.jpg is not a picture').waitFor();
  const scan = await drawPicture(300, 400, (x, y) => [x, y % 255, 200])
    .resize(3000)
    .jpeg({ quality: 100 })
    .toBuffer();
  await chooseFile(page, scan);
  await button(page, 'Retake').waitFor();
  await snap(page, 'deliver-paper');
  const upload = page.waitForRequest(/\/pod$/);
  await saveProof(page);
  await button(page, 'Download POD').waitFor();
  expect(Number(await (await upload).headerValue('content-length'))).toBeLessThan(
    scan.length / 4
  );
  expect((await firm.admin.send(podCalls.list, { params: goods })).items).toMatchObject([
    { signaturePath: null },
  ]);
});

test('a proof that the server refuses stays on the device, and is put right', async () => {
  const { firm, admin } = await openYard(server);
  const goods = { id: await bookWithPartner(firm, (await addPartner(firm)).id, 'D1') };
  const page = await stage.signIn(admin.email);
  await page.goto(`/app/bookings/${goods.id}`);
  await button(page, 'Deliver').click();
  await field(page, 'Received by').fill('Sunil Naik');
  await chooseFile(page, PHOTO);
  await button(page, 'Retake').waitFor();
  await admin.send(tripCalls.flag, on(goods, { flag: 'returned', reason: 'Refused' }));
  await page.getByText(/^Do not deliver/).waitFor();
  await button(page, 'Save delivery').click();
  await answer(page, 'Deliver it anyway?', 'Yes, that is right');
  await shown(page, 'The proof was not accepted').waitFor();
  await snap(page, 'booking-proof-refused');

  await admin.send(tripCalls.flag, on(goods, { flag: null, reason: 'A mistake' }));
  await button(page, 'Review').last().click();
  await button(page, /^Fix/).click();
  expect(await field(page, 'Received by').inputValue()).toBe('Sunil Naik');
  await field(page, 'Received by').fill('Sunil P Naik');
  await saveProof(page);
  await expect
    .poll(async () => (await admin.send(podCalls.list, { params: goods })).items, SOON)
    .toMatchObject([{ receiverName: 'Sunil P Naik' }]);
});
