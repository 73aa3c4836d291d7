import { randomUUID } from 'node:crypto';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { csvRows } from '../server/src/testing/imports';
import { sendPartnerEvent } from '../server/src/testing/partner';
import { button, pick, shown } from './support/counter';
import { downloadedText } from './support/files';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();

const cardOf = (page, label) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).first().locator('..');

async function busyWeek() {
  server.setClock('2026-12-30T06:00:00Z');
  const books = await Books.open(server);
  const body = { id: randomUUID(), name: 'Nashik', code: 'NSK' };
  const nashik = await books.admin.send(branchCalls.create, { body });
  const dates = { pickupDate: '2026-12-30', expectedDate: '2027-01-03' };
  const prompt = await books.dispatch({ ...dates, freightPaise: 1_234_567_800 });
  const slow = await books.dispatch(dates);
  server.setClock('2027-01-04T06:00:00Z');
  for (const [docket, day] of [
    [prompt, '03'],
    [slow, '04'],
  ]) {
    await sendPartnerEvent(books.firm, books.partner, {
      docket,
      at: `2027-01-${day}T05:00:00Z`,
    });
  }
  await books.pay((await books.invoice([prompt])).id, 57_550, { tdsPaise: 3000 });
  for (let count = 0; count < 3; count++)
    await books.firm.book({
      originBranchId: nashik.id,
      pickupDate: '2027-01-04',
      expectedDate: `2027-01-0${5 + count}`,
    });
  server.setClock('2027-01-06T06:00:00Z');
  return books;
}

test('the report shows the period’s figures and chart, narrows, and exports', async () => {
  const page = await signIn((await busyWeek()).admin.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Reports').click();
  // Left where it clicked, the mouse would choose the bar that comes to lie under it.
  await page.mouse.move(0, 0);
  await shown(page, '1 of 2 deliveries').waitFor();
  expect(await cardOf(page, 'On time').innerText()).toContain('50%');
  expect(await cardOf(page, 'On time').innerText()).toContain('1 overdue, undelivered');
  expect(await cardOf(page, 'Invoiced').innerText()).toContain('₹1,29,62,961.90');
  expect(await cardOf(page, 'Collected').innerText()).toContain('₹575.50');
  const share = page.getByRole('progressbar', { name: 'Booked' });
  expect(await share.getAttribute('aria-valuenow')).toBe('60');

  const chart = page.getByRole('group', { name: 'Bookings by day' });
  expect(await chart.locator('rect').count()).toBe(2);
  await shown(page, 'The highest, 4 Jan 2027').waitFor();
  await snap(page, 'report');
  await button(chart, '29 Dec 2026: 0 bookings').click();
  await button(page, 'Later bar').click();
  await shown(page, /^30 Dec 2026$/).waitFor();
  await shown(page, /^2 bookings$/).waitFor();
  await share.scrollIntoViewIfNeeded();
  await snap(page, 'report-foot');

  const file = await downloadedText(button(page, 'Export CSV'));
  expect(file.startsWith('\uFEFFDate,')).toBe(true);
  expect(csvRows(file)).toMatchObject([
    { Date: '2026-12-30', Bookings: '2', Delivered: '2', 'On time (%)': '' },
    { Date: '2027-01-03', 'On time (%)': '100' },
    { Date: '2027-01-04', Booked: '3', 'Collected (₹)': '575.50' },
    { Date: 'Total', Bookings: '5', 'Invoiced (₹)': '12962961.90', 'TDS (₹)': '30.00' },
  ]);

  await button(page, /All branches/).click();
  await page.getByRole('radio', { name: 'FY 2026-27' }).click();
  await pick(page, 'Branch', 'Nashik');
  await snap(page, 'report-filter');
  await button(page, 'Show report').click();
  await page.getByRole('group', { name: 'Bookings by month' }).waitFor();
  expect(await cardOf(page, 'Invoiced').innerText()).toContain('₹0');
  await snap(page, 'report-year');

  await button(page, /Nashik/).click();
  await page.getByLabel('To', { exact: true }).fill('2026-03-01');
  await button(page, 'Show report').click();
  await shown(page, 'The last day cannot be before the first').waitFor();
  await page.getByLabel('To', { exact: true }).fill('2027-01-03');
  await button(page, 'Show report').click();
  await shown(page, 'Nothing in this period').waitFor();
  await snap(page, 'report-empty');
});

test('an open report, its CSV and month end follow a colleague’s work', async () => {
  const books = await busyWeek();
  const page = await signIn(books.admin.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Reports').click();
  await shown(page, '1 of 2 deliveries').waitFor();
  const exported = async () => csvRows(await downloadedText(button(page, 'Export CSV')));
  const before = await exported();

  const late = await books.dispatch({
    pickupDate: '2027-01-02',
    expectedDate: '2027-01-03',
  });
  await sendPartnerEvent(books.firm, books.partner, {
    docket: late,
    at: '2027-01-06T05:00:00Z',
  });
  await shown(page, '1 of 3 deliveries').waitFor();
  expect(await exported()).not.toEqual(before);

  await page.goto('/app/month-end');
  await shown(page, 'Export all as zip').waitFor();
  await button(page, 'Earlier month').click();
  await shown(page, 'Nothing issued this month').waitFor();
  server.setClock('2026-12-31T06:00:00Z');
  await books.invoice([await books.deliver({ pickupDate: '2026-12-31' })]);
  await shown(page, 'Export all as zip').waitFor();
});
