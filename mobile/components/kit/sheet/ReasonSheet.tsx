import { reasonField } from '@lorrybook/domain/api/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Chip } from '../choices';
import { TextField } from '../form/text-fields';
import { useSchemaForm } from '../form/useSchemaForm';
import { Group } from '../Group';
import { Row } from '../layout';
import { Body } from '../text';
import { FormSheet } from './FormSheet';

const reasonSchema = z.object({ reason: reasonField });

interface ReasonSheetProps {
  title: string;
  message?: string;
  /** The verb on the button. */
  action: string;
  danger?: boolean;
  /** The usual reasons, one tap each. */
  suggestions?: readonly string[];
  onSave: (reason: string) => unknown;
  onClose: () => void;
}

export function ReasonSheet({
  message,
  suggestions = [],
  onSave,
  ...sheet
}: ReasonSheetProps): ReactNode {
  const form = useSchemaForm(reasonSchema, { reason: '' });
  return (
    <FormSheet {...sheet} form={form} onSave={({ reason }) => onSave(reason)}>
      {message ? <Body color="$inkSoft">{message}</Body> : null}
      {suggestions.length > 0 && (
        <Row flexWrap="wrap" gap="$near">
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <Group>
        <TextField
          control={form.control}
          name="reason"
          label="Reason"
          placeholder={
            suggestions.length > 0 ? 'Tap one above, or write your own' : undefined
          }
          stacked
          autoFocus={suggestions.length === 0}
        />
      </Group>
    </FormSheet>
  );
}
