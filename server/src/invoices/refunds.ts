import { found } from '@lorrybook/domain/api/problem';
import type { NewRefund, Refund } from '@lorrybook/domain/invoices/payment-calls';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { and, eq, or } from 'drizzle-orm';
import { lockConsignments } from '../bookings/locks';
import { isOneOf } from '../db/matching';
import { entries } from '../db/schema/ledger';
import type { MemberWork, Work } from '../db/work';
import { type HeldMoney, moneyHeld } from '../ledger/advances';
import { lockCredit } from '../ledger/bills';
import { drawOn } from '../ledger/draw';
import { atCounter } from '../ledger/holders';
import { refundEntry } from '../ledger/kinds/refund';
import { post } from '../ledger/post';
import { reverse } from '../ledger/reverse';
import { readParty } from '../parties/queries';
import { drawCredit, tooMuch } from './party-credit';
import { dated } from './payments';

/** While its consignment is locked, an advance can neither be reversed nor join an invoice. */
async function lockHeld(
  work: Work,
  partyId: string,
  consignmentId?: string
): Promise<HeldMoney[]> {
  const seen = await moneyHeld(work, partyId, consignmentId);
  const ids = consignmentId ? [consignmentId] : seen.map((each) => each.consignmentId);
  if (ids.length === 0) return [];
  await lockConsignments(work, ids);
  const held = await moneyHeld(work, partyId, consignmentId);
  return held.filter((each) => ids.includes(each.consignmentId));
}

/** Returns what a party overpaid, and then its advances that will never be billed. */
export async function refundParty(
  work: MemberWork,
  partyId: string,
  { id, amountPaise, consignmentId, reference, reason, ...refund }: NewRefund
): Promise<void> {
  const { name } = await readParty(work, partyId);
  const held = await lockHeld(work, partyId, consignmentId);
  const drawn = consignmentId
    ? []
    : drawCredit(await lockCredit(work, partyId), amountPaise);
  const excessPaise = sumOf(drawn, (each) => each.amountPaise);
  const returned = drawOn(held, amountPaise - excessPaise);
  const mostPaise = excessPaise + sumOf(returned, ({ paise }) => paise);
  if (amountPaise > mostPaise)
    throw tooMuch(`Only ${formatRupees(mostPaise)} can be refunded to ${name}.`);

  const note = [reference, reason].filter(Boolean).join(', ');
  const whole = { ...dated(work, refund), ...(await atCounter(work)), partyId, note };
  const [first, ...rest] = [
    ...(excessPaise > 0
      ? [refundEntry({ ...whole, amountPaise: excessPaise }, drawn)]
      : []),
    ...returned.map(({ paise, ...goods }) =>
      refundEntry({ ...whole, ...goods, amountPaise: paise })
    ),
  ];
  await post(work, [
    { ...found(first, 'Refund'), id },
    ...rest.map((part) => ({ ...part, receiptId: id })),
  ]);

  // With all of a booking's money gone, so is the rounding that came with it.
  const emptied = returned.filter(({ paise }, index) => paise === held[index]?.paise);
  const isRounding = and(
    isOneOf(
      entries.consignmentId,
      emptied.map((each) => each.consignmentId)
    ),
    eq(entries.partyId, partyId),
    eq(entries.kind, 'write_off')
  );
  await reverse(work, isRounding, { kind: 'reversal', note: 'Refunded' });
  for (const each of returned)
    work.announce({ topic: 'consignment', id: each.consignmentId });
}

export async function readRefund({ tx }: Work, id: string): Promise<Refund> {
  const parts = await tx
    .select()
    .from(entries)
    .where(
      and(or(eq(entries.id, id), eq(entries.receiptId, id)), eq(entries.kind, 'refund'))
    );
  const { partyId, method, note, at, byName } = found(parts[0], 'Refund');
  return {
    id,
    partyId: found(partyId, 'Party'),
    amountPaise: -sumOf(parts, (part) => part.amountPaise),
    method: found(method, 'Method'),
    reference: note,
    at,
    byName: found(byName, 'Member'),
  };
}
