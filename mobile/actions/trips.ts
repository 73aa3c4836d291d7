import type { CallAnswer, CallBody, CallInput } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import type { Place } from '@lorrybook/domain/bookings/route';
import type { UnloadingReport } from '@lorrybook/domain/godown/tally';
import { t } from '@lorrybook/domain/language/translate';
import { idsOf } from '@lorrybook/domain/lists';
import type { Coded } from '@lorrybook/domain/messages/wording';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Verdict } from '@lorrybook/domain/trips/held-steps';
import type { Leg, PlannedStop, Trip, TripDetail } from '@lorrybook/domain/trips/record';
import {
  type Cargo,
  cargoOf,
  describeCargo,
  type Stop,
  stillAboard,
} from '@lorrybook/domain/trips/stops';
import { v4 as uuid } from 'uuid';
import { serverNowIso } from '@/api/clock';
import { primeCall } from '@/api/queries';
import { provedOn } from '@/features/trips/trip-jobs';
import { isStepOf } from '@/outbox/job';
import { unsentJobs } from '@/outbox/jobs';
import { queueJob, submitJob } from './queue';
import { write } from './write';

export function createTrip(body: CallBody<typeof tripCalls.create>): Promise<TripDetail> {
  return write(tripCalls.create, { body }).then(showTrip);
}

export function loadTrip(
  id: string,
  body: CallBody<typeof tripCalls.load>
): Promise<TripDetail> {
  return write(tripCalls.load, { params: { id }, body }).then(showTrip);
}

export function updateTrip(
  id: string,
  body: EditBody<typeof tripCalls.update>
): Promise<TripDetail> {
  return write(tripCalls.update, { params: { id }, body }).then(showTrip);
}

export function setStops(id: string, stops: PlannedStop[]): Promise<TripDetail> {
  return write(tripCalls.setStops, { params: { id }, body: { stops } }).then(showTrip);
}

export function clearAlerts(id: string): Promise<TripDetail> {
  return write(tripCalls.clearAlerts, { params: { id } }).then(showTrip);
}

export function decideHeldStep(
  id: string,
  stepId: string,
  verdict: Verdict
): Promise<TripDetail> {
  const input = { params: { id, stepId }, body: { verdict } };
  return write(tripCalls.decideHeldStep, input).then(showTrip);
}

export function callOffTrip(
  id: string,
  body: CallBody<typeof tripCalls.callOff>
): Promise<TripDetail> {
  return write(tripCalls.callOff, { params: { id }, body }).then(showTrip);
}

export function flagBooking(
  id: string,
  body: CallBody<typeof tripCalls.flag>
): Promise<CallAnswer<typeof tripCalls.flag>> {
  return write(tripCalls.flag, { params: { id }, body });
}

const LINE = 'trips';

type Truck = { vehicleNo: string };

export const TRIP_JOBS = {
  start: ({ vehicleNo }: Truck) => t('{vehicleNo}: Start Trip', { vehicleNo }),
  arrive: ({ vehicleNo, city }: Truck & { city: string }) =>
    t('{vehicleNo}: arrived at {city}', { vehicleNo, city }),
  attempt: ({ vehicleNo, number }: Truck & { number: string }) =>
    t('{vehicleNo}: could not deliver {number}', { vehicleNo, number }),
  unload: ({ vehicleNo, ...cargo }: Truck & Cargo) =>
    t('{vehicleNo}: took off {goods}', { vehicleNo, goods: describeCargo(cargo) }),
  end: ({ vehicleNo }: Truck) => t('{vehicleNo}: End Trip', { vehicleNo }),
  proof: ({ number }: { number: string }) =>
    t('Proof of delivery for {number}', { number }),
  check_in: ({ city }: { city: string }) => t('Now at {city}', { city }),
};
type Label = Coded<typeof TRIP_JOBS>;

type StepName = 'start' | 'arrive' | 'attempt' | 'unload' | 'end';
type StepCall = (typeof tripCalls)[StepName];

export type TripName = Pick<Trip, 'id' | 'vehicleNo'>;
export type Goods = Pick<Leg, 'id' | 'number' | 'status' | 'destCity'>;

/** Every later step needs the trip's Start, while that is still in the queue. */
function queuedStart(tripId: string | undefined): string[] {
  return unsentJobs()
    .filter((job) => tripId && isStepOf(job, tripCalls.start, tripId))
    .map(({ id }) => id);
}

/** A time that staff typed is refused if it cannot be true. The device's own is kept and flagged. */
function timingOf(typedAt: string | undefined): { at: string; queued?: true } {
  return typedAt ? { at: typedAt } : { at: serverNowIso(), queued: true };
}

