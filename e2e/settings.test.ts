import { randomUUID } from 'node:crypto';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { memberCalls } from '@lorrybook/domain/company/members';
import { expect, test } from 'vitest';
import { members } from '../server/src/db/schema/company';
import { Firm, newEmail } from '../server/src/testing/firm';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const sheet = (page, name) => page.getByRole('dialog', { name, exact: true });
const companyOf = async (firm) => (await firm.admin.send(meCalls.read, {})).company;

async function openSettings(firm, options) {
  const page = await signIn(firm.admin.email, options);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Settings').click();
  return page;
}

async function save(page, title, action = 'Save') {
  await button(sheet(page, title), action).click();
  await sheet(page, title).waitFor({ state: 'detached' });
}

test('company details and transit time are saved, and typed text is not lost unasked', async () => {
  const firm = await Firm.open(server);
  const page = await openSettings(firm);
  await snap(page, 'settings');

  await button(page, 'Company details').click();
  await field(page, 'Company name').fill(
    'Sahyadri Roadlines and Logistics Private Limited'
  );
  await snap(page, 'settings-company');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await save(page, 'Company details');

  await button(page, 'Transit time').click();
  await field(page, 'Days in transit').fill('120');
  await button(page, 'Save').click();
  await page.getByText('Enter at most 90').waitFor();
  await field(page, 'Days in transit').fill('5');
  await save(page, 'Transit time');

  await button(page, 'Transit time 5 days').waitFor();
  expect(await companyOf(firm)).toMatchObject({
    name: 'Sahyadri Roadlines and Logistics Private Limited',
    transitDays: 5,
  });
});

test('a branch is added, and a taken or used code is refused on its field', async () => {
  const firm = await Firm.open(server);
  await firm.book();
  const page = await openSettings(firm);
  await button(page, 'Branches').click();

  await button(page, 'Add branch').click();
  await field(page, 'Name').fill('Belagavi');
  await field(page, 'Code').fill('pun');
  await button(sheet(page, 'New branch'), 'State').click();
  await snap(page, 'settings-state-picker');
  await sheet(page, 'State').getByRole('searchbox').fill('karn');
  await button(sheet(page, 'State'), 'Karnataka').click();
  await button(page, 'Save').click();
  await page.getByText('Another branch has the code PUN').waitFor();
  await snap(page, 'settings-branch-refused');
  await field(page, 'Code').fill('bgm');
  await save(page, 'New branch');
  await button(page, 'Belagavi, Karnataka BGM').waitFor();
  await snap(page, 'settings-branches');

  await button(page, 'Pune, Maharashtra').click();
  await field(page, 'Code').fill('PNQ');
  await button(page, 'Save').click();
  await page.getByText('PUN is in consignment numbers').waitFor();
});

test('staff are invited, given a role and a branch, and deactivated', async () => {
  const firm = await Firm.open(server);
  const email = newEmail();
  const stored = async () =>
    (await firm.admin.send(memberCalls.list, { query: { q: email } })).items[0];
  const page = await openSettings(firm);
  await button(page, 'Staff and drivers').click();

  await button(page, 'Invite').click();
  await page.getByRole('radio', { name: 'Driver' }).click();
  await field(page, 'Name').fill('Venkatanarasimha Rajuvaripeta Subramaniam');
  await field(page, 'E-mail').fill(email);
  await snap(page, 'settings-invite');
  await save(page, 'Invite someone', 'Send invite');
  await button(page, /Venkata.*Invited/).waitFor();
  await snap(page, 'settings-staff');

  await button(page, 'Venkata').click();
  await page.getByRole('radio', { name: 'Operator' }).click();
  await button(sheet(page, 'Edit member'), 'Branch').click();
  await button(sheet(page, 'Branch'), 'Pune').click();
  await save(page, 'Edit member');
  expect(await stored()).toMatchObject({ role: 'operator', branchId: firm.branch.id });

  await button(page, 'Venkata').click();
  await button(page, 'Deactivate').click();
  await button(page.getByRole('dialog', { name: /^Deactivate/ }), 'Deactivate').click();
  await button(page, 'Venkata').waitFor({ state: 'hidden' });
  await page.getByRole('radio', { name: 'Deactivated' }).click();
  await button(page, 'Venkata').waitFor();
  expect(await stored()).toMatchObject({ active: false });

  await page.getByRole('radio', { name: 'Active' }).click();
  await button(page, 'Meera Joshi').click();
  await page.getByRole('radio', { name: 'Driver' }).click();
  await button(page, 'Save').click();
  await page.getByText('A company needs an admin').waitFor();
  await snap(page, 'settings-last-admin');
});

