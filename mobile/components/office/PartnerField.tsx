import { Handshake } from '@icons/Handshake';
import { Plus } from '@icons/Plus';
import { type Partner, partnerCalls } from '@lorrybook/domain/partners/calls';
import { PARTNER_TYPE_LABELS } from '@lorrybook/domain/partners/kinds';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { usePages } from '@/api/queries';
import { useMe } from '@/api/session';
import { LinkRow, PickerSheet, PickRow } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

interface PartnerChoiceProps {
  selectedKey: string;
  onPick: (partner: Partner) => void;
  onClose: () => void;
}

function PartnerChoice(props: PartnerChoiceProps): ReactNode {
  const nav = useNav();
  const isAdmin = useMe().member.role === 'admin';
  const search = useSearch();
  const query = { q: search.q };
  return (
    <PickerSheet
      {...props}
      title="Partner"
      search={search}
      source={usePages(partnerCalls.list, { query }, { keepPrevious: true })}
      keyOf={({ id }) => id}
      describe={({ name, type }) => ({ label: name, detail: PARTNER_TYPE_LABELS[type] })}
      header={
        isAdmin && (
          <LinkRow
            icon={Plus}
            label="Add a partner"
            tone="marigold"
            onPress={() => {
              props.onClose();
              nav.go('Partners');
            }}
          />
        )
      }
      emptyMessage={
        isAdmin ? undefined : 'An admin adds partners in More, under Partners.'
      }
    />
  );
}

interface PartnerFieldProps<Values extends FieldValues, Saved> {
  control: Control<Values, unknown, Saved>;
  name: FieldPath<Values>;
  /** The name of the partner that the form opens with. */
  initialName?: string | null;
}

export function PartnerField<Values extends FieldValues, Saved>({
  control,
  name,
  initialName,
}: PartnerFieldProps<Values, Saved>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [partnerName, setPartnerName] = useState(initialName ?? undefined);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickRow
        ref={field.ref}
        icon={Handshake}
        label="Partner"
        value={partnerName}
        error={fieldState.error?.message}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PartnerChoice
          selectedKey={field.value}
          onPick={(partner) => {
            field.onChange(partner.id);
            setPartnerName(partner.name);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
