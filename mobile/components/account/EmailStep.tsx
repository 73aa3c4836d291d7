import { Mail } from '@icons/Mail';
import { authCalls } from '@lorrybook/domain/auth/calls';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { TooManyCalls } from '@/api/errors';
import { startSignIn } from '@/api/session';
import { Button, EmailField, Group, useSchemaForm, useSubmit } from '@/components/kit';

export interface SentCode {
  email: string;
  sentTo: 'email' | 'outbox';
  /** Why no new mail went. The long code of an earlier one still works. */
  refusal?: string;
}

interface EmailStepProps {
  email: string;
  onSent: (sent: SentCode) => void;
}

export async function askForCode(email: string): Promise<SentCode> {
  try {
    return { email, ...(await startSignIn(email)) };
  } catch (error) {
    if (!(error instanceof TooManyCalls)) throw error;
    return { email, sentTo: 'email', refusal: error.message };
  }
}

export function EmailStep({ email, onSent }: EmailStepProps): ReactNode {
  const form = useSchemaForm(authCalls.start.body, { email });
  const { submit, busy } = useSubmit(form, async (values) =>
    onSent(await askForCode(values.email))
  );
  return (
    <>
      <Group note={t('We mail you a code. You need no password or sign-up.')}>
        <EmailField
          control={form.control}
          name="email"
          label={t('E-mail')}
          icon={Mail}
          stacked
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </Group>
      <Button label={t('Send code')} busy={busy} onPress={submit} />
    </>
  );
}