async function takeStep<Name extends StepName>(
  name: Name,
  trip: TripName,
  shown: Omit<Parameters<(typeof TRIP_JOBS)[Name]>[0], 'vehicleNo'>,
  details: Omit<CallInput<(typeof tripCalls)[Name]>['body'], 'id' | 'at'>,
  typedAt?: string,
  display?: CountedLoad
): Promise<void> {
  const needs = queuedStart(trip.id);
  // Starting again takes the place of a refused Start, and so frees the steps behind it.
  const id = (name === 'start' && needs[0]) || uuid();
  const params = { id: trip.id };
  const outcome = await submitJob<StepCall>({
    id,
    call: tripCalls[name],
    input: { params, body: { ...details, id, ...timingOf(typedAt) } },
    label: { code: name, vehicleNo: trip.vehicleNo, ...shown },
    display,
    line: LINE,
    needs: name === 'start' ? [] : needs,
    // Ending before its proofs are in would leave delivered goods aboard.
    afterUploads: name === 'end',
  });
  if (outcome.sent) showTrip(outcome.answer);
}

function showTrip(trip: TripDetail): TripDetail {
  primeCall(tripCalls.read, { params: { id: trip.id } }, trip);
  return trip;
}

export function saveStart(trip: TripDetail, at?: string): Promise<void> {
  return takeStep(
    'start',
    trip,
    {},
    {
      consignmentIds: idsOf(stillAboard(trip)),
    },
    at
  );
}

export function saveArrival(
  trip: Trip,
  { city, consignments }: Stop,
  at?: string
): Promise<void> {
  return takeStep(
    'arrive',
    trip,
    { city },
    {
      consignmentIds: idsOf(consignments),
    },
    at
  );
}

export function saveAttempt(
  trip: Trip,
  leg: Leg,
  reason: string,
  at?: string
): Promise<void> {
  return takeStep(
    'attempt',
    trip,
    { number: leg.number },
    {
      consignmentId: leg.id,
      reason,
    },
    at
  );
}

export function saveHoldOff(
  trip: TripName,
  legs: readonly Goods[],
  reason: string
): Promise<void> {
  return takeStep('unload', trip, cargoOf(legs), {
    consignmentIds: idsOf(legs),
    reason,
  });
}

/** What a queued unloading needs, beside its body, to print its report with no signal. */
export type CountedLoad = Omit<UnloadingReport, 'id' | 'at'>;

export function saveTally(
  trip: TripName,
  legs: readonly Goods[],
  { at, ...details }: Omit<CallBody<typeof tripCalls.unload>, 'id' | 'consignmentIds'>,
  counted: CountedLoad
): Promise<void> {
  const body = { ...details, consignmentIds: idsOf(legs) };
  return takeStep('unload', trip, cargoOf(legs), body, at, counted);
}

export function saveEnd(trip: TripDetail, reason?: string, at?: string): Promise<void> {
  return takeStep(
    'end',
    trip,
    {},
    {
      consignmentIds: idsOf(stillAboard(trip)),
      provedIds: provedOn(trip.id, unsentJobs()),
      reason,
    },
    at
  );
}

export type ProofBody = CallInput<typeof podCalls.create>['body'];

/**
 * Only queues it: a proof that the server refuses must stay on the phone, to be put right.
 * With a typed time it waits for the answer, so that a refusal lands on that field.
 */
export async function saveProof(
  goods: { id: string; number: string; tripId: string | undefined },
  body: ProofBody,
  files: Record<string, string>,
  typedAt?: string | null
): Promise<void> {
  const { id: consignmentId, tripId } = goods;
  const timing = typedAt ? { at: typedAt } : { queued: 'true' };
  await (typedAt ? submitJob : queueJob)({
    id: body.id,
    call: podCalls.create,
    input: { params: { id: consignmentId }, body: { ...body, ...timing } },
    files,
    display: goods,
    label: { code: 'proof', number: goods.number } satisfies Label,
    line: LINE,
    needs: queuedStart(tripId),
    fix: { screen: 'Deliver', params: { consignmentId, queuedId: body.id } },
  });
}

/** Says which town the truck is at. False if that waits on the device. */
export async function checkIn(
  tripId: string,
  { name, stateCode }: Place,
  at: string = serverNowIso()
): Promise<boolean> {
  const id = uuid();
  const { sent } = await submitJob({
    id,
    call: trackingCalls.checkIn,
    input: {
      params: { id: tripId },
      body: { id, city: name, stateCode, at },
    },
    label: { code: 'check_in', city: name } satisfies Label,
    line: LINE,
  });
  return sent;
}
