import { Bell } from '@icons/Bell';
import { BellOff } from '@icons/BellOff';
import { CheckCheck } from '@icons/CheckCheck';
import { t } from '@lorrybook/domain/language/translate';
import { indianDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { markAllRead } from '@/actions/notifications';
import { useInbox } from '@/api/notifications';
import {
  Banner,
  PagedList,
  Pill,
  Screen,
  toastFailure,
  useAction,
} from '@/components/kit';
import { InboxCard } from '@/components/notifications/InboxCard';
import { turnOnPushes, usePushes } from '@/features/notifications/pushes';
import { useOpenNotification } from '@/features/notifications/useOpenNotification';

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const open = useOpenNotification();
  const { refused } = usePushes();
  const markAll = useAction(markAllRead);
  const [newest] = inbox.items;
  const anyUnread = newest && inbox.items.some(({ read }) => !read);
  return (
    <Screen
      narrow
      title={t('Inbox')}
      body="list"
      actions={
        anyUnread && (
          <Pill
            icon={CheckCheck}
            label={t('Mark all read')}
            text={t('Mark all read')}
            onPress={() => markAll.run(newest.id)}
          />
        )
      }
    >
      <PagedList
        deskColumns={1}
        source={inbox}
        keyOf={({ id }) => id}
        dayOf={({ at }) => indianDay(at)}
        renderItem={(item) => <InboxCard item={item} onPress={() => open(item)} />}
        empty={{
          icon: Bell,
          title: t('Nothing yet'),
          message: t('News of your work shows here, and stays for 90 days.'),
        }}
        header={
          refused && (
            <Banner
              tone="inkSoft"
              icon={BellOff}
              title={t('Alerts are off on this device')}
              message={t('Everything still arrives here.')}
              action={{
                label: t('Turn on'),
                onPress: () => turnOnPushes().catch(toastFailure),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
