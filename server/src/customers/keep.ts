import { lockRow } from '../db/lock-row';
import { customers } from '../db/schema/customers';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';

type Kept = Partial<Omit<typeof customers.$inferInsert, 'companyId' | 'id'>>;

export async function keepForParty(work: Work, id: string, values: Kept): Promise<void> {
  await lockRow(work, parties, id, 'Party');
  await work.tx
    .insert(customers)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: [customers.companyId, customers.id], set: values });
  work.announce({ topic: 'party', id });
}
