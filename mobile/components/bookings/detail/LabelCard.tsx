import { describeLoad } from '@lorrybook/domain/bookings/load';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { describeRoute } from '@lorrybook/domain/bookings/route';
import { trackingLink } from '@lorrybook/domain/bookings/tracking-link';
import { formatDay, indianDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { useMe } from '@/api/session';
import { Body, Caption, Card, Column, Row, Strong } from '@/components/kit';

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
  const { publicUrl } = useMe();
  const route = describeRoute(booking);
  const headline = (
    <Strong fontSize={20} lineHeight={26}>
      {route}
    </Strong>
  );
  // Thiruvananthapuram would break beside the code, so it goes above.
  const hasLongWord = /\S{11}/.test(route);
  return (
    <Card gap={14}>
      {hasLongWord && headline}
      <Row gap={12} alignItems="flex-start">
        <Column flex={1} gap={4}>
          <Row paddingBottom={4}>{badge}</Row>
          {!hasLongWord && headline}
          <Body color="$inkSoft" fontSize={14} lineHeight={20}>
            {describeLoad(booking)}
          </Body>
          <Caption>{outlook(booking)}</Caption>
        </Column>
        {/* A scanner needs black on white, in either theme. */}
        <Column
          role="img"
          aria-label="QR label"
          padding={8}
          borderRadius={10}
          backgroundColor="#FFFFFF"
        >
          <QRCode value={trackingLink(publicUrl, booking.id)} size={96} />
        </Column>
      </Row>
      <Row gap={8} alignItems="stretch">
        {children}
      </Row>
    </Card>
  );
}
