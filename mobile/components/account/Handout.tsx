import { Copy } from '@icons/Copy';
import { MessageCircle } from '@icons/MessageCircle';
import { Share2 } from '@icons/Share2';
import { formatPhone } from '@lorrybook/domain/india/phone';
import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { Column, Group, LinkRow, useAction } from '@/components/kit';
import { openLink } from '@/platform/links';
import { copyText, shareText } from '@/platform/share-text';
import { SIZE } from '@/theme/scale';

interface HandoutProps {
  url: string;
  message: string;
  phone: string | null;
  note: string;
  /** Under the QR code. */
  children?: ReactNode;
}

/** The ways to get a link to a driver: off this screen, or to his phone. */
export function Handout({
  url,
  message,
  phone,
  note,
  children,
}: HandoutProps): ReactNode {
  const { run } = useAction((work: () => Promise<void>) => work());
  const chat = `https://wa.me/${phone ? `91${phone}` : ''}?text=${encodeURIComponent(message)}`;
  return (
    <>
      {/* A scanner needs black on white, in either theme. */}
      <Column
        role="img"
        aria-label="QR code"
        alignSelf="center"
        padding="$apart"
        borderRadius="$inner"
        backgroundColor="#FFFFFF"
      >
        <QRCode value={url} size={SIZE.cellXl} />
      </Column>
      {children}
      <Group note={note}>
        <LinkRow
          icon={MessageCircle}
          label="WhatsApp"
          value={phone ? formatPhone(phone) : undefined}
          onPress={() => run(() => openLink(chat))}
        />
        <LinkRow
          icon={Share2}
          label="Share message"
          onPress={() => run(() => shareText(message))}
        />
        <LinkRow icon={Copy} label="Copy link" onPress={() => run(() => copyText(url))} />
      </Group>
    </>
  );
}
