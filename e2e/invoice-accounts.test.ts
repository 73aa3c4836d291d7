import type { Party } from '@lorrybook/domain/parties/calls';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, expect, test, vi } from 'vitest';
import { Books } from '../server/src/testing/books';
import { signIn } from '../server/src/testing/firm';
import { finish, group, openAt, PAYABLE, reads, sheet } from './support/accounts';
import { button, field, printed, shown } from './support/counter';
import { downloadFrom } from './support/files';
import { openStage, snap } from './support/stage';

const LONG_NAME = 'Kaveri Heavy Engineering and Castings Private Limited';
const stage = await openStage();
let books: Books;
let kaveri: Party;

async function moveTo(day: string) {
  stage.server.setClock(`${day}T06:00:00Z`);
  books.admin.tokens = (await signIn(stage.server, books.admin.email)).tokens;
}

beforeEach(async () => {
  stage.server.setClock('2026-10-15T06:00:00Z');
  books = await Books.open(stage.server, { ...PAYABLE, autoInvoice: 'off' });
  kaveri = await books.firm.addParty({ name: LONG_NAME, gstin: '29ZZZCK3003C1ZE' });
  await books.bill(10_000_00, { partyId: kaveri.id });
  await moveTo('2026-12-01');
  await books.bill(20_000_00, { partyId: kaveri.id });
  await books.pay((await books.bill(4_000_00)).id, 4_200_00);
  await moveTo('2027-01-06');
  await books.bill(1_20_00_000_00, { partyId: kaveri.id });
  await books.pay((await books.bill(1_500_00)).id, 575_00);
});
const open = (path: string, options?) => openAt(stage, books.admin.email, path, options);
const listed = (page) => async () =>
  (await button(page, /INV\/26-27/).allInnerTexts())
    .map((text) => Number(/\/(\d{5})/.exec(text)?.[1]))
    .sort();

test('the list sums up, marks what is overdue, and narrows by status, date and search', async () => {
  const page = await open('invoices');
  await reads(button(page, /^Outstanding/), '₹1,26,32,500');
  await snap(page, 'invoices');
  await button(page, /^Overdue/).click();
  await expect.poll(listed(page)).toEqual([1, 2]);
  await shown(page, 'Due 14 Nov 2026, 53 days overdue').waitFor();
  await snap(page, 'invoices-overdue');
  await button(page, 'Print all').click();
  await expect
    .poll(async () => (await printed(page).textContent())?.match(/(?<=Number)INV.{12}/g))
    .toEqual(['INV/26-27/00001', 'INV/26-27/00002']);

  await button(page, 'Filter, 1').click();
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await snap(page, 'invoices-filter');
  await finish(sheet(page, 'Filter invoices'), 'Show invoices');
  await expect.poll(listed(page)).toEqual([2, 3]);
  await page.getByRole('searchbox').fill('deccan');
  await expect.poll(listed(page)).toEqual([3]);
  await page.getByRole('searchbox').fill('nobody');
  await button(page, 'Clear filters').click();
  await button(page, /^Outstanding/).waitFor();
});

test('ageing leads to a statement, where one receipt settles the oldest invoices first', async () => {
  const page = await open('ageing');
  await reads(
    group(page, 'All parties'),
    'Not due ₹1,26,01,000.00 1–30 days late ₹21,000.00 31–60 days late ₹10,500.00'
  );
  await snap(page, 'ageing');
  const csv = await downloadFrom(button(page, 'Export as CSV'));
  expect(String(csv.bytes)).toContain(
    `${LONG_NAME},12600000.00,21000.00,10500.00,0.00,0.00,12631500.00,0.00,0.00,12631500.00`
  );

  await button(page, /^Kaveri/).click();
  await button(page, 'Record receipt').click();
  await field(page, 'Amount received').fill('15,000');
  await finish(sheet(page, 'Record receipt'), 'Save payment');
  await reads(group(page, 'Balance'), '₹1,26,16,500.00');
  await snap(page, 'statement');
  expect(
    (await books.list({ partyId: kaveri.id })).map(({ paidPaise }) => paidPaise)
  ).toEqual([0, 4_500_00, 10_500_00]);

  await button(page, /^Invoice.*00001/).click();
  await button(page, 'Reverse the payment of ₹10,500.00').click();
  const whole = page.getByRole('switch', { name: /Reverse the whole receipt/ });
  await whole.click();
  await reads(sheet(page, 'Reverse payment'), '₹10,500.00 will no longer count');
  await whole.click();
  await reads(
    sheet(page, 'Reverse payment'),
    '₹15,000.00 on 2 bills will no longer count'
  );
  await field(page, 'Reason').fill('Cheque bounced');
  await snap(page, 'reversal');
  await finish(sheet(page, 'Reverse payment'), 'Reverse payment');
  await button(page, 'Back').click();
  await reads(group(page, 'Balance'), '₹1,26,31,500.00');
});

