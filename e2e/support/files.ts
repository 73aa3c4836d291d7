import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';

/** Taps something that saves a file, and gives the file. */
export async function downloadFrom(
  trigger: Locator
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download'),
    trigger.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

export async function downloadedText(trigger: Locator): Promise<string> {
  return (await downloadFrom(trigger)).bytes.toString();
}

export async function chooseCsv(page: Page, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).click(),
  ]);
  const buffer = Buffer.from(text);
  await chooser.setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer });
}
