import { Handshake } from '@icons/Handshake';
import { KeyRound } from '@icons/KeyRound';
import { Tag } from '@icons/Tag';
import type { CheckedEdit } from '@lorrybook/domain/api/edits';
import {
  type NewPartner,
  newPartnerSchema,
  type Partner,
  type SavedPartner,
} from '@lorrybook/domain/partners/calls';
import {
  PARTNER_MODE_LABELS,
  PARTNER_TYPE_LABELS,
} from '@lorrybook/domain/partners/kinds';
import { type ReactNode, useState } from 'react';
import { v4 as newId } from 'uuid';
import { addPartner, replacePartnerSecret, updatePartner } from '@/actions/partners';
import {
  Button,
  ChoiceField,
  confirm,
  FormSheet,
  Group,
  optionsOf,
  Section,
  SegmentedField,
  TextField,
  useAction,
  useSchemaForm,
} from '@/components/kit';

const MODE_NOTES = {
  manual: 'Your staff enter their updates and the proof of delivery.',
  api: 'Their system sends updates by itself, using a secret that you give them.',
};

interface PartnerSheetProps {
  /** Left out for a new one. */
  partner?: Partner;
  onSaved: (partner: SavedPartner) => void;
  onClose: () => void;
}

export function PartnerSheet({
  partner,
  onSaved,
  onClose,
}: PartnerSheetProps): ReactNode {
  const [id] = useState(() => partner?.id ?? newId());
  const form = useSchemaForm(
    newPartnerSchema,
    partner ?? { id, name: '', type: 'courier', mode: 'manual' }
  );
  const { control } = form;
  const mode = form.watch('mode');
  const hasSecret = partner?.mode === 'api';

  const save = async (body: NewPartner, edit: CheckedEdit<NewPartner>): Promise<void> => {
    if (partner) return onSaved(await updatePartner(id, edit));
    const saved = await addPartner(body);
    // The secret went with a reply that was lost, so nobody has it.
    const secretLost = saved.mode === 'api' && !saved.secret;
    onSaved(secretLost ? await replacePartnerSecret(id) : saved);
  };
  const replace = useAction(async () => {
    const sure = await confirm({
      title: 'Replace the secret?',
      message: 'Their updates are refused until they start using the new one.',
      action: 'Replace',
      danger: true,
    });
    if (!sure) return;
    onSaved(await replacePartnerSecret(id));
    onClose();
  });

  return (
    <FormSheet
      title={partner ? 'Edit partner' : 'New partner'}
      form={form}
      onSave={save}
      onClose={onClose}
      footer={
        hasSecret && (
          <Button
            kind="secondary"
            icon={KeyRound}
            label="Replace secret"
            busy={replace.busy}
            disabled={form.formState.isDirty}
            onPress={replace.run}
          />
        )
      }
    >
      <Group>
        <TextField
          control={control}
          name="name"
          placeholder="The carrier or network"
          icon={Handshake}
          label="Name"
          autoCapitalize="words"
          stacked
        />
        <ChoiceField
          control={control}
          name="type"
          icon={Tag}
          label="Type"
          options={optionsOf(PARTNER_TYPE_LABELS)}
        />
      </Group>
      <Section
        note={
          hasSecret && mode === 'manual'
            ? `${MODE_NOTES.manual} Their secret stops working when you save.`
            : MODE_NOTES[mode]
        }
      >
        <SegmentedField
          control={control}
          name="mode"
          label="Connection"
          options={optionsOf(PARTNER_MODE_LABELS)}
        />
      </Section>
    </FormSheet>
  );
}
