import { z } from 'zod';
import { defineCall } from '../api/call';

const BOX_OUTCOMES = ['stored', 'duplicate', 'no_trip', 'unusable'] as const;
export type BoxOutcome = (typeof BOX_OUTCOMES)[number];

const report = {
  path: '/tracker',
  access: 'public',
  answer: z.object({ outcome: z.enum(BOX_OUTCOMES) }),
} as const;

export const boxCalls = {
  reportByQuery: defineCall({
    ...report,
    method: 'GET',
    summary:
      'A GPS box’s fix as an OsmAnd query: `id`, `lat`, `lon`, `timestamp`, `accuracy`',
    staleOn: [],
  }),
  report: defineCall({
    ...report,
    method: 'POST',
    summary:
      'A GPS box’s fix as an OsmAnd query or form, or as the JSON of Traccar’s client or server',
  }),
};
