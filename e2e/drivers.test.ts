import { memberCalls } from '@lorrybook/domain/company/members';
import { hi } from '@lorrybook/domain/language/hi';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { storedPings } from '../bench/simulation/drafts';
import { Firm } from '../server/src/testing/firm';
import { LONAVLA } from '../server/src/testing/pings';
import { HIRED, planTrip } from '../server/src/testing/trips';
import { openAt, sheet } from './support/accounts';
import { button, buttonWith, field, heading, shown } from './support/counter';
import { layoutFaults } from './support/inspect';
import { savedForOffline } from './support/offline';
import { answer, DRIVERS_PHONE, sign } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const HINDI_PHONE = {
  ...DRIVERS_PHONE,
  locale: 'hi-IN',
  viewport: { width: 360, height: 640 },
};

function say(english: string): string {
  const hindi = hi.phrases[english] ?? hi.faults[english];
  expect(hindi, english).toBeDefined();
  return hindi;
}

/** What the test firm typed, places, months and units: these are never translated. */
const NOT_OURS =
  /Lorrybook|English|Sahyadri Roadlines|Deccan Auto Parts|Konkan Hardware|Market Yard|Dock Road|Cartons|Baldev Singh|Ramu|Pune|Mumbai|Lonavla|Maharashtra|name@example.com|\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|am|pm|kg|alt)\b/g;

