import { brokenRule, found, type Refusal } from '@lorrybook/domain/api/problem';
import type { Issuer } from '@lorrybook/domain/company/issuers';
import type { TaxTreatment } from '@lorrybook/domain/company/settings';
import {
  issuerObstacle,
  payerObstacle,
  placeObstacle,
  priceObstacle,
  recipientObstacle,
  statusObstacle,
  treatmentObstacle,
} from '@lorrybook/domain/invoices/eligibility';
import {
  type Amounts,
  type TaxBasis,
  taxAmounts,
  taxBasis,
  treatmentOf,
} from '@lorrybook/domain/invoices/tax';
import { idsOf } from '@lorrybook/domain/lists';
import type { Party } from '@lorrybook/domain/parties/calls';
import { sql } from 'drizzle-orm';
import { type IssuerOf, issuerReader } from '../company/issuers';
import { isOneOf, valueFor } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { InvoiceRow } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { subtotalOf } from './charges';
import { readInvoiceRow } from './locks';

/** An invoice that is about to be saved. */
export interface Plan {
  id: string;
  payer: Party;
  rows: readonly ConsignmentRow[];
  treatment?: TaxTreatment | null | undefined;
  automatic?: boolean;
}

export const inBookingOrder = (rows: readonly ConsignmentRow[]): ConsignmentRow[] =>
  [...rows].sort((a, b) => a.ordinal - b.ordinal);

type PlannedColumns = TaxBasis &
  Amounts &
  Pick<
    InvoiceRow,
    | 'id'
    | 'automatic'
    | 'branchGstin'
    | 'partyId'
    | 'partyName'
    | 'partyGstin'
    | 'consignmentIds'
    | 'chosenTreatment'
    | 'goodsTreatment'
    | 'pickupStateCode'
    | 'sac'
  >;

export function issuerOfPlan(issuerOf: IssuerOf, { rows }: Pick<Plan, 'rows'>): Issuer {
  return issuerOf(found(rows[0], 'Consignment'));
}

export function plannedColumns(issuerOf: IssuerOf, plan: Plan): PlannedColumns {
  const company = issuerOfPlan(issuerOf, plan);
  const { payer, rows, treatment } = plan;
  const { pickupStateCode, taxTreatment: goodsTreatment } = found(rows[0], 'Consignment');
  const basis = taxBasis({
    company,
    payer,
    pickupStateCode,
    treatment: treatment ?? goodsTreatment,
  });
  return {
    id: plan.id,
    automatic: plan.automatic ?? false,
    branchGstin: company.branchGstin,
    partyId: payer.id,
    partyName: payer.name,
    partyGstin: payer.gstin,
    consignmentIds: idsOf(rows),
    chosenTreatment: treatment ?? null,
    goodsTreatment,
    pickupStateCode,
    sac: company.sac,
    ...basis,
    ...taxAmounts(subtotalOf(rows), basis),
  };
}

/** Why no invoice can be issued as planned, be it new or a draft. */
export function issueObstacle(
  issuerOf: IssuerOf,
  { payer, rows, treatment }: Plan
): Refusal | undefined {
  const company = issuerOfPlan(issuerOf, { rows });
  const gstins = rows.map((row) => issuerOf(row).gstin);
  const treatments = rows.map((row) =>
    treatmentOf({ company, payer, treatment: treatment ?? row.taxTreatment })
  );
  return (
    statusObstacle(rows) ??
    issuerObstacle(rows, gstins) ??
    recipientObstacle(payer, company) ??
    placeObstacle(rows, payer) ??
    treatmentObstacle(rows, treatments) ??
    priceObstacle(subtotalOf(rows))
  );
}

/** Why a new invoice cannot be made as planned. */
export async function planObstacle(work: Work, plan: Plan): Promise<Refusal | undefined> {
  const { payer, rows } = plan;
  const taken = rows.find(({ billed }) => billed);
  if (taken?.invoiceId) {
    const { number, partyName } = await readInvoiceRow(work, taken.invoiceId);
    const where = number ? `invoice ${number}` : `a draft invoice to ${partyName}`;
    return brokenRule('already_invoiced', `${taken.number} is already on ${where}.`);
  }
  return payerObstacle(rows, payer) ?? issueObstacle(await issuerReader(work), plan);
}

export function invoiceIdByConsignment(plans: readonly Plan[]): Map<string, string> {
  return new Map(
    plans.flatMap(({ id, rows }) => rows.map((row) => [row.id, id] as const))
  );
}

export async function attachConsignments(
  work: Work,
  plans: readonly Plan[],
  { billed }: { billed: boolean }
): Promise<void> {
  const invoiceIds = invoiceIdByConsignment(plans);
  await work.tx
    .update(consignments)
    .set({ invoiceId: sql`${valueFor(consignments.id, invoiceIds)}::uuid`, billed })
    .where(isOneOf(consignments.id, [...invoiceIds.keys()]));
  for (const { id } of plans) work.announce({ topic: 'invoice', id });
}

export async function freeConsignments(work: Work, invoice: InvoiceRow): Promise<void> {
  await work.tx
    .update(consignments)
    .set({ invoiceId: null, billed: false })
    .where(isOneOf(consignments.id, invoice.consignmentIds));
  work.announce({ topic: 'invoice', id: invoice.id });
}
