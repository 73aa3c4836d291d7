import { hasSignedIn, type Member } from '@lorrybook/domain/company/members';
import { ROLE_LABELS } from '@lorrybook/domain/company/roles';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/account/Avatar';
import { Badge, Caption, Card, Column, Strong } from '@/components/kit';
import { SIZE } from '@/theme/scale';

interface StaffCardProps {
  member: Member;
  onPress: () => void;
}

export function StaffCard({ member, onPress }: StaffCardProps): ReactNode {
  return (
    <Card flexDirection="row" alignItems="center" gap="$apart" onPress={onPress}>
      <Avatar name={member.name} size={SIZE.avatar} />
      <Column flex={1}>
        <Strong numberOfLines={1}>{member.name}</Strong>
        <Caption numberOfLines={1}>
          {ROLE_LABELS[member.role]} · {member.email ?? 'No e-mail'}
        </Caption>
      </Column>
      {member.active && !hasSignedIn(member) && <Badge tone="waiting" label="Invited" />}
    </Card>
  );
}
