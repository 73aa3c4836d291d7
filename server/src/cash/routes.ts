import {
  cashEntryCalls,
  dayBookCalls,
  driverCashCalls,
} from '@lorrybook/domain/cash/calls';
import { MAX_POD_FILE_BYTES } from '@lorrybook/domain/pods/calls';
import { asMember } from '../db/work';
import { acceptUploads } from '../http/multipart';
import type { Router } from '../http/router';
import { billPathOf, billUploadSchema, spendWithBill } from './bills';
import { enterAtBranch } from './branch-entries';
import { closeDay, readDayBook } from './day-book';
import { listHolders, readTripCash } from './driver-cash';
import { reverseCashEntry } from './reversal';
import { advanceToDriver, spendOnTrip, takeHandIn } from './trip-entries';

const itsId = async (
  _: unknown,
  { body }: { body: { id: string } }
): Promise<{ id: string }> => ({ id: body.id });

export async function cashRoutes(router: Router): Promise<void> {
  const { services } = router;
  router.scoped(dayBookCalls.read, (work, { query }) => readDayBook(work, query));
  router.once(dayBookCalls.close, {
    write: (work, { body }) => closeDay(work, body),
    read: (work, { body }) => readDayBook(work, body),
  });
  router.once(dayBookCalls.enter, {
    write: (work, { params, body }) => enterAtBranch(work, params.id, body),
    read: itsId,
  });

  router.scoped(driverCashCalls.holders, listHolders);
  router.scoped(driverCashCalls.ofTrip, (work, { params }) =>
    readTripCash(work, params.id)
  );
  router.once(driverCashCalls.spend, {
    write: (work, { params, body }) => spendOnTrip(work, params.id, body),
    read: itsId,
  });
  router.once(driverCashCalls.advance, {
    write: (work, { params, body }) => advanceToDriver(work, params.id, body),
    read: itsId,
  });
  router.once(driverCashCalls.handIn, {
    write: (work, { params, body }) => takeHandIn(work, params.id, body),
    read: itsId,
  });
  router.direct(
    { ...driverCashCalls.spendWithBill, body: billUploadSchema },
    ({ params, body }, { caller }) =>
      spendWithBill(services, caller.member, params.id, body),
    await acceptUploads(router, { files: ['photo'], maxBytes: MAX_POD_FILE_BYTES })
  );

  router.direct(cashEntryCalls.bill, async ({ params }, { caller, reply }) => {
    const path = await asMember(services, caller.member, (work) =>
      billPathOf(work, params.id)
    );
    const bytes = await services.files.get(path);
    reply.type('image/jpeg');
    return bytes;
  });
  router.scoped(cashEntryCalls.reverse, async (work, { params, body }) => {
    await reverseCashEntry(work, params.id, body.reason);
    return params;
  });
}
