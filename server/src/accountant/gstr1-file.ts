import {
  gstr1Heading,
  gstr1Summaries,
  LISTINGS,
  type Listing,
  type ListingName,
  listingOf,
} from '@lorrybook/domain/accountant/gstr1-json';
import type { BookEntry } from '@lorrybook/domain/invoices/month-book';
import { MonthTotals } from '@lorrybook/domain/invoices/month-totals';
import type { Month } from '@lorrybook/domain/invoices/months';
import type { InTurn } from '../db/turns';
import { openMonth } from '../invoices/month-end';

/** An object's fields as JSON, without its braces. */
const fieldsOf = (fields: object): string => JSON.stringify(fields).slice(1, -1);

/** The inside of a section's array. Entries that are gathered together come one after another. */
async function* listed(
  { gathered, row }: Listing,
  pages: AsyncIterable<BookEntry[]>
): AsyncGenerator<string> {
  let last: BookEntry | undefined;
  const lead = (entry: BookEntry): string => {
    if (!gathered || last?.[gathered.by] === entry[gathered.by]) return last ? ',' : '';
    const { key, by, list } = gathered;
    return `${last ? ']},' : ''}{${fieldsOf({ [key]: entry[by] })},"${list}":[`;
  };
  for await (const page of pages) {
    let chunk = '';
    for (const entry of page) {
      chunk += lead(entry) + JSON.stringify(row(entry));
      last = entry;
    }
    yield chunk;
  }
  if (gathered) yield ']}';
}

/** One reading adds the month up and sorts its ids into sections. A second writes those documents. */
export async function* gstr1File(
  inTurn: InTurn,
  month: Month,
  gstin: string | undefined
): AsyncGenerator<string> {
  const book = await openMonth(inTurn, month, gstin);
  yield `{${fieldsOf(gstr1Heading(book.filerGstin, month))}`;
  const totals = new MonthTotals();
  const sections = new Map<ListingName, Map<unknown, string[]>>();
  for await (const page of book.pages()) {
    totals.add(page);
    for (const entry of page) {
      const name = listingOf(entry);
      if (!name) continue;
      const { gathered }: Listing = LISTINGS[name];
      const key = gathered && entry[gathered.by];
      const groups = sections.get(name) ?? new Map<unknown, string[]>();
      const ids = groups.get(key) ?? [];
      ids.push(entry.id);
      sections.set(name, groups.set(key, ids));
    }
  }
  for (const [name, groups] of sections) {
    yield `,"${name}":[`;
    yield* listed(LISTINGS[name], book.pages([...groups.values()].flat()));
    yield ']';
  }
  const summaries = fieldsOf(gstr1Summaries(totals));
  yield `${summaries && `,${summaries}`}}`;
}
