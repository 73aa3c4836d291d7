import { problemSchema } from '@lorrybook/domain/api/problem';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { partnerCalls } from '@lorrybook/domain/partners/calls';
import { MAX_POD_FILE_BYTES, podCalls } from '@lorrybook/domain/pods/calls';
import { bearerSecret } from '../auth/secrets';
import { inCompany } from '../db/work';
import { acceptUploads } from '../http/multipart';
import type { Router } from '../http/router';
import { admitPartner } from '../partners/partners';
import { counterUploadSchema, podUploadSchema } from '../pods/upload';
import { deliverAtCounter } from './counter-delivery';
import { receiveEvent } from './partner-event';
import { savePod } from './save-pod';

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

export async function deliveryRoutes(router: Router): Promise<void> {
  const { services } = router;
  const withPictures = await acceptUploads(router, {
    files: ['photo', 'signature'],
    maxBytes: MAX_POD_FILE_BYTES,
  });

  router.direct(
    { ...podCalls.create, body: podUploadSchema },
    ({ params, body }, { caller }) => savePod(services, caller.member, params.id, body),
    withPictures
  );
  router.direct(
    { ...counterCalls.deliver, body: counterUploadSchema },
    ({ params, body }, { caller }) =>
      deliverAtCounter(services, caller.member, params.id, body),
    withPictures
  );
  webhookRoute(router);
}
