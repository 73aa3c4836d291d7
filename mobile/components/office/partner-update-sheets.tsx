import { Hash } from '@icons/Hash';
import { MapPin } from '@icons/MapPin';
import { StickyNote } from '@icons/StickyNote';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { docketSchema, manualUpdateSchema } from '@lorrybook/domain/partners/calls';
import { type ReactNode, useState } from 'react';
import { v4 as newId } from 'uuid';
import { addPartnerUpdate, correctDocket } from '@/actions/partners';
import { Chip, FormSheet, Group, Row, TextField, useSchemaForm } from '@/components/kit';
import { PartnerField } from './PartnerField';

export interface BookingSheetProps {
  booking: ConsignmentDetail;
  onClose: () => void;
}

export const DOCKET_LOOK = {
  icon: Hash,
  label: 'Docket',
  placeholder: 'Their number',
  autoCapitalize: 'characters',
} as const;

const USUAL_STEPS = ['Picked up', 'In transit', 'At their hub', 'Out for delivery'];

export function ManualUpdateSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const [id] = useState(() => newId());
  const form = useSchemaForm(manualUpdateSchema, { id, note: '', city: null });
  const { control } = form;
  return (
    <FormSheet
      title="Partner update"
      form={form}
      onClose={onClose}
      onSave={(body) => addPartnerUpdate(booking.id, body)}
    >
      <Row flexWrap="wrap" gap="$near">
        {USUAL_STEPS.map((step) => (
          <Chip
            key={step}
            label={step}
            onPress={() => form.setValue('note', step, { shouldValidate: true })}
          />
        ))}
      </Row>
      <Group note="Public tracking shows the city, and never the update's words.">
        <TextField
          control={control}
          name="note"
          icon={StickyNote}
          label="Update"
          placeholder="What they told you"
          stacked
        />
        <TextField
          control={control}
          name="city"
          icon={MapPin}
          label="Now at"
          placeholder="City, if they said"
          autoCapitalize="words"
          optional
        />
      </Group>
    </FormSheet>
  );
}

export function DocketSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const form = useSchemaForm(docketSchema, {
    partnerId: booking.partnerId ?? undefined,
    partnerDocket: booking.partnerDocket ?? '',
  });
  return (
    <FormSheet
      title="Correct the hand-over"
      form={form}
      onClose={onClose}
      onSave={(body) => correctDocket(booking.id, body)}
    >
      <Group>
        <PartnerField
          control={form.control}
          name="partnerId"
          initialName={booking.partnerName}
        />
        <TextField control={form.control} name="partnerDocket" {...DOCKET_LOOK} />
      </Group>
    </FormSheet>
  );
}
