import { CircleAlert } from '@icons/CircleAlert';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { labelOf } from '@/actions/job-labels';
import { Banner } from '@/components/kit';
import { type Discarded, forgetDiscarded } from '@/features/sync/discarded';
import { useNav } from '@/navigation/useNav';

/** Says that something which the user discarded is on the server all the same. */
export function ArrivedNotice({ job }: { job: Discarded }): ReactNode {
  const nav = useNav();
  const isBooking = job.call.path === bookingCalls.create.path;
  const title = labelOf(job);
  return (
    <Banner
      tone="fault"
      icon={CircleAlert}
      title={t('What you discarded had already arrived')}
      message={
        isBooking
          ? `“${title}” is booked. Cancel it if it is not wanted.`
          : t('The office has “{title}”.', { title })
      }
      action={{
        label: isBooking ? 'Open' : t('OK'),
        onPress: () => {
          if (isBooking) nav.go('BookingDetail', { id: job.id });
          return forgetDiscarded(job.id);
        },
      }}
    />
  );
}
