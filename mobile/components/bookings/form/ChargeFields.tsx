import { Calculator } from '@icons/Calculator';
import { CirclePlus } from '@icons/CirclePlus';
import { DoorOpen } from '@icons/DoorOpen';
import { FileText } from '@icons/FileText';
import { Forklift } from '@icons/Forklift';
import { HandHelping } from '@icons/HandHelping';
import { IndianRupee } from '@icons/IndianRupee';
import { Scale } from '@icons/Scale';
import { ShieldCheck } from '@icons/ShieldCheck';
import { RATE_BASIS_LABELS, UNIT_BASES } from '@lorrybook/domain/rates/basis';
import { memo, type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  Button,
  Column,
  Group,
  LinkRow,
  NumberField,
  RupeesField,
  Segmented,
} from '@/components/kit';
import { type FormPart, usualRateBasis } from '@/features/bookings/form-values';
import { useFreight } from '@/features/bookings/useFreight';
import { useNamedCharges } from '@/features/bookings/useNamedCharges';

// The quote is worked out at each key typed into the load, which changes none of these rows.
const Charge = memo(RupeesField) as typeof RupeesField;

const BASES = UNIT_BASES.map((value) => ({ value, label: RATE_BASIS_LABELS[value] }));

const ICONS = {
  hamaliPaise: HandHelping,
  biltyChargePaise: FileText,
  doorDeliveryPaise: DoorOpen,
  riskChargePaise: ShieldCheck,
};

function RateFields({
  form: { control },
  onFocus,
}: FormPart & { onFocus: () => void }): ReactNode {
  const { field } = useController({ control, name: 'rateBasis' });
  const type = useWatch({ control, name: 'type' });
  return (
    <>
      <RupeesField
        onFocus={onFocus}
        control={control}
        name="ratePaise"
        label="Rate"
        icon={Calculator}
        emptyAs={0}
      />
      <Column paddingHorizontal="$near" paddingBottom="$near">
        <Segmented
          label="Charged"
          options={BASES}
          value={field.value ?? usualRateBasis(type)}
          onChange={field.onChange}
        />
      </Column>
    </>
  );
}

/** Freight, loading and other. The rest is folded until it is asked for, or has a value. */
export function ChargeFields({ form, isNew }: FormPart & { isNew: boolean }): ReactNode {
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const [isOpen, setOpen] = useState(false);
  const { hint, needsWorking, offers } = useFreight(form, !isNew);
  const named = useNamedCharges(form, !isNew);
  // Once the user is in them, these rows stay though they are emptied.
  const [isWorking, setWorking] = useState(false);
  const stay = (): void => setWorking(true);
  const showsWorking = isOpen || isWorking || needsWorking;
  return (
    <Group
      title="Charges"
      action={
        !isOpen && (
          <Button
            kind="plain"
            size="small"
            label="Rate and extras"
            onPress={() => setOpen(true)}
          />
        )
      }
    >
      {showsWorking && (
        <NumberField
          control={control}
          name="chargedWeightKg"
          label="Charged weight"
          placeholder="Actual"
          unit="kg"
          icon={Scale}
          onFocus={stay}
        />
      )}
      {showsWorking && <RateFields form={form} onFocus={stay} />}
      <Charge
        control={control}
        name="freightPaise"
        label={type === 'ftl' ? 'Agreed freight' : 'Freight'}
        icon={IndianRupee}
        emptyAs={0}
        hint={hint}
      />
      {offers.map(({ label, take }) => (
        <LinkRow
          key={label}
          label={label}
          tone="marigold"
          trailing={null}
          onPress={take}
        />
      ))}
      {named
        .filter(({ isInUse }) => isOpen || isInUse)
        .map(({ name, label }) => (
          <Charge
            key={name}
            control={control}
            name={name}
            label={label}
            icon={ICONS[name]}
            emptyAs={0}
          />
        ))}
      <Charge
        control={control}
        name="loadingPaise"
        label="Loading"
        icon={Forklift}
        emptyAs={0}
      />
      <Charge
        control={control}
        name="otherPaise"
        label="Other"
        icon={CirclePlus}
        emptyAs={0}
      />
    </Group>
  );
}
