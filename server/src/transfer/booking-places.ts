import type { BookingFields } from '@lorrybook/domain/bookings/input';
import { nameKey } from '@lorrybook/domain/bookings/route';
import type { Branch } from '@lorrybook/domain/company/branches';
import { townNamed } from '../towns/towns';
import type { BookingRow, StatedBooking } from './booking-row';

export interface BranchBook {
  all: Branch[];
  /** For a row that names none. */
  home: Branch;
}

export type Places = { origin: Branch } & Pick<
  BookingFields,
  'pickupCity' | 'pickupStateCode' | 'destBranchId'
>;

/** The branches with this code or, failing that, this name or, failing that, this city. */
function branchesCalled({ all }: BranchBook, text: string): Branch[] {
  const wanted = nameKey(text);
  for (const field of ['code', 'name', 'city'] as const) {
    const matches = all.filter((branch) => branch[field].toLowerCase() === wanted);
    if (matches.length > 0) return matches;
  }
  return [];
}

function namedBranch(
  row: BookingRow,
  column: 'branch' | 'destBranch',
  book: BranchBook
): Branch | undefined {
  if (!row.peek(column)) return;
  const [branch, another] = branchesCalled(book, row.peek(column));
  if (!branch)
    return row.refuse(column, 'No branch has this code or name. Add it in Settings');
  if (another) return row.refuse(column, `Write the branch's code, like ${branch.code}`);
  return branch;
}

export function resolvePlaces(
  row: BookingRow,
  { pickupCity, pickupStateCode }: StatedBooking,
  book: BranchBook
): Places {
  const city = pickupCity ?? '';
  const [local, another] = branchesCalled(book, city);
  const origin =
    namedBranch(row, 'branch', book) ?? (local && !another ? local : book.home);
  const destBranchId = namedBranch(row, 'destBranch', book)?.id;
  if (!city || [origin.city, origin.code].map(nameKey).includes(nameKey(city))) {
    return { origin, destBranchId, pickupCity: null, pickupStateCode };
  }
  // The pickup's state can decide the tax, so a town elsewhere must not pass as local.
  const town = pickupStateCode
    ? null
    : (townNamed(city, origin.stateCode) ?? townNamed(city));
  return {
    origin,
    destBranchId,
    pickupCity,
    pickupStateCode: pickupStateCode ?? town?.stateCode,
  };
}
