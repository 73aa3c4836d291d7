import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { MessageToSend } from '@/components/customers/MessageToSend';
import { Column } from '@/components/kit';
import { SIZE } from '@/theme/scale';
import { AddressNote } from './AddressNote';

interface HandoutProps {
  url: string;
  message: string;
  phone: string | null;
  note: string;
  /** Under the QR code. */
  children?: ReactNode;
}

/** The ways to get a link to a driver: off this screen, or to his phone. */
export function Handout({ phone, children, ...sending }: HandoutProps): ReactNode {
  return (
    <>
      <AddressNote title="This link will not open from outside" />
      {/* A scanner needs black on white, in either theme. */}
      <Column
        role="img"
        aria-label="QR code"
        alignSelf="center"
        padding="$apart"
        borderRadius="$inner"
        backgroundColor="#FFFFFF"
      >
        <QRCode value={sending.url} size={SIZE.cellXl} />
      </Column>
      {children}
      <MessageToSend {...sending} phone={phone ?? ''} />
    </>
  );
}
