import { applyEdit, type Edit } from '@lorrybook/domain/api/edits';
import { found, validated } from '@lorrybook/domain/api/problem';
import {
  type Company,
  type CompanySettings,
  companySettingsSchema,
} from '@lorrybook/domain/company/settings';
import { lockRow } from '../db/lock-row';
import { companies } from '../db/schema/company';
import type { Work } from '../db/work';
import { assertNoBranchHas, assertPrefixFree } from './series-checks';

const alreadyRead = new WeakMap<Work, Company>();

/** The company's settings, read once in a transaction however often they are asked for. */
export async function readCompany(work: Work): Promise<Company> {
  const company =
    alreadyRead.get(work) ??
    found((await work.tx.select().from(companies))[0], 'Company');
  alreadyRead.set(work, company);
  return company;
}

export async function updateCompany(
  work: Work,
  edit: Edit<CompanySettings>
): Promise<Company> {
  const stored = await lockRow(work, companies, work.companyId, 'Company');
  // A list that was merged with someone else's may have grown too long.
  const changes = validated(companySettingsSchema.partial(), applyEdit(stored, edit));
  const { gstin = stored.gstin, invoicePrefix = stored.invoicePrefix } = changes;
  if (gstin !== stored.gstin) await assertNoBranchHas(work, gstin);
  if (invoicePrefix !== stored.invoicePrefix)
    await assertPrefixFree(work, { branchGstin: '', invoicePrefix });
  await work.tx.update(companies).set({ ...changes, id: work.companyId });
  alreadyRead.delete(work);
  work.announce({ topic: 'company', id: work.companyId });
  return readCompany(work);
}