test('200 branches and 2,000 staff page and search', async () => {
  const firm = await Firm.open(server);
  const letter = (index) => String.fromCharCode(65 + (index % 26));
  for (let index = 1; index < 200; index++) {
    const code = `B${letter(Math.floor(index / 26))}${letter(index)}`;
    const name = `Depot ${String(index).padStart(3, '0')}`;
    await firm.admin.send(branchCalls.create, { body: { id: randomUUID(), name, code } });
  }
  await server.services.database.db.insert(members).values(
    Array.from({ length: 2000 }, (_, index) => ({
      id: randomUUID(),
      companyId: firm.company.id,
      email: newEmail(),
      name: `Clerk ${String(index).padStart(4, '0')}`,
      role: 'operator',
    }))
  );
  const page = await openSettings(firm, { viewport: { width: 1280, height: 800 } });
  const scrollTo = (row) =>
    expect
      .poll(
        async () => {
          await page.mouse.move(640, 600);
          await page.mouse.wheel(0, 300);
          return row.count();
        },
        { timeout: 60_000 }
      )
      .toBe(1);

  await button(page, 'Staff and drivers').click();
  await button(page, 'Clerk 0000').waitFor();
  await scrollTo(button(page, 'Clerk 0110'));
  expect(await button(page, 'Clerk').count()).toBeLessThan(60);

  await page.getByRole('searchbox').fill('clerk 1999');
  await button(page, 'Clerk 1999').click();
  await snap(page, 'settings-desktop');
  await button(sheet(page, 'Edit member'), 'Branch').click();
  await scrollTo(button(page, 'Depot 060'));
  await sheet(page, 'Branch').getByRole('searchbox').fill('depot 199');
  await button(page, 'Depot 199').click();
  await button(page, 'Branch Depot 199').waitFor();
});

test('custom fields are added, renamed under the same key, and removed', async () => {
  const firm = await Firm.open(server);
  const page = await openSettings(firm, { viewport: { width: 360, height: 640 } });
  await button(page, 'Custom fields').click();
  await snap(page, 'settings-fields-empty');

  await button(page, 'Add field').click();
  await page.getByRole('radio', { name: 'Number' }).click();
  await field(page, 'Label').fill('Seal');
  await snap(page, 'settings-field');
  await save(page, 'New field');
  const [added] = (await companyOf(firm)).customFields;
  expect(added).toMatchObject({ label: 'Seal', type: 'number' });

  await button(page, 'Seal').click();
  await field(page, 'Label').fill('Seal number');
  await save(page, 'Edit field');
  expect((await companyOf(firm)).customFields).toEqual([
    { ...added, label: 'Seal number' },
  ]);

  await button(page, 'Seal number').click();
  await button(page, 'Remove field').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByText('No custom fields yet').waitFor();
});

test('a notification is switched off for the company, by keyboard', async () => {
  const firm = await Firm.open(server);
  const page = await openSettings(firm);
  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'New booking' }).press('Space');
  await page.getByRole('switch', { name: 'New booking', checked: false }).waitFor();
  await snap(page, 'settings-notifications');
  await expect
    .poll(() => companyOf(firm), { timeout: 30_000 })
    .toMatchObject({ mutedNotifications: ['booking_created'] });
});
