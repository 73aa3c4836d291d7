import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { seedDeliveries } from '../testing/seed-deliveries';
import { testServer } from '../testing/test-server';
import { selectRows } from './database';
import { FEW_MATCHES } from './search';
import { asMember } from './work';

const server = await testServer();
const [ours, theirs] = [await Firm.open(server), await Firm.open(server)];
const MANY = FEW_MATCHES + 20;
await seedDeliveries(server.services.database.db, ours, {
  consignments: MANY,
  parties: MANY,
});
await ours.book();

test.each([
  ['trader', MANY],
  ['trader 41', 11],
  ['9800000007', 1],
  ["trader' or true --", 0],
  ['tr_der\\', 0],
])('"%s" finds %i parties and their bookings', async (q, count) => {
  expect(await ours.admin.listAll(partyCalls.list, { q })).toHaveLength(count);
  expect(await ours.admin.listAll(bookingCalls.list, { q })).toHaveLength(count);
});

test("the search routine, which row-level security does not bind, sees only the company's rows", async () => {
  const found = await asMember(server.services, theirs.admin.member, ({ tx }) =>
    selectRows(tx, sql`select id from matching_ids('parties', '{name}', '{%}', 9) as id`)
  );
  expect(found.map(({ id }) => id).sort()).toEqual(
    [theirs.consignor.id, theirs.consignee.id].sort()
  );
});
