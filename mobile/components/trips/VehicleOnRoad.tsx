import { Truck } from '@icons/Truck';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { type Crew, crewFields } from '@lorrybook/domain/trips/input';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useCall } from '@/api/queries';
import { Banner } from '@/components/kit';

/** Warns that a vehicle which is being planned for has not ended its last trip. */
export function VehicleOnRoad({ typed }: { typed: string }): ReactNode {
  const vehicleNo = crewFields.shape.vehicleNo.safeParse(typed).data;
  const { data } = useCall(
    tripCalls.list,
    { query: { vehicleNo, status: 'running', limit: 1 } },
    { enabled: vehicleNo !== undefined, saved: false }
  );
  const [running] = data?.items ?? [];
  if (!running) return null;
  return (
    <Banner
      icon={Truck}
      title={`${running.vehicleNo} is still on the road`}
      message={`${running.hiredDriverName ?? running.driverName} is running it. End that trip before this one leaves.`}
    />
  );
}

/** The same for a form, which then need not be drawn again at each key. */
export function TypedVehicleOnRoad({
  control,
}: {
  control: Control<z.input<typeof crewFields>, unknown, Crew>;
}): ReactNode {
  return <VehicleOnRoad typed={useWatch({ control, name: 'vehicleNo' })} />;
}
