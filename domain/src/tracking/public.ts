import { z } from 'zod';
import { defineCall } from '../api/call';
import { idField, textField } from '../api/fields';
import { FLAGS, type Flag, STATUSES, type Status } from '../bookings/status';

/** What the goods' place adds to their status, where the status alone would mislead. */
const SITUATION_NEWS = {
  without_truck: 'It is waiting for a truck.',
  between_trucks: 'It has been unloaded on the way, and waits for its next truck.',
  taken_back:
    'It could not be delivered. It has been taken back, and waits to go out again.',
  out_again: 'It could not be delivered earlier, and is on the road again.',
  missing: 'It has been held up on the way. Ask the transporter for details.',
};
export type Situation = keyof typeof SITUATION_NEWS;

const shipmentSchema = z.object({
  id: z.string(),
  number: z.string(),
  transporter: z.string(),
  status: z.enum(STATUSES),
  flag: z.enum(FLAGS).nullable(),
  situation: z.enum(Object.keys(SITUATION_NEWS) as Situation[]).optional(),
  timeline: z.array(z.object({ status: z.enum(STATUSES), at: z.string() })),
  lastCity: z.string().nullable(),
  lastSeenAt: z.string().nullable(),
});
/** All that the public may know of a consignment. */
export type Shipment = z.infer<typeof shipmentSchema>;

const matchesSchema = z.object({
  matches: z.array(
    z.object({
      company: z.string(),
      name: z.string(),
      /** Only for a company whose name another match shares. Its lorry receipts print both. */
      address: z.string().optional(),
      gstin: z.string().optional(),
    })
  ),
});
export type Matches = z.infer<typeof matchesSchema>;

/** What tells a company from its namesake, if it has one. */
export function describeMatch({
  address,
  gstin,
}: Matches['matches'][number]): string | undefined {
  return gstin && `GSTIN ${gstin} · ${address}`;
}

/** A person must get a page, whatever has been added to their link. */
const pageQuery = z.object({ company: idField().optional().catch(undefined) });

export const publicCalls = {
  track: defineCall({
    method: 'GET',
    path: '/public/track/:number',
    summary: 'Track a consignment by its number or its id, without signing in',
    access: 'public',
    staleOn: [],
    params: z.object({ number: textField(100) }),
    query: z.object({ company: idField().optional() }),
    answer: z.union([shipmentSchema, matchesSchema]),
  }),
  page: defineCall({
    method: 'GET',
    path: '/t/:number',
    summary: 'The web page that a tracking link opens',
    access: 'public',
    params: z.object({ number: textField(100).catch('') }),
    query: pageQuery,
  }),
  searchPage: defineCall({
    method: 'GET',
    path: '/t',
    summary: 'The web page on which to type a consignment number',
    access: 'public',
    query: pageQuery.extend({ number: textField(1000).optional().catch(undefined) }),
  }),
};

const STATUS_NEWS: Record<Status, string> = {
  booked: 'The transporter has the booking.',
  assigned: 'A truck has been assigned to it.',
  in_transit: 'It is on its way.',
  handed_to_partner: 'A partner carrier is taking it on.',
  arrived: 'It has reached its destination and awaits delivery.',
  delivered: 'It has been handed to the receiver.',
  cancelled: 'This booking was cancelled.',
};

const FLAG_NEWS: Record<Flag, string> = {
  withdrawn: 'The goods were withdrawn. Ask the transporter for details.',
  returned:
    'The goods could not be delivered, and are to go back to the sender. Ask the transporter for details.',
};

/** One sentence for someone who does not know the trade's words. */
export function describeShipment({ status, flag, situation }: Shipment): string {
  if (flag) return FLAG_NEWS[flag];
  return situation ? SITUATION_NEWS[situation] : STATUS_NEWS[status];
}

/** Whether its place can still change, so that the age of that place matters. */
export function isUnderWay({ status, flag }: Pick<Shipment, 'status' | 'flag'>): boolean {
  return !flag && status !== 'delivered' && status !== 'cancelled';
}

const USUAL_STEPS: Status[] = [
  'booked',
  'assigned',
  'in_transit',
  'arrived',
  'delivered',
];

export function stepsAhead(shipment: Shipment): Status[] {
  if (!isUnderWay(shipment)) return [];
  if (shipment.status === 'handed_to_partner') return ['delivered'];
  if (shipment.status === 'arrived' && shipment.situation)
    return ['arrived', 'delivered'];
  return USUAL_STEPS.slice(USUAL_STEPS.indexOf(shipment.status) + 1);
}

export const NOT_FOUND_ADVICE =
  'Check the number on your lorry receipt. It looks like PUN-26-000123.';
export const NOT_SYNCED_ADVICE =
  'If this label was just printed, its booking is still on its way to us. This page will update by itself.';
export const WHICH_TRANSPORTER_ADVICE =
  'More than one uses this number. Its name and GSTIN are on your lorry receipt.';
