import { notFound, Refusal } from '@lorrybook/domain/api/problem';
import {
  type PingReceipt,
  pingSchema,
  trackingCalls,
} from '@lorrybook/domain/tracking/calls';
import { z } from 'zod';
import { batched } from '../db/batcher';
import { asMember } from '../db/work';
import type { Router } from '../http/router';
import { correctDeliveredPlaces } from './last-location';
import { uploadCommitter } from './ping-batch';
import { tripKey, type Upload } from './ping-store';
import { type Sender, Senders } from './senders';

const MAX_ATTEMPTS = 10;

const compiledPing = z.compile(pingSchema);

function sortOut(
  pings: unknown[]
): Pick<Upload, 'fixes'> & Pick<PingReceipt, 'rejected'> {
  const fixes: Upload['fixes'] = [];
  const rejected: PingReceipt['rejected'] = [];
  for (const sent of pings) {
    const { data, error } = compiledPing.safeParse(sent);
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

/** Takes in uploads, and answers each only once it is committed. */
export function receivePings(router: Router): void {
  const { services } = router;
  const senders = new Senders(services);
  const { together, alone } = uploadCommitter(services);
  const inBatch = batched({
    run: together,
    // The embedded database has one connection, so larger batches serve it better.
    lanes: services.settings.DATABASE_URL ? 3 : 1,
    capacity: 2_000,
    weightOf: ({ fixes }) => fixes.length + 1,
    keyOf: ({ key }) => key,
  });

  router.direct(
    trackingCalls.sendPings,
    async ({ params: { id: tripId }, body }, { caller, request }) => {
      const { fixes, rejected } = sortOut(body.pings);
      let sender: Sender = caller;
      for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
        const key = tripKey(sender.member.companyId, tripId);
        const commit = attempt === 0 ? inBatch : alone;
        const outcome = await commit({ sender, tripId, key, fixes });
        // The first attempt may rest on memory, so it can never refuse.
        if (outcome === 'notFound' && attempt > 0) throw notFound('Trip');
        if (typeof outcome === 'string') {
          sender = await senders.admit(request.headers.authorization);
          continue;
        }
        const { stored, running, predatesUnloading } = outcome;
        if (predatesUnloading) {
          await asMember(services, sender.member, (work) =>
            correctDeliveredPlaces(work, tripId, fixes)
          );
        }
        return { accepted: stored, duplicates: fixes.length - stored, rejected, running };
      }
      throw new Refusal(503, 'trip_busy', 'This trip is being updated. Try again.');
    },
    { identify: (authorization) => senders.recall(authorization), uncounted: true }
  );
}
