import { requiredText } from '@lorrybook/domain/api/fields';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Group,
  Screen,
  TextField,
  useSchemaForm,
  useSubmit,
} from '@/components/kit';
import { ShipmentResult } from '@/components/tracking/ShipmentResult';
import { SIZE } from '@/theme/scale';

const enquirySchema = z.object({ number: requiredText('a consignment number', 1000) });

export function PublicTrackScreen({ number = '' }: { number?: string }): ReactNode {
  const [asked, setAsked] = useState({ text: number, times: 0 });
  const form = useSchemaForm(enquirySchema, { number });
  const { submit } = useSubmit(form, async (values) => {
    Keyboard.dismiss();
    setAsked(({ times }) => ({ text: values.number, times: times + 1 }));
  });
  return (
    <Screen title="Track a shipment" maxWidth={SIZE.notice}>
      <Group>
        <TextField
          control={form.control}
          name="number"
          label="Consignment number"
          placeholder="PUN-26-000123"
          stacked
          autoCapitalize="characters"
          enterKeyHint="search"
          onSubmitEditing={submit}
        />
      </Group>
      <Button
        label="Track"
        kind={asked.text ? 'secondary' : 'primary'}
        onPress={submit}
      />
      {asked.text ? <ShipmentResult key={asked.times} text={asked.text} /> : null}
    </Screen>
  );
}
