import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import {
  dayField,
  idField,
  idParams,
  instantField,
  requiredText,
  textField,
} from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import {
  bookingEditSchema,
  CONSIGNMENT_TYPES,
  ewayBillSchema,
  newBookingSchema,
} from './input';
import { listTotalsSchema } from './list-totals';
import { consignmentDetailSchema, consignmentSchema } from './record';
import { MAX_REFERENCE_LENGTH } from './references';
import { STATUSES } from './status';
import { FREIGHT_TERMS } from './terms';

const bookingQuery = searchQuery.extend({
  /** Like `q`, but it looks at no party's name or phone. */
  reference: requiredText('a number or a mark', MAX_REFERENCE_LENGTH).optional(),
  type: z.enum(CONSIGNMENT_TYPES).optional(),
  freightTerms: z.enum(FREIGHT_TERMS).optional(),
  /** The first and last day of booking. */
  from: dayField.optional(),
  to: dayField.optional(),
  status: z.enum(STATUSES).optional(),
  /** Bookings from this branch or to it. */
  branchId: idField().optional(),
  /** Goods that lie at this branch now. */
  atBranchId: idField().optional(),
  /** What this trip carries now, or has delivered. */
  tripId: idField().optional(),
  /** Bookings with this consignor or consignee. */
  partyId: idField().optional(),
  /** Only undelivered goods that are on no trip, with no partner, and not flagged. */
  needsTrip: z.enum(['true']).optional(),
});
export type BookingQuery = z.output<typeof bookingQuery>;

const bookingFilterQuery = bookingQuery.omit({ cursor: true, limit: true });
export type BookingFilterQuery = z.output<typeof bookingFilterQuery>;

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
      'List consignments, newest first; `q` is a number or its end, a paper LR, party’s invoice, private mark or e-way bill, or part of a party’s name or phone',
    access: 'staff',
    staleOn: ['consignment', 'trip', 'invoice', 'party', 'branch'],
    query: bookingQuery,
    answer: pageOf(consignmentSchema),
  }),
  totals: defineCall({
    method: 'GET',
    path: '/consignments/totals',
    summary: 'Add up what the list gives for the same filters, by freight terms',
    access: 'staff',
    staleOn: ['consignment'],
    query: bookingFilterQuery,
    answer: listTotalsSchema,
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
