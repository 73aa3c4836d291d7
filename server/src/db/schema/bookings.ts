import { DELIVERY_MODES, RISKS } from '@lorrybook/domain/bookings/carriage';
import { CONSIGNMENT_TYPES } from '@lorrybook/domain/bookings/input';
import { INVOICE_SERIAL, REFERENCE_NOISE } from '@lorrybook/domain/bookings/references';
import { EVENT_SOURCES, FLAGS, STATUSES } from '@lorrybook/domain/bookings/status';
import { FREIGHT_TERMS } from '@lorrybook/domain/bookings/terms';
import type { CustomValues } from '@lorrybook/domain/company/custom-fields';
import { TAX_TREATMENTS } from '@lorrybook/domain/company/settings';
import type { CodedNote } from '@lorrybook/domain/messages/notes';
import { UNIT_BASES } from '@lorrybook/domain/rates/basis';
import { type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyId,
  companyKey,
  companyPolicy,
  companyRules,
  decimal,
  instant,
  ordinal,
  paise,
} from '../columns';
import { branches, members } from './company';
import { invoices } from './invoices';
import { parties } from './parties';
import { partners } from './partners';
import { trips } from './trips';

/** Written without parameters, so that a query and its partial index match. */
export const NEEDS_TRIP = sql`(trip_id is null and flag is null and status in ('booked', 'assigned', 'in_transit', 'arrived'))`;

export const docketKeyOf = (docket: SQL): SQL => sql`upper(replace(${docket}, ' ', ''))`;

/** A spreadsheet drops the zeros that a printed number starts with. */
export const paperKeyOf = (number: SQL): SQL => sql`ltrim(${docketKeyOf(number)}, '0')`;

export const referenceKeyOf = (text: SQL): SQL =>
  sql`nullif(upper(regexp_replace(${text}, '${sql.raw(REFERENCE_NOISE)}', '', 'g')), '')`;

export const IS_UNBILLED = sql`(not billed and flag is null and status in ('in_transit', 'delivered'))`;

const indianDayOf = (at: SQL): SQL => sql`(${at} at time zone interval '05:30')::date`;

