import { HOUR_MS } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { driverLinkCalls } from '@lorrybook/domain/trips/driver-link';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { clearAlerts } from './alerts';
import { hasLiveLink, makeLink, revokeLinks } from './driver-link';
import { retireAlerts } from './open-alerts';
import { listTrips, readTrip, tripAnswer } from './queries';

export function tripRoutes(router: Router): void {
  router.scoped(tripCalls.list, (work, { query }) => listTrips(work, query));
  router.scoped(tripCalls.read, (work, { params }) => readTrip(work, params.id));
  router.scoped(driverLinkCalls.read, async (work, { params }) => ({
    isLive: await hasLiveLink(work, params.id),
  }));
  router.scoped(driverLinkCalls.create, (work, { params }) => makeLink(work, params.id));
  router.scoped(driverLinkCalls.revoke, async (work, { params }) => {
    await revokeLinks(work, params.id);
    return { isLive: false };
  });
  router.scoped(tripCalls.clearAlerts, async (work, { params }) => {
    await clearAlerts(work, params.id);
    return tripAnswer(work, params.id);
  });
  repeatChore(router, HOUR_MS, () => retireAlerts(router.services));
}
