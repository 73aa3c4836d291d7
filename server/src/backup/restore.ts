import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { type Db, withDatabase } from '../db/database';
import { driverError } from '../db/faults';
import { currentFormat, refuseNewerFormat } from '../db/migrate';
import { users } from '../db/schema/auth';
import { openDiskStore } from '../files/disk-store';
import { openFileStore } from '../files/file-store';
import { type Settings, SetupError } from '../settings';
import { ROWS_AT_ONCE } from './batches';
import { copyFiles } from './copy-files';
import { type Manifest, readManifest, tableFile } from './manifest';
import { columnList, listTables, type Table } from './tables';

async function loadTable(tx: Db, table: Table, backup: string): Promise<void> {
  const name = sql.identifier(table.name);
  const insert = async (lines: string[]): Promise<void> => {
    if (!lines[0]) return;
    // A column that is newer than the backup takes its default, as it did when it was added.
    const saved = JSON.parse(lines[0]);
    const columns = columnList({
      ...table,
      columns: table.columns.filter((column) => column in saved),
    });
    await tx.execute(
      sql`insert into ${name} (${columns}) select ${columns}
          from jsonb_populate_recordset(null::${name}, ${`[${lines.join(',')}]`}::text::jsonb)`
    );
  };
  // A fault in either stream ends the loop below with that fault.
  const input = pipeline(
    createReadStream(tableFile(backup, table.name)),
    createGunzip(),
    () => {}
  );
  const batch: string[] = [];
  for await (const line of createInterface({ input })) {
    if (batch.push(line) === ROWS_AT_ONCE) await insert(batch.splice(0));
  }
  await insert(batch);
  for (const counter of table.counters) {
    await tx.execute(
      sql`select setval(pg_get_serial_sequence(${table.name}, ${counter}), max(${sql.identifier(counter)}))
          from ${name}`
    );
  }
}

/** Fills an empty installation from a backup: all of it, or nothing. */
export function restore(settings: Settings, backup: string): Promise<Manifest> {
  const manifest = readManifest(backup);
  refuseNewerFormat('backup', manifest.format);
  const load = async (tx: Db): Promise<Manifest> => {
    if ((await tx.$count(users)) > 0) {
      throw new SetupError(
        'This installation already has data. Restore into a new DATA_DIR or an empty database.'
      );
    }
    // An older backup lacks the tables that were added since.
    const isOlder = manifest.format < currentFormat();
    const tables = (await listTables(tx)).filter(
      ({ name }) => !isOlder || name in manifest.rows
    );
    for (const table of tables) {
      const damaged = (reason: string): SetupError =>
        new SetupError(`The backup of ${table.name} is damaged: ${reason}.`);
      await loadTable(tx, table, backup).catch((error) => {
        throw damaged(driverError(error).message);
      });
      const rows = await tx.$count(sql`${sql.identifier(table.name)}`);
      if (rows !== manifest.rows[table.name])
        throw damaged(`it has ${rows} of ${manifest.rows[table.name]} rows`);
    }
    await copyFiles(tx, tables, openDiskStore(backup), openFileStore(settings));
    await tx.execute(sql`analyze`);
    return manifest;
  };
  return withDatabase(settings, (database) => database.transaction(load));
}
