import { notFound, Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import type { PingReceipt } from '@lorrybook/domain/tracking/calls';
import { batched } from '../db/batcher';
import { inCompany } from '../db/work';
import type { Services } from '../services';
import { uploadCommitter } from './commit-uploads';
import { correctDeliveredPlaces } from './last-location';
import { type Sender, type SentFix, tripKey } from './upload';

const MAX_ATTEMPTS = 10;
/** From memory, and then afresh. Behind a proxy, another process has often moved the trip on. */
const BATCHED_ATTEMPTS = 2;

/** Takes an admitted sender's fixes for a trip, and answers once they are committed. */
export type TakeFixes = (
  sender: Sender,
  tripId: string,
  fixes: SentFix[]
) => Promise<PingReceipt>;

/** A server makes one, which all kinds of sender share. */
export function fixTaker(services: Services): TakeFixes {
  const { together, alone } = uploadCommitter(services);
  const inBatch = batched({
    run: together,
    // The embedded database has one connection, so larger batches serve it better.
    lanes: services.settings.DATABASE_URL ? 3 : 1,
    capacity: 2_000,
    weightOf: ({ fixes }) => fixes.length + 1,
    keyOf: ({ key }) => key,
  });

  return async (sender, tripId, fixes) => {
    const { companyId } = sender;
    const upload = { sender, tripId, key: tripKey(companyId, tripId), fixes };
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const outcome = await (attempt < BATCHED_ATTEMPTS ? inBatch : alone)(upload);
      // The first attempt may rest on memory, so it can never refuse.
      if (outcome === 'notFound' && attempt > 0) throw notFound('Trip');
      if (typeof outcome === 'string') continue;
      if (outcome.beforeUnloading.length > 0) {
        await inCompany(services, { companyId, member: null }, (work) =>
          correctDeliveredPlaces(work, tripId, outcome.beforeUnloading)
        );
      }
      return outcome.receipt;
    }
    throw new Refusal(
      503,
      'trip_busy',
      faultText('This trip is being updated. Try again.')
    );
  };
}
