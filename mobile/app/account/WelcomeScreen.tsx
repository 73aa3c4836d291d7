import { PackageSearch } from '@icons/PackageSearch';
import { type ReactNode, useState } from 'react';
import { useSession } from '@/api/session';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep, type SentCode } from '@/components/account/EmailStep';
import { Mark } from '@/components/account/Mark';
import { Amount, Banner, Body, Button, Column, Screen } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { SIZE } from '@/theme/scale';

export function WelcomeScreen(): ReactNode {
  const nav = useNav();
  const { expired } = useSession();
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
            Book the load, follow the truck, prove the delivery and bill it with GST.
          </Body>
        </Column>
        {expired && !sent && (
          <Banner
            title="You were signed out"
            message="Sign in again to carry on. Anything waiting to be sent is still on this device."
          />
        )}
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
      <Button
        kind="secondary"
        icon={PackageSearch}
        label="Track a shipment"
        onPress={() => nav.go('PublicTrack')}
      />
    </Screen>
  );
}
