import { Copy } from '@icons/Copy';
import { ExternalLink } from '@icons/ExternalLink';
import { MessageCircle } from '@icons/MessageCircle';
import { Share2 } from '@icons/Share2';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { AddressNote } from '@/components/account/AddressNote';
import {
  Banner,
  Body,
  Card,
  Group,
  LinkRow,
  Loaded,
  Sheet,
  useAction,
} from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { openLink } from '@/platform/links';
import { copyText, shareText } from '@/platform/share-text';

interface PaymentLinkSheetProps {
  invoice: InvoiceDetail;
  onClose: () => void;
}

export function PaymentLinkSheet({ invoice, onClose }: PaymentLinkSheetProps): ReactNode {
  const { company, member } = useMe();
  const nav = useNav();
  const isAdmin = member.role === 'admin';
  const link = useCall(
    invoiceCalls.paymentLink,
    { params: { id: invoice.id } },
    { saved: false }
  );
  const { run } = useAction((work: () => Promise<void>) => work());
  const { phone } = invoice.recipient;
  return (
    <Sheet title="Send payment link" onClose={onClose}>
      <AddressNote title="No customer can open this link" />
      {!company.upiId && !company.bankDetails && (
        <Banner
          title="The page has no way to pay yet"
          message={
            isAdmin
              ? 'Add your UPI id or bank details.'
              : 'An admin can add a UPI id or bank details under Tax and invoices in Settings.'
          }
          action={
            isAdmin ? { label: 'Add', onPress: () => nav.go('TaxSettings') } : undefined
          }
        />
      )}
      <Loaded query={link}>
        {({ url, message }) => (
          <>
            <Card>
              <Body fontSize="$small" lineHeight="$small" userSelect="text">
                {message}
              </Body>
            </Card>
            <Group note="The link never marks the invoice paid. Record the payment once the money arrives.">
              <LinkRow
                icon={MessageCircle}
                label="WhatsApp"
                value={formatPhone(phone)}
                onPress={() =>
                  run(() =>
                    openLink(
                      `https://wa.me/91${phone}?text=${encodeURIComponent(message)}`
                    )
                  )
                }
              />
              <LinkRow
                icon={Share2}
                label="Share message"
                onPress={() => run(() => shareText(message))}
              />
              <LinkRow
                icon={Copy}
                label="Copy link"
                onPress={() => run(() => copyText(url))}
              />
              <LinkRow
                icon={ExternalLink}
                label="Open the page"
                onPress={() => run(() => openLink(url))}
              />
            </Group>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
