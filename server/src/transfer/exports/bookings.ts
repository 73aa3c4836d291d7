import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import { DELIVERY_MODE_LABELS, RISK_LABELS } from '@lorrybook/domain/bookings/carriage';
import { formatEwayBill } from '@lorrybook/domain/bookings/eway-bill';
import { TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import {
  NAMED_CHARGES,
  type NamedCharges,
  NO_NAMED_CHARGES,
  withoutNamed,
} from '@lorrybook/domain/bookings/named-charges';
import { FLAG_LABELS, STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import type { Charges } from '@lorrybook/domain/bookings/totals';
import type { Branch } from '@lorrybook/domain/company/branches';
import type { CustomField } from '@lorrybook/domain/company/custom-fields';
import { headingKey } from '@lorrybook/domain/csv/header';
import type { CsvCell, CsvColumn } from '@lorrybook/domain/csv/write';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import { plainRupees } from '@lorrybook/domain/money';
import type { Party } from '@lorrybook/domain/parties/calls';
import { RATE_BASIS_LABELS } from '@lorrybook/domain/rates/basis';
import {
  qualifiedHeading,
  BOOKING_COLUMNS as READ_AS,
} from '@lorrybook/domain/transfer/booking-columns';
import { eq, getTableColumns } from 'drizzle-orm';
import { isOneOf } from '../../db/matching';
import { keyset } from '../../db/paging';
import {
  type ConsignmentRow,
  consignments,
  packageLines,
} from '../../db/schema/bookings';
import { branches } from '../../db/schema/company';
import { invoices } from '../../db/schema/invoices';
import { partners } from '../../db/schema/partners';
import { trips } from '../../db/schema/trips';
import type { Work } from '../../db/work';
import { billedCharges } from '../../invoices/charges';
import { duesReader } from '../../invoices/collection';
import { partiesById } from '../../parties/queries';
import { type ExportSheet, rupeesColumn, stateColumn } from './sheet';

type Role = 'consignor' | 'consignee' | 'payer';
type Exported = ConsignmentRow &
  Record<Role, Party | undefined> &
  Record<'origin' | 'destination', Branch | undefined> &
  Record<'invoiceNumber' | 'partnerName' | 'vehicleNo', string | null> & {
    goods: string;
    extras: Charges & NamedCharges;
    receivedPaise: number;
  };

/** Each charge is in one column. Where a deduction has eaten into the named ones, they lose their names. */
function chargesOf(row: ConsignmentRow): Exported['extras'] {
  const billed = { ...row, ...billedCharges(row) };
  const rest = withoutNamed(billed);
  return {
    ...billed,
    ...(rest.loadingPaise < 0 || rest.otherPaise < 0 ? NO_NAMED_CHARGES : rest),
  };
}

async function readPage(work: Work, query: PageQuery): Promise<Page<Exported>> {
  const { tx } = work;
  const keys = keyset(query, { ordinal: consignments.ordinal }, 'asc');
  const { items, nextCursor } = keys.page(
    await tx
      .select({
        ...getTableColumns(consignments),
        invoiceNumber: invoices.number,
        partnerName: partners.name,
        vehicleNo: trips.vehicleNo,
      })
      .from(consignments)
      .leftJoin(invoices, eq(invoices.id, consignments.invoiceId))
      .leftJoin(partners, eq(partners.id, consignments.partnerId))
      .leftJoin(trips, eq(trips.id, consignments.tripId))
      .where(keys.after)
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const named = await partiesById(
    work,
    items.flatMap((each) => [each.consignorId, each.consigneeId, each.payingPartyId])
  );
  const branchById = new Map(
    (await tx.select().from(branches)).map((each) => [each.id, each])
  );
  const lines = await tx
    .select({ of: packageLines.consignmentId, description: packageLines.description })
    .from(packageLines)
    .where(isOneOf(packageLines.consignmentId, idsOf(items)))
    .orderBy(packageLines.position);
  const linesOf = groupBy(lines, ({ of }) => of);
  const duesOf = await duesReader(work, items);
  return {
    nextCursor,
    items: items.map((row) => {
      const goods = new Set(linesOf.get(row.id)?.map(({ description }) => description));
      return Object.assign(row, {
        consignor: named.get(row.consignorId),
        consignee: named.get(row.consigneeId),
        payer: named.get(row.payerId ?? ''),
        origin: branchById.get(row.originBranchId),
        destination: branchById.get(row.destBranchId ?? ''),
        receivedPaise: duesOf(row).receivedPaise,
        extras: chargesOf(row),
        goods: [...goods].filter(Boolean).join('; '),
      });
    }),
  };
}

const partyColumns = (role: Role): CsvColumn<Exported>[] => [
  [READ_AS[role].heading, (row) => row[role]?.name],
  [READ_AS[`${role}Phone`].heading, (row) => row[role]?.phone],
  [READ_AS[`${role}Gstin`].heading, (row) => row[role]?.gstin],
];

const COLUMNS: CsvColumn<Exported>[] = [
  [READ_AS.paperNumber.heading, (row) => row.number],
  ['Paper LR number', (row) => row.paperNumber],
  ['Booked on', (row) => row.bookedOn],
  [
    READ_AS.status.heading,
    ({ status, flag }) => (flag ? FLAG_LABELS[flag] : STATUS_LABELS[status]),
  ],
  [READ_AS.type.heading, (row) => TYPE_LABELS[row.type]],
  [READ_AS.branch.heading, (row) => row.origin?.code],
  ...(['consignor', 'consignee', 'payer'] as const).flatMap(partyColumns),
  [READ_AS.pickupCity.heading, (row) => row.pickupCity ?? row.origin?.city],
  stateColumn(READ_AS.pickupStateCode.heading, (row) => row.pickupStateCode),
  [READ_AS.destCity.heading, (row) => row.destCity],
  stateColumn(READ_AS.destStateCode.heading, (row) => row.destStateCode),
  [READ_AS.destBranch.heading, (row) => row.destination?.code],
  [READ_AS.pickupDate.heading, (row) => row.pickupDate],
  [READ_AS.expectedDate.heading, (row) => row.expectedDate],
  [READ_AS.deliveredOn.heading, (row) => row.deliveredOn],
  [READ_AS.count.heading, (row) => row.packageCount || null],
  [READ_AS.description.heading, (row) => row.goods],
  [READ_AS.totalKg.heading, (row) => row.weightKg || null],
  rupeesColumn(READ_AS.declaredValuePaise.heading, (row) => row.declaredValuePaise),
  [READ_AS.vehicleType.heading, (row) => row.vehicleType],
  [READ_AS.capacityT.heading, (row) => row.capacityT],
  [READ_AS.freightTerms.heading, (row) => FREIGHT_TERMS_LABELS[row.freightTerms]],
  rupeesColumn(
    READ_AS.freightPaise.heading,
    (row) => row.freightPaise + row.addedFreightPaise
  ),
  ...(
    [...NAMED_CHARGES.map(({ name }) => name), 'loadingPaise', 'otherPaise'] as const
  ).map((name) =>
    rupeesColumn<Exported>(READ_AS[name].heading, (row) => row.extras[name])
  ),
  rupeesColumn(READ_AS.receivedPaise.heading, (row) => row.receivedPaise),
  // In groups, or a spreadsheet would round its twelve digits.
  [READ_AS.ewayBillNo.heading, (row) => formatEwayBill(row.ewayBillNo ?? '')],
  [READ_AS.ewayBillExpiry.heading, (row) => row.ewayBillExpiry],
  ['Vehicle', (row) => row.vehicleNo],
  ['Partner', (row) => row.partnerName],
  ['Partner docket', (row) => row.partnerDocket],
  ['Invoice', (row) => row.invoiceNumber],
  [READ_AS.remark.heading, (row) => row.remark],
  ...(['chargedWeightKg', 'packing', 'privateMark', 'partyInvoiceNo'] as const).map(
    (name): CsvColumn<Exported> => [READ_AS[name].heading, (row) => row[name]]
  ),
  [
    READ_AS.deliveryMode.heading,
    ({ deliveryMode }) => deliveryMode && DELIVERY_MODE_LABELS[deliveryMode],
  ],
  [READ_AS.risk.heading, ({ risk }) => risk && RISK_LABELS[risk]],
  [
    READ_AS.taxTreatment.heading,
    ({ taxTreatment }) => taxTreatment && TREATMENT_LABELS[taxTreatment],
  ],
  [READ_AS.ratePaise.heading, (row) => row.rateBasis && plainRupees(row.ratePaise)],
  [
    READ_AS.rateBasis.heading,
    ({ rateBasis }) => rateBasis && RATE_BASIS_LABELS[rateBasis],
  ],
];

const REMOVED_FIELDS = 'Removed fields';
const OWN_HEADINGS = new Set(
  [...COLUMNS.map(([heading]) => heading), REMOVED_FIELDS].map(headingKey)
);
const customHeading = (label: string): string =>
  OWN_HEADINGS.has(headingKey(label)) ? qualifiedHeading(label) : label;

export function bookingSheet(fields: readonly CustomField[]): ExportSheet<Exported> {
  const customValue = ({ custom }: Exported, key: string): CsvCell =>
    Object.hasOwn(custom, key) ? custom[key] : null;
  const removedValues = ({ custom }: Exported): string =>
    Object.entries(custom)
      .filter(
        ([key, value]) => value !== null && !fields.some((field) => field.key === key)
      )
      .map(([key, value]) => `${key}: ${value}`)
      .join('; ');
  return {
    readPage,
    columns: [
      ...COLUMNS,
      ...fields.map(
        ({ key, label }): CsvColumn<Exported> => [
          customHeading(label),
          (row) => customValue(row, key),
        ]
      ),
      [REMOVED_FIELDS, removedValues],
    ],
  };
}
