import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { bookDelivered, bookInTransit, deliver } from '../server/src/testing/trips';
import { finish, group, openAt, PAYABLE, reads, sheet } from './support/accounts';
import { downloadedText } from './support/files';
import { accessFaults, layoutFaults } from './support/inspect';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let books: Books;
let invoice: { id: string };
let onTheRoad: { id: string; number: string };
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(stage.server, { ...PAYABLE, dueDays: 2 });
  const delivered = [];
  for (const partyInvoiceNo of ['DT/0041', 'DT/0042', 'DT/0043'])
    delivered.push(await bookDelivered(books.firm, { partyInvoiceNo }));
  onTheRoad = await bookInTransit(books.firm, { freightPaise: 1_25_000_00 });
  invoice = await books.invoice([...delivered, onTheRoad].map(({ id }) => id));
  await books.pay(invoice.id, 10_000_00, { reference: 'UTR 5521' });
  stage.server.setClock('2027-01-12T06:00:00Z');
});

const press = (page, role, name) => page.getByRole(role, { name }).first().click();
const makeLink = async () =>
  new URL(
    (await books.admin.send(customerLinkCalls.make, { params: books.firm.consignor })).url
  ).pathname;

test('with no scripts, a customer finds a shipment and its POD, a bill and the statement', async () => {
  const page = await stage.visit(await makeLink(), { javaScriptEnabled: false });
  await page.getByRole('searchbox').fill('dt/0042');
  await press(page, 'button', 'Find');
  await page.waitForURL(/q=/);
  expect(await page.locator('.card').count()).toBe(1);
  await press(page, 'link', 'Proof of delivery');
  await page.getByText('Received by Sunil Naik').waitFor();
  await press(page, 'link', 'Bills');
  await press(page, 'link', 'View invoice');
  await page.getByText('Original for recipient').waitFor();
  await page.goBack();
  await press(page, 'link', 'Statement');
  await press(page, 'button', 'Show');
  await page.getByText('UTR 5521').waitFor();
});

test('its pages fit a small phone and a desk, and the list keeps itself current', async () => {
  const path = await makeLink();
  for (const [width, colorScheme] of [
    [360, 'dark'],
    [1280, 'light'],
  ] as const) {
    const page = await stage.visit(path, {
      viewport: { width, height: 900 },
      colorScheme,
    });
    for (const link of ['Shipments', 'Proof of delivery', 'Bills', 'Statement']) {
      await press(page, 'link', link);
      await page.waitForLoadState();
      await snap(page, `customer-${link}-${width}`, 100);
      expect([...(await layoutFaults(page)), ...(await accessFaults(page))]).toEqual([]);
    }
  }
  const page = await stage.visit(`${path}?q=${onTheRoad.number}`);
  await deliver(books.admin, onTheRoad);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await reads(page.locator('#view'), 'Proof of delivery');
});

test('staff make the link, remind, note a promise, and print the invoice with its PODs', async () => {
  const page = await openAt(
    stage,
    books.admin.email,
    `statement/${books.firm.consignor.id}`,
    {
      permissions: ['clipboard-read', 'clipboard-write'],
      hasTouch: false,
      isMobile: false,
    }
  );
  await press(page, 'button', 'Customer’s page');
  await press(page, 'button', 'Make a link');
  await reads(sheet(page, 'Customer’s page'), '/c/');
  await snap(page, 'customer-link');
  await page.keyboard.press('Escape');
  await press(page, 'button', 'Promised by');
  await sheet(page, 'Promised payment').getByRole('textbox').fill('20/01/2027');
  await finish(sheet(page, 'Promised payment'), 'Save');
  await press(page, 'button', 'Send reminder');
  await reads(sheet(page, 'Send reminder'), 'You promised payment by 20 Jan 2027');
  await press(page, 'button', 'Share message');
  await reads(sheet(page, 'Send reminder'), 'Last sent 12 Jan 2027');
  await snap(page, 'customer-reminder');
  await page.keyboard.press('Escape');
  await snap(page, 'customer-statement');
  await page.goto(`${stage.server.url}/app/ageing`);
  await page.getByText('Reminded 12 Jan 2027 · Promised by 20 Jan 2027').waitFor();

  await page.goto(`${stage.server.url}/app/invoices/${invoice.id}`);
  await press(page, 'button', 'With PODs');
  await reads(sheet(page, 'Invoice with PODs'), 'No POD for 1 consignment');
  await snap(page, 'customer-pods');
  await press(page, 'button', 'PDF with 3 PODs');
  const paper = await stage.visit('about:blank');
  await paper.setContent(await page.locator('iframe#paper').getAttribute('srcdoc'));
  const path =
    process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/invoice-with-pods.pdf`;
  const { text } = await extractText(
    new Uint8Array(await paper.pdf({ preferCSSPageSize: true, path }))
  );
  expect(text).toHaveLength(3);
  expect(text[1]).toContain(`No POD is enclosed for ${onTheRoad.number}`);
  expect(
    await paper.evaluate(
      () => [...document.images].filter((image) => image.naturalWidth > 0).length
    )
  ).toBe(6);
});

test('the accountant names a ledger, takes both files and reads the TDS register', async () => {
  await books.pay(invoice.id, 980_00, { tdsPaise: 20_00 });
  const page = await openAt(stage, books.admin.email, 'month-end');
  const row = (name) => page.getByRole('button', { name });
  expect(JSON.parse(await downloadedText(row('GSTR-1 as JSON'))).fp).toBe('012027');
  await snap(page, 'accountant-files');
  await row('Tally ledger names').click();
  await row('A party’s ledger').click();
  await sheet(page, 'Ledger of').getByText('Deccan Auto Parts').first().click();
  await sheet(page, 'Ledger name').getByRole('textbox').fill('Deccan A/c');
  await snap(page, 'accountant-name');
  await finish(sheet(page, 'Ledger name'), 'Save');
  await snap(page, 'accountant-ledgers');
  await page.goBack();
  expect(await downloadedText(row('Tally file'))).toContain('<LEDGER NAME="Deccan A/c"');
  await row('TDS register').click();
  await reads(group(page, 'All parties'), 'Q4 · Jan–Mar ₹20.00');
  await snap(page, 'accountant-tds');
  expect(await downloadedText(row('Export as CSV'))).toContain(',1000.00,980.00,20.00');
});
