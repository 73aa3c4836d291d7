import { FileWarning } from '@icons/FileWarning';
import { crewFields } from '@lorrybook/domain/trips/input';
import { vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { lapseLabel, lapsesOf } from '@lorrybook/domain/vehicles/papers';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { Banner } from '@/components/kit';

/** Warns whoever puts a vehicle on a trip, and stops nothing. */
export function PapersWarning({ typed }: { typed: string }): ReactNode {
  const vehicleNo = crewFields.shape.vehicleNo.safeParse(typed).data;
  const { data } = useCall(
    vehicleCalls.list,
    { query: { q: vehicleNo } },
    { enabled: vehicleNo !== undefined, saved: false }
  );
  const vehicle = data?.items.find((each) => each.vehicleNo === vehicleNo);
  const lapses = lapsesOf(vehicle ?? {}, serverToday());
  if (lapses.length === 0) return null;
  return (
    <Banner
      icon={FileWarning}
      tone={lapses.some(({ daysLeft }) => daysLeft < 0) ? 'fault' : 'waiting'}
      title={`Check the papers of ${vehicleNo}`}
      message={`${lapses.map(lapseLabel).join('. ')}.`}
    />
  );
}
