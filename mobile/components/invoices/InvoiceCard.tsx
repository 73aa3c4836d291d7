import type { Invoice } from '@lorrybook/domain/invoices/record';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { Badge, Caption, Card, Row, Spread } from '@/components/kit';
import { balanceNote, dueLine, statusBadge } from '@/features/invoices/status-words';
import { NamedAmount } from './amounts';

interface InvoiceCardProps {
  invoice: Invoice;
  onPress: () => void;
}

export function InvoiceCard({ invoice, onPress }: InvoiceCardProps): ReactNode {
  const due = dueLine(invoice, serverToday());
  return (
    <Card gap="$tight" onPress={onPress}>
      <NamedAmount
        name={invoice.partyName}
        paise={invoice.totalPaise}
        struck={invoice.status === 'void'}
      />
      <Spread>
        <Caption>{invoice.number ?? 'No number yet'}</Caption>
        <Caption>{balanceNote(invoice)}</Caption>
      </Spread>
      <Row justifyContent="space-between" gap="$apart">
        <Caption color={`$${due.tone}`}>{due.text}</Caption>
        <Badge {...statusBadge(invoice)} />
      </Row>
    </Card>
  );
}
