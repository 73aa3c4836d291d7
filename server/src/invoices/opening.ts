import { randomUUID } from 'node:crypto';
import { found, invalidField } from '@lorrybook/domain/api/problem';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import type { OpeningBalance } from '@lorrybook/domain/invoices/account-calls';
import { taxAmounts, taxBasis } from '@lorrybook/domain/invoices/tax';
import { idsOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { isOneOf } from '../db/matching';
import { IS_OPENING, invoices } from '../db/schema/invoices';
import { payments } from '../db/schema/payments';
import type { Work } from '../db/work';
import { partiesById } from '../parties/queries';
import { settle } from './locks';

/** Sets or replaces up to 1,000 parties' opening balances. What was paid against one still counts. */
export async function setOpeningBalances(
  work: Work,
  balances: readonly (OpeningBalance & { partyId: string })[]
): Promise<void> {
  if (balances.length === 0) return;
  if (balances.some(({ asOf }) => asOf > indianDay(work.now))) {
    throw invalidField('asOf', 'Enter today or an earlier day');
  }
  const { tx } = work;
  const company = await readCompany(work);
  const named = await partiesById(
    work,
    balances.map(({ partyId }) => partyId)
  );
  const pickupStateCode = gstinStateCode(company.gstin);
  const rows = balances.map(({ partyId, amountPaise, asOf }) => {
    const payer = found(named.get(partyId), 'Party');
    const untaxed = taxBasis({ company, payer, pickupStateCode, treatment: 'exempt' });
    return {
      id: randomUUID(),
      kind: 'opening' as const,
      status: 'issued' as const,
      partyId,
      partyName: payer.name,
      consignmentIds: [],
      pickupStateCode,
      sac: company.sac,
      ...untaxed,
      ...taxAmounts(0, untaxed),
      totalPaise: amountPaise,
      issuedAt: asOf,
      dueAt: asOf,
      createdAt: work.now,
    };
  });
  const saved = await tx
    .insert(invoices)
    .values(rows)
    .onConflictDoUpdate({
      target: [invoices.companyId, invoices.partyId],
      targetWhere: IS_OPENING,
      set: {
        totalPaise: sql`excluded.total_paise`,
        issuedAt: sql`excluded.issued_at`,
        dueAt: sql`excluded.due_at`,
      },
    })
    .returning();
  await settle(work, saved, () => 0);
  const cleared = saved.filter(({ totalPaise }) => totalPaise === 0);
  const paymentsOnIt = tx
    .select()
    .from(payments)
    .where(eq(payments.invoiceId, invoices.id));
  await tx
    .delete(invoices)
    .where(and(isOneOf(invoices.id, idsOf(cleared)), notExists(paymentsOnIt)));
}
