import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { testDatabaseUrl } from '../testing/test-server';
import { openPostgres } from './postgres';

/** A way to the test's database whose listening connection can go dead without closing. */
async function faultyLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const listening = [];
  const proxy = createServer((near) => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    near.on('error', () => {}).on('close', () => far.destroy());
    far.on('error', () => {});
    near.on(
      'data',
      (bytes) => bytes.includes('listen "') && listening.push({ near, far })
    );
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  url.port = String(proxy.address().port);
  const goSilent = () => {
    for (const { near, far } of listening) {
      near.unpipe(far).resume();
      far.unpipe(near).resume();
    }
  };
  return { url: url.href, goSilent };
}

test.runIf(inject('clusterUrl'))(
  'a listening connection that goes silent is replaced',
  async () => {
    const link = await faultyLink(await testDatabaseUrl());
    const database = await openPostgres(link.url, console);
    onTestFinished(database.close);
    const listener = { onMessage: vi.fn(), onGap: vi.fn() };
    await database.listen('news', listener);

    link.goSilent();
    await vi.waitFor(() => expect(listener.onGap).toHaveBeenCalled(), {
      timeout: 60_000,
    });
    await database.notify('news', ['heard']);
    await expect.poll(() => listener.onMessage.mock.calls).toEqual([['heard']]);
  }
);
