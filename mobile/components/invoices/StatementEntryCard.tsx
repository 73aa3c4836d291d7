import { entryDetail, formatBalance } from '@lorrybook/domain/documents/statement';
import {
  ENTRY_KIND_LABELS,
  type StatementEntry,
} from '@lorrybook/domain/invoices/account-calls';
import type { ReactNode } from 'react';
import { Caption, Card, Spread } from '@/components/kit';
import { NamedAmount } from './amounts';

interface StatementEntryCardProps {
  entry: StatementEntry;
  onPress?: () => unknown;
}

export function StatementEntryCard({
  entry,
  onPress,
}: StatementEntryCardProps): ReactNode {
  return (
    <Card gap="$hair" paddingVertical="$easy" onPress={onPress}>
      <NamedAmount
        name={ENTRY_KIND_LABELS[entry.kind]}
        paise={entry.amountPaise}
        tone={entry.amountPaise < 0 ? 'good' : undefined}
      />
      <Spread>
        <Caption>
          {[entry.number, entryDetail(entry)].filter(Boolean).join(' · ')}
        </Caption>
        <Caption>Bal. {formatBalance(entry.balancePaise)}</Caption>
      </Spread>
    </Card>
  );
}
