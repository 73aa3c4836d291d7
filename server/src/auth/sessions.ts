import { randomUUID } from 'node:crypto';
import { Refusal } from '@lorrybook/domain/api/problem';
import type { Tokens } from '@lorrybook/domain/auth/calls';
import type { Member } from '@lorrybook/domain/company/members';
import { faultText } from '@lorrybook/domain/language/translate';
import { idsOf } from '@lorrybook/domain/lists';
import { DAY_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { and, eq, exists, gt, isNotNull, lt, or, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { grants, users } from '../db/schema/auth';
import { members } from '../db/schema/company';
import type { Services } from '../services';
import { hashSecret, newSecret } from './secrets';

export const TOKEN_LIFE_MS = 15 * MINUTE_MS;
const REFRESH_LIFE_MS = 90 * DAY_MS;
/** Each use after the first is a reply that was lost. */
const MAX_REFRESH_USES = 50;

export interface User {
  id: string;
  /** Null for a driver who came by a code or a link. */
  email: string | null;
}

export interface Caller {
  user: User;
  sessionId: string;
  tokenHash: string;
  member: Member | null;
}

export const signedOut = (): Refusal =>
  new Refusal(401, 'unauthenticated', faultText('Sign in to go on.'));

const ago = ({ now }: Services, ms: number): string =>
  new Date(now().getTime() - ms).toISOString();

/** A token holds only if it was issued after this. */
export const tokenCutoff = (services: Services): string => ago(services, TOKEN_LIFE_MS);

async function issue(
  db: Db,
  now: Date,
  grant: { userId: string; sessionId: string; generation: number }
): Promise<Tokens> {
  const tokens = { token: newSecret(), refreshToken: newSecret() };
  await db.insert(grants).values({
    ...grant,
    tokenHash: hashSecret(tokens.token),
    refreshHash: hashSecret(tokens.refreshToken),
    issuedAt: now.toISOString(),
  });
  return tokens;
}

export async function findOrAddUser(db: Db, email: string): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user as User;
}

export function openSession(
  { database, now }: Services,
  userId: string
): Promise<Tokens> {
  return issue(database.db, now(), { userId, sessionId: randomUUID(), generation: 0 });
}

/** Changes to one session go one at a time, so that a sign-out misses nothing that is being added. */
function changeSession<T>(
  { database }: Services,
  sessionId: string,
  change: (tx: Db) => Promise<T>
): Promise<T> {
  return database.transaction(async (tx) => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${`session ${sessionId}`}))`
    );
    return change(tx);
  });
}

/** Adds something to a session, unless that has ended meanwhile. */
export function whileSignedIn<T>(
  services: Services,
  { sessionId, tokenHash }: Pick<Caller, 'sessionId' | 'tokenHash'>,
  add: (tx: Db) => Promise<T>
): Promise<T> {
  return changeSession(services, sessionId, async (tx) => {
    if (!(await tx.$count(grants, eq(grants.tokenHash, tokenHash)))) throw signedOut();
    return add(tx);
  });
}

export async function findGrant(
  services: Services,
  refreshToken: string
): Promise<typeof grants.$inferSelect | undefined> {
  const { db } = services.database;
  const asDriver = db.select().from(members).where(eq(members.codeUserId, users.id));
  const [row] = await db
    .select({ grant: grants })
    .from(grants)
    .innerJoin(users, eq(users.id, grants.userId))
    .where(
      and(
        or(isNotNull(users.email), exists(asDriver)),
        eq(grants.refreshHash, hashSecret(refreshToken)),
        gt(grants.issuedAt, ago(services, REFRESH_LIFE_MS))
      )
    );
  return row?.grant;
}

/**
 * A refresh token dies when its successor is used, not before. So a reply lost on the road,
 * or two tabs that refresh at once, sign nobody out.
 */
export async function refreshSession(
  services: Services,
  refreshToken: string
): Promise<Tokens> {
  const used = await findGrant(services, refreshToken);
  if (!used) throw signedOut();
  const { userId, sessionId } = used;
  const generation = used.generation + 1;
  const ofSession = eq(grants.sessionId, sessionId);
  return whileSignedIn(services, used, async (tx) => {
    const uses = await tx.$count(
      grants,
      and(ofSession, eq(grants.generation, generation))
    );
    if (uses >= MAX_REFRESH_USES) throw signedOut();
    await tx.delete(grants).where(and(ofSession, lt(grants.generation, used.generation)));
    return issue(tx, services.now(), { userId, sessionId, generation });
  });
}

export async function closeSession(services: Services, sessionId: string): Promise<void> {
  await changeSession(services, sessionId, (tx) =>
    tx.delete(grants).where(eq(grants.sessionId, sessionId))
  );
  services.changes.send({ kind: 'signOut', sessionId });
}

export async function sessionsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: grants.sessionId })
    .from(grants)
    .where(eq(grants.userId, userId));
  return idsOf(rows);
}

export async function dropExpiredSessions(services: Services): Promise<void> {
  await services.database.db
    .delete(grants)
    .where(lt(grants.issuedAt, ago(services, REFRESH_LIFE_MS)));
}
