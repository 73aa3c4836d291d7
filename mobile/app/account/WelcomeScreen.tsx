import { KeyRound } from '@icons/KeyRound';
import { PackageSearch } from '@icons/PackageSearch';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep, type SentCode } from '@/components/account/EmailStep';
import { LanguageChoice } from '@/components/account/LanguageChoice';
import { Mark } from '@/components/account/Mark';
import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { Amount, Body, Button, Column, Screen } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { SIZE } from '@/theme/scale';

export function WelcomeScreen(): ReactNode {
  const nav = useNav();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [entering, setEntering] = useState<'email' | 'code'>('email');
  return (
    <Screen maxWidth={SIZE.signIn}>
      <Column flexGrow={1} justifyContent="center" gap="$margin">
        <Column gap="$near" paddingBottom="$margin">
          <Mark width={SIZE.bigLogo} />
          <Amount role="heading" aria-level={1} paddingTop="$near">
            Lorrybook
          </Amount>
          <Body color="$inkSoft" fontSize="$heading" lineHeight="$figure">
            {t(
              'Book the load, follow the truck, prove the delivery and bill it with GST.'
            )}
          </Body>
        </Column>
        {!sent && <SignedOutNotice />}
        {sent && entering === 'code' ? (
          <CodeStep {...sent} onChangeEmail={() => setEntering('email')} />
        ) : (
          <EmailStep
            email={sent?.email ?? ''}
            onSent={(code) => {
              setSent(code);
              setEntering('code');
            }}
          />
        )}
      </Column>
      <Column gap="$near">
        <Button
          kind="secondary"
          icon={KeyRound}
          label={t('Driver with a code')}
          onPress={() => nav.go('DriverCode')}
        />
        <Button
          kind="secondary"
          icon={PackageSearch}
          label={t('Track a shipment')}
          onPress={() => nav.go('PublicTrack')}
        />
        <LanguageChoice />
      </Column>
    </Screen>
  );
}
