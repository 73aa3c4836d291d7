import { ewayReminder } from '@lorrybook/domain/bookings/eway-bill';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import { PENDING_NUMBER } from '@lorrybook/domain/bookings/number';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { describeRoute } from '@lorrybook/domain/bookings/route';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import { chargesTotal } from '@lorrybook/domain/bookings/totals';
import { formatRupees } from '@lorrybook/domain/money';
import type { Day } from '@lorrybook/domain/time';
import { isAboard, lastLocationOf } from '@lorrybook/domain/tracking/position';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { Caption, Card, Row, Spread, Strong } from '@/components/kit';
import { LastSeenLine } from '@/components/tracking/LastSeenLine';
import { StatusBadge } from './StatusBadge';

interface BookingCardProps {
  booking: Consignment;
  today?: Day;
  onPress?: () => unknown;
  /** Makes the card a checkbox. */
  checked?: boolean;
  /** In place of the status. */
  badge?: ReactNode;
}

export function BookingCard({
  booking,
  badge,
  today = serverToday(),
  ...card
}: BookingCardProps): ReactNode {
  const reminder = ewayReminder(booking, today);
  const terms =
    booking.freightTerms === 'to_be_billed'
      ? ''
      : FREIGHT_TERMS_LABELS[booking.freightTerms];
  return (
    <Card gap="$tight" paddingVertical="$apart" {...card}>
      <Row justifyContent="space-between" gap="$near">
        <Caption fontFamily="$bold" numberOfLines={1}>
          {booking.number || PENDING_NUMBER}
        </Caption>
        {badge ?? <StatusBadge booking={booking} />}
      </Row>
      <Strong numberOfLines={1}>{describeRoute(booking)}</Strong>
      <Row gap="$tight">
        <Caption color="$ink" numberOfLines={1} flexShrink={0} maxWidth="52%">
          {booking.consignorName}
        </Caption>
        <Caption flexShrink={0}>to</Caption>
        <Caption color="$ink" numberOfLines={1}>
          {booking.consigneeName}
        </Caption>
      </Row>
      <Spread>
        <Caption numberOfLines={1}>
          {[booking.type === 'ftl' && 'FTL', describeLoad(booking), terms]
            .filter(Boolean)
            .join(' · ')}
        </Caption>
        <Strong>{formatRupees(chargesTotal(booking), { short: true })}</Strong>
      </Spread>
      {isAboard(booking) && (
        <LastSeenLine tripId={booking.tripId} known={lastLocationOf(booking)} />
      )}
      {reminder && (
        <Caption color={reminder.kind === 'lapsed' ? '$fault' : '$waiting'}>
          {reminder.title}
        </Caption>
      )}
    </Card>
  );
}
