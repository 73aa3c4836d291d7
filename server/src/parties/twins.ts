import { formatPhone } from '@lorrybook/domain/india/phone';
import { addressOf } from '@lorrybook/domain/parties/address';
import type { NewParty, Party, PartyToAdd } from '@lorrybook/domain/parties/calls';
import {
  inOneCity,
  isSameParty,
  lookalikes,
  type Traits,
} from '@lorrybook/domain/parties/likeness';
import { desc, eq, or, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { parties, partyAliases, plainNameOf } from '../db/schema/parties';
import type { Work } from '../db/work';
import { addParties, withState } from './actions';

const MOST_ALIKE = 20;

/** The saved parties that share a name, a phone or a GSTIN with this one. */
export async function alikeParties({ tx }: Work, typed: Traits): Promise<Party[]> {
  const tests = [
    typed.phone && eq(parties.phone, typed.phone),
    typed.gstin && eq(parties.gstin, typed.gstin),
    typed.name && eq(parties.plainName, plainNameOf(sql`${typed.name}`)),
  ].flatMap((test) => test || []);
  if (tests.length === 0) return [];
  const rows = await tx
    .select()
    .from(parties)
    .where(or(...tests))
    .orderBy(...tests.map((test) => desc(sql`(${test}) is true`)), parties.id)
    .limit(MOST_ALIKE);
  return lookalikes(typed, rows);
}

/** The saved party keeps what it has, and takes from its twin only what it lacks. */
async function standFor(work: Work, saved: Party, twin: NewParty): Promise<void> {
  const { tx } = work;
  await tx
    .update(parties)
    .set({
      phone: saved.phone || twin.phone,
      gstin: saved.gstin ?? twin.gstin,
      kind: saved.kind ?? twin.kind,
      ...(!saved.city && { city: twin.city, stateCode: withState(twin).stateCode }),
      ...(inOneCity(twin, saved) && { address: saved.address || twin.address }),
    })
    .where(eq(parties.id, saved.id));
  await tx.insert(partyAliases).values({
    id: twin.id,
    partyId: saved.id,
    typedAs: [twin.name, formatPhone(twin.phone), addressOf(twin)].join(', '),
  });
  work.announce({ topic: 'party', id: saved.id });
}

/** Adds a party, unless it asks to be matched and is surely one that is saved. */
export async function addOrMatchParty(
  work: Work,
  { unlessSaved, ...party }: PartyToAdd
): Promise<void> {
  if (unlessSaved) {
    // Two counters may come back online with the same customer.
    await work.tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${`parties ${work.companyId}`}))`
    );
    const saved = (await alikeParties(work, party)).find(
      (other) => !unlessSaved.except.includes(other.id) && isSameParty(party, other)
    );
    if (saved) return standFor(work, saved, party);
  }
  await addParties(work, [party]);
}

type Alias = typeof partyAliases.$inferSelect;

function aliasesAmong({ tx }: Work, ids: readonly string[]): Promise<Alias[]> {
  return tx.select().from(partyAliases).where(isOneOf(partyAliases.id, ids));
}

export async function savedPartyId(work: Work, id: string): Promise<string> {
  return (await aliasesAmong(work, [id]))[0]?.partyId ?? id;
}

interface NamesParties {
  consignorId: string;
  consigneeId: string;
  payerId?: string | null | undefined;
}

/** A queued booking names its parties by the ids that its device made up for them. */
export async function withSavedParties<Booking extends NamesParties>(
  work: Work,
  booking: Booking
): Promise<{ booking: Booking; aliases: Alias[] }> {
  const { consignorId, consigneeId, payerId } = booking;
  const aliases = await aliasesAmong(work, [
    consignorId,
    consigneeId,
    payerId ?? consignorId,
  ]);
  const saved = (id: string): string =>
    aliases.find((alias) => alias.id === id)?.partyId ?? id;
  return {
    aliases,
    booking: {
      ...booking,
      consignorId: saved(consignorId),
      consigneeId: saved(consigneeId),
      ...(payerId && { payerId: saved(payerId) }),
    },
  };
}
