import { tallyCalls } from '@lorrybook/domain/accountant/calls';
import { issuerCalls } from '@lorrybook/domain/company/issuers';
import { sumOf } from '@lorrybook/domain/lists';
import { sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import type { Books } from './books';
import { accountantFile, paiseOf, readTally } from './month-files';
import type { ScratchServer } from './scratch-server';

/** Imports every month of every GSTIN, and lists where that differs from the ledger, day by day. */
export async function tallyFaults(
  { services }: ScratchServer,
  { admin, firm }: Books
): Promise<string[]> {
  const read = <T>(query: ReturnType<typeof sql>): Promise<T[]> =>
    selectRows<T>(services.database.db, query);
  const isOwn = sql`company_id = ${firm.company.id}`;
  const faults: string[] = [];
  const gaps = new Map<string, number>();
  const add = (key: string, paise: number): unknown =>
    gaps.set(key, (gaps.get(key) ?? 0) + paise);

  const accounts = (await admin.send(tallyCalls.ledgers, {})).items;
  for (const { day, account, id, paise } of await read<{
    day: string;
    account: string;
    id: string;
    paise: number;
  }>(
    sql`select to_char(day, 'YYYYMMDD') as day, account, holder_id as id, sum(amount_paise)::bigint as paise
      from ledger_lines where ${isOwn} and entry_id not in (
        select entry_id from ledger_lines where ${isOwn} and account = 'opening')
      group by 1, 2, 3`
  )) {
    const { name, usualName } =
      accounts.find((each) => each.account === account) ??
      (await admin.send(tallyCalls.partyLedger, { params: { id } }));
    add(
      `${day} ${name || usualName}${account === 'truck_owner' ? ' (Hire)' : ''}`,
      paise
    );
  }

  const months = await read<{ month: string }>(
    sql`select distinct to_char(unnest(array[day, (entered_at at time zone interval '05:30')::date]), 'YYYY-MM') as month
      from ledger_entries where ${isOwn}`
  );
  const imported = new Set<string | undefined>();
  for (const { gstin } of (await admin.send(issuerCalls.list, {})).items) {
    for (const { month } of months) {
      const { ledgers, vouchers } = readTally(
        await accountantFile(admin, 'tally', month, gstin)
      );
      for (const {
        DATE,
        '@REMOTEID': id,
        'ALLLEDGERENTRIES.LIST': lines = [],
      } of vouchers) {
        if (imported.has(id)) faults.push(`${id} comes twice`);
        imported.add(id);
        if (sumOf(lines, (line) => paiseOf(line.AMOUNT)) !== 0)
          faults.push(`${id} does not balance`);
        for (const { LEDGERNAME, AMOUNT, 'BILLALLOCATIONS.LIST': bills } of lines) {
          add(`${DATE} ${LEDGERNAME}`, paiseOf(AMOUNT));
          if (!ledgers.some((each) => each['@NAME'] === LEDGERNAME))
            faults.push(`${LEDGERNAME} has no master`);
          if (bills && sumOf(bills, (bill) => paiseOf(bill.AMOUNT)) !== paiseOf(AMOUNT))
            faults.push(`The references of ${id} do not add up`);
        }
      }
    }
  }
  return [
    ...faults,
    ...[...gaps].flatMap(([key, paise]) => (paise ? `${key} is ${paise} paise out` : [])),
  ];
}
