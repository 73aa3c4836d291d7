import { and, eq, gt, isNotNull, or, sql } from 'drizzle-orm';
import { FifoMap } from 'toad-cache';
import { batched } from '../db/batcher';
import { selectRows } from '../db/database';
import { grants, users } from '../db/schema/auth';
import { members } from '../db/schema/company';
import type { Services } from '../services';
import { findLinkCaller, isLinkToken } from './links';
import { hashSecret } from './secrets';
import { type Caller, tokenCutoff } from './sessions';

/** How many members' tokens one server remembers. */
const REMEMBERED = 30_000;

/** `stamp` changes whenever the member's row does. */
type Stamped = Caller & { stamp: string | null };

type CallerFinder = (tokenHash: string) => Promise<Caller | undefined>;

function callerQuery({ database }: Services) {
  return (
    database.db
      .select({
        tokenHash: grants.tokenHash,
        user: users,
        sessionId: grants.sessionId,
        member: members,
        stamp: sql<string | null>`${members}.xmin::text`,
      })
      .from(grants)
      .innerJoin(users, eq(users.id, grants.userId))
      .leftJoin(
        members,
        and(
          or(eq(members.userId, grants.userId), eq(members.codeUserId, grants.userId)),
          sql`${members.active}`
        )
      )
      .where(
        and(
          sql`${grants.tokenHash} = any(${sql.placeholder('hashes')}::text[])`,
          gt(grants.issuedAt, sql.placeholder('since')),
          // A code's user is nobody once he is not that company's driver.
          or(isNotNull(users.email), isNotNull(members.id))
        )
      )
      // With no name, the SQL is built once here and still planned for the tables as they are.
      .prepare('')
  );
}

/** Those whose token still holds and whose member is unchanged. It costs far less than reading them. */
async function stillValid(services: Services, callers: Stamped[]): Promise<Stamped[]> {
  if (callers.length === 0) return [];
  const claims = callers.map(({ tokenHash, member, stamp }, place) => ({
    place,
    hash: tokenHash,
    company: member?.companyId,
    member: member?.id,
    stamp,
  }));
  const [row] = await selectRows<{ places: number[] | null }>(
    services.database.db,
    sql`select lapsed_callers(${JSON.stringify(claims)}::text::json, ${tokenCutoff(services)}) as places`
  );
  const lapsed = new Set(row?.places);
  return callers.filter((_, place) => !lapsed.has(place));
}

/** Serves concurrent calls together: it confirms the callers that it remembers, and reads the rest. */
function callerFinder(services: Services): CallerFinder {
  const query = callerQuery(services);
  const remembered = new FifoMap<Stamped>(REMEMBERED);
  return batched({
    lanes: 2,
    capacity: 500,
    async run(all: string[]) {
      const known = await stillValid(
        services,
        all.flatMap((hash) => remembered.get(hash) ?? [])
      );
      const callers = new Map(known.map((caller) => [caller.tokenHash, caller]));
      const hashes = all.filter((hash) => !callers.has(hash));
      if (hashes.length > 0) {
        for (const hash of hashes) remembered.delete(hash);
        for (const caller of await query.execute({
          hashes,
          since: tokenCutoff(services),
        })) {
          callers.set(caller.tokenHash, caller);
          if (caller.member) remembered.set(caller.tokenHash, caller);
        }
      }
      return all.map((hash) => callers.get(hash));
    },
  });
}

const finders = new WeakMap<Services, CallerFinder>();

/** Checked afresh on every call, so a sign-out or a deactivation takes effect at once. */
export function findCaller(
  services: Services,
  token: string
): Promise<Caller | undefined> {
  if (isLinkToken(token)) return findLinkCaller(services, token);
  const find = finders.get(services) ?? callerFinder(services);
  finders.set(services, find);
  return find(hashSecret(token));
}
