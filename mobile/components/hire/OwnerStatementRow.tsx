import { Truck } from '@icons/Truck';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

export function OwnerStatementRow({ ownerId }: { ownerId: string }): ReactNode {
  const nav = useNav();
  return (
    <LinkRow
      icon={Truck}
      label="Truck hire account"
      onPress={() => nav.go('OwnerStatement', { ownerId })}
    />
  );
}
