import { randomBytes } from 'node:crypto';
import type { Call } from '@lorrybook/domain/api/call';
import { writeCalls } from '@lorrybook/domain/api/writes';
import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { godownCalls } from '@lorrybook/domain/godown/calls';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { members } from '../db/schema/company';
import { driverLinks } from '../db/schema/driver-access';
import type { Services } from '../services';
import { hashSecret } from './secrets';
import type { Caller } from './sessions';

/** All that a hired driver's link may call. Within each he is a driver who has had one trip. */
const LINK_CALLS: Call[] = [
  meCalls.read,
  authCalls.signOut,
  tripCalls.list,
  tripCalls.read,
  tripCalls.start,
  tripCalls.arrive,
  tripCalls.attempt,
  tripCalls.unload,
  tripCalls.end,
  godownCalls.list,
  bookingCalls.changeStatus,
  trackingCalls.sendPings,
  writeCalls.arrived,
  trackingCalls.listPings,
  trackingCalls.checkIn,
  trackingCalls.searchTowns,
  journeyCalls.ofTrip,
  podCalls.create,
  podCalls.list,
  podCalls.pdf,
  podCalls.file,
];

export function linkMayCall({ method, path }: Pick<Call, 'method' | 'path'>): boolean {
  return LINK_CALLS.some((call) => call.method === method && call.path === path);
}

/** Only letters and digits, so that a chat app keeps the link whole. No session's token is as long. */
export const newLinkToken = (): string => `trip${randomBytes(24).toString('hex')}`;

export const isLinkToken = (token: string): boolean => /^trip[\da-f]{48}$/.test(token);

/** A link has no user or session of its own, so its member's id serves for both. */
export async function findLinkCaller(
  { database, now }: Services,
  token: string
): Promise<Caller | undefined> {
  const tokenHash = hashSecret(token);
  const [row] = await database.db
    .select({ member: members })
    .from(driverLinks)
    .innerJoin(
      members,
      and(eq(members.companyId, driverLinks.companyId), eq(members.id, driverLinks.id))
    )
    .where(
      and(
        eq(driverLinks.tokenHash, tokenHash),
        or(isNull(driverLinks.expiresAt), gt(driverLinks.expiresAt, now().toISOString()))
      )
    );
  if (!row) return undefined;
  const { id } = row.member;
  return { user: { id, email: null }, sessionId: id, tokenHash, member: row.member };
}

/** The driver's own device ends the link, once it has nothing more to send. */
export async function closeLink(services: Services, tokenHash: string): Promise<void> {
  const [link] = await services.database.db
    .delete(driverLinks)
    .where(eq(driverLinks.tokenHash, tokenHash))
    .returning();
  if (link) services.changes.publish(link.companyId, [{ topic: 'member', id: link.id }]);
}

export async function dropExpiredLinks({ database, now }: Services): Promise<void> {
  await database.db
    .delete(driverLinks)
    .where(lt(driverLinks.expiresAt, now().toISOString()));
}
