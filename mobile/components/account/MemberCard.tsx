import { ChevronRight } from '@icons/ChevronRight';
import { ROLE_LABELS } from '@lorrybook/domain/company/roles';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { Caption, Card, Column, Strong } from '@/components/kit';
import { SIZE } from '@/theme/scale';
import { Avatar } from './Avatar';

/** Who is signed in. With `onPress` it leads to Profile. */
export function MemberCard({ onPress }: { onPress?: () => void }): ReactNode {
  const { member, company } = useMe();
  return (
    <Card flexDirection="row" alignItems="center" gap="$apart" onPress={onPress}>
      <Avatar name={member.name} size={SIZE.control} />
      <Column flex={1}>
        <Strong numberOfLines={3}>{member.name}</Strong>
        <Caption numberOfLines={2}>
          {t(ROLE_LABELS[member.role])} · {company.name}
        </Caption>
      </Column>
      {onPress && <ChevronRight size="$iconSmall" color="$inkSoft" />}
    </Card>
  );
}
