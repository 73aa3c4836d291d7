import { found, invalidField } from '@lorrybook/domain/api/problem';
import type { InvoiceSeries } from '@lorrybook/domain/invoices/calls';
import {
  type DocumentKind,
  documentNumber,
  prefixOf,
  type Series,
} from '@lorrybook/domain/invoices/number';
import { type Day, financialYear, indianDay } from '@lorrybook/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { readIssuer } from '../company/issuers';
import { documentSeries } from '../db/schema/invoices';
import type { Work } from '../db/work';

export interface Numbered {
  number: string;
  sequence: number;
}

/** A GSTIN's documents of one kind, in the financial year of `day`. */
interface Run {
  branchGstin: string;
  kind: DocumentKind;
  day: Day;
}

/** The series stays locked until the commit, so its numbers have no gap or twin. */
async function reserve(
  { tx }: Work,
  { branchGstin, kind, day }: Run,
  count: number
): Promise<number> {
  const [series] = await tx
    .insert(documentSeries)
    .values({ branchGstin, kind, year: financialYear(day), lastSequence: count })
    .onConflictDoUpdate({
      target: [
        documentSeries.companyId,
        documentSeries.branchGstin,
        documentSeries.kind,
        documentSeries.year,
      ],
      set: { lastSequence: sql`${documentSeries.lastSequence} + ${count}` },
    })
    .returning();
  return found(series, 'Series').lastSequence;
}

/** Gives the series' last sequence. While it is held, no month of its year is filed or added to. */
export function lockSeries(work: Work, branchGstin: string, day: Day): Promise<number> {
  return reserve(work, { branchGstin, kind: 'invoice', day }, 0);
}

/** Takes the next `count` numbers, and gives a way to read each by its place among them. */
export async function takeNumbers(
  work: Work,
  run: Run & Series,
  count: number
): Promise<(index: number) => Numbered> {
  const first = (await reserve(work, run, count)) - count + 1;
  return (index) => ({
    sequence: first + index,
    number: documentNumber(
      prefixOf(run, run.kind),
      financialYear(run.day),
      first + index
    ),
  });
}

export async function readSeries(
  work: Work,
  gstin: string | undefined
): Promise<InvoiceSeries> {
  const { invoicePrefix, branchGstin } = await readIssuer(work, gstin);
  const year = financialYear(indianDay(work.now));
  const [series] = await work.tx
    .select()
    .from(documentSeries)
    .where(
      and(
        eq(documentSeries.branchGstin, branchGstin),
        eq(documentSeries.kind, 'invoice'),
        eq(documentSeries.year, year)
      )
    );
  const nextSequence = (series?.lastSequence ?? 0) + 1;
  return { nextSequence, nextNumber: documentNumber(invoicePrefix, year, nextSequence) };
}

export async function raiseSeries(
  work: Work,
  gstin: string | undefined,
  nextSequence: number
): Promise<InvoiceSeries> {
  const { branchGstin } = await readIssuer(work, gstin);
  const day = indianDay(work.now);
  const next = (await lockSeries(work, branchGstin, day)) + 1;
  if (nextSequence < next) {
    throw invalidField('nextSequence', `Enter ${next} or more: numbers only go upwards`);
  }
  await reserve(work, { branchGstin, kind: 'invoice', day }, nextSequence - next);
  return readSeries(work, gstin);
}
