import { meCalls } from '@lorrybook/domain/auth/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { seedDeliveries } from '../server/src/testing/seed-deliveries';
import { bookDelivered } from '../server/src/testing/trips';
import { finish, group, openAt, reads, sheet } from './support/accounts';
import { button, field, heading, pick, printed, shown } from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let books: Books;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(stage.server);
});
const open = (path: string) => openAt(stage, books.admin.email, path);

test('acceptance 9: ₹1,000 and ₹500 at 5% read subtotal ₹1,500, tax ₹75, total ₹1,575', async () => {
  const first = await bookDelivered(books.firm, { freightPaise: 1_000_00 });
  await bookDelivered(books.firm, { freightPaise: 500_00 });
  const page = await open(`bookings/${first.id}`);
  await button(page, 'Create Invoice').scrollIntoViewIfNeeded();
  await snap(page, 'booking-billing');
  await button(page, 'Create Invoice').click();
  await page.getByRole('checkbox', { name: /PUN-26-000002/ }).click();

  const totals =
    'Subtotal ₹1,500.00 Tax at 5% ₹75.00 CGST 2.5% ₹37.50 SGST 2.5% ₹37.50 Total ₹1,575.00';
  await reads(group(page, 'Totals'), totals);
  await reads(group(page, 'Totals'), 'your own state, so the tax is CGST + SGST');
  await snap(page, 'invoice-form');
  await button(page, 'Create Invoice').click();
  await heading(page, 'INV/26-27/00001').waitFor();
  await reads(group(page, 'Totals'), totals);
  await snap(page, 'invoice-issued');
  expect(await books.list()).toMatchObject([
    { status: 'issued', subtotalPaise: 1_500_00, taxPaise: 75_00, totalPaise: 1_575_00 },
  ]);

  await button(page, 'Back').click();
  await button(page, /^INV\/26-27\/00001/).waitFor();
  expect(await button(page, 'Create Invoice').count()).toBe(0);
});

test('an invoice can go to the consignee under reverse charge, by way of a draft', async () => {
  const buyer = await books.firm.addParty({
    name: 'Kaveri Castings',
    gstin: '29ZZZCK3003C1ZE',
  });
  const id = await books.deliver({ consigneeId: buyer.id });
  const page = await open(`invoices/new?consignmentIds=${id}`);
  await pick(page, 'Bill to', 'Kaveri Castings');
  await reads(group(page, 'Totals'), 'IGST 5% ₹50.00 Total ₹1,050.00');
  await pick(page, 'GST', 'Reverse charge');
  await reads(group(page, 'Totals'), 'Subtotal ₹1,000.00 Total ₹1,000.00');
  await button(page, 'Save as draft').click();
  await heading(page, 'Draft invoice').waitFor();
  await snap(page, 'invoice-draft');
  expect(await button(page, 'Record Payment').count()).toBe(0);

  await button(page, 'Issue invoice').click();
  await heading(page, 'INV/26-27/00001').waitFor();
  expect(await books.list()).toMatchObject([
    { partyId: buyer.id, treatment: 'reverse', totalPaise: 1_000_00 },
  ]);
});

test('a payer’s chosen consignments follow a change of who is billed', async () => {
  await books.deliver({ freightPaise: 2_000_00 });
  await books.deliver({ freightTerms: 'to_pay' });
  const page = await open(`invoices/new?partyId=${books.firm.consignor.id}`);
  await pick(page, 'Bill to', 'Konkan Hardware');
  await reads(group(page, 'Totals'), 'Total ₹2,100.00 Konkan Hardware');
  await button(page, 'Select all 2').click();
  await reads(group(page, 'Totals'), 'Total ₹3,150.00');
});

test('an automatic draft that is emptied while it is open says where it went', async () => {
  const id = await books.deliver();
  const page = await open('invoices');
  await button(page, /added on delivery/).click();
  await heading(page, 'Draft invoice').waitFor();
  await books.invoice([id]);
  await shown(page, 'its consignments are invoiced elsewhere').waitFor();
});

