import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { logoCalls } from '@lorrybook/domain/company/logo';
import { lorryReceiptPaper } from '@lorrybook/domain/documents/lorry-receipt';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books, paymentBody } from '../testing/books';
import { LOGO } from '../testing/pictures';
import { testServer } from '../testing/test-server';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server, { receiptTerms: 'Subject to Pune jurisdiction' });
});

const read = (id: string) => books.admin.send(bookingCalls.read, { params: { id } });

async function print(id: string) {
  const [booking, money] = [await read(id), await books.billing(id)];
  const { markup } = lorryReceiptPaper({
    booking,
    money,
    issued: booking.issued,
    logo: null,
    publicUrl: '',
  });
  return markup.replace(/<style>.*<\/style>|<[^>]{1,20000}>/gs, ' ').replace(/\s+/g, ' ');
}

test('it reprints as issued, until an edit issues it anew', async () => {
  const { admin, firm } = books;
  const depot = {
    id: randomUUID(),
    name: 'Bhiwandi',
    code: 'BHI',
    address: 'Gala 4',
    phone: '9822012345',
  };
  await admin.send(branchCalls.create, { body: depot });
  const { id } = await firm.book({
    destBranchId: depot.id,
    freightTerms: 'to_pay',
    freightPaise: 129_257,
  });
  const first = await print(id);
  expect(first).toMatch(
    /Gala 4, Bhiwandi 98220 12345.*Round off −₹0.20 Total ₹1,357.00.*Pune jurisdiction/
  );

  await books.configure({ name: 'Renamed', taxRatePct: 18, receiptTerms: '' });
  await admin.send(partyCalls.update, {
    params: firm.consignee,
    body: { address: '9 New Lane', taxTreatment: 'reverse' },
  });
  await admin.send(branchCalls.update, { params: firm.branch, body: { city: 'Chakan' } });
  await admin.send(branchCalls.update, { params: depot, body: { address: 'Moved' } });
  expect(await print(id)).toBe(first);

  await admin.send(bookingCalls.update, { params: { id }, body: await read(id) });
  expect(await print(id)).toMatch(
    /Renamed.*9 New Lane.*Chakan.*Consignee, reverse charge.*Left to collect ₹1,293.00/
  );
});

test('money that comes later is a line of its own', async () => {
  const { id } = await books.firm.book({
    freightTerms: 'to_pay',
    advance: { amountPaise: 5000, method: 'cash' },
  });
  await books.admin.send(paymentCalls.receive, {
    params: { id },
    body: paymentBody(60_000),
  });
  expect(await print(id)).toMatch(
    /Received ₹50.00 Left to collect ₹1,000.00 Since issue, now due ₹400.00.*Collect on delivery ₹1,000.00 Since issue, now due ₹400.00/
  );
});

test('a receipt keeps its logo after the company removes it, and a logo is only a picture', async () => {
  const save = (image) => books.admin.send(logoCalls.save, { body: { image } });
  await save(LOGO);
  const { issued } = await books.firm.book();
  await save(null);
  expect((await books.firm.book()).issued.logoId).toBeNull();
  const logo = (id?: string) => books.admin.send(logoCalls.read, { query: { id } });
  expect([await logo(issued.logoId), await logo()]).toEqual([
    { image: LOGO },
    { image: null },
  ]);
  await expect(save('https://example.com/logo.png')).rejects.toMatchObject({
    problem: { errors: [{ path: 'image' }] },
  });
});
