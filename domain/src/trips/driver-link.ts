import { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams } from '../api/fields';

/** How long a link outlasts its driver's trip, so that a phone with no signal can hand its work in. */
export const LINK_GRACE_DAYS = 7;

const ofTrip = {
  path: '/trips/:id/driver-link',
  access: 'staff',
  params: idParams,
} as const;
const stateSchema = z.object({ isLive: z.boolean() });

export const driverLinkCalls = {
  read: defineCall({
    ...ofTrip,
    method: 'GET',
    summary: 'Whether the trip’s hired driver has a link that works',
    staleOn: ['trip:id', 'member'],
    answer: stateSchema,
  }),
  create: defineCall({
    ...ofTrip,
    method: 'POST',
    summary:
      'Make a link for the hired driver. Its token makes a driver’s calls on this trip alone, and ends his earlier link',
    answer: z.object({ url: z.string(), token: z.string() }),
  }),
  revoke: defineCall({
    ...ofTrip,
    method: 'DELETE',
    summary: 'End the trip’s links at once',
    answer: stateSchema,
  }),
};
