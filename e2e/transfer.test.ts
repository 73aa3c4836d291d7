import { expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { Firm } from '../server/src/testing/firm';
import { bookingRegister, csvRows, exportFile } from '../server/src/testing/imports';
import { button, field, openNewBooking, pick, shown } from './support/counter';
import { chooseCsv, downloadedText } from './support/files';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();

async function openTransfer({ admin }, row = undefined) {
  const page = await signIn(admin.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Import and export').click();
  if (row) await button(page, row).click();
  return page;
}

const PARTIES = `Customer list
Party Name;Mobile;Station;Opening Bal;Salesman
Shree Venkateshwara Steel and Hardware Mart Private Limited;98220 12345;Surat;₹1,25,00,000.50;Raju
श्री गणेश ट्रेडर्स;9822054321;Nashik;2,500 Cr;
Short Number;98220;Pune;;
Total;;;1,24,97,500.50;`;

test('parties are previewed with their faults, imported, mended and never doubled', async () => {
  const firm = await Firm.open(server);
  const page = await openTransfer(firm, /^Import parties/);
  await snap(page, 'import-guide');
  const template = await downloadedText(button(page, 'Download the template'));
  expect(csvRows(template)[0]).toHaveProperty('Opening balance');

  await chooseCsv(page, 'Name,City\n"Ganesh,Pune');
  await shown(page, /Row 2 has a quote/).waitFor();
  await snap(page, 'import-refused');

  await chooseCsv(page, PARTIES);
  await shown(page, 'Mobile “98220”: Enter a 10-digit phone number').waitFor();
  await shown(page, '₹1,24,97,500.50').waitFor();
  await snap(page, 'import-preview');
  await shown(page, 'Your headings are read as').scrollIntoViewIfNeeded();
  await snap(page, 'import-preview-foot');
  const faults = await downloadedText(button(page, 'Download the rows to fix'));
  expect(csvRows(faults)).toMatchObject([{ Row: '5', Column: 'Mobile', Value: '98220' }]);
  await button(page, 'Import 2 parties').click();
  await shown(page, '2 parties imported').waitFor();
  await snap(page, 'import-done');

  await chooseCsv(page, PARTIES.replace(';98220;', ';9822000000;'));
  await button(page, 'Import 1 party').click();
  await button(page, 'See parties').click();
  await shown(page, 'Short Number').waitFor();
  expect(csvRows(await exportFile(firm.admin, 'parties'))).toHaveLength(5);
});

test('a bookings import shows its progress, and resumes after a lost reply', async () => {
  const firm = await Firm.open(server);
  const page = await openTransfer(firm, /^Import bookings/);
  await chooseCsv(page, bookingRegister(700));
  await shown(page, '₹8,75,350').waitFor();
  await snap(page, 'import-bookings');

  let calls = 0;
  await page.route('**/imports/*/next', async (route) => {
    if (++calls !== 2) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Import 700 bookings').click();
  await shown(page, 'The import has stopped').waitFor();
  await shown(page, '250 of 700 bookings').waitFor();
  await snap(page, 'import-stopped');
  await button(page, 'Resume').click();
  await shown(page, '700 bookings imported').waitFor();
  await button(page, 'See bookings').click();
  await shown(page, /PUN-\d\d-000700/).waitFor();
  expect(csvRows(await exportFile(firm.admin, 'bookings'))).toHaveLength(700);
});

test('an unknown heading is chosen, and a missing phone is asked for at the first booking', async () => {
  const firm = await Firm.open(server);
  const page = await openTransfer(firm, /^Import parties/);
  await chooseCsv(page, 'Khata,Gaon,Baki\nGanesh Traders,Nashik,500');
  await shown(page, 'Still to choose: Name.').waitFor();
  await snap(page, 'import-columns');
  for (const [theirs, ours] of [
    ['Khata', 'Name'],
    ['Gaon', 'City'],
    ['Baki', 'Opening balance'],
  ]) {
    await pick(page, theirs, ours);
    await button(page, new RegExp(`^${theirs}.*${ours}`)).waitFor();
  }
  await snap(page, 'import-chosen');
  await button(page, 'Import 1 party').click();
  await shown(page, '1 party imported').waitFor();

  await page.getByRole('tab', { name: 'Bookings' }).click();
  await openNewBooking(page);
  await pick(page, 'Consignee', 'Ganesh Traders', 'Ganesh');
  await field(page, 'Phone').waitFor();
  await snap(page, 'import-lacking');
  await field(page, 'Phone').fill('9822012345');
  await button(page, 'Save party').click();
  await shown(page, 'Nashik · 98220 12345').waitFor();
});

test('a likely twin is left out, and a booking is found by its paper number', async () => {
  const firm = await Firm.open(server);
  const { pickupDate } = await firm.book();
  const page = await openTransfer(firm, /^Import bookings/);
  const row = `${pickupDate},Deccan Auto Parts,Konkan Hardware,Mumbai,30,1200,Paid`;
  await chooseCsv(
    page,
    `LR,Date,Consignor,Consignee,To,Weight,Freight,Terms\n900,${row}\n901,${row}`
  );
  await shown(page, /000001 has the same day and parties/).waitFor();
  await snap(page, 'import-twins');
  await page.getByRole('switch', { name: 'Leave out this row' }).click();
  await button(page, 'Import 1 booking').click();
  await button(page, 'See bookings').click();
  await page.getByRole('searchbox').fill('901');
  await page
    .getByText(/PUN-\d\d-000001/)
    .filter({ visible: true })
    .waitFor({ state: 'hidden' });
  await shown(page, /PUN-\d\d-000002/).click();
  await shown(page, 'Paper LR number').scrollIntoViewIfNeeded();
  await snap(page, 'import-paper-number');
});

test('a rate card is imported, and a later one shows what it changes', async () => {
  const page = await openTransfer(await Firm.open(server), /^Import rates/);
  for (const rate of [4, 5]) {
    await chooseCsv(page, `From,To,Per,Rate\nPune,Nagpur,kg,${rate}`);
    await shown(page, rate === 4 ? '₹4 per kg' : 'From ₹4 per kg to ₹5 per kg').waitFor();
    await snap(page, 'import-rates');
    await button(page, 'Import 1 rate').click();
    await shown(page, '1 rate imported').waitFor();
  }
  await button(page, 'See rates').click();
  await shown(page, /Nagpur/).waitFor();
});

test('the next consignment number goes up and not down', async () => {
  const firm = await Firm.open(server);
  await firm.book();
  const page = await openTransfer(firm, /^Next consignment number/);
  await button(page, /^Pune/).click();
  await shown(page, /^PUN-\d\d-000002$/).waitFor();
  await field(page, 'Go on from').fill('1');
  await button(page, /^Go on from/).click();
  await shown(page, 'Numbers only go up. Enter 2 or more').waitFor();
  await snap(page, 'next-number');
  await field(page, 'Go on from').fill('4521');
  await button(page, /^Go on from PUN-\d\d-004521/).click();
  await shown(page, /The next is PUN-\d\d-004521/).waitFor();
  expect((await firm.book()).number).toMatch(/-004521$/);
});

test('an admin downloads each kind of record', async () => {
  const books = await Books.open(server);
  await books.pay((await books.bill(150_000)).id, 57_500);
  const page = await openTransfer(books);
  await snap(page, 'transfer');
  const firstRow = async (kind) =>
    csvRows(await downloadedText(button(page, `Export ${kind}`)))[0];
  expect(await firstRow('parties')).toMatchObject({ Name: 'Deccan Auto Parts' });
  expect(await firstRow('bookings')).toMatchObject({ Freight: '1500.00' });
  expect(await firstRow('invoices')).toMatchObject({ Total: '1575.00' });
  expect(await firstRow('payments')).toMatchObject({ Amount: '575.00' });
});

test('a download leaves nothing in the browser, and one with no room says so', async () => {
  const page = await openTransfer(await Firm.open(server));
  const exportParties = page.getByRole('button', { name: 'Export parties' });
  expect(await downloadedText(exportParties)).toContain('Deccan Auto Parts');
  expect(String(await page.evaluate('caches.keys()'))).not.toContain('download');

  await page.evaluate(`void (Cache.prototype.put = async () => {
    throw new DOMException('Full', 'QuotaExceededError');
  })`);
  await exportParties.click();
  await page.getByText('The download broke off').waitFor();
});
