import type { CompanySettings } from '@lorrybook/domain/company/settings';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { button } from './counter';
import type { Stage } from './stage';

export const PAYABLE: Partial<CompanySettings> = {
  phone: '2027471100',
  upiId: 'sahyadri@examplebank',
  bankDetails:
    'Example Bank, Nigdi branch\nCurrent account 001122334455\nIFSC EXMP0000123',
  invoiceTerms:
    'Interest at 18% a year is payable after the due date.\nSubject to Pune jurisdiction.',
  forwardChargeSince: 2024,
};

/** Signs in, then opens an address under /app/. */
export async function openAt(
  stage: Stage,
  email: string,
  path: string,
  options?: BrowserContextOptions
): Promise<Page> {
  const page = await stage.signIn(email, options);
  await page.getByRole('tab', { name: 'Trips' }).waitFor();
  await page.goto(`/app/${path}`);
  return page;
}

export const sheet = (page: Page, name: string): Locator =>
  page.getByRole('dialog', { name, exact: true });

export const group = (page: Page | Locator, name: string): Locator =>
  page.getByRole('group', { name, exact: true });

/** Waits until a part of the page reads so, with its line breaks as spaces. */
export function reads(part: Locator, text: string): Promise<void> {
  return expect
    .poll(async () => (await part.innerText()).replace(/\s+/g, ' '), { timeout: 20_000 })
    .toContain(text);
}

/** Presses a sheet's button, and waits for the sheet to close. */
export async function finish(open: Locator, action: string): Promise<void> {
  await button(open, action).click();
  await open.waitFor({ state: 'hidden' });
}
