import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Trip, TripDetail } from '@lorrybook/domain/trips/record';
import { type RoadStep, statusAfter, tripAfter } from '@lorrybook/domain/trips/steps';
import { isJobOf, isStepOf, type StoredJob } from '@/outbox/job';
import { parkedJobs } from '@/outbox/order';

type Load = Pick<TripDetail, 'id' | 'consignments'>;

const TRIP_STEPS = ['start', 'arrive', 'attempt', 'unload', 'end'] as const;

export function isProofFor(job: StoredJob, consignmentId: string): boolean {
  return isStepOf(job, podCalls.create, consignmentId);
}

function asStep(trip: Load, job: StoredJob): RoadStep | undefined {
  const body = job.input.body as object;
  const kind = TRIP_STEPS.find((name) => isStepOf(job, tripCalls[name], trip.id));
  if (kind === 'unload' && job.display) {
    const { id, at } = body as { id: string; at: string };
    return { ...body, kind, report: { id, at, ...job.display } } as RoadStep;
  }
  if (kind) return { ...body, kind } as RoadStep;
  const goods = trip.consignments.find(({ id }) => isProofFor(job, id));
  return goods && ({ ...body, kind: 'deliver', consignmentId: goods.id } as RoadStep);
}

/** The jobs that belong to this trip, its deliveries among them. */
export function stepsOf(trip: Load, jobs: readonly StoredJob[]): StoredJob[] {
  return jobs.filter((job) => asStep(trip, job));
}

/** A refused step did not happen, and neither did those that wait for it. */
function stepsTaken(trip: Load, jobs: StoredJob[]): RoadStep[] {
  const parked = parkedJobs(jobs);
  return jobs.flatMap((job) => (parked.has(job.id) ? [] : (asStep(trip, job) ?? [])));
}

/** The goods for which this device holds a proof on this trip, whether or not it can be sent. */
export function provedOn(tripId: string, jobs: readonly StoredJob[]): string[] {
  const goods = jobs
    .filter((job) => isJobOf(job, podCalls.create))
    .map(({ display }) => display as { id: string; tripId?: string } | undefined);
  return [...new Set(goods.flatMap((each) => (each?.tripId === tripId ? each.id : [])))];
}

/** A list's row, with a queued Start, End and deliveries applied. */
export function withQueuedStatus(trip: Trip, jobs: StoredJob[]): Trip {
  const parked = parkedJobs(jobs);
  const proved = provedOn(
    trip.id,
    jobs.filter(({ id }) => !parked.has(id))
  );
  return {
    ...stepsTaken({ id: trip.id, consignments: [] }, jobs).reduce(statusAfter, trip),
    deliveredCount: Math.min(trip.deliveredCount + proved.length, trip.consignmentCount),
  };
}

/** The trip as it will be once the server has these jobs. */
export function withQueuedSteps(trip: TripDetail, jobs: StoredJob[]): TripDetail {
  return stepsTaken(trip, jobs).reduce(tripAfter, trip);
}
