import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { bookDelivered, bookInTransit } from '../server/src/testing/trips';
import {
  button,
  field,
  fillParcel,
  openNewBooking,
  pick,
  shown,
} from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let firm: Firm;
beforeEach(async () => {
  stage.server.setClock(Date.now());
  firm = await Firm.open(stage.server);
});

const cards = (page: Page) => page.getByRole('button', { name: /^[A-Z]{3}-\d\d-\d{6}/ });
/** The sequence of each booking that is drawn, newest first. Recycled rows are in any order. */
const listed = async (page: Page) =>
  (await cards(page).allInnerTexts())
    .map((text) => text.replace(/^(\w+)-\d\d-0*(\d+).*/s, '$1 $2'))
    .sort()
    .reverse();

async function scrollToOldest(page: Page) {
  await cards(page).first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        return listed(page);
      },
      { timeout: 30_000 }
    )
    .toContain('PUN 1');
}

test('the list has day headings, a search and filters', async () => {
  const long = await firm.addParty({
    name: 'Maharashtra State Co-operative Agricultural Marketing Federation',
  });
  stage.server.setClock(Date.now() - 86_400_000);
  await bookDelivered(firm);
  stage.server.setClock(Date.now());
  await bookInTransit(firm, {
    type: 'ftl',
    consignorId: long.id,
    destCity: 'Thiruvananthapuram',
    freightPaise: 1_234_567_850,
  });
  await firm.book({ freightTerms: 'to_pay', destCity: 'Pune' });
  const page = await stage.signIn(firm.admin.email);
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  await snap(page, 'bookings');

  const search = page.getByRole('searchbox', { name: 'Search bookings' });
  await search.fill('federation');
  await expect.poll(() => listed(page)).toEqual(['PUN 2']);
  await search.fill('3');
  await expect.poll(() => listed(page)).toEqual(['PUN 3']);
  await search.fill('');
  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Parcel' }).click();
  await page.getByRole('radio', { name: 'Delivered' }).click();
  await snap(page, 'bookings-filter');
  await button(page, 'Show bookings').click();
  await expect.poll(() => listed(page)).toEqual(['PUN 1']);
  await button(page, 'Filter, 2').waitFor();
  await search.fill('nobody');
  await button(page, 'Clear filters').click();
  await expect.poll(() => listed(page)).toEqual(['PUN 3', 'PUN 2', 'PUN 1']);
});

test('the list pages on to the oldest booking, and a change fetches only the pages in view', async () => {
  const oldest = await firm.book();
  for (let count = 1; count < 170; count++) await firm.book();
  const page = await stage.signIn(firm.admin.email);
  await scrollToOldest(page);

  const fetched: URL[] = [];
  page.on('request', (request) => fetched.push(new URL(request.url())));
  await firm.book();
  await firm.admin.send(bookingCalls.changeStatus, {
    params: { id: oldest.id },
    body: { id: randomUUID(), status: 'cancelled' },
  });
  await button(page, /^PUN-\d\d-000001.*Cancelled/).waitFor();
  const pagesFetched = fetched.filter(({ pathname }) => pathname === '/consignments');
  expect(new Set(pagesFetched.map(({ search }) => search)).size).toBe(1);

  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect.poll(() => listed(page), { timeout: 30_000 }).toContain('PUN 171');
});

test('a list that was left far down is fresh when it is next shown from its top', async () => {
  for (let count = 0; count < 120; count++) await firm.book();
  const page = await stage.signIn(firm.admin.email);
  await scrollToOldest(page);
  await page.getByRole('searchbox').fill('7');
  await expect.poll(() => listed(page)).toEqual(['PUN 7']);
  await firm.book();
  await page.getByRole('searchbox').fill('');
  await button(page, /^PUN-\d\d-000121/).waitFor();
});

