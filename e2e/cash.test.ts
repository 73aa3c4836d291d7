import { randomUUID } from 'node:crypto';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { hi } from '@lorrybook/domain/language/hi';
import { expect, test } from 'vitest';
import { bookToCounter, counterInput } from '../server/src/testing/counter';
import { Firm } from '../server/src/testing/firm';
import { PHOTO } from '../server/src/testing/pictures';
import { deliver, planTrip, startTrip } from '../server/src/testing/trips';
import { button, buttonWith, field, openPrinted, shown } from './support/counter';
import { savedForOffline } from './support/offline';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const TO_PAY = { freightTerms: 'to_pay', freightPaise: 135_700, taxTreatment: 'exempt' };
const say = hi.phrases;

async function choose(page, row, option) {
  await buttonWith(page, new RegExp(`^${row}`))
    .last()
    .click();
  await page.getByRole('dialog').last().getByText(option, { exact: true }).click();
}

async function save(page, action = 'Save') {
  await button(page, action).click();
  await button(page, action).waitFor({ state: 'hidden' });
}

test('two branches and a driver with no signal end the day with the cash that was counted', async () => {
  const firm = await Firm.open(stage.server);
  const surat = await firm.admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Surat', code: 'SUR' },
  });
  const clerk = await firm.hire('operator', { branchId: surat.id });
  const driver = await firm.hire('driver');
  const goods = await firm.book(TO_PAY);
  const trip = await planTrip(firm, [goods], { driverMemberId: driver.member.id });
  const [paid, unpaid] = await bookToCounter(firm, surat, [TO_PAY, TO_PAY]);
  await clerk.send(
    counterCalls.deliver,
    counterInput(surat, [paid], { collectedPaise: 135_700 })
  );
  await clerk.send(counterCalls.deliver, counterInput(surat, [unpaid]));

  const office = await stage.signIn(firm.admin.email, {
    viewport: { width: 1280, height: 800 },
  });
  await office.goto('/app/day-book');
  await button(office, 'Enter it').click();
  await field(office, 'Amount').fill('10000');
  await save(office);
  await office.goto(`/app/trips/${trip.id}/cash`);
  await button(office, 'Give advance').click();
  await field(office, 'Amount').fill('50000');
  await button(office, 'Save').click();
  await shown(office, 'Advance: ₹50,000?').waitFor();
  await snap(office, 'cash-question');
  await button(office, 'Correct it').click();
  await field(office, 'Amount').fill('5000');
  await save(office);
  await startTrip(driver, trip);
  await deliver(driver, goods, { collectedPaise: 135_700 });

  const phone = await stage.signIn(driver.email);
  await phone.goto('/app/profile');
  await shown(phone, '₹6,357.00').waitFor();
  await shown(phone, hi.name).click();
  await phone.goto(`/app/trips/${trip.id}`);
  await savedForOffline(phone, '/trips/:id/cash');
  await phone.context().setOffline(true);
  await button(phone, say['Cash and expenses']).click();
  await button(phone, say['Add expense']).click();
  await field(phone, say.Amount).fill('3200');
  await choose(phone, say['Spent on'], say.Diesel);
  await button(phone, say['Take photo']).click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, say['Choose a file']).click();
  await (await chooser).setFiles({
    name: 'bill.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(PHOTO),
  });
  await button(phone, say.Retake).waitFor();
  await snap(phone, 'cash-expense');
  await save(phone, say.Save);
  await shown(phone, say['Not sent yet']).waitFor();
  await shown(phone, '₹3,157.00').waitFor();
  await snap(phone, 'cash-driver-offline');
  await phone.context().setOffline(false);
  await button(phone, say['See the bill']).waitFor();

  await shown(office, '₹3,157.00').waitFor();
  await button(office, 'Take cash in').click();
  await field(office, 'Amount').fill('3000');
  await choose(office, 'Branch', 'Surat');
  await save(office);
  await shown(phone, '₹157.00').waitFor();
  await snap(office, 'cash-trip');

  await office.goto('/app/day-book');
  await button(office, 'Add entry').click();
  await field(office, 'Amount').fill('900');
  await choose(office, 'Spent on', 'Office costs');
  await snap(office, 'cash-entry');
  await save(office);
  await shown(office, '₹4,100.00').waitFor();
  await button(shown(office, 'Office costs').locator('../..'), 'Reverse').click();
  await button(office, 'Entered twice').click();
  await save(office, 'Reverse entry');
  await shown(office, 'Reversal: Office costs').waitFor();
  await button(office, 'Count and close').click();
  await field(office, 'Cash counted').fill('5000');
  await save(office, 'Close the day');
  await shown(office, 'Closed · The count agrees').waitFor();
  await snap(office, 'day-book-desk');

  const counter = await stage.signIn(clerk.email);
  await counter.goto('/app/day-book');
  await shown(counter, unpaid.number).waitFor();
  await snap(counter, 'day-book');
  await button(counter, 'Count and close').click();
  await field(counter, 'Cash counted').fill('4300');
  await shown(counter, '₹57 short').waitFor();
  await snap(counter, 'day-close');
  await field(counter, 'Cash counted').fill('4357');
  await save(counter, 'Close the day');
  await shown(counter, 'Closed · The count agrees').waitFor();
  const paper = await openPrinted(counter, 'Print');
  expect(await paper.locator('body').innerText()).toMatch(/Closing cash\s+₹4,357.00/);
  await snap(paper, 'day-book-paper');
});
