import { type NewParty, newPartySchema } from '@lorrybook/domain/parties/calls';
import type { BookingColumn } from '@lorrybook/domain/transfer/booking-columns';
import type { Work } from '../db/work';
import type { BookingRow } from './booking-row';
import { type NamedParty, type PartyBook, readNamedParty } from './party-book';

type Role = 'consignor' | 'consignee' | 'payer';

export type RowParties = Record<Role, NamedParty>;

function columnsOf(role: Role): Record<'name' | 'phone' | 'gstin', BookingColumn> {
  return { name: role, phone: `${role}Phone`, gstin: `${role}Gstin` };
}

export function readRowParties(work: Work, row: BookingRow): RowParties {
  const read = (role: Role): NamedParty => readNamedParty(work, row, columnsOf(role));
  return {
    consignor: read('consignor'),
    consignee: read('consignee'),
    payer: read('payer'),
  };
}

/** Finds each of a row's parties. One that is not here is added, if the row gives its phone. */
export function resolveParties(
  row: BookingRow,
  named: RowParties,
  cities: Record<Role, string>,
  book: PartyBook
): { ids: Record<`${Role}Id`, string | null>; added: NewParty[]; likeness?: string } {
  const added = new Map<string, NewParty>();
  let likeness: string | undefined;

  function resolve(role: Role): string | undefined {
    const party = named[role];
    if (!party.name) return row.refuse(role, `Enter the ${role}`);
    const [match, another] = book.matches(party);
    if (another && !party.phone && !party.gstin) {
      return row.refuse(role, `Several parties have this name. Give the ${role}'s phone`);
    }
    if (match) return match.id;
    if (!party.phone) {
      return row.refuse(
        role,
        `No such party. Import parties first, or give the ${role}'s phone to add it`
      );
    }
    const columns: Record<string, BookingColumn> = {
      ...columnsOf(role),
      city: role === 'consignee' ? 'destCity' : 'pickupCity',
    };
    const record = { ...party, address: '', city: cities[role], kind: null };
    likeness = book.likenessOf(record, row, `${role}Phone`) ?? likeness;
    const checked = row.check(newPartySchema, record, (field) => columns[field]);
    if (checked && !added.has(checked.id)) added.set(checked.id, checked);
    return checked?.id;
  }

  // A party at fault keeps its own id, so that the booking's other faults still show.
  const idOf = (role: Role): string => resolve(role) ?? named[role].id;
  const ids = {
    consignorId: idOf('consignor'),
    consigneeId: idOf('consignee'),
    payerId: named.payer.name ? idOf('payer') : null,
  };
  return { ids, added: [...added.values()], likeness };
}
