import { readFileSync } from 'node:fs';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { DAY_MS } from '@lorrybook/domain/time';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { layoutFaults } from './support/inspect';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const SETTINGS = {
  upiId: 'sahyadri@okbank',
  phone: '9822012345',
  bankDetails:
    'Sahyadri Roadlines\nA/c 5010 0234 5678, current\nIFSC ZZZB0001234, Nigdi branch',
};

async function openLink(
  books: Books,
  id: string,
  options?: BrowserContextOptions
): Promise<Page> {
  const { url } = await books.admin.send(invoiceCalls.paymentLink, { params: { id } });
  return stage.visit(url, options);
}

const overflows = (page: Page) =>
  page.evaluate('document.documentElement.scrollWidth > innerWidth');

test('a customer sees the balance and how to pay, opens the invoice, and later sees it paid', async () => {
  const books = await Books.open(stage.server, SETTINGS);
  const { id } = await books.invoice([
    await books.deliver(),
    await books.deliver({ freightPaise: 50_000 }),
  ]);
  await books.pay(id, 56_000, { tdsPaise: 1500 });
  const page = await openLink(books, id, { viewport: { width: 390, height: 1560 } });
  expect(
    await page.getByRole('link', { name: 'Open a UPI app' }).getAttribute('href')
  ).toContain('&am=1000.00&');
  // The style sheet passed the content policy.
  expect((await page.getByRole('img', { name: 'QR code' }).boundingBox())?.width).toBe(
    216
  );
  await snap(page, 'pay-due');

  await page.getByRole('link', { name: 'View or print the invoice' }).click();
  await page.getByRole('heading', { name: 'Tax Invoice' }).waitFor();
  expect(await page.evaluate('document.styleSheets.length')).toBe(1);

  await books.pay(id, 100_000, { method: 'link' });
  const paid = await openLink(books, id);
  await paid.getByText('Nothing is due').waitFor();
  await snap(paid, 'pay-paid');
});

test('no amount breaks or sticks out in a font as wide as DejaVu Sans Bold', async () => {
  const books = await Books.open(stage.server, SETTINGS);
  const { id } = await books.bill(1_963_550_938);
  const page = await openLink(books, id, { viewport: { width: 320, height: 1400 } });
  const bytes = [...readFileSync('mobile/public/fonts/Inter_700Bold.woff2')];
  await page.evaluate(async (font) => {
    const wide = new FontFace('Inter', new Uint8Array(font), {
      sizeAdjust: '115%',
      weight: '100 900',
    });
    document.fonts.add(await wide.load());
  }, bytes);
  expect(await layoutFaults(page)).toEqual([]);
  await snap(page, 'pay-wide-font');
});

test('long names and crores fit a small phone, and a void invoice says that its link has ended', async () => {
  const name =
    'Shree Siddhivinayak Interstate Heavy Haulage and Warehousing Private Limited';
  const books = await Books.open(stage.server, { ...SETTINGS, name });
  const party = await books.firm.addParty({
    name: 'श्री गणेश ट्रेडर्स',
    gstin: '29ZZZCK3003C1ZE',
  });
  const details = {
    consignorId: party.id,
    freightPaise: 4_567_890_123,
    destCity: 'Thiruvananthapuram',
  };
  const ids = await Promise.all(Array.from({ length: 8 }, () => books.deliver(details)));
  const { id } = await books.invoice(ids, { partyId: party.id });
  stage.server.setClock(Date.now() + 42 * DAY_MS);
  const page = await openLink(books, id, {
    viewport: { width: 320, height: 1800 },
    colorScheme: 'light',
  });
  await page.getByText('Overdue by 12 days').waitFor();
  expect(await overflows(page)).toBe(false);
  await snap(page, 'pay-overdue');

  await books.void(id);
  await page.reload();
  await page.getByRole('heading', { name: 'This payment link does not work' }).waitFor();
  await snap(page, 'pay-ended');
});
