import type { Invoice } from '@lorrybook/domain/invoices/record';
import { isCredited } from '@lorrybook/domain/invoices/status';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { Badge, Caption, Card, ProgressBar, Row } from '@/components/kit';
import { balanceNote, dueLine, statusBadge } from '@/features/invoices/status-words';
import { BigAmount } from './amounts';

export function InvoiceHeadline({ invoice }: { invoice: Invoice }): ReactNode {
  const { status, balancePaise, totalPaise } = invoice;
  const due = dueLine(invoice, serverToday());
  const isOwed = balancePaise > 0;
  return (
    <Card role="group" aria-label="Standing" gap="$tight" padding="$margin">
      <Row justifyContent="space-between" gap="$apart">
        <Caption>{isOwed ? 'Balance due' : 'Total'}</Caption>
        <Badge {...statusBadge(invoice)} />
      </Row>
      <BigAmount paise={isOwed ? balancePaise : totalPaise} struck={status === 'void'} />
      {status === 'part_paid' && (
        <ProgressBar label="Settled" share={invoice.paidPaise / totalPaise} tone="good" />
      )}
      <Row
        justifyContent="space-between"
        columnGap="$apart"
        flexWrap="wrap"
        paddingTop="$tight"
      >
        <Caption color={`$${due.tone}`}>
          {status === 'paid' && !isCredited(invoice) ? 'Settled in full' : due.text}
        </Caption>
        <Caption>
          {status === 'part_paid'
            ? `of ${formatRupees(totalPaise)}`
            : balanceNote(invoice)}
        </Caption>
      </Row>
    </Card>
  );
}
