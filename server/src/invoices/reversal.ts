import type { Reversal } from '@lorrybook/domain/invoices/payment-calls';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { and, eq, isNull } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { isOneOf } from '../db/matching';
import { invoices } from '../db/schema/invoices';
import { payments } from '../db/schema/payments';
import type { MemberWork } from '../db/work';
import { type Balance, lockBalances, settle } from './locks';
import { assertCreditStands } from './party-credit';
import { readPayment } from './payments';

/** Asked again, it leaves the first reversal as it is. */
export async function reversePayment(
  work: MemberWork,
  id: string,
  { reason, wholeReceipt }: Reversal
): Promise<void> {
  const { consignmentId, spreadId, method } = await readPayment(work, id);
  // While its consignment is locked, a receipt can neither join an invoice nor leave one.
  if (consignmentId) {
    await lockConsignment(work, consignmentId);
    work.announce({ topic: 'consignment', id: consignmentId });
  }
  const isWhole = wholeReceipt || method === 'credit';
  const isChosen = and(
    isWhole && spreadId ? eq(payments.spreadId, spreadId) : eq(payments.id, id),
    isNull(payments.reversedAt)
  );
  const chosen = await work.tx.select().from(payments).where(isChosen);
  const settled = await lockBalances(
    work,
    isOneOf(
      invoices.id,
      chosen.flatMap(({ invoiceId }) => invoiceId ?? [])
    )
  );
  const reversed = await work.tx
    .update(payments)
    .set({
      reversedAt: work.now,
      reversedOn: indianDay(work.now),
      reversedByName: work.member.name,
      reversalReason: reason,
    })
    .where(isChosen)
    .returning();
  const reversedOn = groupBy(reversed, ({ invoiceId }) => invoiceId);
  const changed = settled.filter((invoice) => reversedOn.has(invoice.id));
  const changeFor = ({ id }: Balance): number =>
    -sumOf(reversedOn.get(id) ?? [], settledBy);
  await assertCreditStands(work, changed, changeFor);
  await settle(work, changed, changeFor);
}
