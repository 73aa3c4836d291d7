import { sql } from 'drizzle-orm';
import { IS_UNSETTLED } from '../db/schema/invoices';
import { DEBIT_NOTE_DAY } from './bills';

/** Every bill that has a balance. An opening balance has no number and no invoice. */
export const UNPAID_BILLS = sql`(
  select id, party_id, id as invoice_id, number, issued_at, due_at, total_paise, paid_paise
  from invoices where ${IS_UNSETTLED} and paid_paise < total_paise
  union all
  select id, party_id, invoice_id, number, coalesce(${DEBIT_NOTE_DAY}, due_at), due_at, total_paise, paid_paise
  from other_bills where paid_paise < total_paise
) as unpaid_bills`;
