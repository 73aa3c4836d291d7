import { expect, test } from 'vitest';
import { startTrip } from '../server/src/testing/trips';
import { openYard } from '../server/src/testing/yard';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();

test('the admin is warned of a running trip, and its driver is told why he is out', async () => {
  const { firm, admin, driver, trip, readTrip } = await openYard(server);
  await startTrip(driver, trip);
  const [desk, phone] = [await signIn(admin.email), await signIn(driver.email)];
  await desk.goto('/app/settings/staff');
  await desk.getByRole('button', { name: driver.member.name }).click();
  await desk.getByRole('button', { name: 'Deactivate' }).click();
  const question = desk.getByRole('dialog', { name: /^Deactivate/ });
  await question.getByText(`On a running trip: ${trip.vehicleNo}`).waitFor();
  await snap(desk, 'deactivate-warning');
  await question.getByRole('button', { name: 'Deactivate' }).click();

  await phone.getByText(`Your access to ${firm.company.name} was deactivated`).waitFor();
  await snap(phone, 'deactivated');
  expect((await readTrip()).needsAttention).toBe(true);
});
