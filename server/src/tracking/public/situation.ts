import type { Situation } from '@lorrybook/domain/tracking/public';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { HAS_PACKAGES_LEFT } from '../../bookings/missing';
import { CURRENT_PLACE, CURRENT_TOWN } from '../../bookings/place';
import { consignments } from '../../db/schema/bookings';
import { legs } from '../../db/schema/deliveries';

const { id, status, tripId, loadedAt, destCity } = consignments;

const isOutAgain = sql`exists (select from ${legs} where ${and(eq(legs.consignmentId, id), eq(legs.tripId, tripId), legs.outAgain)})`;

/** For a query of consignments. Null where the status says it all. */
export const SITUATION: SQL<Situation | null> = sql`case
  when ${status} = 'assigned' and ${tripId} is null then 'without_truck'
  when ${status} not in ('in_transit', 'arrived') then null
  when not ${HAS_PACKAGES_LEFT} then 'missing'
  when ${loadedAt} is not null then case when ${isOutAgain} then 'out_again' end
  when ${status} = 'in_transit' then 'between_trucks'
  when lower(${CURRENT_TOWN}) <> lower(${destCity}) and (${CURRENT_PLACE.atBranchId} = ${consignments.destBranchId}) is not true then 'taken_back' end`;
