import type { Locator, Page } from 'playwright-core';

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export const button = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });

/** A button whose name holds this text, such as a row that also speaks its value. */
export const buttonWith = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true }).first();

export async function openNewBooking(page: Page): Promise<void> {
  await button(page, 'New Booking').first().click();
  await page.getByRole('heading', { name: 'New Booking' }).waitFor();
}

/** Opens a picker's row and taps the option that starts with `option`. */
export async function pick(
  page: Page,
  row: string,
  option: string,
  typed?: string
): Promise<void> {
  await button(page, new RegExp(`^${row}`))
    .last()
    .click();
  const sheet = page.getByRole('dialog', { name: row, exact: true });
  if (typed) await sheet.getByRole('searchbox').fill(typed);
  await button(sheet, new RegExp(`^${option}`))
    .first()
    .click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Three packages of 10 kg between the two parties that a test firm starts with. An empty `freight` leaves it to the rate card. */
export async function fillParcel(page: Page, { freight = '1000' } = {}): Promise<void> {
  await pick(page, 'Consignor', 'Deccan Auto Parts');
  await pick(page, 'Consignee', 'Konkan Hardware');
  await field(page, 'Count').fill('3');
  await field(page, 'Weight of each').fill('10');
  if (freight) await field(page, 'Freight').fill(freight);
}

/** The document that the app last sent to the printer. */
export function printed(page: Page): Locator {
  return page.frameLocator('iframe#paper').locator('body');
}

/** Presses a print button, and opens what it printed as a page of its own. */
export async function openPrinted(page: Page, name: string): Promise<Page> {
  await page.evaluate('document.getElementById("paper")?.remove()');
  await button(page, name).click();
  const markup = await page.locator('iframe#paper').getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setContent(markup ?? '');
  return sheet;
}
