import { KeyRound } from '@icons/KeyRound';
import { invalidField, Refusal } from '@lorrybook/domain/api/problem';
import { authCalls, signInCodeField } from '@lorrybook/domain/auth/calls';
import type { ReactNode } from 'react';
import { startSignIn, verifyCode } from '@/api/session';
import {
  Banner,
  Body,
  Button,
  Group,
  Row,
  Strong,
  TextField,
  toastDone,
  useAction,
  useSchemaForm,
  useSubmit,
} from '@/components/kit';
import type { SentCode } from './EmailStep';

interface CodeStepProps extends SentCode {
  onChangeEmail: () => void;
}

export function CodeStep({ email, sentTo, onChangeEmail }: CodeStepProps): ReactNode {
  const form = useSchemaForm(authCalls.verify.body, { email, code: '' });
  const { submit, busy } = useSubmit(form, ({ code }) =>
    verifyCode(email, code).catch((error: unknown) => {
      throw error instanceof Refusal ? invalidField('code', error.message) : error;
    })
  );
  const resend = useAction(async () => {
    await startSignIn(email);
    form.reset();
    toastDone('A new code is on its way');
  });
  return (
    <>
      {sentTo === 'outbox' ? (
        <Banner
          tone="moving"
          title="Your code is in the server's terminal"
          message={`This server has no mail set up, so the code for ${email} is printed where it was started.`}
        />
      ) : (
        <Body color="$inkSoft">
          We sent a 6-digit code to <Strong>{email}</Strong>
        </Body>
      )}
      <Group>
        <TextField
          control={form.control}
          name="code"
          label="Code"
          icon={KeyRound}
          stacked
          placeholder="6 digits"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submit}
          onChangeText={(text) => signInCodeField.safeParse(text).success && submit()}
        />
      </Group>
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Row justifyContent="space-between" flexWrap="wrap">
        <Button kind="plain" size="small" label="Change e-mail" onPress={onChangeEmail} />
        <Button
          kind="plain"
          size="small"
          label="Send a new code"
          busy={resend.busy}
          onPress={resend.run}
        />
      </Row>
    </>
  );
}
