import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { button, field, openPrinted, shown } from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();

test('the list is filtered by terms and date, added up and printed, and Scan asks which booking a mark means', async () => {
  stage.server.setClock('2027-01-05T06:00:00Z');
  const firm = await Firm.open(stage.server);
  await firm.book({ freightTerms: 'to_pay', privateMark: 'RK/12' });
  stage.server.setClock('2027-01-06T06:00:00Z');
  await firm.book({
    freightTerms: 'to_pay',
    freightPaise: 45_000,
    privateMark: 'rk 12',
    partyInvoiceNo: '<b>881',
  });
  await firm.book();
  const page = await stage.signIn(firm.admin.email);
  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'To Pay' }).click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await snap(page, 'finding-filters');
  await button(page, 'Show bookings').click();
  await shown(page, '1 booking · 3 packages · 30 kg').waitFor();
  await snap(page, 'finding-list');
  await button(page, /^Totals and register/).click();
  await shown(page, /^Charges as booked/).waitFor();
  await snap(page, 'finding-totals');
  const register = await openPrinted(page, 'Print register');
  const text = await register.locator('body').innerText();
  expect(text).toMatch(
    /Today · To Pay.*PUN-26-000002.*Inv\. <b>881.*Total · 1 booking.*₹450\.00/s
  );
  expect(text).not.toContain('PUN-26-000001');

  await page.goto('/app/scan');
  await field(page, 'Consignment number').fill('RK12');
  await button(page, 'Open booking').click();
  await snap(page, 'finding-scan');
  await button(page, /^PUN-26-000001/).click();
  await page.getByRole('heading', { name: 'PUN-26-000001' }).waitFor();
});
