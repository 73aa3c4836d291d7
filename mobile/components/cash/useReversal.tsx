import { type CashEntry, titleOf } from '@lorrybook/domain/cash/record';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useState } from 'react';
import { reverseCashEntry } from '@/actions/cash';
import { useMe } from '@/api/session';
import { ReasonSheet } from '@/components/kit';

interface Reversal {
  /** Only an admin has it. */
  onReverse: ((entry: CashEntry) => void) | undefined;
  sheet: ReactNode;
}

/** The screen holds the sheet, since a list hands its cards from one entry to another. */
export function useReversal(): Reversal {
  const [entry, setEntry] = useState<CashEntry>();
  return {
    onReverse: useMe().member.role === 'admin' ? setEntry : undefined,
    sheet: entry && (
      <ReasonSheet
        title="Reverse this entry"
        message={`${titleOf(entry)}, ${formatRupees(Math.abs(entry.cashPaise || entry.bankPaise))}. Its opposite is entered today, and both stay in the books.`}
        action="Reverse entry"
        danger
        suggestions={['Wrong amount', 'Entered twice']}
        onSave={(reason) => reverseCashEntry(entry.id, reason)}
        onClose={() => setEntry(undefined)}
      />
    ),
  };
}
