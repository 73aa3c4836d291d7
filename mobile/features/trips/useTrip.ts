import { isStaff } from '@lorrybook/domain/company/roles';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { isHired, type Trip, type TripDetail } from '@lorrybook/domain/trips/record';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { useJobs } from '@/outbox/jobs';
import { withQueuedStatus, withQueuedSteps } from './trip-jobs';

/** A trip with this device's queued steps shown as done. */
export function useTrip(id: string): {
  query: UseQueryResult<TripDetail>;
  trip: TripDetail | undefined;
} {
  const query = useCall(tripCalls.read, { params: { id } });
  const jobs = useJobs(query.dataUpdatedAt);
  const { data } = query;
  return {
    query,
    trip: useMemo(() => data && withQueuedSteps(data, jobs), [data, jobs]),
  };
}

export function useIsStaff(): boolean {
  return isStaff(useMe().member.role);
}

export function isDrivenBy(trip: Trip, memberId: string): boolean {
  return (isHired(trip) ? trip.linkMemberId : trip.driverMemberId) === memberId;
}

/** The trips that the member drives and the server has as open, the running one first. */
export function useOwnTrips(): Trip[] {
  const { id, linkTripId } = useMe().member;
  const { data, dataUpdatedAt } = useCall(tripCalls.list, {
    query: { open: 'true', ...(!linkTripId && { driverMemberId: id, hired: 'false' }) },
  });
  const jobs = useJobs(dataUpdatedAt);
  return useMemo(() => {
    const oldestFirst = (data?.items ?? [])
      .map((trip) => withQueuedStatus(trip, jobs))
      .reverse();
    return ['running', 'planned', 'completed'].flatMap((status) =>
      oldestFirst.filter((trip) => trip.status === status)
    );
  }, [data, jobs]);
}

/** Staff who enter a trip's steps for whoever drives it. */
export function useIsOffice(trip: Trip | undefined): boolean {
  const { member } = useMe();
  return isStaff(member.role) && !(trip && isDrivenBy(trip, member.id));
}
