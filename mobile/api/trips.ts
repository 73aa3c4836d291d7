import type { CallInput } from '@lorrybook/domain/api/call';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { idsOf } from '@lorrybook/domain/lists';
import { type Pod, podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Leg, Trip, TripDetail } from '@lorrybook/domain/trips/record';
import { describeCargo, type Stop, stillAboard } from '@lorrybook/domain/trips/stops';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { isStepOf } from '@/outbox/job';
import { queueJob, submitJob, unsentJobs } from '@/outbox/jobs';
import { send } from './client';
import { serverNowIso } from './clock';
import { download } from './download';
import { primeCall } from './queries';
import type { CallKey } from './query-client';

const LINE = 'trips';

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

async function takeStep<Name extends StepName>(
  name: Name,
  trip: TripName,
  label: string,
  details: Omit<CallInput<(typeof tripCalls)[Name]>['body'], 'id' | 'at'>
): Promise<void> {
  const needs = queuedStart(trip.id);
  // Starting again takes the place of a refused Start, and so frees the steps behind it.
  const id = (name === 'start' && needs[0]) || uuid();
  const params = { id: trip.id };
  const outcome = await submitJob<StepCall>({
    id,
    call: tripCalls[name],
    input: { params, body: { ...details, id, at: serverNowIso() } },
    label: `${trip.vehicleNo}: ${label}`,
    line: LINE,
    needs: name === 'start' ? [] : needs,
    // Ending before its proofs are in would leave delivered goods aboard.
    afterUploads: name === 'end',
  });
  if (outcome.sent) showTrip(outcome.answer);
}

export function showTrip(trip: TripDetail): void {
  primeCall(tripCalls.read, { params: { id: trip.id } }, trip);
}

export function saveStart(trip: TripDetail): Promise<void> {
  return takeStep('start', trip, 'Start Trip', {
    consignmentIds: idsOf(stillAboard(trip)),
  });
}

export function saveArrival(trip: Trip, { city, consignments }: Stop): Promise<void> {
  return takeStep('arrive', trip, `arrived at ${city}`, {
    consignmentIds: idsOf(consignments),
  });
}

export function saveAttempt(trip: Trip, leg: Leg, reason: string): Promise<void> {
  return takeStep('attempt', trip, `could not deliver ${leg.number}`, {
    consignmentId: leg.id,
    reason,
  });
}

export function saveUnloading(
  trip: TripName,
  legs: readonly Goods[],
  reason: string
): Promise<void> {
  return takeStep('unload', trip, `took off ${describeCargo(legs)}`, {
    consignmentIds: idsOf(legs),
    reason,
  });
}

export function saveEnd(trip: TripDetail, reason?: string): Promise<void> {
  return takeStep('end', trip, 'End Trip', {
    consignmentIds: idsOf(stillAboard(trip)),
    reason,
  });
}

export type ProofBody = CallInput<typeof podCalls.create>['body'];

/** Only queues it: a proof that the server refuses must stay on the phone, to be put right. */
export function saveProof(
  goods: { id: string; number: string; tripId: string | undefined },
  body: ProofBody,
  files: Record<string, string>
): Promise<void> {
  const { id: consignmentId, tripId } = goods;
  return queueJob({
    id: body.id,
    call: podCalls.create,
    input: { params: { id: consignmentId }, body },
    files,
    display: goods,
    label: `Proof of delivery for ${goods.number}`,
    line: LINE,
    needs: queuedStart(tripId),
    fix: { screen: 'Deliver', params: { consignmentId, queuedId: body.id } },
  });
}

export function downloadPod(pod: Pod, number: string): Promise<void> {
  return download(
    podCalls.file,
    { params: { id: pod.id, part: 'pdf' } },
    { name: `POD-${number}.pdf`, mimeType: 'application/pdf' }
  );
}

export function useConsignments(ids: readonly string[]): UseQueryResult<Consignment[]> {
  return useQuery({
    queryKey: ['/trips/new', 'one', { query: { ids } }] satisfies CallKey,
    queryFn: () =>
      Promise.all(ids.map((id) => send(bookingCalls.read, { params: { id } }))),
    meta: { saved: false },
    gcTime: 0,
  });
}
