import type { AccountLedger, TallyLedger } from '@lorrybook/domain/accountant/calls';
import type { Ledger } from '@lorrybook/domain/accountant/tally-xml';
import { applyEdit, type Edit } from '@lorrybook/domain/api/edits';
import { found } from '@lorrybook/domain/api/problem';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import { stateName } from '@lorrybook/domain/india/states';
import { eq, sql } from 'drizzle-orm';
import { keepForParty } from '../customers/keep';
import { lockRow } from '../db/lock-row';
import { isOneOf } from '../db/matching';
import { customers } from '../db/schema/customers';
import type { Account } from '../db/schema/ledger';
import { parties } from '../db/schema/parties';
import { tallyNames } from '../db/schema/tally';
import type { Work } from '../db/work';

interface Usual {
  /** With none, its holders are parties, and each has a ledger of its own. */
  name?: string;
  group: string;
  dutyHead?: string;
  /** Follows a party's name, to keep this ledger apart from its own as a customer. */
  mark?: string;
}

const TAXES = 'Duties & Taxes';

/** Opening balances came from the accountant's books, and so never go back to them. */
export const USUAL_LEDGERS: Record<Exclude<Account, 'opening'>, Usual> = {
  party: { group: 'Sundry Debtors' },
  freight: { name: 'Freight Income', group: 'Sales Accounts' },
  cgst: { name: 'Output CGST', group: TAXES, dutyHead: 'Central Tax' },
  sgst: { name: 'Output SGST', group: TAXES, dutyHead: 'State Tax' },
  igst: { name: 'Output IGST', group: TAXES, dutyHead: 'Integrated Tax' },
  round_off: { name: 'Round Off', group: 'Indirect Expenses' },
  bank: { name: 'Bank', group: 'Bank Accounts' },
  branch_cash: { name: 'Cash', group: 'Cash-in-Hand' },
  driver_cash: { name: 'Cash with Drivers', group: 'Cash-in-Hand' },
  truck_owner: { group: 'Sundry Creditors', mark: ' (Hire)' },
  lorry_hire: { name: 'Lorry Hire', group: 'Direct Expenses' },
  tds_payable: { name: 'TDS Payable', group: TAXES },
  tds: { name: 'TDS Receivable', group: 'Current Assets' },
  expense_diesel: { name: 'Diesel', group: 'Direct Expenses' },
  expense_toll: { name: 'Toll', group: 'Direct Expenses' },
  expense_loading: { name: 'Loading and Unloading', group: 'Direct Expenses' },
  expense_food: { name: 'Drivers’ Food', group: 'Direct Expenses' },
  expense_repair: { name: 'Repairs', group: 'Direct Expenses' },
  expense_parking: { name: 'Parking', group: 'Direct Expenses' },
  expense_fine: { name: 'Fines', group: 'Indirect Expenses' },
  expense_office: { name: 'Office Expenses', group: 'Indirect Expenses' },
  expense_other: { name: 'Other Expenses', group: 'Indirect Expenses' },
  cash_difference: { name: 'Cash Short or Over', group: 'Indirect Expenses' },
  written_off: { name: 'Written Off', group: 'Indirect Expenses' },
};
export type TallyAccount = keyof typeof USUAL_LEDGERS;

type Naming = Edit<{ name: string | undefined }>;

export async function listLedgers({ tx }: Work): Promise<AccountLedger[]> {
  const chosen = await tx.select().from(tallyNames);
  return Object.entries(USUAL_LEDGERS).flatMap(
    ([account, { name: usualName, group }]) => {
      const name = chosen.find((each) => each.account === account)?.name ?? '';
      return usualName ? { account, group, usualName, name } : [];
    }
  );
}

export async function nameLedger(
  work: Work,
  account: string,
  edit: Naming
): Promise<AccountLedger> {
  const stored = found(
    (await listLedgers(work)).find((each) => each.account === account),
    'Ledger'
  );
  const { name = stored.name } = applyEdit(stored, edit);
  await work.tx
    .insert(tallyNames)
    .values({ account: account as Account, name })
    .onConflictDoUpdate({
      target: [tallyNames.companyId, tallyNames.account],
      set: { name },
    });
  work.announce({ topic: 'company', id: work.companyId });
  return { ...stored, name };
}

const firstPosted = (party: string): string =>
  `(select min(ordinal) from ledger_lines where holder_id = ${party}.id)`;

/**
 * Tally knows a ledger by its name alone. Of namesakes, the first in the books keeps the bare one,
 * and the rest take a mark that no edit can change.
 */
const USUAL_NAME = sql<string>`${sql.raw(`parties.name || coalesce((
  select ' (' || right(parties.id::text, 6) || ')'
  from parties namesake
  where namesake.sort_name = parties.sort_name and namesake.id <> parties.id
    and (${firstPosted('namesake')} < ${firstPosted('parties')}
      or ${firstPosted('namesake')} is not null and ${firstPosted('parties')} is null)
  limit 1), '')`)}`;

async function readPartyLedgers(
  { tx }: Work,
  ids: readonly string[]
): Promise<
  (TallyLedger & { id: string; gstin: string | null; stateCode: string | null })[]
> {
  const { id, gstin, stateCode } = parties;
  const name = sql<string>`coalesce(${customers.tallyName}, '')`;
  return tx
    .select({ id, gstin, stateCode, name, usualName: USUAL_NAME })
    .from(parties)
    .leftJoin(customers, eq(customers.id, id))
    .where(isOneOf(id, ids));
}

export async function readPartyLedger(work: Work, id: string): Promise<TallyLedger> {
  return found((await readPartyLedgers(work, [id]))[0], 'Party');
}

export async function namePartyLedger(
  work: Work,
  id: string,
  edit: Naming
): Promise<TallyLedger> {
  await lockRow(work, parties, id, 'Party');
  const stored = await readPartyLedger(work, id);
  const { name = stored.name } = applyEdit(stored, edit);
  await keepForParty(work, id, { tallyName: name });
  return { ...stored, name };
}

export type LedgerOf = (line: {
  account: TallyAccount;
  holderId: string | null;
}) => Ledger;

export async function ledgerReader(
  work: Work,
  holderIds: readonly string[]
): Promise<LedgerOf> {
  const accounts = new Map((await listLedgers(work)).map((each) => [each.account, each]));
  const holders = new Map(
    (await readPartyLedgers(work, holderIds)).map((each) => [each.id, each])
  );
  return ({ account, holderId }) => {
    const { group, dutyHead, mark = '' } = USUAL_LEDGERS[account];
    const own = accounts.get(account);
    if (own) return { name: own.name || own.usualName, group, dutyHead };
    const { name, usualName, gstin, stateCode } = found(
      holders.get(holderId ?? ''),
      'Party'
    );
    const state = gstin ? gstinStateCode(gstin) : stateCode;
    return {
      name: (name || usualName) + mark,
      group,
      party: { gstin, state: state && stateName(state) },
    };
  };
}
