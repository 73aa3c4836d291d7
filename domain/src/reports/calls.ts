import { z } from 'zod';
import { defineCall } from '../api/call';
import { dayField, idField } from '../api/fields';
import { FLAGS, STATUSES } from '../bookings/status';

const figuresSchema = z.object({
  /** Bookings made, each counted once more under its status today, or else under its flag. */
  bookingCount: z.int(),
  byStatus: z.record(z.enum(STATUSES), z.int()),
  flagged: z.record(z.enum(FLAGS), z.int()),
  /** Deliveries made, whenever they were booked. */
  deliveryCount: z.int(),
  onTimeCount: z.int(),
  /** With tax, and without drafts or void invoices. */
  invoicedPaise: z.int(),
  creditedPaise: z.int(),
  /** Money alone, so neither TDS nor credit notes. */
  collectedPaise: z.int(),
  tdsPaise: z.int(),
});
export type Figures = z.infer<typeof figuresSchema>;

const reportSchema = figuresSchema.extend({
  from: z.string(),
  to: z.string(),
  /** Null with no deliveries. */
  onTimePct: z.number().nullable(),
  /** Loads still undelivered today whose expected date has passed, and is not after `to`. */
  overdueCount: z.int(),
  /** In order. A day on which nothing happened is left out. */
  days: z.array(figuresSchema.extend({ day: z.string() })),
});
export type Report = z.infer<typeof reportSchema>;

export const reportQuery = z
  .object({ from: dayField, to: dayField, branchId: idField().optional() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  });
export type ReportQuery = z.output<typeof reportQuery>;

export const reportCalls = {
  read: defineCall({
    method: 'GET',
    path: '/reports',
    summary:
      'Read bookings, deliveries and money for a range of Indian days, both included',
    access: 'staff',
    staleOn: ['consignment', 'trip', 'invoice'],
    query: reportQuery,
    answer: reportSchema,
  }),
};
