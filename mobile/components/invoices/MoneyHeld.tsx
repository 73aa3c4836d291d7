import type { Ageing } from '@lorrybook/domain/invoices/account-calls';
import type { ReactNode } from 'react';
import { MoneyLine } from './amounts';

interface MoneyHeldProps {
  ageing: Ageing;
  /** Ends with the balance, where the figure above is not that. */
  withBalance?: boolean;
}

/** What sets the bands apart from the statement's balance. */
export function MoneyHeld({ ageing, withBalance = false }: MoneyHeldProps): ReactNode {
  const { advancesPaise, excessPaise, balancePaise } = ageing;
  return (
    <>
      {advancesPaise > 0 && (
        <MoneyLine minor label="Advances, not yet invoiced" paise={-advancesPaise} />
      )}
      {excessPaise > 0 && <MoneyLine minor label="Paid in excess" paise={-excessPaise} />}
      {withBalance && advancesPaise + excessPaise > 0 && (
        <MoneyLine
          label={balancePaise < 0 ? 'In credit' : 'Balance'}
          paise={Math.abs(balancePaise)}
        />
      )}
    </>
  );
}
