import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { Firm, newEmail } from '../server/src/testing/firm';
import { button, shown } from './support/counter';
import { accessFaults, layoutFaults, scaleText } from './support/inspect';
import { buildLargeCompany } from './support/large-company';
import { DRIVERS_PHONE } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();
const { admin, driver, ids, number, payPath } = await buildLargeCompany(stage.server);
const PATIENCE = 600_000;

// The app is dark until told to follow the system, whose theme the tour switches.
const appearance = JSON.stringify({ state: { appearance: 'system' }, version: 0 });
const FOLLOWS_SYSTEM = {
  serviceWorkers: 'block',
  storageState: {
    cookies: [],
    origins: [
      {
        origin: stage.server.url,
        localStorage: [{ name: 'appearance', value: appearance }],
      },
    ],
  },
};

const LOOKS = [
  { name: 'small', width: 360, height: 640, colorScheme: 'dark', axe: true },
  { name: 'desk', width: 1280, height: 800, colorScheme: 'light', axe: true },
  { name: 'large-text', width: 390, height: 844, colorScheme: 'light', text: 1.3 },
];

/**
 * Each route's path as the app declares it, with the addresses that show it. Beside an
 * address are the buttons that open its sheets.
 */
const OFFICE = {
  bookings: [['bookings', 'Filter']],
  'bookings/new': [['bookings/new', /^Consignor/], [`bookings/new?editId=${ids.booked}`]],
  'bookings/:id': [
    [`bookings/${ids.booked}`, 'Assign to Trip', 'Hand to Partner', 'Cancel booking'],
    [`bookings/${ids.toPay}`, 'Charge or deduct'],
    [`bookings/${ids.billed}`],
    [`bookings/${ids.handedOver}`, 'Add an update'],
  ],
  scan: [['scan']],
  parties: [['parties', 'New Party']],
  'parties/:id': [[`parties/${ids.consignor}`]],
  trips: [['trips', 'Filter']],
  'trips/new': [[`trips/new?consignmentIds=${ids.booked}`, 'Add consignments']],
  'trips/:id': [[`trips/${ids.runningTrip}`, 'More for this trip']],
  board: [['board']],
  'track/:number?': [[`track/${number}`]],
};
const ACCOUNTS = {
  invoices: [['invoices', 'Filter']],
  'invoices/:id': [
    [`invoices/${ids.invoice}`, 'Record Payment', /^Credit note/, 'Send payment link'],
    [`invoices/${ids.draft}`],
  ],
  'invoices/new': [[`invoices/new?partyId=${ids.consignor}`]],
  unbilled: [['unbilled', 'Bill everyone']],
  ageing: [['ageing']],
  'statement/:partyId': [[`statement/${ids.consignor}`, /^Opening balance/]],
  'month-end': [['month-end']],
  reports: [['reports', /All branches$/]],
};
const SETTINGS = {
  more: [['more']],
  inbox: [['inbox']],
  partners: [['partners', 'Add partner']],
  'partners/unknown-dockets': [['partners/unknown-dockets']],
  transfer: [['transfer']],
  'transfer/parties': [['transfer/parties']],
  'transfer/bookings': [['transfer/bookings']],
  settings: [['settings', /^Company details/]],
  'settings/branches': [['settings/branches', 'Add branch']],
  'settings/staff': [['settings/staff', 'Invite']],
  'settings/fields': [['settings/fields', 'Add field']],
  'settings/notifications': [['settings/notifications']],
  'settings/rates': [['settings/rates', 'New Rate']],
  'settings/tax': [['settings/tax']],
};
const DRIVER = {
  trips: [['trips']],
  'trips/:id': [[`trips/${ids.runningTrip}`]],
  'deliver/:consignmentId': [[`deliver/${ids.toPay}?tripId=${ids.runningTrip}`]],
  profile: [['profile']],
  sync: [['sync']],
};
const BEFORE_A_COMPANY = ['welcome', 'setup'];

/** Waits until the page has stopped changing and moving. */
function settle(page) {
  return page.evaluate(async () => {
    const picture = () => `${document.body.innerHTML}${document.getAnimations().length}`;
    const frame = () => new Promise((drawn) => requestAnimationFrame(drawn));
    for (let still = 0, last = ''; still < 4; await frame()) {
      const now = picture();
      still = now === last ? still + 1 : 0;
      last = now;
    }
  });
}

/** Chromium drops a change of theme if the page asks for it in that frame, so this insists. */
async function switchTheme(page, wanted) {
  const isWanted = async () => {
    const ground = await page.evaluate('getComputedStyle(document.body).backgroundColor');
    return (ground === 'rgb(0, 0, 0)') === (wanted === 'dark');
  };
  for (let tries = 0; tries < 60 && !(await isWanted()); tries++) {
    for (const colorScheme of [wanted === 'dark' ? 'light' : 'dark', wanted]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(50 + tries * 10);
    }
  }
  expect(await isWanted()).toBe(true);
}

