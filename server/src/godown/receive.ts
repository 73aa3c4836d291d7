import { randomUUID } from 'node:crypto';
import {
  type Counted,
  type Counts,
  describeDifference,
  excessOf,
  shortOf,
  type TallyLine,
  tallyLines,
} from '@lorrybook/domain/godown/tally';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import { canTravel } from '@lorrybook/domain/trips/load';
import { missingCounts } from '../bookings/missing';
import { liesIn, placeGoods } from '../bookings/place';
import type { ConsignmentRow } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import { shortages, unloadings } from '../db/schema/godown';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { takeOff } from '../goods/legs';
import { addTowns, legsOf } from '../goods/routing';
import { receiveAt, type Spot, seeAt, turnUpAt } from '../goods/spots';
import { addEvents } from '../timeline/events';
import { sayWhere } from '../tracking/check-in';
import { alertStaff } from '../trips/alerts';
import { absorbExcess } from './shortages';

interface Receipt {
  id: string;
  trip: TripRow;
  spot: Spot;
  at: string;
  reason: string;
  tally: readonly Counted[];
}

/** None of it came. It was last seen where it was loaded, and lies in no godown. */
async function loseWhole(
  work: MemberWork,
  { trip, spot, at }: Receipt,
  rows: readonly ConsignmentRow[]
): Promise<void> {
  const note = {
    code: 'not_on_truck',
    vehicleNo: trip.vehicleNo,
    place: spot.name,
  } as const;
  const starts = await work.tx
    .select({ id: legs.consignmentId, city: legs.fromCity })
    .from(legs)
    .where(legsOf(trip, rows));
  await takeOff(work, rows, { at, note });
  await placeGoods(
    work,
    starts,
    ({ city }) => ({ kind: 'town', city: city ?? spot.town.city }),
    at
  );
}

/**
 * Packages that were not on the challan rejoin their consignment if that is here too. A whole
 * consignment that was recorded in some godown, or as lost, is here now. Any other is only noted.
 */
async function takeStray(
  work: MemberWork,
  { spot, at }: Receipt,
  goods: ConsignmentRow,
  { receivedCount }: TallyLine,
  missingCount: number
): Promise<void> {
  if (!canTravel(goods) || goods.tripId !== null) return;
  const present = goods.packageCount - missingCount;
  const isHere = await liesIn(work, goods.id, spot.place);
  if (!isHere && receivedCount < present) return;
  const surplus = isHere ? receivedCount : receivedCount - present;
  await absorbExcess(work, goods, surplus, { note: spot.name, at });
  if (!isHere) await turnUpAt(work, goods, spot, at);
}

async function recordDifferences(
  work: MemberWork,
  { trip, spot, at }: Receipt,
  differing: readonly (TallyLine & { goods: ConsignmentRow })[]
): Promise<void> {
  const { name: place } = spot;
  const branchId = spot.place.kind === 'branch' ? spot.place.branchId : null;
  const countsOf = ({ expectedCount, receivedCount, damagedCount }: Counts): Counts => ({
    expectedCount,
    receivedCount,
    damagedCount,
  });
  for (const [counts, alike] of groupBy(differing, (line) =>
    JSON.stringify(countsOf(line))
  )) {
    const note = {
      code: 'tallied',
      vehicleNo: trip.vehicleNo,
      place,
      ...JSON.parse(counts),
    };
    await addEvents(
      work,
      'note',
      alike.map(({ goods }) => goods),
      { note, at }
    );
  }
  const losses = differing
    .map((line) => ({
      ...{ id: randomUUID(), consignmentId: line.consignmentId, tripId: trip.id },
      ...{ branchId, placeName: place, at },
      ...{ shortCount: shortOf(line), damagedCount: line.damagedCount },
    }))
    .filter(({ shortCount, damagedCount }) => shortCount + damagedCount > 0);
  if (losses.length > 0) await work.tx.insert(shortages).values(losses);
  const numbers = differing.map(({ number }) => number);
  if (numbers.length > 0)
    await alertStaff(work, trip, { code: 'tally_differs', place, numbers });
}

/** Takes locked goods off at a named place, against their tally. `strays` were not on the challan. */
export async function receiveGoods(
  work: MemberWork,
  receipt: Receipt,
  leaving: readonly ConsignmentRow[],
  strays: readonly ConsignmentRow[]
): Promise<void> {
  const { id, trip, spot, at, reason, tally } = receipt;
  const all = [...leaving, ...strays];
  const missing = await missingCounts(work, idsOf(all));
  const missingOf = (row: ConsignmentRow): number => missing.get(row.id) ?? 0;
  const expected = all.map((row, index) => ({
    ...row,
    expectedCount: index < leaving.length ? row.packageCount - missingOf(row) : 0,
  }));
  const lines = tallyLines(expected, tally);
  const counted = lines.map((line, index) => ({
    ...line,
    goods: all[index] as ConsignmentRow,
  }));
  const differing = counted.filter(describeDifference);
  const lost = differing.flatMap((line) => (line.receivedCount === 0 ? line.goods : []));
  const received = leaving.filter((row) => !lost.includes(row));

  await loseWhole(work, receipt, lost);
  if (leaving.some(({ tripId }) => tripId)) await sayWhere(work, trip.id, spot.town, at);
  const note = {
    code: 'unloaded_at',
    vehicleNo: trip.vehicleNo,
    place: spot.name,
    reason,
  } as const;
  await takeOff(work, received, { at, note, place: spot.place });
  await seeAt(work, received, spot, at);
  await work.tx.update(legs).set({ leftIn: spot.town.city }).where(legsOf(trip, leaving));
  await addTowns(work, trip, [spot.town.city]);
  await recordDifferences(work, receipt, differing);
  for (const line of differing.filter(excessOf)) {
    const { goods } = line;
    if (strays.includes(goods))
      await takeStray(work, receipt, goods, line, missingOf(goods));
    else await absorbExcess(work, goods, excessOf(line), { note: spot.name, at });
  }
  await receiveAt(work, spot, received, at);
  await work.tx.insert(unloadings).values({
    ...{ id, tripId: trip.id, placeName: spot.name },
    ...{ byName: work.member.name, at, lines },
  });
}
