import { CalendarDays } from '@icons/CalendarDays';
import { MapPin } from '@icons/MapPin';
import { UserRound } from '@icons/UserRound';
import { UserRoundCheck } from '@icons/UserRoundCheck';
import { Warehouse } from '@icons/Warehouse';
import { isSamePlace, type Place } from '@lorrybook/domain/bookings/route';
import type { Party } from '@lorrybook/domain/parties/calls';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useBranches } from '@/api/branches';
import { DateField, Group, LinkRow, useTypedIn } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { BranchPicker } from '../BranchPicker';
import { CityField } from '../CityField';
import { DeliveryBranchField } from './DeliveryBranchField';
import { PartyField } from './PartyField';

const placeOf = ({ city, stateCode }: Party): Place => ({ name: city, stateCode });

/** `numbered` fixes the branch, since a consignment's number belongs to it. */
export function RouteFields({
  form,
  isNew,
  numbered,
}: FormPart & Record<'isNew' | 'numbered', boolean>): ReactNode {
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
  const destination = { name: destCity, stateCode: destStateCode };
  const pickup = {
    name: pickupCity ?? branch.city,
    stateCode: pickupStateCode ?? branch.stateCode,
  };
  const local = isSamePlace(pickup, destination);
  const branches = useBranches();
  const hasBranches =
    branches.length > 1 || Boolean(form.formState.defaultValues?.destBranchId);

  const choseDestination = useTypedIn(form, 'destCity');
  const [offered, setOffered] = useState<Place | null>(null);
  const sendTo = ({ name, stateCode }: Place): void => {
    setValue('destStateCode', stateCode, { shouldDirty: true });
    setValue('destCity', name, { shouldDirty: true, shouldValidate: true });
    setOffered(null);
  };
  // A destination that only came with the last consignee goes. Any other stays.
  const followConsignee = (consignee: Party, before: Party | null): void => {
    const cameWithLast =
      isNew &&
      !choseDestination.current &&
      before &&
      isSamePlace(placeOf(before), destination);
    if (!destCity || cameWithLast) sendTo(placeOf(consignee));
    else if (consignee.city) setOffered(placeOf(consignee));
  };
  return (
    <Group>
      <PartyField
        form={form}
        part="consignor"
        label="Consignor"
        placeholder="Who sends"
        icon={UserRound}
        autoFocus={isNew}
        place={pickup}
        recent={{ side: 'consignor', branchId: origin.value }}
      />
      <PartyField
        form={form}
        part="consignee"
        label="Consignee"
        placeholder="Who receives"
        icon={UserRoundCheck}
        place={destCity ? destination : undefined}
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
        onPicked={() => setOffered(null)}
      />
      {offered && !isSamePlace(offered, destination) && (
        <LinkRow
          label={`Send to ${offered.name}, the consignee’s city`}
          tone="marigold"
          trailing={null}
          onPress={() => sendTo(offered)}
        />
      )}
      {hasBranches && (
        <DeliveryBranchField form={form} isNew={isNew} branches={branches} />
      )}
      <DateField
        control={control}
        name="pickupDate"
        label="Pickup date"
        icon={CalendarDays}
      />
    </Group>
  );
}
