import { found, invalidField } from '@lorrybook/domain/api/problem';
import type { InvoiceSeries } from '@lorrybook/domain/invoices/calls';
import { creditNotePrefix, documentNumber } from '@lorrybook/domain/invoices/number';
import { financialYear, indianDay } from '@lorrybook/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { documentSeries } from '../db/schema/invoices';
import type { Work } from '../db/work';

type Kind = (typeof documentSeries.$inferSelect)['kind'];

interface Numbered {
  number: string;
  sequence: number;
}

const yearOf = ({ now }: Work): number => financialYear(indianDay(now));

/** The series stays locked until the commit, so its numbers have no gap or twin. */
async function reserve(work: Work, kind: Kind, count: number): Promise<number> {
  const [series] = await work.tx
    .insert(documentSeries)
    .values({ kind, year: yearOf(work), lastSequence: count })
    .onConflictDoUpdate({
      target: [documentSeries.companyId, documentSeries.kind, documentSeries.year],
      set: { lastSequence: sql`${documentSeries.lastSequence} + ${count}` },
    })
    .returning();
  return found(series, 'Series').lastSequence;
}

/** Takes the next `count` numbers, and gives a way to read each by its place among them. */
export async function takeNumbers(
  work: Work,
  kind: Kind,
  count: number
): Promise<(index: number) => Numbered> {
  const { invoicePrefix } = await readCompany(work);
  const prefix = kind === 'invoice' ? invoicePrefix : creditNotePrefix(invoicePrefix);
  const year = yearOf(work);
  const first = (await reserve(work, kind, count)) - count + 1;
  return (index) => ({
    sequence: first + index,
    number: documentNumber(prefix, year, first + index),
  });
}

export async function readSeries(work: Work): Promise<InvoiceSeries> {
  const { invoicePrefix } = await readCompany(work);
  const year = yearOf(work);
  const [series] = await work.tx
    .select()
    .from(documentSeries)
    .where(and(eq(documentSeries.kind, 'invoice'), eq(documentSeries.year, year)));
  const nextSequence = (series?.lastSequence ?? 0) + 1;
  return { nextSequence, nextNumber: documentNumber(invoicePrefix, year, nextSequence) };
}

export async function raiseSeries(
  work: Work,
  nextSequence: number
): Promise<InvoiceSeries> {
  const next = (await reserve(work, 'invoice', 0)) + 1;
  if (nextSequence < next) {
    throw invalidField('nextSequence', `Enter ${next} or more: numbers only go upwards`);
  }
  await reserve(work, 'invoice', nextSequence - next);
  return readSeries(work);
}
