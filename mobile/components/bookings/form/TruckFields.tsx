import { Truck } from '@icons/Truck';
import { Weight } from '@icons/Weight';
import { nameKey } from '@lorrybook/domain/bookings/route';
import { uniqueBy } from '@lorrybook/domain/lists';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Chip,
  Column,
  Group,
  NumberField,
  Row,
  TextField,
  useTypedIn,
} from '@/components/kit';
import { COMMON_TRUCKS, type TruckKind } from '@/data/trucks';
import type { FormPart } from '@/features/bookings/form-values';
import { useLaneRates } from '@/features/bookings/useLaneRates';

const MOST_SUGGESTED = 5;

export function TruckFields({ form, isNew }: FormPart & { isNew: boolean }): ReactNode {
  const { control, getValues, setValue } = form;
  const typedCapacity = useTypedIn(form, 'capacityT');
  const typed = nameKey(useWatch({ control, name: 'vehicleType' }) ?? '');
  const rated = useLaneRates(form).flatMap(({ vehicleType: name }) =>
    name
      ? (COMMON_TRUCKS.find((truck) => nameKey(truck.name) === nameKey(name)) ?? { name })
      : []
  );
  const suggested = uniqueBy<TruckKind, string>(
    [...rated, ...COMMON_TRUCKS],
    ({ name }) => nameKey(name)
  )
    .filter(({ name }) => nameKey(name).includes(typed) && nameKey(name) !== typed)
    .slice(0, MOST_SUGGESTED);
  const choose = ({ name, capacityT }: TruckKind): void => {
    const typedByHand = { shouldDirty: true, shouldValidate: true };
    setValue('vehicleType', name, typedByHand);
    if (capacityT && (!getValues('capacityT') || (isNew && !typedCapacity.current)))
      setValue('capacityT', capacityT, typedByHand);
  };
  return (
    <Group title="Truck">
      <Column>
        <TextField
          control={control}
          name="vehicleType"
          label="Vehicle type"
          placeholder="Type or choose"
          icon={Truck}
        />
        {suggested.length > 0 && (
          <Row
            flexWrap="wrap"
            gap="$near"
            paddingHorizontal="$margin"
            paddingBottom="$apart"
          >
            {suggested.map((truck) => (
              <Chip key={truck.name} label={truck.name} onPress={() => choose(truck)} />
            ))}
          </Row>
        )}
      </Column>
      <NumberField
        control={control}
        name="capacityT"
        label="Capacity"
        unit="tonnes"
        icon={Weight}
      />
    </Group>
  );
}
