import {
  NOTIFICATION_EVENTS,
  type NotificationEvent,
} from '@lorrybook/domain/notifications/events';
import { type ReactNode, useRef, useState } from 'react';
import { switchNotification } from '@/actions/company';
import { useMe } from '@/api/session';
import { Group, Screen, SwitchRow, useAction } from '@/components/kit';
import { NOTIFICATION_KINDS } from '@/data/notification-kinds';

const FOR_STAFF = NOTIFICATION_EVENTS.filter((event) => event !== 'trip_assigned');

/** Each switch saves itself, so a slow save holds up no other. */
function NotificationSwitch({ event }: { event: NotificationEvent }): ReactNode {
  const saved = !useMe().company.mutedNotifications.includes(event);
  const [shown, setShown] = useState<boolean | null>(null);
  const wanted = useRef(saved);
  const save = useAction(async () => {
    try {
      // It may be tapped again while its save is on the way.
      for (let sent: boolean | undefined; sent !== wanted.current; ) {
        sent = wanted.current;
        await switchNotification(event, sent);
      }
    } finally {
      setShown(null);
    }
  });
  const { label, detail, icon } = NOTIFICATION_KINDS[event];
  return (
    <SwitchRow
      label={label}
      detail={detail}
      icon={icon}
      value={shown ?? saved}
      onChange={(on) => {
        wanted.current = on;
        setShown(on);
        void save.run();
      }}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen narrow title="Notifications" subtitle="For everyone in the company">
      <Group
        title="Admins and operators"
        note="Nobody is alerted to what they did themselves."
      >
        {FOR_STAFF.map((event) => (
          <NotificationSwitch key={event} event={event} />
        ))}
      </Group>
      <Group title="The trip's driver">
        <NotificationSwitch event="trip_assigned" />
      </Group>
    </Screen>
  );
}
