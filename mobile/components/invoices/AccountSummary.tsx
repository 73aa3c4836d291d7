import type { PartyAccount } from '@lorrybook/domain/invoices/account-calls';
import type { ReactNode } from 'react';
import { Caption, Card } from '@/components/kit';
import { AgeingBands } from './AgeingBands';
import { BigAmount } from './amounts';
import { MoneyHeld } from './MoneyHeld';

/** Where a party stands today. */
export function AccountSummary({ account }: { account: PartyAccount }): ReactNode {
  const { balancePaise } = account;
  return (
    <Card role="group" aria-label="Balance" gap="$tight" padding="$margin">
      <Caption>
        {balancePaise < 0 ? 'In their credit today' : 'Owed to you today'}
      </Caption>
      <BigAmount paise={Math.abs(balancePaise)} />
      <AgeingBands brief ageing={account} />
      <MoneyHeld ageing={account} />
    </Card>
  );
}
