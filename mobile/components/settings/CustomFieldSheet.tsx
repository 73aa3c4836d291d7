import { invalidField } from '@lorrybook/domain/api/problem';
import {
  type CustomField,
  customFieldSchema,
} from '@lorrybook/domain/company/custom-fields';
import type { ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { saveSettings } from '@/actions/company';
import { useMe } from '@/api/session';
import {
  Button,
  confirm,
  FormSheet,
  Group,
  optionsOf,
  SegmentedField,
  TextField,
  useAction,
  useSchemaForm,
  ValueRow,
} from '@/components/kit';

export const FIELD_TYPE_LABELS: Record<CustomField['type'], string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
};

interface CustomFieldSheetProps {
  /** Left out to add one. */
  field?: CustomField;
  onClose: () => void;
}

export function CustomFieldSheet({ field, onClose }: CustomFieldSheetProps): ReactNode {
  const { customFields } = useMe().company;
  const form = useSchemaForm(
    customFieldSchema,
    field ?? { key: newId(), label: '', type: 'text' }
  );
  const others = customFields.filter(({ key }) => key !== form.getValues('key'));
  // Only this field is named, so the others stay as they are by now.
  const was = { customFields: field ? [field] : [] };

  const save = (typed: CustomField): Promise<void> => {
    if (others.some(({ label }) => label.toLowerCase() === typed.label.toLowerCase())) {
      throw invalidField('label', 'Another field has this label');
    }
    return saveSettings({ customFields: [typed], was });
  };
  const remove = useAction(async () => {
    const sure = await confirm({
      title: `Remove ${field?.label}?`,
      message:
        'It leaves the booking form and the lorry receipt. Values already entered stay stored.',
      action: 'Remove',
      danger: true,
    });
    if (!sure) return;
    await saveSettings({ customFields: [], was });
    onClose();
  });
  return (
    <FormSheet
      title={field ? 'Edit field' : 'New field'}
      form={form}
      onSave={save}
      onClose={onClose}
      footer={
        field && (
          <Button
            kind="danger"
            label="Remove field"
            busy={remove.busy}
            onPress={remove.run}
          />
        )
      }
    >
      {!field && (
        <SegmentedField
          control={form.control}
          name="type"
          label="Type"
          options={optionsOf(FIELD_TYPE_LABELS)}
        />
      )}
      <Group note="The type is fixed once the field is saved, so that old values keep their meaning.">
        <TextField
          control={form.control}
          name="label"
          label="Label"
          placeholder="e.g. PO number"
          autoFocus={!field}
        />
        {field && <ValueRow label="Type" value={FIELD_TYPE_LABELS[field.type]} />}
      </Group>
    </FormSheet>
  );
}
