import { partyCalls } from '@lorrybook/domain/parties/calls';
import type { Router } from '../http/router';
import { addParties, removeParty, updateParty } from './actions';
import { listParties, readParty } from './queries';
import { recentParties } from './recent';

export function partyRoutes(router: Router): void {
  router.scoped(partyCalls.list, (work, { query }) => listParties(work, query));
  router.scoped(partyCalls.recent, async (work, { query }) => ({
    items: await recentParties(work, query),
  }));
  router.scoped(partyCalls.read, (work, { params }) => readParty(work, params.id));
  router.once(partyCalls.create, {
    write: (work, { body }) => addParties(work, [body]),
    read: (work, { body }) => readParty(work, body.id),
  });
  router.scoped(partyCalls.update, (work, { params, body }) =>
    updateParty(work, params.id, body)
  );
  router.scoped(partyCalls.remove, (work, { params }) => removeParty(work, params.id));
}
