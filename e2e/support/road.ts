import type { BrowserContextOptions, Page } from 'playwright-core';
import { PUNE } from '../../server/src/testing/pings';
import { button, field } from './counter';

export const DRIVERS_PHONE: BrowserContextOptions = {
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: PUNE.lat, longitude: PUNE.lng },
};

/** Taps a button of the sheet in front, and waits for that sheet to go. */
export async function answer(
  page: Page,
  title: string | RegExp,
  name: string | RegExp
): Promise<void> {
  const sheet = page.getByRole('dialog', { name: title });
  await button(sheet, name).click();
  await sheet.waitFor({ state: 'hidden' });
}

async function takePhoto(page: Page): Promise<void> {
  await button(page, 'Take photo').click();
  await answer(page, 'Photo', 'Capture');
}

export async function sign(page: Page, name = 'Signature pad'): Promise<void> {
  const pad = page.getByRole('img', { name });
  await pad.scrollIntoViewIfNeeded();
  await pad.hover({ position: { x: 40, y: 80 } });
  const { x, y } = (await pad.boundingBox()) ?? { x: 0, y: 0 };
  await page.mouse.down();
  for (let step = 1; step <= 20; step++) {
    await page.mouse.move(
      x + 40 + step * 12 + 18 * Math.cos(step * 1.4),
      y + 80 + 36 * Math.sin(step * 1.4)
    );
  }
  await page.mouse.up();
}

export async function fillProof(page: Page, receiver = 'Sunil Naik'): Promise<void> {
  await field(page, 'Received by').fill(receiver);
  await takePhoto(page);
  await sign(page);
}

export async function saveProof(page: Page): Promise<void> {
  const save = button(page, 'Save delivery');
  await save.click();
  await save.waitFor({ state: 'hidden' });
}
