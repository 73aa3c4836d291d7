import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { LONAVLA } from '../server/src/testing/pings';
import { HIRED, on, planTrip, startTrip } from '../server/src/testing/trips';
import { button, field, shown } from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();

test('a trip’s vehicle gets a GPS box that the office follows, and a posted town is corrected', async () => {
  const firm = await Firm.open(stage.server);
  const trip = await planTrip(firm, [await firm.book()], HIRED);
  await startTrip(firm.admin, trip);
  const page = await stage.signIn(firm.admin.email);
  await page.goto('/app/vehicles');
  await button(page, /^MH12AB1234/).click();
  await field(page, 'Capacity').fill('9000');
  await snap(page, 'vehicle');
  await button(page, /^GPS box/).click();
  await button(page, 'Get a device id').click();
  const deviceId = await shown(page, /^[\da-f]{24}$/).innerText();
  const address = await shown(page, /\/tracker$/).innerText();
  await snap(page, 'vehicle-tracker');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await shown(page, '9,000 kg').waitFor();
  await snap(page, 'vehicles');

  await page.goto(`/app/trips/${trip.id}`);
  await shown(page, 'No location yet').waitFor();
  const fix = await fetch(
    `${address}?id=${deviceId}&lat=${LONAVLA.lat}&lon=${LONAVLA.lng}`
  );
  expect(fix.status).toBe(200);
  await shown(page, 'Lonavla').waitFor();

  await firm.admin.send(trackingCalls.checkIn, on(trip, { city: 'call me, breakdown' }));
  await button(page, 'Correct a posted town').click();
  await snap(page, 'town-correction');
  await button(page, 'Remove it').click();
  await shown(page, 'call me, breakdown').waitFor({ state: 'hidden' });
  await shown(page, 'Lonavla').waitFor();
  await snap(page, 'town-corrected');
});
