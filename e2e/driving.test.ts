import { podCalls } from '@lorrybook/domain/pods/calls';
import { HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import type { Point } from '@lorrybook/domain/tracking/distance';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { storedPings } from '../bench/simulation/drafts';
import { Firm } from '../server/src/testing/firm';
import { LONAVLA, MUMBAI, PUNE } from '../server/src/testing/pings';
import { endTrip, planTrip, startTrip } from '../server/src/testing/trips';
import { button, shown } from './support/counter';
import { coldStart, loseSignal, savedForOffline } from './support/offline';
import { answer, DRIVERS_PHONE, fillProof, saveProof } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const PATIENTLY = { timeout: 30_000 };

const position = ({ lat, lng }: Point) => ({
  latitude: lat,
  longitude: lng,
  accuracy: 10,
});

async function serverTime() {
  return Number((await fetch(`${stage.server.url}/health`)).headers.get('X-Server-Time'));
}

async function moveClock(page: Page, ms: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
}

/** Lets time pass on the phone and the server alike, and then reports a new position. */
async function drive(page: Page, ms: number, to: Point) {
  stage.server.setClock((await serverTime()) + ms);
  await moveClock(page, ms);
  await page.context().setGeolocation(position(to));
}

async function setOut(options: BrowserContextOptions) {
  const firm = await Firm.open(stage.server);
  const ravi = await firm.hire('driver');
  const parcel = await firm.book();
  const trip = await planTrip(firm, [parcel], { driverMemberId: ravi.member.id });
  const office = await stage.signIn(firm.admin.email);
  await shown(office, parcel.number).click();
  const phone = await stage.signIn(ravi.email, options);
  await savedForOffline(phone, '/trips', '/trips/:id');
  const pings = () => storedPings(firm.admin, trip.id);
  return { firm, parcel, trip, office, phone, pings };
}

async function openAndStart(phone: Page) {
  await shown(phone, 'Open trip').click();
  await button(phone, 'Start Trip').click();
}

test('acceptance 6: pings taken in ten minutes offline upload in order, and the office sees the last', async () => {
  const { office, phone, pings } = await setOut(DRIVERS_PHONE);
  await openAndStart(phone);
  await shown(phone, 'Tracking is on').waitFor();
  await shown(office, /18\.520.*73\.85/).waitFor();
  await snap(phone, 'tracking-on');

  await loseSignal(phone);
  const road = [1, 2, 3, 4, 5].map((step) => ({ ...PUNE, lat: 18.52 + step * 0.02 }));
  for (const [index, point] of road.entries()) {
    await drive(phone, 2 * MINUTE_MS, point);
    await shown(phone, new RegExp(`^${index + 1} locations? waiting`)).waitFor();
  }
  await snap(phone, 'tracking-offline');
  expect(await pings()).toHaveLength(1);

  const uploaded: number[] = [];
  phone.on('requestfinished', (request) => {
    if (!request.url().endsWith('/pings')) return;
    uploaded.push(...request.postDataJSON().pings.map(({ lat }: Point) => lat));
  });
  await phone.context().setOffline(false);
  await shown(office, /18\.620.*73\.85/).waitFor();
  await shown(phone, /waiting/).waitFor({ state: 'hidden' });
  expect(uploaded).toEqual([18.54, 18.56, 18.58, 18.6, 18.62]);
  expect((await pings()).map(({ lat }) => lat)).toEqual([18.5204, ...uploaded]);
});

test('acceptance 7: with location refused the trip runs, and a banner says tracking is manual', async () => {
  const { firm, trip, office, phone, pings } = await setOut({ permissions: [] });
  await openAndStart(phone);
  await shown(phone, 'Tracking is manual').waitFor();
  await button(phone, 'Mark Arrived').waitFor();
  await snap(phone, 'tracking-manual');
  const { status } = await firm.admin.send(tripCalls.read, { params: { id: trip.id } });
  expect([status, await pings()]).toEqual(['running', []]);

  await button(phone, 'Post where you are').click();
  await phone.getByRole('searchbox').fill('Satara');
  await button(phone, /^Satara/)
    .first()
    .click();
  await shown(office, 'Satara').waitFor();

  await phone.context().setGeolocation(position(PUNE));
  await phone.context().grantPermissions(['geolocation']);
  await shown(phone, 'Tracking is on').waitFor();
  await expect.poll(pings, PATIENTLY).toHaveLength(1);
  await phone.context().clearPermissions();
  await shown(phone, 'Tracking is manual').waitFor();
});

test('a whole trip is driven offline from cold starts, on a clock three hours slow', async () => {
  const { firm, parcel, trip, office, phone: first, pings } = await setOut(DRIVERS_PHONE);
  await moveClock(first, -3 * HOUR_MS);
  await first.reload();
  await first.waitForFunction("localStorage.getItem('clock-offset') > 10_000_000");
  await loseSignal(first);
  await drive(first, 72 * HOUR_MS, PUNE);

  let phone = await coldStart(first);
  await openAndStart(phone);
  await shown(phone, /1 location waiting/).waitFor();
  await drive(phone, HOUR_MS, LONAVLA);
  await shown(phone, /2 locations waiting/).waitFor();

  phone = await coldStart(phone);
  await shown(phone, 'Open trip').click();
  await shown(phone, 'Tracking is on').waitFor();
  await drive(phone, 2 * HOUR_MS, MUMBAI);
  await shown(phone, 'Tracking paused for 2 hours').waitFor();
  await snap(phone, 'tracking-paused');
  await button(phone, 'Mark Arrived').click();
  await answer(phone, 'Arrived at', /^Mumbai/);
  const signedAt = await serverTime();
  await button(phone, 'Deliver').last().click();
  await fillProof(phone);
  await saveProof(phone);
  await button(phone, 'End Trip').waitFor();

  phone = await coldStart(phone);
  await shown(phone, 'Open trip').click();
  await button(phone, 'End Trip').click();
  await answer(phone, /^End the trip/, 'End Trip');
  await shown(phone, 'Completed').waitFor();
  await button(phone, 'View').click();
  await shown(phone, '4 updates and 3 locations waiting').waitFor();
  await snap(phone, 'sync-trip');
  expect(await shown(office, 'In transit').count()).toBe(0);

  // The steps are let through one at a time, to see each reach the office by itself.
  const gates = new Map<string, () => void>();
  await phone.context().route(/\/(arrive|pod|end)$/, async (route) => {
    const step = route.request().url().split('/').pop() ?? '';
    await new Promise<void>((open) => gates.set(step, open));
    await route.continue();
  });
  const letThrough = async (step: string) => {
    await expect.poll(() => gates.has(step), PATIENTLY).toBe(true);
    gates.get(step)?.();
  };
  await phone.context().setOffline(false);
  await shown(office, 'In transit').waitFor();
  await shown(office, /19\.076.*72\.87/).waitFor();
  await letThrough('arrive');
  await shown(office, /^Arrived/).waitFor();
  await letThrough('pod');
  await shown(office, /Received by Sunil Naik/).waitFor();
  await office.getByRole('tab', { name: 'Trips' }).click();
  await shown(office, 'Running').waitFor();
  await letThrough('end');
  await shown(phone, 'Everything is sent').waitFor();
  await shown(office, trip.vehicleNo).click();
  await shown(office, /^Ended /).waitFor();

  const { items } = await firm.admin.send(podCalls.list, { params: { id: parcel.id } });
  expect(items).toHaveLength(1);
  expect(Math.abs(Date.parse(items[0]?.at ?? '') - signedAt)).toBeLessThan(
    10 * MINUTE_MS
  );
  expect((await pings()).map(({ lat }) => lat)).toEqual([
    PUNE.lat,
    LONAVLA.lat,
    MUMBAI.lat,
  ]);
  expect(
    await firm.admin.send(tripCalls.read, { params: { id: trip.id } })
  ).toMatchObject({
    status: 'completed',
    alerts: [],
  });
});

test('a phone reports for a trip that the office starts, until the office ends it', async () => {
  const { firm, trip, phone, pings } = await setOut(DRIVERS_PHONE);
  await shown(phone, 'Open trip').click();
  await startTrip(firm.admin, trip);
  await expect.poll(pings, PATIENTLY).toHaveLength(1);
  await endTrip(firm.admin, trip, { reason: 'Breakdown' });
  await shown(phone, 'Completed').waitFor();
  await phone.waitForFunction(
    "!Object.keys(localStorage).some((key) => key.startsWith('tracked-trip'))"
  );
  await drive(phone, HOUR_MS, LONAVLA);
  await phone.reload();
  await shown(phone, 'Completed').waitFor();
  expect(await pings()).toHaveLength(1);
});
