import { Copy } from '@icons/Copy';
import { ExternalLink } from '@icons/ExternalLink';
import { MessageCircle } from '@icons/MessageCircle';
import { Share2 } from '@icons/Share2';
import { formatPhone } from '@lorrybook/domain/india/phone';
import type { ReactNode } from 'react';
import { Body, Card, Group, LinkRow, useAction } from '@/components/kit';
import { openLink } from '@/platform/links';
import { copyText, shareText } from '@/platform/share-text';

interface MessageToSendProps {
  message: string;
  /** With none, WhatsApp asks whom to send it to. */
  phone: string;
  /** A page that the message leads to. */
  url?: string;
  note?: string;
  /** Called once another app has the message. Whether that app sent it cannot be known. */
  onHandedOn?: () => unknown;
}

export function MessageToSend({
  message,
  phone,
  url,
  note,
  onHandedOn,
}: MessageToSendProps): ReactNode {
  const { run } = useAction((work: () => Promise<void>) => work());
  const handOn = (send: () => Promise<void>): Promise<void> =>
    run(async () => {
      await send();
      onHandedOn?.();
    });
  const chat = `https://wa.me/${phone && `91${phone}`}?text=${encodeURIComponent(message)}`;
  return (
    <>
      <Card>
        <Body fontSize="$small" lineHeight="$small" userSelect="text">
          {message}
        </Body>
      </Card>
      <Group note={note}>
        <LinkRow
          icon={MessageCircle}
          label="WhatsApp"
          value={formatPhone(phone)}
          onPress={() => handOn(() => openLink(chat))}
        />
        <LinkRow
          icon={Share2}
          label="Share message"
          onPress={() => handOn(() => shareText(message))}
        />
        {url && (
          <LinkRow
            icon={Copy}
            label="Copy link"
            onPress={() => run(() => copyText(url))}
          />
        )}
        {url && (
          <LinkRow
            icon={ExternalLink}
            label="Open the page"
            onPress={() => run(() => openLink(url))}
          />
        )}
      </Group>
    </>
  );
}
