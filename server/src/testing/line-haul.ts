import { randomUUID } from 'node:crypto';
import type { CallInput } from '@lorrybook/domain/api/call';
import { type Branch, branchCalls } from '@lorrybook/domain/company/branches';
import { idsOf } from '@lorrybook/domain/lists';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import type { Client } from './client';
import type { Firm } from './firm';
import { HIRED, on, planTrip, startTrip } from './trips';

type Identified = { id: string };

export function addBranch({ admin }: Firm, city: string, code: string): Promise<Branch> {
  const body = { id: randomUUID(), name: city, code, city };
  return admin.send(branchCalls.create, { body });
}

/** A hired truck that has left for a branch. */
export async function haul(
  firm: Firm,
  load: readonly Identified[],
  to: Identified,
  vehicleNo = 'MH12AB1234'
): Promise<TripDetail> {
  const details = { ...HIRED, vehicleNo, stops: [{ branchId: to.id }] };
  return startTrip(firm.admin, await planTrip(firm, load, details));
}

export function receive(
  by: Client,
  trip: TripDetail,
  at: Identified,
  tally?: CallInput<typeof tripCalls.unload>['body']['tally']
): Promise<TripDetail> {
  const body = { consignmentIds: idsOf(trip.consignments), branchId: at.id, tally };
  return by.send(tripCalls.unload, on(trip, body));
}
