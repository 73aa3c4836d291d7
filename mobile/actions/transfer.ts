import type { CallAnswer, CallBody, CallInput } from '@lorrybook/domain/api/call';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import { send } from '@/api/client';
import type { SendOptions } from '@/api/exchange';
import { write } from './write';

export function setNextNumber(
  id: string,
  body: CallBody<typeof transferCalls.setNextNumber>
): Promise<CallAnswer<typeof transferCalls.setNextNumber>> {
  return write(transferCalls.setNextNumber, { params: { id }, body });
}

/** Hands the server a file to read and hold. Nothing is imported yet. */
export function previewImport(
  query: CallInput<typeof transferCalls.preview>['query'],
  files: SendOptions['files']
): Promise<CallAnswer<typeof transferCalls.preview>> {
  return send(transferCalls.preview, { query }, { files });
}

/** One step of a long run, which refreshes the screens itself when it stops. */
export function importNextRows(
  id: string
): Promise<CallAnswer<typeof transferCalls.addNext>> {
  return send(transferCalls.addNext, { params: { id } });
}
