import { StickyNote } from '@icons/StickyNote';
import { handOverSchema } from '@lorrybook/domain/partners/calls';
import { type ReactNode, useState } from 'react';
import { v4 as newId } from 'uuid';
import { changeBookingStatus } from '@/actions/bookings';
import { FormSheet, Group, TextField, toastDone, useSchemaForm } from '@/components/kit';
import { PartnerField } from './PartnerField';
import { type BookingSheetProps, DOCKET_LOOK } from './partner-update-sheets';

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
  return (
    <FormSheet
      title="Hand to Partner"
      action="Hand over"
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        const saved = await changeBookingStatus(booking.id, body);
        toastDone(
          `Handed to ${'partnerName' in saved ? saved.partnerName : 'the partner'}`
        );
      }}
    >
      <Group note="Once handed over, the booking cannot be edited or cancelled.">
        <PartnerField control={control} name="partnerId" />
        <TextField control={control} name="partnerDocket" {...DOCKET_LOOK} />
        <TextField
          control={control}
          name="note"
          icon={StickyNote}
          label="Note"
          placeholder="Optional"
        />
      </Group>
    </FormSheet>
  );
}
