import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { selectRows } from '../../server/src/db/database';
import { openEmbedded } from '../../server/src/db/embedded';
import { databaseRefusal } from '../../server/src/db/faults';
import { currentFormat } from '../../server/src/db/migrate';
import { tidyEmbedded } from '../../server/src/db/tidy';

const newFolder = () => fs.mkdtempSync(join(tmpdir(), 'lorrybook-'));
const folder = newFolder();
const { db, close } = await openEmbedded(folder, console);
afterAll(async () => {
  await close();
  fs.rmSync(folder, { recursive: true });
});

test('a commit reaches the disk before it returns, and a read does not wait for it', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await db.execute(sql`select 1`);
  expect(fsync).not.toHaveBeenCalled();
  await db.execute(sql`insert into users (email) values ('a@example.com')`);
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
});

test('after a disk fault the database starts again, with all that it had committed', async () => {
  await db.execute(sql`insert into users (email) values ('kept@example.com')`);
  const fsync = vi.spyOn(fs, 'fsyncSync').mockImplementationOnce(() => {
    throw Object.assign(new Error('I/O error'), { code: 'EIO' });
  });
  const fault = await db
    .execute(sql`insert into users (email) values ('b@example.com')`)
    .catch(databaseRefusal);
  fsync.mockRestore();
  expect(fault).toMatchObject({ status: 503, code: 'database_unavailable' });
  await db.execute(sql`insert into users (email) values ('c@example.com')`);
  expect(await selectRows(db, sql`select email from users`)).toContainEqual({
    email: 'kept@example.com',
  });
});

test('a folder that is in use cannot be opened again', async () => {
  await expect(openEmbedded(folder, console)).rejects.toThrow(
    /another Lorrybook is using/
  );
});

test('rows that are rewritten again and again do not grow their table', async () => {
  await db.execute(
    sql`create table churn as select n, 0 as turns from generate_series(1, 5000) n`
  );
  const sizes = [];
  for (let round = 0; round < 12; round++) {
    await db.execute(sql`update churn set turns = turns + 1`);
    await tidyEmbedded(db);
    sizes.push(
      (await selectRows(db, sql`select pg_relation_size('churn') as size`))[0].size
    );
  }
  expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.5);
});

test('a folder from a newer version is refused, untouched', async () => {
  const newer = newFolder();
  fs.writeFileSync(join(newer, 'format'), String(currentFormat() + 1));
  await expect(openEmbedded(newer, console)).rejects.toThrow(/newer Lorrybook/);
  expect(fs.readdirSync(newer)).toEqual(['format']);
  fs.rmSync(newer, { recursive: true });
});

/** Dies at the worst moment: the folder looks like a database, and is not one yet. */
const DIE_WHILE_SETTING_UP = `
  import fs from 'node:fs';
  import { openEmbedded } from './server/src/db/embedded';
  const { openSync } = fs;
  fs.openSync = (path, ...rest) => {
    const file = openSync(path, ...rest);
    if (/database[^/]*.PG_VERSION$/.test(path)) process.kill(process.pid, 'SIGKILL');
    return file;
  };
  await openEmbedded(process.argv[1], console);`;

test('a folder whose first set-up was killed is set up again', async () => {
  const half = newFolder();
  const node = ['--import', 'tsx', '--input-type', 'module', '--eval'];
  const child = spawn(process.execPath, [...node, DIE_WHILE_SETTING_UP, half]);
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);

  const again = await openEmbedded(half, console);
  expect(await selectRows(again.db, sql`select email from users`)).toEqual([]);
  await again.close();
  expect(fs.readdirSync(half).sort()).toEqual(['database', 'database.lock', 'format']);
  fs.rmSync(half, { recursive: true });
});
