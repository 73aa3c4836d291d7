import { CircleAlert } from '@icons/CircleAlert';
import { CircleCheck } from '@icons/CircleCheck';
import { Hash } from '@icons/Hash';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { uniqueBy } from '@lorrybook/domain/lists';
import { countOf } from '@lorrybook/domain/words';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Viewfinder } from '@/components/bookings/Viewfinder';
import { Banner, Button, Group, InputRow, Screen, ValueRow } from '@/components/kit';
import { bookingIdFor, loadOntoTrip } from '@/features/bookings/scanning';
import { messageOf } from '@/lib/errors';
import { useNav } from '@/navigation/useNav';

// A USB scanner types into the focused field. On a touch screen that would raise the keyboard.
const AT_A_DESK = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

/** Opens the scanned booking. Given a trip, it loads each one and stays open for the next. */
export function ScanScreen({ tripId }: { tripId?: string }): ReactNode {
  const nav = useNav();
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<ComponentProps<typeof Banner> | null>(null);
  const [added, setAdded] = useState<Consignment[]>([]);

  async function take(text: string): Promise<void> {
    setOutcome(null);
    try {
      if (!tripId) return nav.replace('BookingDetail', { id: await bookingIdFor(text) });
      const { booking, wasAboard } = await loadOntoTrip(tripId, text);
      if (!wasAboard)
        setAdded((before) => uniqueBy([booking, ...before], ({ id }) => id));
      const title = `${booking.number} ${wasAboard ? 'is already on this trip' : 'added'}`;
      setOutcome({ title, tone: wasAboard ? 'moving' : 'good', icon: CircleCheck });
    } catch (error) {
      setOutcome({ title: messageOf(error), tone: 'fault', icon: CircleAlert });
    }
  }
  const takeTyped = (): void => {
    if (!typed.trim()) return;
    // Emptied at once, since a scanner may already be typing the next label.
    setTyped('');
    void take(typed);
  };
  return (
    <Screen
      narrow
      title={tripId ? 'Scan to load' : 'Scan a label'}
      footer={tripId && <Button label="Done" onPress={nav.back} />}
    >
      <Viewfinder onCode={take} />
      {outcome && <Banner {...outcome} />}
      <Group>
        <InputRow
          label="Number"
          spokenLabel="Consignment number"
          placeholder="PUN-26-123"
          icon={Hash}
          autoCapitalize="characters"
          autoFocus={AT_A_DESK}
          enterKeyHint="go"
          blurOnSubmit={false}
          maxLength={300}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={takeTyped}
        />
      </Group>
      <Button
        kind="secondary"
        label={tripId ? 'Add to trip' : 'Open booking'}
        disabled={!typed.trim()}
        onPress={takeTyped}
      />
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
