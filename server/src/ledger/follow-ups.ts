import type { FollowUp } from '@lorrybook/domain/customers/follow-up';
import { sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { customers } from '../db/schema/customers';
import type { Work } from '../db/work';
import { UNPAID_BILLS } from './unpaid-bills';

type Kept = FollowUp & { remindedByName: string | null };

const NONE: Kept = { remindedAt: null, remindedByName: null, promisedOn: null };

/** When each party was last reminded, and any promise that it has yet to keep. */
export async function followUpReader(
  { tx }: Work,
  partyIds: readonly string[]
): Promise<(partyId: string) => Kept> {
  const rows = await tx
    .select({
      id: customers.id,
      remindedAt: customers.remindedAt,
      remindedByName: customers.remindedByName,
      promisedOn: sql<string | null>`(select promised_on::text from ${UNPAID_BILLS}
        where party_id = customers.id and due_at <= promised_on limit 1)`,
    })
    .from(customers)
    .where(isOneOf(customers.id, partyIds));
  const kept = new Map(rows.map(({ id, ...followUp }) => [id, followUp]));
  return (partyId) => kept.get(partyId) ?? NONE;
}
