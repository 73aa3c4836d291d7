import { LogOut } from '@icons/LogOut';
import { Mail } from '@icons/Mail';
import { Pencil } from '@icons/Pencil';
import { Phone } from '@icons/Phone';
import { isStaff } from '@lorrybook/domain/company/roles';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/api/session';
import { DeviceLinks } from '@/components/account/DeviceLinks';
import { LanguageChoice } from '@/components/account/LanguageChoice';
import { MemberCard } from '@/components/account/MemberCard';
import { OwnDetailsSheet } from '@/components/account/OwnDetailsSheet';
import { OwnCashRow } from '@/components/cash/OwnCashRow';
import {
  Button,
  Group,
  optionsOf,
  Pill,
  Screen,
  Section,
  Segmented,
  useAction,
  ValueRow,
} from '@/components/kit';
import { askToLeave, askToSignOut } from '@/features/account/leaving';
import { type Appearance, chooseAppearance, useAppearance } from '@/theme/appearance';
import { useLanguage } from '@/theme/language';

export function ProfileScreen(): ReactNode {
  const { member, company } = useMe();
  const { appearance } = useAppearance();
  const language = useLanguage();
  const hasAccount = !member.linkTripId;
  const [editing, setEditing] = useState(false);
  const signOut = useAction(askToSignOut);
  const leave = useAction(() => askToLeave(company.name));
  return (
    <Screen
      narrow
      title={t('Profile')}
      actions={
        hasAccount && (
          <Pill
            icon={Pencil}
            label={t('Edit your details')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <MemberCard />
      {!isStaff(member.role) && <DeviceLinks />}
      {!isStaff(member.role) && !member.linkTripId && <OwnCashRow />}
      <Group>
        {member.email && (
          <ValueRow icon={Mail} label={t('E-mail')} detail={member.email} />
        )}
        <ValueRow
          icon={Phone}
          label={t('Phone')}
          detail={member.phone ? formatPhone(member.phone) : t('Not given')}
        />
      </Group>
      <Section
        title={t('Language')}
        note={
          isStaff(member.role) && language !== 'en'
            ? t('The office’s screens and papers stay in English.')
            : undefined
        }
      >
        <LanguageChoice />
      </Section>
      <Section title={t('Appearance')}>
        <Segmented
          label={t('Appearance')}
          options={optionsOf<Appearance>({
            dark: t('Dark'),
            light: t('Light'),
            system: t('System'),
          })}
          value={appearance}
          onChange={chooseAppearance}
        />
      </Section>
      {hasAccount && (
        <Section title={t('Account')}>
          <Button
            kind="secondary"
            icon={LogOut}
            label={t('Sign out')}
            busy={signOut.busy}
            onPress={signOut.run}
          />
          <Button
            kind="plain"
            label={t('Not my company')}
            busy={leave.busy}
            onPress={leave.run}
          />
        </Section>
      )}
      {editing && <OwnDetailsSheet onClose={() => setEditing(false)} />}
    </Screen>
  );
}
