import { ListPlus } from '@icons/ListPlus';
import { Plus } from '@icons/Plus';
import type { CustomField } from '@lorrybook/domain/company/custom-fields';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/api/session';
import { EmptyState, Group, LinkRow, Pill, Screen } from '@/components/kit';
import {
  CustomFieldSheet,
  FIELD_TYPE_LABELS,
} from '@/components/settings/CustomFieldSheet';

export function CustomFieldsScreen(): ReactNode {
  const { customFields } = useMe().company;
  const [editing, setEditing] = useState<{ field?: CustomField } | null>(null);
  const add = { label: 'Add field', onPress: () => setEditing({}) };
  const any = customFields.length > 0;
  return (
    <Screen
      narrow
      title="Custom fields"
      actions={any && <Pill kind="primary" icon={Plus} text="Add" {...add} />}
    >
      {any ? (
        <Group note="Each shows on the booking form, the booking, its lorry receipt and exports. You can have 20.">
          {customFields.map((field) => (
            <LinkRow
              key={field.key}
              label={field.label}
              value={FIELD_TYPE_LABELS[field.type]}
              onPress={() => setEditing({ field })}
            />
          ))}
        </Group>
      ) : (
        <EmptyState
          icon={ListPlus}
          title="No custom fields yet"
          message="Add what your bookings need beyond the usual, such as a customer's PO number or a seal number."
          action={add}
        />
      )}
      {editing && <CustomFieldSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
