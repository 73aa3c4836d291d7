import type { Account, EntryKind, EntryRow } from '../db/schema/ledger';
import type { Bill } from './bills';

export interface Line {
  account: Account;
  holderId?: string | null;
  /** A debit is above 0. */
  amountPaise: number;
  /** Left out, the entry's. */
  kind?: EntryKind;
}

export interface Allocation {
  id?: string;
  /** Locked, and as it is now. */
  bill: Bill;
  amountPaise: number;
}

type Written = Omit<EntryRow, 'companyId' | 'ordinal' | 'enteredAt' | 'byName'>;

/** What a file in `kinds/` gives to `post`. Its time is now, and its day that of its time. */
export interface Entry extends Partial<Written> {
  kind: EntryKind;
  amountPaise: number;
  lines: Line[];
  settles?: Allocation[];
  /** For a reversal: where the lines that it undoes end. */
  follows?: { ordinal: number; position: number };
}

export function debit(account: Account, paise: number, holderId?: string | null): Line {
  return { account, amountPaise: paise, holderId };
}

export function credit(account: Account, paise: number, holderId?: string | null): Line {
  return debit(account, -paise, holderId);
}

/** Leaves out the lines of a tax or a sum that an entry does not have. */
export function nonZero(...all: Line[]): Line[] {
  return all.filter(({ amountPaise }) => amountPaise !== 0);
}
