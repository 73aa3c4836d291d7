import type { HireKind } from '@lorrybook/domain/hire/kinds';
import type { PaymentMethod } from '@lorrybook/domain/invoices/record';
import { debit, type Entry, type Line } from '../entry';
import { moneyLine } from '../holders';

export interface Hired extends Pick<Entry, 'id' | 'note' | 'amountPaise'> {
  kind: HireKind;
  /** The truck's owner. */
  partyId: string;
  tripId: string;
  method?: PaymentMethod;
  branchId?: string;
}

function otherSide({ kind, amountPaise, method, branchId }: Hired): Line {
  if (method) return moneyLine({ method, branchId }, -amountPaise);
  if (kind === 'hire_tds') return debit('tds_payable', -amountPaise);
  return debit('lorry_hire', kind === 'hire_deduction' ? -amountPaise : amountPaise);
}

/** An owner's account is not `party`, so that he can be a customer too and neither shows in the other. */
export function hireEntry(hired: Hired): Entry {
  const line = otherSide(hired);
  return {
    ...hired,
    lines: [line, debit('truck_owner', -line.amountPaise, hired.partyId)],
  };
}
