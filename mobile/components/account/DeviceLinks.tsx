import { Bell } from '@icons/Bell';
import { RefreshCw } from '@icons/RefreshCw';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { useInbox } from '@/api/notifications';
import { useMe } from '@/api/session';
import { Group, LinkRow } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { useJobs } from '@/outbox/jobs';

function InboxLink(): ReactNode {
  const nav = useNav();
  const { items, hasNextPage } = useInbox();
  const unread = items.filter(({ read }) => !read).length;
  const andMore = hasNextPage && !items.at(-1)?.read ? '+' : '';
  return (
    <LinkRow
      icon={Bell}
      label={t('Inbox')}
      {...(unread > 0 && {
        value: t('{n} new', { n: unread + andMore }),
        tone: 'marigold',
      })}
      onPress={() => nav.go('Inbox')}
    />
  );
}

/** Inbox and Sync, which staff find under More and a driver under Profile. */
export function DeviceLinks(): ReactNode {
  const nav = useNav();
  const { linkTripId } = useMe().member;
  const waiting = useJobs().length;
  return (
    <Group>
      {!linkTripId && <InboxLink />}
      <LinkRow
        icon={RefreshCw}
        label={t('Sync')}
        {...(waiting > 0 && {
          value: t('{n} not sent', { n: waiting }),
          tone: 'waiting',
        })}
        onPress={() => nav.go('Sync')}
      />
    </Group>
  );
}
