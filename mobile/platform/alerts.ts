import { t } from '@lorrybook/domain/language/translate';
import {
  type PushMessage,
  pushMessageSchema,
} from '@lorrybook/domain/notifications/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL = 'work';
const ASKED_KEY = 'alerts-asked';

// Without a handler, a notification that comes while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Whether the system shows our notifications. A phone asks its user the first time. */
export async function alertsAllowed(): Promise<boolean> {
  // Android asks for the permission only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('Bookings, trips and payments'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Android reports "denied" before it has ever asked, so we remember that ourselves.
  if (await AsyncStorage.getItem(ASKED_KEY)) {
    return (await Notifications.getPermissionsAsync()).granted;
  }
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** For a user who taps "Turn on". */
export async function askForAlerts(): Promise<void> {
  if (!(await Notifications.requestPermissionsAsync()).granted)
    await Linking.openSettings();
}

export async function raiseAlert(message: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: message.id,
    content: { title: message.title, body: message.body, data: message },
    trigger: { channelId: CHANNEL },
  });
}

/** Hears each tap on a notification, and the one that opened the app. */
export function onAlertTap(listener: (message: PushMessage) => void): () => void {
  const hear = (response: Notifications.NotificationResponse | null): void => {
    const message = pushMessageSchema.safeParse(
      response?.notification.request.content.data
    );
    if (!message.success) return;
    Notifications.clearLastNotificationResponse();
    listener(message.data);
  };
  hear(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
}

export async function clearAlerts(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
