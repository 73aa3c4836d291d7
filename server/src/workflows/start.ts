import { brokenRule } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { idsOf } from '@lorrybook/domain/lists';
import type { LoadDifferences } from '@lorrybook/domain/messages/alerts';
import type { LoadStep } from '@lorrybook/domain/trips/input';
import { assertLoadFits, canTravel } from '@lorrybook/domain/trips/load';
import { wasCalledOff } from '@lorrybook/domain/trips/record';
import { and, eq, gt, lt, ne, or, sql } from 'drizzle-orm';
import { lockConsignments } from '../bookings/locks';
import { placeGoods } from '../bookings/place';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments, statusEvents } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { keepChallan } from '../godown/challan';
import { assign, board, isAboard, lockLoad, takeOff } from '../goods/legs';
import { notify } from '../notifications/notify';
import { boundsOfGoods, retakeEvents } from '../timeline/dating';
import {
  assertOpen,
  hasDriven,
  isOnlyReported,
  isReplaced,
  lockTrip,
  type StepWork,
} from '../trips/access';
import { alertStaff, numbersOf } from '../trips/alerts';
import { resumeTurn } from '../trips/drivers';
import { readCrew } from '../trips/queries';
import { busyElsewhere, laden, saveTrip } from '../trips/save-trip';
import { timeStep } from '../trips/timing';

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

/** Only an earlier leg of the goods aboard, or their pickup date, can rule out a start. */
async function timeStart(
  work: MemberWork,
  trip: TripRow,
  step: LoadStep
): Promise<string> {
  if (!step.at) return work.now;
  const { aboard, named } = await lockLoad(work, trip, step.consignmentIds);
  const rows = [...new Set([...aboard, ...named])];
  const earlierLegs = and(
    isOneOf(statusEvents.consignmentId, idsOf(aboard)),
    lt(statusEvents.at, trip.startedAt ?? work.now)
  );
  return timeStep(work, trip, rows, step, await boundsOfGoods(work, rows, earlierLegs));
}

/** The office marked the start in the driver's stead. His time wins, if it still comes first. */
async function retakeStart(
  work: MemberWork,
  trip: TripRow,
  startedAt: string,
  at: string
): Promise<void> {
  const { tx, member, now } = work;
  const onTrip = eq(legs.tripId, trip.id);
  const everOn = await tx.select({ id: legs.consignmentId }).from(legs).where(onTrip);
  await lockConsignments(work, idsOf(everOn));
  const stepsSince = await tx.$count(
    statusEvents,
    and(
      isOneOf(statusEvents.consignmentId, idsOf(everOn)),
      gt(statusEvents.at, startedAt),
      lt(statusEvents.at, at)
    )
  );
  const wins = at < (trip.endedAt ?? now) && stepsSince === 0;
  await saveTrip(work, trip, { startedBy: member.id, ...(wins && { startedAt: at }) });
  if (!wins) return;
  const left = await tx
    .update(legs)
    .set({ loadedAt: at })
    .where(and(onTrip, eq(legs.loadedAt, startedAt)))
    .returning({ id: legs.consignmentId });
  const aboard = await tx
    .update(consignments)
    .set({ loadedAt: at })
    .where(
      and(isOneOf(consignments.id, idsOf(left)), eq(consignments.loadedAt, startedAt))
    )
    .returning();
  const undelivered = aboard.filter((row) => isAboard(row, trip));
  await placeGoods(work, undelivered, { kind: 'trip', tripId: trip.id }, at);
  const isLeaving = sql`${statusEvents.coded}->>'code' = 'left'`;
  const ofStart = and(
    eq(statusEvents.at, startedAt),
    or(isLeaving, eq(statusEvents.status, 'in_transit'))
  );
  await retakeEvents(work, left, ofStart, at);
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
  work: StepWork,
  id: string,
  step: LoadStep
): Promise<void> {
  const trip = await lockTrip(work, id);
  const { member } = work;
  const at = await timeStart(work, trip, step);
  // A hired driver cannot win a trip back, since it would need a staff member to run it.
  const replaced = isReplaced(work, trip) && !member.linkTripId;
  const started = { by: member.name, at };
  if (
    isOnlyReported(work, trip) &&
    (trip.startedAt ||
      member.linkTripId ||
      (await busyElsewhere(work, { id, driverMemberId: member.id })))
  ) {
    return alertStaff(work, trip, { code: 'started_replaced', ...started });
  }
  if (trip.startedAt) {
    if (!hasDriven(work, trip) || trip.startedBy === member.id) {
      assertOpen(trip);
      throw brokenRule(
        'trip_started',
        faultText('{vehicleNo} has already left.', { vehicleNo: trip.vehicleNo })
      );
    }
    await retakeStart(work, trip, trip.startedAt, at);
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
  if (replaced) await resumeTurn(work, trip);
  const { load, differences } = await reconcileLoad(
    work,
    running,
    step.consignmentIds,
    at
  );
  if (load.length === 0 && !step.consignmentIds) {
    throw brokenRule(
      'empty_trip',
      faultText('This trip has nothing to carry. Add a consignment.')
    );
  }
  await board(work, running, load, at);
  await keepChallan(work, id);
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
