import { entryDetail, formatBalance } from '@lorrybook/domain/documents/statement';
import {
  ENTRY_KIND_LABELS,
  type StatementEntry,
} from '@lorrybook/domain/invoices/account-calls';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { Caption, Card, Row, Strong } from '@/components/kit';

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
      <Row justifyContent="space-between" gap={12}>
        <Strong>{ENTRY_KIND_LABELS[entry.kind]}</Strong>
        <Strong flexShrink={0} color={entry.amountPaise < 0 ? '$good' : '$ink'}>
          {formatRupees(entry.amountPaise)}
        </Strong>
      </Row>
      <Row justifyContent="space-between" alignItems="flex-start" gap={12}>
        <Caption>{[entry.number, entryDetail(entry)].filter(Boolean).join('\n')}</Caption>
        <Caption flexShrink={0}>Bal. {formatBalance(entry.balancePaise)}</Caption>
      </Row>
    </Card>
  );
}
