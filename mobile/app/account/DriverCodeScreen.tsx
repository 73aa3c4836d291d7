import { KeyRound } from '@icons/KeyRound';
import { ScanLine } from '@icons/ScanLine';
import { authCalls, CODE_DIGITS, groupCode } from '@lorrybook/domain/auth/calls';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { redeemCode } from '@/api/session';
import { Viewfinder } from '@/components/bookings/Viewfinder';
import {
  Button,
  Group,
  Screen,
  TextField,
  useSchemaForm,
  useSubmit,
} from '@/components/kit';
import { SIZE } from '@/theme/scale';

/** A link only fills the code in, so that a driver with the app installed can still use it there. */
export function DriverCodeScreen({ code = '' }: { code?: string }): ReactNode {
  const [scanning, setScanning] = useState(false);
  const form = useSchemaForm(authCalls.redeem.body, { code: groupCode(code) });
  const { submit, busy } = useSubmit(form, (values) => redeemCode(values.code));
  const takeScan = (url: string): Promise<void> => {
    setScanning(false);
    form.setValue('code', groupCode(url.slice(url.lastIndexOf('/') + 1)));
    return submit();
  };
  return (
    <Screen maxWidth={SIZE.signIn} title={t('Driver’s sign-in')}>
      {scanning && <Viewfinder onCode={takeScan} />}
      <Group note={t('The office gives you this code. It works once.')}>
        <TextField
          control={form.control}
          name="code"
          label={t('Code')}
          icon={KeyRound}
          stacked
          placeholder={t('{digits} digits', { digits: CODE_DIGITS.driver })}
          inputMode="numeric"
          onSubmitEditing={submit}
        />
      </Group>
      <Button label={t('Sign in')} busy={busy} onPress={submit} />
      {!scanning && (
        <Button
          kind="secondary"
          icon={ScanLine}
          label={t('Scan the office’s QR code')}
          onPress={() => setScanning(true)}
        />
      )}
    </Screen>
  );
}
