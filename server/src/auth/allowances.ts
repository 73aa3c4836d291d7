import { Refusal } from '@lorrybook/domain/api/problem';
import { lte, sql } from 'drizzle-orm';
import { allowances } from '../db/schema/auth';
import type { Services } from '../services';
import { hashSecret } from './secrets';

export interface Allowance {
  name: string;
  limit: number;
  perMs: number;
  /** Told to whoever runs out. */
  message: string;
}

/** Counts a use by `who`, unless it is past the limit. Call it outside a transaction. */
export async function isAllowed(
  { database, now }: Services,
  { name, limit, perMs }: Omit<Allowance, 'message'>,
  who: string,
  uses = 1
): Promise<boolean> {
  const resetsAt = new Date(now().getTime() + perMs).toISOString();
  const lapsed = lte(allowances.resetsAt, now().toISOString());
  const before = sql`case when ${lapsed} then 0 else ${allowances.spent} end`;
  const [row] = await database.db
    .insert(allowances)
    .values({ key: hashSecret(`${name} ${who}`), spent: uses, resetsAt })
    .onConflictDoUpdate({
      target: allowances.key,
      set: {
        spent: sql`${before} + excluded.spent`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${allowances.resetsAt} end`,
      },
      setWhere: sql`${before} < ${limit}`,
    })
    .returning({ spent: allowances.spent });
  return row !== undefined && row.spent <= limit;
}

/** Refuses with a 429 past the limit. */
export async function spendAllowance(
  services: Services,
  allowance: Allowance,
  who: string,
  uses = 1
): Promise<void> {
  if (!(await isAllowed(services, allowance, who, uses)))
    throw new Refusal(429, 'rate_limited', allowance.message);
}

export async function dropLapsedAllowances({ database, now }: Services): Promise<void> {
  await database.db
    .delete(allowances)
    .where(lte(allowances.resetsAt, now().toISOString()));
}
