import type { NewExpense } from '@lorrybook/domain/cash/input';
import { isStaff } from '@lorrybook/domain/company/roles';
import { forbidden } from '../auth/access';
import { readBranch } from '../company/branches';
import type { MemberWork } from '../db/work';
import type { Handler } from '../ledger/holders';
import { expenseEntry } from '../ledger/kinds/expense';
import { post } from '../ledger/post';
import { lockTrip } from '../trips/access';
import { paidAt } from './dating';

/** A driver spends only what he holds himself, on a trip that is or once was his. */
export async function spendOnTrip(
  work: MemberWork,
  tripId: string,
  { id, head, amountPaise, method, note, branchId, ...timing }: NewExpense
): Promise<void> {
  const { member } = work;
  const trip = await lockTrip(work, tripId);
  const isOffice = isStaff(member.role);
  if (branchId && !isOffice) throw forbidden('staff');
  const payer: Handler = branchId
    ? { branchId: (await readBranch(work, branchId)).id }
    : { driverId: isOffice ? (trip.linkMemberId ?? trip.driverMemberId) : member.id };
  const at = paidAt(work, timing);
  await post(work, [
    expenseEntry({ id, at, amountPaise, method, note, tripId, ...payer }, head),
  ]);
  work.announce({ topic: 'trip', id: tripId });
}
