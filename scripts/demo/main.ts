import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import { DAY_MS } from '@lorrybook/domain/time';
import { claimDataFolder } from '../../server/src/db/data-folder';
import { explainingFaults, serveUntilStopped } from '../../server/src/main';
import { readSettings } from '../../server/src/settings';
import { Mailbox } from '../../server/src/testing/mailbox';
import { ROOT } from '../run';
import { buildWebApp } from '../web-app';
import { STAFF } from './cast';
import { openHaulier } from './haulier';
import { HISTORY_DAYS, liveThroughHistory } from './history';
import { stockTheHub } from './hub';
import { sendOffTrucks } from './trucks';

const DATA_DIR = join(ROOT, '.data-demo');
const settings = await explainingFaults(() => {
  const release = claimDataFolder(DATA_DIR);
  release();
  return readSettings({ PORT: process.env.PORT ?? '4001', DATA_DIR });
});
rmSync(DATA_DIR, { recursive: true });
buildWebApp();

const mailbox = new Mailbox();
let isFilled = false;
let offsetMs = -HISTORY_DAYS * DAY_MS;
const setClock = (at: number): void => {
  offsetMs = at - Date.now();
};
const { url } = await serveUntilStopped(settings, {
  now: () => new Date(Date.now() + offsetMs),
  onOutboxMail: (line) => (isFilled ? console.log(line) : mailbox.hear(line)),
});

console.log('Filling it with a made-up company…');
const haulier = await openHaulier({ url, codeFor: mailbox.codeFor });
await liveThroughHistory(haulier, setClock);
await sendOffTrucks(haulier, setClock);
await stockTheHub(haulier);
const { consignorId } = await haulier.bookParcel(0, Date.now());
for (const lane of [0, 4, 2]) await haulier.bookParcel(lane, Date.now());
await haulier.firm.book({ type: 'ftl', freightPaise: 1_850_000 });
offsetMs = 0;
const page = await haulier.firm.admin.send(customerLinkCalls.make, {
  params: { id: consignorId },
});
isFilled = true;

console.log(`\nOpen ${url} and sign in as any of these. The code appears here.`);
for (const [role, email] of Object.entries(STAFF))
  console.log(`  ${role.padEnd(9)} ${email}`);
console.log(`A customer's own page is at ${page.url}`);
console.log('The demo starts afresh each time, and never touches your own data.');
