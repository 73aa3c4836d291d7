import { brokenRule } from '@lorrybook/domain/api/problem';
import type { StatusChange } from '@lorrybook/domain/bookings/calls';
import { assertCanMove } from '@lorrybook/domain/bookings/status';
import { isStaff } from '@lorrybook/domain/company/roles';
import { stepBounds } from '@lorrybook/domain/timeline';
import { forbidden } from '../auth/access';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import type { MemberWork } from '../db/work';
import { handToPartner } from '../partners/hand-over';
import { dateTypedStep } from '../timeline/dating';
import { arriveOne } from './arrive';

export async function changeStatus(
  work: MemberWork,
  id: string,
  change: StatusChange
): Promise<void> {
  const { status, note } = change;
  if (status === 'arrived') return arriveOne(work, id, change);
  if (!isStaff(work.member.role)) throw forbidden('staff');
  const consignment = await lockConsignment(work, id);
  assertCanMove(consignment, status);
  if (status === 'handed_to_partner') return handToPartner(work, consignment, change);
  if (status !== 'cancelled') {
    const way = status === 'delivered' ? 'its proof of delivery' : 'its trip';
    throw brokenRule(
      'invalid_transition',
      `${consignment.number} takes this step through ${way}.`
    );
  }
  const at = dateTypedStep(work, change.at, stepBounds([consignment.createdAt]));
  await moveConsignments(work, [consignment], status, { note, at });
  await placeGoods(work, [consignment], { kind: 'handed_over' }, at);
}
