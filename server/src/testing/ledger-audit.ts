import { sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';

const ALLOCATED = `(select company_id, bill_id as id, sum(amount_paise) as allocated
  from ledger_allocations group by 1, 2) sums using (company_id, id)`;

const STANDING = `(select * from ledger_entries e where reverses_id is null and not exists (
  select from ledger_entries r where r.company_id = e.company_id and r.reverses_id = e.id))`;

const IS_POSTED = `(status not in ('draft', 'void') or voided_by_note)`;

/** Each selects the rows that break one rule, in every company. */
const FAULTS = {
  'lines that do not add up to 0': `select entry_id from ledger_lines
    group by company_id, entry_id having sum(amount_paise) <> 0`,
  'lines that differ from their entry': `select entry_id from ledger_lines l
    left join ledger_entries e on e.company_id = l.company_id and e.id = entry_id
    where e.day is distinct from l.day or l.kind not in (e.kind, 'tds')`,
  'entries whose face is not what they posted': `select e.id from ledger_entries e
    left join ledger_lines l on l.company_id = e.company_id and entry_id = e.id and account = 'party'
    where e.kind in ('invoice', 'credit_note', 'debit_note', 'payment', 'refund', 'write_off')
    group by e.company_id, e.id
    having abs(sum(l.amount_paise)) is distinct from abs(e.amount_paise + e.tds_paise)`,
  'bills whose paid total is not their allocations': `select id from (
      select company_id, id, paid_paise from invoices
      union all select company_id, id, paid_paise from other_bills) bills
    full join ${ALLOCATED} where paid_paise is distinct from coalesce(allocated, 0)`,
  'invoices that are not posted as they stand': `select i.id from invoices i
    left join ${STANDING} e on e.company_id = i.company_id and invoice_id = i.id and kind = 'invoice'
    where amount_paise is distinct from case when ${IS_POSTED} then total_paise end`,
  'invoices whose credited total is not their credit notes': `select id from invoices i
    where credited_paise <> (select coalesce(sum(total_paise), 0) from invoice_notes
      where company_id = i.company_id and invoice_id = i.id and kind = 'credit_note' and debit_note_id is null)`,
  'void invoices that are owed or hold money': `select id from invoices where status = 'void'
    and case when voided_by_note then paid_paise < total_paise else paid_paise <> 0 end`,
  'advances that are not the receipts with no bill': `select id from advances a full join (
      select company_id, id, party_id, amount_paise + tds_paise as paise from ${STANDING} e
      where kind in ('payment', 'write_off', 'refund') and 0 = (select coalesce(sum(amount_paise), 0) from ledger_allocations
        where company_id = e.company_id and entry_id = e.id)) r using (company_id, id)
    where (a.party_id, amount_paise) is distinct from (r.party_id, paise)`,
  'trips with two hires, two owners, or entries on no hire': `select trip_id from ${STANDING} e
    where kind like 'hire%' group by company_id, trip_id
    having count(*) filter (where kind = 'hire') <> 1 or count(distinct party_id) > 1`,
  'parties whose kept totals are not their account': `select party_id from (
      select company_id, party_id, total_paise - paid_paise as paise from invoices
      where ${IS_POSTED}
      union all select company_id, party_id, total_paise - paid_paise from other_bills
      union all select company_id, party_id, -amount_paise from advances
      union all select company_id, holder_id, -amount_paise from ledger_lines where account = 'party'
    ) sides group by company_id, party_id having sum(paise) <> 0`,
};

/** Names each rule of the ledger that is broken, with a few of the rows that break it. */
export async function ledgerFaults(db: Db): Promise<string[]> {
  const faults: string[] = [];
  for (const [rule, query] of Object.entries(FAULTS)) {
    const rows = await selectRows(db, sql.raw(`${query} limit 3`));
    if (rows.length > 0) faults.push(`${rule}: ${JSON.stringify(rows)}`);
  }
  return faults;
}

/** Every row of one company's ledger as text, to show later that each is still there unchanged. */
export async function ledgerRows(db: Db, companyId: string): Promise<string[]> {
  const tables = ['ledger_entries', 'ledger_lines', 'ledger_allocations'].map(
    (name) =>
      sql`select t::text as text from ${sql.identifier(name)} t where company_id = ${companyId}`
  );
  const rows = await selectRows<{ text: string }>(db, sql.join(tables, sql` union all `));
  return rows.map(({ text }) => text);
}
