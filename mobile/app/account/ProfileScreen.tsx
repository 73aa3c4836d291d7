import type { ReactNode } from 'react';
import { signOut } from '@/api/session';
import { MemberCard } from '@/components/account/MemberCard';
import { Button, Screen } from '@/components/kit';

export function ProfileScreen(): ReactNode {
  return (
    <Screen title="Profile">
      <MemberCard />
      <Button kind="secondary" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
