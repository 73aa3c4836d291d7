import { Landmark } from '@icons/Landmark';
import { MapPin } from '@icons/MapPin';
import { MapPinHouse } from '@icons/MapPinHouse';
import { Percent } from '@icons/Percent';
import { Phone } from '@icons/Phone';
import { Store } from '@icons/Store';
import { User } from '@icons/User';
import type { CheckedEdit } from '@lorrybook/domain/api/edits';
import type { Place } from '@lorrybook/domain/bookings/route';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { idsOf } from '@lorrybook/domain/lists';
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
import { addParty, correctQueuedParty, updateParty } from '@/actions/parties';
import { useMe } from '@/api/session';
import {
  ChoiceField,
  EnterOrder,
  FormSheet,
  Group,
  GstinField,
  optionsOf,
  PhoneField,
  STAYS_OPEN,
  TextField,
  useSchemaForm,
} from '@/components/kit';
import { findLookalikes } from '@/features/bookings/lookalikes';
import { CityField } from './CityField';
import { askWhichParty, Lookalikes } from './Lookalikes';

interface PartyFormSheetProps {
  /** The party to change. Left out, one is added. */
  party?: Party;
  title?: string;
  /** The party still waits in the outbox. */
  queued?: boolean;
  /** What was typed in a search, which starts a new party's name or phone. */
  typed?: string;
  /** Where a new party most likely is. */
  place?: Place | undefined;
  onSaved?: (party: Party) => void;
  onClose: () => void;
}

function blankParty(typed: string, place: Place | undefined): NewParty {
  const phone = phoneDigitsIn(typed);
  return {
    id: newId(),
    name: phone ? '' : typed,
    phone: phone ?? '',
    address: '',
    city: place?.name ?? '',
    stateCode: place?.stateCode ?? null,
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
  place,
  onSaved,
  onClose,
}: PartyFormSheetProps): ReactNode {
  const { company } = useMe();
  const [start] = useState(() => party ?? blankParty(typed, place));
  const form = useSchemaForm(newPartySchema, start);
  const { control } = form;
  const [gstin, kind] = useWatch({ control, name: ['gstin', 'kind'] });
  const isPerson = !gstin && kind === 'person';
  const store = async (
    values: NewParty,
    edit: CheckedEdit<NewParty>
  ): Promise<Party | null> => {
    if (party)
      return queued
        ? correctQueuedParty(company.id, values)
        : updateParty(party.id, edit);
    const alike = await findLookalikes(values);
    const meant = await askWhichParty(alike);
    if (meant !== 'new') return meant;
    return addParty(company.id, { ...values, unlessSaved: { except: idsOf(alike) } });
  };
  const save = async (
    values: NewParty,
    edit: CheckedEdit<NewParty>
  ): Promise<unknown> => {
    const saved = await store(values, edit);
    return saved ? onSaved?.(saved) : STAYS_OPEN;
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
      {!party && (
        <Lookalikes
          control={control}
          onUse={(saved) => {
            onSaved?.(saved);
            onClose();
          }}
        />
      )}
      <EnterOrder>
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
          <GstinField
            control={control}
            name="gstin"
            label="GSTIN"
            icon={Landmark}
            optional
          />
        </Group>
      </EnterOrder>
      <Group>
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
