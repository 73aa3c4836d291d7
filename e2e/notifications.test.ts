import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { deviceTokens } from '../server/src/db/schema/notifications';
import { Firm } from '../server/src/testing/firm';
import { bookDelivered, planTrip } from '../server/src/testing/trips';
import { buttonWith } from './support/counter';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();

const tokensOf = ({ member }) =>
  server.services.database.db
    .select()
    .from(deviceTokens)
    .where(eq(deviceTokens.memberId, member.id));
const patiently = { timeout: 30_000 };

/** Keeps each system notification that the page raises, which is all that a test can see of it. */
function watchNotifications() {
  window.raised = [];
  window.Notification = class extends Notification {
    constructor(...words) {
      super(...words);
      window.raised.push(this);
    }
  };
}

test('acceptance 4: the driver receives a push, and a tap opens the trip', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const booking = await firm.book({ type: 'ftl' });
  const page = await signIn(driver.email, { permissions: ['notifications'] });
  await page.evaluate(watchNotifications);
  await expect
    .poll(() => tokensOf(driver), patiently)
    .toMatchObject([{ platform: 'web' }]);
  await page.getByText('No trips').waitFor();

  const trip = await planTrip(firm, [booking], { driverMemberId: driver.member.id });
  const params = { id: booking.id };
  expect(await firm.admin.send(bookingCalls.read, { params })).toMatchObject({
    status: 'assigned',
  });
  await expect
    .poll(
      () =>
        page.evaluate(() => window.raised.map(({ title, body }) => `${title} ${body}`)),
      patiently
    )
    .toEqual([expect.stringContaining('Mumbai')]);

  await page.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await page.waitForURL(`**/app/trips/${trip.id}`);
  await buttonWith(page, 'Start Trip').waitFor();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Inbox', exact: true }).waitFor();
  await buttonWith(page, 'Sign out').click();
  await buttonWith(page, 'Send code').waitFor();
  expect(await tokensOf(driver)).toEqual([]);
});

test('with alerts refused, news still reaches the inbox live, and opens its record', async () => {
  const firm = await Firm.open(server);
  const operator = await firm.hire('operator');
  const page = await signIn(operator.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await buttonWith(page, 'Inbox').click();
  await page.getByText('Nothing yet').waitFor();
  await page.getByText('Alerts are off on this device').waitFor();
  await snap(page, 'inbox-empty');
  expect(await tokensOf(operator)).toEqual([]);

  const booking = await bookDelivered(firm);
  await buttonWith(page, `${booking.number} delivered`).click();
  await page.waitForURL(`**/app/bookings/${booking.id}`);
  await buttonWith(page, 'Back').click();
  await snap(page, 'inbox');
  await buttonWith(page, 'Back').click();
  await buttonWith(page, 'Inbox 2 new').click();

  await buttonWith(page, 'Mark all read').click();
  await buttonWith(page, 'Mark all read').waitFor({ state: 'hidden' });
  await page.context().grantPermissions(['notifications']);
  await buttonWith(page, 'Turn on').click();
  await page.getByText('Alerts are off on this device').waitFor({ state: 'hidden' });
  await expect.poll(() => tokensOf(operator), patiently).toHaveLength(1);
});
