import { nameKey } from '@lorrybook/domain/bookings/route';
import { LONG_NUMBER } from '@lorrybook/domain/csv/cells';
import type { CsvRow } from '@lorrybook/domain/csv/row';
import { tidyGstin } from '@lorrybook/domain/india/gstin';
import { tidyPhone } from '@lorrybook/domain/india/phone';
import type { NewParty } from '@lorrybook/domain/parties/calls';
import { sql } from 'drizzle-orm';
import { isAmong } from '../db/matching';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';
import { importedId } from './importer';

/** A party as a row names it. Its id is the one that it gets if it turns out to be new. */
export type NamedParty = Pick<NewParty, 'id' | 'name' | 'phone' | 'gstin'>;

/** A phone's keyboard curls an apostrophe, and a computer's does not. */
export const partyKey = (name: string): string => nameKey(name).replaceAll('’', "'");
const spellingsOf = (name: string): string[] => [
  name,
  ...["'", '’'].map((mark) => name.replace(/['’]/g, mark)),
];

const NO_GSTIN = /^(?:URP|URD|UNREGISTERED|0)?$/;

export function readNamedParty<Key extends string>(
  work: Work,
  row: CsvRow<Key>,
  columns: Record<'name' | 'phone' | 'gstin', Key>
): NamedParty {
  const name = row.text(columns.name);
  const phone = tidyPhone(row.read(columns.phone, LONG_NUMBER) ?? '');
  const typed = tidyGstin(row.text(columns.gstin));
  const gstin = NO_GSTIN.test(typed) ? null : typed;
  return { id: importedId(work, partyKey(name), gstin ?? phone), name, phone, gstin };
}

/** The parties that a file may mean: those stored, and those that its earlier rows add. */
export class PartyBook {
  private readonly byName = new Map<string, NamedParty[]>();

  async lookUp({ tx }: Work, names: readonly string[]): Promise<void> {
    const unseen = [...new Set(names)].filter((name) => !this.byName.has(partyKey(name)));
    if (unseen.length === 0) return;
    const { id, name, phone, gstin, sortName } = parties;
    const lowered = sql`(select lower(value) from jsonb_array_elements_text(${JSON.stringify(unseen.flatMap(spellingsOf))}::text::jsonb))`;
    const stored = await tx
      .select({ id, name, phone, gstin })
      .from(parties)
      .where(isAmong(sortName, lowered));
    for (const each of unseen) this.byName.set(partyKey(each), []);
    for (const party of stored) this.add(party);
  }

  add(party: NamedParty): void {
    this.byName.get(partyKey(party.name))?.push(party);
  }

  /** Namesakes are told apart by GSTIN where both have one, and otherwise by phone. */
  matches({ name, phone, gstin }: NamedParty): NamedParty[] {
    const namesakes = this.byName.get(partyKey(name)) ?? [];
    const byGstin = namesakes.filter((party) => gstin && party.gstin === gstin);
    if (byGstin.length > 0) return byGstin.slice(0, 1);
    return namesakes.filter(
      (party) => !(gstin && party.gstin) && (!phone || party.phone === phone)
    );
  }
}
