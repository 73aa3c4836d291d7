import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { findProgram } from './testing/find-program';
import { Firm } from './testing/firm';
import { ServerProcess } from './testing/server-process';
import { testDatabaseUrl } from './testing/test-server';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'lorrybook-'));
const DATABASE_URL = await testDatabaseUrl();
const PGREP = findProgram(['pgrep']);
const start = () => ServerProcess.start({ DATA_DIR, DATABASE_URL, PROCESSES: '2' });
const workersOf = ({ pid }) =>
  execFileSync(PGREP, ['-P', String(pid), '-f', 'cli.ts'], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map(Number);
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

test.skipIf(DATABASE_URL)('the embedded database refuses several processes', async () => {
  await expect(start()).rejects.toThrow('PROCESSES: the embedded database serves one');
});

test.runIf(DATABASE_URL && PGREP)(
  'several processes serve one port, and stop cleanly',
  async () => {
    const server = await start();
    expect(workersOf(server)).toHaveLength(2);
    const firm = await Firm.open(server);
    const booked = await Promise.all(Array.from({ length: 8 }, () => firm.book()));
    expect(new Set(booked.map(({ number }) => number)).size).toBe(8);
    expect(await server.stop()).toBe(0);
  }
);

test.runIf(DATABASE_URL && PGREP)(
  'when one process dies, all stop with a failure',
  async () => {
    const server = await start();
    process.kill(workersOf(server)[0], 'SIGKILL');
    await expect.poll(() => server.isRunning).toBe(false);
    expect(await server.stop()).toBe(1);
  }
);