/** Finds English that never went through `t`, which the type checker cannot. */
async function look(page: Page, name: string): Promise<void> {
  await snap(page, `hindi-${name}`);
  const spoken = await page.locator('body').ariaSnapshot();
  const words = spoken.replace(/^ *- '?[/a-z]+|\[[^\]]*\]/gm, '').replace(NOT_OURS, '');
  expect.soft(words.match(/.*[a-z]{2}.*/g) ?? [], name).toEqual([]);
  expect.soft(await layoutFaults(page), name).toEqual([]);
}

async function linkIn(page: Page, title: string): Promise<string> {
  const message = await sheet(page, title)
    .getByText(/\/app\//)
    .innerText();
  return message.slice(message.lastIndexOf('\n') + 1);
}

const tap = (page: Page, english: string) => button(page, say(english)).last().click();

test('a hired driver runs his whole trip from its link, in Hindi and partly offline, while the office and the public follow', async () => {
  const firm = await Firm.open(stage.server);
  const parcel = await firm.book({ freightTerms: 'to_pay' });
  const trip = await planTrip(firm, [parcel], HIRED);
  const office = await openAt(stage, firm.admin.email, `trips/${trip.id}`);
  await button(office, 'Send the driver a link').click();
  const link = await linkIn(office, 'Link for Baldev Singh');
  await snap(office, 'driver-link');
  await button(sheet(office, 'Link for Baldev Singh'), 'Close').click();
  const customer = await stage.visit(`/t/${parcel.id}`);

  const phone = await stage.visit(link, HINDI_PHONE);
  const goTo = ({ lat, lng }) =>
    phone.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
  await button(phone, say('Start Trip')).waitFor();
  await look(phone, 'planned');
  await tap(phone, 'Start Trip');
  await shown(phone, say('Tracking is on')).waitFor();
  await shown(office, /18\.520.*73\.85/).waitFor();
  await shown(customer, 'In transit').waitFor();
  await snap(office, 'driver-link-running');
  await look(phone, 'running');

  await savedForOffline(phone, '/trips', '/trips/:id');
  await phone.context().setOffline(true);
  await phone.goto(link);
  await shown(phone, say('Tracking is on')).waitFor();
  stage.server.setClock(Date.now() + 3_600_000);
  await phone.clock.setSystemTime(Date.now() + 3_600_000);
  await goTo(LONAVLA);
  await tap(phone, 'More for this trip');
  await sheet(phone, trip.vehicleNo).waitFor();
  await look(phone, 'menu');
  await answer(phone, trip.vehicleNo, say('Unload at a hub'));
  await look(phone, 'unload');
  await tap(phone, 'Back');
  await tap(phone, 'Mark Arrived');
  await sheet(phone, say('Arrived at')).waitFor();
  await look(phone, 'arrive');
  await answer(phone, say('Arrived at'), /^Mumbai/);
  await tap(phone, 'Could not deliver');
  await tap(phone, 'Premises closed');
  await look(phone, 'attempt');
  await answer(phone, say('Could not deliver'), say('Save attempt'));
  await look(phone, 'attempted');
  await tap(phone, 'View');
  await heading(phone, say('Sync')).waitFor();
  await look(phone, 'sync');
  await tap(phone, 'Back');

  await button(phone, say('Deliver {number}').replace('{number}', parcel.number)).click();
  await field(phone, say('Received by')).waitFor();
  await look(phone, 'deliver');
  await tap(phone, 'Save delivery');
  await shown(phone, say('Enter the receiver’s name')).waitFor();
  await look(phone, 'deliver-errors');
  await field(phone, say('Received by')).fill('सुनील नाइक');
  await phone.getByRole('radio', { name: say('Cash') }).click();
  await tap(phone, 'Take photo');
  await button(phone, say('Capture')).waitFor();
  await look(phone, 'camera');
  await answer(phone, say('Photo'), say('Capture'));
  await sign(phone, say('Signature pad'));
  await look(phone, 'signed');
  await tap(phone, 'Save delivery');
  await button(phone, say('End Trip')).waitFor();
  await look(phone, 'delivered');
  await tap(phone, 'End Trip');
  await look(phone, 'end');
  await answer(phone, /^MH12AB1234/, say('End Trip'));
  await shown(phone, say('Completed')).waitFor();

  await phone.context().setOffline(false);
  await shown(office, 'Completed').waitFor();
  await shown(customer, /^Delivered/).waitFor();
  await shown(phone, say('This trip is over')).waitFor();
  await look(phone, 'over');
  const done = await firm.admin.send(tripCalls.read, { params: { id: trip.id } });
  expect(done.consignments).toMatchObject([
    { outcome: 'delivered', collectedPaise: 105_000 },
  ]);
  expect(await storedPings(firm.admin, trip.id)).toContainEqual(
    expect.objectContaining({ lat: LONAVLA.lat })
  );
  await button(office, 'Driver’s link is on').waitFor({ state: 'hidden' });
  await phone.goto(link);
  await shown(phone, say('This link has ended')).waitFor();
  await look(phone, 'link-ended');
});

test('a link asks before it signs a clerk out, and stops when it is revoked', async () => {
  const firm = await Firm.open(stage.server);
  const trip = await planTrip(firm, [await firm.book()], HIRED);
  const office = await openAt(stage, firm.admin.email, `trips/${trip.id}`);
  await button(office, 'Send the driver a link').click();
  const link = await linkIn(office, 'Link for Baldev Singh');
  await office.goto(link);
  await answer(office, 'Sign out Meera Joshi?', 'Cancel');
  await office.getByRole('tab', { name: 'Invoices' }).waitFor();

  const phone = await stage.visit(link);
  await button(phone, 'Start Trip').waitFor();
  await office.goto(`/app/trips/${trip.id}`);
  await button(office, 'Driver’s link is on').click();
  await answer(office, 'Baldev Singh has a link', 'End the link');
  await shown(phone, 'This link has ended').waitFor();
});

test('a driver with no e-mail signs in with the office’s code, in his phone’s language until he picks another', async () => {
  const firm = await Firm.open(stage.server);
  const office = await openAt(stage, firm.admin.email, 'settings/staff');
  await button(office, 'Invite').click();
  await office.getByRole('radio', { name: 'Driver' }).click();
  await field(office, 'Name').fill('Ramu');
  await snap(office, 'driver-add');
  await button(office, 'Add and show code').click();
  const link = await linkIn(office, 'Sign-in code for Ramu');
  await snap(office, 'driver-code');

  const phone = await stage.visit('/app/', { ...HINDI_PHONE, permissions: [] });
  await button(phone, say('Driver with a code')).waitFor();
  await look(phone, 'welcome');
  await field(phone, say('E-mail')).fill('name@example.com');
  await tap(phone, 'Send code');
  await button(phone, say('Change e-mail')).waitFor();
  await look(phone, 'mailed');
  await tap(phone, 'Driver with a code');
  await field(phone, say('Code')).fill('1111 2222 3333 4444');
  await tap(phone, 'Sign in');
  await shown(
    phone,
    say('That code is wrong, used or expired. Ask the office for a new one.')
  ).waitFor();
  await look(phone, 'code');
  await phone.goto(link);
  await tap(phone, 'Sign in');
  await shown(phone, say('No trips yet')).waitFor();
  await look(phone, 'no-trips');

  const [ramu] = await firm.admin.listAll(memberCalls.list, { q: 'Ramu' });
  await planTrip(firm, [await firm.book()], { driverMemberId: ramu.id });
  await shown(phone, say('Open trip')).waitFor();
  await look(phone, 'trips');
  await shown(phone, say('Open trip')).click();
  await tap(phone, 'Start Trip');
  await shown(phone, say('Tracking is manual')).waitFor();
  await look(phone, 'manual');
  await tap(phone, 'Post where you are');
  await look(phone, 'town');
  await tap(phone, 'Close');
  await phone.getByRole('tab', { name: say('Profile') }).click();
  await buttonWith(phone, say('Inbox')).click();
  await shown(phone, 'MH12AB1234 पर नई ट्रिप').waitFor();
  await look(phone, 'inbox');
  await tap(phone, 'Back');
  await look(phone, 'profile');
  await tap(phone, 'Edit your details');
  await look(phone, 'details');
  await tap(phone, 'Close');
  await phone.getByRole('radio', { name: 'English' }).click();
  await phone.getByRole('tab', { name: 'Trips' }).click();
  await shown(phone, 'Open trip').waitFor();
  await phone.reload();
  await shown(phone, 'Open trip').waitFor();
});
