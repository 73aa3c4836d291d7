import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import {
  button,
  field,
  fillParcel,
  openNewBooking,
  pick,
  printed,
  shown,
} from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let firm: Firm;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(stage.server);
});

const bookings = async () =>
  (await firm.admin.send(bookingCalls.list, { query: {} })).items;
const save = async (page, number = 'PUN-26-000001') => {
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: number }).waitFor();
  return firm.admin.send(bookingCalls.read, { params: { id: (await bookings())[0].id } });
};
const totals = (page) => page.getByRole('group', { name: 'Totals' }).innerText();

test('acceptance 2: a parcel of 3 × 10 kg is booked as PUN-26-000001, with its QR label', async () => {
  const page = await stage.signIn(firm.admin.email);
  await shown(page, 'No bookings yet').waitFor();
  await snap(page, 'bookings-empty');
  await openNewBooking(page);
  await snap(page, 'form-empty');
  await fillParcel(page);
  await field(page, 'Freight').fill('1,000');
  await field(page, 'Loading').fill('50.50');
  await expect
    .poll(() => totals(page))
    .toMatch(/₹1,050.50\s+₹1,103.03 with GST\s+3 packages · 30 kg/);
  await snap(page, 'form-filled');

  expect(await save(page)).toMatchObject({
    status: 'booked',
    destCity: 'Mumbai',
    packageCount: 3,
    weightKg: 30,
    freightPaise: 100_000,
    loadingPaise: 5_050,
  });
  await shown(page, /^Booked$/).waitFor();
  await page.getByRole('img', { name: 'QR label' }).locator('svg').waitFor();
  await snap(page, 'detail-booked');
});

test('acceptance 3: a weight of 0 blocks Save, with the error on the weight field', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await field(page, 'Weight of each').fill('0');
  await button(page, 'Save').click();

  expect(await page.getByRole('alert').innerText()).toBe('Weight must be above 0');
  expect(await field(page, 'Weight of each').getAttribute('aria-invalid')).toBe('true');
  expect(await bookings()).toEqual([]);
  await snap(page, 'form-weight-error');

  await field(page, 'Weight of each').fill('2.5');
  expect((await save(page)).weightKg).toBe(7.5);
});

test('an empty form names all that is missing, and asks before typed text is lost', async () => {
  const page = await stage.signIn(firm.admin.email, {
    viewport: { width: 360, height: 640 },
  });
  await openNewBooking(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => page.getByRole('alert').allInnerTexts())
    .toEqual([
      'Choose the consignor',
      'Choose the consignee',
      'Enter the destination',
      'Enter the weight',
    ]);
  await snap(page, 'form-errors-small');
  await field(page, 'Description').fill('Bearings');
  await button(page, 'Back').click();
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  expect(await field(page, 'Description').inputValue()).toBe('Bearings');
});

test('a repeat customer’s parcel takes at most 10 taps besides typing', async () => {
  await Promise.all(
    Array.from({ length: 30 }, (_, n) => firm.addParty({ name: `Agarwal ${n}` }))
  );
  await firm.book();
  const page = await stage.signIn(firm.admin.email);
  await page.evaluate(
    'window.taps = 0; addEventListener("pointerdown", () => window.taps++, true)'
  );
  await openNewBooking(page);
  for (const [row, party] of [
    ['Consignor', /^Deccan/],
    ['Consignee', /^Konkan/],
  ] as const) {
    await button(page, new RegExp(`^${row}`)).click();
    const options = page
      .getByRole('dialog')
      .getByRole('button')
      .filter({ hasText: ' · ' });
    await expect.poll(() => options.first().innerText()).toMatch(party);
    await snap(page, `picker-${row}`);
    await options.first().click();
  }
  for (const [name, text] of Object.entries({
    Count: '4',
    'Weight of each': '12',
    Description: 'Gears',
    Freight: '900',
  })) {
    await field(page, name).click();
    await page.keyboard.type(text);
  }
  expect(await save(page, 'PUN-26-000002')).toMatchObject({
    weightKg: 48,
    freightPaise: 90_000,
  });
  expect(await page.evaluate('window.taps')).toBeLessThanOrEqual(10);
});

