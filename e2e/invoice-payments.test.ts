import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { finish, group, openAt, PAYABLE, reads, sheet } from './support/accounts';
import { button, field, printed, shown } from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let books: Books;
let invoice: InvoiceDetail;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(stage.server, PAYABLE);
  invoice = await books.invoice([
    await books.deliver({ freightPaise: 1_000_00 }),
    await books.deliver({ freightPaise: 500_00 }),
  ]);
});
const open = (email = books.admin.email) =>
  openAt(stage, email, `invoices/${invoice.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
const stored = () => books.read(invoice.id);

async function startPayment(page, amount?: string) {
  await button(page, 'Record Payment').click();
  if (amount) await field(page, 'Amount received').fill(amount);
  return sheet(page, 'Record Payment');
}

test('acceptance 10: ₹575 makes it part paid, and ₹1,000 more makes it paid', async () => {
  const page = await open();
  const payment = await startPayment(page, '575');
  await reads(payment, 'Leaves ₹1,000.00 due');
  await snap(page, 'payment');
  await finish(payment, 'Save payment');
  await reads(group(page, 'Standing'), 'Balance due Part paid ₹1,000.00');
  expect((await stored()).status).toBe('part_paid');
  await snap(page, 'invoice-part-paid');

  await finish(await startPayment(page, '1,000'), 'Save payment');
  await reads(group(page, 'Standing'), 'Total Paid ₹1,575.00');
  expect((await stored()).status).toBe('paid');
  await snap(page, 'invoice-paid');
});

test('TDS at one tap still settles the invoice, on the day that the money came', async () => {
  const page = await open();
  const payment = await startPayment(page);
  await button(payment, 'TDS 2%').click();
  expect(await field(page, 'Amount received').inputValue()).toBe('₹1,545');
  await payment.getByRole('radio', { name: 'UPI' }).click();
  await payment.getByLabel('Received on').fill('2027-01-04');
  await field(page, 'Reference').fill('UTR 4471');
  await finish(payment, 'Save payment');
  await reads(group(page, 'Totals'), 'Total ₹1,575.00 Received −₹1,545.00 TDS −₹30.00');
  expect(await stored()).toMatchObject({
    status: 'paid',
    payments: [{ method: 'upi', reference: 'UTR 4471', at: '2027-01-04T06:30:00.000Z' }],
  });
});

test('an amount of 0 is refused, and too much is shown as credit', async () => {
  const page = await open();
  const payment = await startPayment(page, '0');
  await button(payment, 'Save payment').click();
  await reads(payment.getByRole('alert'), 'Enter an amount above 0');
  await field(page, 'Amount received').fill('1600');
  await reads(payment, '₹25.00 more than is due');
  await finish(payment, 'Save payment');
  await reads(group(page, 'Standing'), '₹25.00 in credit');
});

test('what was overpaid on one invoice is used on the next, and can be put back', async () => {
  const earlier = await books.bill(1_000_00);
  await books.pay(earlier.id, 1_550_00);
  const page = await open();
  await shown(page, 'They have ₹500.00 in credit').waitFor();
  await snap(page, 'credit-offered');
  await button(page, /^Use$/).click();
  const using = sheet(page, 'Use credit');
  await field(page, 'Credit to use').fill('501');
  await button(using, 'Use credit').click();
  await reads(using, 'Only ₹500.00 of their credit can be used');
  await snap(page, 'credit-sheet');
  await field(page, 'Credit to use').fill('500');
  await finish(using, 'Use credit');
  await reads(group(page, 'Totals'), 'Total ₹1,575.00 Credit used −₹500.00');

  await page.goto(`/app/invoices/${earlier.id}`);
  await shown(page, new RegExp(`On ${invoice.number}`)).scrollIntoViewIfNeeded();
  await snap(page, 'credit-given');
  await button(page, 'Reverse the credit of ₹500.00').click();
  await field(page, 'Reason').fill('They want it refunded');
  await snap(page, 'credit-reversal');
  await finish(sheet(page, 'Reverse credit'), 'Reverse credit');
  await reads(group(page, 'Standing'), '₹500.00 in credit');
  expect((await stored()).status).toBe('issued');
});

test('a payment whose answer is lost is asked for again, and counted once', async () => {
  const page = await open();
  await page.route(
    '**/payments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  const payment = await startPayment(page, '575');
  await finish(payment, 'Save payment');
  await reads(group(page, 'Standing'), '₹1,000.00');
  expect((await stored()).payments).toHaveLength(1);
});

test('offline, the invoice still prints, and a payment says that it has to wait', async () => {
  const page = await open();
  const payment = await startPayment(page, '575');
  await page.context().setOffline(true);
  await button(payment, 'Save payment').click();
  await reads(payment, 'Money needs a connection');
  await snap(page, 'payment-offline');
  await page.context().setOffline(false);
  await finish(payment, 'Save payment');
  await reads(group(page, 'Standing'), '₹1,000.00');

  await page.context().setOffline(true);
  await button(page, 'Generate PDF').click();
  await expect.poll(() => printed(page).textContent()).toContain('Balance due₹1,000.00');
});

test('a void waits for its payment to be reversed, and both record who and why', async () => {
  await books.pay(invoice.id, 575_00);
  const page = await open();
  await reads(button(page, /^Void invoice/), 'Reverse the payments');
  expect(await button(page, /^Void invoice/).isDisabled()).toBe(true);
  await button(page, 'Reverse the payment of ₹575.00').click();
  await field(page, 'Reason').fill('Cheque bounced');
  await finish(sheet(page, 'Reverse payment'), 'Reverse payment');
  await shown(page, 'Reversed 6 Jan 2027 · Meera Joshi: Cheque bounced').waitFor();

  await button(page, /^Void invoice/).click();
  await button(page, 'Wrong party').click();
  await finish(sheet(page, 'Void invoice'), 'Void invoice');
  await reads(group(page, 'Standing'), 'Void');
  await shown(page, /6 Jan 2027 · Meera Joshi\s+Wrong party/).waitFor();
  await snap(page, 'invoice-void');

  await button(page, 'Invoice these again').click();
  await button(page, 'Create Invoice').click();
  await page.getByRole('heading', { name: 'INV/26-27/00002' }).waitFor();
  await reads(group(page, 'Standing'), '₹1,575.00');
});

test('a credit note shows its tax first, cannot exceed the invoice, and prints', async () => {
  const page = await open();
  await button(page, /^Credit note/).click();
  const note = sheet(page, 'Credit note');
  await field(page, 'Amount before GST').fill('2000');
  await field(page, 'Reason').fill('Two cartons short');
  await button(note, 'Issue credit note').click();
  await reads(note.getByRole('alert'), '₹1,500');
  await field(page, 'Amount before GST').fill('200');
  await reads(group(note, 'Totals'), 'Total ₹210.00');
  await snap(page, 'credit-note');
  await finish(note, 'Issue credit note');
  await reads(group(page, 'Standing'), '₹1,365.00');

  await button(page, 'PDF of CN/26-27/00001').click();
  await expect.poll(() => printed(page).textContent()).toContain('Two cartons short');
  await snap(page, 'invoice-history');
});

test('Generate PDF and Share print the invoice, and its link opens for anyone', async () => {
  const page = await open();
  await button(page, 'Generate PDF').click();
  await expect.poll(() => printed(page).textContent()).toContain('Total₹1,575.00');

  await page.locator('iframe#paper').evaluate((frame) => frame.remove());
  await button(page, 'Share').click();
  await finish(sheet(page, 'Share invoice'), 'Save as PDF');
  await expect.poll(() => printed(page).textContent()).toContain('INV/26-27/00001');

  await button(page, 'Send payment link').click();
  await reads(sheet(page, 'Send payment link'), '₹1,575.00 is due by 5 Feb 2027');
  await snap(page, 'payment-link');
  await button(page, 'Copy link').click();
  await shown(page, 'Copied').waitFor();
  const customer = await stage.visit(
    await page.evaluate(() => navigator.clipboard.readText())
  );
  await reads(customer.locator('body'), '₹1,575.00');
  expect((await stored()).status).toBe('issued');
});

test('an operator takes payments, but is not offered void, credit or reverse', async () => {
  const page = await open((await books.firm.hire('operator')).email);
  await finish(await startPayment(page, '575'), 'Save payment');
  await shown(page, '6 Jan 2027 · Anil Kulkarni').waitFor();
  expect(await button(page, /^(Void|Credit note|Reverse)/).count()).toBe(0);
});
