import {
  NOTIFICATION_EVENTS,
  type NotificationEvent,
} from '@lorrybook/domain/notifications/events';
import { type ReactNode, useState } from 'react';
import { saveSettings } from '@/actions/company';
import { useMe } from '@/api/session';
import { Group, Screen, SwitchRow, useAction } from '@/components/kit';
import { NOTIFICATION_KINDS } from '@/data/notification-kinds';

const FOR_STAFF = NOTIFICATION_EVENTS.filter((event) => event !== 'trip_assigned');

export function NotificationSettingsScreen(): ReactNode {
  const saved = useMe().company.mutedNotifications;
  const [saving, setSaving] = useState<NotificationEvent[] | null>(null);
  const muted = saving ?? saved;
  const change = useAction(async (event: NotificationEvent, on: boolean) => {
    const others = saved.filter((other) => other !== event);
    const mutedNotifications = on ? others : [...others, event];
    setSaving(mutedNotifications);
    await saveSettings({ mutedNotifications }).finally(() => setSaving(null));
  });
  const toggle = (event: NotificationEvent): ReactNode => {
    const { label, detail, icon } = NOTIFICATION_KINDS[event];
    return (
      <SwitchRow
        key={event}
        label={label}
        detail={detail}
        icon={icon}
        value={!muted.includes(event)}
        onChange={(on) => change.run(event, on)}
      />
    );
  };
  return (
    <Screen narrow title="Notifications" subtitle="For everyone in the company">
      <Group
        title="Admins and operators"
        note="Nobody is alerted to what they did themselves."
      >
        {FOR_STAFF.map(toggle)}
      </Group>
      <Group title="The trip's driver">{toggle('trip_assigned')}</Group>
    </Screen>
  );
}
