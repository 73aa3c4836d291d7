import { type TallyLedger, tallyCalls } from '@lorrybook/domain/accountant/calls';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { REPEATABLE, write } from './write';

export type LedgerNaming = EditBody<typeof tallyCalls.nameLedger>;

export function nameLedger(account: string, body: LedgerNaming): Promise<TallyLedger> {
  return write(tallyCalls.nameLedger, { params: { account }, body }, REPEATABLE);
}

export function namePartyLedger(id: string, body: LedgerNaming): Promise<TallyLedger> {
  return write(tallyCalls.namePartyLedger, { params: { id }, body }, REPEATABLE);
}
