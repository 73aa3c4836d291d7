import type { CheckedEdit } from '@lorrybook/domain/api/edits';
import { type Crew, crewFields } from '@lorrybook/domain/trips/input';
import type { Trip } from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import { updateTrip } from '@/actions/trips';
import { FormSheet, toastDone, useSchemaForm } from '@/components/kit';
import { CrewFields } from './CrewFields';

export function CrewSheet({
  trip,
  onClose,
}: {
  trip: Trip;
  onClose: () => void;
}): ReactNode {
  const { vehicleNo, driverMemberId, capacityKg, hiredDriverName, hiredDriverPhone } =
    trip;
  const before: Crew = {
    vehicleNo,
    driverMemberId,
    capacityKg,
    hiredDriverName,
    hiredDriverPhone,
  };
  const form = useSchemaForm(crewFields, before);
  async function save(_: Crew, edit: CheckedEdit<Crew>): Promise<void> {
    await updateTrip(trip.id, edit);
    toastDone('Trip updated');
  }
  return (
    <FormSheet title="Vehicle and driver" form={form} onSave={save} onClose={onClose}>
      <CrewFields
        form={form}
        driver={{ id: driverMemberId, name: trip.driverName }}
        hasLeft={trip.status === 'running'}
      />
    </FormSheet>
  );
}
