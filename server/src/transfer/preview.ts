import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Member } from '@lorrybook/domain/company/members';
import type { RowFault } from '@lorrybook/domain/csv/row';
import { chunksOf, sumOf } from '@lorrybook/domain/lists';
import {
  type ImportKind,
  type ImportPreview,
  type ImportQuery,
  MAX_LISTED_FAULTS,
} from '@lorrybook/domain/transfer/calls';
import { eq, sql } from 'drizzle-orm';
import { importBatches, imports } from '../db/schema/imports';
import { asMember, type MemberWork } from '../db/work';
import type { Services } from '../services';
import { BATCH_ROWS, batchSizeFor } from './batches';
import { bookingImporter } from './booking-importer';
import { nextExpiry } from './expiry';
import type { Importer, ReadyRow } from './importer';
import { PartyBook } from './party-book';
import { partyImporter } from './party-importer';
import { rateImporter } from './rate-importer';
import { type FileReader, unpackRows } from './reading/file-reader';
import { Twins } from './twins';

const SAMPLE_ROWS = 5;

async function openImporter(
  services: Services,
  member: Member,
  kind: ImportKind,
  twins: Twins
): Promise<Importer<string>> {
  const book = await PartyBook.open(services, member);
  if (kind === 'rates') return rateImporter(book, twins);
  if (kind === 'parties') return partyImporter(book, twins);
  return asMember(services, member, (work) => bookingImporter(work, book, twins));
}

/** A member has one import at a time. */
async function openImport(work: MemberWork, id: string): Promise<void> {
  const memberId = work.member.id;
  await work.tx.delete(imports).where(eq(imports.memberId, memberId));
  await work.tx.insert(imports).values({ id, memberId, expiresAt: nextExpiry(work) });
}

/** A batch's position is the number of ready rows before it. */
async function stage(
  { tx }: MemberWork,
  importId: string,
  before: number,
  ready: ReadyRow[]
): Promise<void> {
  const all = ready.map(({ entry }) => entry);
  const size = batchSizeFor(all);
  await tx.insert(importBatches).values(
    chunksOf(all, size).map((entries, index) => ({
      importId,
      position: before + index * size,
      entries,
    }))
  );
  await tx
    .update(imports)
    .set({ readyCount: sql`${imports.readyCount} + ${ready.length}` })
    .where(eq(imports.id, importId));
}

/** Checks every row and sets the good ones aside. Other calls are served between batches. */
export async function previewImport(
  services: Services,
  reader: FileReader,
  member: Member,
  { kind, twins: twinChoice, columns: choices }: ImportQuery,
  bytes: Uint8Array
): Promise<ImportPreview> {
  const twins = new Twins(twinChoice);
  const importer = await openImporter(services, member, kind, twins);
  const { rules, dayColumns } = importer;
  const job = { bytes, rules, dayColumns, choices, batchRows: BATCH_ROWS };
  const table = await reader.read(job);
  const id = randomUUID();
  await asMember(services, member, (work) => openImport(work, id));

  const counts = { readyCount: 0, knownCount: 0, faultyCount: 0, newPartyCount: 0 };
  const sample: ReadyRow[] = [];
  const faults: RowFault[] = [];
  let totalPaise = 0;
  for (const batch of table.batches) {
    await nextTurn();
    const rows = unpackRows(table, batch);
    // The values of a row that is already at fault are under the wrong headings.
    const whole = rows.filter((row) => row.faults.length === 0);
    const ready = await asMember(services, member, async (work) => {
      const planned = await importer.plan(work, whole);
      if (planned.length > 0) await stage(work, id, counts.readyCount, planned);
      return planned;
    });
    const faulty = rows.filter((row) => row.faults.length > 0);
    for (const row of faulty)
      if (++counts.faultyCount <= MAX_LISTED_FAULTS) faults.push(...row.faults);
    counts.readyCount += ready.length;
    counts.knownCount += rows.length - ready.length - faulty.length;
    counts.newPartyCount += sumOf(ready, ({ entry }) => entry.parties.length);
    totalPaise += sumOf(ready, ({ amountPaise }) => amountPaise);
    sample.push(...ready.slice(0, SAMPLE_ROWS - sample.length));
  }

  const { columns, missingColumns, totalRows, sheets } = table;
  return {
    ...{ id, kind, columns, missingColumns, totalRows, sheets },
    ...{ ...counts, totalPaise, sample, faults },
    twinCount: twins.count,
    twins: twins.listed,
  };
}
