import { t } from '@lorrybook/domain/language/translate';
import { withNoticeWorded } from '@lorrybook/domain/messages/notices';
import type { InboxItem } from '@lorrybook/domain/notifications/calls';
import { formatTime } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import {
  Badge,
  Body,
  Caption,
  Card,
  Column,
  Row,
  Spread,
  Strong,
  usePalette,
} from '@/components/kit';
import { NOTIFICATION_KINDS } from '@/data/notification-kinds';
import { wash } from '@/theme/palette';

interface InboxCardProps {
  item: InboxItem;
  onPress: () => void;
}

export function InboxCard({ item, onPress }: InboxCardProps): ReactNode {
  const { icon: Glyph, tone } = NOTIFICATION_KINDS[item.event];
  const ink = usePalette()[item.read ? 'inkSoft' : tone];
  const { title, body } = withNoticeWorded(item);
  const Headline = item.read ? Body : Strong;
  return (
    <Card flexDirection="row" alignItems="flex-start" gap="$apart" onPress={onPress}>
      <Column padding="$easy" borderRadius="$pill" backgroundColor={wash(ink)}>
        <Glyph size="$icon" color={ink} />
      </Column>
      <Column flex={1} gap="$hair">
        <Headline numberOfLines={2}>{title}</Headline>
        <Spread>
          <Caption numberOfLines={4}>{body}</Caption>
          <Row gap="$near">
            <Caption>{formatTime(item.at)}</Caption>
            {!item.read && <Badge tone="marigold" label={t('New')} />}
          </Row>
        </Spread>
      </Column>
    </Card>
  );
}
