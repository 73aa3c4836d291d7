import { MapPin } from '@icons/MapPin';
import type { Place } from '@lorrybook/domain/bookings/route';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { checkIn } from '@/actions/trips';
import { CitySheet } from '@/components/bookings/CityPicker';
import { Button, toastDone, useAction } from '@/components/kit';
import { WhenSheet } from '@/components/trips/WhenSheet';

interface CheckInButtonProps {
  tripId: string;
  label?: string;
  /** Asks when the truck was there. */
  dated?: boolean;
}

/** Lets a driver with no tracking, or the office, say which town the truck is at. */
export function CheckInButton({
  tripId,
  label = t('Post where you are'),
  dated,
}: CheckInButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  const [chosen, setChosen] = useState<Place>();
  const post = async (place: Place, at?: string): Promise<void> => {
    const sent = await checkIn(tripId, place, at);
    toastDone(
      sent
        ? t('Posted: now at {city}', { city: place.name })
        : t('Saved: now at {city}', { city: place.name })
    );
  };
  const { run, busy } = useAction((place: Place) =>
    dated ? setChosen(place) : post(place)
  );
  return (
    <>
      <Button
        kind="secondary"
        icon={MapPin}
        label={label}
        busy={busy}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CitySheet title={t('Now at')} onPick={run} onClose={() => setOpen(false)} />
      )}
      {chosen && (
        <WhenSheet
          title={t('At {city}', { city: chosen.name })}
          actions={[{ label: 'Post', run: (at) => post(chosen, at) }]}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
