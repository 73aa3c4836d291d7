import type { Change } from '@lorrybook/domain/api/changes';
import type { Member } from '@lorrybook/domain/company/members';
import { sql } from 'drizzle-orm';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { Services } from '../services';
import type { Db } from './database';

/** One transaction that can see and change one company's rows, and no others. */
export interface Work {
  tx: Db;
  companyId: string;
  /** Null when a partner, the public or the server itself is acting. */
  member: Member | null;
  now: string;
  services: Services;
  /** Tells open screens of a change, once it is committed. */
  announce(change: Change): void;
}

export interface MemberWork extends Work {
  member: Member;
}

/** The one place where company scope is set. Row-level security applies it to every query. */
export async function inCompany<T, M extends Member | null>(
  services: Services,
  { companyId, member }: { companyId: string; member: M },
  run: (work: Work & { member: M }) => Promise<T>,
  config?: PgTransactionConfig
): Promise<T> {
  const changes: Change[] = [];
  const scoped = async (tx: Db): Promise<T> => {
    // The planner's defaults suit spinning disks, little memory and very long queries.
    await tx.execute(
      sql`select set_config('role', 'lorrybook_company', true),
                 set_config('app.company_id', ${companyId}, true),
                 set_config('random_page_cost', '1.1', true),
                 set_config('work_mem', '16MB', true),
                 set_config('jit', 'off', true)`
    );
    const now = services.now().toISOString();
    return run({
      tx,
      companyId,
      member,
      now,
      services,
      announce: (change) => changes.push(change),
    });
  };
  const result = await services.heavy.transact(companyId, () =>
    services.database.transaction(scoped, config)
  );
  services.changes.publish(companyId, changes);
  return result;
}

export function asMember<T>(
  services: Services,
  member: Member,
  run: (work: MemberWork) => Promise<T>
): Promise<T> {
  return inCompany(services, { companyId: member.companyId, member }, run);
}