test('ageing and Record receipt explain an advance that has no invoice yet', async () => {
  await books.firm.book({ advance: { amountPaise: 400_00, method: 'cash' } });
  const page = await open('ageing');
  await reads(button(page, /^Deccan/), 'Advances, not yet invoiced');
  await reads(button(page, /^Deccan/), 'Balance ₹600.00');
  await snap(page, 'ageing-advance');
  await button(page, /^Deccan/).click();
  await reads(group(page, 'Balance'), '₹600.00');
  await button(page, 'Record receipt').click();
  await reads(sheet(page, 'Record receipt'), 'Their advances of ₹400.00');
  await snap(page, 'receipt-advance');
});

test('a statement starts from the opening balance, and goes out as PDF and CSV', async () => {
  const page = await open('invoices');
  await button(page, 'Statements').click();
  await button(sheet(page, 'Statement for'), /^Deccan/).click();
  await button(page, /^Opening balance None/).click();
  await field(page, 'Balance in your old books').fill('25,000');
  await page.getByLabel('As of').fill('2026-09-30');
  await snap(page, 'opening-balance');
  await finish(sheet(page, 'Opening balance'), 'Save');
  await reads(group(page, 'Balance'), '₹26,000.00');

  await button(page, 'Share statement').click();
  await page.getByRole('radio', { name: 'This month' }).click();
  await snap(page, 'statement-export');
  const csv = await downloadFrom(button(page, 'CSV'));
  expect(String(csv.bytes).trim().split('\r\n').slice(1)).toEqual([
    '2027-01-01,Brought forward,,,,,25000.00',
    '2027-01-06,Invoice,INV/26-27/00005,,1575.00,,26575.00',
    '2027-01-06,Payment,INV/26-27/00005,Bank,,575.00,26000.00',
  ]);
  await button(page, 'PDF').click();
  await expect.poll(() => printed(page).textContent()).toContain('Balance due₹26,000.00');
});

test('month end hands over last month’s files, one by one or as a zip', async () => {
  await books.deliver({ pickupDate: '2026-12-30' });
  const page = await open('month-end');
  await button(page, 'Earlier month').click();
  await reads(group(page, 'Totals'), 'Sales before GST ₹24,000.00 GST charged ₹1,200.00');
  await shown(page, '1 consignment still unbilled').waitFor();
  await snap(page, 'month-end');

  const b2b = await downloadFrom(button(page, /^Invoices to registered parties/));
  expect(b2b.name).toBe('gstr1-2026-12-b2b.csv');
  expect(String(b2b.bytes)).toContain(
    'INV/26-27/00002,01-Dec-2026,21000.00,29-Karnataka'
  );
  const zip = unzipSync((await downloadFrom(button(page, 'Export all as zip'))).bytes);
  expect(Object.keys(zip)).toEqual([
    ...['b2b', 'b2cs', 'hsn-b2b', 'hsn-b2c', 'docs'].map(
      (file) => `gstr1-2026-12-${file}.csv`
    ),
    'sales-register-2026-12.csv',
  ]);
  expect(strFromU8(zip[b2b.name] as Uint8Array)).toBe(String(b2b.bytes));

  await button(page, 'Earlier month').click();
  await shown(page, 'Nothing issued this month').waitFor();
});

test.each([
  ['small', { viewport: { width: 360, height: 640 } }],
  ['desk', { viewport: { width: 1280, height: 800 } }],
])('a crore and a long name stay inside a %s screen', async (size, options) => {
  const page = await open('invoices', options);
  const [invoice] = await books.list({ partyId: kaveri.id });
  await books.deliver({ consignorId: kaveri.id, freightPaise: 12_00_00_000_00 });
  for (const path of [
    'invoices',
    `invoices/${invoice?.id}`,
    `invoices/new?partyId=${kaveri.id}`,
    `statement/${kaveri.id}`,
    'ageing',
  ]) {
    await page.goto(`/app/${path}`);
    // The saved answer is redrawn when the fresh one comes, and a replaced node has no box.
    const amount = shown(page, /₹\d+,\d\d,\d\d,\d{3}/);
    const box = await vi.waitUntil(() => amount.boundingBox(), { timeout: 30_000 });
    expect(box && box.x + box.width).toBeLessThan(options.viewport.width);
    expect(box?.height).toBeLessThan(50);
    await snap(page, `${size}-${path.replace(/[\da-f-]{36}|\W/g, '_')}`);
  }
});
