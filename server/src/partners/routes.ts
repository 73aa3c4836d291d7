import { problemSchema } from '@lorrybook/domain/api/problem';
import { partnerCalls } from '@lorrybook/domain/partners/calls';
import { bearerSecret } from '../auth/secrets';
import { readConsignment } from '../bookings/queries';
import { inCompany } from '../db/work';
import type { Router } from '../http/router';
import { listUnmatchedEvents, receiveEvent } from './events';
import { addManualUpdate, correctDocket } from './hand-over';
import {
  addPartner,
  admitPartner,
  listPartners,
  replaceSecret,
  updatePartner,
} from './partners';

function webhookRoute(router: Router): void {
  const { services } = router;
  const { answer } = partnerCalls.sendEvent;
  router.direct(
    partnerCalls.sendEvent,
    async ({ params, body }, { request, reply }) => {
      const secret = bearerSecret(request.headers.authorization);
      const partner = await admitPartner(services, params.id, secret);
      const outcome = await inCompany(
        services,
        { companyId: partner.companyId, member: null },
        (work) => receiveEvent(work, partner, body)
      );
      if (outcome === 'unknown_docket') reply.status(202);
      return { outcome };
    },
    {
      schema: {
        security: [{ bearer: [] }],
        response: { 200: answer, 202: answer, '4xx': problemSchema },
      },
    }
  );
}

export function partnerRoutes(router: Router): void {
  router.scoped(partnerCalls.list, (work, { query }) => listPartners(work, query));
  router.scoped(partnerCalls.create, (work, { body }) => addPartner(work, body));
  router.scoped(partnerCalls.update, (work, { params, body }) =>
    updatePartner(work, params.id, body)
  );
  router.scoped(partnerCalls.replaceSecret, (work, { params }) =>
    replaceSecret(work, params.id)
  );
  router.scoped(partnerCalls.unmatchedEvents, (work, { query }) =>
    listUnmatchedEvents(work, query)
  );
  router.once(partnerCalls.addUpdate, {
    write: (work, { params, body }) => addManualUpdate(work, params.id, body),
    read: (work, { params }) => readConsignment(work, params.id),
  });
  router.scoped(partnerCalls.correctDocket, async (work, { params, body }) => {
    await correctDocket(work, params.id, body.partnerDocket);
    return readConsignment(work, params.id);
  });
  webhookRoute(router);
}
