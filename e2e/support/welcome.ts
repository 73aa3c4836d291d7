import type { Page } from 'playwright-core';
import type { Site } from '../../server/src/testing/firm';

/** Signs in on a page that shows the Welcome screen. */
export async function passWelcome(page: Page, site: Site, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: 'Code', exact: true });
  await code.waitFor();
  await code.fill(await site.codeFor(email));
  await code.waitFor({ state: 'hidden' });
}
