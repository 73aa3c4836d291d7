import { invalidField, notFound } from '@lorrybook/domain/api/problem';
import type { Advance, HandIn, NewExpense } from '@lorrybook/domain/cash/input';
import { isStaff } from '@lorrybook/domain/company/roles';
import { and, eq } from 'drizzle-orm';
import { forbidden } from '../auth/access';
import { readBranch } from '../company/branches';
import { members } from '../db/schema/company';
import { entries } from '../db/schema/ledger';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import type { Entry } from '../ledger/entry';
import type { Handler } from '../ledger/holders';
import { drawerEntry, driverAdvanceEntry } from '../ledger/kinds/cash-moves';
import { expenseEntry, type Moved } from '../ledger/kinds/expense';
import { post } from '../ledger/post';
import { lockTrip } from '../trips/access';
import { paidAt } from './dating';
import { atTheWheel } from './driver-cash';

/** Someone who drives the trip or once did, or who took money on it through a link since ended. */
async function driverOn({ tx }: MemberWork, trip: TripRow, id: string): Promise<string> {
  if ([trip.driverMemberId, trip.linkMemberId, ...trip.formerDriverIds].includes(id))
    return id;
  if (
    await tx.$count(entries, and(eq(entries.tripId, trip.id), eq(entries.driverId, id)))
  )
    return id;
  if (!(await tx.$count(members, eq(members.id, id)))) throw notFound('Member');
  throw invalidField('memberId', 'Choose someone who has driven this trip');
}

/** A driver spends only what he holds himself. */
async function payerOf(
  work: MemberWork,
  trip: TripRow,
  { branchId, memberId }: NewExpense
): Promise<Handler> {
  const { id, role } = work.member;
  if (!isStaff(role)) {
    if (branchId || (memberId ?? id) !== id) throw forbidden('staff');
    return { driverId: id };
  }
  if (branchId) return { branchId: (await readBranch(work, branchId)).id };
  return { driverId: await driverOn(work, trip, memberId ?? atTheWheel(trip)) };
}

async function postOnTrip(work: MemberWork, tripId: string, entry: Entry): Promise<void> {
  await post(work, [{ ...entry, tripId }]);
  work.announce({ topic: 'trip', id: tripId });
}

/** Bills come late, so the trip may have ended, or gone to another driver. */
export async function spendOnTrip(
  work: MemberWork,
  tripId: string,
  expense: NewExpense
): Promise<void> {
  const { id, head, amountPaise, method, note } = expense;
  const payer = await payerOf(work, await lockTrip(work, tripId), expense);
  const spent = { id, amountPaise, method, note, at: paidAt(work, expense), ...payer };
  await postOnTrip(work, tripId, expenseEntry(spent, head));
}

async function betweenDriverAndBranch(
  work: MemberWork,
  tripId: string,
  { id, amountPaise, note, memberId, branchId, ...timing }: HandIn
): Promise<Omit<Moved, 'method'> & { branchId: string; driverId: string }> {
  const driverId = await driverOn(work, await lockTrip(work, tripId), memberId);
  await readBranch(work, branchId);
  return { id, amountPaise, note, driverId, branchId, at: paidAt(work, timing) };
}

export async function advanceToDriver(
  work: MemberWork,
  tripId: string,
  advance: Advance
): Promise<void> {
  const given = await betweenDriverAndBranch(work, tripId, advance);
  await postOnTrip(
    work,
    tripId,
    driverAdvanceEntry({ ...given, method: advance.method })
  );
}

export async function takeHandIn(
  work: MemberWork,
  tripId: string,
  handIn: HandIn
): Promise<void> {
  const taken = await betweenDriverAndBranch(work, tripId, handIn);
  const his = { account: 'driver_cash', holderId: taken.driverId } as const;
  await postOnTrip(work, tripId, drawerEntry('hand_in', taken, 1, his));
}