test('a discarded draft leaves its consignment unbilled', async () => {
  await books.bill(1_000_00, { draft: true });
  const page = await open('invoices');
  await button(page, /^Deccan Auto Parts/).click();
  await button(page, 'Discard').click();
  await finish(sheet(page, 'Discard this draft?'), 'Discard draft');
  await shown(page, 'No invoices yet').waitFor();
  await reads(button(page, /^Unbilled/), '1 LR ₹1,000');
  await snap(page, 'invoices-empty');
});

test('a payer’s consignments from another state wait for an invoice of their own', async () => {
  await books.deliver();
  await books.deliver({ pickupCity: 'Surat', pickupStateCode: '24' });
  await books.deliver();
  const page = await open('invoices/new');
  await button(page, /^Deccan Auto Parts/).click();
  await reads(group(page, 'Totals'), 'Total ₹2,100.00');
  await shown(page, 'Needs its own invoice: its place of supply is Gujarat').waitFor();
  await snap(page, 'invoice-form-places');

  await button(page, 'Clear').click();
  expect(await button(page, 'Create Invoice').isDisabled()).toBe(true);
  await page.getByRole('checkbox', { name: /PUN-26-000002/ }).click();
  await reads(group(page, 'Totals'), 'IGST 5% ₹50.00 Total ₹1,050.00');
});

test('the clerk who comes second is told where the consignment went', async () => {
  const id = await books.deliver();
  const page = await open(`invoices/new?consignmentIds=${id}`);
  await reads(group(page, 'Totals'), 'Total ₹1,050.00');
  await books.invoice([id]);
  await shown(page, 'PUN-26-000001 is already on invoice INV/26-27/00001.').waitFor();
  expect(await button(page, 'Create Invoice').isDisabled()).toBe(true);
});

test('detention, a deduction and an advance on a booking all reach its invoice', async () => {
  const id = await books.deliver({ freightPaise: 10_000_00 });
  const page = await open(`bookings/${id}`);
  const adjust = async (kind: string, amount: string, reason: string) => {
    await button(page, 'Charge or deduct').click();
    await page.getByRole('radio', { name: kind }).click();
    await field(page, 'Amount before GST').fill(amount);
    await field(page, 'Reason').fill(reason);
    await snap(page, 'adjustment');
    await finish(sheet(page, 'Charge or deduction'), `Add ${kind.toLowerCase()}`);
  };
  await adjust('Charge', '1,500', 'Detention, 2 days');
  await adjust('Deduction', '500', 'Shortage');
  await reads(group(page, 'Amount to collect'), 'Left to collect ₹11,550.00');
  await button(page, 'Record receipt').click();
  await field(page, 'Amount received').fill('5000');
  await finish(sheet(page, 'Record receipt'), 'Save payment');
  await reads(
    group(page, 'Amount to collect'),
    'Received −₹5,000.00 Left to collect ₹6,550.00'
  );
  await button(page, 'Record receipt').scrollIntoViewIfNeeded();
  await snap(page, 'booking-billing-full');

  await button(page, 'Create Invoice').click();
  await reads(group(page, 'Totals'), 'Total ₹11,550.00 Already received −₹5,000.00');
  await button(page, 'Create Invoice').click();
  await reads(group(page, 'Standing'), 'Balance due Part paid ₹6,550.00');
});

test('bill everyone goes on after a failure, within its filter, and bills nothing twice', async () => {
  await books.deliver({ pickupDate: '2026-12-20' });
  await books.deliver({ pickupDate: '2026-12-31', freightTerms: 'to_pay' });
  await books.deliver({ pickupDate: '2027-01-02' });
  const page = await open('unbilled');
  await shown(page, '3 consignments for 2 payers').waitFor();
  await snap(page, 'unbilled');
  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'By the end of last month' }).click();
  await finish(sheet(page, 'What to bill'), 'Show payers');

  await button(page, 'Bill everyone').click();
  const run = sheet(page, 'Bill everyone');
  await reads(run, '₹2,000.00 2 consignments for 2 payers');
  await snap(page, 'bill-everyone');
  // The app itself sends an unanswered step once more.
  await page.route('**/unbilled/bill', (route) => route.fulfill({ status: 503 }), {
    times: 2,
  });
  await button(run, 'Issue invoices').click();
  await button(run, 'Go on').click();
  await reads(run, '2 invoices, with GST ₹2,100.00 2 of 2 consignments billed');
  expect(
    await run.getByRole('progressbar', { name: 'Billed' }).getAttribute('aria-valuenow')
  ).toBe('100');
  await snap(page, 'bill-everyone-done');
  await button(run, 'Print today’s invoices').click();
  await expect.poll(() => printed(page).locator('article').count()).toBe(2);
  await button(run, 'See invoices').click();
  await shown(page, 'INV/26-27/00002').waitFor();
  expect(await books.admin.send(billingCalls.total, { query: {} })).toMatchObject({
    consignmentCount: 1,
  });
});

