import { type InboxItem, notificationCalls } from '@lorrybook/domain/notifications/calls';
import { Platform } from 'react-native';
import { send } from './client';
import { type PagesResult, usePages, write } from './queries';

export function useInbox(): PagesResult<InboxItem> {
  return usePages(notificationCalls.list, { query: {} });
}

export async function fetchNewest(limit: number): Promise<InboxItem[]> {
  return (await send(notificationCalls.list, { query: { limit } })).items;
}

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
