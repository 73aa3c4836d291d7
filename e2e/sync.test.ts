import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import {
  button,
  field,
  fillParcel,
  openNewBooking,
  pick,
  shown,
} from './support/counter';
import { coldStart, loseSignal, savedForOffline } from './support/offline';
import { openStage, snap } from './support/stage';
import { passWelcome } from './support/welcome';

const stage = await openStage();
let firm: Firm;
beforeEach(async () => {
  firm = await Firm.open(stage.server);
});

const PATIENTLY = { timeout: 30_000 };
const packageCounts = async () =>
  (await firm.admin.send(bookingCalls.list, { query: {} })).items
    .map(({ packageCount }) => packageCount)
    .reverse();

async function openCounter(): Promise<Page> {
  const page = await stage.signIn(firm.admin.email);
  await savedForOffline(page, '/consignments', '/parties');
  return page;
}

async function queueBooking(page: Page, packages: number, consignor?: string) {
  await page.bringToFront();
  await openNewBooking(page);
  await fillParcel(page);
  if (consignor) await pick(page, 'Consignor', consignor);
  await field(page, 'Count').fill(String(packages));
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Pending number' }).waitFor();
  await button(page, 'Back').click();
}

test('opened with no connection, the app shows its lists and a queued booking', async () => {
  const { number } = await firm.book();
  const first = await openCounter();
  await loseSignal(first);
  await queueBooking(first, 5);

  const page = await coldStart(first);
  await shown(page, '1 update waiting').waitFor();
  await shown(page, number).waitFor();
  await shown(page, 'Pending number').waitFor();
  await snap(page, 'cold-start');
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await shown(page, 'Not saved on this device').waitFor();
  await page.getByRole('tab', { name: 'Bookings' }).click();

  await page.context().setOffline(false);
  await shown(page, /000002$/).waitFor();
  await shown(page, 'Offline').waitFor({ state: 'hidden' });
  expect(await packageCounts()).toEqual([3, 5]);
});

test("two tabs queue work offline, and both tabs' work arrives once, in order", async () => {
  const one = await openCounter();
  const two = await one.context().newPage();
  await two.goto('/app/');
  await button(two, 'New Booking').first().waitFor();
  await loseSignal(two);
  await queueBooking(one, 1);
  await queueBooking(two, 2);
  await queueBooking(one, 3);
  await shown(two, '3 updates waiting').waitFor();

  await one.context().setOffline(false);
  for (const page of [one, two]) await shown(page, /000003$/).waitFor();
  expect(await packageCounts()).toEqual([1, 2, 3]);
});

test('the Sync screen says why work was refused, and offers Fix, Retry and Discard', async () => {
  const name = 'Shree Siddhivinayak Agro Industries and Cold Storage Private Limited';
  const doomed = await firm.addParty({ name });
  const page = await openCounter();
  await loseSignal(page);
  await queueBooking(page, 1, 'Shree');
  await queueBooking(page, 2);
  await button(page, 'View').click();
  await shown(page, 'Waiting to send').waitFor();
  await snap(page, 'sync-waiting');

  await firm.admin.send(partyCalls.remove, { params: { id: doomed.id } });
  await page.context().setOffline(false);
  await shown(page, /Consignor not found/).waitFor();
  await expect.poll(packageCounts, PATIENTLY).toEqual([2]);
  await snap(page, 'sync-refused');

  await button(page, /^Fix/).click();
  expect(await field(page, 'Count').inputValue()).toBe('1');
  await button(page, 'Back').click();
  const retried = page.waitForResponse(
    (response) => response.request().method() === 'POST'
  );
  await button(page, /^Retry/).click();
  expect((await retried).ok()).toBe(false);
  await button(page, 'Back').click();
  await shown(page, '1 update refused').waitFor();
  await snap(page, 'banner-refused');

  await button(page, 'View').click();
  await button(page, /^Discard/).click();
  await snap(page, 'sync-discard');
  await button(page.getByRole('dialog'), 'Discard').click();
  await shown(page, 'Everything is sent').waitFor();
  await snap(page, 'sync-empty');
  expect(await packageCounts()).toEqual([2]);
});

test("the next person to sign in neither sees nor sends one's work, and it is sent on return", async () => {
  const colleague = await firm.hire('operator');
  const page = await openCounter();
  const signOut = async ({ warned }: { warned: boolean }) => {
    await page.goto('/app/profile');
    await button(page, 'Sign out').click();
    if (warned) await button(page.getByRole('dialog'), 'Sign out').click();
    await field(page, 'E-mail').waitFor();
  };
  await loseSignal(page);
  await queueBooking(page, 7);
  await signOut({ warned: true });

  await page.context().setOffline(false);
  await passWelcome(page, stage.server, colleague.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Sync/).click();
  await shown(page, 'Everything is sent').waitFor();
  await signOut({ warned: false });
  expect(await packageCounts()).toEqual([]);

  await passWelcome(page, stage.server, firm.admin.email);
  await expect.poll(packageCounts, PATIENTLY).toEqual([7]);
});

