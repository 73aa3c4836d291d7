import { reasonField } from '@lorrybook/domain/api/fields';
import { t, translateKnown } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Chip } from '../choices';
import { TextField } from '../form/text-fields';
import { useSchemaForm } from '../form/useSchemaForm';
import { WhenField } from '../form/WhenField';
import { Group } from '../Group';
import { Row } from '../layout';
import { Body } from '../text';
import { FormSheet } from './FormSheet';

const reasonSchema = z.object({ reason: reasonField, at: z.string().nullable() });

interface ReasonSheetProps {
  title: string;
  message?: string;
  /** The verb on the button. */
  action: string;
  danger?: boolean;
  /** The usual reasons, one tap each. They are shown in the user's language, and saved in English. */
  suggestions?: readonly string[];
  /** Asks when it happened. */
  dated?: boolean;
  onSave: (reason: string, at?: string) => unknown;
  onClose: () => void;
}

export function ReasonSheet({
  message,
  suggestions = [],
  dated,
  onSave,
  ...sheet
}: ReasonSheetProps): ReactNode {
  const form = useSchemaForm(reasonSchema, { reason: '', at: null });
  return (
    <FormSheet
      {...sheet}
      form={form}
      onSave={({ reason, at }) =>
        onSave(
          suggestions.find((each) => translateKnown(each) === reason) ?? reason,
          at ?? undefined
        )
      }
    >
      {message ? <Body color="$inkSoft">{message}</Body> : null}
      {suggestions.length > 0 && (
        <Row flexWrap="wrap" gap="$near">
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              label={translateKnown(reason)}
              onPress={() =>
                form.setValue('reason', translateKnown(reason), { shouldValidate: true })
              }
            />
          ))}
        </Row>
      )}
      <Group>
        <TextField
          control={form.control}
          name="reason"
          label={t('Reason')}
          placeholder={
            suggestions.length > 0 ? t('Tap one above, or write your own') : undefined
          }
          stacked
          autoFocus={suggestions.length === 0}
        />
      </Group>
      {dated && <WhenField control={form.control} name="at" />}
    </FormSheet>
  );
}
