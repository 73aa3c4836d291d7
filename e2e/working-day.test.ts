import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { Firm } from '../server/src/testing/firm';
import { planTrip } from '../server/src/testing/trips';
import { group, openAt, reads, sheet } from './support/accounts';
import {
  button,
  field,
  fillParcel,
  heading,
  openNewBooking,
  pick,
  shown,
} from './support/counter';
import { answer } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let firm: Firm;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(stage.server);
});

async function startNewTrip(): Promise<Page> {
  const page = await openAt(stage, firm.admin.email, 'trips');
  await button(page, 'New Trip').first().click();
  return page;
}

async function tripsOn(q: string) {
  return (await firm.admin.send(tripCalls.list, { query: { q } })).items;
}

test('a new trip is loaded by scanner, and so is the trip once it is saved', async () => {
  const first = await firm.book();
  await firm.book();
  await planTrip(firm, [await firm.book()]);
  await firm.book({ type: 'ftl' });
  const page = await startNewTrip();
  const scan = async (text: string, outcome: string | RegExp) => {
    await field(page, 'Consignment number').last().fill(text);
    await page.keyboard.press('Enter');
    await shown(page, outcome).waitFor();
  };
  await field(page, 'Vehicle no.').fill('MH14XY9');
  await pick(page, 'Driver', 'Meera Joshi');
  await button(page, 'Scan labels').click();
  await scan(`${stage.server.url}/t/${first.id}`, 'PUN-26-000001 added');
  await scan('pun-26-1', 'PUN-26-000001 is already on this trip');
  await scan('pun-26-3', 'PUN-26-000003 is on another trip.');
  await scan('pun-26-4', /PUN-26-000004 is a full truck load/);
  await snap(page, 'trip-form-scan');
  await answer(page, 'Scan to load', 'Done');
  await button(page, 'Create Trip').click();
  await heading(page, 'MH14XY9').waitFor();

  await button(page, 'Scan').click();
  await scan('pun-26-2', 'PUN-26-000002 added');
  await button(page, 'Done').click();
  await shown(page, 'Mumbai · 2 consignments').waitFor();
  expect(await tripsOn('MH14XY9')).toMatchObject([{ consignmentCount: 2 }]);
});

test('the last truck and everything waiting take a tap each, and namesake towns stay apart', async () => {
  await planTrip(firm, [await firm.book()], { vehicleNo: 'MH14XY9', capacityKg: 750 });
  await firm.book({ destCity: 'Aurangabad', destStateCode: '27' });
  await firm.book({ destCity: 'Aurangabad', destStateCode: '10' });
  const page = await startNewTrip();
  await button(page, 'MH14XY9 · Meera Joshi').click();
  await button(page, 'Add consignments').click();
  await button(page, '+ All 2').click();
  await answer(page, 'Add consignments', 'Add 2 consignments');
  await button(page, 'Create Trip').click();
  await shown(page, 'Aurangabad (Maharashtra) · 1 consignment').waitFor();
  await shown(page, 'Aurangabad (Bihar) · 1 consignment').waitFor();
  expect((await tripsOn('MH14XY9'))[0]).toMatchObject({
    driverName: 'Meera Joshi',
    capacityKg: 750,
    destCities: ['Aurangabad (Maharashtra)', 'Aurangabad (Bihar)'],
  });
});

test('a walk-in customer’s phone is typed straight after their name', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await button(page, /^Consignor/).click();
  await sheet(page, 'Consignor').getByRole('searchbox').fill('Sunita Rane');
  await button(page, 'Add “Sunita Rane”').click();
  await field(page, 'Phone').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('9000000001');
  expect(await field(page, 'Phone').inputValue()).toBe('9000000001');
});

test('a mistyped freight that was paid shows as an excess, and the next booking is a tap away', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await field(page, 'Freight').fill('4500');
  await page.getByRole('radio', { name: 'Paid' }).click();
  await shown(page, 'The full amount').waitFor();
  await button(page, 'Save').click();
  await heading(page, 'PUN-26-000001').waitFor();
  await button(page, 'Edit').click();
  await field(page, 'Freight').fill('450');
  await button(page, 'Save').click();
  await reads(group(page, 'Amount to collect'), 'Received in excess ₹4,252.50');
  await shown(page, 'charges changed from ₹4,500.00 to ₹450.00').waitFor();

  await button(page, 'Next booking').click();
  await heading(page, 'New Booking').waitFor();
  expect(await field(page, 'Freight').inputValue()).toBe('');
  await button(page, 'Back').click();
  await heading(page, 'Bookings').waitFor();
});

test('an admin with no partner yet adds one on the way to handing over', async () => {
  const { id } = await firm.book();
  const page = await openAt(stage, firm.admin.email, `bookings/${id}`);
  await button(page, 'Hand to Partner').click();
  await button(page, /^Partner/).click();
  await button(page, 'Add a partner').click();
  await heading(page, 'Partners').waitFor();
  await button(page, /^(Add|New)/)
    .first()
    .click();
  await field(page, 'Name').fill('Malwa Carriers');
  await answer(page, 'New partner', 'Save');
  await button(page, 'Back').click();
  await pick(page, 'Partner', 'Malwa Carriers');
  await field(page, 'Docket').fill('MC-1');
  await answer(page, 'Hand to Partner', 'Hand over');
  await shown(page, 'Handed to Malwa Carriers').waitFor();
});

test('a payment link with no way to pay leads an admin to the setting', async () => {
  const books = await Books.open(stage.server);
  const { id } = await books.invoice([await books.deliver()]);
  const page = await openAt(stage, books.admin.email, `invoices/${id}`);
  await button(page, 'Send payment link').click();
  await answer(page, 'Send payment link', 'Add');
  await heading(page, 'Tax and invoices').waitFor();
});
