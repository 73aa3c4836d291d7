import { Bell } from '@icons/Bell';
import { RefreshCw } from '@icons/RefreshCw';
import type { ReactNode } from 'react';
import { useInbox } from '@/api/notifications';
import { Group, LinkRow } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { useJobs } from '@/outbox/jobs';

/** Inbox and Sync, which staff find under More and a driver under Profile. */
export function DeviceLinks(): ReactNode {
  const nav = useNav();
  const { items, hasNextPage } = useInbox();
  const unread = items.filter(({ read }) => !read).length;
  const andMore = hasNextPage && !items.at(-1)?.read ? '+' : '';
  const waiting = useJobs().length;
  return (
    <Group>
      <LinkRow
        icon={Bell}
        label="Inbox"
        {...(unread > 0 && { value: `${unread}${andMore} new`, tone: 'marigold' })}
        onPress={() => nav.go('Inbox')}
      />
      <LinkRow
        icon={RefreshCw}
        label="Sync"
        {...(waiting > 0 && { value: `${waiting} not sent`, tone: 'waiting' })}
        onPress={() => nav.go('Sync')}
      />
    </Group>
  );
}
