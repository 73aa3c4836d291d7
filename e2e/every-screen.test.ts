import { readdirSync, readFileSync } from 'node:fs';
import { chunk } from 'es-toolkit';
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

const SMALL = { width: 360, height: 640 };
const PHONE_LOOKS = [
  { name: 'small', size: SMALL, colorScheme: 'dark', axe: true },
  { name: 'large-text', size: SMALL, colorScheme: 'light', text: 1.3 },
];
const DESK_LOOKS = [
  { name: 'desk', size: { width: 1280, height: 800 }, colorScheme: 'light', axe: true },
];

const TRIP_MENU = 'More for this trip';
const STOP_MENU = /^More for PUN/;

/**
 * Each route's path as the app declares it, with the addresses that show it. Beside an
 * address are the buttons that open its sheets, in a list where one leads to another.
 */
const OFFICE = {
  bookings: [['bookings', 'Filter', ['Filter', /^Branch/]]],
  'bookings/new': [
    ['bookings/new', /^Consignor/, /^Destination/],
    [`bookings/new?editId=${ids.booked}`],
  ],
  'bookings/:id': [
    [
      `bookings/${ids.booked}`,
      'Assign to Trip',
      'Hand to Partner',
      'Cancel booking',
      /^E-way bill/,
    ],
    [
      `bookings/${ids.toPay}`,
      'Charge or deduct',
      'Record receipt',
      ['Withdraw or return', 'Returned undelivered'],
    ],
    [`bookings/${ids.billed}`],
    [`bookings/${ids.handedOver}`, 'Add an update', /^Docket/],
  ],
  scan: [['scan']],
  parties: [['parties', 'New Party']],
  'parties/:id': [[`parties/${ids.consignor}`]],
  trips: [['trips', 'Filter']],
  'trips/new': [
    [
      `trips/new?consignmentIds=${ids.booked}`,
      'Add consignments',
      'Scan labels',
      /^Driver/,
    ],
  ],
  'trips/:id': [
    [`trips/${ids.runningTrip}`, TRIP_MENU, [TRIP_MENU, 'End with goods aboard']],
    [
      `trips/${ids.plannedTrip}`,
      [TRIP_MENU, 'Change vehicle or driver'],
      [TRIP_MENU, 'Call off this trip'],
    ],
  ],
  'trips/:id/account': [
    [
      `trips/${ids.hiredTrip}/account`,
      /Change the owner or hire$/,
      ['Add entry', 'Advance'],
    ],
  ],
  godown: [['godown', 'Another branch']],
  'unload/:tripId': [[`unload/${ids.runningTrip}`, /^Count /, 'Scan packages']],
  'counter/:branchId': [[`counter/${ids.branch}`, 'Storage charges']],
  'counter/:branchId/:consigneeId': [[`counter/${ids.branch}/${ids.consignee}`]],
  board: [['board']],
  'track/:number?': [[`track/${number}`]],
};
const ACCOUNTS = {
  invoices: [['invoices', 'Filter']],
  'invoices/:id': [
    [
      `invoices/${ids.invoice}`,
      'Record Payment',
      /^Credit note/,
      /^Debit note/,
      'Send payment link',
      /^Reverse/,
    ],
    [`invoices/${ids.unpaidInvoice}`, /^Void invoice/],
    [`invoices/${ids.draft}`],
  ],
  'invoices/new': [[`invoices/new?partyId=${ids.consignor}`]],
  unbilled: [['unbilled', 'Filter', 'Bill everyone']],
  ageing: [['ageing']],
  'statement/:partyId': [
    [`statement/${ids.consignor}`, /^Opening balance/, /^Period/, 'Share statement'],
  ],
  'tally-ledgers': [['tally-ledgers', /^Freight Income/]],
  'day-book': [['day-book', 'Add entry', 'Count and close']],
  'driver-cash': [['driver-cash']],
  'trips/:id/cash': [
    [`trips/${ids.runningTrip}/cash`, 'Add expense', 'Give advance', 'Take cash in'],
  ],
  'tds-register': [['tds-register']],
  'month-end': [['month-end']],
  hires: [['hires']],
  'hires/:ownerId': [[`hires/${ids.consignee}`]],
  'reports/vehicles': [['reports/vehicles']],
  reports: [['reports', /All branches$/]],
};
const SETTINGS = {
  more: [['more']],
  inbox: [['inbox']],
  vehicles: [['vehicles', 'Add vehicle']],
  partners: [['partners', 'Add partner']],
  'partners/unknown-dockets': [['partners/unknown-dockets']],
  transfer: [['transfer', [/^Next consignment number/, /^Pune/]]],
  'transfer/parties': [['transfer/parties']],
  'transfer/bookings': [['transfer/bookings']],
  'transfer/rates': [['transfer/rates']],
  settings: [['settings', /^Company details/, /^Transit time/]],
  'settings/branches': [['settings/branches', 'Add branch']],
  'settings/staff': [['settings/staff', 'Invite']],
  'settings/fields': [['settings/fields', 'Add field']],
  'settings/notifications': [['settings/notifications']],
  'settings/rates': [['settings/rates', 'New Rate']],
  'settings/tax': [['settings/tax', /^Treatment/, /^Next number/]],
};
const DRIVER = {
  trips: [['trips']],
  'trips/:id': [[`trips/${ids.runningTrip}`, [STOP_MENU, 'Could not deliver']]],
  'deliver/:consignmentId': [
    [`deliver/${ids.toPay}?tripId=${ids.runningTrip}`, 'Take photo'],
    [`deliver/${ids.delivered}?tripId=${ids.runningTrip}`],
  ],
  'trips/:id/cash': [[`trips/${ids.runningTrip}/cash`, 'Add expense']],
  profile: [['profile', 'Edit your details']],
  sync: [['sync']],
};
const BEFORE_A_COMPANY = ['welcome', 'code/:code?', 'drive/:token', 'setup'];

