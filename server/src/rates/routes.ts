import { rateCalls } from '@lorrybook/domain/rates/calls';
import type { Router } from '../http/router';
import { listRates, removeRate, saveRate, updateRate } from './rate-card';

export function rateRoutes(router: Router): void {
  router.scoped(rateCalls.list, (work, { query }) => listRates(work, query));
  router.scoped(rateCalls.save, (work, { params, body }) =>
    saveRate(work, params.id, body)
  );
  router.scoped(rateCalls.update, (work, { params, body }) =>
    updateRate(work, params.id, body)
  );
  router.scoped(rateCalls.remove, (work, { params }) => removeRate(work, params.id));
}
