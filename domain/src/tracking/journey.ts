import { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { HOUR_MS } from '../time';
import { lastLocationSchema, tripPositionSchema } from './position';

/** A truck that has stood this long goes near the top of the board. */
export const LONG_STOP_MS = HOUR_MS;
/** A trip that is updated by hand is not silent until this long has passed. */
export const MANUAL_SILENCE_MS = 12 * HOUR_MS;

const progressSchema = z.object({
  destination: z.string(),
  /** From 0 to 1. */
  share: z.number(),
  kmLeft: z.int(),
});
export type Progress = z.infer<typeof progressSchema>;

const journeySchema = z.object({
  /** The trip whose moves it follows now. Null before it leaves and after it ends. */
  tripId: z.string().nullable(),
  /** Fixes of that trip from before this are not its own. */
  since: z.string().nullable(),
  location: lastLocationSchema.extend({ stillSince: z.string().nullable() }).nullable(),
  /** Newest first. */
  towns: z.array(z.object({ city: z.string(), at: z.string(), byHand: z.boolean() })),
  /** An estimate, given while it is under way to a town in the list. */
  progress: progressSchema.nullable(),
});
export type Journey = z.infer<typeof journeySchema>;

/** In the order in which the board lists them. A trip is under the first that applies. */
export const CONCERNS = ['silent', 'stopped', 'late', 'none'] as const;
export type Concern = (typeof CONCERNS)[number];

export const CONCERN_LABELS: Record<Concern, string> = {
  silent: 'Silent',
  stopped: 'Stopped',
  late: 'Late',
  none: 'On the way',
};

const boardTripSchema = z.object({
  id: z.string(),
  vehicleNo: z.string(),
  driverName: z.string(),
  driverPhone: z.string().nullable(),
  startedAt: z.string(),
  concern: z.enum(CONCERNS),
  /** The earliest expected date of the goods aboard. */
  expectedDate: z.string().nullable(),
  destCities: z.array(z.string()),
  position: tripPositionSchema.nullable(),
  progress: progressSchema.nullable(),
});
export type BoardTrip = z.infer<typeof boardTripSchema>;

const boardQuery = pageQuery.extend({ concern: z.enum(CONCERNS).optional() });
export type BoardQuery = z.output<typeof boardQuery>;

export const journeyCalls = {
  ofTrip: defineCall({
    method: 'GET',
    path: '/trips/:id/journey',
    summary: 'Where a trip is, the towns that it has passed, and how far it has to go',
    access: 'member',
    staleOn: ['trip:id', 'consignment'],
    params: idParams,
    answer: journeySchema,
  }),
  ofConsignment: defineCall({
    method: 'GET',
    path: '/consignments/:id/journey',
    summary: 'The same for a consignment, across every trip that has carried it',
    access: 'staff',
    staleOn: ['consignment:id', 'trip'],
    params: idParams,
    answer: journeySchema,
  }),
  board: defineCall({
    method: 'GET',
    path: '/board',
    summary: 'List running trips: the silent, the long-stopped and the late first',
    access: 'staff',
    staleOn: ['trip', 'consignment', 'member'],
    query: boardQuery,
    answer: pageOf(boardTripSchema),
  }),
  boardCounts: defineCall({
    method: 'GET',
    path: '/board/counts',
    summary: 'Count running trips under each concern',
    access: 'staff',
    staleOn: ['trip', 'consignment'],
    answer: z.record(z.enum(CONCERNS), z.int()),
  }),
};
