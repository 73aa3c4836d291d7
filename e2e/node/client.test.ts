import { meCalls } from '@lorrybook/domain/auth/calls';
import { expect, test } from 'vitest';
import { type Credentials, createAuthorizedExchange } from '../../mobile/api/authorized';
import { exchange } from '../../mobile/api/exchange';
import { TOKEN_LIFE_MS } from '../../server/src/auth/sessions';
import { Firm } from '../../server/src/testing/firm';
import { testServer } from '../../server/src/testing/test-server';

const server = await testServer();
const readMe = { call: meCalls.read, expects: 'json' } as const;

test('five calls that get a 401 at once share one refresh, and all succeed', async () => {
  const { admin } = await Firm.open(server);
  let credentials = { email: admin.email, ...admin.tokens } as Credentials | null;
  const urls: string[] = [];
  const exchangeAs = createAuthorizedExchange(
    {
      baseUrl: server.url,
      fetch: (url, init) => {
        urls.push(url);
        return fetch(url, init);
      },
    },
    {
      read: async () => credentials,
      write: async (next) => {
        credentials = next;
      },
    },
    () => expect.unreachable('Signed out')
  );
  server.setClock(Date.now() + TOKEN_LIFE_MS);

  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map(() => exchangeAs(admin.email, readMe))
  );
  expect(answers).toMatchObject(Array(5).fill({ user: { email: admin.email } }));
  expect(urls.filter((url) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a call that is never answered gives up, and says that it needs a connection', async () => {
  const silent = (_url: string, { signal }: RequestInit) =>
    new Promise<Response>((_, reject) => signal?.addEventListener('abort', reject));
  await expect(
    exchange({ baseUrl: server.url, fetch: silent }, { ...readMe, timeoutMs: 10 })
  ).rejects.toThrow('This needs a connection');
});
