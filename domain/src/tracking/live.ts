import { z } from 'zod';
import type { Change } from '../api/changes';
import { idField } from '../api/fields';
import type { TripPosition } from './position';

export const LIVE_PATH = '/live';
export const HEARTBEAT_MS = 25_000;
export const MAX_WATCHED_TRIPS = 200;

export const CLOSE_CODES = {
  badMessage: 4400,
  /** The token was refused, or the member's access changed. Renew it and connect again. */
  signInAgain: 4401,
  notFound: 4404,
  tooSlow: 4408,
  tooMany: 4429,
  /** Updates may have been missed. Connect again and catch up. */
  catchUp: 1012,
} as const;

/** The first message is `signIn` or `follow`. Until then a connection is told nothing. */
export const viewerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('signIn'), token: z.string().max(200) }),
  z.object({ type: z.literal('follow'), consignmentId: idField() }),
  z.object({
    type: z.literal('watch'),
    tripIds: z.array(idField()).max(MAX_WATCHED_TRIPS),
  }),
]);
export type ViewerMessage = z.infer<typeof viewerMessageSchema>;

export type LiveMessage =
  | { type: 'ready' }
  | { type: 'beat' }
  // For a member:
  | { type: 'changes'; changes: Change[] }
  | { type: 'position'; position: TripPosition }
  // For the public:
  | { type: 'changed' }
  | { type: 'seen'; lastCity: string | null; lastSeenAt: string };
