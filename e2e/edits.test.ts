import { randomUUID } from 'node:crypto';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { branches } from '../server/src/db/schema/company';
import { Firm } from '../server/src/testing/firm';
import { sheet } from './support/accounts';
import {
  button,
  buttonWith,
  field,
  fillParcel,
  heading,
  openNewBooking,
  pick,
  printed,
  shown,
} from './support/counter';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();
let firm: Firm;
beforeEach(async () => {
  firm = await Firm.open(server);
});

const GUJARAT_GSTIN = '24ZZZCS2002B1Z5';
const company = async () => (await firm.admin.send(meCalls.read, {})).company;
const addRate = (toCity, ratePaise) =>
  firm.admin.send(rateCalls.save, {
    params: { id: randomUUID() },
    body: {
      fromCity: 'Pune',
      toCity,
      toStateCode: '27',
      basis: 'per_package',
      ratePaise,
    },
  });
const addBranch = (body) =>
  firm.admin.send(branchCalls.create, { body: { id: randomUUID(), ...body } });

async function open(path) {
  const page = await signIn(firm.admin.email);
  await page.goto(`/app/${path}`);
  return page;
}

async function openEdit(booking) {
  const page = await open(`bookings/${booking.id}`);
  await button(page, 'Edit').click();
  await heading(page, 'Edit Booking').waitFor();
  return page;
}

async function saveBooking(page) {
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: /^PUN-/ }).waitFor();
  const [{ id }] = (await firm.admin.send(bookingCalls.list, { query: {} })).items;
  return firm.admin.send(bookingCalls.read, { params: { id } });
}

test('an edit keeps the freight and the destination, offers new ones, and asks about ₹0', async () => {
  await Promise.all([addRate('Mumbai', 10_000), addRate('Nashik', 20_000)]);
  await firm.addParty({ name: 'Godavari Seeds', city: 'Nashik' });
  const page = await openEdit(await firm.book({ freightPaise: 30_000 }));
  await shown(page, 'Rate card: ₹100').waitFor();

  await pick(page, 'Consignee', 'Godavari');
  await button(page, /^Destination\s*Mumbai/).waitFor();
  await snap(page, 'edit-city-offered');
  await button(page, 'Send to Nashik, the consignee’s city').click();
  await button(page, 'Use the rate card’s ₹600').waitFor();
  await pick(page, 'Destination', 'Wardha', 'wardha');
  expect(await field(page, 'Freight').inputValue()).toBe('₹300');

  await field(page, 'Freight').fill('');
  await button(page, 'Save').click();
  await shown(page, 'It was booked at ₹300.').waitFor();
  await snap(page, 'edit-zero');
  await button(page, 'Correct it').click();
  await field(page, 'Freight').fill('300');
  expect(await saveBooking(page)).toMatchObject({
    destCity: 'Wardha',
    freightPaise: 30_000,
  });
});

test('a new booking keeps all that was typed or chosen', async () => {
  const branch = await addBranch({ name: 'Nagpur', code: 'NAG' });
  const customFields = ['Seal', 'Serial'].map((label) => ({
    key: label,
    label,
    type: 'number',
  }));
  await firm.admin.send(companyCalls.update, { body: { customFields } });
  const page = await signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await pick(page, 'Destination', 'Wardha', 'wardha');
  await button(page, /^More details/).click();
  await pick(page, 'Delivery branch', 'Nagpur');
  await button(page, /^Destination\s*Wardha/).waitFor();
  await pick(page, 'Destination', 'Wardha', 'wardha');

  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect.poll(() => field(page, 'Received now').inputValue()).toBe('₹1,050');
  await field(page, 'Received now').fill('');
  await field(page, 'Loading').fill('100');
  await shown(page, '₹1,155 is left to collect.').waitFor();
  await field(page, 'Seal').fill('004512');
  await field(page, 'Serial').fill('12345678901234567890');
  await snap(page, 'form-kept');

  const booking = await saveBooking(page);
  expect(booking).toMatchObject({
    destCity: 'Wardha',
    destBranchId: branch.id,
    custom: { Seal: '004512', Serial: '12345678901234567890' },
  });
  const billing = await firm.admin.send(billingCalls.ofConsignment, {
    params: { id: booking.id },
  });
  expect(billing.receipts).toEqual([]);
});

test('a Mumbai party with a Gujarat GSTIN gets Mumbai’s rate and state', async () => {
  await addRate('Mumbai', 10_000);
  await firm.addParty({ name: 'Surat Silks', city: 'Mumbai', gstin: GUJARAT_GSTIN });
  const page = await signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page, { freight: '' });
  await pick(page, 'Consignee', 'Surat Silks');
  expect((await saveBooking(page)).freightPaise).toBe(30_000);
  await button(page, 'Lorry receipt').click();
  await expect.poll(() => printed(page).textContent()).toContain('Mumbai, Maharashtra');
});

