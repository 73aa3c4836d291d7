import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { isStaff } from '@lorrybook/domain/company/roles';
import { MINUTE_MS } from '@lorrybook/domain/time';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { handlingTrip } from '../trips/access';
import { changeStatus } from './change-status';
import { book } from './create';
import { editBooking } from './edit';
import { remindOfLapsingBills, setEwayBill } from './eway-bill';
import { listConsignments, readConsignment } from './queries';

export function bookingRoutes(router: Router): void {
  router.scoped(bookingCalls.list, (work, { query }) => listConsignments(work, query));
  router.scoped(bookingCalls.read, (work, { params }) =>
    readConsignment(work, params.id)
  );
  router.once(bookingCalls.create, {
    write: (work, { body }) => book(work, body),
    read: (work, { body }) => readConsignment(work, body.id),
  });
  router.scoped(bookingCalls.update, async (work, { params, body }) => {
    await editBooking(work, params.id, body);
    return readConsignment(work, params.id);
  });
  router.scoped(bookingCalls.setEwayBill, async (work, { params, body }) => {
    await setEwayBill(work, params.id, body);
    return readConsignment(work, params.id);
  });
  repeatChore(router, 5 * MINUTE_MS, () => remindOfLapsingBills(router.services));
  router.once(bookingCalls.changeStatus, {
    write: (work, { params, body }) => changeStatus(work, params.id, body),
    async read(work, { params }) {
      await handlingTrip(work, params.id);
      const consignment = await readConsignment(work, params.id);
      const { id, number, status } = consignment;
      return isStaff(work.member.role) ? consignment : { id, number, status };
    },
  });
}
