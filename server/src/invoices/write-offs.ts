import { Refusal } from '@lorrybook/domain/api/problem';
import {
  type Settlement,
  SMALL_WRITE_OFF_PAISE,
} from '@lorrybook/domain/invoices/payment-calls';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { and, eq } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { allocations, entries } from '../db/schema/ledger';
import type { MemberWork } from '../db/work';
import { type Bill, excessOf } from '../ledger/bills';
import { drawOn } from '../ledger/draw';
import type { Entry } from '../ledger/entry';
import { type WrittenOff, writeOffEntry } from '../ledger/kinds/write-off';
import { readPayments } from '../ledger/payments';

type WriteOff = Pick<Settlement, 'writeOffPaise' | 'writeOffReason'> &
  Pick<WrittenOff, 'partyId' | 'at' | 'receiptId'>;

function refuse(status: number, code: string, message: string): Refusal {
  return new Refusal(status, code, message, {
    errors: [{ path: 'writeOffPaise', message }],
  });
}

/** Earlier ones on the same bills count, so that a large one cannot be made in small steps. */
async function assertSmall(
  work: MemberWork,
  bills: readonly Bill[],
  paise: number
): Promise<void> {
  const earlier = await readPayments(
    work,
    and(isOneOf(allocations.billId, idsOf(bills)), eq(entries.kind, 'write_off'))
  );
  const earlierPaise = sumOf(earlier, (each) => (each.reversedAt ? 0 : each.amountPaise));
  if (earlierPaise + paise <= SMALL_WRITE_OFF_PAISE) return;
  const most = formatRupees(SMALL_WRITE_OFF_PAISE, { short: true });
  throw refuse(403, 'forbidden', `Only an admin can write off more than ${most}.`);
}

/** Writes off what payments leave on locked bills, oldest first. `paid` is in the bills' order. */
export async function writeOffsAfter(
  work: MemberWork,
  paid: readonly Entry[],
  bills: readonly Bill[],
  { writeOffPaise = 0, writeOffReason: reason = '', ...details }: WriteOff
): Promise<Entry[]> {
  if (writeOffPaise === 0) return [];
  const left = bills.map((bill, index) => {
    const settledPaise = sumOf(paid[index]?.settles ?? [], (each) => each.amountPaise);
    return {
      bill,
      payment: paid[index],
      paise: Math.max(-excessOf(bill) - settledPaise, 0),
    };
  });
  const leftPaise = sumOf(left, ({ paise }) => paise);
  const parts = drawOn(left, writeOffPaise);
  if (work.member.role !== 'admin')
    await assertSmall(
      work,
      parts.map(({ bill }) => bill),
      writeOffPaise
    );
  if (writeOffPaise > leftPaise) {
    throw refuse(
      409,
      'write_off_too_large',
      `Only ${formatRupees(leftPaise)} is left to write off.`
    );
  }
  return parts.map(({ bill, payment, paise }) =>
    writeOffEntry(
      {
        ...details,
        reason,
        amountPaise: paise,
        receiptId: payment?.id ?? details.receiptId,
      },
      bill
    )
  );
}
