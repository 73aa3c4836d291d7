import { partyCalls } from '@lorrybook/domain/parties/calls';
import type { Router } from '../http/router';
import { removeParty, updateParty } from './actions';
import { listParties, readParty } from './queries';
import { recentParties } from './recent';
import { addOrMatchParty, alikeParties, savedPartyId } from './twins';

export function partyRoutes(router: Router): void {
  router.scoped(partyCalls.list, (work, { query }) => listParties(work, query));
  router.scoped(partyCalls.recent, async (work, { query }) => ({
    items: await recentParties(work, query),
  }));
  router.scoped(partyCalls.alike, async (work, { query }) => ({
    items: await alikeParties(work, query),
  }));
  router.scoped(partyCalls.read, (work, { params }) => readParty(work, params.id));
  router.once(partyCalls.create, {
    write: (work, { body }) => addOrMatchParty(work, body),
    read: async (work, { body }) => readParty(work, await savedPartyId(work, body.id)),
  });
  router.scoped(partyCalls.update, (work, { params, body }) =>
    updateParty(work, params.id, body)
  );
  router.scoped(partyCalls.remove, (work, { params }) => removeParty(work, params.id));
}