test('behind a Wi-Fi login page the app is offline, though the device says otherwise', async () => {
  const page = await openCounter();
  const isApi = ({ pathname }: URL) => !pathname.startsWith('/app/');
  await page
    .context()
    .route(isApi, (route) => route.fulfill({ body: '<h1>Free Wi-Fi</h1>' }));
  await queueBooking(page, 4);
  await shown(page, 'Offline').waitFor();
  expect(await packageCounts()).toEqual([]);

  await page.context().unroute(isApi);
  await shown(page, /000001$/).waitFor();
});

test('a device that says it is offline, but reaches the server, is online', async () => {
  const first = await openCounter();
  await first
    .context()
    .addInitScript("Object.defineProperty(navigator, 'onLine', { get: () => false })");
  const page = await coldStart(first);
  await openNewBooking(page);
  await fillParcel(page);
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: /000001$/ }).waitFor();
  expect(await shown(page, 'Offline').count()).toBe(0);
});

test('a booking that the server keeps failing on is reported, and can be set aside', async () => {
  const page = await openCounter();
  await page.route('**/consignments', (route) =>
    route.request().postDataJSON()?.packages[0].count === 1
      ? route.fulfill({
          status: 500,
          headers: { 'X-Server-Time': String(Date.now()) },
          json: {
            title: '',
            status: 500,
            code: 'server_error',
            detail: 'Something went wrong on the server. Try again.',
          },
        })
      : route.continue()
  );
  await queueBooking(page, 1);
  await queueBooking(page, 2);
  await shown(page, 'The server keeps failing on 1 update').waitFor();
  await snap(page, 'stuck-banner');
  await button(page, 'View').click();
  await shown(page, 'Stuck').waitFor();
  await snap(page, 'sync-stuck');
  expect(await packageCounts()).toEqual([]);

  await button(page, /^Set aside/).click();
  await expect.poll(packageCounts, PATIENTLY).toEqual([2]);
  await snap(page, 'sync-aside');
  await page.unrouteAll();
  await button(page, /^Retry/).click();
  await shown(page, 'Everything is sent').waitFor();
  expect(await packageCounts()).toEqual([2, 1]);
});

test('a booking whose reply was lost is discarded, and the clerk is told that it had arrived', async () => {
  const page = await openCounter();
  await page.route('**/consignments', async (route) => {
    await route.fetch();
    await page.context().setOffline(true);
    await route.abort();
  });
  await queueBooking(page, 4);
  await button(page, 'View').click();
  await button(page, /^Discard/).click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await shown(page, 'Everything is sent').waitFor();

  await page.unrouteAll();
  await page.context().setOffline(false);
  await shown(page, 'What you discarded had already arrived').waitFor();
  await snap(page, 'sync-arrived');
  await button(page, 'Open').click();
  await page.getByRole('heading', { name: /000001$/ }).waitFor();
});

test('a waiting party’s correction holds, and discarding a party takes its bookings', async () => {
  const page = await openCounter();
  const openParties = async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await button(page, 'Parties').click();
  };
  const saveParty = async (name) => {
    await field(page, 'Name').fill(name);
    await button(page, 'Save party').click();
    await shown(page, `Saved ${name}`).waitFor();
  };
  const queueParty = async (name, phone) => {
    await openParties();
    await button(page, 'New Party').first().click();
    await field(page, 'Phone').fill(phone);
    await pick(page, 'City', 'Pune', 'Pune');
    await saveParty(name);
  };
  await loseSignal(page);
  await queueParty('Zaveri Mils', '9000011111');
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await openNewBooking(page);
  await fillParcel(page);
  await pick(page, 'Consignor', 'Zaveri');
  await shown(page, /^Business$/).click();
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Pending number' }).waitFor();
  await openParties();
  await button(page, /^Zaveri Mils/).click();
  await saveParty('Zaveri Mills');
  await button(page, 'View').click();
  await button(page, 'Discard New party Zaveri Mills').click();
  await shown(page, /deleted with it:\s+• Booking for Zaveri Mills/).waitFor();
  await snap(page, 'sync-dependants');
  await button(page, 'Discard all').click();
  await shown(page, 'Everything is sent').waitFor();

  await queueParty('Yadav Oil', '9000022222');
  await button(page, /^Yadav Oil/).click();
  await page.context().setOffline(false);
  const saved = async () =>
    (await firm.admin.send(partyCalls.list, { query: { q: 'Yadav' } })).items.map(
      ({ name }) => name
    );
  await expect.poll(saved, PATIENTLY).toEqual(['Yadav Oil']);
  await saveParty('Yadav Oils');
  expect(await saved()).toEqual(['Yadav Oils']);
});
