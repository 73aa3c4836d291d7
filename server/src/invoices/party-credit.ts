import { randomUUID } from 'node:crypto';
import { brokenRule, found, Refusal } from '@lorrybook/domain/api/problem';
import type { CreditUse } from '@lorrybook/domain/invoices/payment-calls';
import { spreadReceipt } from '@lorrybook/domain/invoices/spread';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { indianDay } from '@lorrybook/domain/time';
import { someOf } from '@lorrybook/domain/words';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { invoices } from '../db/schema/invoices';
import { payments } from '../db/schema/payments';
import type { MemberWork, Work } from '../db/work';
import {
  assertInForce,
  type Balance,
  lockBalances,
  oldestFirst,
  readInvoiceRow,
  settle,
} from './locks';

const MAX_SOURCES = 1000;

const excessOf = ({ paidPaise, totalPaise }: Balance): number => paidPaise - totalPaise;
const nameOf = ({ number }: Balance): string => number ?? 'the opening balance';

function tooMuch(message: string): Refusal {
  return new Refusal(409, 'credit_too_large', message, {
    errors: [{ path: 'amountPaise', message }],
  });
}

/** Moves a party's excess, oldest first, onto one of its invoices. Each part names the other end. */
export async function applyCredit(
  work: MemberWork,
  invoiceId: string,
  { id, amountPaise }: CreditUse
): Promise<void> {
  const { partyId } = await readInvoiceRow(work, invoiceId);
  const isOverpaid = and(
    eq(invoices.partyId, partyId),
    gt(invoices.paidPaise, invoices.totalPaise)
  );
  const locked = await lockBalances(work, or(eq(invoices.id, invoiceId), isOverpaid));
  const invoice = await readInvoiceRow(work, invoiceId);
  assertInForce(invoice, 'use credit');
  const duePaise = Math.max(-excessOf(invoice), 0);
  if (amountPaise > duePaise) {
    throw tooMuch(`Only ${formatRupees(duePaise)} is due on ${invoice.number}.`);
  }
  const sources = locked
    .filter((each) => each.id !== invoiceId)
    .sort(oldestFirst)
    .slice(0, MAX_SOURCES);
  const creditPaise = sumOf(sources, excessOf);
  if (amountPaise > creditPaise) {
    throw tooMuch(`Only ${formatRupees(creditPaise)} of their credit can be used.`);
  }

  const taken = spreadReceipt({ amountPaise, tdsPaise: 0 }, sources.map(excessOf));
  const drawnOn = sources.slice(0, taken.length);
  const parts = [
    { id, invoiceId, amountPaise, reference: someOf(drawnOn.map(nameOf)) },
    ...drawnOn.map((source, index) => ({
      id: randomUUID(),
      invoiceId: source.id,
      amountPaise: -found(taken[index], 'Part').amountPaise,
      reference: nameOf(invoice),
    })),
  ];
  await work.tx.insert(payments).values(
    parts.map((part) => ({
      ...part,
      partyId,
      spreadId: id,
      tdsPaise: 0,
      method: 'credit' as const,
      at: work.now,
      receivedOn: indianDay(work.now),
      byName: work.member.name,
    }))
  );
  const changes = new Map(parts.map((part) => [part.invoiceId, part.amountPaise]));
  await settle(work, [invoice, ...drawnOn], (each) => changes.get(each.id) ?? 0);
}

/** Refuses to take back money that has since gone, as credit, to another invoice. */
export async function assertCreditStands(
  { tx }: Work,
  rows: readonly Balance[],
  changeFor: (row: Balance) => number
): Promise<void> {
  const reopened = rows.filter(
    (row) => excessOf(row) >= 0 && excessOf(row) + changeFor(row) < 0
  );
  const [used] = await tx
    .select({ on: payments.reference })
    .from(payments)
    .where(
      and(
        isOneOf(payments.invoiceId, idsOf(reopened)),
        lt(payments.amountPaise, 0),
        isNull(payments.reversedAt)
      )
    )
    .limit(1);
  if (!used) return;
  throw brokenRule(
    'credit_was_used',
    `Some of this was used as credit on ${used.on}. Reverse that first.`
  );
}
