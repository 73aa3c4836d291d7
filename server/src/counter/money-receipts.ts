import type { Branch } from '@lorrybook/domain/company/branches';
import type { MoneyReceipt } from '@lorrybook/domain/counter/calls';
import { eq, max, sql } from 'drizzle-orm';
import { moneyReceipts } from '../db/schema/counter';
import type { Work } from '../db/work';

/** Each branch has its own book, which stays locked until the commit so that it has no gap. */
export async function issueReceipt(
  { tx }: Work,
  branch: Branch,
  receipt: Omit<MoneyReceipt, 'number'>
): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`receipts ${branch.id}`}, 0))`
  );
  const [last] = await tx
    .select({ sequence: max(moneyReceipts.sequence) })
    .from(moneyReceipts)
    .where(eq(moneyReceipts.branchId, branch.id));
  const sequence = (last?.sequence ?? 0) + 1;
  const number = `${branch.code}-MR-${String(sequence).padStart(6, '0')}`;
  await tx.insert(moneyReceipts).values({
    id: receipt.id,
    branchId: branch.id,
    sequence,
    content: { ...receipt, number },
  });
}

export async function findReceipt(
  { tx }: Work,
  id: string
): Promise<MoneyReceipt | undefined> {
  const [row] = await tx.select().from(moneyReceipts).where(eq(moneyReceipts.id, id));
  return row?.content;
}
