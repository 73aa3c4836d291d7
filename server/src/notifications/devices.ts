import { randomUUID } from 'node:crypto';
import type { Member } from '@lorrybook/domain/company/members';
import type { Device } from '@lorrybook/domain/notifications/calls';
import { eq, notExists } from 'drizzle-orm';
import type { Db } from '../db/database';
import { grants } from '../db/schema/auth';
import { deviceTokens } from '../db/schema/notifications';

/**
 * A session has one token, and a token one owner: whoever signed in on that device last.
 * The last owner may be of another company, so this runs outside any company's scope.
 */
export async function registerDevice(
  db: Db,
  { member, sessionId }: { member: Member; sessionId: string },
  device: Device
): Promise<void> {
  const row = {
    ...device,
    id: randomUUID(),
    companyId: member.companyId,
    memberId: member.id,
    sessionId,
  };
  await forgetDevice(db, sessionId);
  await db
    .insert(deviceTokens)
    .values(row)
    .onConflictDoUpdate({ target: deviceTokens.token, set: row });
}

export async function forgetDevice(db: Db, sessionId: string): Promise<void> {
  await db.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
}

/** For sessions that lapsed, and so never signed out. */
export async function dropAbandonedDevices(db: Db): Promise<void> {
  const itsSession = db
    .select()
    .from(grants)
    .where(eq(grants.sessionId, deviceTokens.sessionId));
  await db.delete(deviceTokens).where(notExists(itsSession));
}
