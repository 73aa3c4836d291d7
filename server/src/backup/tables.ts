import { sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';

export interface Table {
  name: string;
  /** Those that hold data of their own: a generated column is worked out again. */
  columns: string[];
  counters: string[];
}

/** Every table, read from the database itself so that none is forgotten. */
export function listTables(db: Db): Promise<Table[]> {
  return selectRows<Table>(
    db,
    sql`select relname as name,
          array(select attname::text from pg_attribute
                where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = ''
                order by attnum) as columns,
          array(select attname::text from pg_attribute
                where attrelid = t.oid and attidentity <> '') as counters
        from pg_class t
        where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relispartition
        order by relname`
  );
}

export const columnList = ({ columns }: Table): ReturnType<typeof sql.join> =>
  sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `
  );
