import { z } from 'zod';
import { defineCall } from '../api/call';
import { idField, idParams, requiredText } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { codedSchema } from '../messages/wording';
import { NOTIFICATION_EVENTS, NOTIFICATION_SUBJECTS } from './events';

export const pushMessageSchema = z.object({
  id: z.string(),
  event: z.enum(NOTIFICATION_EVENTS),
  title: z.string(),
  body: z.string(),
  coded: codedSchema,
  subject: z.enum(NOTIFICATION_SUBJECTS),
  subjectId: z.string(),
  at: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

const inboxItemSchema = pushMessageSchema.extend({
  /** True from the start for the member who caused it. */
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

const deviceSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1000}$/, 'Use 1 to 1,000 ASCII characters'),
  platform: requiredText('a platform', 20),
});
export type Device = z.infer<typeof deviceSchema>;

export const notificationCalls = {
  list: defineCall({
    method: 'GET',
    path: '/notifications',
    summary: "One's own inbox, newest first",
    access: 'member',
    staleOn: ['notification'],
    query: pageQuery,
    answer: pageOf(inboxItemSchema),
  }),
  markRead: defineCall({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    access: 'member',
    params: idParams,
    status: 204,
  }),
  markAllRead: defineCall({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark a notification and all before it as read',
    access: 'member',
    body: z.object({ throughId: idField() }),
    status: 204,
  }),
  registerDevice: defineCall({
    method: 'PUT',
    path: '/notifications/device',
    summary: "Store this device's push token, until the session ends",
    access: 'member',
    body: deviceSchema,
    status: 204,
  }),
};
