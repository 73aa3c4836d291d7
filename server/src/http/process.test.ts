import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { partyBody } from '../testing/firm';
import { ServerProcess } from '../testing/server-process';
import { startMailServer } from '../testing/smtp';
import { testDatabaseUrl } from '../testing/test-server';
import { readEverything } from '../testing/walk/read-everything';
import { buildWorld } from '../testing/walk/world';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'lorrybook-'));
const smtp = await startMailServer();
const server = await ServerProcess.start({
  DATA_DIR,
  DATABASE_URL: await testDatabaseUrl(),
  SMTP_URL: smtp.url,
  PUBLIC_URL: 'https://cargo.example.com',
  LOG_LEVEL: 'info',
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await smtp.stop();
  rmSync(DATA_DIR, { recursive: true });
});
const world = await buildWorld({ url: server.url, codeFor: smtp.codeFor });

test('logs are JSON that names routes, and holds no token, link or personal data', async () => {
  await readEverything(server.url, world);
  const lines = server.output
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('Lorrybook is ready'));
  expect(lines.map((line) => JSON.parse(line).req?.route)).toContain('/pay/:link');
  const { admin, ids, firm } = world;
  for (const secret of [
    admin.tokens.token,
    admin.email,
    ids.link,
    'Deccan',
    firm.consignor.phone,
  ]) {
    expect(server.output).not.toContain(secret);
  }
});

test('behind a TLS proxy, pages insist on https and run only their own scripts', async () => {
  for (const path of ['/app/', '/t', `/pay/${world.ids.link}`]) {
    const { headers } = await fetch(server.url + path);
    expect(headers.get('strict-transport-security')).toContain('max-age');
    expect(headers.get('content-security-policy')).toMatch(/default-src '(self|none)'/);
    expect(headers.get('content-security-policy')).not.toMatch(
      /script-src[^;]*unsafe-(inline|eval)/
    );
  }
});

test('a stop lets the request in hand finish, and exits cleanly', async () => {
  const headers = {
    authorization: `Bearer ${world.admin.tokens.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const upload = request(`${server.url}/parties`, {
    method: 'POST',
    headers,
    agent: false,
  });
  await once(upload, 'continue');
  const stopped = server.stop('SIGTERM');
  // It has begun to stop once it no longer serves a new request.
  const serves = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false
    );
  await expect.poll(serves).toBe(false);
  const [response] = await once(upload.end(JSON.stringify(partyBody())), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await stopped).toBe(0);
});