export const consignments = pgTable(
  'consignments',
  {
    ...companyKey(),
    ordinal: ordinal(),
    number: text().notNull(),
    sequence: integer().notNull(),
    /** The LR number that an imported booking had in the firm's earlier books. */
    paperNumber: text(),
    paperKey: text().generatedAlwaysAs(paperKeyOf(sql`paper_number`)),
    /** Goes up when the booking's own fields change. */
    version: integer().notNull().default(1),
    type: text({ enum: CONSIGNMENT_TYPES }).notNull(),
    status: text({ enum: STATUSES }).notNull(),
    flag: text({ enum: FLAGS }),
    flagReason: text(),
    consignorId: uuid().notNull(),
    consigneeId: uuid().notNull(),
    payerId: uuid(),
    /** Who owes the freight, from the terms and the named payer. */
    payingPartyId: uuid().notNull(),
    freightTerms: text({ enum: FREIGHT_TERMS }).notNull(),
    originBranchId: uuid().notNull(),
    pickupCity: text(),
    pickupStateCode: text().notNull(),
    destCity: text().notNull(),
    destStateCode: text(),
    destBranchId: uuid(),
    pickupDate: date().notNull(),
    expectedDate: date().notNull(),
    vehicleType: text(),
    capacityT: decimal(6, 3),
    packageCount: integer().notNull(),
    weightKg: decimal(15, 3).notNull(),
    declaredValuePaise: paise().notNull(),
    freightPaise: paise().notNull(),
    loadingPaise: paise().notNull(),
    otherPaise: paise().notNull(),
    /** These four are parts of loading and other. */
    hamaliPaise: paise().notNull().default(0),
    biltyChargePaise: paise().notNull().default(0),
    doorDeliveryPaise: paise().notNull().default(0),
    riskChargePaise: paise().notNull().default(0),
    chargedWeightKg: decimal(9, 3),
    rateBasis: text({ enum: UNIT_BASES }),
    ratePaise: paise().notNull().default(0),
    taxTreatment: text({ enum: TAX_TREATMENTS }),
    deliveryMode: text({ enum: DELIVERY_MODES }),
    risk: text({ enum: RISKS }),
    partyInvoiceNo: text().notNull().default(''),
    privateMark: text().notNull().default(''),
    /** These three are what a search compares. */
    partyInvoiceKey: text().generatedAlwaysAs(referenceKeyOf(sql`party_invoice_no`)),
    partyInvoiceSerial: text().generatedAlwaysAs(
      sql`substring(party_invoice_no from '${sql.raw(INVOICE_SERIAL)}')`
    ),
    privateMarkKey: text().generatedAlwaysAs(referenceKeyOf(sql`private_mark`)),
    packing: text().notNull().default(''),
    /** The sums of its adjustments. The charges as booked stay as they were. */
    addedFreightPaise: paise().notNull().default(0),
    addedLoadingPaise: paise().notNull().default(0),
    addedOtherPaise: paise().notNull().default(0),
    ewayBillNo: text(),
    ewayBillExpiry: date(),
    /** The expiry that staff were last told of. */
    ewayRemindedOf: date(),
    remark: text().notNull(),
    custom: jsonb().$type<CustomValues>().notNull(),
    partnerId: uuid(),
    partnerDocket: text(),
    /** The docket as it is compared: a clerk and a partner differ in case and spacing. */
    docketKey: text().generatedAlwaysAs(docketKeyOf(sql`partner_docket`)),
    tripId: uuid(),
    /** When it last went aboard a running trip. It follows that trip's fixes from then. */
    loadedAt: instant(),
    invoiceId: uuid(),
    /** It has an invoice, and that is not an automatic draft. */
    billed: boolean().notNull().default(false),
    /** Where it was when it left its last trip, or where a partner last saw it. */
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastCity: text(),
    lastSeenAt: instant(),
    deliveredAt: instant(),
    /** These three are stored so that a report reads an index alone. */
    bookedOn: date().notNull().generatedAlwaysAs(indianDayOf(sql`created_at`)),
    deliveredOn: date().generatedAlwaysAs(indianDayOf(sql`delivered_at`)),
    onTime: boolean().generatedAlwaysAs(
      sql`${indianDayOf(sql`delivered_at`)} <= expected_date`
    ),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('consignment_consignor', table, table.consignorId, parties),
    belongsTo('consignment_consignee', table, table.consigneeId, parties),
    belongsTo('consignment_payer', table, table.payerId, parties),
    belongsTo('consignment_origin', table, table.originBranchId, branches),
    belongsTo('consignment_destination', table, table.destBranchId, branches),
    belongsTo('consignment_partner', table, table.partnerId, partners),
    belongsTo('consignment_trip', table, table.tripId, trips),
    belongsTo('consignment_invoice', table, table.invoiceId, invoices),
    belongsTo('consignment_creator', table, table.createdBy, members),
    // A tracking link holds the id alone, and the public may type the number alone.
    uniqueIndex('consignment_id').on(table.id),
    uniqueIndex('consignment_number').on(table.number, table.companyId),
    uniqueIndex('consignment_docket')
      .on(table.companyId, table.partnerId, table.docketKey)
      .where(sql`partner_id is not null`),
    index('consignments_newest').on(table.companyId, table.ordinal),
    index('consignments_by_sequence').on(table.companyId, table.sequence),
    index('consignments_by_paper_number')
      .on(table.companyId, table.paperKey)
      .where(sql`paper_key is not null`),
    index('consignments_by_party_invoice')
      .on(table.companyId, table.partyInvoiceKey)
      .where(sql`party_invoice_key is not null`),
    index('consignments_by_invoice_serial')
      .on(table.companyId, table.partyInvoiceSerial)
      .where(sql`party_invoice_serial is not null`),
    index('consignments_by_private_mark')
      .on(table.companyId, table.privateMarkKey)
      .where(sql`private_mark_key is not null`),
    index('consignments_by_eway_bill')
      .on(table.companyId, table.ewayBillNo)
      .where(sql`eway_bill_no is not null`),
    index('consignments_by_terms').on(
      table.companyId,
      table.freightTerms,
      table.bookedOn,
      table.ordinal
    ),
    index('consignments_by_status').on(table.companyId, table.status, table.ordinal),
    index('full_loads')
      .on(
        table.companyId,
        table.ordinal,
        table.status,
        table.originBranchId,
        table.destBranchId
      )
      .where(sql`type = 'ftl'`),
    index('consignments_by_origin').on(
      table.companyId,
      table.originBranchId,
      table.ordinal
    ),
    index('consignments_by_destination')
      .on(table.companyId, table.destBranchId, table.ordinal)
      .where(sql`dest_branch_id is not null`),
    index('consignments_by_consignor').on(
      table.companyId,
      table.consignorId,
      table.ordinal
    ),
    index('consignments_by_consignee').on(
      table.companyId,
      table.consigneeId,
      table.ordinal
    ),
    index('consignments_by_pickup').on(
      table.companyId,
      table.pickupDate,
      table.consignorId,
      table.consigneeId
    ),
    index('consignments_by_payer')
      .on(table.companyId, table.payerId, table.ordinal)
      .where(sql`payer_id is not null`),
    index('consignments_by_trip')
      .on(table.companyId, table.tripId)
      .where(sql`trip_id is not null`),
    index('consignments_by_invoice')
      .on(table.companyId, table.invoiceId)
      .where(sql`invoice_id is not null`),
    index('consignments_unbilled')
      .on(table.companyId, table.payingPartyId, table.ordinal)
      .where(IS_UNBILLED),
    index('consignments_aboard_by_date')
      .on(table.companyId, table.expectedDate, table.tripId)
      .where(sql`status in ('in_transit', 'arrived')`),
    index('consignments_by_day').on(
      table.companyId,
      table.bookedOn,
      table.status,
      table.flag,
      table.originBranchId
    ),
    index('deliveries_by_day')
      .on(table.companyId, table.deliveredOn, table.onTime, table.originBranchId)
      .where(sql`delivered_on is not null`),
    index('consignments_needing_trip')
      .on(table.companyId, table.ordinal)
      .where(NEEDS_TRIP),
    index('consignments_by_eway_expiry')
      .on(table.ewayBillExpiry)
      .where(sql`eway_bill_expiry is not null`),
  ]
);
export type ConsignmentRow = typeof consignments.$inferSelect;

