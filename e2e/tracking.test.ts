import { randomUUID } from 'node:crypto';
import { memberCalls } from '@lorrybook/domain/company/members';
import { DAY_MS, indianDay, MINUTE_MS } from '@lorrybook/domain/time';
import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import {
  LONAVLA,
  MUMBAI,
  PANVEL,
  PUNE,
  pingAt,
  sendPings,
} from '../server/src/testing/pings';
import { deliver, HIRED, planTrip, startTrip } from '../server/src/testing/trips';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const { server } = stage;
const minutesAgo = (count) => new Date(Date.now() - count * MINUTE_MS).toISOString();
const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function setOff(firm, details = {}, crew = HIRED) {
  const booking = await firm.book(details);
  const trip = await planTrip(firm, [booking], crew);
  await startTrip(firm.admin, trip, { at: minutesAgo(600) });
  const ping = (...stops) =>
    sendPings(
      firm.admin,
      trip,
      ...stops.map(([point, ago]) => pingAt(point, minutesAgo(ago)))
    );
  return { booking, trip, ping };
}

/** A point every two minutes on the straight line between two towns. */
function drive(from, to, startAgo, endAgo) {
  const steps = (startAgo - endAgo) / 2;
  return Array.from({ length: steps + 1 }, (_, step) => [
    {
      lat: from.lat + ((to.lat - from.lat) * step) / steps,
      lng: from.lng + ((to.lng - from.lng) * step) / steps,
    },
    startAgo - 2 * step,
  ]);
}

const branch = (code) => ({
  branch: { id: randomUUID(), name: 'Pune', code, city: 'Pune' },
});

test('acceptance 11: signed out, a number shows status and timeline and no price', async () => {
  const firm = await Firm.open(server, branch('ACC'));
  const { booking, ping } = await setOff(firm);
  await ping([PUNE, 42]);
  const page = await stage.visit();
  await page.getByRole('button', { name: 'Track a shipment' }).click();
  const number = page.getByRole('textbox', { name: 'Consignment number' });
  await snap(page, 'track-empty');

  await number.fill('ACC-26-999999');
  await page.getByRole('button', { name: 'Track', exact: true }).click();
  await page.getByRole('heading', { name: 'Not found' }).waitFor();
  await snap(page, 'track-not-found');

  await number.fill(booking.number.toLowerCase());
  await number.press('Enter');
  await page.getByRole('heading', { name: 'In transit' }).waitFor();
  await shown(page, 'Last seen 42 min ago');
  const steps = await page.getByRole('listitem').allInnerTexts();
  expect(steps.map((step) => step.split('\n')[0])).toEqual([
    'In transit',
    'Assigned',
    'Booked',
  ]);
  expect(await page.locator('body').innerText()).not.toMatch(
    /₹|1,000|Deccan|Konkan|18\.52/
  );
  await snap(page, 'track-found');

  await ping([LONAVLA, 1]);
  await shown(page, 'Lonavla');
  await deliver(firm.admin, booking);
  await page.getByRole('heading', { name: 'Delivered' }).waitFor();
});

test('a shared number asks which transporter, in the app and on the page', async () => {
  const name = 'Shree Siddhivinayak Road Carriers and Logistics (India) Private Limited';
  const firms = [
    await Firm.open(server, branch('TWO')),
    await Firm.open(server, { ...branch('TWO'), name }),
  ];
  const { number } = await firms[0].book();
  await setOff(firms[1]);
  const app = await stage.visit(`/app/track/${number}`);
  await app.getByRole('button', { name }).click();
  await app.getByRole('heading', { name: 'In transit' }).waitFor();

  const page = await stage.visit('/t', { viewport: { width: 360, height: 640 } });
  await page.getByLabel('Consignment number').fill('TWO-26-404');
  await page.getByRole('button', { name: 'Track' }).click();
  await page.getByRole('heading', { name: 'Not found' }).waitFor();
  await snap(page, 'page-not-found');
  await page.getByLabel('Consignment number').fill(number);
  await page.getByRole('button', { name: 'Track' }).click();
  await snap(page, 'page-choice');
  await page.getByRole('link', { name }).click();
  await page.getByRole('heading', { name: 'In transit' }).waitFor();
  await snap(page, 'page-long-name');
});

test("a label's link follows its parcel from before it syncs to the door, with no reload", async () => {
  const firm = await Firm.open(server, branch('LBL'));
  const id = randomUUID();
  const page = await stage.visit(`/t/${id}`);
  await page.evaluate(() => Object.assign(window, { neverReloaded: true }));
  await page.getByRole('heading', { name: 'Not found yet' }).waitFor();
  await snap(page, 'page-not-synced');

  const { booking, ping } = await setOff(firm, { id });
  await page.getByRole('heading', { name: 'In transit' }).waitFor();
  await ping([PUNE, 95]);
  await shown(page, 'Last seen 95 min ago');
  await snap(page, 'page-stale');
  await ping([LONAVLA, 1]);
  await shown(page, 'Lonavla');
  await page.emulateMedia({ colorScheme: 'light' });
  await snap(page, 'page-light');
  await deliver(firm.admin, booking);
  await page.getByRole('heading', { name: 'Delivered' }).waitFor();
  await snap(page, 'page-delivered');
  expect(await page.evaluate(() => window.neverReloaded)).toBe(true);
});

