import { hireCalls } from '@lorrybook/domain/hire/calls';
import type { Router } from '../http/router';
import { listOpenHires, readOwnerStatement } from './owners';
import { readVehicleResults } from './results';
import { addHireItem, readTripAccount, reverseHireEntry, setHire } from './trip-account';

const MANY_ROWS = { heavy: 'rows' } as const;

export function hireRoutes(router: Router): void {
  router.scoped(hireCalls.account, (work, { params }) =>
    readTripAccount(work, params.id)
  );
  router.scoped(hireCalls.set, async (work, { params, body }) => {
    await setHire(work, params.id, body);
    return readTripAccount(work, params.id);
  });
  router.once(hireCalls.addItem, {
    write: (work, { params, body }) => addHireItem(work, params.id, body),
    read: (work, { params }) => readTripAccount(work, params.id),
  });
  router.scoped(hireCalls.reverse, async (work, { params, body }) =>
    readTripAccount(work, await reverseHireEntry(work, params.id, body.reason))
  );
  router.scoped(
    hireCalls.open,
    (work, { query }) => listOpenHires(work, query),
    MANY_ROWS
  );
  router.scoped(
    hireCalls.statement,
    (work, { params, query }) => readOwnerStatement(work, params.id, query),
    MANY_ROWS
  );
  router.scoped(
    hireCalls.byVehicle,
    (work, { query }) => readVehicleResults(work, query),
    MANY_ROWS
  );
}
