import { Handshake } from '@icons/Handshake';
import { IdCard } from '@icons/IdCard';
import { Phone } from '@icons/Phone';
import { Truck } from '@icons/Truck';
import { Weight } from '@icons/Weight';
import type { Crew, crewFields } from '@lorrybook/domain/trips/input';
import { usualDriverOf, type Vehicle } from '@lorrybook/domain/vehicles/calls';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useMe } from '@/api/session';
import {
  Column,
  Group,
  NumberField,
  PhoneField,
  SwitchRow,
  TextField,
  useTypedIn,
} from '@/components/kit';
import { PapersWarning } from '@/components/vehicles/PapersWarning';
import { DriverPicker, type Named } from './DriverPicker';
import { RecentTrucks } from './RecentTrucks';

interface CrewFieldsProps {
  form: UseFormReturn<z.input<typeof crewFields>, unknown, Crew>;
  /** Who drives it as the form opens. */
  driver?: Named;
  hasLeft?: boolean;
}

export function CrewFields({ form, hasLeft, ...first }: CrewFieldsProps): ReactNode {
  const { control } = form;
  const { member } = useMe();
  const [driver, setDriver] = useState(first.driver);
  const [picked, setPicked] = useState<string>();
  const { field, fieldState } = useController({ control, name: 'driverMemberId' });
  const hired = typeof useWatch({ control, name: 'hiredDriverName' }) === 'string';
  const vehicleNo = useWatch({ control, name: 'vehicleNo' });
  const hasCapacity = useWatch({ control, name: 'capacityKg' }) !== null;

  const typedCapacity = useTypedIn(form, 'capacityKg');

  const choose = (chosen: Named | undefined): void => {
    setDriver(chosen);
    field.onChange(chosen?.id ?? '');
  };
  const repeat = (vehicle: Vehicle): void => {
    setPicked(vehicle.vehicleNo);
    const byHand = { shouldDirty: true, shouldValidate: true };
    form.setValue('vehicleNo', vehicle.vehicleNo, byHand);
    if (!typedCapacity.current) form.setValue('capacityKg', vehicle.capacityKg, byHand);
    if (!driver) choose(usualDriverOf(vehicle));
  };
  const setHired = (on: boolean): void => {
    form.setValue('hiredDriverName', on ? '' : null, { shouldDirty: true });
    form.setValue('hiredDriverPhone', null);
    choose(on ? member : undefined);
  };
  return (
    <>
      <Group>
        <Column>
          <TextField
            control={control}
            name="vehicleNo"
            label="Vehicle no."
            icon={Truck}
            placeholder="MH 12 AB 1234"
            autoCapitalize="characters"
            disabled={hasLeft}
            hint={
              hasLeft ? 'To change vehicle, move the goods to another trip.' : undefined
            }
          />
          {!first.driver && !hired && (
            <RecentTrucks typed={vehicleNo} picked={picked} onPick={repeat} />
          )}
        </Column>
        <NumberField
          control={control}
          name="capacityKg"
          label="Capacity"
          icon={Weight}
          unit={hasCapacity ? 'kg' : undefined}
          placeholder="kg, if known"
        />
        <SwitchRow
          icon={Handshake}
          label="Hired truck"
          detail="Its driver does not use the app"
          value={hired}
          onChange={setHired}
        />
        {hired && (
          <TextField
            control={control}
            name="hiredDriverName"
            label="Driver’s name"
            icon={IdCard}
            autoCapitalize="words"
          />
        )}
        {hired && (
          <PhoneField
            control={control}
            name="hiredDriverPhone"
            label="Driver’s phone"
            icon={Phone}
            optional
          />
        )}
        <DriverPicker
          ref={field.ref}
          label={hired ? 'Updated by' : 'Driver'}
          staffOnly={hired}
          value={driver}
          onChange={choose}
          error={fieldState.error?.message}
        />
      </Group>
      <PapersWarning typed={vehicleNo} />
    </>
  );
}
