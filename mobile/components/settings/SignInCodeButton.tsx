import { QrCode } from '@icons/QrCode';
import { groupCode } from '@lorrybook/domain/auth/calls';
import type { Member } from '@lorrybook/domain/company/members';
import { inEveryLanguage } from '@lorrybook/domain/language/translate';
import { formatInstant } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { makeSignInCode, type SignInCode } from '@/actions/company';
import { useMe } from '@/api/session';
import { Handout } from '@/components/account/Handout';
import { Button, Sheet, Strong, useAction } from '@/components/kit';

type Driver = Pick<Member, 'id' | 'name' | 'phone'>;

interface SignInCodeSheetProps extends SignInCode {
  driver: Driver;
  onClose: () => void;
}

export function SignInCodeSheet({
  driver,
  code,
  url,
  expiresAt,
  onClose,
}: SignInCodeSheetProps): ReactNode {
  const company = useMe().company.name;
  const words = inEveryLanguage(
    'Your Lorrybook code from {company}. It works once, within a day.',
    { company }
  );
  return (
    <Sheet title={`Sign-in code for ${driver.name}`} onClose={onClose}>
      <Handout
        url={url}
        phone={driver.phone}
        message={`${words}\n${groupCode(code)}\n${url}`}
        note={`It works once, until ${formatInstant(expiresAt)}. Using it signs out the phone that used the last code.`}
      >
        <Strong
          fontSize="$heading"
          lineHeight="$heading"
          textAlign="center"
          userSelect="text"
        >
          {groupCode(code)}
        </Strong>
      </Handout>
    </Sheet>
  );
}

export function SignInCodeButton({ driver }: { driver: Driver }): ReactNode {
  const [made, setMade] = useState<SignInCode>();
  const make = useAction(async () => setMade(await makeSignInCode(driver.id)));
  return (
    <>
      <Button
        kind="secondary"
        icon={QrCode}
        label="Give a sign-in code"
        busy={make.busy}
        onPress={make.run}
      />
      {made && (
        <SignInCodeSheet {...made} driver={driver} onClose={() => setMade(undefined)} />
      )}
    </>
  );
}
