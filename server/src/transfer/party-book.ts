import { setImmediate as nextTurn } from 'node:timers/promises';
import { nameKey } from '@lorrybook/domain/bookings/route';
import type { Member } from '@lorrybook/domain/company/members';
import { LONG_NUMBER } from '@lorrybook/domain/csv/cells';
import { type CsvRow, tidyCell } from '@lorrybook/domain/csv/row';
import { tidyGstin } from '@lorrybook/domain/india/gstin';
import { formatPhone, tidyPhone } from '@lorrybook/domain/india/phone';
import type { NewParty } from '@lorrybook/domain/parties/calls';
import { gt } from 'drizzle-orm';
import { parties } from '../db/schema/parties';
import { asMember, type Work } from '../db/work';
import type { Services } from '../services';
import { importedId } from './importer';

/** A party as a row names it. Its id is the one that it gets if it turns out to be new. */
export type NamedParty = Pick<NewParty, 'id' | 'name' | 'phone' | 'gstin'>;
type ListedParty = NamedParty & { city: string };

/** A stored name is tidied as a cell is. A phone's keyboard curls an apostrophe. */
export const partyKey = (name: string): string =>
  nameKey(tidyCell(name)).replaceAll('’', "'");

const NO_GSTIN = /^(?:URP|URD|UNREGISTERED|0)?$/;
const PAGE_ROWS = 2000;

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

function partiesAfter({ tx }: Work, last?: ListedParty): Promise<ListedParty[]> {
  const { id, name, phone, gstin, city } = parties;
  return tx
    .select({ id, name, phone, gstin, city })
    .from(parties)
    .where(last && gt(id, last.id))
    .orderBy(id)
    .limit(PAGE_ROWS);
}

/** The parties that a file may mean: those stored, and those that its earlier rows add. */
export class PartyBook {
  private readonly byName = new Map<string, ListedParty[]>();
  private readonly storedIds = new Set<string>();

  static async open(services: Services, member: Member): Promise<PartyBook> {
    const book = new PartyBook();
    let page: ListedParty[] = [];
    do {
      await nextTurn();
      page = await asMember(services, member, (work) => partiesAfter(work, page.at(-1)));
      for (const party of page) {
        book.add(party);
        book.storedIds.add(party.id);
      }
    } while (page.length === PAGE_ROWS);
    return book;
  }

  add(party: ListedParty): void {
    const key = partyKey(party.name);
    const namesakes = this.byName.get(key) ?? [];
    namesakes.push(party);
    this.byName.set(key, namesakes);
  }

  /** Those of its name that no GSTIN tells apart from it. */
  private namesakes({ name, gstin }: NamedParty): ListedParty[] {
    return (this.byName.get(partyKey(name)) ?? []).filter(
      (party) => !gstin || !party.gstin || party.gstin === gstin
    );
  }

  /** By name and GSTIN, or else by name and phone. The closest likeness that any has decides. */
  matches(named: NamedParty): { id: string }[] {
    const namesakes = this.namesakes(named);
    const byGstin = namesakes.filter(({ gstin }) => gstin && gstin === named.gstin);
    const byPhone = (among: ListedParty[]): ListedParty[] =>
      among.filter(({ phone }) => phone && phone === named.phone);
    const closestFirst = [
      byPhone(byGstin),
      byGstin,
      byPhone(namesakes),
      namesakes.filter(({ phone }) => !phone || !named.phone),
      // One that was imported before and has been edited since.
      this.storedIds.has(named.id) ? [named] : [],
    ];
    return closestFirst.find((found) => found.length > 0) ?? [];
  }

  /**
   * For a party that has no match. A stored one of its name and city is surely the same with
   * another phone, which is a fault. Any other of its name is a likeness, and is described.
   */
  likenessOf<Key extends string>(
    party: ListedParty,
    row: CsvRow<Key>,
    phoneColumn: Key
  ): string | undefined {
    const namesakes = this.namesakes(party);
    const same = namesakes.find(
      ({ id, city }) =>
        this.storedIds.has(id) &&
        (!city || !party.city || nameKey(city) === nameKey(party.city))
    );
    if (same) {
      return row.refuse(
        phoneColumn,
        `${same.name} is already here with the phone ${formatPhone(same.phone)}. Use that, or another name if this is another party`
      );
    }
    const [other] = namesakes;
    const details = other && [formatPhone(other.phone), other.city].filter(Boolean);
    return details && `There is another ${other.name}: ${details.join(', ')}`;
  }
}
