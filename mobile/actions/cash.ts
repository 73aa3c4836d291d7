import type { CallBody } from '@lorrybook/domain/api/call';
import {
  cashEntryCalls,
  dayBookCalls,
  driverCashCalls,
} from '@lorrybook/domain/cash/calls';
import { type ExpenseHead, HEAD_LABELS } from '@lorrybook/domain/cash/heads';
import type { NewExpense } from '@lorrybook/domain/cash/input';
import type { DayBook } from '@lorrybook/domain/cash/record';
import { t } from '@lorrybook/domain/language/translate';
import type { Coded } from '@lorrybook/domain/messages/wording';
import { formatRupees } from '@lorrybook/domain/money';
import { serverNowIso } from '@/api/clock';
import { submitJob } from './queue';
import { REPEATABLE, write } from './write';

export const CASH_JOBS = {
  expense: ({ head, amountPaise }: { head: ExpenseHead; amountPaise: number }) =>
    `${t(HEAD_LABELS[head])}: ${formatRupees(amountPaise)}`,
};

/** False if it waits on the device. It has a line of its own, so no bill holds up a delivery. */
export async function saveExpense(
  tripId: string,
  { at = serverNowIso(), ...expense }: NewExpense,
  photo: string
): Promise<boolean> {
  const { id, head, amountPaise } = expense;
  const params = { id: tripId };
  const body = { ...expense, at };
  const label = { code: 'expense', head, amountPaise } satisfies Coded<typeof CASH_JOBS>;
  const job = { id, label, line: 'cash' };
  const { sent } = await (photo
    ? submitJob({
        ...job,
        call: driverCashCalls.spendWithBill,
        input: { params, body: { ...body, queued: 'true' } },
        files: { photo },
      })
    : submitJob({
        ...job,
        call: driverCashCalls.spend,
        input: { params, body: { ...body, queued: true } },
      }));
  return sent;
}

export function advanceToDriver(
  id: string,
  body: CallBody<typeof driverCashCalls.advance>
): Promise<unknown> {
  return write(driverCashCalls.advance, { params: { id }, body }, REPEATABLE);
}

export function takeHandIn(
  id: string,
  body: CallBody<typeof driverCashCalls.handIn>
): Promise<unknown> {
  return write(driverCashCalls.handIn, { params: { id }, body }, REPEATABLE);
}

export function enterAtBranch(
  id: string,
  body: CallBody<typeof dayBookCalls.enter>
): Promise<unknown> {
  return write(dayBookCalls.enter, { params: { id }, body }, REPEATABLE);
}

export function closeDay(body: CallBody<typeof dayBookCalls.close>): Promise<DayBook> {
  return write(dayBookCalls.close, { body }, REPEATABLE);
}

export function reverseCashEntry(id: string, reason: string): Promise<unknown> {
  return write(cashEntryCalls.reverse, { params: { id }, body: { reason } }, REPEATABLE);
}