/** Checks what the page shows now, in every look. */
async function inspect(page, title) {
  const place = title.replace(/[\da-f-]{30}(?=[\da-f]{6})/g, '').replace(/\W+/g, '-');
  for (const { name, width, height, colorScheme, axe, text = 1 } of LOOKS) {
    await switchTheme(page, colorScheme);
    await page.setViewportSize({ width, height });
    await scaleText(page, text);
    await settle(page);
    const faults = [
      ...(await layoutFaults(page)),
      ...(axe ? await accessFaults(page) : []),
    ];
    expect.soft(faults, `${title}, ${name}`).toEqual([]);
    await snap(page, `${name}.${place}`, 0);
  }
}

/** Follows an address as the browser's Back button does, which spares a load of the app. */
async function open(page, address) {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${address}`);
  await settle(page);
  // The app leaves an address that it has no screen for.
  expect(new URL(page.url()).pathname).toBe(`/app/${address.split('?')[0]}`);
}

async function loaded(page) {
  const spinners = page.getByRole('progressbar', { name: 'Loading' });
  await expect.poll(() => spinners.count(), { timeout: 30_000 }).toBe(0);
  expect(await page.getByRole('button', { name: 'Retry' }).count()).toBe(0);
}

async function tour(page, routes, who) {
  for (const [address, ...openers] of Object.values(routes).flat()) {
    await open(page, address);
    await loaded(page);
    await inspect(page, `${who} ${address}`);
    for (const opener of openers) {
      await button(page, opener).first().click();
      const sheet = page.getByRole('dialog');
      await sheet.waitFor();
      await loaded(page);
      await inspect(page, `sheet ${address} ${opener}`);
      await button(sheet, 'Close').click();
      await sheet.waitFor({ state: 'hidden' });
    }
  }
}

test('every route of the app is on the tour', () => {
  const areas = new URL('../mobile/app/', import.meta.url);
  const declared = readdirSync(areas).flatMap((area) =>
    [
      ...readFileSync(new URL(`${area}/routes.ts`, areas), 'utf8').matchAll(
        /\bpath: '(.*?)'/g
      ),
    ].map(([, path]) => path)
  );
  const toured = Object.keys({ ...OFFICE, ...ACCOUNTS, ...SETTINGS, ...DRIVER });
  expect(declared.sort()).toEqual([...toured, ...BEFORE_A_COMPANY].sort());
});

test('the checks notice a small button, cut text and a faint word', async () => {
  const page = await stage.visit('about:blank');
  await page.setContent(
    `<button>Go</button><p style="color:#ddd">Faint</p>
     <p style="overflow:hidden;width:20px">Thiruvananthapuram</p>`
  );
  expect(await layoutFaults(page)).toEqual([
    expect.stringMatching(/^"Go" is /),
    '"Thiruvananthapuram" overflows',
  ]);
  expect(await accessFaults(page)).toContain('color-contrast: <p>Faint</p>');
});

test.each([
  ['office', admin, OFFICE],
  ['accounts', admin, ACCOUNTS],
  ['settings', admin, SETTINGS],
  ['driver', driver, DRIVER],
])(
  'the %s screens and their sheets are accessible and fit',
  async (who, { email }, routes) => {
    await tour(
      await stage.signIn(email, { ...DRIVERS_PHONE, ...FOLLOWS_SYSTEM }),
      routes,
      who
    );
  },
  PATIENCE
);

test(
  'so do the pages for people with no company',
  async () => {
    const page = await stage.visit('/app/', FOLLOWS_SYSTEM);
    await button(page, 'Send code').waitFor();
    await inspect(page, 'public welcome');
    for (const path of ['/t', `/t/${number}`, payPath]) {
      expect((await page.goto(path))?.status()).toBe(200);
      await inspect(page, `public ${path.slice(0, 8)}`);
    }
    const newcomer = await stage.signIn(newEmail(), FOLLOWS_SYSTEM);
    await button(newcomer, 'Create company').click();
    await newcomer.getByRole('alert').first().waitFor();
    await inspect(newcomer, 'public setup');
  },
  PATIENCE
);

test(
  'so do the empty, loading, failed and offline states',
  async () => {
    const firm = await Firm.open(stage.server);
    const page = await stage.signIn(firm.admin.email, FOLLOWS_SYSTEM);
    const lists = ['bookings', 'trips', 'invoices', 'reports'];
    await tour(page, [lists.map((list) => [list])], 'state empty');

    await page.route('**/partners*', async (route) =>
      route.fulfill({ response: await route.fetch(), status: 500 })
    );
    await open(page, 'partners');
    await button(page, 'Retry').waitFor();
    await inspect(page, 'state failed');

    await page.route('**/board*', () => {});
    await open(page, 'board');
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await inspect(page, 'state loading');

    await page.context().setOffline(true);
    await open(page, 'ageing');
    await shown(page, 'Not saved on this device').waitFor();
    await inspect(page, 'state offline');
  },
  PATIENCE
);
