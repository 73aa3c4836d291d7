import { randomUUID } from 'node:crypto';
import { found } from '@lorrybook/domain/api/problem';
import { billedExpenseSchema } from '@lorrybook/domain/cash/input';
import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { expenseBills } from '../db/schema/cash';
import { entries } from '../db/schema/ledger';
import { asMember, type MemberWork } from '../db/work';
import { writeOnce } from '../db/write-once';
import { fileField } from '../http/multipart';
import { preparePhoto } from '../pods/images';
import { keepFiles, putLooseFiles } from '../pods/loose-files';
import type { Services } from '../services';
import { spendOnTrip } from './trip-entries';

export const billUploadSchema = billedExpenseSchema.extend({
  photo: fileField('a photo'),
});

/** As with a POD, the photo is stored first. One that a retry or a refusal leaves loose is removed. */
export async function spendWithBill(
  services: Services,
  member: Member,
  tripId: string,
  { photo, ...expense }: z.output<typeof billUploadSchema>
): Promise<{ id: string }> {
  const { id } = expense;
  const { companyId } = member;
  const photoPath = `${companyId}/bills/${randomUUID()}.jpg`;
  const { bytes } = await services.heavy.run('pictures', companyId, async () =>
    preparePhoto(await photo.read())
  );
  await putLooseFiles(services, companyId, new Map([[photoPath, bytes]]));
  return asMember(services, member, (work) =>
    writeOnce(
      work,
      { id, kind: 'bill', content: [tripId, expense, photo.digest] },
      async () => {
        await spendOnTrip(work, tripId, expense);
        await keepFiles(work, [photoPath]);
        await work.tx.insert(expenseBills).values({ id, photoPath });
      },
      async () => ({ id })
    )
  );
}

/** A driver sees only the bills that he paid. */
export async function billPathOf(
  { tx, member }: MemberWork,
  id: string
): Promise<string> {
  const [bill] = await tx
    .select({ path: expenseBills.photoPath })
    .from(expenseBills)
    .innerJoin(entries, eq(entries.id, expenseBills.id))
    .where(
      and(
        eq(expenseBills.id, id),
        isStaff(member.role) ? undefined : eq(entries.driverId, member.id)
      )
    );
  return found(bill, 'Picture').path;
}
