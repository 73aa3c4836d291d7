import { invalidField } from '@lorrybook/domain/api/problem';
import type { Branch } from '@lorrybook/domain/company/branches';
import { eq } from 'drizzle-orm';
import { lockRow } from '../db/lock-row';
import { branches, companies } from '../db/schema/company';
import type { Work } from '../db/work';
import { assertPrefixFree } from './series-checks';

type Registration = Pick<Branch, 'gstin' | 'invoicePrefix'>;

/** Gives a branch its GSTIN, or with none the company's. Its prefix goes to all that share it. */
export async function registerBranch(
  work: Work,
  id: string,
  { gstin, invoicePrefix: chosen }: Partial<Registration>,
  earlierPrefix?: string | null
): Promise<void> {
  const { tx } = work;
  const company = await lockRow(work, companies, work.companyId, 'Company');
  const set = (columns: Registration): Promise<unknown> =>
    tx.update(branches).set(columns).where(eq(branches.id, id));
  if (!gstin || gstin === company.gstin) {
    await set({ gstin: null, invoicePrefix: null });
    return;
  }
  const [sharing] = await tx
    .select()
    .from(branches)
    .where(eq(branches.gstin, gstin))
    .limit(1);
  const invoicePrefix = chosen ?? sharing?.invoicePrefix ?? earlierPrefix;
  if (!invoicePrefix)
    throw invalidField('invoicePrefix', 'Enter a prefix for this GSTIN’s invoices');
  await set({ gstin, invoicePrefix });
  if (invoicePrefix === sharing?.invoicePrefix) return;
  await assertPrefixFree(work, { branchGstin: gstin, invoicePrefix });
  await tx.update(branches).set({ invoicePrefix }).where(eq(branches.gstin, gstin));
  work.announce({ topic: 'company', id: work.companyId });
}