/** A few routes to a test keeps each far inside its time limit on a slow machine. */
const stretchesOf = (who, { email }, routes) =>
  chunk(Object.keys(routes), 5).map((paths) => [
    who,
    paths.join(', '),
    email,
    paths.map((path) => routes[path]),
  ]);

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

async function switchTheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (dark) =>
      (getComputedStyle(document.body).backgroundColor === 'rgb(0, 0, 0)') === dark,
    colorScheme === 'dark'
  );
}

/** Checks what the page shows now, in each look. */
async function inspect(page, title, looks = [...PHONE_LOOKS, ...DESK_LOOKS]) {
  const place = title.replace(/[\da-f-]{30}(?=[\da-f]{6})/g, '').replace(/\W+/g, '-');
  for (const { name, size, colorScheme, axe, text = 1 } of looks) {
    await switchTheme(page, colorScheme);
    await page.setViewportSize(size);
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

async function openSheet(page, buttons) {
  const sheet = page.getByRole('dialog').last();
  for (const [step, name] of buttons.entries()) {
    await button(step === 0 ? page : sheet, name)
      .first()
      .click();
    await settle(page);
    await sheet.waitFor();
  }
  await loaded(page);
}

async function closeSheets(page) {
  const closers = button(page, 'Close');
  for (let left = await closers.count(); left > 0; left--) {
    await closers.last().click();
    await expect.poll(() => closers.count()).toBe(left - 1);
  }
}

async function tour(page, routes, who) {
  for (const [address, ...openers] of Object.values(routes).flat()) {
    await open(page, address);
    await loaded(page);
    await inspect(page, `${who} ${address}`);
    // A sheet keeps the shape that it opened in, so each width opens its own.
    for (const looks of [DESK_LOOKS, PHONE_LOOKS]) {
      await page.setViewportSize(looks[0].size);
      await settle(page);
      for (const opener of openers) {
        await openSheet(page, [opener].flat());
        await inspect(page, `sheet ${address} ${opener}`, looks);
        await closeSheets(page);
      }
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

test('the checks notice a small button, cut text, a split word and a faint one', async () => {
  const page = await stage.visit('about:blank');
  await page.setContent(
    `<button>Go</button><p style="color:#ddd">Faint</p>
     <p style="overflow:hidden;width:20px">Thiruvananthapuram</p>
     <p style="overflow-wrap:anywhere;width:60px">To Visakhapatnam</p>`
  );
  expect(await layoutFaults(page)).toEqual([
    expect.stringMatching(/^"Go" is /),
    '"Thiruvananthapuram" overflows',
    '"Visakhapatnam" is split',
  ]);
  expect(await accessFaults(page)).toContain('color-contrast: <p>Faint</p>');
});

test.each([
  ...stretchesOf('office', admin, OFFICE),
  ...stretchesOf('accounts', admin, ACCOUNTS),
  ...stretchesOf('settings', admin, SETTINGS),
  ...stretchesOf('driver', driver, DRIVER),
])(
  'the %s screens and their sheets are accessible and fit: %s',
  async (who, _paths, email, routes) => {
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
    await open(page, 'code');
    await inspect(page, 'public code');
    await page.goto(`/app/drive/${'x'.repeat(43)}`);
    await shown(page, 'This link has ended').waitFor();
    await inspect(page, 'public drive');
    for (const path of ['/t', `/t/${number}`, payPath, `/c/${ids.customerLink}`]) {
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
