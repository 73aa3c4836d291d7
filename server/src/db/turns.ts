import type { Member } from '@lorrybook/domain/company/members';
import { chunksOf } from '@lorrybook/domain/lists';
import type { Services } from '../services';
import { asMember, type Work } from './work';

/** Runs one step of a long reading in the company's turn, in a transaction of its own. */
export type InTurn = <T>(step: (work: Work) => Promise<T>) => Promise<T>;

export const turnsOf =
  (services: Services, member: Member): InTurn =>
  (step) =>
    services.heavy.run('rows', member.companyId, () => asMember(services, member, step));

/** Other calls wait while a page is read and written, so it is small. */
const PAGE_ROWS = 250;

/** Reads the records that `ids` name a page at a time, and gives them in that order. */
export async function* pagesById<T extends { id: string }>(
  inTurn: InTurn,
  ids: readonly string[],
  read: (work: Work, ids: string[]) => Promise<T[]>
): AsyncGenerator<T[]> {
  for (const page of chunksOf(ids, PAGE_ROWS)) {
    const rows = await inTurn((work) => read(work, page));
    const byId = new Map(rows.map((row) => [row.id, row]));
    yield page.flatMap((id) => byId.get(id) ?? []);
  }
}
