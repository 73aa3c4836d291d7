import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { LinkWarnings } from '@/components/customers/LinkWarnings';
import { MessageToSend } from '@/components/customers/MessageToSend';
import { Loaded, Sheet } from '@/components/kit';

interface PaymentLinkSheetProps {
  invoice: InvoiceDetail;
  onClose: () => void;
}

export function PaymentLinkSheet({ invoice, onClose }: PaymentLinkSheetProps): ReactNode {
  const link = useCall(
    invoiceCalls.paymentLink,
    { params: { id: invoice.id } },
    { saved: false }
  );
  return (
    <Sheet title="Send payment link" onClose={onClose}>
      <LinkWarnings />
      <Loaded query={link}>
        {({ url, message }) => (
          <MessageToSend
            message={message}
            url={url}
            phone={invoice.recipient.phone}
            note="The link never marks the invoice paid. Record the payment once the money arrives."
          />
        )}
      </Loaded>
    </Sheet>
  );
}
