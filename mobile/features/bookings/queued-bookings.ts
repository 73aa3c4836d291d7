import type { BookingQuery } from '@lorrybook/domain/bookings/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { bookedFacts } from '@lorrybook/domain/bookings/facts';
import type { NewBooking } from '@lorrybook/domain/bookings/input';
import { originOf } from '@lorrybook/domain/bookings/place';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { hasReference } from '@lorrybook/domain/bookings/references';
import { lineWeights } from '@lorrybook/domain/bookings/totals';
import type { Party } from '@lorrybook/domain/parties/calls';
import { partyMatches } from '@lorrybook/domain/parties/matching';
import { indianDay } from '@lorrybook/domain/time';
import { useMemo } from 'react';
import { type Membership, useMe } from '@/api/session';
import type { Job } from '@/outbox/job';
import { useJobsOf } from '@/outbox/jobs';
import type { Named } from './form-values';

type Display = Named & { consignor: Party; consignee: Party; savedAt: string };
type BookingJob = Job<typeof bookingCalls.create, Display>;

/** A booking in the outbox, in the shape of a stored one. Its number is empty. */
export type QueuedBooking = ConsignmentDetail & { job: BookingJob };

const NOT_YET = {
  paperNumber: null,
  issued: null,
  flag: null,
  flagReason: null,
  partnerId: null,
  partnerName: null,
  partnerDocket: null,
  tripId: null,
  vehicleNo: null,
  invoiceId: null,
  lastLat: null,
  lastLng: null,
  lastCity: null,
  lastSeenAt: null,
  deliveredAt: null,
};

function asBooking(job: BookingJob, { company, member }: Membership): QueuedBooking {
  const { id, advance: _, ...body } = job.input.body as NewBooking;
  const { savedAt, ...named } = job.display;
  const { originBranch } = named;
  const place = originOf(body);
  return {
    ...bookedFacts(body, { company, originBranch }),
    ...named,
    ...NOT_YET,
    job,
    id,
    companyId: company.id,
    number: '',
    version: 0,
    status: 'booked',
    place,
    atBranchId: place.kind === 'branch' ? place.branchId : null,
    consignorName: named.consignor.name,
    consigneeName: named.consignee.name,
    originBranchName: originBranch.name,
    originCity: body.pickupCity || originBranch.city,
    packages: body.packages.map((line) => ({
      ...line,
      ...lineWeights(line),
      consignmentId: id,
    })),
    events: [],
    createdBy: member.id,
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}

/** The bookings that data fetched at `dataUpdatedAt` lacks, newest first. */
export function useQueuedBookings(dataUpdatedAt?: number): QueuedBooking[] {
  const me = useMe();
  const jobs = useJobsOf<typeof bookingCalls.create, Display>(
    bookingCalls.create,
    dataUpdatedAt
  );
  return useMemo(() => jobs.map((job) => asBooking(job, me)).reverse(), [jobs, me]);
}

/** One booking's job, whether or not it has been sent. */
export function useQueuedBooking(id: string | undefined): QueuedBooking | undefined {
  const me = useMe();
  const job = useJobsOf<typeof bookingCalls.create, Display>(bookingCalls.create, 0).find(
    (each) => each.id === id
  );
  return useMemo(() => job && asBooking(job, me), [job, me]);
}

/** The list's filters, applied to a booking that the server has not seen. */
export function fitsQuery(
  booking: ConsignmentDetail,
  { q, type, status, branchId, partyId, freightTerms, from, to }: Partial<BookingQuery>
): boolean {
  const parties = [booking.consignor, booking.consignee];
  const day = indianDay(booking.createdAt);
  return (
    (!freightTerms || freightTerms === booking.freightTerms) &&
    (from ?? day) <= day &&
    day <= (to ?? day) &&
    (!q || hasReference(booking, q) || parties.some((party) => partyMatches(party, q))) &&
    (!type || type === booking.type) &&
    (!status || status === booking.status) &&
    (!branchId || [booking.originBranchId, booking.destBranchId].includes(branchId)) &&
    (!partyId || parties.some(({ id }) => id === partyId))
  );
}
