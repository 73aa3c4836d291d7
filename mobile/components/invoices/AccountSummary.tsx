import type { PartyAccount } from '@lorrybook/domain/invoices/account-calls';
import type { ReactNode } from 'react';
import { Caption, Card } from '@/components/kit';
import { AgeingBands } from './AgeingBands';
import { BigAmount, MoneyLine } from './amounts';

/** Where a party stands today. */
export function AccountSummary({ account }: { account: PartyAccount }): ReactNode {
  const { balancePaise, advancesPaise, excessPaise } = account;
  return (
    <Card role="group" aria-label="Balance" gap="$tight" padding="$margin">
      <Caption>
        {balancePaise < 0 ? 'In their credit today' : 'Owed to you today'}
      </Caption>
      <BigAmount paise={Math.abs(balancePaise)} />
      <AgeingBands brief ageing={account} />
      {advancesPaise > 0 && <MoneyLine minor label="Advances" paise={-advancesPaise} />}
      {excessPaise > 0 && <MoneyLine minor label="Paid in excess" paise={-excessPaise} />}
    </Card>
  );
}
