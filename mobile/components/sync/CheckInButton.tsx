import { MapPin } from '@icons/MapPin';
import type { Place } from '@lorrybook/domain/bookings/route';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { type ReactNode, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { serverNowIso } from '@/api/clock';
import { CitySheet } from '@/components/bookings/CityPicker';
import { Button, toastDone, useAction } from '@/components/kit';
import { submitJob } from '@/outbox/jobs';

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
  const { run, busy } = useAction(async ({ name, stateCode }: Place) => {
    const id = uuid();
    const { sent } = await submitJob({
      id,
      call: trackingCalls.checkIn,
      input: {
        params: { id: tripId },
        body: { id, city: name, stateCode, at: serverNowIso() },
      },
      label: `Now at ${name}`,
      line: 'trips',
    });
    toastDone(sent ? `Posted: now at ${name}` : `Saved: now at ${name}`);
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
