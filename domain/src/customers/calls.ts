import { z } from 'zod';
import { defineCall } from '../api/call';
import { dayField, idField, idParams, textField } from '../api/fields';
import { pageQuery } from '../api/paging';
import { podCalls } from '../pods/calls';

export const customerLinkCalls = {
  read: defineCall({
    method: 'GET',
    path: '/parties/:id/link',
    summary: "Read the address of a party's own page, if it has one",
    access: 'staff',
    staleOn: ['party:id'],
    params: idParams,
    answer: z.object({ url: z.string().nullable() }),
  }),
  make: defineCall({
    method: 'POST',
    path: '/parties/:id/link',
    summary: "Make a new address for a party's own page. It ends the old one",
    access: 'staff',
    params: idParams,
    answer: z.object({ url: z.string() }),
  }),
  end: defineCall({
    method: 'DELETE',
    path: '/parties/:id/link',
    summary: "End the link to a party's own page",
    access: 'staff',
    params: idParams,
    status: 204,
  }),
};

const linkParams = z.object({ link: z.string() });
const recordParams = linkParams.extend({ id: idField() });
const { cursor } = pageQuery.shape;

/** A form without scripts sends a date that was left blank as empty text. */
const formDay = z.union([dayField, z.literal('')]).optional();

const shipmentFilter = z.object({
  q: textField(100).optional(),
  bill: idField().optional().describe('Only the shipments on this invoice'),
});
export type ShipmentFilter = z.output<typeof shipmentFilter>;

const periodQuery = z.object({ from: formDay, to: formDay });

export const customerPageCalls = {
  shipments: defineCall({
    method: 'GET',
    path: '/c/:link',
    summary: "A party's own page: its shipments, newest first",
    access: 'public',
    params: linkParams,
    query: shipmentFilter.extend({ cursor }),
  }),
  shipmentsCsv: defineCall({
    method: 'GET',
    path: '/c/:link/shipments.csv',
    summary: "A party's shipments as CSV",
    access: 'public',
    params: linkParams,
    query: shipmentFilter,
  }),
  proof: defineCall({
    method: 'GET',
    path: '/c/:link/shipments/:id',
    summary: "The proof of delivery of one of a party's shipments, as a page",
    access: 'public',
    params: recordParams,
  }),
  proofFile: defineCall({
    method: 'GET',
    path: '/c/:link/pods/:id/:part',
    summary: "The PDF, photo or signature of one of a party's proofs of delivery",
    access: 'public',
    params: recordParams.extend({ part: podCalls.file.params.shape.part }),
  }),
  bills: defineCall({
    method: 'GET',
    path: '/c/:link/bills',
    summary: "A party's unpaid or paid bills, and how to pay",
    access: 'public',
    params: linkParams,
    query: z.object({ show: z.enum(['unpaid', 'all']).optional(), cursor }),
  }),
  invoice: defineCall({
    method: 'GET',
    path: '/c/:link/bills/:id',
    summary: "One of a party's invoices, or a note on it, as a page to print",
    access: 'public',
    params: recordParams,
    query: z.object({ note: idField().optional() }),
  }),
  statement: defineCall({
    method: 'GET',
    path: '/c/:link/statement',
    summary: "A party's statement, as a page",
    access: 'public',
    params: linkParams,
    query: periodQuery.extend({ cursor }),
  }),
  statementCsv: defineCall({
    method: 'GET',
    path: '/c/:link/statement.csv',
    summary: "A party's statement as CSV",
    access: 'public',
    params: linkParams,
    query: periodQuery,
  }),
};
