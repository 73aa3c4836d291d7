import { HOUR_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { journeyCalls } from '@lorrybook/domain/tracking/journey';
import { asMember } from '../db/work';
import { writeOnce } from '../db/write-once';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { searchTowns } from '../towns/towns';
import { countBoard, listBoard } from './board';
import { receiveBoxFixes } from './boxes/receive-fixes';
import { checkIn, placeNamed } from './check-in';
import { correctTown } from './correct-town';
import { readConsignmentJourney, readTripJourney } from './journey';
import { publicTrackRoutes } from './public/routes';
import { listPings, readPositions } from './queries';
import { receivePings } from './receive-pings';
import { tendPings } from './retention';
import { fixTaker } from './take-fixes';

export async function trackingRoutes(router: Router): Promise<void> {
  const { services } = router;

  const takeFixes = fixTaker(services);
  receivePings(router, takeFixes);
  await router.apart((own) => receiveBoxFixes(own, takeFixes));
  router.scoped(trackingCalls.listPings, (work, { params, query }) =>
    listPings(work, params.id, query)
  );
  router.direct(
    trackingCalls.checkIn,
    async ({ params, body }, { caller: { member } }) => {
      const write = {
        id: body.id,
        kind: trackingCalls.checkIn.path,
        content: [params, body],
      };
      const answer = { id: body.id, tripId: params.id, city: placeNamed(body).city };
      const [position] = await asMember(services, member, async (work) => {
        await writeOnce(
          work,
          write,
          () => checkIn(work, params.id, body),
          async () => answer
        );
        return readPositions(work, [params.id]);
      });
      if (position) {
        services.changes.send({
          kind: 'position',
          companyId: member.companyId,
          position,
        });
      }
      return answer;
    }
  );
  router.direct(
    trackingCalls.correctTown,
    async ({ params, body }, { caller: { member } }) => {
      const position = await asMember(services, member, (work) =>
        correctTown(work, params.id, body)
      );
      services.changes.send({ kind: 'position', companyId: member.companyId, position });
    }
  );
  router.direct(trackingCalls.searchTowns, async ({ query }) => ({
    items: searchTowns(query.q ?? '', query.limit),
    nextCursor: null,
  }));

  router.scoped(journeyCalls.ofTrip, (work, { params }) =>
    readTripJourney(work, params.id)
  );
  router.scoped(journeyCalls.ofConsignment, (work, { params }) =>
    readConsignmentJourney(work, params.id)
  );
  router.scoped(journeyCalls.board, (work, { query }) => listBoard(work, query));
  router.scoped(journeyCalls.boardCounts, countBoard);

  publicTrackRoutes(router);

  // Pings have somewhere to go even if this fails, so it must not keep the server from starting.
  await tendPings(services).catch((error) =>
    services.log.warn({ err: error }, 'Could not prepare the ping partitions')
  );
  repeatChore(router, HOUR_MS, () => tendPings(services));
}
