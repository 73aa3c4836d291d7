import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, afterEach, expect } from 'vitest';
import type { ScratchServer } from '../../server/src/testing/scratch-server';
import { testServer } from '../../server/src/testing/test-server';
import { launchChromium } from './chromium';
import { passWelcome } from './welcome';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

export interface Stage {
  server: ScratchServer;
  /** A new phone-sized browser with nothing stored, at a path of the server. */
  visit(path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** The same, signed in through the Welcome screen. */
  signIn(email: string, options?: BrowserContextOptions): Promise<Page>;
}

/** A real server and a real browser for one test file. An error in a page fails its test. */
export async function openStage(chromiumArgs?: string[]): Promise<Stage> {
  const [server, browser] = await Promise.all([
    testServer(),
    launchChromium(chromiumArgs),
  ]);
  const pageErrors: string[] = [];
  afterEach(async ({ task }) => {
    const pages = browser.contexts().flatMap((context) => context.pages());
    if (task.result?.state === 'fail') {
      await Promise.allSettled(
        pages.map((page, index) => snap(page, `failed-${task.id}-${index}`))
      );
    }
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  const visit: Stage['visit'] = async (path = '/app/', options = {}) => {
    const context = await browser.newContext({
      ...PHONE,
      baseURL: server.url,
      ...options,
    });
    context.setDefaultTimeout(30_000);
    context.on('weberror', (error) => pageErrors.push(String(error.error().stack)));
    const page = await context.newPage();
    await page.goto(path);
    return page;
  };
  return {
    server,
    visit,
    async signIn(email, options) {
      const page = await visit('/app/', options);
      await passWelcome(page, server, email);
      return page;
    },
  };
}

/** Saves a picture of the page in the folder named by `SCREENSHOTS`, if that is set. */
export async function snap(page: Page, name: string, restMs = 500): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  mkdirSync(folder, { recursive: true });
  // Lets sheets and toasts come to rest.
  await page.waitForTimeout(restMs);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}
