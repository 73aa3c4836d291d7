import { nameKey } from '../bookings/route';
import type { Party } from './calls';

/** What two ways of writing a firm's name differ in, in lower case. The database uses both patterns too. */
export const NAME_NOISE = '^m/s|[ .,&()/’\\u0027-]';
export const LEGAL_FORM = '(pvt|private)?(ltd|limited)$';

/** `M/s R.K. Traders Pvt. Ltd.` and `RK Traders` share one. */
export function plainName(name: string): string {
  return name
    .toLowerCase()
    .replace(new RegExp(NAME_NOISE, 'g'), '')
    .replace(new RegExp(LEGAL_FORM), '');
}

export type Traits = Pick<Party, 'name' | 'phone'> & {
  gstin?: string | null | undefined;
};
export type Likeness = 'GSTIN' | 'phone' | 'name';

/** What a typed party shares with a saved one. Two GSTINs are two parties, whatever else they share. */
export function likenesses(typed: Traits, saved: Traits): Likeness[] {
  if (typed.gstin && saved.gstin && typed.gstin !== saved.gstin) return [];
  const pairs = [
    ['name', plainName(typed.name), plainName(saved.name)],
    ['phone', typed.phone, saved.phone],
    ['GSTIN', typed.gstin, saved.gstin],
  ] as const;
  return pairs.flatMap(([likeness, one, other]) =>
    one && one === other ? likeness : []
  );
}

/** The saved parties that a typed one may be, the most alike first. */
export function lookalikes<Saved extends Traits>(
  typed: Traits,
  saved: readonly Saved[]
): Saved[] {
  const score = (party: Saved): number => likenesses(typed, party).length;
  return saved.filter(score).sort((one, other) => score(other) - score(one));
}

type Placed = Traits & Pick<Party, 'city'>;

/** An imported party may have no city. */
export function inOneCity(typed: Placed, saved: Placed): boolean {
  return !saved.city || nameKey(saved.city) === nameKey(typed.city);
}

/**
 * Whether they are one party beyond doubt, for when nobody can be asked. One owner's firms share
 * a phone, one firm's depots share a GSTIN, and strangers share a name.
 */
export function isSameParty(typed: Placed, saved: Placed): boolean {
  const shared = likenesses(typed, saved);
  if (shared.includes('phone')) {
    const [one, other] = [plainName(typed.name), plainName(saved.name)];
    return shared.length > 1 || one.startsWith(other) || other.startsWith(one);
  }
  return (
    inOneCity(typed, saved) &&
    (shared.includes('GSTIN') || (shared.includes('name') && !saved.phone))
  );
}
