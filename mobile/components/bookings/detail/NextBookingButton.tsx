import { Plus } from '@icons/Plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

/** For the next customer in the queue. It replaces this screen, so Back still leads to the list. */
export function NextBookingButton(): ReactNode {
  const nav = useNav();
  return (
    <Button
      kind="secondary"
      size="small"
      icon={Plus}
      label="Next booking"
      onPress={() => nav.replace('BookingForm')}
    />
  );
}
