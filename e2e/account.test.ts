import { randomUUID } from 'node:crypto';
import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { expect, test, vi } from 'vitest';
import { Client } from '../server/src/testing/client';
import { Firm, newEmail } from '../server/src/testing/firm';
import { buttonWith, field, heading } from './support/counter';
import { openStage, snap } from './support/stage';

const { server, visit, signIn } = await openStage();

const tabNames = (page) => page.getByRole('tab').allInnerTexts();
const litTab = (page) => page.getByRole('tab', { selected: true }).innerText();

const invite = (firm, email, role) =>
  firm.admin.send(memberCalls.invite, {
    body: { id: randomUUID(), email, name: 'Ravi Pawar', role },
  });

test('acceptance 1: a new company opens on an empty Bookings list', async () => {
  const page = await signIn(newEmail());
  await heading(page, 'Your company').waitFor();
  await snap(page, 'setup');

  await field(page, 'GSTIN').fill('27ZZZCR1001');
  await buttonWith(page, 'Create company').click();
  await page.getByText('Enter the company name').waitFor();
  await page.getByText('A GSTIN has 15 characters; this has 11').waitFor();
  await snap(page, 'setup-errors');

  await field(page, 'GSTIN').fill('27ZZZCR1001A1ZM');
  await page.getByText('This GSTIN looks mistyped').waitFor();
  await field(page, 'GSTIN').fill('27zzzcr1001a1zl');
  await field(page, 'Company name').fill('Sahyadri Roadlines');
  await field(page, 'Address').fill('21 Transport Nagar, Pune');
  await field(page, 'Branch name').fill('Pune');
  await field(page, 'Branch code').fill('PUN');
  await buttonWith(page, 'Create company').click();

  await heading(page, 'Bookings').waitFor();
  await page.getByText('No bookings yet').waitFor();
  expect(await tabNames(page)).toEqual(['Bookings', 'Trips', 'Invoices', 'More']);
});

test('a failed send keeps the address and offers Retry, and a wrong code says so on its field', async () => {
  const email = newEmail();
  const page = await visit();
  await field(page, 'E-mail').fill(email);
  await snap(page, 'welcome');
  await page.context().setOffline(true);
  await buttonWith(page, 'Send code').click();
  await buttonWith(page, 'Retry').waitFor();
  await snap(page, 'welcome-retry');
  expect(await field(page, 'E-mail').inputValue()).toBe(email);

  await page.context().setOffline(false);
  await buttonWith(page, 'Retry').click();
  await page.getByText("Your code is in the server's terminal").waitFor();
  const code = await server.codeFor(email);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await page.locator('input[aria-invalid="true"]').waitFor();
  await snap(page, 'welcome-wrong-code');

  await field(page, 'Code').fill(code);
  await heading(page, 'Your company').waitFor();
});

test('an invited driver gets two tabs, and can say that it is not their company', async () => {
  const email = newEmail();
  await invite(await Firm.open(server), email, 'driver');
  const page = await signIn(email);
  await page.getByText('You have joined Sahyadri Roadlines').waitFor();
  await snap(page, 'joined');
  await buttonWith(page, "That's right").click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  expect(await tabNames(page)).toEqual(['Trips', 'Profile']);
  await page.getByText('Driver · Sahyadri Roadlines').waitFor();
  await snap(page, 'profile-driver');

  await page.goto('/app/settings');
  await heading(page, 'Trips').waitFor();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await buttonWith(page, 'Not my company').click();
  await snap(page, 'leave');
  await buttonWith(page, 'Leave company').click();
  await heading(page, 'Your company').waitFor();
});

test('someone with two invites chooses', async () => {
  const email = newEmail();
  await invite(await Firm.open(server), email, 'driver');
  await invite(
    await Firm.open(server, { name: 'Malabar Cargo Movers' }),
    email,
    'operator'
  );
  const page = await signIn(email);
  await heading(page, 'Your invites').waitFor();
  await snap(page, 'invites');
  await buttonWith(page, 'Malabar Cargo Movers').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByText('Operator · Malabar Cargo Movers').waitFor();
  expect(await buttonWith(page, 'Settings').count()).toBe(0);
});

test('a link survives signing in, keeps its tab lit, and has somewhere to go Back to', async () => {
  const { admin } = await Firm.open(server);
  const page = await visit('/app/settings/branches');
  await field(page, 'E-mail').fill(admin.email);
  await buttonWith(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await server.codeFor(admin.email));

  await heading(page, 'Branches').waitFor();
  expect(await litTab(page)).toBe('More');
  await buttonWith(page, 'Back').click();
  await heading(page, 'More').waitFor();
  await snap(page, 'more');

  await buttonWith(page, 'Settings').click();
  await buttonWith(page, 'Staff and drivers').click();
  await page.waitForURL('**/app/settings/staff');
  await page.goBack();
  await heading(page, 'Settings').waitFor();
  await page.goForward();
  await heading(page, 'Staff and drivers').waitFor();
  expect(await page.getByRole('heading', { level: 1 }).count()).toBe(1);
});

