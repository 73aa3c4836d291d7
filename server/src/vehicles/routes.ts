import { MINUTE_MS } from '@lorrybook/domain/time';
import { vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import {
  addVehicle,
  listVehicles,
  readVehicle,
  removeVehicle,
  updateVehicle,
} from './register';
import { remindOfLapsingPapers } from './reminders';
import { connectTracker, disconnectTracker } from './trackers';

export function vehicleRoutes(router: Router): void {
  repeatChore(router, 10 * MINUTE_MS, () => remindOfLapsingPapers(router.services));
  router.scoped(vehicleCalls.list, (work, { query }) => listVehicles(work, query));
  router.once(vehicleCalls.create, {
    write: (work, { body }) => addVehicle(work, body),
    read: (work, { body }) => readVehicle(work, body.id),
  });
  router.scoped(vehicleCalls.update, (work, { params, body }) =>
    updateVehicle(work, params.id, body)
  );
  router.scoped(vehicleCalls.remove, (work, { params }) =>
    removeVehicle(work, params.id)
  );
  router.scoped(vehicleCalls.connectTracker, (work, { params }) =>
    connectTracker(work, params.id)
  );
  router.scoped(vehicleCalls.disconnectTracker, (work, { params }) =>
    disconnectTracker(work, params.id)
  );
}
