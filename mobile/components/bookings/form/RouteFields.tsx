import { CalendarDays } from '@icons/CalendarDays';
import { MapPin } from '@icons/MapPin';
import { UserRound } from '@icons/UserRound';
import { UserRoundCheck } from '@icons/UserRoundCheck';
import { Warehouse } from '@icons/Warehouse';
import { isSamePlace, type Place } from '@lorrybook/domain/bookings/route';
import type { Party } from '@lorrybook/domain/parties/calls';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DateField, Group } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { BranchPicker } from '../BranchPicker';
import { CityField } from '../CityField';
import { PartyField } from './PartyField';

const placeOf = ({ city, stateCode }: Party): Place => ({ name: city, stateCode });

/** `numbered` fixes the branch, since a consignment's number belongs to it. */
export function RouteFields({
  form,
  numbered,
}: FormPart & { numbered: boolean }): ReactNode {
  const { control, setValue } = form;
  const { field: origin, fieldState } = useController({
    control,
    name: 'originBranchId',
  });
  const [consignorId, branch, pickupCity, pickupStateCode, destCity, destStateCode] =
    useWatch({
      control,
      name: [
        'consignorId',
        'named.originBranch',
        'pickupCity',
        'pickupStateCode',
        'destCity',
        'destStateCode',
      ],
    });
  const local = isSamePlace(
    { name: pickupCity ?? branch.city, stateCode: pickupStateCode ?? branch.stateCode },
    { name: destCity, stateCode: destStateCode }
  );

  const dropDestBranch = (): void => {
    setValue('destBranchId', null);
    setValue('named.destBranchName', null);
  };
  // A destination that the clerk chose stays. One that came with the last consignee goes.
  const followConsignee = (consignee: Party, before: Party | null): void => {
    const current = { name: destCity, stateCode: destStateCode };
    if (destCity && !(before && isSamePlace(placeOf(before), current))) return;
    if (!isSamePlace(placeOf(consignee), current)) dropDestBranch();
    setValue('destStateCode', consignee.stateCode);
    setValue('destCity', consignee.city, { shouldValidate: true });
  };
  return (
    <Group>
      <PartyField
        form={form}
        part="consignor"
        label="Consignor"
        placeholder="Who sends"
        icon={UserRound}
        recent={{ side: 'consignor', branchId: origin.value }}
      />
      <PartyField
        form={form}
        part="consignee"
        label="Consignee"
        placeholder="Who receives"
        icon={UserRoundCheck}
        recent={{
          side: 'consignee',
          ...(consignorId ? { consignorId } : { branchId: origin.value }),
        }}
        onPicked={followConsignee}
      />
      <BranchPicker
        ref={origin.ref}
        label="From branch"
        icon={Warehouse}
        disabled={numbered}
        value={branch}
        error={fieldState.error?.message}
        onChange={(picked) => {
          origin.onChange(picked.id);
          setValue('named.originBranch', picked);
        }}
      />
      <CityField
        control={control}
        name="destCity"
        stateName="destStateCode"
        label="Destination"
        icon={MapPin}
        hint={local ? `A local delivery, within ${destCity}.` : undefined}
        onPicked={dropDestBranch}
      />
      <DateField
        control={control}
        name="pickupDate"
        label="Pickup date"
        icon={CalendarDays}
      />
    </Group>
  );
}
