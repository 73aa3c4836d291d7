import { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams, reasonField } from '../api/fields';
import {
  advanceSchema,
  billedExpenseSchema,
  branchEntrySchema,
  dayOfBranch,
  handInSchema,
  newCloseSchema,
  newExpenseSchema,
} from './input';
import { dayBookSchema, holdingSchema, tripCashSchema } from './record';

const posting = {
  method: 'POST',
  params: idParams,
  answer: z.object({ id: z.string() }),
  status: 201,
} as const;

export const dayBookCalls = {
  read: defineCall({
    method: 'GET',
    path: '/day-book',
    summary: 'Read a branch’s cash, UPI and bank entries for one day',
    access: 'staff',
    staleOn: ['cash', 'consignment'],
    query: dayOfBranch,
    answer: dayBookSchema,
  }),
  close: defineCall({
    method: 'POST',
    path: '/day-book/closes',
    summary: 'Record the counted cash, and close this day and those before it for good',
    access: 'staff',
    body: newCloseSchema,
    answer: dayBookSchema,
    status: 201,
  }),
  enter: defineCall({
    ...posting,
    path: '/branches/:id/cash-entries',
    summary:
      'Record a branch’s expense or remittance. An admin also enters its opening figure, and cash short or over',
    access: 'staff',
    body: branchEntrySchema,
  }),
};

export const driverCashCalls = {
  holders: defineCall({
    method: 'GET',
    path: '/driver-cash',
    summary:
      'List the drivers who hold cash or are owed it, each with the trip of his last entry. A driver is given only himself',
    access: 'member',
    staleOn: ['cash'],
    answer: z.object({ items: z.array(holdingSchema.extend({ tripId: z.string() })) }),
  }),
  ofTrip: defineCall({
    method: 'GET',
    path: '/trips/:id/cash',
    summary: 'Read what a trip’s drivers were advanced, collected, spent and handed in',
    access: 'member',
    staleOn: ['cash', 'trip:id'],
    params: idParams,
    answer: tripCashSchema,
  }),
  spend: defineCall({
    ...posting,
    path: '/trips/:id/expenses',
    summary: 'Record diesel, a toll or the like, paid by the driver or by a branch',
    access: 'member',
    body: newExpenseSchema,
  }),
  spendWithBill: defineCall({
    ...posting,
    path: '/trips/:id/bills',
    summary: 'Record an expense with the file `photo`, of its bill',
    access: 'member',
    body: billedExpenseSchema,
  }),
  advance: defineCall({
    ...posting,
    path: '/trips/:id/driver-advances',
    summary: 'Record money that a branch gave a driver, for the road or to pay him back',
    access: 'staff',
    body: advanceSchema,
  }),
  handIn: defineCall({
    ...posting,
    path: '/trips/:id/hand-ins',
    summary: 'Record cash that a driver gave to a branch',
    access: 'staff',
    body: handInSchema,
  }),
};

export const cashEntryCalls = {
  bill: defineCall({
    method: 'GET',
    path: '/cash-entries/:id/bill',
    summary: 'Download the photo of an expense’s bill, as a JPEG',
    access: 'member',
    params: idParams,
  }),
  reverse: defineCall({
    ...posting,
    path: '/cash-entries/:id/reverse',
    summary:
      'Undo a wrong expense, advance, hand-in, remittance or opening figure by its opposite, dated today',
    access: 'admin',
    body: z.object({ reason: reasonField }),
    status: 200,
  }),
};
