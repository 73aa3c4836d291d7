import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Router } from '../http/router';
import { clearAlerts } from './alerts';
import { listTrips, readTrip, tripAnswer } from './queries';

export function tripRoutes(router: Router): void {
  router.scoped(tripCalls.list, (work, { query }) => listTrips(work, query));
  router.scoped(tripCalls.read, (work, { params }) => readTrip(work, params.id));
  router.scoped(tripCalls.clearAlerts, async (work, { params }) => {
    await clearAlerts(work, params.id);
    return tripAnswer(work, params.id);
  });
}
