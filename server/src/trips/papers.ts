import { tripNumber } from '@lorrybook/domain/trips/number';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { eq, sql } from 'drizzle-orm';
import { challans, tripSeries, unloadings } from '../db/schema/godown';
import type { Work } from '../db/work';

/** The series stays locked until the commit, so its numbers have no gap or twin. */
export async function takeTripNumber({ tx }: Work): Promise<string> {
  const [{ lastSequence }] = (await tx
    .insert(tripSeries)
    .values({ lastSequence: 1 })
    .onConflictDoUpdate({
      target: tripSeries.companyId,
      set: { lastSequence: sql`${tripSeries.lastSequence} + 1` },
    })
    .returning({ lastSequence: tripSeries.lastSequence })) as [{ lastSequence: number }];
  return tripNumber(lastSequence);
}

type Papers = Pick<TripDetail, 'challan' | 'unloadings'>;

export const NO_PAPERS: Papers = { challan: null, unloadings: [] };

export async function readPapers({ tx }: Work, tripId: string): Promise<Papers> {
  const [kept] = await tx.select().from(challans).where(eq(challans.id, tripId));
  return {
    challan: kept?.content ?? null,
    unloadings: await tx
      .select()
      .from(unloadings)
      .where(eq(unloadings.tripId, tripId))
      .orderBy(unloadings.ordinal),
  };
}
