import { randomUUID } from 'node:crypto';
import type { NewPayment } from '@lorrybook/domain/invoices/payment-calls';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { isOneOf } from '../db/matching';
import type { ConsignmentRow } from '../db/schema/bookings';
import { entries } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { paymentEntry } from '../ledger/kinds/payment';
import { writeOffEntry } from '../ledger/kinds/write-off';
import { standingReceipts } from '../ledger/payments';
import { post } from '../ledger/post';
import { reverse } from '../ledger/reverse';
import { duesReader } from './collection';

/**
 * Takes the receipts off one locked, uninvoiced consignment and puts them on another. Both steps
 * are dated today with the same payer and holder, so no day's cash and no party's balance changes.
 */
export async function moveReceipts(
  work: Work,
  from: ConsignmentRow,
  to: ConsignmentRow
): Promise<void> {
  const standing = await standingReceipts(work, [from.id]);
  const payments = standing.filter(({ kind }) => kind === 'payment');
  if (payments.length === 0) return;
  const { leftToCollectPaise } = (await duesReader(work, [to]))(to);
  await reverse(work, isOneOf(entries.id, idsOf(standing)), {
    kind: 'reversal',
    note: `Moved to ${to.number}`,
  });
  const onNew = { consignmentId: to.id, originBranchId: to.originBranchId };
  const moved = payments.map((each) =>
    paymentEntry({
      ...{
        ...onNew,
        id: randomUUID(),
        amountPaise: each.amountPaise,
        tdsPaise: each.tdsPaise,
      },
      method: each.method as NewPayment['method'],
      partyId: each.partyId as string,
      branchId: each.branchId ?? undefined,
      driverId: each.driverId ?? undefined,
      tripId: each.tripId ?? undefined,
      reference: `Moved from ${from.number}`,
    })
  );
  const paidPaise = sumOf(payments, (each) =>
    each.partyId === to.payingPartyId ? settledBy(each) : 0
  );
  const amountPaise = leftToCollectPaise - paidPaise;
  const isRounded = paidPaise > 0 && amountPaise !== 0 && Math.abs(amountPaise) < 100;
  const rounding = {
    ...onNew,
    amountPaise,
    partyId: to.payingPartyId,
    receiptId: moved.at(-1)?.id,
  };
  await post(work, [
    ...moved,
    ...(isRounded
      ? [writeOffEntry({ ...rounding, reason: 'Rounded to the rupee' })]
      : []),
  ]);
}
