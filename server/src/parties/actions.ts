import { brokenRule } from '@lorrybook/domain/api/problem';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import type { NewParty, Party, PartyEdit } from '@lorrybook/domain/parties/calls';
import { eq } from 'drizzle-orm';
import { driverError } from '../db/faults';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';
import { readParty } from './queries';

/** A registered party's state is its GSTIN's. */
function withState<T extends PartyEdit>(party: T): T {
  return party.gstin ? { ...party, stateCode: gstinStateCode(party.gstin) } : party;
}

export async function addParties(
  work: Work,
  newParties: readonly NewParty[]
): Promise<void> {
  await work.tx.insert(parties).values(newParties.map(withState));
  for (const { id } of newParties) work.announce({ topic: 'party', id });
}

export async function updateParty(
  work: Work,
  id: string,
  changes: PartyEdit
): Promise<Party> {
  const { gstin } = await readParty(work, id);
  await work.tx
    .update(parties)
    .set(withState({ gstin, ...changes }))
    .where(eq(parties.id, id));
  work.announce({ topic: 'party', id });
  return readParty(work, id);
}

const STILL_REFERENCED = '23503';

export async function removeParty(work: Work, id: string): Promise<void> {
  const { name } = await readParty(work, id);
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
