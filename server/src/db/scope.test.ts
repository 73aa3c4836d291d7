import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { Firm, partyBody } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { selectRows } from './database';
import { driverError } from './faults';
import { users } from './schema/auth';
import { parties } from './schema/parties';
import { asMember } from './work';

const server = await testServer();
const [ours, theirs] = [await Firm.open(server), await Firm.open(server)];
const inOurs = (query) =>
  asMember(server.services, ours.admin.member, ({ tx }) => query(tx));
const faultOf = (query) => inOurs(query).catch((error) => driverError(error).code);

test("every table that holds a company's rows has row-level security", async () => {
  const unguarded = await selectRows(
    server.services.database.db,
    sql`select relname from pg_class t join pg_attribute on attrelid = t.oid
        where attname = 'company_id' and relkind in ('r', 'p') and not relrowsecurity and not relispartition`
  );
  expect(unguarded).toEqual([]);
});

test('a query with no filter sees one company', async () => {
  const seen = await inOurs((tx) =>
    tx.selectDistinct({ id: parties.companyId }).from(parties)
  );
  expect(seen).toEqual([{ id: ours.company.id }]);
});

test("a company's work can neither write for another nor read accounts", async () => {
  const row = { ...partyBody(), companyId: theirs.company.id };
  expect(await faultOf((tx) => tx.insert(parties).values(row))).toBe('42501');
  expect(await faultOf((tx) => tx.select().from(users))).toBe('42501');
});
