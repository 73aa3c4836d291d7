import { addDays, indianDay } from '@lorrybook/domain/time';
import {
  FIRST_REMINDER_DAYS,
  LAST_REMINDER_DAYS,
  type Lapse,
  lapsesOf,
  PAPERS,
} from '@lorrybook/domain/vehicles/papers';
import { eq, lte, or } from 'drizzle-orm';
import { vehicles } from '../db/schema/vehicles';
import { inCompany, type Work } from '../db/work';
import { notify } from '../notifications/notify';
import type { Services } from '../services';

/** A new date, or the coming of the last week, is another reminder. */
function reminderOf({ paper, expiry, daysLeft }: Lapse): string {
  return `${paper} ${expiry} ${daysLeft <= LAST_REMINDER_DAYS ? 'last' : 'first'}`;
}

async function remindOf(
  work: Work,
  vehicle: typeof vehicles.$inferSelect,
  lapses: Lapse[]
): Promise<void> {
  const { id, vehicleNo, reminders } = vehicle;
  const untold = lapses.filter((lapse) => !reminders.includes(reminderOf(lapse)));
  if (untold.length === 0) return;
  await work.tx
    .update(vehicles)
    .set({ reminders: lapses.map(reminderOf) })
    .where(eq(vehicles.id, id));
  for (const lapse of untold) {
    await notify(work, {
      event: 'needs_attention',
      coded: { code: 'paper_lapsing', vehicleNo, ...lapse },
      subject: 'vehicle',
      subjectId: id,
    });
  }
}

/** Rows are locked first, so two servers cannot both tell. */
export async function remindOfLapsingPapers(services: Services): Promise<void> {
  const today = indianDay(services.now());
  const isDue = or(
    ...PAPERS.map((paper) => lte(vehicles[paper], addDays(today, FIRST_REMINDER_DAYS)))
  );
  const companies = await services.database.db
    .selectDistinct({ companyId: vehicles.companyId })
    .from(vehicles)
    .where(isDue);
  for (const { companyId } of companies) {
    await inCompany(services, { companyId, member: null }, async (work) => {
      const due = await work.tx
        .select()
        .from(vehicles)
        .where(isDue)
        .orderBy(vehicles.id)
        .for('no key update');
      for (const vehicle of due) await remindOf(work, vehicle, lapsesOf(vehicle, today));
    });
  }
}
