import { CloudUpload } from '@icons/CloudUpload';
import { Copy } from '@icons/Copy';
import { Pencil } from '@icons/Pencil';
import { Share2 } from '@icons/Share2';
import { Wrench } from '@icons/Wrench';
import type { BookingFilterQuery } from '@lorrybook/domain/bookings/calls';
import { canEdit } from '@lorrybook/domain/bookings/status';
import { type Day, indianDay } from '@lorrybook/domain/time';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import {
  Badge,
  PagedList,
  type SwipeAction,
  SwipeActions,
  toastFailure,
} from '@/components/kit';
import type { QueuedBooking } from '@/features/bookings/queued-bookings';
import { shareTracking } from '@/features/bookings/share-tracking';
import { type ListedBooking, useBookingList } from '@/features/bookings/useBookingList';
import { useNav } from '@/navigation/useNav';
import { useIsDesk } from '@/theme/desk';
import { BookingCard } from './BookingCard';
import { BookingLine } from './BookingLine';
import { ListTotals } from './ListTotals';

type BookingListProps = {
  filter: BookingFilterQuery;
  /** The filters in words. Given, the list is headed by its totals. */
  scope?: string;
} & Pick<ComponentProps<typeof PagedList>, 'aside' | 'empty' | 'onClearFilters'>;

export function BookingList({ filter, scope, ...list }: BookingListProps): ReactNode {
  const wide = useIsDesk() && !list.aside;
  const source = useBookingList(filter);
  const whole = source.hasNextPage
    ? undefined
    : source.items.filter((booking) => !('job' in booking));
  return (
    <PagedList
      deskColumns={1}
      {...list}
      source={source}
      header={
        scope !== undefined &&
        source.items.length > 0 && <ListTotals {...{ filter, scope, whole }} />
      }
      keyOf={({ id }) => id}
      dayOf={({ createdAt }) => indianDay(createdAt)}
      renderItem={(booking) => (
        <BookingRow booking={booking} wide={wide} today={serverToday()} />
      )}
    />
  );
}

export function QueuedBadge({ booking }: { booking: QueuedBooking }): ReactNode {
  return booking.job.state === 'refused' ? (
    <Badge label="Refused" tone="fault" />
  ) : (
    <Badge label="Waiting to send" icon={CloudUpload} />
  );
}

interface BookingRowProps {
  booking: ListedBooking;
  wide: boolean;
  today: Day;
}

/** A refreshed list keeps the records that did not change, and their rows are not redrawn. */
const BookingRow = memo(function BookingRow({
  booking,
  wide,
  today,
}: BookingRowProps): ReactNode {
  const Shown = wide ? BookingLine : BookingCard;
  const me = useMe();
  const nav = useNav();
  const { id } = booking;
  const queued = 'job' in booking ? booking : undefined;

  const actions: SwipeAction[] = [];
  if (queued) {
    const onPress = (): void => nav.go('BookingForm', { queuedId: id });
    actions.push(
      queued.job.state === 'refused'
        ? { label: 'Fix', icon: Wrench, tone: 'fault', onPress }
        : { label: 'Edit', icon: Pencil, tone: 'inkSoft', onPress }
    );
  } else {
    actions.push(
      {
        label: 'Book again',
        icon: Copy,
        onPress: () => nav.go('BookingForm', { copyId: id }),
      },
      {
        label: 'Share',
        icon: Share2,
        tone: 'moving',
        onPress: () => shareTracking(me, booking).catch(toastFailure),
      }
    );
    if (canEdit(booking.status)) {
      const onPress = (): void => nav.go('BookingForm', { editId: id });
      actions.push({ label: 'Edit', icon: Pencil, tone: 'inkSoft', onPress });
    }
  }
  return (
    <SwipeActions id={id} actions={actions}>
      <Shown
        booking={booking}
        today={today}
        badge={queued && <QueuedBadge booking={queued} />}
        onPress={() => nav.go('BookingDetail', { id })}
      />
    </SwipeActions>
  );
});
