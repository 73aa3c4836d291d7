import { gzipSync } from 'node:zlib';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { testServer } from '../testing/test-server';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server, {
    upiId: 'sahyadri@okbank',
    bankDetails: 'A/c 5010 0234',
  });
});

const linkTo = (id: string) =>
  books.admin.send(invoiceCalls.paymentLink, { params: { id } });
const open = async (url: string) => (await fetch(url)).text();

test('the page asks for the balance, and opening it marks nothing paid', async () => {
  const { id } = await books.bill(150_000);
  await books.pay(id, 57_500);
  const { url, message } = await linkTo(id);
  expect(url).toMatch(/\/pay\/[0-9a-f]{32}$/);
  expect(message).toContain('₹1,000.00 is due');
  expect((await linkTo(id)).url).toBe(url);
  const page = await open(url);
  expect(page).toContain(
    'upi://pay?pa=sahyadri@okbank&#38;pn=Sahyadri%20Roadlines&#38;am=1000.00'
  );
  expect(page).toContain('A/c 5010 0234');
  expect(gzipSync(page).length).toBeLessThan(20_000);
  expect((await books.read(id)).paidPaise).toBe(57_500);
  await books.pay(id, 100_000, { method: 'link' });
  expect(await open(url)).toContain('Nothing is due');
  expect(await open(url)).not.toContain('upi://');
});

test("the page and its invoice give one place to pay, today's", async () => {
  const { id } = await books.bill(100);
  const { url } = await linkTo(id);
  expect(await open(`${url}/invoice`)).not.toContain('have changed');
  await books.configure({ bankDetails: 'A/c 7777', upiId: 'new@okbank' });
  for (const page of [await open(url), await open(`${url}/invoice`)]) {
    expect(page).toMatch(/(?=.*A\/c 7777)(?=.*new@okbank)/s);
    expect(page).not.toMatch(/5010 0234|sahyadri@okbank/);
  }
  expect(await open(`${url}/invoice`)).toContain('have changed');
  expect((await books.read(id)).supplier.bankDetails).toBe('A/c 5010 0234');
});

test('names stay text, and the page may load and run nothing', async () => {
  const party = await books.firm.addParty({ name: '<img src=x>' });
  const { url } = await linkTo((await books.bill(100, { partyId: party.id })).id);
  for (const address of [url, `${url}/invoice`]) {
    const response = await fetch(address);
    expect(response.headers.get('content-security-policy')).toMatch(
      /^default-src 'none'; style-src 'sha256-/
    );
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(await response.text()).toContain('&#60;img src=x&#62;');
  }
});

test('voiding ends the link, which then looks like one that never was', async () => {
  const { id } = await books.bill(100);
  const { url } = await linkTo(id);
  await books.void(id);
  for (const address of [
    url,
    `${url}/invoice`,
    `${server.url}/pay/${id}`,
    `${server.url}/pay/%00`,
  ]) {
    const response = await fetch(address);
    expect([response.status, await response.text()]).toEqual([
      404,
      await open(`${server.url}/pay/0`),
    ]);
  }
  expect(
    (await books.admin.refusal(invoiceCalls.paymentLink, { params: { id } })).code
  ).toBe('invoice_is_void');
});
