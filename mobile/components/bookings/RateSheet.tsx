import { isForFullLoads, RATE_BASIS_LABELS } from '@lorrybook/domain/rates/basis';
import { type Rate, rateTermsSchema } from '@lorrybook/domain/rates/calls';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { removeRate, saveRate, updateRate } from '@/actions/rates';
import { useMe } from '@/api/session';
import {
  Button,
  confirm,
  FormSheet,
  Group,
  NumberField,
  optionsOf,
  RupeesField,
  SegmentedField,
  TextField,
  useAction,
  useSchemaForm,
} from '@/components/kit';
import { CityField } from './CityField';
import { CityPicker } from './CityPicker';
import { PartyPicker } from './PartyPicker';

type PartyName = { id: string; name: string };

interface RateSheetProps {
  /** Left out, a rate is added. */
  rate?: Rate;
  onClose: () => void;
}

export function RateSheet({ rate, onClose }: RateSheetProps): ReactNode {
  const { branch } = useMe();
  const [params] = useState(() => ({ id: rate?.id ?? newId() }));
  const form = useSchemaForm(
    rateTermsSchema,
    rate ?? {
      fromCity: branch.city,
      toCity: '',
      toStateCode: null,
      basis: 'per_kg',
      vehicleType: null,
      ratePaise: 0,
      minimumPaise: 0,
      minimumKg: null,
      partyId: null,
    }
  );
  const { control } = form;
  const { field: from, fieldState } = useController({ control, name: 'fromCity' });
  const basis = useWatch({ control, name: 'basis' });
  const { field: partyId } = useController({ control, name: 'partyId' });
  const [party, setParty] = useState<PartyName | null>(
    rate?.partyId ? { id: rate.partyId, name: rate.partyName ?? '' } : null
  );
  function choose(picked: PartyName | null): void {
    setParty(picked);
    partyId.onChange(picked?.id ?? null);
  }
  const remove = useAction(async () => {
    const title = 'Delete this rate?';
    const message = 'Bookings that used it keep their freight.';
    if (!(await confirm({ title, message, action: 'Delete rate', danger: true }))) return;
    await removeRate(params.id);
    onClose();
  });
  return (
    <FormSheet
      title={rate ? 'Edit rate' : 'New rate'}
      action="Save rate"
      form={form}
      onSave={(terms, edit) =>
        rate ? updateRate(rate.id, edit) : saveRate(params.id, terms)
      }
      onClose={onClose}
      footer={
        rate && (
          <Button kind="danger" label="Delete" busy={remove.busy} onPress={remove.run} />
        )
      }
    >
      <Group>
        <CityPicker
          label="From"
          value={{ name: from.value, stateCode: null }}
          error={fieldState.error?.message}
          onChange={({ name }) => from.onChange(name)}
        />
        <CityField control={control} name="toCity" stateName="toStateCode" label="To" />
        <PartyPicker
          label="Only for"
          placeholder="Any party"
          value={party}
          onChange={choose}
          onClear={() => choose(null)}
        />
      </Group>
      <SegmentedField
        control={control}
        name="basis"
        label="Charged"
        options={optionsOf(RATE_BASIS_LABELS)}
      />
      <Group>
        {isForFullLoads(basis) && (
          <TextField
            control={control}
            name="vehicleType"
            label="Vehicle type"
            placeholder={basis === 'per_tonne' ? 'Any truck' : '32 ft container'}
          />
        )}
        <RupeesField control={control} name="ratePaise" label="Rate" emptyAs={0} />
        {basis === 'per_tonne' && (
          <NumberField
            control={control}
            name="minimumKg"
            label="Guaranteed weight"
            unit="kg"
          />
        )}
        {!isForFullLoads(basis) && (
          <RupeesField
            control={control}
            name="minimumPaise"
            label="Minimum"
            emptyAs={0}
          />
        )}
      </Group>
    </FormSheet>
  );
}
