import { type InboxItem, notificationCalls } from '@lorrybook/domain/notifications/calls';
import { send } from './client';
import { type PagesResult, usePages } from './queries';

export function useInbox(): PagesResult<InboxItem> {
  return usePages(notificationCalls.list, { query: {} });
}

export async function fetchNewest(limit: number): Promise<InboxItem[]> {
  return (await send(notificationCalls.list, { query: { limit } })).items;
}
