import { Plus } from '@icons/Plus';
import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';
import { Button, useFirstFocus } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

/** For the next customer in the queue. It replaces this screen, so Back still leads to the list. */
export function NextBookingButton(): ReactNode {
  const nav = useNav();
  const button = useRef<View>(null);
  useFirstFocus(button);
  return (
    <Button
      ref={button}
      kind="secondary"
      size="small"
      icon={Plus}
      label="Next booking"
      onPress={() => nav.replace('BookingForm')}
    />
  );
}
