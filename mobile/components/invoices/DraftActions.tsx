import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import type { ReactNode } from 'react';
import { discardDraft, issueDraft } from '@/actions/invoices';
import { Button, confirm, Row, toastDone, useAction } from '@/components/kit';
import type { InvoiceDay } from '@/features/invoices/invoice-day';
import { useNav } from '@/navigation/useNav';
import { OfflineNote } from './OfflineNote';

export function DraftActions({
  invoice,
  day,
}: {
  invoice: InvoiceDetail;
  day: InvoiceDay;
}): ReactNode {
  const nav = useNav();
  const issue = useAction(async () => {
    toastDone(`${(await issueDraft(invoice, day ?? undefined)).number} issued`);
  });
  const discard = useAction(async () => {
    const agreed = await confirm({
      title: 'Discard this draft?',
      message: 'Its consignments stay unbilled, and can be invoiced later.',
      action: 'Discard draft',
      danger: true,
    });
    if (!agreed) return;
    await discardDraft(invoice.id);
    toastDone('Draft discarded');
    nav.finish();
  });
  return (
    <>
      <OfflineNote />
      <Row gap="$near">
        <Button
          kind="secondary"
          label="Discard"
          busy={discard.busy}
          onPress={discard.run}
        />
        <Button
          grow
          label="Issue invoice"
          disabled={invoice.obstacle !== null || day === null}
          busy={issue.busy}
          onPress={issue.run}
        />
      </Row>
    </>
  );
}
