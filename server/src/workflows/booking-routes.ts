import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { SUCCESSION_KINDS, successionCalls } from '@lorrybook/domain/bookings/succession';
import { isStaff } from '@lorrybook/domain/company/roles';
import { readConsignment } from '../bookings/queries';
import type { Router } from '../http/router';
import { handlingTrip } from '../trips/access';
import { book } from './book';
import { changeStatus } from './change-status';
import { editBooking } from './edit-booking';
import { succeedBooking } from './succeed-booking';

export function bookingStepRoutes(router: Router): void {
  router.once(bookingCalls.create, {
    write: (work, { body }) => book(work, body),
    read: (work, { body }) => readConsignment(work, body.id),
  });
  for (const kind of SUCCESSION_KINDS) {
    router.once(successionCalls[kind], {
      write: (work, { params, body }) => succeedBooking(work, params.id, kind, body),
      read: (work, { body }) => readConsignment(work, body.id),
    });
  }
  router.scoped(bookingCalls.update, async (work, { params, body }) => {
    await editBooking(work, params.id, body);
    return readConsignment(work, params.id);
  });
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
