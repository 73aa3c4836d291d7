import { applyEdit } from '@lorrybook/domain/api/edits';
import type { Page, SearchQuery } from '@lorrybook/domain/api/paging';
import { found, Refusal } from '@lorrybook/domain/api/problem';
import type {
  Branch,
  BranchEdit,
  MisplacedBranch,
  NewBranch,
} from '@lorrybook/domain/company/branches';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import { and, eq } from 'drizzle-orm';
import { refuseBreach } from '../db/faults';
import { lockRow } from '../db/lock-row';
import { anyContains } from '../db/matching';
import { keyset } from '../db/paging';
import { consignments } from '../db/schema/bookings';
import { branches, companies } from '../db/schema/company';
import type { MemberWork, Work } from '../db/work';
import { stateOfCity } from '../towns/state-of-city';
import { registerBranch } from './branch-gstin';
import { readCompany } from './company';

function refuseTakenCode(code: string | undefined): (error: unknown) => never {
  const message = `Another branch has the code ${code}`;
  const errors = [{ path: 'code', message }];
  return refuseBreach(
    'branch_code',
    new Refusal(409, 'branch_code_taken', `${message}.`, { errors })
  );
}

export async function listBranches(
  { tx }: Work,
  query: SearchQuery
): Promise<Page<Branch>> {
  const keys = keyset(query, { sortName: branches.sortName, id: branches.id }, 'asc');
  const rows = await tx
    .select()
    .from(branches)
    .where(
      and(keys.after, anyContains(query.q, branches.name, branches.code, branches.city))
    )
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

export async function readBranch({ tx }: Work, id: string): Promise<Branch> {
  const [branch] = await tx.select().from(branches).where(eq(branches.id, id));
  return found(branch, 'Branch');
}

export async function homeBranch(work: MemberWork): Promise<Branch> {
  if (work.member.branchId) return readBranch(work, work.member.branchId);
  const [first] = await work.tx
    .select()
    .from(branches)
    .orderBy(branches.ordinal)
    .limit(1);
  return found(first, 'Branch');
}

export async function misplacedBranches({ tx }: Work): Promise<MisplacedBranch[]> {
  const unchecked = await tx
    .select()
    .from(branches)
    .where(eq(branches.stateChecked, false))
    .orderBy(branches.sortName);
  return unchecked.flatMap((branch) => {
    const cityStateCode = stateOfCity(branch.city, branch.stateCode) ?? branch.stateCode;
    return cityStateCode === branch.stateCode ? [] : { ...branch, cityStateCode };
  });
}

export async function addBranch(
  work: Work,
  { gstin, invoicePrefix, ...branch }: NewBranch
): Promise<void> {
  const city = branch.city || branch.name;
  const home = gstinStateCode((await readCompany(work)).gstin);
  const stateCode = branch.stateCode ?? stateOfCity(city, home) ?? home;
  await work.tx
    .insert(branches)
    .values({ ...branch, city, stateCode })
    .catch(refuseTakenCode(branch.code));
  if (gstin) await registerBranch(work, branch.id, { gstin, invoicePrefix });
  work.announce({ topic: 'branch', id: branch.id });
}

export async function updateBranch(
  work: Work,
  id: string,
  edit: BranchEdit
): Promise<Branch> {
  const { tx } = work;
  // The company's row comes first, since a new prefix goes on to other branches.
  await lockRow(work, companies, work.companyId, 'Company');
  const stored = await lockRow(work, branches, id, 'Branch');
  const {
    stateCode: chosen,
    gstin = stored.gstin,
    invoicePrefix,
    ...changes
  } = applyEdit(stored, edit);
  const { code } = stored;
  if (changes.code && changes.code !== code) {
    const [booking] = await tx
      .select({ id: consignments.id })
      .from(consignments)
      .where(eq(consignments.originBranchId, id))
      .limit(1);
    if (booking) {
      const message = `${code} is in consignment numbers, so it cannot change`;
      const errors = [{ path: 'code', message }];
      throw new Refusal(409, 'branch_code_frozen', `${message}.`, { errors });
    }
  }
  const { city = stored.city } = changes;
  const stateCode =
    chosen ?? (city === stored.city ? undefined : stateOfCity(city, stored.stateCode));
  await tx
    .update(branches)
    .set({ code, ...changes, ...(stateCode && { stateCode, stateChecked: true }) })
    .where(eq(branches.id, id))
    .catch(refuseTakenCode(changes.code));
  if (gstin !== stored.gstin || invoicePrefix)
    await registerBranch(work, id, { gstin, invoicePrefix }, stored.invoicePrefix);
  work.announce({ topic: 'branch', id });
  return readBranch(work, id);
}
