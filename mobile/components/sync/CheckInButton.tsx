import { MapPin } from '@icons/MapPin';
import type { Place } from '@lorrybook/domain/bookings/route';
import { type ReactNode, useState } from 'react';
import { checkIn } from '@/actions/trips';
import { CitySheet } from '@/components/bookings/CityPicker';
import { Button, toastDone, useAction } from '@/components/kit';

interface CheckInButtonProps {
  tripId: string;
  label?: string;
}

/** Lets a driver with no tracking, or the office, say which town the truck is at. */
export function CheckInButton({
  tripId,
  label = 'Post where you are',
}: CheckInButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { run, busy } = useAction(async (place: Place) => {
    const sent = await checkIn(tripId, place);
    toastDone(sent ? `Posted: now at ${place.name}` : `Saved: now at ${place.name}`);
  });
  return (
    <>
      <Button
        kind="secondary"
        icon={MapPin}
        label={label}
        busy={busy}
        onPress={() => setOpen(true)}
      />
      {open && <CitySheet title="Now at" onPick={run} onClose={() => setOpen(false)} />}
    </>
  );
}
