import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Member } from '@lorrybook/domain/company/members';
import { refuseMonthFirst } from '@lorrybook/domain/csv/days';
import { unreadableFile } from '@lorrybook/domain/csv/header';
import { readTable, type Table } from '@lorrybook/domain/csv/table';
import { chunksOf, sumOf } from '@lorrybook/domain/lists';
import {
  type ImportKind,
  type ImportPreview,
  MAX_IMPORT_ROWS,
  MAX_LISTED_FAULTS,
} from '@lorrybook/domain/transfer/calls';
import { eq, sql } from 'drizzle-orm';
import { importBatches, imports } from '../db/schema/imports';
import { asMember, type MemberWork } from '../db/work';
import type { Services } from '../services';
import { bookingImporter } from './booking-importer';
import type { Importer, ReadyRow } from './importer';
import { partyImporter } from './party-importer';

const BATCH_ROWS = 250;
const SAMPLE_ROWS = 5;

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadableFile(
      'This is not a UTF-8 text file. In your spreadsheet, choose Save As and then “CSV UTF-8”.'
    );
  }
}

function readFile(bytes: Uint8Array, importer: Importer<string>): Table<string> {
  const table = readTable(textOf(bytes), importer.rules, MAX_IMPORT_ROWS);
  if (table.rows.length === 0)
    throw unreadableFile('There are no rows under the headings.');
  refuseMonthFirst(table.rows, importer.dayColumns);
  return table;
}

/** A member has one import at a time, so abandoned previews never pile up. */
async function openImport({ tx, member }: MemberWork, id: string): Promise<void> {
  await tx.delete(imports).where(eq(imports.memberId, member.id));
  await tx.insert(imports).values({ id, memberId: member.id });
}

async function stage(
  { tx }: MemberWork,
  importId: string,
  position: number,
  ready: ReadyRow[]
): Promise<void> {
  const entries = ready.map(({ entry }) => entry);
  await tx.insert(importBatches).values({ importId, position, entries });
  await tx
    .update(imports)
    .set({ readyCount: sql`${imports.readyCount} + ${ready.length}` })
    .where(eq(imports.id, importId));
}

/** Checks every row and sets the good ones aside. Other calls are served between batches. */
export async function previewImport(
  services: Services,
  member: Member,
  kind: ImportKind,
  bytes: Uint8Array
): Promise<ImportPreview> {
  const importer: Importer<string> =
    kind === 'parties'
      ? partyImporter()
      : await asMember(services, member, bookingImporter);
  const { rows, columns, totalRows } = readFile(bytes, importer);
  const id = randomUUID();
  await asMember(services, member, (work) => openImport(work, id));

  const totals = { readyCount: 0, newPartyCount: 0, totalPaise: 0 };
  const sample: ReadyRow[] = [];
  // The values of a row that is already at fault are under the wrong headings.
  const whole = rows.filter(({ faults }) => faults.length === 0);
  for (const [position, batch] of chunksOf(whole, BATCH_ROWS).entries()) {
    await nextTurn();
    const ready = await asMember(services, member, async (work) => {
      const planned = await importer.plan(work, batch);
      if (planned.length > 0) await stage(work, id, position, planned);
      return planned;
    });
    totals.readyCount += ready.length;
    totals.newPartyCount += sumOf(ready, ({ entry }) => entry.parties.length);
    totals.totalPaise += sumOf(ready, ({ amountPaise }) => amountPaise);
    sample.push(...ready.slice(0, SAMPLE_ROWS - sample.length));
  }

  const faulty = rows.filter(({ faults }) => faults.length > 0);
  return {
    ...totals,
    id,
    kind,
    columns,
    totalRows,
    sample,
    knownCount: rows.length - totals.readyCount - faulty.length,
    faultyCount: faulty.length,
    faults: faulty.slice(0, MAX_LISTED_FAULTS).flatMap(({ faults }) => faults),
  };
}
