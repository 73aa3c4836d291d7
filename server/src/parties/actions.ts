import { applyEdit } from '@lorrybook/domain/api/edits';
import { brokenRule } from '@lorrybook/domain/api/problem';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import type {
  NewParty,
  Party,
  PartyEdit,
  PartyKind,
} from '@lorrybook/domain/parties/calls';
import { and, eq, isNull } from 'drizzle-orm';
import { driverError } from '../db/faults';
import { lockRow } from '../db/lock-row';
import { parties, partyAliases } from '../db/schema/parties';
import type { Work } from '../db/work';
import { stateOfCity } from '../towns/state-of-city';
import { readParty } from './queries';

/** An address that names no state is in its city's. A GSTIN only tells namesakes apart. */
export function withState<T extends Pick<NewParty, 'city' | 'stateCode' | 'gstin'>>(
  party: T
): T {
  const { city, stateCode, gstin } = party;
  const likely = gstin && gstinStateCode(gstin);
  return { ...party, stateCode: stateCode ?? stateOfCity(city, likely) ?? null };
}

export async function addParties(
  work: Work,
  newParties: readonly NewParty[]
): Promise<void> {
  await work.tx
    .insert(parties)
    .values(
      newParties.map(({ kind = 'business', ...party }) => withState({ ...party, kind }))
    );
  for (const { id } of newParties) work.announce({ topic: 'party', id });
}

export async function updateParty(
  work: Work,
  id: string,
  edit: PartyEdit
): Promise<Party> {
  const stored = await lockRow(work, parties, id, 'Party');
  const changes = applyEdit(stored, edit);
  const hasMoved = (changes.city ?? stored.city) !== stored.city;
  const { stateCode } = withState({
    ...stored,
    ...(hasMoved && { stateCode: null }),
    ...changes,
  });
  await work.tx
    .update(parties)
    .set({ ...changes, stateCode })
    .where(eq(parties.id, id));
  work.announce({ topic: 'party', id });
  return readParty(work, id);
}

/** Keeps what the counter was told, unless a colleague has said it meanwhile. */
export async function learnKind(work: Work, id: string, kind: PartyKind): Promise<void> {
  await work.tx
    .update(parties)
    .set({ kind })
    .where(and(eq(parties.id, id), isNull(parties.kind)));
  work.announce({ topic: 'party', id });
}

const STILL_REFERENCED = '23503';

export async function removeParty(work: Work, id: string): Promise<void> {
  const { name } = await readParty(work, id);
  await work.tx.delete(partyAliases).where(eq(partyAliases.partyId, id));
  try {
    await work.tx.delete(parties).where(eq(parties.id, id));
  } catch (error) {
    if (driverError(error).code !== STILL_REFERENCED) throw error;
    throw brokenRule(
      'party_in_use',
      `${name} has consignments or accounts, so it cannot be deleted.`
    );
  }
  work.announce({ topic: 'party', id });
}
