import type { CallAnswer, CallBody } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { write } from './write';

export function joinCompany(
  body: CallBody<typeof meCalls.join>
): Promise<CallAnswer<typeof meCalls.join>> {
  return write(meCalls.join, { body });
}

export function saveOwnDetails(
  body: EditBody<typeof meCalls.update>
): Promise<CallAnswer<typeof meCalls.update>> {
  return write(meCalls.update, { body });
}

export function leaveCompany(): Promise<CallAnswer<typeof meCalls.leave>> {
  return write(meCalls.leave, {});
}
