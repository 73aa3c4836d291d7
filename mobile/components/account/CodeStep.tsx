import { KeyRound } from '@icons/KeyRound';
import { invalidField, Refusal } from '@lorrybook/domain/api/problem';
import { authCalls, CODE_DIGITS, signInCodeField } from '@lorrybook/domain/auth/calls';
import { t, translateFault } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { verifyCode } from '@/api/session';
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
import { askForCode, type SentCode } from './EmailStep';

interface CodeStepProps extends SentCode {
  onChangeEmail: () => void;
}

function Whereabouts({ email, sentTo, refusal }: SentCode): ReactNode {
  if (refusal)
    return <Banner title={t('Use the long code')} message={translateFault(refusal)} />;
  return sentTo === 'outbox' ? (
    <Banner
      tone="moving"
      title={t("Your code is in the server's terminal")}
      message={t(
        'This server has no mail set up, so the code for {email} is printed where it was started.',
        { email }
      )}
    />
  ) : (
    <Body color="$inkSoft">
      {t('We sent a 6-digit code to')} <Strong>{email}</Strong>
    </Body>
  );
}

export function CodeStep({ onChangeEmail, ...sent }: CodeStepProps): ReactNode {
  const { email } = sent;
  const [refusal, setRefusal] = useState(sent.refusal);
  const digits = refusal ? CODE_DIGITS.long : CODE_DIGITS.short;
  const form = useSchemaForm(authCalls.verify.body, { email, code: '' });
  const { submit, busy } = useSubmit(form, ({ code }) =>
    verifyCode(email, code).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      if (error.code !== 'long_code_needed') throw invalidField('code', error.message);
      setRefusal(error.message);
      form.reset();
    })
  );
  const resend = useAction(async () => {
    const again = await askForCode(email);
    setRefusal(again.refusal);
    form.reset();
    if (!again.refusal) toastDone(t('A new code is on its way'));
  });
  return (
    <>
      <Whereabouts {...sent} refusal={refusal} />
      <Group>
        <TextField
          control={form.control}
          name="code"
          label={t('Code')}
          icon={KeyRound}
          stacked
          placeholder={t('{digits} digits', { digits })}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submit}
          onChangeText={(text) =>
            signInCodeField.safeParse(text).data?.length === digits && submit()
          }
        />
      </Group>
      <Button label={t('Sign in')} busy={busy} onPress={submit} />
      <Row justifyContent="space-between" flexWrap="wrap">
        <Button
          kind="plain"
          size="small"
          label={t('Change e-mail')}
          onPress={onChangeEmail}
        />
        <Button
          kind="plain"
          size="small"
          label={t('Send a new code')}
          busy={resend.busy}
          onPress={resend.run}
        />
      </Row>
    </>
  );
}
