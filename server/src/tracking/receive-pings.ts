import { notFound, Refusal } from '@lorrybook/domain/api/problem';
import type { Member } from '@lorrybook/domain/company/members';
import { type PingReceipt, pingSchema } from '@lorrybook/domain/tracking/calls';
import { batched } from '../db/batcher';
import { asMember } from '../db/work';
import type { Services } from '../services';
import { correctDeliveredPlaces } from './last-location';
import { commitUploads, type Saved } from './ping-batch';
import type { Upload } from './ping-store';

const MAX_ATTEMPTS = 10;

interface Sender {
  member: Member;
  /** Checks the sender's access afresh, and throws if it has ended. */
  readmit(): Promise<Member>;
}

function sortOut(
  pings: unknown[]
): Pick<Upload, 'fixes'> & Pick<PingReceipt, 'rejected'> {
  const fixes: Upload['fixes'] = [];
  const rejected: PingReceipt['rejected'] = [];
  for (const sent of pings) {
    const { data, error } = pingSchema.safeParse(sent);
    if (data) {
      fixes.push(data);
    } else {
      const id = (sent as { id?: unknown } | null)?.id;
      rejected.push({
        id: typeof id === 'string' ? id.slice(0, 100) : null,
        reason: error.issues.map(({ message }) => message).join('. '),
      });
    }
  }
  return { fixes, rejected };
}

/** Gives the function that takes in an upload, which answers only once it is committed. */
export function pingReceiver(
  services: Services
): (sender: Sender, tripId: string, pings: unknown[]) => Promise<PingReceipt> {
  const commit = batched({
    run: (uploads: Upload[]) => commitUploads(services, uploads),
    // The embedded database has one connection, so larger batches serve it better.
    lanes: services.settings.DATABASE_URL ? 3 : 1,
    capacity: 2_000,
    weightOf: ({ fixes }) => fixes.length + 1,
    keyOf: ({ member, tripId }) => member.companyId + tripId,
  });

  async function commitAfresh(sender: Sender, upload: Upload): Promise<Saved> {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const outcome = await commit(upload);
      if (outcome === 'notFound') throw notFound('Trip');
      if (outcome !== 'stale') return outcome;
      upload.member = await sender.readmit();
    }
    throw new Refusal(503, 'trip_busy', 'This trip is being updated. Try again.');
  }

  return async (sender, tripId, pings) => {
    const { member } = sender;
    const { fixes, rejected } = sortOut(pings);
    const saved = await commitAfresh(sender, { member, tripId, fixes });
    if (saved.predatesUnloading) {
      await asMember(services, member, (work) =>
        correctDeliveredPlaces(work, tripId, fixes)
      );
    }
    const { stored, running } = saved;
    return { accepted: stored, duplicates: fixes.length - stored, rejected, running };
  };
}
