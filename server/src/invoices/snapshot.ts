import { found } from '@lorrybook/domain/api/problem';
import { chargesTotal } from '@lorrybook/domain/bookings/totals';
import type { Issuer } from '@lorrybook/domain/company/issuers';
import type { TaxTreatment } from '@lorrybook/domain/company/settings';
import type { InvoiceLine, Snapshot } from '@lorrybook/domain/invoices/record';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import type { Party } from '@lorrybook/domain/parties/calls';
import { type Day, financialYear } from '@lorrybook/domain/time';
import { and, sql } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { issuerReader } from '../company/issuers';
import { isOneOf, lookUp } from '../db/matching';
import { adjustments } from '../db/schema/adjustments';
import { type ConsignmentRow, packageLines } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { partiesById } from '../parties/queries';
import { billedCharges } from './charges';
import { issuerOfPlan } from './plan';

const distinct = (values: (string | null)[]): string[] => [
  ...new Set(values.filter((value): value is string => Boolean(value))),
];

/** Reads what the lines of any number of invoices need, in five queries. */
async function lineWriter(
  work: Work,
  rows: readonly ConsignmentRow[]
): Promise<(row: ConsignmentRow) => InvoiceLine> {
  const { tx } = work;
  const named = await partiesById(
    work,
    distinct(rows.flatMap((row) => [row.consignorId, row.consigneeId]))
  );
  const origins = await tx
    .select({ id: branches.id, city: branches.city })
    .from(branches)
    .where(isOneOf(branches.id, distinct(rows.map((row) => row.originBranchId))));
  const vehicles = await tx
    .select({
      id: legs.consignmentId,
      vehicleNo: lookUp<string>(trips.vehicleNo, trips, legs.tripId),
    })
    .from(legs)
    .where(
      and(
        isOneOf(legs.consignmentId, idsOf(rows)),
        sql`${legs.outcome} is distinct from 'removed'`
      )
    )
    .orderBy(legs.ordinal);
  const packages = await tx
    .select({ id: packageLines.consignmentId, description: packageLines.description })
    .from(packageLines)
    .where(isOneOf(packageLines.consignmentId, idsOf(rows)))
    .orderBy(packageLines.position);
  const added = await tx
    .select()
    .from(adjustments)
    .where(isOneOf(adjustments.consignmentId, idsOf(rows)))
    .orderBy(adjustments.ordinal);
  const cityOf = new Map(origins.map(({ id, city }) => [id, city]));
  const vehiclesOf = groupBy(vehicles, ({ id }) => id);
  const packagesOf = groupBy(packages, ({ id }) => id);
  const addedTo = groupBy(added, ({ consignmentId }) => consignmentId);
  return (row) => ({
    consignmentId: row.id,
    number: row.number,
    date: row.pickupDate,
    consignorName: found(named.get(row.consignorId), 'Consignor').name,
    consigneeName: found(named.get(row.consigneeId), 'Consignee').name,
    goods:
      distinct((packagesOf.get(row.id) ?? []).map((each) => each.description)).join(
        ', '
      ) || (row.type === 'ftl' ? `Full truck load, ${row.vehicleType}` : 'Parcels'),
    packageCount: row.packageCount,
    weightKg: row.weightKg,
    vehicleNo:
      distinct((vehiclesOf.get(row.id) ?? []).map((each) => each.vehicleNo)).join(', ') ||
      null,
    origin: row.pickupCity ?? found(cityOf.get(row.originBranchId), 'Branch'),
    destination: row.destCity,
    ...billedCharges(row),
    amountPaise: chargesTotal(billedCharges(row)),
    adjustments: (addedTo.get(row.id) ?? []).map(({ reason, amountPaise }) => ({
      reason,
      amountPaise,
    })),
  });
}

function supplierOf({
  name,
  address,
  gstin,
  phone,
  bankDetails,
  upiId,
}: Issuer): Snapshot['supplier'] {
  return { name, address, gstin, phone, bankDetails, upiId };
}

type SnapshotWriter = (
  payer: Party,
  rows: readonly ConsignmentRow[],
  treatment: TaxTreatment
) => Snapshot;

/** Gives a way to write, as of now, what an invoice for any of these consignments prints. */
export async function snapshotWriter(
  work: Work,
  allRows: readonly ConsignmentRow[],
  day: Day
): Promise<SnapshotWriter> {
  const company = await readCompany(work);
  const { forwardChargeSince } = company;
  const hasOpted = (forwardChargeSince ?? Infinity) <= financialYear(day);
  const issuerOf = await issuerReader(work);
  const lineOf = await lineWriter(work, allRows);
  return (payer, rows, treatment) => ({
    supplier: supplierOf(issuerOfPlan(issuerOf, { rows })),
    recipient: {
      name: payer.name,
      address: payer.address,
      city: payer.city,
      stateCode: payer.stateCode,
      gstin: payer.gstin,
      phone: payer.phone,
    },
    sac: company.sac,
    terms: company.invoiceTerms,
    forwardChargeSince: treatment === 'forward' && hasOpted ? forwardChargeSince : null,
    lines: rows.map(lineOf),
  });
}