test('package lines are added and removed, and outlast a look at FTL', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  const choose = (name) => page.getByRole('radio', { name }).click();
  await choose('FTL');
  await field(page, 'Capacity').fill('nine');
  await choose('Parcel');
  await fillParcel(page);
  for (const [line, weight] of [
    [2, '0.1'],
    [3, '0.2'],
  ]) {
    await button(page, 'Add a line').click();
    await field(page, `Weight of each, line ${line}`).fill(`${weight}`);
  }
  await expect.poll(() => totals(page)).toContain('5 packages · 30.3 kg');
  await button(page, 'Remove line 2').click();
  await choose('FTL');
  await choose('Parcel');
  await snap(page, 'form-lines');
  expect(await save(page)).toMatchObject({
    capacityT: null,
    packages: [
      { count: 3, weightKg: 10 },
      { count: 1, weightKg: 0.2 },
    ],
  });
});

test('an FTL booking takes a new party, a third-party payer and every rare field', async () => {
  const body = { id: randomUUID(), name: 'Nagpur Hub', code: 'NAG', city: 'Nagpur' };
  await firm.admin.send(branchCalls.create, { body });
  const broker = await firm.addParty({ name: 'Vidarbha Brokers' });
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await page.getByRole('radio', { name: 'FTL' }).click();
  await pick(page, 'Consignor', 'Deccan');
  await button(page, /^Consignee/).click();
  await page.getByRole('searchbox', { name: 'Name or phone' }).fill('श्री गणेश ट्रेडर्स');
  await button(page, 'Add “श्री गणेश ट्रेडर्स”').click();
  await field(page, 'Phone').fill('+91 98220-11223');
  await pick(page, 'City', 'Nashik', 'nash');
  await snap(page, 'party-sheet');
  await button(page, 'Save party').click();
  await button(page, /^Destination\s*Nashik\s*Maharashtra/).waitFor();

  await button(page, 'Save').click();
  await expect
    .poll(() => page.getByRole('alert').allInnerTexts())
    .toEqual(['Enter the vehicle type', 'Enter the capacity']);
  await snap(page, 'form-ftl');
  await button(page, '32 ft container').click();
  await field(page, 'Agreed freight').fill('1,25,000');
  await page.getByRole('radio', { name: 'To Pay' }).click();
  await button(page, /^More details/).click();
  await pick(page, 'Pickup city', 'Use “Chakan MIDC”', 'Chakan MIDC');
  await pick(page, 'Delivery branch', 'Nagpur Hub');
  await pick(page, 'Payer', 'Vidarbha');
  await page.getByLabel('Expected by').fill('2027-01-15');
  await field(page, 'Remark').fill('Call before unloading');
  await snap(page, 'form-more');

  expect(await save(page)).toMatchObject({
    type: 'ftl',
    vehicleType: '32 ft container',
    capacityT: 9,
    packages: [],
    consignee: {
      name: 'श्री गणेश ट्रेडर्स',
      phone: '9822011223',
      city: 'Nashik',
      stateCode: '27',
    },
    payerId: broker.id,
    freightTerms: 'to_pay',
    freightPaise: 12_500_000,
    originCity: 'Chakan MIDC',
    destCity: 'Nashik',
    destBranchId: body.id,
    expectedDate: '2027-01-15',
    remark: 'Call before unloading',
  });
});

test('Paid terms offer the full amount with GST, and it follows the charges until it is typed over', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await field(page, 'Freight').fill('1000');
  await page.getByRole('radio', { name: 'Paid' }).click();
  const received = field(page, 'Received now');
  await expect.poll(() => received.inputValue()).toBe('₹1,050');
  await field(page, 'Loading').fill('3');
  await expect.poll(() => received.inputValue()).toBe('₹1,053');
  await received.fill('500');
  await field(page, 'Loading').fill('');
  await shown(page, '₹550 is left to collect.').waitFor();
  await page.getByRole('radio', { name: 'UPI' }).click();
  await snap(page, 'form-paid');

  const { id } = await save(page);
  expect(
    await firm.admin.send(billingCalls.ofConsignment, { params: { id } })
  ).toMatchObject({
    receipts: [{ amountPaise: 50_000, method: 'upi' }],
  });
  await button(page, 'Lorry receipt').click();
  await expect
    .poll(() => printed(page).textContent())
    .toContain('Left to collect₹550.00');
});

