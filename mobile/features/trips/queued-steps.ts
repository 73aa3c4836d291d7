import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import {
  type Leg,
  splitLegs,
  type Trip,
  type TripDetail,
} from '@lorrybook/domain/trips/record';
import { summariseLegs } from '@lorrybook/domain/trips/summary';
import type { ProofBody } from '@/actions/trips';
import { isJobOf, isStepOf, type StoredJob } from '@/outbox/job';
import { parkedJobs } from '@/outbox/order';

const { start, arrive, attempt, unload, end } = tripCalls;

/** What any of a trip's steps may carry. */
interface StepBody {
  at: string;
  reason?: string;
  consignmentId?: string;
  consignmentIds?: string[];
}

export function isProofFor(job: StoredJob, consignmentId: string): boolean {
  return isStepOf(job, podCalls.create, consignmentId);
}

/** The jobs that belong to this trip, its deliveries among them. */
export function stepsOf(
  trip: Pick<TripDetail, 'id' | 'consignments'>,
  jobs: readonly StoredJob[]
): StoredJob[] {
  return jobs.filter(
    (job) =>
      [start, arrive, attempt, unload, end].some((call) =>
        isStepOf(job, call, trip.id)
      ) || trip.consignments.some(({ id }) => isProofFor(job, id))
  );
}

/** A refused step did not happen, and neither did those that wait for it. */
function standingSteps(
  trip: Pick<TripDetail, 'id' | 'consignments'>,
  jobs: StoredJob[]
): StoredJob[] {
  const parked = parkedJobs(jobs);
  return stepsOf(trip, jobs).filter(({ id }) => !parked.has(id));
}

function tripAfter<T extends Trip>(trip: T, job: StoredJob): T {
  const { at, reason = '' } = job.input.body as StepBody;
  if (isJobOf(job, start) && trip.startedAt === null) {
    return { ...trip, status: 'running', startedAt: at, endedAt: null, endReason: '' };
  }
  if (isJobOf(job, end) && trip.status === 'running') {
    return { ...trip, status: 'completed', endedAt: at, endReason: reason };
  }
  return trip;
}

function legAfter(leg: Leg, job: StoredJob): Leg {
  if (leg.outcome !== null) return leg;
  const { at, reason = '', consignmentId, consignmentIds } = job.input.body as StepBody;
  const named = consignmentId === leg.id || consignmentIds?.includes(leg.id);
  if (isProofFor(job, leg.id)) {
    const delivered = { status: 'delivered', outcome: 'delivered' } as const;
    const { collectedPaise = 0 } = job.input.body as ProofBody;
    return {
      ...leg,
      ...delivered,
      leftAt: at,
      note: '',
      collectPaise: 0,
      collectedPaise,
    };
  }
  if (isJobOf(job, end) || (isJobOf(job, unload) && named)) {
    const outcome = leg.loadedAt ? 'unloaded' : 'removed';
    return { ...leg, outcome, leftAt: at, note: reason, collectPaise: 0 };
  }
  if (!named) return leg;
  if (isJobOf(job, start)) {
    const status = leg.status === 'assigned' ? 'in_transit' : leg.status;
    return { ...leg, status, loadedAt: leg.loadedAt ?? at };
  }
  const note = isJobOf(job, attempt) ? `Could not deliver: ${reason}` : leg.note;
  return { ...leg, status: 'arrived', note };
}

/** A list's row, with a queued Start or End applied. */
export function withQueuedStatus(trip: Trip, jobs: StoredJob[]): Trip {
  return standingSteps({ id: trip.id, consignments: [] }, jobs).reduce(tripAfter, trip);
}

/** The trip as it will be once the server has these jobs. One that it has already does no harm. */
export function withQueuedSteps(trip: TripDetail, jobs: StoredJob[]): TripDetail {
  const steps = standingSteps(trip, jobs);
  if (steps.length === 0) return trip;
  const legs = [
    ...trip.consignments.map((leg) => steps.reduce(legAfter, leg)),
    ...trip.takenOff,
  ];
  return { ...steps.reduce(tripAfter, trip), ...summariseLegs(legs), ...splitLegs(legs) };
}
