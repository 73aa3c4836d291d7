import { found, Refusal } from '@lorrybook/domain/api/problem';
import { readLabel } from '@lorrybook/domain/bookings/tracking-link';
import { NOT_FOUND_ADVICE, publicCalls } from '@lorrybook/domain/tracking/public';
import type { FastifyReply } from 'fastify';
import { sendPublicPage } from '../../http/public-page';
import type { Router } from '../../http/router';
import { type Enquiry, publicTracker } from './lookup';
import { choicePage, notSyncedPage, searchPage, shipmentPage } from './pages';

export function publicTrackRoutes(router: Router): void {
  const { services } = router;
  const track = publicTracker(services);

  async function drawPage(enquiry: Enquiry): Promise<[status: number, markup: string]> {
    const { text } = enquiry;
    if (!text) return [200, searchPage('')];
    const answer = await track(enquiry);
    if (answer && 'matches' in answer) return [200, choicePage(text, answer)];
    if (answer) return [200, shipmentPage(answer, services.now().getTime())];
    const target = readLabel(text);
    if (target && 'id' in target) return [404, notSyncedPage(target.id)];
    return [404, searchPage(text, { title: 'Not found', advice: NOT_FOUND_ADVICE })];
  }

  async function sendPage(reply: FastifyReply, enquiry: Enquiry): Promise<FastifyReply> {
    const [status, markup] = await drawPage(enquiry).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      const trouble = { title: 'Please wait', advice: error.message };
      return [error.status, searchPage(enquiry.text, trouble)] as const;
    });
    return sendPublicPage(reply.status(status), markup);
  }

  router.direct(publicCalls.track, async ({ params, query }, { request }) =>
    found(
      await track({ ...query, text: params.number, address: request.ip }),
      'Consignment'
    )
  );
  router.direct(publicCalls.page, ({ params, query }, { request, reply }) =>
    sendPage(reply, { ...query, text: params.number, address: request.ip })
  );
  router.direct(publicCalls.searchPage, ({ query }, { request, reply }) =>
    sendPage(reply, { ...query, text: query.number ?? '', address: request.ip })
  );
}
