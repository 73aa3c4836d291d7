import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Page } from 'playwright-core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { PHOTO } from '../server/src/testing/pictures';
import { planTrip } from '../server/src/testing/trips';
import { openAt } from './support/accounts';
import { button, buttonWith, field, openPrinted, shown } from './support/counter';
import { openStage, snap } from './support/stage';

const folder = mkdtempSync(join(tmpdir(), 'lorrybook-camera-'));
const cameraFile = join(folder, 'label.mjpeg');
afterAll(() => rmSync(folder, { recursive: true }));

const stage = await openStage([`--use-file-for-fake-video-capture=${cameraFile}`]);
let firm: Firm;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(stage.server);
});

const line = (count, weightKg, description, declaredValuePaise = 0) => ({
  id: randomUUID(),
  count,
  weightKg,
  description,
  declaredValuePaise,
});

const openBooking = ({ id }, options = {}) =>
  openAt(stage, firm.admin.email, `bookings/${id}`, options);

async function pageCount(sheet: Page, name: string) {
  const path = process.env.SCREENSHOTS && join(process.env.SCREENSHOTS, `${name}.pdf`);
  const pdf = await sheet.pdf({ preferCSSPageSize: true, path });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Holds the booking's first printed label in front of the browser's camera. */
async function showToCamera(page: Page) {
  const sheet = await openPrinted(page, 'Labels');
  await sheet.setViewportSize({ width: 400, height: 300 });
  await sheet.screenshot({ path: cameraFile, type: 'jpeg' });
  await sheet.close();
}

test('each package gets a label of its own, and the receipt comes in three copies', async () => {
  const page = await openBooking(
    await firm.book({
      packages: [line(2, 10, 'Cartons'), line(1, 45.5, 'Drum', 1_200_000)],
      loadingPaise: 5_000,
    })
  );
  const labels = await openPrinted(page, 'Labels');
  const texts = await labels.locator('.label').allInnerTexts();
  expect(texts[1]).toMatch(
    /PUN-26-000001\s+2 of 3.*Mumbai.*Konkan Hardware.*10 kg · Cartons/s
  );
  expect(texts[2]).toMatch(/3 of 3.*45.5 kg · Drum/s);
  expect(await pageCount(labels, 'labels')).toBe(3);

  const receipt = await openPrinted(page, 'Lorry receipt');
  const copy = (name) =>
    receipt.getByRole('region', { name: `${name} copy` }).innerText();
  expect(await copy('Consignor')).toMatch(
    /GST 5%\s+₹52.50\s+Total\s+₹1,102.50\s+Left to collect\s+₹1,102.50/
  );
  expect(await copy('Consignee')).toContain('65.5 kg');
  expect(await copy('Driver')).toContain('Nothing to collect on delivery');
  expect(await copy('Driver')).not.toMatch(/₹1,(000|102)/);
  expect(await pageCount(receipt, 'lorry-receipt')).toBe(1);
});

test('a bilty with the logo, the terms and every optional field', async () => {
  const settings = await openAt(stage, firm.admin.email, 'settings');
  await buttonWith(settings, 'Logo and terms').click();
  const chooser = settings.waitForEvent('filechooser');
  await button(settings, 'Choose a logo').click();
  await (await chooser).setFiles({
    name: 'logo.jpg',
    mimeType: 'image/jpeg',
    buffer: PHOTO,
  });
  await button(settings, 'Remove logo').waitFor();
  await field(settings, 'Terms').fill(
    'Not liable for leakage or breakage. Demurrage after 7 days. Subject to Pune jurisdiction.'
  );
  await snap(settings, 'receipt-settings');
  await button(settings, 'Save').click();
  await settings.getByRole('dialog').waitFor({ state: 'hidden' });

  const depot = {
    id: randomUUID(),
    name: 'Bhiwandi',
    code: 'BHI',
    address: 'Gala 4, Arihant Compound',
    phone: '9822012345',
  };
  await firm.admin.send(branchCalls.create, { body: depot });
  const page = await openBooking(
    await firm.book({
      destBranchId: depot.id,
      freightTerms: 'to_pay',
      packages: [{ ...line(7, null, 'Cotton cloth', 4_000_000), totalWeightKg: 185 }],
      chargedWeightKg: 190,
      rateBasis: 'per_kg',
      ratePaise: 852,
      freightPaise: 161_880,
      loadingPaise: 7000,
      hamaliPaise: 7000,
      otherPaise: 21_000,
      biltyChargePaise: 2000,
      doorDeliveryPaise: 15_000,
      riskChargePaise: 4000,
      deliveryMode: 'door',
      risk: 'carrier',
      partyInvoiceNo: 'GST/0881',
      privateMark: 'KH/7',
      packing: 'Bales',
    })
  );
  const receipt = await openPrinted(page, 'Lorry receipt');
  const copy = receipt.getByRole('region', { name: 'Consignee copy' });
  expect(await copy.innerText()).toMatch(
    /Arihant.*185 kg.*190 kg · Door delivery · Carrier’s risk.*GST\/0881.*₹8.52 per kg.*Hamali.*Left to collect\s+₹1,994.00.*jurisdiction/s
  );
  expect(await copy.locator('img').evaluate((logo) => logo.naturalWidth)).toBe(240);
  expect(await pageCount(receipt, 'lorry-receipt-full')).toBe(1);
});

test('long, awkward and Indian-script names stay text, and a label stays on its page', async () => {
  const name =
    'श्री गणेश ट्रेडर्स एण्ड जनरल मर्चेंट्स प्राइवेट लिमिटेड <img src=x> =HYPERLINK("x") 100%_\\';
  const address =
    'கடை எண் 14, இரண்டாவது மாடி, அண்ணா சாலை, Opposite the Old Agricultural Produce Market Committee Yard, '.repeat(
      3
    );
  const consignee = await firm.addParty({
    name,
    address,
    city: 'Thiruvananthapuram',
    gstin: '29ZZZCK3003C1ZE',
  });
  const consignor = await firm.addParty({
    name: 'Maharashtra State Co-operative Agricultural Marketing Federation Limited',
  });
  await firm.admin.send(companyCalls.update, {
    body: {
      phone: '9822012345',
      customFields: [{ key: 'po', label: 'Customer’s purchase order', type: 'text' }],
    },
  });
  const page = await openBooking(
    await firm.book({
      consignorId: consignor.id,
      consigneeId: consignee.id,
      destCity: 'Thiruvananthapuram',
      destStateCode: '32',
      freightTerms: 'to_pay',
      freightPaise: 1_234_567_850,
      otherPaise: 250_000,
      advance: { amountPaise: 500_000_000, method: 'bank' },
      packages: [
        line(25_000, 0.5, 'સુતરાઉ કાપડ, '.repeat(12), 9_900_000_000),
        line(3, 10, 'Spares'),
      ],
      ewayBillNo: '181234567890',
      ewayBillExpiry: '2027-01-14',
      custom: { po: 'PO/2026-27/88812' },
      remark: 'Unload only after 9 pm.\nGate 4.',
    }),
    { viewport: { width: 360, height: 2400 } }
  );
  await button(page, 'Labels').waitFor();
  await snap(page, 'detail-long');
  await button(page, 'Labels').click();
  await field(page, 'To package').fill('5000');
  await button(page, 'Print labels').click();
  await shown(page, 'Print at most 200 at a time').waitFor();
  await field(page, 'From package').fill('24999');
  await field(page, 'To package').fill('25002');
  const labels = await openPrinted(page, 'Print labels');
  expect(await labels.locator('.label').last().innerText()).toMatch(
    /25002 of 25003.*Spares/s
  );
  expect(await pageCount(labels, 'labels-long')).toBe(4);

  const receipt = await openPrinted(page, 'Lorry receipt');
  const driverCopy = await receipt
    .getByRole('region', { name: 'Driver copy' })
    .innerText();
  expect(driverCopy).toContain(name);
  expect(driverCopy).toMatch(/Collect on delivery\s+₹79,65,587.00/);
  expect(await pageCount(receipt, 'lorry-receipt-long')).toBeLessThanOrEqual(3);
});

test('the tracking link is shared with the number and the transporter’s name', async () => {
  const booking = await firm.book();
  const page = await openBooking(booking, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Share tracking link').click();
  await shown(page, 'Copied').waitFor();
  const text: string = await page.evaluate('navigator.clipboard.readText()');
  expect(text).toBe(
    `Track PUN-26-000001 to Mumbai with Sahyadri Roadlines: ${stage.server.url}/t/${booking.id}`
  );
});

test('the camera reads a printed label and opens its booking, with no call to another host', async () => {
  await firm.book();
  const page = await openBooking(await firm.book(), { permissions: ['camera'] });
  await showToCamera(page);
  const hosts = new Set<string>();
  page.context().on('request', (request) => hosts.add(new URL(request.url()).origin));
  await page.goto('/app/bookings');
  await button(page, 'Scan a label').click();
  await page.getByRole('heading', { name: 'PUN-26-000002' }).waitFor();
  expect([...hosts]).toEqual([stage.server.url]);
});

test('scanning loads a trip label after label, and says why one cannot go', async () => {
  const [aboard, byCamera, byScanner, cancelled] = [
    await firm.book(),
    await firm.book(),
    await firm.book(),
    await firm.book(),
  ];
  await firm.admin.send(bookingCalls.changeStatus, {
    params: { id: cancelled.id },
    body: { id: randomUUID(), status: 'cancelled' },
  });
  const stranger = await (await Firm.open(stage.server)).book();
  const trip = await planTrip(firm, [aboard]);
  const page = await openBooking(byCamera, { permissions: ['camera'] });
  await showToCamera(page);
  await page.goto(`/app/scan?tripId=${trip.id}`);
  await shown(page, 'PUN-26-000002 added').waitFor();
  await snap(page, 'scan-trip');

  await page.context().clearPermissions();
  await page.reload();
  await field(page, 'Consignment number').waitFor();
  const scanner = async (text, answer) => {
    await page.keyboard.type(`${text}\n`);
    await shown(page, answer).waitFor();
  };
  await scanner(`${stage.server.url}/t/${byScanner.id}`, 'PUN-26-000003 added');
  await scanner('pun-26-1', 'PUN-26-000001 is already on this trip');
  await scanner('pun 26 4', /PUN-26-000004 is cancelled/);
  await scanner('pun-26-99', 'No booking has the number or mark PUN-26-000099.');
  await scanner(`${stage.server.url}/t/${stranger.id}`, /another company’s/);
  await scanner('8901030865278', /No booking has the number or mark 8901030865278/);
  const { consignments } = await firm.admin.send(tripCalls.read, {
    params: { id: trip.id },
  });
  expect(consignments.map(({ number }) => number).sort()).toEqual(
    [aboard, byCamera, byScanner].map(({ number }) => number)
  );
});

test('with the camera refused, a typed number still opens its booking', async () => {
  await firm.book();
  const page = await stage.signIn(firm.admin.email, { permissions: [] });
  await button(page, 'Scan a label').click();
  await shown(page, /camera is (not allowed|available)/).waitFor();
  await field(page, 'Consignment number').fill('pun-26-1');
  await snap(page, 'scan-refused');
  await button(page, 'Open booking').click();
  await page.getByRole('heading', { name: 'PUN-26-000001' }).waitFor();
});
