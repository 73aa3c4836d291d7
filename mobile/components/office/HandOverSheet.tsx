import { Handshake } from '@icons/Handshake';
import { Plus } from '@icons/Plus';
import { StickyNote } from '@icons/StickyNote';
import {
  handOverSchema,
  type Partner,
  partnerCalls,
} from '@lorrybook/domain/partners/calls';
import { PARTNER_TYPE_LABELS } from '@lorrybook/domain/partners/kinds';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { changeBookingStatus } from '@/actions/bookings';
import { usePages } from '@/api/queries';
import { useMe } from '@/api/session';
import {
  FormSheet,
  Group,
  LinkRow,
  PickerSheet,
  PickRow,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';
import { type BookingSheetProps, DOCKET_LOOK } from './partner-update-sheets';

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

export function HandOverSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const [id] = useState(() => newId());
  const form = useSchemaForm(handOverSchema, {
    id,
    status: 'handed_to_partner',
    partnerId: '',
    partnerDocket: '',
    note: '',
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'partnerId' });
  const [partnerName, setPartnerName] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  return (
    <FormSheet
      title="Hand to Partner"
      action="Hand over"
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        await changeBookingStatus(booking.id, body);
        toastDone(`Handed to ${partnerName}`);
      }}
    >
      <Group note="Once handed over, the booking cannot be edited or cancelled.">
        <PickRow
          ref={field.ref}
          icon={Handshake}
          label="Partner"
          value={partnerName}
          error={fieldState.error?.message}
          onPress={() => setChoosing(true)}
        />
        <TextField control={control} name="partnerDocket" {...DOCKET_LOOK} />
        <TextField
          control={control}
          name="note"
          icon={StickyNote}
          label="Note"
          placeholder="Optional"
        />
      </Group>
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
    </FormSheet>
  );
}
