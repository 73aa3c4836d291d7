import { randomUUID } from 'node:crypto';
import { brokenRule } from '@lorrybook/domain/api/problem';
import { DAY_MS } from '@lorrybook/domain/time';
import { LINK_GRACE_DAYS } from '@lorrybook/domain/trips/driver-link';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { newLinkToken } from '../auth/links';
import { hashSecret } from '../auth/secrets';
import { isOneOf } from '../db/matching';
import { members } from '../db/schema/company';
import { driverLinks } from '../db/schema/driver-access';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { assertOpen, lockTrip } from './access';
import { announceTrip } from './alerts';

const graceEnd = ({ now }: Work): string =>
  new Date(Date.parse(now) + LINK_GRACE_DAYS * DAY_MS).toISOString();

/** Steps, proofs and cash each name a member, so a hired driver gets one that never signs in. */
async function addLinkMember({ tx }: Work, trip: TripRow, name: string): Promise<string> {
  const id = randomUUID();
  await tx.insert(members).values({
    id,
    name,
    phone: trip.hiredDriverPhone,
    role: 'driver',
    active: false,
    linkTripId: trip.id,
  });
  await tx.update(trips).set({ linkMemberId: id }).where(eq(trips.id, trip.id));
  return id;
}

/** A new link is for the same member, so what waits on his phone goes with it. */
export async function makeLink(
  work: MemberWork,
  tripId: string
): Promise<{ url: string; token: string }> {
  const trip = await lockTrip(work, tripId);
  if (trip.hiredDriverName === null)
    throw brokenRule('not_hired', 'Only the driver of a hired truck gets a link.');
  assertOpen(trip);
  const id = trip.linkMemberId ?? (await addLinkMember(work, trip, trip.hiredDriverName));
  const token = newLinkToken();
  const fresh = { tokenHash: hashSecret(token), expiresAt: null };
  await work.tx
    .insert(driverLinks)
    .values({ id, ...fresh })
    .onConflictDoUpdate({ target: [driverLinks.companyId, driverLinks.id], set: fresh });
  work.announce({ topic: 'member', id });
  announceTrip(work, trip);
  return { token, url: `${work.services.publicUrl()}/app/drive/${token}` };
}

export async function hasLiveLink(work: MemberWork, tripId: string): Promise<boolean> {
  const { linkMemberId } = await lockTrip(work, tripId);
  if (!linkMemberId) return false;
  const isLive = or(isNull(driverLinks.expiresAt), gt(driverLinks.expiresAt, work.now));
  return (
    (await work.tx.$count(driverLinks, and(eq(driverLinks.id, linkMemberId), isLive))) > 0
  );
}

/** Those of the drivers who were replaced too. */
export async function revokeLinks(work: MemberWork, tripId: string): Promise<void> {
  const { linkMemberId, formerDriverIds } = await lockTrip(work, tripId);
  const ended = await work.tx
    .delete(driverLinks)
    .where(isOneOf(driverLinks.id, formerDriverIds.concat(linkMemberId ?? [])))
    .returning();
  for (const { id } of ended) work.announce({ topic: 'member', id });
}

/** Correcting only his name, or only his number, does not make him another man. */
function isSameMan(
  trip: TripRow,
  { hiredDriverName, hiredDriverPhone }: TripRow
): boolean {
  if (hiredDriverName === trip.hiredDriverName) return true;
  return (
    hiredDriverName !== null &&
    hiredDriverPhone !== null &&
    hiredDriverPhone === trip.hiredDriverPhone
  );
}

/** Starts a link's last days when its trip ends or goes to another. Gives what that changes in the trip. */
export async function keepLinkInStep(
  work: Work,
  trip: TripRow,
  next: TripRow
): Promise<Partial<TripRow>> {
  const id = trip.linkMemberId;
  if (!id) return {};
  const stays = isSameMan(trip, next);
  await work.tx
    .update(driverLinks)
    .set({
      expiresAt:
        stays && next.status !== 'completed'
          ? null
          : sql`coalesce(${driverLinks.expiresAt}, ${graceEnd(work)})`,
    })
    .where(eq(driverLinks.id, id));
  if (!stays)
    return { linkMemberId: null, formerDriverIds: [...next.formerDriverIds, id] };
  await work.tx
    .update(members)
    .set({ name: next.hiredDriverName ?? undefined, phone: next.hiredDriverPhone })
    .where(eq(members.id, id));
  return {};
}
