import type { Timing } from '@lorrybook/domain/api/fields';
import { idsOf } from '@lorrybook/domain/lists';
import {
  type Bound,
  type Dating,
  dateStep,
  type Misdating,
  stepBounds,
} from '@lorrybook/domain/timeline';
import { isHired } from '@lorrybook/domain/trips/record';
import { and, eq } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, statusEvents } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { boundsOfGoods, type DatedGoods, dateTypedStep } from '../timeline/dating';
import { addEvents } from '../timeline/events';
import { hasDriven } from './access';
import { alertAbout, alertStaff, numbersOf } from './alerts';

export function isAtTheWheel(work: MemberWork, trip: TripRow | undefined): boolean {
  if (work.member.role === 'driver') return true;
  return trip !== undefined && hasDriven(work, trip) && !isHired(trip);
}

/** What a step with these goods cannot precede. A driver is not bound by the office's guesses. */
export async function boundsOnRoad(
  work: MemberWork,
  trip: TripRow | undefined,
  rows: readonly DatedGoods[]
): Promise<Bound[]> {
  if (!trip) return boundsOfGoods(work, rows);
  const isOwn = eq(statusEvents.byName, work.member.name);
  const stays = await work.tx
    .select({ loadedAt: legs.loadedAt })
    .from(legs)
    .where(and(eq(legs.tripId, trip.id), isOneOf(legs.consignmentId, idsOf(rows))));
  return [
    ...stepBounds([trip.startedAt, ...stays.map(({ loadedAt }) => loadedAt)]),
    ...(await boundsOfGoods(work, rows, isAtTheWheel(work, trip) ? isOwn : undefined)),
  ];
}

/** A time that cannot be true is refused only where someone is there to correct it. */
export function judgeTime(
  work: MemberWork,
  trip: TripRow | undefined,
  { at, queued }: Timing,
  bounds: readonly Bound[]
): Dating {
  if (queued || isAtTheWheel(work, trip)) return dateStep(at, work.now, bounds);
  return { at: dateTypedStep(work, at, bounds) };
}

/** Says on the goods' timelines, and to staff, that a step was dated when it arrived. */
export async function flagMisdating(
  work: Work,
  trip: TripRow | undefined,
  rows: readonly Pick<ConsignmentRow, 'id' | 'number' | 'status'>[],
  fault: Misdating | undefined
): Promise<void> {
  if (!fault) return;
  await addEvents(work, 'note', rows, { note: { code: 'misdated', ...fault } });
  const by = work.member?.name ?? null;
  const alert = { code: 'misdated', by, numbers: numbersOf(rows), ...fault } as const;
  if (trip) return alertStaff(work, trip, alert);
  for (const row of rows) await alertAbout(work, row, undefined, alert);
}

/** When a step on the road happened. */
export async function timeStep(
  work: MemberWork,
  trip: TripRow | undefined,
  rows: readonly ConsignmentRow[],
  timing: Timing,
  bounds?: readonly Bound[]
): Promise<string> {
  if (!timing.at) return work.now;
  const { at, fault } = judgeTime(
    work,
    trip,
    timing,
    bounds ?? (await boundsOnRoad(work, trip, rows))
  );
  await flagMisdating(work, trip, rows, fault);
  return at;
}
