import { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { dayField, idParams } from '../api/fields';
import { followUpSchema } from './follow-up';

const reminderSchema = followUpSchema.extend({
  /** Null while nothing is overdue beyond the party's credit. */
  message: z.string().nullable(),
  remindedByName: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const promiseSchema = z.object({ promisedOn: dayField.nullable() });

export const reminderCalls = {
  read: defineCall({
    method: 'GET',
    path: '/parties/:id/reminder',
    summary:
      "Read a message that lists a party's overdue bills, and when it was last sent",
    access: 'staff',
    staleOn: ['party:id', 'invoice', 'company'],
    params: idParams,
    answer: reminderSchema,
  }),
  markSent: defineCall({
    method: 'POST',
    path: '/parties/:id/reminder/sent',
    summary: 'Record that a party was reminded just now',
    access: 'staff',
    params: idParams,
    answer: reminderSchema,
  }),
  promise: defineCall({
    method: 'PATCH',
    path: '/parties/:id/reminder',
    summary: 'Record or clear the day by which a party has promised to pay',
    access: 'staff',
    params: idParams,
    body: editOf(promiseSchema),
    answer: reminderSchema,
  }),
};
