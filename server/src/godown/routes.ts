import { godownCalls } from '@lorrybook/domain/godown/calls';
import type { Router } from '../http/router';
import { listShortages, readShortage, settleShortage } from './shortages';
import { listGodowns, listHeld, readStock } from './stock';

export function godownRoutes(router: Router): void {
  router.scoped(godownCalls.list, async (work) => ({ items: await listGodowns(work) }));
  router.scoped(godownCalls.stock, (work, { params }) => readStock(work, params.id));
  router.scoped(godownCalls.goods, (work, { params, query }) =>
    listHeld(work, params.id, query)
  );
  router.scoped(godownCalls.shortages, (work, { query }) => listShortages(work, query));
  router.once(godownCalls.settle, {
    write: (work, { params, body }) => settleShortage(work, params.id, body),
    read: (work, { params }) => readShortage(work, params.id),
  });
}
