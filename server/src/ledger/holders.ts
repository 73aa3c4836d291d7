import type { PaymentMethod } from '@lorrybook/domain/invoices/record';
import { and, eq, sql } from 'drizzle-orm';
import { branches, members } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { formerDrivers, trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { debit, type Line } from './entry';

/** Who handled money: a branch, or a driver on a trip. */
export interface Handler {
  branchId?: string;
  driverId?: string;
  tripId?: string;
}

/** Money coming in, or going out if below 0. Cash stays with its handler. */
export function moneyLine(
  { method, branchId, driverId }: Handler & { method: PaymentMethod },
  paise: number
): Line {
  if (method !== 'cash') return debit('bank', paise);
  return driverId
    ? debit('driver_cash', paise, driverId)
    : debit('branch_cash', paise, branchId);
}

/** The member's own branch. For one who has none it is `otherwise`, or the company's first. */
export async function atCounter(
  { tx, member }: MemberWork,
  otherwise?: string | null
): Promise<Handler> {
  const branchId = member.branchId ?? otherwise;
  if (branchId) return { branchId };
  const [first] = await tx
    .select({ branchId: branches.id })
    .from(branches)
    .orderBy(branches.ordinal)
    .limit(1);
  return first ?? {};
}

/**
 * The driver who had the trip when it delivered the goods, for whom staff may be entering it. It counts as
 * collected by his branch, or by the goods' if he has none.
 */
export async function atDoor(
  work: MemberWork,
  goods: { id: string; originBranchId: string; destBranchId: string | null }
): Promise<Handler> {
  const driverThen = sql`coalesce((
    select ${formerDrivers.memberId} from ${formerDrivers}
    where ${formerDrivers.tripId} = ${trips.id} and ${formerDrivers.until} > ${legs.leftAt}
    order by ${formerDrivers.until} limit 1), ${trips.driverMemberId})`;
  const [trip] = await work.tx
    .select({ tripId: trips.id, driverId: members.id, branchId: members.branchId })
    .from(legs)
    .innerJoin(trips, eq(trips.id, legs.tripId))
    .innerJoin(members, eq(members.id, driverThen))
    .where(and(eq(legs.consignmentId, goods.id), eq(legs.outcome, 'delivered')));
  if (!trip) return atCounter(work, goods.destBranchId);
  const { member } = work;
  const taker =
    member.role === 'driver'
      ? { ...trip, driverId: member.id, branchId: member.branchId }
      : trip;
  return {
    ...taker,
    branchId: taker.branchId ?? goods.destBranchId ?? goods.originBranchId,
  };
}
