import { createWriteStream, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { FolderInUse } from '../db/data-folder';
import { type Db, selectRows, withDatabase } from '../db/database';
import { currentFormat } from '../db/migrate';
import { withSnapshot } from '../db/snapshots';
import { openDiskStore } from '../files/disk-store';
import { openFileStore } from '../files/file-store';
import { type Settings, SetupError } from '../settings';
import { inBatches, LONGEST_BATCHED_BYTES } from './batches';
import { copyFiles } from './copy-files';
import { type Manifest, tableFile, writeManifest } from './manifest';
import { columnList, listTables, type Table } from './tables';

/** A short row comes with its text, and a long one with the place to read it from. */
interface SavedRow {
  text: string | null;
  place: [table: string, row: string] | null;
}

const LONGEST = sql.raw(String(LONGEST_BATCHED_BYTES));

async function saveTable(tx: Db, table: Table, backup: string): Promise<number> {
  let count = 0;
  const name = sql.identifier(table.name);
  const asJson = sql`(select to_jsonb(saved)::text from (select ${columnList(table)}) as saved)`;
  async function* lines(): AsyncGenerator<string> {
    // `offset 0` has each row's text made once.
    const rows = sql`
      select case when octet_length(text) <= ${LONGEST} then text end as text,
        case when octet_length(text) > ${LONGEST} then array[tableoid::text, ctid::text] end as place
      from (select tableoid, ctid, ${asJson} as text from ${name} offset 0) as each_row`;
    for await (const batch of inBatches<SavedRow>(tx, rows)) {
      count += batch.length;
      yield batch.map(({ text }) => (text ? `${text}\n` : '')).join('');
      for (const { place } of batch) {
        if (!place) continue;
        const [long] = await selectRows<SavedRow>(
          tx,
          sql`select ${asJson} as text from ${name}
              where tableoid = ${place[0]}::text::oid and ctid = ${place[1]}::text::tid`
        );
        yield `${long?.text}\n`;
      }
    }
  }
  await pipeline(
    lines,
    createGzip({ level: 3 }),
    createWriteStream(tableFile(backup, table.name), { flush: true })
  );
  return count;
}

/** Saves the database as it was at one moment, and its files. The server may keep running. */
export async function backUp(settings: Settings, backup: string): Promise<Manifest> {
  if (existsSync(backup) && readdirSync(backup).length > 0) {
    throw new SetupError(`${backup} is not empty. Name a new folder for the backup.`);
  }
  if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, 'database'))) {
    throw new SetupError(
      `${settings.DATA_DIR} holds no database. Set DATA_DIR or DATABASE_URL as the server has them.`
    );
  }
  const save = async (tx: Db): Promise<Manifest> => {
    const takenAt = new Date().toISOString();
    mkdirSync(join(backup, 'tables'), { recursive: true, mode: 0o700 });
    const tables = await listTables(tx);
    const rows: Manifest['rows'] = {};
    for (const table of tables) rows[table.name] = await saveTable(tx, table, backup);
    const files = await copyFiles(tx, openFileStore(settings), openDiskStore(backup));
    const manifest = { format: currentFormat(), takenAt, rows, ...files };
    writeManifest(backup, manifest);
    return manifest;
  };
  const saveFrom = (DATA_DIR: string): Promise<Manifest> =>
    withDatabase({ ...settings, DATA_DIR }, (database) =>
      database.transaction(save, {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      })
    );
  return saveFrom(settings.DATA_DIR).catch((error) => {
    if (!(error instanceof FolderInUse)) throw error;
    return withSnapshot(settings.DATA_DIR, saveFrom);
  });
}
