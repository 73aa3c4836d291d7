import { Refusal } from '@lorrybook/domain/api/problem';
import { DOCUMENT_KINDS, prefixOf, type Series } from '@lorrybook/domain/invoices/number';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { branches, companies } from '../db/schema/company';
import { documentSeries, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';

// Whoever changes a GSTIN or a prefix holds the company's row, so that two cannot take the same.

function taken(code: string, path: string, message: string): Refusal {
  return new Refusal(409, code, `${message}.`, { errors: [{ path, message }] });
}

const prefixesOf = (series: Series): string[] =>
  DOCUMENT_KINDS.map((kind) => prefixOf(series, kind));

/** Refuses a prefix that could give a number which another GSTIN gives, or has given. */
export async function assertPrefixFree({ tx }: Work, series: Series): Promise<void> {
  const own = prefixesOf(series);
  const all = await tx
    .select({ branchGstin: sql<string>`''`, invoicePrefix: companies.invoicePrefix })
    .from(companies)
    .unionAll(
      tx
        .select({
          branchGstin: sql<string>`${branches.gstin}`,
          invoicePrefix: sql<string>`${branches.invoicePrefix}`,
        })
        .from(branches)
        .where(isNotNull(branches.gstin))
    );
  const earlier = await tx
    .selectDistinct({
      branchGstin: invoices.branchGstin,
      invoicePrefix: sql<string>`split_part(${invoices.number}, '/', 1)`,
    })
    .from(invoices)
    .where(and(isNotNull(invoices.number), ne(invoices.branchGstin, series.branchGstin)));
  const others = [...all, ...earlier].filter(
    (each) => each.branchGstin !== series.branchGstin
  );
  if (!others.flatMap(prefixesOf).some((prefix) => own.includes(prefix))) return;
  throw taken(
    'prefix_taken',
    'invoicePrefix',
    `${series.invoicePrefix} clashes with the numbers of another of your GSTINs`
  );
}

/** Refuses, as the company's own, a GSTIN that is or was a branch's. */
export async function assertNoBranchHas({ tx }: Work, gstin: string): Promise<void> {
  const uses =
    (await tx.$count(branches, eq(branches.gstin, gstin))) +
    (await tx.$count(documentSeries, eq(documentSeries.branchGstin, gstin)));
  if (uses > 0) throw taken('gstin_taken', 'gstin', 'A branch invoices under this GSTIN');
}