test('an operator opens on their own branch, books from it, and can find any number', async () => {
  const body = { id: randomUUID(), name: 'Nagpur', code: 'NAG' };
  await firm.admin.send(branchCalls.create, { body });
  const elsewhere = await firm.book();
  await firm.book({ originBranchId: body.id });
  const page = await stage.signIn(
    (await firm.hire('operator', { branchId: body.id })).email,
    { viewport: { width: 360, height: 640 } }
  );
  await expect.poll(() => listed(page)).toEqual(['NAG 1']);
  await snap(page, 'bookings-operator');
  await page.getByRole('searchbox').fill(elsewhere.number);
  await expect.poll(() => listed(page)).toEqual(['PUN 1']);
  await page.getByRole('searchbox').fill('Deccan');
  await expect.poll(() => listed(page)).toEqual(['PUN 1', 'NAG 1']);
  await page.getByRole('searchbox').fill('');
  await button(page, 'Filter, 1').click();
  await pick(page, 'Branch', 'All branches');
  await button(page, 'Show bookings').click();
  await expect.poll(() => listed(page)).toEqual(['PUN 1', 'NAG 1']);
  await openNewBooking(page);
  await button(page, /^From branch\s*Nagpur/).waitFor();
});

test('a swipe offers Book again', async () => {
  await firm.book();
  const page = await stage.signIn(firm.admin.email);
  const box = await cards(page).boundingBox();
  const y = (box?.y ?? 0) + 40;
  await page.mouse.move(350, y);
  await page.mouse.down();
  await page.mouse.move(40, y, { steps: 15 });
  await page.mouse.up();
  await snap(page, 'bookings-swipe');
  await button(page, 'Share').waitFor();
  await button(page, 'Book again').click();
  expect(await field(page, 'Description').inputValue()).toBe('Cartons');
});

