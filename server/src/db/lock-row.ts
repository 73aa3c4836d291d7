import { found } from '@lorrybook/domain/api/problem';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Work } from './work';

/** A row as it is now, which nobody else can change before this transaction ends. */
export async function lockRow<Table extends PgTable & { id: PgColumn }>(
  { tx }: Work,
  table: Table,
  id: string,
  thing: string
): Promise<Table['$inferSelect']> {
  const [row] = await tx
    .select()
    .from(table as PgTable)
    .where(eq(table.id, id))
    .for('no key update');
  return found(row, thing);
}
