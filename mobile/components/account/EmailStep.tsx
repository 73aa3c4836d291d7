import { Mail } from '@icons/Mail';
import { authCalls } from '@lorrybook/domain/auth/calls';
import type { ReactNode } from 'react';
import { startSignIn } from '@/api/session';
import { Button, EmailField, Group, useSchemaForm, useSubmit } from '@/components/kit';

export interface SentCode {
  email: string;
  sentTo: 'email' | 'outbox';
}

interface EmailStepProps {
  email: string;
  onSent: (sent: SentCode) => void;
}

export function EmailStep({ email, onSent }: EmailStepProps): ReactNode {
  const form = useSchemaForm(authCalls.start.body, { email });
  const { submit, busy } = useSubmit(form, async (values) =>
    onSent({ ...values, ...(await startSignIn(values.email)) })
  );
  return (
    <>
      <Group note="We mail you a code. You need no password or sign-up.">
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          icon={Mail}
          stacked
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </Group>
      <Button label="Send code" busy={busy} onPress={submit} />
    </>
  );
}
