import { partnerCalls } from '@lorrybook/domain/partners/calls';
import { readConsignment } from '../bookings/queries';
import type { Router } from '../http/router';
import { dismissDocket, listUnmatchedEvents } from './events';
import { addManualUpdate, correctDocket } from './hand-over';
import { addPartner, listPartners, replaceSecret, updatePartner } from './partners';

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
  router.scoped(partnerCalls.dismissDocket, async (work, { params, body }) => ({
    dismissedCount: await dismissDocket(work, params.id, body.docket),
  }));
  router.once(partnerCalls.addUpdate, {
    write: (work, { params, body }) => addManualUpdate(work, params.id, body),
    read: (work, { params }) => readConsignment(work, params.id),
  });
  router.scoped(partnerCalls.correctDocket, async (work, { params, body }) => {
    await correctDocket(work, params.id, body);
    return readConsignment(work, params.id);
  });
}
