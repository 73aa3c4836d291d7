import { DAY_MS } from '@lorrybook/domain/time';
import { and, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';
import { tripAlerts } from '../db/schema/trips';
import type { Services } from '../services';

const IS_UNPAID = sql`(
  not exists (select from invoices where company_id = goods.company_id
    and id = goods.invoice_id and status = 'paid')
  and (trip_alerts.coded ->> 'chargedPaise')::bigint - 100 >= (
    select coalesce(sum(amount_paise + tds_paise), 0) from ledger_entries entry
    where company_id = goods.company_id and consignment_id = goods.id
      and kind in ('payment', 'write_off') and not exists (
        select from ledger_entries where company_id = entry.company_id and reverses_id = entry.id)))`;

const HAS_NOT_MOVED_ON = sql`(
  goods.status <> 'delivered' and goods.flag is null and trip_alerts.trip_id = (
    select trip_id from legs
    where company_id = goods.company_id and consignment_id = goods.id
      and outcome is distinct from 'removed'
    order by ordinal desc limit 1))`;

/** Read from the goods themselves, so that no way of dealing with them has to clear an alert. */
const GOODS_WAIT = sql`exists (
  select from consignments goods
  where goods.company_id = trip_alerts.company_id and goods.id = any(trip_alerts.consignment_ids)
    and case trip_alerts.coded ->> 'code' when 'unpaid' then ${IS_UNPAID} else ${HAS_NOT_MOVED_ON} end)`;

export const ALERT_IS_OPEN = sql<boolean>`(trip_alerts.cleared_by is null
  and (trip_alerts.consignment_ids is null or ${GOODS_WAIT}))`;

/** Closes old alerts whose goods were dealt with, so that lists need not look at them again. */
export async function retireAlerts({ database, now }: Services): Promise<void> {
  const weekAgo = new Date(now().getTime() - 7 * DAY_MS).toISOString();
  const { clearedBy, consignmentIds, at } = tripAlerts;
  await database.db
    .update(tripAlerts)
    .set({ clearedBy: '' })
    .where(
      and(isNull(clearedBy), isNotNull(consignmentIds), lt(at, weekAgo), not(GOODS_WAIT))
    );
}
