import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import { tidyPlate } from '@lorrybook/domain/india/plate';
import { readTripNumber } from '@lorrybook/domain/trips/number';
import { eq, or, type SQL, sql } from 'drizzle-orm';
import { isAmong } from '../db/matching';
import { consignments, paperKeyOf } from '../db/schema/bookings';
import { members } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { trips } from '../db/schema/trips';
import { searchRecords } from '../db/search';
import type { Work } from '../db/work';

/** Trips that had an LR: by its number, its last digits, or its number in the earlier books. */
function carried({ tx }: Work, text: string): SQL {
  const number = readConsignmentNumber(text);
  const named = tx
    .select({ id: consignments.id })
    .from(consignments)
    .where(
      or(
        number ? eq(consignments.number, number) : undefined,
        /^\d{1,9}$/.test(text) ? eq(consignments.sequence, Number(text)) : undefined,
        eq(consignments.paperKey, paperKeyOf(sql`${text}`))
      )
    );
  return isAmong(
    trips.id,
    tx.select({ id: legs.tripId }).from(legs).where(isAmong(legs.consignmentId, named))
  );
}

export async function tripMatches(work: Work, text: string): Promise<SQL | undefined> {
  const number = readTripNumber(text);
  if (number) return eq(trips.number, number);
  const isTrip = await searchRecords(work, trips.id, [
    [trips.vehicleNo, tidyPlate(text)],
    [trips.hiredDriverName, text],
    [trips.towns, text],
  ]);
  const isDriver = await searchRecords(work, members.id, [[members.name, text]]);
  return or(isTrip(trips.id), isDriver(trips.driverMemberId), carried(work, text));
}
