import { Landmark } from '@icons/Landmark';
import { MapPin } from '@icons/MapPin';
import { MapPinHouse } from '@icons/MapPinHouse';
import { Percent } from '@icons/Percent';
import { Phone } from '@icons/Phone';
import { Store } from '@icons/Store';
import { User } from '@icons/User';
import type { CheckedEdit } from '@lorrybook/domain/api/edits';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import {
  type NewParty,
  newPartySchema,
  PARTY_KIND_LABELS,
  type Party,
} from '@lorrybook/domain/parties/calls';
import { phoneDigitsIn } from '@lorrybook/domain/parties/matching';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { addParty, updateParty } from '@/actions/parties';
import { useMe } from '@/api/session';
import {
  ChoiceField,
  FormSheet,
  Group,
  GstinField,
  optionsOf,
  PhoneField,
  TextField,
  useSchemaForm,
} from '@/components/kit';
import { CityField } from './CityField';

interface PartyFormSheetProps {
  /** The party to change. Left out, one is added. */
  party?: Party;
  title?: string;
  /** The party still waits in the outbox. */
  queued?: boolean;
  /** What was typed in a search, which starts a new party's name or phone. */
  typed?: string;
  onSaved?: (party: Party) => void;
  onClose: () => void;
}

function blankParty(typed: string): NewParty {
  const phone = phoneDigitsIn(typed);
  return {
    id: newId(),
    name: phone ? '' : typed,
    phone: phone ?? '',
    address: '',
    city: '',
    stateCode: null,
    gstin: null,
    taxTreatment: null,
    kind: null,
  };
}

export function PartyFormSheet({
  party,
  title = party ? 'Edit party' : 'New party',
  queued = false,
  typed = '',
  onSaved,
  onClose,
}: PartyFormSheetProps): ReactNode {
  const { company } = useMe();
  const [start] = useState(() => party ?? blankParty(typed));
  const form = useSchemaForm(newPartySchema, start);
  const { control } = form;
  const [gstin, kind] = useWatch({ control, name: ['gstin', 'kind'] });
  const isPerson = !gstin && kind === 'person';
  const save = async (values: NewParty, edit: CheckedEdit<NewParty>): Promise<void> => {
    const saved =
      party && !queued
        ? await updateParty(party.id, edit)
        : await addParty(company.id, values);
    onSaved?.(saved);
  };
  const treatments = [
    {
      value: null,
      label: isPerson ? 'As a private person' : 'Company’s default',
      detail: TREATMENT_LABELS[isPerson ? 'exempt' : company.taxTreatment],
    },
    ...optionsOf(TREATMENT_LABELS),
  ];
  return (
    <FormSheet
      title={title}
      action="Save party"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Group>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Firm or person"
          icon={User}
          autoCapitalize="words"
          autoFocus={!start.name}
        />
        <PhoneField
          control={control}
          name="phone"
          label="Phone"
          icon={Phone}
          autoFocus={!party && Boolean(start.name)}
        />
        <CityField
          control={control}
          name="city"
          stateName="stateCode"
          label="City"
          icon={MapPin}
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          placeholder="Optional"
          icon={MapPinHouse}
          multiline
        />
      </Group>
      <Group>
        <GstinField
          control={control}
          name="gstin"
          label="GSTIN"
          icon={Landmark}
          optional
        />
        {!gstin && (
          <ChoiceField
            control={control}
            name="kind"
            label="Business or person"
            placeholder="Asked when they pay"
            icon={Store}
            options={optionsOf(PARTY_KIND_LABELS)}
          />
        )}
        <ChoiceField
          control={control}
          name="taxTreatment"
          label="GST on freight"
          icon={Percent}
          options={treatments}
        />
      </Group>
    </FormSheet>
  );
}