export const packageLines = pgTable(
  'package_lines',
  {
    ...companyKey(),
    consignmentId: uuid().notNull(),
    position: integer().notNull(),
    count: integer().notNull(),
    description: text().notNull(),
    weightKg: decimal(8, 3).notNull(),
    totalWeightKg: decimal(8, 3),
    declaredValuePaise: paise().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'package_line',
      columns: [table.companyId, table.consignmentId, table.position],
    }),
    companyPolicy(),
    belongsTo('package_line_consignment', table, table.consignmentId, consignments),
  ]
);

export const statusEvents = pgTable(
  'status_events',
  {
    companyId: companyId(),
    id: uuid().notNull().defaultRandom(),
    ordinal: ordinal(),
    consignmentId: uuid().notNull(),
    status: text({ enum: STATUSES }).notNull(),
    kind: text({ enum: ['move', 'note'] }).notNull(),
    /** Someone's own words, or a sentence stored before notes had codes. */
    note: text().notNull().default(''),
    coded: jsonb().$type<CodedNote>(),
    city: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    source: text({ enum: EVENT_SOURCES }).notNull(),
    byName: text(),
    at: instant().notNull(),
    /** Null on events from before it was kept. */
    enteredAt: instant(),
  },
  (table) => [
    primaryKey({
      name: 'status_event',
      columns: [table.companyId, table.consignmentId, table.ordinal],
    }),
    companyPolicy(),
    belongsTo('status_event_consignment', table, table.consignmentId, consignments),
  ]
);
