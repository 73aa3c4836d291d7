import { invalidField } from '@lorrybook/domain/api/problem';
import { type Issuer, issuerAt } from '@lorrybook/domain/company/issuers';
import { isNotNull, ne } from 'drizzle-orm';
import { branches } from '../db/schema/company';
import { documentSeries } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { readCompany } from './company';

/** Who invoices the goods that a branch has booked. */
export type IssuerOf = (goods: { originBranchId: string }) => Issuer;

type BranchRow = typeof branches.$inferSelect;

const alreadyRead = new WeakMap<Work, BranchRow[]>();

async function registeredBranches(work: Work): Promise<BranchRow[]> {
  const rows =
    alreadyRead.get(work) ??
    (await work.tx
      .select()
      .from(branches)
      .where(isNotNull(branches.gstin))
      .orderBy(branches.ordinal));
  alreadyRead.set(work, rows);
  return rows;
}

export async function issuerReader(work: Work): Promise<IssuerOf> {
  const company = await readCompany(work);
  const own = issuerAt(company, undefined);
  const byBranch = new Map(
    (await registeredBranches(work)).map((branch) => [
      branch.id,
      issuerAt(company, branch),
    ])
  );
  return ({ originBranchId }) => byBranch.get(originBranchId) ?? own;
}

/** The company's own, those of its branches, then those that only earlier invoices have. */
export async function listGstins(work: Work): Promise<string[]> {
  const used = await work.tx
    .selectDistinct({ gstin: documentSeries.branchGstin })
    .from(documentSeries)
    .where(ne(documentSeries.branchGstin, ''))
    .orderBy(documentSeries.branchGstin);
  const all = [await readCompany(work), ...(await registeredBranches(work)), ...used];
  return [...new Set(all.flatMap(({ gstin }) => gstin ?? []))];
}

const notOurs = (gstin: string): Error =>
  invalidField('gstin', `${gstin} is not a GSTIN of your company or its branches`);

/** The series and returns that a call's `gstin` names. Left out, it is the company's own. */
export async function readRegistration(
  work: Work,
  gstin: string | undefined
): Promise<Pick<Issuer, 'gstin' | 'branchGstin'>> {
  const company = await readCompany(work);
  if (!gstin || gstin === company.gstin) return { gstin: company.gstin, branchGstin: '' };
  if (!(await listGstins(work)).includes(gstin)) throw notOurs(gstin);
  return { gstin, branchGstin: gstin };
}

/** The same, for a GSTIN that still issues invoices. */
export async function readIssuer(work: Work, gstin: string | undefined): Promise<Issuer> {
  const company = await readCompany(work);
  const branch = (await registeredBranches(work)).find((each) => each.gstin === gstin);
  if (gstin && !branch && gstin !== company.gstin) throw notOurs(gstin);
  return issuerAt(company, branch);
}
