import { PackageSearch } from '@icons/PackageSearch';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { payingPartyId } from '@lorrybook/domain/bookings/terms';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { wholeRupees } from '@lorrybook/domain/invoices/whole-rupees';
import { t } from '@lorrybook/domain/language/translate';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { isHired } from '@lorrybook/domain/trips/record';
import { type ReactNode, useEffect, useState } from 'react';
import type { ProofBody } from '@/actions/trips';
import { useCall } from '@/api/queries';
import { EmptyState, Loading, Screen, Unavailable } from '@/components/kit';
import { ProofForm, type QueuedProof } from '@/components/trips/ProofForm';
import { type Handover, reopenedProof } from '@/features/trips/proof-form';
import { isProofFor } from '@/features/trips/trip-jobs';
import { useIsOffice, useIsStaff, useTrip } from '@/features/trips/useTrip';
import { unsentJobs, useJobs } from '@/outbox/jobs';
import { parkedJobs } from '@/outbox/order';
import { queuedFileUri } from '@/platform/queued-files';
import type { TripParams } from './routes';

type Params = TripParams['Deliver'];

function Frame({ children }: { children: ReactNode }): ReactNode {
  return <Screen title={t('Deliver')}>{children}</Screen>;
}

function FromTrip({ consignmentId, tripId }: Params & { tripId: string }): ReactNode {
  const staff = useIsStaff();
  const { query, trip } = useTrip(tripId);
  const isDated = useIsOffice(trip);
  const legs = trip ? [...trip.consignments, ...trip.takenOff] : [];
  const leg = legs.find(({ id }) => id === consignmentId);
  if (trip && leg) {
    return (
      <ProofForm
        goods={{ ...leg, tripId, takesPaper: staff && isHired(trip), isDated }}
        delivered={leg.outcome === 'delivered'}
      />
    );
  }
  return (
    <Frame>
      {trip ? (
        <EmptyState icon={PackageSearch} title={t('Not on this trip')} />
      ) : (
        <Unavailable query={query} />
      )}
    </Frame>
  );
}

/** For staff, where the goods are at a branch or with a partner. */
function FromBooking({ consignmentId: id }: Params): ReactNode {
  const query = useCall(bookingCalls.read, { params: { id } });
  const booking = query.data;
  // One that a partner delivered may still lack its proof.
  const proofs = useCall(
    podCalls.list,
    { params: { id } },
    { enabled: booking?.status === 'delivered' }
  );
  const jobs = useJobs(query.dataUpdatedAt);
  const refused = parkedJobs(jobs);
  const isQueued = jobs.some((job) => isProofFor(job, id) && !refused.has(job.id));
  const isToPay =
    booking?.freightTerms === 'to_pay' && payingPartyId(booking) === booking.consigneeId;
  const dues = useCall(
    billingCalls.ofConsignment,
    { params: { id } },
    { enabled: isToPay }
  );
  const carriers = useCall(
    tripCalls.list,
    { query: { q: booking?.number } },
    { enabled: booking !== undefined }
  );
  const lastTrip = carriers.data?.items[0];
  if (carriers.isLoading)
    return (
      <Frame>
        <Loading />
      </Frame>
    );
  if (!booking || (isToPay && !dues.data)) {
    return (
      <Frame>
        <Unavailable query={booking ? dues : query} />
      </Frame>
    );
  }
  const goods: Handover = {
    ...booking,
    tripId: undefined,
    collectPaise: isToPay ? wholeRupees(dues.data?.leftToCollectPaise ?? 0) : 0,
    takesPaper:
      booking.partnerId !== null || (lastTrip !== undefined && isHired(lastTrip)),
    isDated: true,
  };
  return (
    <ProofForm goods={goods} delivered={isQueued || Boolean(proofs.data?.items.length)} />
  );
}

async function reopen(
  jobId: string
): Promise<{ goods: Handover; queued: QueuedProof } | null> {
  const job = unsentJobs().find(({ id }) => id === jobId);
  if (!job) return null;
  const [photo = '', signature = ''] = await Promise.all(
    [job.files?.photo, job.files?.signature].map((name) => name && queuedFileUri(name))
  );
  const body = job.input.body as ProofBody;
  const values = reopenedProof(body, { photo, signature });
  return { goods: job.display as Handover, queued: { values, moment: body } };
}

function FromQueue({ queuedId }: { queuedId: string }): ReactNode {
  const [proof, setProof] = useState<Awaited<ReturnType<typeof reopen>>>();
  useEffect(() => {
    reopen(queuedId).then(setProof, () => setProof(null));
  }, [queuedId]);
  if (proof) return <ProofForm {...proof} />;
  return (
    <Frame>
      {proof === null ? (
        <EmptyState icon={PackageSearch} title={t('This proof is no longer waiting')} />
      ) : (
        <Loading />
      )}
    </Frame>
  );
}

export function DeliverScreen(params: Params): ReactNode {
  const { tripId, queuedId } = params;
  if (queuedId) return <FromQueue queuedId={queuedId} />;
  return tripId ? <FromTrip {...params} tripId={tripId} /> : <FromBooking {...params} />;
}
