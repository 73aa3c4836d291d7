import { Building2 } from '@icons/Building2';
import { LogOut } from '@icons/LogOut';
import { Plus } from '@icons/Plus';
import { UserX } from '@icons/UserX';
import { ROLE_LABELS } from '@lorrybook/domain/company/roles';
import { someOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { joinCompany } from '@/actions/account';
import { refreshMe, signOut, useSession } from '@/api/session';
import { CompanyForm } from '@/components/account/CompanyForm';
import {
  Banner,
  Button,
  Group,
  LinkRow,
  Pill,
  Screen,
  toastFailure,
  useAction,
} from '@/components/kit';

export function CompanySetupScreen(): ReactNode {
  const { me } = useSession();
  const [ownCompany, setOwnCompany] = useState(false);
  const join = useAction(async (memberId: string) => {
    await joinCompany({ memberId });
  });
  const lookForInvite = useAction(async () => {
    const { member, invites } = await refreshMe();
    setOwnCompany(false);
    if (!member && invites.length === 0) toastFailure('No invite for this address yet');
  });
  if (!me) return null;

  const header = {
    subtitle: me.user.email ?? '',
    actions: <Pill icon={LogOut} label="Sign out" onPress={signOut} />,
  };
  const checkInvites = { label: 'Check invites', onPress: lookForInvite.run };
  const deactivation = me.deactivatedBy?.length ? (
    <Banner
      icon={UserX}
      title={`Your access to ${someOf(me.deactivatedBy)} was deactivated`}
      message="Only its admin can let you back in. Work that waits on this device is kept until then."
      action={checkInvites}
    />
  ) : null;
  if (ownCompany || me.invites.length === 0) {
    return (
      <CompanyForm {...header}>
        {deactivation ?? (
          <Banner
            tone="inkSoft"
            title="Joining a company?"
            message="Ask its admin to invite this address."
            action={checkInvites}
          />
        )}
      </CompanyForm>
    );
  }
  return (
    <Screen title="Your invites" {...header}>
      {deactivation}
      <Group note="You work in one company at a time. You can leave it later, from Profile.">
        {me.invites.map(({ memberId, companyName, role }) => (
          <LinkRow
            key={memberId}
            icon={Building2}
            label={companyName}
            detail={`Join as ${ROLE_LABELS[role].toLowerCase()}`}
            disabled={join.busy}
            onPress={() => join.run(memberId)}
          />
        ))}
      </Group>
      <Button
        kind="secondary"
        icon={Plus}
        label="Set up my own company"
        onPress={() => setOwnCompany(true)}
      />
    </Screen>
  );
}
