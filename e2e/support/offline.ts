import type { Page } from 'playwright-core';
import { shown } from './counter';

/** Waits until the browser holds the app's files and the answers of these calls. */
export async function savedForOffline(page: Page, ...paths: string[]): Promise<void> {
  await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
  await page.waitForFunction(
    (wanted) =>
      wanted.every((path) =>
        Object.keys(localStorage).some((key) => key.includes(`"${path}"`))
      ),
    paths
  );
}

export async function loseSignal(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await shown(page, /^Offline/).waitFor();
}

/** Closes the app, and opens it afresh from whatever the browser has stored. */
export async function coldStart(page: Page): Promise<Page> {
  const next = await page.context().newPage();
  await page.close();
  await next.goto('/app/');
  return next;
}
