import type { CallAnswer } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import { type Reminder, reminderCalls } from '@lorrybook/domain/customers/reminder-calls';
import { REPEATABLE, write } from './write';

export function makeCustomerLink(
  id: string
): Promise<CallAnswer<typeof customerLinkCalls.make>> {
  return write(customerLinkCalls.make, { params: { id } }, REPEATABLE);
}

export async function endCustomerLink(id: string): Promise<void> {
  await write(customerLinkCalls.end, { params: { id } }, REPEATABLE);
}

export function markReminded(id: string): Promise<Reminder> {
  return write(reminderCalls.markSent, { params: { id } }, REPEATABLE);
}

export function notePromise(
  id: string,
  body: EditBody<typeof reminderCalls.promise>
): Promise<Reminder> {
  return write(reminderCalls.promise, { params: { id }, body }, REPEATABLE);
}
