import type { CustomField } from '@lorrybook/domain/company/custom-fields';
import { ROLES } from '@lorrybook/domain/company/roles';
import { AUTO_INVOICE_MODES, TAX_TREATMENTS } from '@lorrybook/domain/company/settings';
import type { NotificationEvent } from '@lorrybook/domain/notifications/events';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  CURRENT_COMPANY,
  companyKey,
  companyPolicy,
  companyRules,
  decimal,
  instant,
  ordinal,
  paise,
  sortName,
} from '../columns';
import { users } from './auth';

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    gstin: text().notNull(),
    address: text().notNull(),
    phone: text(),
    invoicePrefix: text().notNull().default('INV'),
    taxRatePct: decimal(4, 2).notNull().default(5),
    taxTreatment: text({ enum: TAX_TREATMENTS }).notNull().default('forward'),
    forwardChargeSince: integer(),
    sac: text().notNull().default('996511'),
    dueDays: integer().notNull().default(30),
    transitDays: integer().notNull().default(3),
    freeStorageDays: integer().notNull().default(7),
    storagePaise: paise().notNull().default(0),
    autoInvoice: text({ enum: AUTO_INVOICE_MODES }).notNull().default('draft'),
    bankDetails: text().notNull().default(''),
    upiId: text().notNull().default(''),
    invoiceTerms: text().notNull().default(''),
    receiptTerms: text().notNull().default(''),
    hamaliPerPackagePaise: paise().notNull().default(0),
    biltyChargePaise: paise().notNull().default(0),
    doorDeliveryPaise: paise().notNull().default(0),
    riskChargePct: decimal(4, 2).notNull().default(0),
    customFields: jsonb().$type<CustomField[]>().notNull().default([]),
    mutedNotifications: jsonb().$type<NotificationEvent[]>().notNull().default([]),
    createdAt: instant().notNull(),
  },
  () => [companyPolicy(sql`id = ${CURRENT_COMPANY}`)]
);

export const branches = pgTable(
  'branches',
  {
    ...companyKey(),
    ordinal: ordinal(),
    name: text().notNull(),
    sortName: sortName(),
    code: text().notNull(),
    city: text().notNull(),
    stateCode: text().notNull(),
    address: text().notNull().default(''),
    phone: text(),
    /** Both are null unless it has a GSTIN other than the company's. */
    gstin: text(),
    invoicePrefix: text(),
    /** False where it was given the company's state, whatever its city. */
    stateChecked: boolean().notNull().default(true),
    /** The sequence of the last consignment number given. */
    lastSequence: integer().notNull().default(0),
  },
  (table) => [
    ...companyRules(table),
    uniqueIndex('branch_code').on(table.companyId, table.code),
  ]
);

export const members = pgTable(
  'members',
  {
    ...companyKey(),
    /** Null while invited or deactivated. */
    userId: uuid().references(() => users.id),
    /** Apart from `userId`, so that an office's code never opens the account of an e-mail address. */
    codeUserId: uuid().references(() => users.id),
    /** Set on one who only stands for the hired driver of this trip, and is on no staff list. */
    linkTripId: uuid(),
    email: text(),
    name: text().notNull(),
    sortName: sortName(),
    phone: text(),
    role: text({ enum: ROLES }).notNull(),
    branchId: uuid(),
    active: boolean().notNull().default(true),
    /** They deactivated themselves, so they need not be told of it. */
    leftByChoice: boolean().notNull().default(false),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('member_branch', table, table.branchId, branches),
    uniqueIndex('member_email').on(table.email, table.companyId),
    uniqueIndex('member_user').on(table.userId),
    uniqueIndex('member_code_user').on(table.codeUserId),
    index('members_by_name').on(table.companyId, table.sortName, table.id),
  ]
);
