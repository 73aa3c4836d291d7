import { applyEdit, type Edit } from '@lorrybook/domain/api/edits';
import { invalidField } from '@lorrybook/domain/api/problem';
import {
  MOST_BILLS_LISTED,
  type OverdueBill,
  reminderMessage,
} from '@lorrybook/domain/customers/reminder';
import type { Reminder } from '@lorrybook/domain/customers/reminder-calls';
import { type Day, indianDay } from '@lorrybook/domain/time';
import { sql } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { selectRows } from '../db/database';
import { lockRow } from '../db/lock-row';
import { parties } from '../db/schema/parties';
import type { MemberWork, Work } from '../db/work';
import { readAccount } from '../ledger/ageing';
import { followUpReader } from '../ledger/follow-ups';
import { UNPAID_BILLS } from '../ledger/unpaid-bills';
import { keepForParty } from './keep';
import { readPageUrl } from './link';

export async function readReminder(work: Work, partyId: string): Promise<Reminder> {
  const today = indianDay(work.now);
  const { party, ...account } = await readAccount(work, partyId);
  const followUp = (await followUpReader(work, [party.id]))(party.id);
  const bills = await selectRows<OverdueBill & { billCount: number }>(
    work.tx,
    sql`select number, due_at::text as "dueAt", total_paise - paid_paise as "balancePaise",
          count(*) over () as "billCount"
        from ${UNPAID_BILLS} where party_id = ${partyId} and due_at < ${today}::text::date
        order by due_at, number limit ${MOST_BILLS_LISTED}`
  );
  const arrears = {
    company: await readCompany(work),
    partyName: party.name,
    bills,
    billCount: bills[0]?.billCount ?? 0,
    overduePaise: account.outstandingPaise - account.notDuePaise,
    creditPaise: account.excessPaise,
    promisedOn: followUp.promisedOn,
    pageUrl: await readPageUrl(work, partyId),
  };
  return { ...followUp, message: reminderMessage(arrears, today) };
}

export async function markReminded(work: MemberWork, partyId: string): Promise<Reminder> {
  await keepForParty(work, partyId, {
    remindedAt: work.now,
    remindedByName: work.member.name,
  });
  return readReminder(work, partyId);
}

export async function notePromise(
  work: Work,
  partyId: string,
  edit: Edit<{ promisedOn: Day | null | undefined }>
): Promise<Reminder> {
  await lockRow(work, parties, partyId, 'Party');
  const before = await readReminder(work, partyId);
  const { promisedOn } = applyEdit(before, edit);
  if (promisedOn === undefined) return before;
  if (promisedOn && promisedOn < indianDay(work.now))
    throw invalidField('promisedOn', 'Choose today or a later day');
  await keepForParty(work, partyId, { promisedOn });
  const after = await readReminder(work, partyId);
  if (after.promisedOn !== promisedOn)
    throw invalidField('promisedOn', 'No bill is due by that day');
  return after;
}
