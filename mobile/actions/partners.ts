import type { CallAnswer, CallBody } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { partnerCalls, type UnmatchedEvent } from '@lorrybook/domain/partners/calls';
import { write } from './write';

export function updatePartner(
  id: string,
  body: EditBody<typeof partnerCalls.update>
): Promise<CallAnswer<typeof partnerCalls.update>> {
  return write(partnerCalls.update, { params: { id }, body });
}

export function addPartner(
  body: CallBody<typeof partnerCalls.create>
): Promise<CallAnswer<typeof partnerCalls.create>> {
  return write(partnerCalls.create, { body });
}

export function replacePartnerSecret(
  id: string
): Promise<CallAnswer<typeof partnerCalls.replaceSecret>> {
  return write(partnerCalls.replaceSecret, { params: { id } });
}

export function addPartnerUpdate(
  id: string,
  body: CallBody<typeof partnerCalls.addUpdate>
): Promise<CallAnswer<typeof partnerCalls.addUpdate>> {
  return write(partnerCalls.addUpdate, { params: { id }, body });
}

export function correctDocket(
  id: string,
  body: CallBody<typeof partnerCalls.correctDocket>
): Promise<CallAnswer<typeof partnerCalls.correctDocket>> {
  return write(partnerCalls.correctDocket, { params: { id }, body });
}

export function dismissDocket({ partnerId, docket }: UnmatchedEvent): Promise<unknown> {
  return write(partnerCalls.dismissDocket, {
    params: { id: partnerId },
    body: { docket },
  });
}
