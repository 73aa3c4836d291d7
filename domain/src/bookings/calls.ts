import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { idField, idParams, instantField, requiredText, textField } from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import {
  bookingEditSchema,
  CONSIGNMENT_TYPES,
  ewayBillSchema,
  newBookingSchema,
} from './input';
import { consignmentDetailSchema, consignmentSchema } from './record';
import { STATUSES } from './status';

const bookingQuery = searchQuery.extend({
  type: z.enum(CONSIGNMENT_TYPES).optional(),
  status: z.enum(STATUSES).optional(),
  /** Bookings from this branch or to it. */
  branchId: idField().optional(),
  /** Goods that lie at this branch now. */
  atBranchId: idField().optional(),
  /** Bookings with this consignor or consignee. */
  partyId: idField().optional(),
  /** Only undelivered goods that are on no trip, with no partner, and not flagged. */
  needsTrip: z.enum(['true']).optional(),
});
export type BookingQuery = z.output<typeof bookingQuery>;

export const statusChangeSchema = z.object({
  id: idField(),
  status: z.enum(STATUSES),
  note: textField(400).default(''),
  at: instantField.optional(),
  partnerId: idField('Choose a partner').optional(),
  partnerDocket: requiredText('the docket number', 60).optional(),
});
export type StatusChange = z.output<typeof statusChangeSchema>;

export const bookingCalls = {
  list: defineCall({
    method: 'GET',
    path: '/consignments',
    summary:
      'List consignments, newest first; `q` is a number, a paper LR number or part of a party name',
    access: 'staff',
    staleOn: ['consignment', 'trip', 'invoice', 'party', 'branch'],
    query: bookingQuery,
    answer: pageOf(consignmentSchema),
  }),
  read: defineCall({
    method: 'GET',
    path: '/consignments/:id',
    summary: 'Read a consignment, with its packages and timeline',
    access: 'staff',
    staleOn: ['consignment:id', 'trip', 'invoice', 'party', 'branch', 'partner'],
    params: idParams,
    answer: consignmentDetailSchema,
  }),
  create: defineCall({
    method: 'POST',
    path: '/consignments',
    summary: 'Book a consignment',
    access: 'staff',
    body: newBookingSchema,
    answer: consignmentDetailSchema,
    status: 201,
  }),
  update: defineCall({
    method: 'PUT',
    path: '/consignments/:id',
    summary: 'Edit a consignment while it is booked',
    access: 'staff',
    params: idParams,
    body: bookingEditSchema,
    answer: consignmentDetailSchema,
  }),
  setEwayBill: defineCall({
    method: 'PUT',
    path: '/consignments/:id/eway-bill',
    summary: 'Set the e-way bill’s number and expiry, at any time before delivery',
    access: 'staff',
    params: idParams,
    body: editOf(ewayBillSchema),
    answer: consignmentDetailSchema,
  }),
  changeStatus: defineCall({
    method: 'POST',
    path: '/consignments/:id/status',
    summary: 'Cancel, hand to a partner, or mark arrived. A driver gets no prices back',
    access: 'member',
    params: idParams,
    body: statusChangeSchema,
    answer: z.union([
      consignmentDetailSchema,
      consignmentSchema.pick({ id: true, number: true, status: true }),
    ]),
  }),
};
