import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { logoCalls } from '@lorrybook/domain/company/logo';
import { MINUTE_MS } from '@lorrybook/domain/time';
import { readLogo, saveLogo } from '../company/logo';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { remindOfLapsingBills, setEwayBill } from './eway-bill';
import { listConsignments, readConsignment } from './queries';
import { totalBookings } from './totals';

export function bookingRoutes(router: Router): void {
  router.scoped(bookingCalls.list, (work, { query }) => listConsignments(work, query));
  router.scoped(bookingCalls.totals, (work, { query }) => totalBookings(work, query), {
    heavy: 'rows',
  });
  router.scoped(bookingCalls.read, (work, { params }) =>
    readConsignment(work, params.id)
  );
  router.scoped(bookingCalls.setEwayBill, async (work, { params, body }) => {
    await setEwayBill(work, params.id, body);
    return readConsignment(work, params.id);
  });
  router.scoped(logoCalls.read, (work, { query }) => readLogo(work, query.id));
  router.scoped(logoCalls.save, (work, { body }) => saveLogo(work, body));
  repeatChore(router, 5 * MINUTE_MS, () => remindOfLapsingBills(router.services));
}
