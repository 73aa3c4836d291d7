import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import { enclosureCalls } from '@lorrybook/domain/customers/enclosure-calls';
import { reminderCalls } from '@lorrybook/domain/customers/reminder-calls';
import { asMember } from '../db/work';
import type { Router } from '../http/router';
import { keepForParty } from './keep';
import { readPageUrl, renewLink } from './link';
import { serveCustomerPages } from './page-routes';
import { readCoverage, readInvoicePods, withPictures } from './proofs';
import { markReminded, notePromise, readReminder } from './reminder';

export function customerRoutes(router: Router): void {
  const { services } = router;
  router.scoped(customerLinkCalls.read, async (work, { params }) => ({
    url: await readPageUrl(work, params.id),
  }));
  router.scoped(customerLinkCalls.make, async (work, { params }) => ({
    url: await renewLink(work, params.id),
  }));
  router.scoped(customerLinkCalls.end, (work, { params }) =>
    keepForParty(work, params.id, { link: null })
  );
  serveCustomerPages(router);

  router.scoped(reminderCalls.read, (work, { params }) => readReminder(work, params.id));
  router.scoped(reminderCalls.markSent, (work, { params }) =>
    markReminded(work, params.id)
  );
  router.scoped(reminderCalls.promise, (work, { params, body }) =>
    notePromise(work, params.id, body)
  );

  router.scoped(enclosureCalls.coverage, (work, { params }) =>
    readCoverage(work, params.id)
  );
  router.direct(
    enclosureCalls.pictures,
    async ({ params, query }, { caller }) => {
      const pods = await asMember(services, caller.member, (work) =>
        readInvoicePods(work, params.id, query.skip)
      );
      return {
        items: await Promise.all(pods.map((pod) => withPictures(services.files, pod))),
      };
    },
    { heavy: 'rows' }
  );
}
