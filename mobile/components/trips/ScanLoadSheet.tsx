import { brokenRule } from '@lorrybook/domain/api/problem';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { assertCanTravel, assertLoadFits } from '@lorrybook/domain/trips/load';
import { type ReactNode, useRef } from 'react';
import { LabelScanner } from '@/components/bookings/LabelScanner';
import { Button, Sheet } from '@/components/kit';
import { bookingFor, type Loaded } from '@/features/bookings/scanning';
import { LoadMeter } from './LoadMeter';

interface ScanLoadSheetProps {
  load: Consignment[];
  capacityKg: number | null | undefined;
  onChange: (load: Consignment[]) => void;
  onClose: () => void;
}

/** Builds up, label by label, the load of a trip that is not saved yet. */
export function ScanLoadSheet({
  load,
  capacityKg,
  onChange,
  onClose,
}: ScanLoadSheetProps): ReactNode {
  // A scanner can read the next label before the last one has been looked up and drawn.
  const scanned = useRef(load);

  async function take(text: string): Promise<Loaded> {
    const booking = await bookingFor(text);
    const wasAboard = scanned.current.some(({ id }) => id === booking.id);
    if (wasAboard) return { booking, wasAboard };
    assertCanTravel(booking);
    if (booking.tripId) {
      throw brokenRule('on_another_trip', `${booking.number} is on another trip.`);
    }
    const next = [...scanned.current, booking];
    assertLoadFits(next, capacityKg);
    scanned.current = next;
    onChange(next);
    return { booking, wasAboard };
  }
  return (
    <Sheet tall title="Scan to load" onClose={onClose}>
      <LabelScanner action="Add to trip" onLabel={take} />
      <LoadMeter load={load} capacityKg={capacityKg} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
