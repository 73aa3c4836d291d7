import type { UnloadingReport } from '../godown/tally';
import { uniqueBy } from '../lists';
import { type CodedNote, wordNote } from '../messages/notes';
import type { Condition } from '../pods/condition';
import { draftChallan } from './challan';
import { type Leg, splitLegs, type Taking, type Trip, type TripDetail } from './record';
import { summariseLegs } from './summary';

/** What a driver does on the road, with the body of its call. */
export type RoadStep = { at: string } & (
  | { kind: 'start' | 'arrive'; consignmentIds?: string[] }
  | { kind: 'attempt'; consignmentId: string; reason: string }
  | {
      kind: 'unload';
      consignmentIds: string[];
      reason?: string;
      /** These two come with a named place. */
      city?: string;
      report?: UnloadingReport;
    }
  | ({
      kind: 'deliver';
      consignmentId: string;
      collectedPaise?: number;
      collectedBy?: Taking['method'];
    } & Partial<Condition>)
  | { kind: 'end'; reason?: string }
);

function names(step: RoadStep, { id }: Leg): boolean {
  if ('consignmentId' in step) return step.consignmentId === id;
  return step.kind === 'end' || (step.consignmentIds?.includes(id) ?? true);
}

function noted(leg: Leg, coded: CodedNote): Leg {
  return { ...leg, coded, note: wordNote(coded) };
}

function takenOff(leg: Leg, at: string, why: CodedNote): Leg {
  const outcome = leg.loadedAt ? 'unloaded' : 'removed';
  return { ...noted(leg, why), outcome, leftAt: at, collectPaise: 0 };
}

function legAfter(leg: Leg, trip: Trip, step: RoadStep): Leg {
  const {
    vehicleNo,
    status,
    startedAt,
    driverMemberId: memberId,
    driverName: name,
  } = trip;
  const { at } = step;
  if (leg.outcome !== null || (step.kind === 'start' && startedAt !== null)) return leg;
  if (!names(step, leg)) {
    return step.kind === 'start'
      ? takenOff(leg, at, { code: 'left_behind', vehicleNo })
      : leg;
  }
  switch (step.kind) {
    case 'start':
      return {
        ...leg,
        status: leg.status === 'assigned' ? 'in_transit' : leg.status,
        loadedAt: leg.loadedAt ?? at,
      };
    case 'arrive':
      return leg.flag ? leg : { ...leg, status: 'arrived', outAgain: false };
    case 'attempt':
      return {
        ...noted(leg, { code: 'not_delivered', reason: step.reason }),
        status: 'arrived',
        outAgain: false,
      };
    case 'unload': {
      const { reason = '', city: leftIn = null, report } = step;
      const code = status === 'planned' ? 'held_off' : 'unloaded';
      if (!report) return takenOff(leg, at, { code, vehicleNo, reason });
      const place = report.placeName;
      return {
        ...takenOff(leg, at, { code: 'unloaded_at', vehicleNo, place, reason }),
        leftIn,
      };
    }
    case 'deliver': {
      const { shortCount = 0, damagedCount = 0, collectedPaise = 0 } = step;
      const method = step.collectedBy ?? 'cash';
      return {
        ...takenOff(leg, at, { code: 'loss', shortCount, damagedCount }),
        status: 'delivered',
        outcome: 'delivered',
        flag: null,
        collectedPaise,
        unpaidPaise: Math.max(leg.collectPaise - collectedPaise, 0),
        takings:
          collectedPaise > 0
            ? [{ memberId, name, method, amountPaise: collectedPaise }]
            : [],
      };
    }
    case 'end':
      return takenOff(leg, at, {
        code: 'trip_ended',
        vehicleNo,
        reason: step.reason ?? '',
      });
  }
}

/** The part of `tripAfter` that a list's row can show. */
export function statusAfter<T extends Trip>(trip: T, step: RoadStep): T {
  const { at } = step;
  if (step.kind === 'start' && trip.startedAt === null) {
    return { ...trip, status: 'running', startedAt: at, endedAt: null, endReason: '' };
  }
  if (step.kind === 'end' && trip.status === 'running') {
    return { ...trip, status: 'completed', endedAt: at, endReason: step.reason ?? '' };
  }
  return trip;
}

/**
 * The trip after a step that the server accepts. The phone shows its queue with this, and the
 * server's answers are tested against it. A step that the trip already shows changes nothing.
 */
export function tripAfter(trip: TripDetail, step: RoadStep): TripDetail {
  const legs = [...trip.consignments, ...trip.takenOff].map((leg) =>
    legAfter(leg, trip, step)
  );
  const { deliveredCount, unloadedCount, ...load } = summariseLegs(legs, trip.stops);
  const report = step.kind === 'unload' ? step.report : undefined;
  const after = {
    ...statusAfter(trip, step),
    ...splitLegs(legs),
    deliveredCount,
    unloadedCount,
    ...(report && {
      destCities: load.destCities,
      unloadings: uniqueBy([...(trip.unloadings ?? []), report], ({ id }) => id),
    }),
    // Goods that are unloaded on the road still count, in their order of loading.
    ...(trip.startedAt === null && load),
  };
  const leaves = step.kind === 'start' && trip.startedAt === null;
  return leaves ? { ...after, challan: draftChallan(after) } : after;
}
