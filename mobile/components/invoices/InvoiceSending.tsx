import { FileText } from '@icons/FileText';
import { Link } from '@icons/Link';
import { Paperclip } from '@icons/Paperclip';
import { Share2 } from '@icons/Share2';
import { invoicePaper } from '@lorrybook/domain/documents/invoice';
import { accountHasChanged } from '@lorrybook/domain/invoices/pay-to';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useMe } from '@/api/session';
import { InvoicePodsSheet } from '@/components/customers/InvoicePodsSheet';
import { Banner, Button, Column, chooseAction, Row, useAction } from '@/components/kit';
import { printPaper, sharePaper } from '@/platform/print';
import { PaymentLinkSheet } from './PaymentLinkSheet';

export function InvoiceSending({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { company } = useMe();
  const [linking, setLinking] = useState(false);
  const [enclosing, setEnclosing] = useState(false);
  const print = useAction(() => printPaper(invoicePaper(invoice)));
  const share = useAction(() => sharePaper(invoicePaper(invoice)));

  // A page cannot hand a PDF to another app, so a browser offers the invoice's link too.
  const chooseHowToShare = async (): Promise<void> => {
    if (Platform.OS !== 'web' || !isInForce(invoice.status)) return share.run();
    const chosen = await chooseAction({
      title: 'Share invoice',
      message: 'To attach it to a message, choose “Save as PDF” in the print window.',
      actions: [{ label: 'Save as PDF' }, { label: 'Send a link to it' }],
    });
    if (chosen === 0) await share.run();
    if (chosen === 1) setLinking(true);
  };
  const look = { kind: 'secondary', size: 'small', grow: true } as const;
  return (
    <Column gap="$near">
      {invoice.balancePaise > 0 && accountHasChanged(invoice.supplier, company) && (
        <Banner
          title="Your payment details have changed"
          message="The PDF reprints with those that it was issued with. Send the payment link, which gives today’s."
        />
      )}
      <Row gap="$near" flexWrap="wrap">
        <Button
          {...look}
          icon={FileText}
          label="Generate PDF"
          busy={print.busy}
          onPress={print.run}
        />
        <Button
          {...look}
          icon={Share2}
          label="Share"
          busy={share.busy}
          onPress={chooseHowToShare}
        />
        {isInForce(invoice.status) && (
          <Button
            {...look}
            icon={Paperclip}
            label="With PODs"
            onPress={() => setEnclosing(true)}
          />
        )}
        {invoice.balancePaise > 0 && (
          <Button
            {...look}
            icon={Link}
            label="Send payment link"
            onPress={() => setLinking(true)}
          />
        )}
      </Row>
      {enclosing && (
        <InvoicePodsSheet invoice={invoice} onClose={() => setEnclosing(false)} />
      )}
      {linking && (
        <PaymentLinkSheet invoice={invoice} onClose={() => setLinking(false)} />
      )}
    </Column>
  );
}
