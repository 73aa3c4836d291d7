import { brokenRule, found, type Refusal } from '@lorrybook/domain/api/problem';
import type { Company, TaxTreatment } from '@lorrybook/domain/company/settings';
import {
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
import { readCompany } from '../company/company';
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
    | 'partyId'
    | 'partyName'
    | 'partyGstin'
    | 'consignmentIds'
    | 'chosenTreatment'
    | 'goodsTreatment'
    | 'pickupStateCode'
    | 'sac'
  >;

export function plannedColumns(company: Company, plan: Plan): PlannedColumns {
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
  company: Company,
  { payer, rows, treatment }: Plan
): Refusal | undefined {
  const treatments = rows.map((row) =>
    treatmentOf({ company, payer, treatment: treatment ?? row.taxTreatment })
  );
  return (
    statusObstacle(rows) ??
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
  return payerObstacle(rows, payer) ?? issueObstacle(await readCompany(work), plan);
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
