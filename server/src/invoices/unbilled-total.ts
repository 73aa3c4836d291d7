import { found } from '@lorrybook/domain/api/problem';
import type {
  UnbilledFilter,
  UnbilledTotal,
} from '@lorrybook/domain/invoices/billing-calls';
import { MOST_NAMED } from '@lorrybook/domain/words';
import {
  and,
  count,
  countDistinct,
  eq,
  exists,
  isNull,
  type SQL,
  type SQLWrapper,
  sql,
} from 'drizzle-orm';
import { consignments } from '../db/schema/bookings';
import { invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';
import {
  COUNT_OF_UNPRICED,
  IS_BILLABLE,
  isUnbilled,
  isWithin,
  SUM_OF_SUBTOTALS,
} from './unbilled-filters';

type Part<Prefix extends string> = Pick<
  UnbilledTotal,
  Extract<keyof UnbilledTotal, `${Prefix}${string}`>
>;

const sumWhere = (value: SQLWrapper, where: SQL = sql`true`): SQL<number> =>
  sql`coalesce(sum(${value}) filter (where ${where}), 0)`.mapWith(Number);

const firstFew = <T>(value: SQLWrapper, order: SQLWrapper): SQL<T[]> =>
  sql`coalesce(to_jsonb((array_agg(${value} order by ${order}))[1:${MOST_NAMED}]), '[]')`;

async function countArrived(
  { tx }: Work,
  filter: UnbilledFilter
): Promise<Part<'arrived'>> {
  const [arrived] = await tx
    .select({
      arrivedCount: count(),
      arrivedPaise: SUM_OF_SUBTOTALS,
      arrivedNumbers: firstFew<string>(consignments.number, consignments.ordinal),
    })
    .from(consignments)
    .where(
      and(
        sql`status = 'arrived' and not billed`,
        isNull(consignments.flag),
        isWithin(filter)
      )
    );
  return found(arrived, 'Total');
}

async function countSavedDrafts(
  { tx }: Work,
  filter: UnbilledFilter
): Promise<Part<'draft'>> {
  const lines = tx
    .select({ id: consignments.id })
    .from(consignments)
    .where(and(eq(consignments.invoiceId, invoices.id), isWithin(filter)));
  const [drafts] = await tx
    .select({
      draftCount: count(),
      draftPaise: sumWhere(invoices.subtotalPaise),
      drafts: firstFew<UnbilledTotal['drafts'][number]>(
        sql`jsonb_build_object('id', ${invoices.id}, 'partyName', ${invoices.partyName})`,
        invoices.ordinal
      ),
    })
    .from(invoices)
    .where(
      and(eq(invoices.status, 'draft'), eq(invoices.automatic, false), exists(lines))
    );
  return found(drafts, 'Total');
}

export async function countUnbilled(
  work: Work,
  filter: UnbilledFilter
): Promise<UnbilledTotal> {
  const { tx } = work;
  const alike = tx
    .select({
      payerId: consignments.payingPartyId,
      isBillable: IS_BILLABLE.as('is_billable'),
      lines: count().as('lines'),
      unpriced: COUNT_OF_UNPRICED.as('unpriced'),
      paise: SUM_OF_SUBTOTALS.as('paise'),
    })
    .from(consignments)
    .where(isUnbilled(filter))
    .groupBy(consignments.payingPartyId, sql`is_billable`)
    .as('alike');
  const { payerId, lines, unpriced, paise } = alike;
  const isBillable = sql`${alike.isBillable}`;
  const [total] = await tx
    .select({
      payerCount: countDistinct(payerId),
      consignmentCount: sumWhere(lines),
      subtotalPaise: sumWhere(paise),
      billablePayerCount: sumWhere(sql`1`, isBillable),
      billableCount: sumWhere(lines, isBillable),
      billablePaise: sumWhere(paise, isBillable),
      unpricedCount: sumWhere(unpriced),
    })
    .from(alike);
  return {
    ...found(total, 'Total'),
    ...(await countArrived(work, filter)),
    ...(await countSavedDrafts(work, filter)),
  };
}
