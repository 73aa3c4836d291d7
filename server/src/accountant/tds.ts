import {
  type Deducted,
  QUARTERS,
  type TdsRegister,
} from '@lorrybook/domain/accountant/calls';
import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import type { CsvColumn } from '@lorrybook/domain/csv/write';
import { plainRupees } from '@lorrybook/domain/money';
import { type Day, financialYearDays } from '@lorrybook/domain/time';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';
import { lookUp } from '../db/matching';
import { keyset } from '../db/paging';
import { consignments } from '../db/schema/bookings';
import { invoices } from '../db/schema/invoices';
import { entries, HAS_TDS } from '../db/schema/ledger';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';
import { IS_PAYMENT } from '../ledger/payments';
import { STANDS } from '../ledger/reverse';

/** 0 for April to June. */
const QUARTER = sql<number>`((extract(month from ${entries.day})::integer + 8) % 12 / 3)`;

/** A reversed payment never came, so nothing was deducted from it. */
function isDeductedIn(year: number): SQL | undefined {
  const { from, to } = financialYearDays(year);
  return and(HAS_TDS, IS_PAYMENT, between(entries.day, from, to), STANDS);
}

const added = (only: SQL): SQL =>
  sql`coalesce(sum(${entries.tdsPaise}) filter (where ${only}), 0)`;

const DEDUCTED = {
  quartersPaise: sql<Deducted['quartersPaise']>`json_build_array(${sql.join(
    QUARTERS.map((_, quarter) => added(eq(QUARTER, quarter))),
    sql`, `
  )})`,
  tdsPaise: added(sql`true`).mapWith(Number),
};

/** In order of name, as Form 26AS is checked. */
export async function readTdsRegister(
  { tx }: Work,
  year: number,
  query: PageQuery
): Promise<TdsRegister> {
  const { id: partyId, name: partyName, sortName, gstin } = parties;
  const keys = keyset(query, { sortName, partyId }, 'asc');
  const rows = await tx
    .select({ partyId, partyName, sortName, gstin, ...DEDUCTED })
    .from(entries)
    .innerJoin(parties, eq(partyId, entries.partyId))
    .where(and(isDeductedIn(year), keys.after))
    .groupBy(parties.companyId, partyId)
    .orderBy(...keys.order)
    .limit(keys.limit);
  const [total] = await tx.select(DEDUCTED).from(entries).where(isDeductedIn(year));
  return { ...keys.page(rows), total: found(total, 'Total') };
}

interface Deduction {
  quarter: number;
  day: Day;
  partyName: string;
  gstin: string | null;
  billNumber: string | null;
  reference: string;
  amountPaise: number;
  tdsPaise: number;
}

export async function listDeductions(
  { tx }: Work,
  year: number,
  query: PageQuery
): Promise<Page<Deduction>> {
  const { day, ordinal, amountPaise, tdsPaise } = entries;
  const keys = keyset(query, { day, ordinal }, 'asc');
  return keys.page(
    await tx
      .select({
        ...{ day, ordinal, amountPaise, tdsPaise },
        quarter: QUARTER,
        partyName: parties.name,
        gstin: parties.gstin,
        billNumber: sql<string | null>`coalesce(${entries.number},
          ${lookUp(invoices.number, invoices, entries.invoiceId)},
          ${lookUp(consignments.number, consignments, entries.consignmentId)})`,
        reference: entries.note,
      })
      .from(entries)
      .innerJoin(parties, eq(parties.id, entries.partyId))
      .where(and(isDeductedIn(year), keys.after))
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
}

export const DEDUCTION_COLUMNS: CsvColumn<Deduction>[] = [
  ['Quarter', (row) => `Q${row.quarter + 1}`],
  ['Date', (row) => row.day],
  ['Party', (row) => row.partyName],
  ['GSTIN', (row) => row.gstin],
  ['Bill or LR', (row) => row.billNumber ?? 'Opening balance'],
  ['Reference', (row) => row.reference],
  ['Settled', (row) => plainRupees(row.amountPaise + row.tdsPaise)],
  ['Received', (row) => plainRupees(row.amountPaise)],
  ['TDS', (row) => plainRupees(row.tdsPaise)],
];
