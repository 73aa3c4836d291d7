import { describeLoad } from '@lorrybook/domain/bookings/load';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { uniqueBy } from '@lorrybook/domain/lists';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { LabelScanner } from '@/components/bookings/LabelScanner';
import { Button, Group, Screen, ValueRow } from '@/components/kit';
import { bookingIdFor, type Loaded, loadOntoTrip } from '@/features/bookings/scanning';
import { useNav } from '@/navigation/useNav';

/** Opens the scanned booking. Given a trip, it loads each one and stays open for the next. */
export function ScanScreen({ tripId }: { tripId?: string }): ReactNode {
  const nav = useNav();
  const [added, setAdded] = useState<Consignment[]>([]);

  async function take(text: string): Promise<Loaded | undefined> {
    if (!tripId) {
      nav.replace('BookingDetail', { id: await bookingIdFor(text) });
      return undefined;
    }
    const loaded = await loadOntoTrip(tripId, text);
    if (!loaded.wasAboard) {
      setAdded((before) => uniqueBy([loaded.booking, ...before], ({ id }) => id));
    }
    return loaded;
  }
  return (
    <Screen
      narrow
      title={tripId ? 'Scan to load' : 'Scan a label'}
      footer={tripId && <Button label="Done" onPress={nav.back} />}
    >
      <LabelScanner action={tripId ? 'Add to trip' : 'Open booking'} onLabel={take} />
      {added.length > 0 && (
        <Group title={`${countOf(added.length, 'consignment')} added`}>
          {added.map((booking) => (
            <ValueRow
              key={booking.id}
              label={booking.number}
              detail={describeLoad(booking)}
              value={booking.destCity}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}
