import { CalendarDays } from '@icons/CalendarDays';
import { SatelliteDish } from '@icons/SatelliteDish';
import { Truck } from '@icons/Truck';
import { Weight } from '@icons/Weight';
import type { CheckedEdit } from '@lorrybook/domain/api/edits';
import {
  type NewVehicle,
  newVehicleSchema,
  usualDriverOf,
  type Vehicle,
} from '@lorrybook/domain/vehicles/calls';
import { PAPER_LABELS, PAPERS } from '@lorrybook/domain/vehicles/papers';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { addVehicle, removeVehicle, updateVehicle } from '@/actions/vehicles';
import {
  Button,
  confirm,
  DateField,
  FormSheet,
  Group,
  LinkRow,
  NumberField,
  TextField,
  useAction,
  useSchemaForm,
} from '@/components/kit';
import { DriverPicker, type Named } from '@/components/trips/DriverPicker';
import { TrackerSheet } from './TrackerSheet';
import { heardLabel } from './wording';

interface VehicleSheetProps {
  /** Left out for a new one. */
  vehicle?: Vehicle;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose }: VehicleSheetProps): ReactNode {
  const [start] = useState(
    () => vehicle ?? { id: newId(), vehicleNo: '', capacityKg: null, usualDriverId: null }
  );
  const form = useSchemaForm(newVehicleSchema, start);
  const { control } = form;
  const { field } = useController({ control, name: 'usualDriverId' });
  const [driver, setDriver] = useState(() => vehicle && usualDriverOf(vehicle));
  const [showsTracker, setShowsTracker] = useState(false);
  const choose = (chosen?: Named): void => {
    setDriver(chosen);
    field.onChange(chosen?.id ?? null);
  };
  const save = async (body: NewVehicle, edit: CheckedEdit<NewVehicle>): Promise<void> => {
    await (vehicle ? updateVehicle(vehicle.id, edit) : addVehicle(body));
  };
  const remove = useAction(async () => {
    const sure = await confirm({
      title: `Remove ${start.vehicleNo}?`,
      message: `Its trips stay as they are.${vehicle?.hasTracker ? ' Its GPS box is disconnected.' : ''}`,
      action: 'Remove',
      danger: true,
    });
    if (!sure) return;
    await removeVehicle(start.id);
    onClose();
  });

  return (
    <FormSheet
      title={vehicle?.vehicleNo ?? 'New vehicle'}
      form={form}
      onSave={save}
      onClose={onClose}
      footer={
        vehicle && (
          <Button
            kind="danger"
            label="Remove vehicle"
            busy={remove.busy}
            onPress={remove.run}
          />
        )
      }
    >
      <Group>
        {!vehicle && (
          <TextField
            control={control}
            name="vehicleNo"
            label="Vehicle no."
            icon={Truck}
            placeholder="MH 12 AB 1234"
            autoCapitalize="characters"
          />
        )}
        <NumberField
          control={control}
          name="capacityKg"
          label="Capacity"
          icon={Weight}
          unit="kg"
          placeholder="Optional"
        />
        <DriverPicker
          label="Usual driver"
          placeholder="None"
          value={driver}
          onChange={choose}
          onClear={() => choose()}
        />
      </Group>
      <Group note="Enter each paper’s last day. Staff are reminded 30 and 7 days before it.">
        {PAPERS.map((paper) => (
          <DateField
            key={paper}
            optional
            control={control}
            name={paper}
            label={PAPER_LABELS[paper]}
            icon={CalendarDays}
          />
        ))}
      </Group>
      {vehicle && (
        <Group>
          <LinkRow
            icon={SatelliteDish}
            label="GPS box"
            detail={vehicle.hasTracker ? heardLabel(vehicle) : 'Not connected'}
            onPress={() => setShowsTracker(true)}
          />
        </Group>
      )}
      {vehicle && showsTracker && (
        <TrackerSheet vehicle={vehicle} onClose={() => setShowsTracker(false)} />
      )}
    </FormSheet>
  );
}
