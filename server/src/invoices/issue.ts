import { found } from '@lorrybook/domain/api/problem';
import { settledStatus } from '@lorrybook/domain/invoices/status';
import { groupBy } from '@lorrybook/domain/lists';
import { addDays, type Day, indianDay } from '@lorrybook/domain/time';
import { eq, sql } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { issuerReader } from '../company/issuers';
import type { ConsignmentRow } from '../db/schema/bookings';
import { type BranchShares, invoiceSnapshots, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { applyAdvances } from '../ledger/advances';
import { invoiceEntry } from '../ledger/kinds/invoice';
import { post } from '../ledger/post';
import { subtotalOf } from './charges';
import { receiptsReader } from './counted-receipts';
import { datingObstacle } from './dating';
import { leavingAutomaticDrafts } from './drafts';
import { attachConsignments, issuerOfPlan, type Plan, plannedColumns } from './plan';
import { type Numbered, takeNumbers } from './series';
import { snapshotWriter } from './snapshot';

type Issued = typeof invoices.$inferInsert;

function branchShares(rows: readonly ConsignmentRow[]): BranchShares {
  const shares: BranchShares = {};
  let reached = 0;
  for (const [branchId, own] of groupBy(rows, (row) => row.originBranchId)) {
    const from = reached;
    reached += subtotalOf(own);
    shares[branchId] = [from, reached];
  }
  return shares;
}

/** Each GSTIN's series is locked in one order, so that two billing runs cannot deadlock. */
async function numberPlans(
  work: Work,
  plans: readonly Plan[],
  day: Day
): Promise<Map<string, Numbered>> {
  const issuerOf = await issuerReader(work);
  const byGstin = groupBy(plans, (plan) => issuerOfPlan(issuerOf, plan).branchGstin);
  const numbers = new Map<string, Numbered>();
  for (const [branchGstin, own] of [...byGstin].sort(([one], [other]) =>
    one.localeCompare(other)
  )) {
    const rows = own.flatMap((plan) => plan.rows);
    const { invoicePrefix } = issuerOfPlan(issuerOf, { rows });
    const numberAt = await takeNumbers(
      work,
      { branchGstin, invoicePrefix, kind: 'invoice', day },
      own.length
    );
    const obstacle = await datingObstacle(work, branchGstin, rows, day);
    if (obstacle) throw obstacle;
    for (const [index, { id }] of own.entries()) numbers.set(id, numberAt(index));
  }
  return numbers;
}

/** Numbers the plans and stores what they print, in a fixed number of statements. */
async function issue(
  work: Work,
  plans: readonly Plan[],
  save: (issued: Issued[]) => Promise<unknown>,
  issuedAt: Day = indianDay(work.now)
): Promise<Issued[]> {
  const company = await readCompany(work);
  const rows = plans.flatMap((plan) => plan.rows);
  const snapshotOf = await snapshotWriter(work, rows, issuedAt);
  const issuerOf = await issuerReader(work);
  const receiptsOf = await receiptsReader(work, rows);
  const dueAt = addDays(issuedAt, company.dueDays);
  const prepared = plans.map((plan) => {
    const columns = plannedColumns(issuerOf, plan);
    const status = settledStatus(columns.totalPaise, 0);
    return {
      invoice: { ...columns, status, branchShares: branchShares(plan.rows) },
      snapshot: {
        id: plan.id,
        content: snapshotOf(plan.payer, plan.rows, columns.treatment),
      },
    };
  });
  // As late as can be, since every other clerk now waits for this commit.
  const numbers = await numberPlans(work, plans, issuedAt);
  const issued = prepared.map(({ invoice }) => ({
    ...invoice,
    ...found(numbers.get(invoice.id), 'Number'),
    issuedAt,
    dueAt,
    issuedByName: work.member?.name,
    createdAt: work.now,
  }));
  await save(issued);
  await work.tx.insert(invoiceSnapshots).values(prepared.map(({ snapshot }) => snapshot));
  await attachConsignments(work, plans, { billed: true });
  await post(work, issued.map(invoiceEntry));
  await applyAdvances(
    work,
    issued.flatMap((each, index) => {
      const invoice = { ...each, paidPaise: 0 };
      return (plans[index]?.rows ?? [])
        .flatMap((row) => receiptsOf(row, invoice.partyId).counted)
        .map((receipt) => ({ receipt, invoice }));
    })
  );
  return issued;
}

/** Issues up to 1,000 invoices. Their consignments must be locked and unbilled. */
export function issueNew(
  work: Work,
  plans: readonly Plan[],
  day?: Day
): Promise<Issued[]> {
  return leavingAutomaticDrafts(
    work,
    plans.flatMap((plan) => plan.rows),
    () => issue(work, plans, (issued) => work.tx.insert(invoices).values(issued), day)
  );
}

/** Issues a locked draft, which moves to the head of the list. */
export async function issueDraft(work: Work, plan: Plan, day?: Day): Promise<void> {
  await issue(
    work,
    [plan],
    ([issued]) =>
      work.tx
        .update(invoices)
        .set({ ...issued, ordinal: sql`default` })
        .where(eq(invoices.id, plan.id)),
    day
  );
}
