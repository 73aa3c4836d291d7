import { applyEdit, type Edit } from '@lorrybook/domain/api/edits';
import { brokenRule } from '@lorrybook/domain/api/problem';
import { EWAY_DONE_STATUSES, lastLapsingDay } from '@lorrybook/domain/bookings/eway-bill';
import type { EwayBill } from '@lorrybook/domain/bookings/input';
import { type Day, indianDay } from '@lorrybook/domain/time';
import { and, between, eq, isNull, notInArray, sql } from 'drizzle-orm';
import { consignments } from '../db/schema/bookings';
import { inCompany, type MemberWork } from '../db/work';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import { addEvents } from '../timeline/events';
import { lockConsignment } from './locks';

/** A bill is often made late, or extended on the road, so this outlasts Edit. */
export async function setEwayBill(
  work: MemberWork,
  id: string,
  edit: Edit<EwayBill>
): Promise<void> {
  const stored = await lockConsignment(work, id);
  // Without `was`, the body is the whole bill, and what it leaves out is removed.
  const { ewayBillNo = null, ewayBillExpiry = null } = edit.was
    ? { ...stored, ...applyEdit(stored, edit) }
    : edit;
  if (stored.ewayBillNo === ewayBillNo && stored.ewayBillExpiry === ewayBillExpiry)
    return;
  if (EWAY_DONE_STATUSES.includes(stored.status)) {
    throw brokenRule(
      'not_editable',
      `${stored.number} is ${stored.status}, so its e-way bill can no longer be changed.`
    );
  }
  await work.tx
    .update(consignments)
    .set({ ewayBillNo, ewayBillExpiry, version: stored.version + 1, updatedAt: work.now })
    .where(eq(consignments.id, id));
  await addEvents(work, 'note', [stored], {
    note: { code: 'eway_bill_set', number: ewayBillNo, expiry: ewayBillExpiry },
  });
}

/** Tells staff once of each expiry. Rows are claimed first, so two servers cannot both tell. */
export async function remindOfLapsingBills(services: Services): Promise<void> {
  const today = indianDay(services.now());
  const isDue = and(
    between(consignments.ewayBillExpiry, today, lastLapsingDay(today)),
    sql`${consignments.ewayRemindedOf} is distinct from ${consignments.ewayBillExpiry}`,
    notInArray(consignments.status, EWAY_DONE_STATUSES),
    isNull(consignments.flag)
  );
  const companies = await services.database.db
    .selectDistinct({ companyId: consignments.companyId })
    .from(consignments)
    .where(isDue);
  for (const { companyId } of companies) {
    await inCompany(services, { companyId, member: null }, async (work) => {
      const claimed = await work.tx
        .update(consignments)
        .set({ ewayRemindedOf: sql`${consignments.ewayBillExpiry}` })
        .where(isDue)
        .returning();
      for (const { id, number, ewayBillExpiry } of claimed) {
        await notify(work, {
          event: 'needs_attention',
          coded: {
            code: 'eway_bill_lapsing',
            number,
            expiry: ewayBillExpiry as Day,
            today,
          },
          subject: 'consignment',
          subjectId: id,
        });
      }
    });
  }
}