test('a long billing run shows its progress, and can be stopped part way', async () => {
  await seedDeliveries(stage.server.services.database.db, books.firm, {
    consignments: 1500,
    parties: 30,
  });
  const page = await open('unbilled');
  await button(page, 'Bill everyone').click();
  const run = sheet(page, 'Bill everyone');
  await page.route(
    '**/unbilled/bill',
    async (route) => {
      await button(run, 'Stop').click();
      await route.continue();
    },
    { times: 1 }
  );
  await button(run, 'Issue invoices').click();
  await reads(run, '500 of 1,500 consignments billed Stopped');
  await snap(page, 'bill-everyone-stopped');
  await button(run, 'Go on').click();
  await reads(run, '1,500 of 1,500 consignments billed');
  expect(await books.list()).toHaveLength(30);
});

test('a payer with more than an invoice holds keeps the rest for the next', async () => {
  await seedDeliveries(stage.server.services.database.db, books.firm, {
    consignments: 520,
    parties: 1,
  });
  const page = await open('unbilled');
  await button(page, /^Trader 1/).click();
  await shown(page, 'An invoice holds 500 consignments').waitFor();
  await snap(page, 'invoice-form-full');
  await button(page, 'Create Invoice').click();
  await button(page, 'Show all 500').click();
  await sheet(page, '500 consignments').getByRole('searchbox').fill('000444');
  await button(page, /^PUN-26-000444/).click();
  await heading(page, 'PUN-26-000444').waitFor();
  expect(await books.admin.send(billingCalls.total, { query: {} })).toMatchObject({
    consignmentCount: 20,
  });
});

test('the declaration is asked for without blocking, and prints once confirmed', async () => {
  await books.bill(1_000_00);
  const page = await open('invoices');
  await button(page, 'Review').click();
  await pick(page, 'Opted from', '2025-26');
  await snap(page, 'forward-charge');
  await finish(sheet(page, 'Confirm forward charge'), 'Confirm');
  await button(page, 'Review').waitFor({ state: 'hidden' });

  await books.bill(2_000_00);
  await button(page, /INV\/26-27\/00002/).click();
  await button(page, 'Generate PDF').click();
  await expect
    .poll(() => printed(page).textContent())
    .toContain('financial year 2025-26');
});

test('tax settings refuse what cannot be right, and shape the next invoice', async () => {
  const page = await open('settings/tax');
  await snap(page, 'tax-settings');
  await field(page, 'Tax rate').fill('40');
  await field(page, 'Invoice prefix').fill('SAHYADRI');
  await field(page, 'UPI id').fill('sahyadri');
  await button(page, 'Save').click();
  await expect.poll(() => page.getByRole('alert').count()).toBe(3);

  await field(page, 'Tax rate').fill('18');
  await field(page, 'Invoice prefix').fill('srl');
  await field(page, 'UPI id').fill('sahyadri@examplebank');
  await field(page, 'Due after').fill('15');
  await field(page, 'Terms').fill('Subject to Pune jurisdiction.');
  await snap(page, 'tax-settings-foot');
  await pick(page, 'On delivery', 'Issue an invoice');
  await button(page, /^Next number/).click();
  await field(page, 'Next number').fill('412');
  await finish(sheet(page, 'Next invoice number'), 'Save');
  await button(page, 'Save').click();
  await shown(page, 'Settings saved').waitFor();

  await books.deliver();
  expect(await books.list()).toMatchObject([
    { number: 'SRL/26-27/00412', totalPaise: 1_180_00, dueAt: '2027-01-21' },
  ]);
  expect((await books.admin.send(meCalls.read, {})).company).toMatchObject({
    upiId: 'sahyadri@examplebank',
    invoiceTerms: 'Subject to Pune jurisdiction.',
  });
});
