import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import {
  button,
  field,
  fillParcel,
  openNewBooking,
  openPrinted,
  pick,
  shown,
} from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let firm: Firm;
beforeEach(async () => {
  firm = await Firm.open(stage.server);
});

const NUMBER = /^PUN-\d\d-\d{6}$/;
const bookings = async () =>
  (await firm.admin.send(bookingCalls.list, { query: {} })).items;

/** Signs in, lets the Bookings list save what the counter needs, and cuts the connection. */
async function goOffline(): Promise<Page> {
  const page = await stage.signIn(firm.admin.email);
  for (const path of ['/parties/recent', '"/parties"', '/rates']) {
    await page.waitForFunction(
      `Object.keys(localStorage).some((key) => key.includes('${path}'))`
    );
  }
  await page.context().setOffline(true);
  await shown(page, 'Offline').waitFor();
  return page;
}

async function saveAsPending(page: Page) {
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Pending number' }).waitFor();
}

test('offline, a booking for a new party waits with a printable label, then gets its number', async () => {
  await firm.book({ destCity: 'Nashik', destStateCode: '27' });
  await firm.admin.send(rateCalls.save, {
    params: { id: randomUUID() },
    body: { fromCity: 'Pune', toCity: 'Nashik', basis: 'per_package', ratePaise: 12_000 },
  });
  const page = await goOffline();
  await openNewBooking(page);
  await pick(page, 'Consignor', 'Deccan', '98765');
  await button(page, /^Consignee/).click();
  await page.getByRole('searchbox').fill('Godavari Seeds');
  await snap(page, 'picker-offline');
  await button(page, 'Add “Godavari Seeds”').click();
  await field(page, 'Phone').fill('9822011223');
  await pick(page, 'City', 'Nashik', 'nas');
  await button(page, 'Save party').click();
  await field(page, 'Count').fill('2');
  await field(page, 'Weight of each').fill('25');
  await page.getByRole('radio', { name: 'Paid' }).click();
  await saveAsPending(page);
  await snap(page, 'detail-pending');

  const labels = await openPrinted(page, 'Labels');
  expect(await labels.locator('.label').last().innerText()).toMatch(
    /Pending number\s+2 of 2.*Godavari Seeds/s
  );
  const printedCode = await labels.locator('.code').last().innerHTML();
  await button(page, 'Back').click();
  const pendingCard = button(page, /^Pending number/);
  await pendingCard.waitFor();
  await snap(page, 'bookings-pending');
  await pendingCard.click();

  const reconnectedAt = Date.now();
  await page.context().setOffline(false);
  await page.getByRole('heading', { name: NUMBER }).waitFor();
  expect(await bookings()).toMatchObject([
    { consigneeName: 'Godavari Seeds', freightPaise: 24_000, freightTerms: 'paid' },
    {},
  ]);
  expect(Date.parse((await bookings())[0].createdAt)).toBeLessThan(reconnectedAt);
  expect(
    await (await openPrinted(page, 'Labels')).locator('.code').last().innerHTML()
  ).toBe(printedCode);
  await button(page, 'Back').click();
  await pendingCard.waitFor({ state: 'hidden' });
});

test('a refused booking is fixed on its form, and keeps its id', async () => {
  const other = await firm.addParty({ name: 'Konkan Tools', city: 'Mumbai' });
  const page = await goOffline();
  await openNewBooking(page);
  await fillParcel(page);
  await saveAsPending(page);
  const id = page.url().split('/').pop();
  await firm.admin.send(partyCalls.remove, { params: { id: firm.consignee.id } });
  await page.context().setOffline(false);
  await shown(page, 'This booking was refused').waitFor();
  await snap(page, 'detail-refused');

  await button(page, 'Fix').last().click();
  await page
    .getByRole('alert')
    .getByText('Consignee not found', { exact: true })
    .waitFor();
  expect(await field(page, 'Count').inputValue()).toBe('3');
  await snap(page, 'form-fix');
  await pick(page, 'Consignee', 'Konkan Tools');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: NUMBER }).waitFor();
  expect(await bookings()).toMatchObject([{ id, consigneeId: other.id }]);
});

test('a waiting booking that is sent during its edit is edited, and not booked twice', async () => {
  const page = await goOffline();
  await openNewBooking(page);
  await fillParcel(page);
  await saveAsPending(page);
  await button(page, 'Edit').click();
  await field(page, 'Count').fill('7');
  await page.context().setOffline(false);
  await expect.poll(bookings, { timeout: 20_000 }).toHaveLength(1);

  await button(page, 'Save').click();
  await shown(page, /^Already booked as PUN/).waitFor();
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: NUMBER }).waitFor();
  expect(await bookings()).toMatchObject([{ packageCount: 7 }]);
});

test('a waiting booking can be discarded', async () => {
  const page = await goOffline();
  await openNewBooking(page);
  await fillParcel(page);
  await saveAsPending(page);
  await button(page, 'Discard booking').click();
  await button(page.getByRole('dialog'), 'Discard booking').click();
  await page.getByRole('heading', { name: 'Bookings', exact: true }).waitFor();
  await page.context().setOffline(false);
  await shown(page, 'No bookings yet').waitFor();
  expect(await bookings()).toEqual([]);
});