test('the light theme outlives a reload, and signing out returns to Welcome', async () => {
  const { admin } = await Firm.open(server);
  const page = await signIn(admin.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await buttonWith(page, /Meera Joshi Admin/).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await snap(page, 'profile-light');
  await page.reload();
  await page.getByRole('radio', { name: 'Light', checked: true }).waitFor();
  expect(
    await heading(page, 'Profile').evaluate((title) => getComputedStyle(title).color)
  ).toBe('rgb(25, 23, 21)');

  await buttonWith(page, 'Edit your details').click();
  await field(page, 'Phone').fill('+91 98765-43210');
  await field(page, 'Phone').press('Enter');
  await page.getByText('98765 43210').waitFor();

  await buttonWith(page, 'Sign out').click();
  await buttonWith(page, 'Send code').waitFor();
  await page.reload();
  await buttonWith(page, 'Send code').waitFor();
});

test('a form asks before Back, a tab or the browser loses what was typed, and reopens empty', async () => {
  const { admin } = await Firm.open(server);
  const page = await signIn(admin.email);
  await buttonWith(page, 'New Booking').first().click();
  const freight = field(page, 'Freight');
  await freight.fill('4500');

  for (const leave of [
    () => buttonWith(page, 'Back').click(),
    () => page.getByRole('tab', { name: 'Trips' }).click(),
    () => page.evaluate(() => history.back()),
  ]) {
    await leave();
    await buttonWith(page, 'Keep editing').click();
    await page.waitForURL('**/app/bookings/new');
    expect(await freight.inputValue()).toMatch(/4,?500/);
  }

  await page.getByRole('tab', { name: 'More' }).click();
  await buttonWith(page, 'Discard').click();
  await heading(page, 'More').waitFor();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await buttonWith(page, 'New Booking').first().click();
  expect(await freight.inputValue()).toBe('');
});

test('a sign-out with no signal ends the session on the server once there is one', async () => {
  const driver = await (await Firm.open(server)).hire('driver');
  const page = await signIn(driver.email);
  await page.goto('/app/profile');
  const credentials = () =>
    page.evaluate("localStorage.getItem('lorrybook.credentials')");
  const phone = new Client(server.url, JSON.parse(await credentials()));
  const status = async () => (await phone.fetch(meCalls.read, {})).status;
  await buttonWith(page, 'Sign out').waitFor();
  await page.context().setOffline(true);
  await buttonWith(page, 'Sign out').click();
  await field(page, 'E-mail').waitFor();
  expect([await credentials(), await status()]).toEqual([null, 200]);
  await page.context().setOffline(false);
  await expect.poll(status, { timeout: 30_000 }).toBe(401);
});

test('someone whose codes a stranger has used up signs in with the long code', async () => {
  const email = newEmail();
  const mails = vi.spyOn(server.services.mailer, 'send');
  for (let asked = 0; asked < 20; asked++)
    await new Client(server.url).send(authCalls.start, { body: { email } });
  const [long] = /\d{5}( \d{5}){3}/.exec(mails.mock.lastCall[0].text);
  const page = await visit();
  await field(page, 'E-mail').fill(email);
  await buttonWith(page, 'Send code').click();
  await page.getByText('Use the long code').waitFor();
  await snap(page, 'welcome-long-code');
  await field(page, 'Code').pressSequentially(long);
  await heading(page, 'Your company').waitFor();
});

test('the question of a new member keeps off forms, and a toast keeps clear of the notch', async () => {
  const email = newEmail();
  await invite(await Firm.open(server), email, 'admin');
  const page = await signIn(email);
  const question = page.getByText('You have joined');
  await question.waitFor();
  await buttonWith(page, 'New Booking').first().click();
  await heading(page, 'New Booking').waitFor();
  expect(await question.count()).toBe(0);
  await buttonWith(page, /^Back$/).click();
  await question.waitFor();

  const NOTCH = 47;
  const device = await page.context().newCDPSession(page);
  await device.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: NOTCH } });
  await page.goto('/app/settings/branches');
  await buttonWith(page, 'Add branch').first().click();
  await field(page, 'Name').fill('Nashik');
  await field(page, 'Code').fill('NSK');
  await buttonWith(page, /^Save$/).click();
  const toasts = await page.locator('[data-sonner-toaster]').boundingBox();
  expect(toasts?.y).toBeGreaterThan(NOTCH);
  await snap(page, 'toast-under-notch');
});
