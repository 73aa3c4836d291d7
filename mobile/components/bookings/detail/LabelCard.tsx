import { describeLoad } from '@lorrybook/domain/bookings/load';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { describeRoute } from '@lorrybook/domain/bookings/route';
import { trackingLink } from '@lorrybook/domain/bookings/tracking-link';
import { formatDay, indianDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { useMe } from '@/api/session';
import { Body, Caption, Card, Column, Row, Strong } from '@/components/kit';
import { addressLimit } from '@/features/account/address-limit';
import { SIZE } from '@/theme/scale';

interface LabelCardProps {
  booking: ConsignmentDetail;
  badge: ReactNode;
  /** Buttons under the label. */
  children: ReactNode;
}

function outlook({ status, flag, deliveredAt, expectedDate }: ConsignmentDetail): string {
  if (deliveredAt) return `Delivered ${formatDay(indianDay(deliveredAt))}`;
  return status === 'cancelled' || flag ? '' : `Expected by ${formatDay(expectedDate)}`;
}

/** The booking at a glance, beside the same code that its labels carry. */
export function LabelCard({ booking, badge, children }: LabelCardProps): ReactNode {
  const me = useMe();
  const route = describeRoute(booking);
  const headline = (
    <Strong fontSize="$figure" lineHeight="$figure">
      {route}
    </Strong>
  );
  // Thiruvananthapuram would break beside the code, so it goes above.
  const hasLongWord = /\S{11}/.test(route);
  return (
    <Card gap="$inset">
      {hasLongWord && headline}
      <Row gap="$apart" alignItems="flex-start">
        <Column flex={1} gap="$tight">
          <Row paddingBottom="$tight">{badge}</Row>
          {!hasLongWord && headline}
          <Body color="$inkSoft" fontSize="$small" lineHeight="$small">
            {describeLoad(booking)}
          </Body>
          <Caption>{outlook(booking)}</Caption>
        </Column>
        {/* A scanner needs black on white, in either theme. */}
        <Column
          role="img"
          aria-label="QR label"
          padding="$near"
          borderRadius="$inner"
          backgroundColor="#FFFFFF"
        >
          <QRCode value={trackingLink(me.publicUrl, booking.id)} size={SIZE.qr} />
        </Column>
      </Row>
      <Row gap="$near" alignItems="stretch">
        {children}
      </Row>
      {addressLimit(me) && (
        <Caption>
          No customer can open this link or a printed QR, since the server has no public
          address. Your own scanners still read it.
        </Caption>
      )}
    </Card>
  );
}