test('the office sees a truck move without fetching its list, and catches up after an outage', async () => {
  const firm = await Firm.open(server, branch('OFF'));
  const { booking, ping } = await setOff(firm);
  await ping([PUNE, 300]);
  const page = await stage.signIn(firm.admin.email);
  await shown(page, 'Last seen 5 h');
  await ping([LONAVLA, 200]);
  await shown(page, 'Lonavla');
  await page.waitForLoadState('networkidle');
  const fetched = [];
  page.on('request', (request) => fetched.push(new URL(request.url()).pathname));
  await ping(...drive(LONAVLA, PANVEL, 198, 100));
  await shown(page, 'Panvel');
  expect(fetched).not.toContain('/consignments');
  await snap(page, 'bookings-list');

  await page.getByText(booking.number).click();
  await shown(page, '18.9894, 73.1175');
  await shown(page, 'Last seen 100 min ago');
  await shown(page, /About \d+ km to Mumbai/);
  await page.getByRole('button', { name: /Show all \d+ towns/ }).scrollIntoViewIfNeeded();
  await snap(page, 'booking-tracking');
  await page.getByRole('button', { name: /Show all \d+ towns/ }).click();
  const towns = page.getByRole('list', { name: 'Towns passed' });
  expect(await towns.innerText()).toMatch(/^Panvel.*Lonavla.*Pune/s);

  await page.context().setOffline(true);
  await shown(page, 'Offline');
  await ping([MUMBAI, 1]);
  await page.context().setOffline(false);
  await shown(page, '19.0760, 72.8777');
  await towns.getByText('Mumbai', { exact: true }).waitFor();
  await shown(page, 'In or near Mumbai');
});

test('the board puts trouble first, and staff post a town for a hired truck', async () => {
  const firm = await Firm.open(server, branch('BRD'));
  const page = await stage.signIn(firm.admin.email);
  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: /board/i }).click();
  await page.getByRole('heading', { name: 'No trips are running' }).waitFor();
  await snap(page, 'board-empty');

  const truck = (vehicleNo, details) => setOff(firm, details, { ...HIRED, vehicleNo });
  const pickupDate = indianDay(Date.now() - 5 * DAY_MS);
  await (await truck('MH12MV0001', { destCity: 'Ahmedabad' })).ping(
    [PUNE, 200],
    [PANVEL, 1]
  );
  await (await truck('MH12LT0002', { pickupDate })).ping([PUNE, 90], [LONAVLA, 2]);
  await (await truck('MH12ST0003', { destCity: 'Thiruvananthapuram' })).ping(
    [PUNE, 200],
    [PUNE, 3]
  );
  await (await truck('MH12SL0004', { pickupDate })).ping(
    [PUNE, 400],
    [LONAVLA, 300],
    [LONAVLA, 190]
  );
  await truck('PB10HR0005');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: /board/i }).click();
  await shown(page, '5 trips running');
  await page.setViewportSize({ width: 390, height: 1300 });
  const cards = page.getByRole('button', { name: /^(MH|PB)\d/ });
  const order = async () =>
    (
      await cards.evaluateAll((all) =>
        all.map((card) => [card.getBoundingClientRect().top, card.textContent])
      )
    )
      .sort(([a], [b]) => a - b)
      .map(([, text]) => text.slice(4, 6));
  await expect.poll(order, { timeout: 45_000 }).toEqual(['SL', 'ST', 'LT', 'MV', 'HR']);
  await snap(page, 'board');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('radio', { name: 'Stopped 1' }).click();
  await expect.poll(order).toEqual(['ST']);
  await page.getByRole('radio', { name: 'All' }).click();
  await page.setViewportSize({ width: 390, height: 1300 });
  await page.getByRole('button', { name: /^PB10HR0005/ }).click();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('button', { name: 'Post where the truck is' }).waitFor();
  await snap(page, 'trip-no-location');
  await page.getByRole('button', { name: 'Post where the truck is' }).click();
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .or(page.getByRole('dialog').getByRole('searchbox'))
    .fill('khopoli');
  await page.getByRole('dialog').getByText('Khopoli', { exact: true }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await shown(page, /No GPS/);
  await shown(page, /About \d+ km to Mumbai/);
  await snap(page, 'trip-tracking');
});

test('a clerk who is deactivated is shown out at once', async () => {
  const firm = await Firm.open(server, branch('OUT'));
  const clerk = await firm.hire('operator');
  const page = await stage.signIn(clerk.email);
  await shown(page, 'No bookings yet');
  await shown(page, (await firm.book()).number);
  const params = { id: clerk.member.id };
  await firm.admin.send(memberCalls.update, { params, body: { active: false } });
  await page.getByRole('tab', { name: 'Bookings' }).waitFor({ state: 'detached' });
  expect(await page.locator('body').innerText()).not.toContain('OUT-');
});
