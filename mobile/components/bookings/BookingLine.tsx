import { ewayReminder } from '@lorrybook/domain/bookings/eway-bill';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import { PENDING_NUMBER } from '@lorrybook/domain/bookings/number';
import { describeRoute } from '@lorrybook/domain/bookings/route';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import { chargesTotal } from '@lorrybook/domain/bookings/totals';
import { formatRupees } from '@lorrybook/domain/money';
import { isAboard, lastLocationOf } from '@lorrybook/domain/tracking/position';
import type { ComponentProps, ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { Body, Caption, Card, Column, Strong } from '@/components/kit';
import { LastSeenLine } from '@/components/tracking/LastSeenLine';
import type { BookingCard } from './BookingCard';
import { StatusBadge } from './StatusBadge';

/** A booking across a desk's screen, in columns that line up like a register's. */
export function BookingLine({
  booking,
  badge,
  today = serverToday(),
  ...card
}: ComponentProps<typeof BookingCard>): ReactNode {
  const reminder = ewayReminder(booking, today);
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      gap="$margin"
      paddingVertical="$easy"
      {...card}
    >
      <Column flex={3} flexBasis={0} minWidth="$cellMd">
        <Strong>{booking.number || PENDING_NUMBER}</Strong>
        <Caption numberOfLines={1}>{describeLoad(booking)}</Caption>
      </Column>
      <Column flex={4} flexBasis={0}>
        <Strong numberOfLines={1}>{describeRoute(booking)}</Strong>
        {isAboard(booking) && (
          <LastSeenLine tripId={booking.tripId} known={lastLocationOf(booking)} />
        )}
        {reminder && (
          <Caption color={reminder.kind === 'lapsed' ? '$fault' : '$waiting'}>
            {reminder.title}
          </Caption>
        )}
      </Column>
      <Column flex={4} flexBasis={0}>
        <Body numberOfLines={1}>{booking.consignorName}</Body>
        <Caption numberOfLines={1}>to {booking.consigneeName}</Caption>
      </Column>
      <Column minWidth="$cellLg" alignItems="flex-end">
        <Strong>{formatRupees(chargesTotal(booking), { short: true })}</Strong>
        <Caption>{FREIGHT_TERMS_LABELS[booking.freightTerms]}</Caption>
      </Column>
      <Column minWidth="$cellSm" flexDirection="row" justifyContent="flex-end">
        {badge ?? <StatusBadge booking={booking} />}
      </Column>
    </Card>
  );
}
