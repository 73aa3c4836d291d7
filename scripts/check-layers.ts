import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, sep } from 'node:path';
import { ROOT } from './run';

/** The server's folders and top files, lowest first. Each imports only those before it. */
const ORDER = Object.values({
  ground: [
    ...['folders', 'network', 'unavailable', 'heavy-work', 'settings'],
    ...['towns', 'mail', 'files', 'db', 'backup', 'auth', 'http'],
    ...['company', 'notifications', 'timeline'],
  ],
  capabilities: [
    ...['account', 'parties', 'rates', 'bookings', 'partners', 'ledger', 'invoices'],
    ...[
      'vehicles',
      'trips',
      'tracking',
      'goods',
      'godown',
      'counter',
      'pods',
      'cash',
      'live',
      'reports',
      'hire',
      'customers',
      'accountant',
    ],
  ],
  workflows: ['workflows', 'transfer'],
  app: ['app', 'server', 'processes', 'main', 'cli'],
}).flat();

const SOURCE = join(ROOT, 'server/src');

/** `services.ts` is only the type of what a transaction carries, so it counts with `db`. */
function partOf(path: string): string {
  const [part = ''] = path.split(/[/.]/);
  return part === 'services' ? 'db' : part;
}

function faultsIn(file: string): string[] {
  const rank = ORDER.indexOf(partOf(file));
  if (rank < 0) return [`${file} has no place in scripts/check-layers.ts`];
  const text = readFileSync(join(SOURCE, file), 'utf8');
  return [...text.matchAll(/(?:from |import\()'(\.[^']*)'/g)]
    .map(([, path = '']) => posix.join(posix.dirname(file), path))
    .filter((target) => ORDER.indexOf(partOf(target)) > rank)
    .map((target) => `${file} imports ${target}, which stands above it`);
}

const faults = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll(sep, '/'))
  .filter((file) => file.endsWith('.ts') && !/\.test\.ts$|^testing\//.test(file))
  .flatMap(faultsIn);
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exit(1);
