import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { button, field, fillParcel, openNewBooking, shown } from './support/counter';
import { openStage } from './support/stage';

const stage = await openStage();
const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };
let firm: Firm;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  firm = await Firm.open(stage.server);
});

test.each([PHONE, DESK])(
  'a picker fills a window $width wide, and scrolls to the last of several pages',
  async (viewport) => {
    const letter = (n: number) => String.fromCharCode(65 + (n % 26));
    for (let n = 0; n < 120; n++) {
      const code = `Z${letter(Math.floor(n / 26))}${letter(n)}`;
      const place = { city: 'Nashik', stateCode: '27' };
      await firm.admin.send(branchCalls.create, {
        body: { id: randomUUID(), name: `Yard ${code}`, code, ...place },
      });
    }
    const page = await stage.signIn(firm.admin.email, { viewport });
    await openNewBooking(page);
    await button(page, /^From branch/).click();
    await button(page, /^Yard ZAH/).hover();
    const last = button(page, /^Yard ZEP/);
    await expect
      .poll(() => page.mouse.wheel(0, 900).then(() => last.count()), { timeout: 30_000 })
      .toBe(1);
    await last.click();
    await button(page, /^From branch\s*Yard ZEP/).waitFor();
  }
);

test('at a desk a sheet is a dialog in the middle, which a narrower window leaves filled', async () => {
  const page = await stage.signIn(firm.admin.email, { viewport: DESK });
  await openNewBooking(page);
  await button(page, /^Consignor/).click();
  await button(page, 'Add a party').click();
  await field(page, 'Name').fill('Godavari Mills');
  const top = (await page.getByRole('heading', { name: 'New party' }).boundingBox())?.y;
  const foot = await button(page, 'Save party').boundingBox();
  const under = DESK.height - (foot?.y ?? 0) - (foot?.height ?? 0);
  expect(Math.abs((top ?? 0) - under)).toBeLessThan(16);

  await page.setViewportSize(PHONE);
  await page.getByRole('tablist', { includeHidden: true }).waitFor();
  expect(await field(page, 'Name').inputValue()).toBe('Godavari Mills');
});

test('a date is typed day first, even in an American browser', async () => {
  const page = await stage.signIn(firm.admin.email, { locale: 'en-US' });
  await openNewBooking(page);
  await fillParcel(page);
  const date = field(page, 'Pickup date');
  await date.fill('1/25/2027');
  await date.blur();
  await shown(page, /^Write the day first/).waitFor();

  await date.fill('8/1');
  await date.blur();
  await expect.poll(() => date.inputValue()).toBe('8 Jan 2027');
  await page.locator('input[type=date]').first().fill('2027-01-09');
  await expect.poll(() => date.inputValue()).toBe('9 Jan 2027');

  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'PUN-26-000001' }).waitFor();
  const { items } = await firm.admin.send(bookingCalls.list, { query: {} });
  expect(items).toMatchObject([{ pickupDate: '2027-01-09' }]);
});

test('an optional date that cannot be read stops the save, and is not dropped', async () => {
  const page = await stage.signIn(firm.admin.email);
  await openNewBooking(page);
  await fillParcel(page);
  await button(page, /^More details/).click();
  const date = field(page, 'Expected by');
  await date.fill('31/13');
  await button(page, 'Save').click();
  await shown(page, 'Check the details marked in red').waitFor();
  await shown(page, /^Write the day first/).waitFor();

  await date.fill('31/1');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'PUN-26-000001' }).waitFor();
  const { items } = await firm.admin.send(bookingCalls.list, { query: {} });
  expect(items).toMatchObject([{ expectedDate: '2027-01-31' }]);
});