test('a finger swipes a card open, and a tap on it then only closes it', async () => {
  await firm.book();
  const page = await stage.signIn(firm.admin.email, { hasTouch: true });
  const y = ((await cards(page).boundingBox())?.y ?? 0) + 40;
  const finger = await page.context().newCDPSession(page);
  for (let x = 340; x >= 140; x -= 20) {
    const type = x === 340 ? 'touchStart' : 'touchMove';
    await finger.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await button(page, 'Share').click({ trial: true });
  await snap(page, 'bookings-swipe-touch');

  await page.touchscreen.tap(50, y);
  await button(page, 'Share').waitFor({ state: 'hidden' });
  await cards(page).tap();
  await button(page, 'Cancel booking').waitFor();
});

test('Edit and Cancel are offered only while a booking is booked', async () => {
  const [booked, moving] = [await firm.book(), await bookInTransit(firm)];
  const page = await stage.signIn(firm.admin.email, {
    viewport: { width: 390, height: 2000 },
  });
  const offered = async () => [
    await button(page, 'Edit').count(),
    await button(page, 'Cancel booking').count(),
  ];
  await page.goto(`/app/bookings/${moving.id}`);
  await button(page, 'Book again').waitFor();
  expect(await offered()).toEqual([0, 0]);
  await snap(page, 'detail-moving');

  await page.goto(`/app/bookings/${booked.id}`);
  await button(page, 'Book again').waitFor();
  expect(await offered()).toEqual([1, 1]);
  await snap(page, 'detail-whole');
  await button(page, 'Cancel booking').click();
  await button(page, 'Booked twice').click();
  await button(page.getByRole('dialog'), 'Cancel booking').click();
  await expect
    .poll(() => page.getByRole('list', { name: 'Timeline' }).innerText())
    .toMatch(/Cancelled\s+Booked twice.*Booked/s);
  await expect.poll(offered).toEqual([0, 0]);
  expect(
    (await firm.admin.send(bookingCalls.read, { params: { id: booked.id } })).status
  ).toBe('cancelled');
});

test('a party is added, found, edited and deleted, but not once it has a booking', async () => {
  await firm.book();
  const page = await stage.signIn(firm.admin.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Parties').click();
  await button(page, 'New Party').click();
  await field(page, 'Name').fill('<img src=x> 100%_\\');
  await field(page, 'Phone').fill('98220');
  await pick(page, 'City', 'Bengaluru', 'bangalore');
  await button(page, 'Save party').click();
  expect(await page.getByRole('alert').innerText()).toBe('Enter a 10-digit phone number');
  await field(page, 'Phone').fill('098220 55555');
  await button(page, 'Save party').click();
  await button(page, /^<img src=x>/).waitFor();
  await snap(page, 'parties');

  await page.getByRole('searchbox').fill('55555');
  await button(page, /^Deccan/).waitFor({ state: 'hidden' });
  await button(page, /^<img src=x>/).click();
  await button(page, 'Edit').click();
  await field(page, 'GSTIN').fill('29zzzck3003c1ze');
  await pick(page, 'GST on freight', 'Reverse charge');
  await button(page, 'Save party').click();
  await shown(page, '29ZZZCK3003C1ZE').waitFor();
  const found = async () =>
    (await firm.admin.send(partyCalls.list, { query: { q: '55555' } })).items;
  expect(await found()).toMatchObject([
    { name: '<img src=x> 100%_\\', taxTreatment: 'reverse' },
  ]);
  await button(page, 'Delete').click();
  await button(page, 'Delete party').click();
  await shown(page, 'No matches').waitFor();
  expect(await found()).toEqual([]);

  await button(page, 'Clear filters').click();
  await button(page, /^Deccan/).click();
  await expect.poll(() => listed(page)).toEqual(['PUN 1']);
  await snap(page, 'party');
  await button(page, 'Delete').click();
  await button(page, 'Delete party').click();
  await shown(page, /has consignments or accounts/).waitFor();
});

test('the rate card fills in the freight, which stays editable', async () => {
  const page = await stage.signIn(firm.admin.email);
  await page.goto('/app/settings/rates');
  await shown(page, 'No rates yet').waitFor();
  const addRate = async (basis, fields) => {
    await button(page, 'New Rate').first().click();
    await pick(page, 'To', 'Mumbai', 'mum');
    await page.getByRole('radio', { name: basis }).click();
    for (const [name, text] of Object.entries<string>(fields))
      await field(page, name).fill(text);
    await button(page, 'Save rate').click();
  };
  await addRate('Per kg', { Rate: '8.50', Minimum: '300' });
  await shown(page, '₹8.50 per kg, minimum ₹300').waitFor();
  await addRate('Per package', { Rate: '18000' });
  await shown(page, /already has a rate for parcels/).waitFor();
  await snap(page, 'rate-sheet');
  await page.getByRole('radio', { name: 'Per vehicle' }).click();
  await field(page, 'Vehicle type').fill('Tipper');
  await button(page, 'Save rate').click();
  await shown(page, '₹18,000 per Tipper').waitFor();
  await snap(page, 'rates');

  await page.getByRole('tab', { name: 'Bookings' }).click();
  await openNewBooking(page);
  await fillParcel(page, { freight: '' });
  const freight = page.getByRole('textbox', { name: /freight$/i });
  await expect.poll(() => freight.inputValue()).toBe('₹300');
  await field(page, 'Count').fill('5');
  await expect.poll(() => freight.inputValue()).toBe('₹425');
  await freight.fill('400');
  await field(page, 'Count').fill('6');
  await button(page, 'Use the rate card’s ₹510').scrollIntoViewIfNeeded();
  expect(await freight.inputValue()).toBe('₹400');
  await snap(page, 'form-rate');
  await button(page, 'Use the rate card’s ₹510').click();
  await page.getByRole('radio', { name: 'FTL' }).click();
  await button(page, 'Tipper').click();
  await expect.poll(() => freight.inputValue()).toBe('₹18,000');
});
