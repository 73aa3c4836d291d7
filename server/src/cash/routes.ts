import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import type { Router } from '../http/router';
import { spendOnTrip } from './trip-entries';

export function cashRoutes(router: Router): void {
  router.once(driverCashCalls.spend, {
    write: (work, { params, body }) => spendOnTrip(work, params.id, body),
    read: async (_, { body }) => ({ id: body.id }),
  });
}
