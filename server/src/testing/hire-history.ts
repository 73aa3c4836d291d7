import { hireCalls } from '@lorrybook/domain/hire/calls';
import { HIRE_ITEM_KINDS } from '@lorrybook/domain/hire/kinds';
import { addHireItem } from './hire';
import { type ACTIONS, attempt, choose, type History } from './ledger-history';
import { HIRED, planTrip } from './trips';

async function someHire(
  { books }: History,
  pick: number
): Promise<{ id: string } | undefined> {
  const { items } = await books.admin.send(hireCalls.open, { query: {} });
  const hire = choose(items, pick);
  return hire && { id: hire.tripId };
}

/** Steps of a random history. Its owners are its customers too. */
export const HIRE_MOVES = {
  async hireTruck(history, { pick, other, paise }) {
    const { admin, firm } = history.books;
    const params =
      (other % 2 === 0 && (await someHire(history, other))) ||
      (await planTrip(firm, [await firm.book()], HIRED));
    const body = { ownerId: choose(history.parties, pick).id, hirePaise: paise };
    return attempt(admin.fetch(hireCalls.set, { params, body }));
  },
  async addToHire(history, { pick, other, paise }) {
    const trip = await someHire(history, pick);
    if (!trip) return null;
    return addHireItem(history.books.admin, trip, choose(HIRE_ITEM_KINDS, other), paise, {
      method: pick % 3 ? 'cash' : 'bank',
      ...(pick % 2 === 0 && { branchId: history.suratId }),
    });
  },
  async reverseOnHire(history, { pick, other }) {
    const { admin } = history.books;
    const trip = await someHire(history, pick);
    if (!trip) return null;
    const { hireLines } = await admin.send(hireCalls.account, { params: trip });
    const params = choose(hireLines, other);
    return attempt(admin.fetch(hireCalls.reverse, { params, body: { reason: 'Wrong' } }));
  },
} satisfies Record<string, (typeof ACTIONS)['pay']>;
