import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run';

// Only until the first release. After it, add migrations with `drizzle-kit generate`.
const server = join(ROOT, 'server');
rmSync(join(server, 'src/db/migrations'), { recursive: true, force: true });
run('npx drizzle-kit generate --name baseline', server);
