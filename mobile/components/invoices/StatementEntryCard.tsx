import { entryDetail, formatBalance } from '@lorrybook/domain/documents/statement';
import {
  ENTRY_KIND_LABELS,
  type StatementEntry,
} from '@lorrybook/domain/invoices/account-calls';
import type { ReactNode } from 'react';
import { Caption, Card, Row } from '@/components/kit';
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
    <Card gap={2} paddingVertical={10} onPress={onPress}>
      <NamedAmount
        name={ENTRY_KIND_LABELS[entry.kind]}
        paise={entry.amountPaise}
        tone={entry.amountPaise < 0 ? 'good' : undefined}
      />
      <Row justifyContent="space-between" alignItems="flex-start" gap={12}>
        <Caption>{[entry.number, entryDetail(entry)].filter(Boolean).join('\n')}</Caption>
        <Caption flexShrink={0}>Bal. {formatBalance(entry.balancePaise)}</Caption>
      </Row>
    </Card>
  );
}
