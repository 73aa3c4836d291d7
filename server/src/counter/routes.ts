import { found } from '@lorrybook/domain/api/problem';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import type { Router } from '../http/router';
import { markInformed, readCallList } from './call-list';
import { findReceipt } from './money-receipts';

export function counterRoutes(router: Router): void {
  router.scoped(counterCalls.callList, (work, { params, query }) =>
    readCallList(work, params.id, query)
  );
  router.scoped(counterCalls.inform, (work, { params, body }) =>
    markInformed(work, params.id, body)
  );
  router.scoped(counterCalls.receipt, async (work, { params }) =>
    found(await findReceipt(work, params.id), 'Money receipt')
  );
}
