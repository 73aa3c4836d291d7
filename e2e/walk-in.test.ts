import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { button, field, openNewBooking, pick, printed } from './support/counter';
import { loseSignal, savedForOffline } from './support/offline';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let firm: Firm;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(stage.server);
});

const newest = async () => {
  const { items } = await firm.admin.send(bookingCalls.list, { query: {} });
  return firm.admin.send(bookingCalls.read, { params: { id: items[0].id } });
};
const cursorIn = (page: Page, label: string) =>
  page.locator(`[aria-label="${label}"]:focus`).waitFor();
const searchOf = (page: Page, title: string) =>
  page
    .getByRole('dialog', { name: title, exact: true })
    .locator('[role=searchbox]:focus')
    .waitFor();

/** Presses Enter until this field or choice has the focus. */
async function enterUpTo(page: Page, label: string) {
  const there = page.locator(`[aria-label="${label}"]:focus-within`);
  for (let presses = 0; !(await there.count()); presses++) {
    expect(presses).toBeLessThan(15);
    await page.keyboard.press('Enter');
  }
}

test('a To Pay walk-in takes 10 taps to print on a phone, and the next takes only keys at a desk', async () => {
  const body = { id: randomUUID(), name: 'Nagpur Hub', code: 'NAG', city: 'Nagpur' };
  await firm.admin.send(branchCalls.create, { body });
  const page = await stage.signIn(firm.admin.email);
  const { keyboard } = page;
  await page.evaluate(
    'window.taps = 0; addEventListener("pointerdown", () => window.taps++, true)'
  );
  await openNewBooking(page);
  await button(page, /^Consignor/).click();
  for (const [row, name, phone] of [
    ['Consignor', 'Asha Kulkarni', '9000000001'],
    ['Consignee', 'Vidarbha Seeds', '9000000002'],
  ]) {
    await searchOf(page, row);
    await keyboard.type(name);
    await button(page, `Add “${name}”`).click();
    await cursorIn(page, 'Phone');
    await keyboard.type(phone);
    if (row === 'Consignee') {
      await keyboard.type('\n');
      await searchOf(page, 'City');
      await keyboard.type('Nagpur');
      await button(page, /^Nagpur\s*Maharashtra/).click();
    }
    await snap(page, `walk-in-${row}`);
    await button(page, 'Save party').click();
  }
  await cursorIn(page, 'Count');
  await keyboard.type('2\n15\n');
  await enterUpTo(page, 'Freight');
  await keyboard.type('600');
  await page.getByRole('radio', { name: 'To Pay' }).click();
  await page.getByRole('radio', { name: 'Private person' }).click();
  await snap(page, 'walk-in-form');
  await button(page, 'Save and print LR').click();
  await expect.poll(() => printed(page).textContent()).toContain('PUN-26-000001');
  expect(await page.evaluate('window.taps')).toBeLessThanOrEqual(10);
  expect(await newest()).toMatchObject({
    freightTerms: 'to_pay',
    consignor: { name: 'Asha Kulkarni', city: 'Pune' },
    destCity: 'Nagpur',
    destBranchId: body.id,
    weightKg: 30,
  });

  await page.setViewportSize({ width: 1280, height: 800 });
  await button(page, 'Next booking').press('Enter');
  await page.locator(':focus', { hasText: /^Consignor/ }).waitFor();
  await keyboard.type('Imran Shaikh\n', { delay: 30 });
  await cursorIn(page, 'Phone');
  await keyboard.type('9000000003');
  await enterUpTo(page, 'GSTIN');
  await keyboard.press('Enter');
  await searchOf(page, 'Consignee');
  await keyboard.type('konk\n');
  await page.locator(':focus', { hasText: /^From branch/ }).waitFor();
  await enterUpTo(page, 'Count');
  await keyboard.type('3\n10\n');
  await enterUpTo(page, 'Freight');
  await keyboard.type('750');
  await enterUpTo(page, 'Freight terms');
  expect(await page.locator('[aria-checked=true]:focus').innerText()).toBe('To Pay');
  await keyboard.press('ArrowRight');
  await enterUpTo(page, 'Who is paying');
  await keyboard.press('Space');
  await enterUpTo(page, 'Received now');
  await snap(page, 'walk-in-desk');
  await keyboard.press('Enter');
  await expect.poll(() => printed(page).textContent()).toContain('PUN-26-000002');
  expect(await newest()).toMatchObject({
    freightTerms: 'to_be_billed',
    consignor: { name: 'Imran Shaikh', kind: 'business' },
    consigneeName: 'Konkan Hardware',
    destBranchId: null,
    freightPaise: 75_000,
  });
});

test('offline, a party that the device holds is offered, and one that it does not is matched at sync', async () => {
  const page = await stage.signIn(firm.admin.email);
  await savedForOffline(page, '/parties', '/branches');
  await loseSignal(page);
  const unseen = await firm.addParty({ name: 'Zenith Traders', phone: '9000000009' });
  await openNewBooking(page);
  await button(page, /^Consignor/).click();
  await page.getByRole('searchbox').fill('DAP');
  await button(page, 'Add “DAP”').click();
  await field(page, 'Phone').fill(firm.consignor.phone);
  await button(page, /^Use Deccan/).waitFor();
  await snap(page, 'twin-offered');
  await button(page, 'Save party').click();
  const question = page.getByRole('dialog', { name: 'Is this party already saved?' });
  await snap(page, 'twin-asked');
  await button(question, /^Use Deccan/).click();

  await searchOf(page, 'Consignee');
  await page.keyboard.type('M/s Zenith Traders\n');
  await field(page, 'Phone').fill(unseen.phone);
  await pick(page, 'City', 'Use “Surat”', 'Surat');
  await button(page, 'Save party').click();
  await cursorIn(page, 'Count');
  await page.keyboard.type('1\n5\n');
  await field(page, 'Freight').fill('200');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Pending number' }).waitFor();
  await page.context().setOffline(false);
  await page.getByRole('heading', { name: 'PUN-26-000001' }).waitFor();
  expect(await newest()).toMatchObject({
    consignorId: firm.consignor.id,
    consigneeId: unseen.id,
    destStateCode: '24',
  });
  expect((await firm.admin.send(partyCalls.list, { query: {} })).items).toHaveLength(3);
});
