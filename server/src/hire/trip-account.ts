import { applyEdit } from '@lorrybook/domain/api/edits';
import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import type {
  HireLine,
  HireTerms,
  NewHireItem,
  TripAccount,
} from '@lorrybook/domain/hire/calls';
import { isPaidOut } from '@lorrybook/domain/hire/kinds';
import { stands } from '@lorrybook/domain/hire/wording';
import { sumOf } from '@lorrybook/domain/lists';
import { eq, sql } from 'drizzle-orm';
import { readBranch } from '../company/branches';
import { entries } from '../db/schema/ledger';
import type { MemberWork, Work } from '../db/work';
import { atCounter } from '../ledger/holders';
import { hireEntry } from '../ledger/kinds/hire';
import { post } from '../ledger/post';
import { reverse } from '../ledger/reverse';
import { readParty } from '../parties/queries';
import { lockTrip, readTripRow } from '../trips/access';
import { countPods, readHireLines } from './lines';
import { readTripResult } from './results';

function linesOfTrip(work: Work, tripId: string): Promise<HireLine[]> {
  return readHireLines(work, sql`e.trip_id = ${tripId}`);
}

const isTheHire = (line: HireLine): boolean => line.kind === 'hire' && stands(line);

export async function readTripAccount(work: Work, tripId: string): Promise<TripAccount> {
  await readTripRow(work, tripId);
  const hireLines = await linesOfTrip(work, tripId);
  const agreed = hireLines.find(isTheHire);
  const hire = agreed && {
    ...(await countPods(work, tripId)),
    owner: await readParty(work, agreed.ownerId),
    hirePaise: agreed.owedPaise,
    balancePaise: sumOf(hireLines, (line) => line.owedPaise),
  };
  return { ...(await readTripResult(work, tripId)), hire: hire ?? null, hireLines };
}

/** The trip's lock guards its hire. Entries stand only beside a hire, and are all of its owner. */
async function lockHire(
  work: MemberWork,
  tripId: string
): Promise<{ agreed: HireLine | undefined; hasItems: boolean }> {
  await lockTrip(work, tripId);
  work.announce({ topic: 'trip', id: tripId });
  const standing = (await linesOfTrip(work, tripId)).filter(stands);
  return { agreed: standing.find(isTheHire), hasItems: !standing.every(isTheHire) };
}

const undo = (work: Work, id: string, note: string): Promise<void> =>
  reverse(work, eq(entries.id, id), { kind: 'reversal', note });

export async function setHire(
  work: MemberWork,
  tripId: string,
  terms: HireTerms
): Promise<void> {
  const { agreed, hasItems } = await lockHire(work, tripId);
  const { ownerId, hirePaise } = agreed
    ? applyEdit({ ownerId: agreed.ownerId, hirePaise: agreed.owedPaise }, terms)
    : terms;
  await readParty(work, ownerId);
  if (agreed) {
    const isSameOwner = agreed.ownerId === ownerId;
    if (isSameOwner && agreed.owedPaise === hirePaise) return;
    if (!isSameOwner && hasItems) {
      throw invalidField(
        'ownerId',
        'This hire has other entries. An admin must reverse them before its owner changes'
      );
    }
    await undo(work, agreed.id, isSameOwner ? 'Hire changed' : 'Owner changed');
  }
  await post(work, [
    hireEntry({ kind: 'hire', tripId, partyId: ownerId, amountPaise: hirePaise }),
  ]);
}

export async function addHireItem(
  work: MemberWork,
  tripId: string,
  { method, branchId, ...item }: NewHireItem
): Promise<void> {
  const { agreed } = await lockHire(work, tripId);
  if (branchId) await readBranch(work, branchId);
  if (!agreed) throw brokenRule('no_hire', 'Enter this trip’s owner and hire first.');
  const paid = isPaidOut(item.kind) && {
    method,
    ...(branchId ? { branchId } : await atCounter(work)),
  };
  await post(work, [hireEntry({ ...item, ...paid, tripId, partyId: agreed.ownerId })]);
}

/** Gives the entry's trip. Asked again, it leaves the first reversal as it is. */
export async function reverseHireEntry(
  work: MemberWork,
  id: string,
  reason: string
): Promise<string> {
  const [line] = await readHireLines(work, sql`e.id = ${id} and e.reverses_id is null`);
  const { tripId } = found(line, 'Entry');
  const { agreed, hasItems } = await lockHire(work, tripId);
  if (agreed?.id === line?.id && hasItems) {
    throw brokenRule(
      'hire_has_entries',
      'Reverse this hire’s other entries first, or change its amount.'
    );
  }
  await undo(work, id, reason);
  return tripId;
}
