import { draftChallan } from '@lorrybook/domain/trips/challan';
import { challans } from '../db/schema/godown';
import type { MemberWork } from '../db/work';
import { readLadenTrip } from '../trips/queries';

/** For a trip that has just left, so that its challan reprints as it was. */
export async function keepChallan(work: MemberWork, id: string): Promise<void> {
  const content = draftChallan(await readLadenTrip(work, id));
  await work.tx.insert(challans).values({ id, content });
}
