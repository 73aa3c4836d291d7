import { beforeEach, expect, test } from 'vitest';
import { Books } from '../server/src/testing/books';
import { arriveTrip, planTrip, startTrip } from '../server/src/testing/trips';
import { group, openAt, PAYABLE, reads, sheet } from './support/accounts';
import {
  button,
  field,
  fillParcel,
  heading,
  openPrinted,
  shown,
} from './support/counter';
import { answer, DRIVERS_PHONE, fillProof } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let books: Books;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(stage.server, PAYABLE);
});
const open = (path: string) =>
  openAt(stage, books.admin.email, path, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
const [YES, NO] = ['Yes, that is right', 'Correct it'];

async function loseReply(route) {
  await route.fetch();
  await route.abort();
}

test('a payment asks about its amount, a second TDS and its year, and refuses a later day', async () => {
  const { id } = await books.bill(50_000_00);
  await books.pay(id, 20_000_00, { tdsPaise: 1_000_00 });
  const page = await open(`invoices/${id}`);
  await button(page, 'Record Payment').click();
  const payment = sheet(page, 'Record Payment');
  const save = button(payment, 'Save payment');
  await button(payment, 'TDS 2%').click();
  await save.click();
  await reads(sheet(page, 'TDS of ₹1,000?'), '₹1,000 was already deducted');
  await snap(page, 'doubt-tds');
  await answer(page, 'TDS of ₹1,000?', NO);

  await field(page, 'TDS deducted').fill('');
  await field(page, 'Amount received').fill('3,15,000');
  await payment.getByLabel('Received on').fill('21/01/2027');
  await save.click();
  await reads(payment, 'post-dated cheque');
  await snap(page, 'post-dated');
  await payment.getByLabel('Received on').fill('04/01/2025');
  await save.click();
  await button(sheet(page, 'Received ₹3,15,000?'), YES).click();
  await answer(page, 'Received on 4 Jan 2025?', NO);
  expect((await books.read(id)).payments).toHaveLength(1);

  await payment.getByLabel('Received on').fill('04/01/2027');
  await save.click();
  await answer(page, 'Received ₹3,15,000?', YES);
  await payment.waitFor({ state: 'hidden' });
  expect((await books.read(id)).excessPaise).toBe(2_83_500_00);
});

test('the door asks about ₹10,500 for ₹1,050', async () => {
  const driver = await books.firm.hire('driver');
  const booking = await books.firm.book({ freightTerms: 'to_pay' });
  const trip = await planTrip(books.firm, [booking], {
    driverMemberId: driver.member.id,
  });
  await startTrip(driver, trip);
  const page = await openAt(
    stage,
    driver.email,
    `deliver/${booking.id}?tripId=${trip.id}`,
    DRIVERS_PHONE
  );
  await page.getByRole('radio', { name: 'Cash' }).click();
  await field(page, 'Collected').fill('10500');
  await fillProof(page);
  await button(page, 'Save delivery').click();
  await snap(page, 'doubt-door');
  await answer(page, 'Received ₹10,500?', NO);
  await field(page, 'Collected').fill('1050');
  await button(page, 'Save delivery').click();
  await expect
    .poll(async () => (await books.billing(booking.id)).receivedPaise)
    .toBe(1_050_00);
});

test('a booking asks about ₹90,000 on ₹945 and its year, and its LR shows the excess', async () => {
  const page = await open('bookings/new');
  await fillParcel(page);
  await field(page, 'Freight').fill('900');
  await field(page, 'Received now').fill('90000');
  await page.getByLabel('Pickup date').fill('06/01/2072');
  await button(page, 'Save').click();
  await button(sheet(page, 'Received ₹90,000?'), YES).click();
  await answer(page, 'Pickup on 6 Jan 2072?', NO);
  await page.getByLabel('Pickup date').fill('06/01/2027');
  await button(page, 'Save').click();
  await answer(page, 'Received ₹90,000?', YES);
  await heading(page, 'PUN-26-000001').waitFor();
  const receipt = await openPrinted(page, 'Lorry receipt');
  await reads(receipt.locator('body'), 'Received in excess ₹89,055.00');
});

test('tax settings ask about a half rate', async () => {
  const page = await open('settings/tax');
  await field(page, 'Tax rate').fill('2.5');
  await button(page, 'Save').click();
  await reads(sheet(page, 'A tax rate of 2.5%?'), 'That is half of 5%');
  await answer(page, 'A tax rate of 2.5%?', NO);
  expect((await books.bill(100_00)).taxRatePct).toBe(5);
});

test.each([
  ['Retry is pressed', (page) => button(page, 'Retry').click()],
  ['the invoice is read again', (_, id) => books.credit(id, 100)],
])('a payment whose reply never comes is in doubt until %s', async (_, findOut) => {
  const { id } = await books.bill(1_000_00);
  const page = await open(`invoices/${id}`);
  await button(page, 'Record Payment').click();
  const payment = sheet(page, 'Record Payment');
  await page.route(`**/invoices/${id}`, (route) => route.abort());
  await page.route('**/payments', loseReply);
  await button(payment, 'Save payment').click();
  await shown(page, 'this may have been saved').waitFor();
  await snap(page, 'payment-in-doubt');
  await page.unroute('**/payments');
  await page.unroute(`**/invoices/${id}`);
  await findOut(page, id);
  await payment.waitFor({ state: 'hidden' });
  await reads(group(page, 'Standing'), 'Paid');
  expect((await books.read(id)).payments).toHaveLength(1);
});

test('Bill everyone names what it leaves, and counts a step whose reply was lost', async () => {
  await books.deliver();
  await books.deliver({ freightPaise: 0 });
  const own = await books.firm.addParty({
    name: 'Own Godown',
    gstin: books.firm.company.gstin,
  });
  await books.deliver({ consignorId: own.id });
  const page = await open('unbilled');
  await shown(page, '1 unpriced').waitFor();
  await shown(page, 'Own Godown has your own GSTIN').waitFor();
  await snap(page, 'unbilled-marks');
  await button(page, 'Bill everyone').click();
  const run = sheet(page, 'Bill everyone');
  await reads(run, '2 consignments will stay unbilled');
  await page.route('**/unbilled/bill', loseReply, { times: 2 });
  await button(run, 'Issue invoices').click();
  await reads(run, 'may have issued its invoices');
  expect(await run.innerText()).not.toContain('0 invoices');
  await snap(page, 'bill-in-doubt');
  await button(run, 'Go on').click();
  await reads(run, '1 invoice, with GST ₹1,050.00 1 of 1 consignment billed');
});

test('arrived goods say that they wait for delivery, and Month end names saved drafts', async () => {
  const booking = await books.firm.book();
  const trip = await planTrip(books.firm, [booking]);
  await startTrip(books.admin, trip);
  await arriveTrip(books.admin, trip);
  await books.bill(700_00, { draft: true });
  const page = await open(`bookings/${booking.id}`);
  await shown(page, 'Waits for delivery').scrollIntoViewIfNeeded();
  await snap(page, 'arrived-booking');
  for (const path of ['unbilled', 'month-end']) {
    await page.goto(`/app/${path}`);
    await shown(page, '1 consignment waits for delivery').waitFor();
    await shown(page, 'Deccan Auto Parts: ₹700.00').waitFor();
    await snap(page, `arrived-${path}`);
  }
  await button(page, 'Open').click();
  await heading(page, 'Draft invoice').waitFor();
});

test('Invoice these again keeps the party and the treatment', async () => {
  const same = { partyId: books.firm.consignee.id, treatment: 'reverse' };
  const { id } = await books.invoice([await books.deliver()], same);
  await books.void(id);
  const page = await open(`invoices/${id}`);
  await button(page, 'Invoice these again').click();
  await button(page, 'Create Invoice').click();
  await heading(page, 'INV/26-27/00002').waitFor();
  expect(await books.list({ status: 'issued' })).toMatchObject([same]);
});

test('a link to this computer says that no customer can open it, and a PDF that its account is old', async () => {
  const { id, consignmentIds } = await books.bill(100_00);
  await books.configure({ upiId: 'new@examplebank' });
  const page = await open(`invoices/${id}`);
  await shown(page, 'Your payment details have changed').waitFor();
  await snap(page, 'account-changed');
  await button(page, 'Send payment link').click();
  await reads(sheet(page, 'Send payment link'), 'No customer can open this link');
  await snap(page, 'local-payment-link');
  await page.goto(`/app/bookings/${consignmentIds[0]}`);
  await button(page, /^Share/).click();
  await shown(page, 'No customer can open this link: http://127.0.0.1').waitFor();
  await snap(page, 'local-share');
});