test('To Pay edited to Paid takes the money, and the timeline says so', async () => {
  const page = await openEdit(await firm.book({ freightTerms: 'to_pay' }));
  expect(await field(page, 'Received now').count()).toBe(0);
  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect.poll(() => field(page, 'Received now').inputValue()).toBe('₹1,050');
  await snap(page, 'edit-to-paid');
  const { id } = await saveBooking(page);
  await shown(page, /terms changed from To Pay to Paid/).scrollIntoViewIfNeeded();
  await snap(page, 'edit-timeline');
  expect(
    await firm.admin.send(billingCalls.ofConsignment, { params: { id } })
  ).toMatchObject({
    receivedPaise: 105_000,
    leftToCollectPaise: 0,
  });
});

test('a party’s form keeps a colleague’s GSTIN, and asks whose name stands', async () => {
  const params = { id: firm.consignor.id };
  const page = await open(`parties/${params.id}`);
  const editBeside = async (body, name) => {
    await button(page, 'Edit').click();
    await field(page, 'Name').fill(name);
    await firm.admin.send(partyCalls.update, { params, body });
  };
  const saved = async () => {
    await sheet(page, 'Edit party').waitFor({ state: 'detached' });
    return firm.admin.send(partyCalls.read, { params });
  };
  await editBeside({ gstin: GUJARAT_GSTIN }, 'Deccan Motors');
  await button(page, 'Save party').click();
  expect(await saved()).toMatchObject({ name: 'Deccan Motors', gstin: GUJARAT_GSTIN });

  await heading(page, 'Deccan Motors').waitFor();
  await editBeside({ name: 'Deccan Ltd' }, 'Deccan & Sons');
  await field(page, 'Phone').fill('9822011223');
  await button(page, 'Save party').click();
  await shown(page, 'Name: Deccan Motors → Deccan Ltd (yours: Deccan & Sons)').waitFor();
  await snap(page, 'party-clash');
  await button(page, 'Keep editing').click();
  await button(page, 'Save party').click();
  await button(page, 'Keep theirs').click();
  expect(await saved()).toMatchObject({ name: 'Deccan Ltd', phone: '9822011223' });

  await heading(page, 'Deccan Ltd').waitFor();
  await editBeside({ name: 'Deccan LLP' }, 'Deccan & Sons');
  await button(page, 'Save party').click();
  await button(page, 'Replace with mine').click();
  expect((await saved()).name).toBe('Deccan & Sons');
});

test('a member’s form keeps a demotion, and Tax settings a UPI id', async () => {
  const { member } = await firm.hire('admin');
  const page = await open('settings/staff');
  await buttonWith(page, member.name).click();
  await field(page, 'Phone').fill('9822011223');
  await firm.admin.send(memberCalls.update, {
    params: { id: member.id },
    body: { role: 'driver' },
  });
  await button(page, 'Save').click();
  await sheet(page, 'Edit member').waitFor({ state: 'detached' });
  expect(
    (await firm.admin.send(memberCalls.list, { query: { q: '98220' } })).items
  ).toMatchObject([{ role: 'driver' }]);

  await page.goto('/app/settings/tax');
  await field(page, 'Due after').fill('15');
  await firm.admin.send(companyCalls.update, { body: { upiId: 'sahyadri@bank' } });
  await button(page, 'Save').click();
  await expect.poll(company).toMatchObject({ dueDays: 15, upiId: 'sahyadri@bank' });
});

test('switches tapped before the first is answered are all saved, as last tapped', async () => {
  const page = await open('settings/notifications');
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route('**/company', (route) => released.then(() => route.continue()));
  for (const index of [0, 1, 2, 3, 3]) await page.getByRole('switch').nth(index).click();
  release();
  await expect
    .poll(async () => (await company()).mutedNotifications.sort())
    .toEqual(['booking_created', 'delivered', 'trip_started']);
  await expect.poll(() => page.getByRole('switch', { checked: false }).count()).toBe(3);
});

test('an admin is told of a branch in the wrong state, and a new one follows its city', async () => {
  const { id } = await addBranch({
    name: 'Peenya',
    code: 'BLR',
    city: 'Bengaluru',
    stateCode: '27',
  });
  await server.services.database.db
    .update(branches)
    .set({ stateChecked: false })
    .where(eq(branches.id, id));
  const page = await signIn(firm.admin.email);
  await shown(page, 'Peenya is saved as Maharashtra').waitFor();
  await snap(page, 'branch-misplaced');
  await button(page, 'Check').click();
  await button(page, 'Karnataka').click();
  await shown(page, 'Peenya is saved as').waitFor({ state: 'hidden' });

  await page.goto('/app/settings/branches');
  await shown(page, 'Bengaluru, Karnataka').waitFor();
  await button(page, 'Add branch').click();
  await field(page, 'Name').fill('Chennai');
  await field(page, 'Code').fill('MAA');
  await snap(page, 'branch-new');
  await button(page, 'Save').click();
  await shown(page, 'Chennai, Tamil Nadu').waitFor();
});
