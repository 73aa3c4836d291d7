import { type ReactNode, useRef } from 'react';
import { z } from 'zod';
import {
  Body,
  Button,
  Column,
  Sheet,
  useSchemaForm,
  useSubmit,
  WhenField,
} from '@/components/kit';

const whenSchema = z.object({ at: z.string().nullable() });

interface DatedAction {
  label: string;
  run: (at: string | undefined) => unknown;
}

interface WhenSheetProps {
  title: string;
  message?: string;
  actions: readonly DatedAction[];
  onClose: () => void;
}

/** The office confirms a step that it takes for a driver, and can say when it happened. */
export function WhenSheet({
  title,
  message,
  actions,
  onClose,
}: WhenSheetProps): ReactNode {
  const form = useSchemaForm(whenSchema, { at: null });
  const chosen = useRef<DatedAction>(undefined);
  const { submit, busy } = useSubmit(form, async ({ at }) => {
    await chosen.current?.run(at ?? undefined);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <Body color="$inkSoft">{message}</Body> : null}
      <WhenField control={form.control} name="at" />
      <Column gap="$near">
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            kind={actions.length === 1 ? 'primary' : 'secondary'}
            busy={busy}
            onPress={() => {
              chosen.current = action;
              return submit();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
