import { authCalls } from '@lorrybook/domain/auth/calls';
import { sumOf } from '@lorrybook/domain/lists';
import { DAY_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { CLOSE_CODES } from '@lorrybook/domain/tracking/live';
import { sql } from 'drizzle-orm';
import { describe, expect, inject, test } from 'vitest';
import { Client } from '../testing/client';
import { Firm } from '../testing/firm';
import { PUNE, pingAt, sendPings } from '../testing/pings';
import { testDatabaseUrl, testServer } from '../testing/test-server';
import { bookInTransit } from '../testing/trips';
import { Viewer } from '../testing/viewer';

describe.runIf(inject('clusterUrl'))('two servers on one PostgreSQL', async () => {
  const DATABASE_URL = await testDatabaseUrl();
  if (!DATABASE_URL) return test.skip('need PostgreSQL');
  const [one, two] = [
    await testServer({ DATABASE_URL }),
    await testServer({ DATABASE_URL }),
  ];
  const firm = await Firm.open(one);
  const senders = [firm.admin, new Client(two.url, firm.admin.tokens)];

  test('a ping sent to one reaches watchers on the other', async () => {
    const { id, tripId } = await bookInTransit(firm);
    const [clerk, customer] = [
      await Viewer.signIn(firm.admin, two.url),
      await Viewer.follow(two.url, id),
    ];
    clerk.send({ type: 'watch', tripIds: [tripId] });
    await sendPings(firm.admin, { id: tripId }, pingAt(PUNE, Date.now()));
    expect((await clerk.next('position')).position).toMatchObject({ tripId, ...PUNE });
    expect(await customer.next('seen')).toMatchObject({ lastCity: 'Pune' });
  });

  test('uploads that race through both are stored once, and the newest fix wins', async () => {
    const trips = await Promise.all([1, 2, 3].map(() => bookInTransit(firm)));
    const start = Date.now() - DAY_MS;
    const pings = Array.from({ length: 40 }, (_, step) =>
      pingAt({ ...PUNE, lat: PUNE.lat + step / 1000 }, start + step * MINUTE_MS)
    );
    for (const [receipts, id] of await Promise.all(
      trips.map(async ({ tripId: id }) => {
        const sending = pings.flatMap((ping) =>
          senders.map((by) => sendPings(by, { id }, ping))
        );
        return [await Promise.all(sending), id];
      })
    )) {
      expect(sumOf(receipts, ({ accepted }) => accepted)).toBe(40);
      const { location } = await firm.admin.send(journeyCalls.ofTrip, { params: { id } });
      expect(location.at).toBe(pings.at(-1).at);
    }
  });

  test('signing out on one ends the connection on the other', async () => {
    const clerk = await firm.hire('operator');
    const viewer = await Viewer.signIn(clerk, two.url);
    await clerk.send(authCalls.signOut, {});
    expect(await viewer.closed).toBe(CLOSE_CODES.signInAgain);
  });

  test('a server that missed events sends its viewers to catch up', async () => {
    const viewer = await Viewer.signIn(firm.admin, two.url);
    await one.services.database.db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and query like 'listen %'`
    );
    expect(await viewer.closed).toBe(CLOSE_CODES.catchUp);
    const back = await Viewer.signIn(firm.admin, two.url);
    const { id } = await firm.book();
    await back.next('changes', ({ changes }) =>
      changes.some((change) => change.id === id)
    );
  });
});
