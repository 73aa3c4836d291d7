import { randomUUID } from 'node:crypto';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { beforeEach, expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { openAt } from './support/accounts';
import {
  button,
  buttonWith,
  field,
  openNewBooking,
  pick,
  shown,
} from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();
let firm: Firm;
beforeEach(async () => {
  firm = await Firm.open(stage.server);
});

const addRate = (terms) =>
  firm.admin.send(rateCalls.save, {
    params: { id: randomUUID() },
    body: { fromCity: 'Pune', toCity: 'Mumbai', ...terms },
  });
const stored = async () =>
  (await firm.admin.send(bookingCalls.list, { query: {} })).items;
const holds = (page, name, text) =>
  expect.poll(() => field(page, name).inputValue()).toBe(text);

async function openForm(consignor = 'Deccan Auto Parts') {
  const page = await openAt(stage, firm.admin.email, 'bookings');
  await openNewBooking(page);
  await pick(page, 'Consignor', consignor);
  await pick(page, 'Consignee', 'Konkan Hardware');
  return page;
}

test('a walk-in’s bales are weighed together, priced by weight, and booked offline with no GST', async () => {
  const body = {
    hamaliPerPackagePaise: 1000,
    biltyChargePaise: 2000,
    doorDeliveryPaise: 15_000,
  };
  await firm.admin.send(companyCalls.update, { body });
  await firm.addParty({ name: 'Asha Patil', phone: '9000000001', kind: null });
  const page = await openForm('Asha Patil');
  await field(page, 'Count').fill('7');
  await field(page, 'Weight of each').fill('185');
  await button(page, 'Weigh together').click();
  await holds(page, 'Total weight', '185');
  await holds(page, 'Hamali', '₹70');
  await button(page, 'Rate and extras').click();
  await field(page, 'Charged weight').fill('18');
  await field(page, 'Rate').fill('8.52');
  await buttonWith(page, 'More details').click();
  await pick(page, 'Godown or door', 'Door delivery');
  await field(page, 'Private mark').fill('AP/7');
  await page.getByRole('radio', { name: 'Paid' }).click();

  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await shown(page, 'Enter at least the actual 185 kg').waitFor();
  await shown(page, 'Choose one, since it decides the GST').waitFor();
  await snap(page, 'price-faults');
  await field(page, 'Charged weight').fill('190');
  await holds(page, 'Freight', '₹1,618.80');
  await page.getByRole('radio', { name: 'Private person' }).click();
  await holds(page, 'Received now', '₹1,859');
  await snap(page, 'price-filled');
  await button(page, 'Save').click();
  await shown(page, 'Pending number').waitFor();
  await shown(page, '₹8.52 per kg').waitFor();

  await page.context().setOffline(false);
  await expect.poll(stored, { timeout: 30_000 }).toMatchObject([
    {
      weightKg: 185,
      chargedWeightKg: 190,
      loadingPaise: 7000,
      otherPaise: 17_000,
      privateMark: 'AP/7',
    },
  ]);
  const [{ id }] = await stored();
  expect(
    await firm.admin.send(billingCalls.ofConsignment, { params: { id } })
  ).toMatchObject({
    treatment: 'exempt',
    writtenOffPaise: -20,
    leftToCollectPaise: 0,
  });
});

test('a full load takes its payer’s rate per tonne, on no less than the guaranteed weight', async () => {
  const perTonne = { basis: 'per_tonne', minimumKg: 9000 };
  await addRate({ ...perTonne, ratePaise: 260_000 });
  await addRate({ ...perTonne, ratePaise: 245_000, partyId: firm.consignor.id });
  const page = await openForm();
  await page.getByRole('radio', { name: 'FTL' }).click();
  await field(page, 'Vehicle type').fill('Ten-wheeler');
  await field(page, 'Capacity').fill('10');
  await holds(page, 'Agreed freight', '₹22,050');
  await button(page, 'List the goods').click();
  await field(page, 'Weight of each').fill('10340');
  await button(page, 'Save').click();
  await shown(page, /over the truck’s 10 t/).waitFor();
  await field(page, 'Weight of each').fill('9340');
  await holds(page, 'Agreed freight', '₹22,883');
  await page.getByRole('radio', { name: 'To Pay' }).click();
  await holds(page, 'Agreed freight', '₹24,284');
  await snap(page, 'price-per-tonne');
  await button(page, 'Save').click();
  await shown(page, '₹2,600 per tonne').waitFor();
  await expect
    .poll(stored)
    .toMatchObject([{ freightPaise: 2_428_400, chargedWeightKg: null }]);
});
