import type { Invoice } from '@lorrybook/domain/invoices/record';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { Badge, Caption, Card, Row, Strong } from '@/components/kit';
import { balanceNote, dueLine, statusBadge } from '@/features/invoices/standing';

interface InvoiceCardProps {
  invoice: Invoice;
  onPress: () => void;
}

export function InvoiceCard({ invoice, onPress }: InvoiceCardProps): ReactNode {
  const due = dueLine(invoice, serverToday());
  const isVoid = invoice.status === 'void';
  return (
    <Card gap={4} onPress={onPress}>
      <Row justifyContent="space-between" gap={12}>
        <Strong numberOfLines={1}>{invoice.partyName}</Strong>
        <Strong
          flexShrink={0}
          color={isVoid ? '$inkSoft' : '$ink'}
          textDecorationLine={isVoid ? 'line-through' : 'none'}
        >
          {formatRupees(invoice.totalPaise)}
        </Strong>
      </Row>
      <Row justifyContent="space-between" columnGap={12} flexWrap="wrap">
        <Caption>{invoice.number ?? 'No number yet'}</Caption>
        <Caption>{balanceNote(invoice)}</Caption>
      </Row>
      <Row justifyContent="space-between" gap={12}>
        <Caption color={`$${due.tone}`}>{due.text}</Caption>
        <Badge {...statusBadge(invoice.status)} />
      </Row>
    </Card>
  );
}