test('Book again keeps the parties, goods and charges, and drops what belonged to that day', async () => {
  const first = await firm.book({
    pickupDate: '2026-12-01',
    ewayBillNo: '181234567890',
    remark: 'Fragile',
    loadingPaise: 5_000,
  });
  const page = await stage.signIn(firm.admin.email);
  await page.goto(`/app/bookings/${first.id}`);
  await button(page, 'Book again').click();
  expect(await save(page, 'PUN-26-000002')).toMatchObject({
    consigneeId: first.consigneeId,
    packages: [{ count: 3, weightKg: 10, description: 'Cartons' }],
    loadingPaise: 5_000,
    pickupDate: '2027-01-06',
    expectedDate: '2027-01-09',
    ewayBillNo: null,
    remark: '',
  });
});

test('a failed edit stays filled with Retry, and a stale one shows what changed and keeps both', async () => {
  const body = firm.bookingBody();
  const { id } = await firm.admin.send(bookingCalls.create, { body });
  const page = await stage.signIn(firm.admin.email);
  await page.goto(`/app/bookings/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Count').fill('5');
  await page.route('**/consignments/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await button(page, 'Retry').waitFor();
  expect(await field(page, 'Count').inputValue()).toBe('5');
  await snap(page, 'form-retry');

  await firm.admin.send(bookingCalls.update, {
    params: { id },
    body: { ...body, freightPaise: 120_000, version: 1 },
  });
  await button(page, 'Retry').click();
  await shown(page, 'Freight: ₹1,000 → ₹1,200').waitFor();
  expect(await field(page, 'Count').inputValue()).toBe('5');
  await snap(page, 'form-stale');
  expect(await save(page)).toMatchObject({
    packageCount: 5,
    freightPaise: 120_000,
    version: 3,
  });
});

test('custom fields show on the form, the detail and the lorry receipt', async () => {
  const customFields = [
    { key: 'po', label: 'PO number', type: 'text' },
    { key: 'pallets', label: 'Pallets', type: 'number' },
    { key: 'gate', label: 'Gate pass date', type: 'date' },
  ] as const;
  await firm.admin.send(companyCalls.update, {
    body: { customFields: [...customFields] },
  });
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await field(page, 'PO number').fill('PO/881');
  await field(page, 'Pallets').fill('two');
  await page.getByLabel('Gate pass date').fill('2027-01-08');
  await button(page, 'Save').click();
  expect(await page.getByRole('alert').innerText()).toBe('Enter a number');
  await field(page, 'Pallets').fill('2');

  expect((await save(page)).custom).toEqual({
    po: 'PO/881',
    pallets: 2,
    gate: '2027-01-08',
  });
  await shown(page, 'PO/881').waitFor();
  await button(page, 'Lorry receipt').click();
  await expect
    .poll(() => printed(page).textContent())
    .toMatch(/PO numberPO\/881.*Gate pass date8 Jan 2027/s);
});

test('goods over ₹50,000 bring up the e-way bill, which can be added and extended later', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await field(page, 'Declared value').fill('50000');
  expect(await field(page, 'E-way bill').count()).toBe(0);
  await field(page, 'Declared value').fill('50000.01');
  await shown(page, 'E-way bill needed').scrollIntoViewIfNeeded();
  await snap(page, 'form-eway');
  await save(page);

  await button(page, 'Add').click();
  await field(page, 'E-way bill').fill('1812 3456 7890');
  await page.getByLabel('Valid until').fill('2027-01-07');
  await button(page, 'Save').click();
  await shown(page, 'E-way bill lapses tomorrow night').waitFor();
  await snap(page, 'detail-eway');
  await button(page, 'Update').click();
  await page.getByLabel('Valid until').fill('2027-01-12');
  await button(page, 'Save').click();
  await shown(page, 'E-way bill lapses').waitFor({ state: 'hidden' });
  await button(page, 'Lorry receipt').click();
  await expect
    .poll(() => printed(page).textContent())
    .toMatch(/1812 3456 7890.*12 Jan 2027/s);
});

test('a delivery within one city books like any other', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await pick(page, 'Destination', 'Pune');
  await shown(page, 'A local delivery, within Pune.').waitFor();
  expect(await save(page)).toMatchObject({ originCity: 'Pune', destCity: 'Pune' });
  await shown(page, 'Within Pune').waitFor();
});
