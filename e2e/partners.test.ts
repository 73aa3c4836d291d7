import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import {
  addPartner,
  bookWithPartner,
  sendPartnerEvent,
} from '../server/src/testing/partner';
import { sheet } from './support/accounts';
import { button, field, pick, shown } from './support/counter';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();

async function readConnection(page) {
  const details = sheet(page, 'Connection details');
  const address = await details.getByText(/\/events$/).innerText();
  const secret = await details.getByText(/^[\w-]{43}$/).innerText();
  await snap(page, 'partner-secret');
  await button(details, 'Done').click();
  await details.waitFor({ state: 'detached' });
  return { id: address.split('/').at(-2), secret };
}

async function handOver(page, docket) {
  await field(page, 'Docket').fill(docket);
  await snap(page, 'partner-hand-over');
  await button(page, 'Hand over').click();
}

test('check 12: a partner’s delivered event delivers the booking, with source partner', async () => {
  const firm = await Firm.open(server);
  const { id } = await firm.book();
  const page = await signIn(firm.admin.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Partners').click();
  await shown(page, 'No partners yet').waitFor();
  await snap(page, 'partners-empty');
  await button(page, 'Add partner').first().click();
  await field(page, 'Name').fill('Malabar Express');
  await page.getByRole('radio', { name: 'API' }).click();
  await snap(page, 'partner-form');
  await button(page, 'Save').click();
  const partner = await readConnection(page);

  await page.goto(`/app/bookings/${id}`);
  await button(page, 'Hand to Partner').click();
  await pick(page, 'Partner', 'Malabar Express');
  await handOver(page, 'MX1001');
  await button(page, 'Add an update').waitFor();

  const step = { docket: 'MX1001', status: 'out_for_delivery', city: 'Kochi' };
  await sendPartnerEvent(firm, partner, step);
  await shown(page, /Out for delivery/).waitFor();
  await sendPartnerEvent(firm, partner, { docket: 'MX1001' });
  await shown(page, /^Delivered$/).waitFor();
  await button(page, 'Add an update').waitFor({ state: 'hidden' });
  const { events } = await firm.admin.send(bookingCalls.read, { params: { id } });
  expect(events.at(-1)).toMatchObject({ status: 'delivered', source: 'partner' });
});

test('an operator hands over, corrects the docket and enters an update by hand', async () => {
  const firm = await Firm.open(server);
  const partner = await addPartner(firm, { mode: 'manual' });
  await bookWithPartner(firm, partner.id, 'TAKEN1');
  const { id } = await firm.book();
  const page = await signIn((await firm.hire('operator')).email);
  await page.goto(`/app/bookings/${id}`);
  await button(page, 'Hand to Partner').click();
  await button(page, 'Hand over').click();
  await shown(page, 'Choose a partner').waitFor();
  await pick(page, 'Partner', 'Malabar Express');
  await handOver(page, 'taken1');
  await shown(page, /docket taken1 is on another booking/).waitFor();
  await handOver(page, 'MX101');
  await sheet(page, 'Hand to Partner').waitFor({ state: 'detached' });

  await button(page, /^Docket/).click();
  await field(page, 'Docket').fill('MX1010');
  await button(page, 'Save').click();
  await shown(page, 'Docket changed from MX101 to MX1010').waitFor();
  await addPartner(firm, { name: 'Konkan Couriers', mode: 'manual' });
  await button(page, /^Malabar Express/).click();
  await button(sheet(page, 'Correct the hand-over'), /^Partner/).click();
  await page.getByText('Konkan Couriers').click();
  await snap(page, 'partner-corrected');
  await button(page, 'Save').click();
  await shown(page, /^Partner changed from Malabar Express to Konkan Couriers/).waitFor();
  await button(page, 'Add an update').click();
  await button(page, 'At their hub').click();
  await field(page, 'Now at').fill('Mangaluru');
  await snap(page, 'partner-update');
  await button(page, 'Save').click();
  await sheet(page, 'Partner update').waitFor({ state: 'detached' });
  await snap(page, 'partner-booking');
  expect(await firm.admin.send(bookingCalls.read, { params: { id } })).toMatchObject({
    status: 'handed_to_partner',
    partnerDocket: 'MX1010',
    lastCity: 'Mangaluru',
  });

  await page.goto('/app/partners');
  await shown(page, 'Malabar Express').waitFor();
  expect(await button(page, /Add partner|Unknown dockets/).count()).toBe(0);
});

test('an admin replaces a secret, and reads the log of unknown dockets', async () => {
  const firm = await Firm.open(server);
  const old = await addPartner(firm, { type: 'courier' });
  const name = 'Shree Venkateshwara All India Roadlines and Cargo Movers Private Limited';
  await addPartner(firm, { name, mode: 'manual', type: 'transporter' });
  const page = await signIn(firm.admin.email);
  await page.goto('/app/partners');
  await button(page, /^Malabar Express/).waitFor();
  await snap(page, 'partners');
  await button(page, /^Malabar Express/).click();
  await button(page, 'Replace secret').click();
  await button(page, 'Replace').click();
  const replaced = await readConnection(page);

  await button(page, /^Unknown dockets/).click();
  await shown(page, 'No unknown dockets').waitFor();
  expect((await sendPartnerEvent(firm, old, { docket: 'ZZ1' })).status).toBe(401);
  expect((await sendPartnerEvent(firm, replaced, { docket: 'ZZ2' })).status).toBe(202);
  await shown(page, 'ZZ2').waitFor();
  await snap(page, 'partners-unknown');
  expect(await page.getByText('ZZ1').count()).toBe(0);
  await button(page, 'Dismiss ZZ2').click();
  await shown(page, 'No unknown dockets').waitFor();
});
