import type { CallAnswer, CallBody } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { type Logo, logoCalls } from '@lorrybook/domain/company/logo';
import { memberCalls } from '@lorrybook/domain/company/members';
import type { NotificationEvent } from '@lorrybook/domain/notifications/events';
import { write } from './write';

export function createCompany(
  body: CallBody<typeof companyCalls.create>
): Promise<CallAnswer<typeof companyCalls.create>> {
  return write(companyCalls.create, { body });
}

export function updateBranch(
  id: string,
  body: EditBody<typeof branchCalls.update>
): Promise<CallAnswer<typeof branchCalls.update>> {
  return write(branchCalls.update, { params: { id }, body });
}

export function addBranch(
  body: CallBody<typeof branchCalls.create>
): Promise<CallAnswer<typeof branchCalls.create>> {
  return write(branchCalls.create, { body });
}

export function updateMember(
  id: string,
  body: EditBody<typeof memberCalls.update>
): Promise<CallAnswer<typeof memberCalls.update>> {
  return write(memberCalls.update, { params: { id }, body });
}

export function inviteMember(
  body: CallBody<typeof memberCalls.invite>
): Promise<CallAnswer<typeof memberCalls.invite>> {
  return write(memberCalls.invite, { body });
}

export type SignInCode = CallAnswer<typeof memberCalls.signInCode>;

export function makeSignInCode(id: string): Promise<SignInCode> {
  return write(memberCalls.signInCode, { params: { id } });
}

/** Changes only the settings that are given. `useMe` has them once this resolves. */
export async function saveSettings(
  body: EditBody<typeof companyCalls.update>
): Promise<void> {
  await write(companyCalls.update, { body });
}

export function saveLogo(body: Logo): Promise<Logo> {
  return write(logoCalls.save, { body });
}

export function switchNotification(event: NotificationEvent, on: boolean): Promise<void> {
  return saveSettings({
    mutedNotifications: on ? [] : [event],
    was: { mutedNotifications: on ? [event] : [] },
  });
}
