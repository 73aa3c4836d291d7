import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import type { Router } from '../http/router';
import { searchTowns } from '../towns/towns';

export function trackingRoutes(router: Router): void {
  router.direct(trackingCalls.searchTowns, async ({ query }) => ({
    items: searchTowns(query.q ?? '', query.limit),
    nextCursor: null,
  }));
}
