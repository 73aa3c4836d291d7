import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';
import { driverError } from '../db/faults';
import { SetupError } from '../settings';
import { CHARACTERS_AT_ONCE } from './batches';
import { type Manifest, tableFile } from './manifest';
import { columnList, type Table } from './tables';

export const damaged = (table: string, reason: string): SetupError =>
  new SetupError(`The backup of ${table} is damaged: ${reason}.`);

/** A saved table's rows, as JSON arrays of a bounded size. */
async function* readRows(file: string): AsyncGenerator<string> {
  // A fault in either stream ends the loop below with that fault.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  const lines: string[] = [];
  let size = 0;
  for await (const line of createInterface({ input })) {
    if (size + line.length > CHARACTERS_AT_ONCE) {
      yield `[${lines.splice(0).join(',')}]`;
      size = 0;
    }
    lines.push(line);
    size += line.length;
  }
  yield `[${lines.join(',')}]`;
}

async function loadTable(tx: Db, table: Table, backup: string): Promise<void> {
  const name = sql.identifier(table.name);
  const columns = columnList(table);
  // What a trigger would write is in the backup already.
  await tx.execute(sql`alter table ${name} disable trigger user`);
  for await (const rows of readRows(tableFile(backup, table.name))) {
    await tx.execute(
      sql`insert into ${name} (${columns}) overriding system value select ${columns}
          from jsonb_populate_recordset(null::${name}, ${rows}::text::jsonb)`
    );
  }
  await tx.execute(sql`alter table ${name} enable trigger user`);
  for (const counter of table.counters) {
    await tx.execute(
      sql`select setval(pg_get_serial_sequence(${table.name}, ${counter}), max(${sql.identifier(counter)}))
          from ${name}`
    );
  }
  await tx.execute(sql`analyze ${name}`);
}

/** Foreign keys are checked once at the end, so a row may point at one that is loaded later. */
export async function loadTables(
  tx: Db,
  tables: Table[],
  backup: string,
  manifest: Manifest
): Promise<void> {
  const everyKey = await selectRows<{ owner: string; name: string; rule: string }>(
    tx,
    sql`select relname as owner, conname as name, pg_get_constraintdef(k.oid) as rule
        from pg_constraint k join pg_class t on t.oid = conrelid
        where contype = 'f' and connamespace = 'public'::regnamespace`
  );
  const keys = everyKey.filter(({ owner }) => tables.some(({ name }) => name === owner));
  const blame = (table: string) => (error: unknown) => {
    throw damaged(table, driverError(error).message);
  };
  for (const { owner, name } of keys) {
    await tx.execute(
      sql`alter table ${sql.identifier(owner)} drop constraint ${sql.identifier(name)}`
    );
  }
  for (const table of tables) {
    await loadTable(tx, table, backup).catch(blame(table.name));
    const rows = await tx.$count(sql`${sql.identifier(table.name)}`);
    if (rows !== manifest.rows[table.name])
      throw damaged(table.name, `it has ${rows} of ${manifest.rows[table.name]} rows`);
  }
  for (const { owner, name, rule } of keys) {
    await tx
      .execute(
        sql`alter table ${sql.identifier(owner)} add constraint ${sql.identifier(name)} ${sql.raw(rule)}`
      )
      .catch(blame(owner));
  }
}
