import { brokenRule } from '@lorrybook/domain/api/problem';
import { idsOf } from '@lorrybook/domain/lists';
import type { LoadDifferences } from '@lorrybook/domain/messages/alerts';
import type { LoadStep } from '@lorrybook/domain/trips/input';
import { assertLoadFits, canTravel } from '@lorrybook/domain/trips/load';
import { wasCalledOff } from '@lorrybook/domain/trips/record';
import { and, eq, ne } from 'drizzle-orm';
import { placeGoods } from '../bookings/place';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { assign, board, lockLoad, takeOff } from '../goods/legs';
import { notify } from '../notifications/notify';
import { happenedAt } from '../timeline/events';
import { assertOpen, hasDriven, isReplaced, lockTrip } from '../trips/access';
import { alertStaff, numbersOf } from '../trips/alerts';
import { readCrew } from '../trips/queries';
import { busyElsewhere, laden, saveTrip } from '../trips/save-trip';

/**
 * Makes the trip's load what left the yard, which is what the driver saw. Whatever the office
 * changed in the meantime is undone where it can be, and reported.
 */
async function reconcileLoad(
  work: MemberWork,
  trip: TripRow,
  seenIds: string[] | undefined,
  at: string
): Promise<{ load: ConsignmentRow[]; differences: LoadDifferences }> {
  const { aboard, named } = await lockLoad(work, trip, seenIds);
  if (!seenIds)
    return { load: aboard, differences: { addedLate: [], regained: [], disputed: [] } };
  const unseen = aboard.filter((row) => !named.includes(row));
  const kept = aboard.filter((row) => named.includes(row));
  const gone = named.filter((row) => !aboard.includes(row));
  // Goods that have left on another truck stay with it.
  const regained = gone.filter((row) => canTravel(row) && row.loadedAt === null);
  const disputed = gone.filter((row) => !regained.includes(row));
  assertLoadFits([...kept, ...regained], null);
  await takeOff(work, unseen, {
    note: { code: 'left_behind', vehicleNo: trip.vehicleNo },
    at,
  });
  const load = [...kept, ...(await assign(work, trip, regained, at))];
  return {
    load,
    differences: {
      addedLate: numbersOf(unseen),
      regained: numbersOf(regained),
      disputed: numbersOf(disputed),
    },
  };
}

/** The driver left before the office marked the start, so their earlier fixes count too. */
async function backdateStart(work: MemberWork, trip: TripRow, at: string): Promise<void> {
  const { startedAt } = trip;
  const isEarlier = startedAt !== null && at < startedAt;
  await saveTrip(work, trip, {
    startedBy: work.member.id,
    ...(isEarlier && { startedAt: at }),
  });
  if (!isEarlier) return;
  const { aboard } = await lockLoad(work, trip);
  const fromStart = aboard.filter(({ loadedAt }) => loadedAt === startedAt);
  const ids = idsOf(fromStart);
  await placeGoods(work, fromStart, { kind: 'trip', tripId: trip.id }, at);
  await work.tx
    .update(consignments)
    .set({ loadedAt: at })
    .where(isOneOf(consignments.id, ids));
  await work.tx
    .update(legs)
    .set({ loadedAt: at })
    .where(and(eq(legs.tripId, trip.id), isOneOf(legs.consignmentId, ids)));
}

async function compareLateStart(
  work: MemberWork,
  trip: TripRow,
  seenIds: string[]
): Promise<void> {
  const { aboard, named } = await lockLoad(work, trip, seenIds);
  const differing = [
    ...aboard.filter((row) => !named.includes(row)),
    ...named.filter((row) => row.tripId !== trip.id),
  ];
  if (differing.length === 0) return;
  await alertStaff(work, trip, {
    code: 'left_with_other_list',
    by: work.member.name,
    numbers: numbersOf(differing),
  });
}

/** Never a refusal: the truck has left, and the other trip's End may only be waiting for signal. */
async function reportSharedVehicle(work: MemberWork, trip: TripRow): Promise<void> {
  const [other] = await work.tx
    .select({ id: trips.id })
    .from(trips)
    .where(
      and(
        eq(trips.vehicleNo, trip.vehicleNo),
        eq(trips.status, 'running'),
        ne(trips.id, trip.id)
      )
    )
    .limit(1);
  if (!other) return;
  await alertStaff(work, trip, {
    code: 'vehicle_shared',
    ...(await readCrew(work, other.id)),
  });
}

export async function startTrip(
  work: MemberWork,
  id: string,
  step: LoadStep
): Promise<void> {
  const trip = await lockTrip(work, id);
  const { member } = work;
  const at = happenedAt(work, step.at);
  const replaced = isReplaced(work, trip);
  const started = { by: member.name, at };
  if (
    replaced &&
    (trip.startedAt || (await busyElsewhere(work, { id, driverMemberId: member.id })))
  ) {
    return alertStaff(work, trip, { code: 'started_replaced', ...started });
  }
  if (trip.startedAt) {
    if (!hasDriven(work, trip) || trip.startedBy === member.id) {
      assertOpen(trip);
      throw brokenRule('trip_started', `${trip.vehicleNo} has already left.`);
    }
    await backdateStart(work, trip, at);
    if (step.consignmentIds) await compareLateStart(work, trip, step.consignmentIds);
    return;
  }
  if (!hasDriven(work, trip) || !step.consignmentIds) assertOpen(trip);
  const running = await saveTrip(work, trip, {
    status: 'running',
    startedAt: at,
    startedBy: member.id,
    endedAt: null,
    endedBy: null,
    endReason: '',
    // The goods are on the road with this driver, so the trip has to be theirs.
    ...(replaced && {
      driverMemberId: member.id,
      hiredDriverName: null,
      hiredDriverPhone: null,
    }),
  });
  const { load, differences } = await reconcileLoad(
    work,
    running,
    step.consignmentIds,
    at
  );
  if (load.length === 0 && !step.consignmentIds) {
    throw brokenRule('empty_trip', 'This trip has nothing to carry. Add a consignment.');
  }
  await board(work, running, load, at);
  const overruled = { wasCalledOff: wasCalledOff(trip), wasReplaced: replaced };
  if (
    overruled.wasCalledOff ||
    replaced ||
    Object.values(differences).flat().length > 0
  ) {
    await alertStaff(work, running, {
      code: 'started_unaware',
      ...started,
      ...overruled,
      ...differences,
    });
  }
  await reportSharedVehicle(work, running);
  await notify(work, {
    event: 'trip_started',
    coded: { code: 'trip_left', ...laden(trip, load) },
    subject: 'trip',
    subjectId: id,
  });
}
