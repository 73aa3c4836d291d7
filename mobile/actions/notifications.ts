import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { Platform } from 'react-native';
import { send } from '@/api/client';
import { write } from './write';

export async function markRead(id: string): Promise<void> {
  await write(notificationCalls.markRead, { params: { id } });
}

export async function markAllRead(throughId: string): Promise<void> {
  await write(notificationCalls.markAllRead, { body: { throughId } });
}

export async function storeDeviceToken(token: string): Promise<void> {
  await send(notificationCalls.registerDevice, {
    body: { token, platform: Platform.OS },
  });
}
