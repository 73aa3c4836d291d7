import { randomUUID } from 'node:crypto';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { memberCalls } from '@lorrybook/domain/company/members';
import { expect, test } from 'vitest';
import { members } from '../server/src/db/schema/company';
import { Firm, newEmail } from '../server/src/testing/firm';
import { sheet } from './support/accounts';
import { buttonWith, field } from './support/counter';
import { openStage, snap } from './support/stage';

const { server, signIn } = await openStage();

const companyOf = async (firm) => (await firm.admin.send(meCalls.read, {})).company;

async function openSettings(firm, options) {
  const page = await signIn(firm.admin.email, options);
  await page.getByRole('tab', { name: 'More' }).click();
  await buttonWith(page, 'Settings').click();
  return page;
}

async function save(page, title, action = 'Save') {
  await buttonWith(sheet(page, title), action).click();
  await sheet(page, title).waitFor({ state: 'detached' });
}

test('company details and transit time are saved, and typed text is not lost unasked', async () => {
  const firm = await Firm.open(server);
  const page = await openSettings(firm);
  await snap(page, 'settings');

  await buttonWith(page, 'Company details').click();
  await field(page, 'Company name').fill(
    'Sahyadri Roadlines and Logistics Private Limited'
  );
  await snap(page, 'settings-company');
  await page.keyboard.press('Escape');
  await buttonWith(page, 'Keep editing').click();
  await save(page, 'Company details');

  await buttonWith(page, 'Transit time').click();
  await field(page, 'Days in transit').fill('120');
  await buttonWith(page, 'Save').click();
  await page.getByText('Enter at most 90').waitFor();
  await field(page, 'Days in transit').fill('5');
  await save(page, 'Transit time');

  await buttonWith(page, 'Transit time 5 days').waitFor();
  expect(await companyOf(firm)).toMatchObject({
    name: 'Sahyadri Roadlines and Logistics Private Limited',
    transitDays: 5,
  });
});

test('a branch is added, and a taken or used code is refused on its field', async () => {
  const firm = await Firm.open(server);
  await firm.book();
  const page = await openSettings(firm);
  await buttonWith(page, 'Branches').click();

  await buttonWith(page, 'Add branch').click();
  await field(page, 'Name').fill('Belagavi');
  await field(page, 'Code').fill('pun');
  await buttonWith(sheet(page, 'New branch'), 'State').click();
  await snap(page, 'settings-state-picker');
  await sheet(page, 'State').getByRole('searchbox').fill('karn');
  await buttonWith(sheet(page, 'State'), 'Karnataka').click();
  await buttonWith(page, 'Save').click();
  await page.getByText('Another branch has the code PUN').waitFor();
  await snap(page, 'settings-branch-refused');
  await field(page, 'Code').fill('bgm');
  await save(page, 'New branch');
  await buttonWith(page, 'Belagavi, Karnataka BGM').waitFor();
  await snap(page, 'settings-branches');

  await buttonWith(page, 'Pune, Maharashtra').click();
  await field(page, 'Code').fill('PNQ');
  await buttonWith(page, 'Save').click();
  await page.getByText('PUN is in consignment numbers').waitFor();
});

test('staff are invited, given a role and a branch, and deactivated', async () => {
  const firm = await Firm.open(server);
  const email = newEmail();
  const stored = async () =>
    (await firm.admin.send(memberCalls.list, { query: { q: email } })).items[0];
  const page = await openSettings(firm);
  await buttonWith(page, 'Staff and drivers').click();

  await buttonWith(page, 'Invite').click();
  await page.getByRole('radio', { name: 'Driver' }).click();
  await field(page, 'Name').fill('Venkatanarasimha Rajuvaripeta Subramaniam');
  await field(page, 'E-mail').fill(email);
  await snap(page, 'settings-invite');
  await save(page, 'Invite someone', 'Send invite');
  await buttonWith(page, /Venkata.*Invited/).waitFor();
  await snap(page, 'settings-staff');

  await buttonWith(page, 'Venkata').click();
  await page.getByRole('radio', { name: 'Operator' }).click();
  await buttonWith(sheet(page, 'Edit member'), 'Branch').click();
  await buttonWith(sheet(page, 'Branch'), 'Pune').click();
  await save(page, 'Edit member');
  expect(await stored()).toMatchObject({ role: 'operator', branchId: firm.branch.id });

  await buttonWith(page, 'Venkata').click();
  await buttonWith(page, 'Deactivate').click();
  await buttonWith(
    page.getByRole('dialog', { name: /^Deactivate/ }),
    'Deactivate'
  ).click();
  await buttonWith(page, 'Venkata').waitFor({ state: 'hidden' });
  await page.getByRole('radio', { name: 'Deactivated' }).click();
  await buttonWith(page, 'Venkata').waitFor();
  expect(await stored()).toMatchObject({ active: false });

  await page.getByRole('radio', { name: 'Active' }).click();
  await buttonWith(page, 'Meera Joshi').click();
  await page.getByRole('radio', { name: 'Driver' }).click();
  await buttonWith(page, 'Save').click();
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

  await buttonWith(page, 'Staff and drivers').click();
  await buttonWith(page, 'Clerk 0000').waitFor();
  await scrollTo(buttonWith(page, 'Clerk 0110'));
  expect(await buttonWith(page, 'Clerk').count()).toBeLessThan(60);

  await page.getByRole('searchbox').fill('clerk 1999');
  await buttonWith(page, 'Clerk 1999').click();
  await snap(page, 'settings-desktop');
  await buttonWith(sheet(page, 'Edit member'), 'Branch').click();
  await scrollTo(buttonWith(page, 'Depot 060'));
  await sheet(page, 'Branch').getByRole('searchbox').fill('depot 199');
  await buttonWith(page, 'Depot 199').click();
  await buttonWith(page, 'Branch Depot 199').waitFor();
});

test('custom fields are added, renamed under the same key, and removed', async () => {
  const firm = await Firm.open(server);
  const page = await openSettings(firm, { viewport: { width: 360, height: 640 } });
  await buttonWith(page, 'Custom fields').click();
  await snap(page, 'settings-fields-empty');

  await buttonWith(page, 'Add field').click();
  await page.getByRole('radio', { name: 'Number' }).click();
  await field(page, 'Label').fill('Seal');
  await snap(page, 'settings-field');
  await save(page, 'New field');
  const [added] = (await companyOf(firm)).customFields;
  expect(added).toMatchObject({ label: 'Seal', type: 'number' });

  await buttonWith(page, 'Seal').click();
  await field(page, 'Label').fill('Seal number');
  await save(page, 'Edit field');
  expect((await companyOf(firm)).customFields).toEqual([
    { ...added, label: 'Seal number' },
  ]);

  await buttonWith(page, 'Seal number').click();
  await buttonWith(page, 'Remove field').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByText('No custom fields yet').waitFor();
});

test('a notification is switched off for the company, by keyboard', async () => {
  const firm = await Firm.open(server);
  const page = await openSettings(firm);
  await buttonWith(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'New booking' }).press('Space');
  await page.getByRole('switch', { name: 'New booking', checked: false }).waitFor();
  await snap(page, 'settings-notifications');
  await expect
    .poll(() => companyOf(firm), { timeout: 30_000 })
    .toMatchObject({ mutedNotifications: ['booking_created'] });
});
