import type { CallAnswer, CallBody } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { write } from './write';

export function removeRate(id: string): Promise<CallAnswer<typeof rateCalls.remove>> {
  return write(rateCalls.remove, { params: { id } });
}

export function saveRate(
  id: string,
  body: CallBody<typeof rateCalls.save>
): Promise<CallAnswer<typeof rateCalls.save>> {
  return write(rateCalls.save, { params: { id }, body });
}

export function updateRate(
  id: string,
  body: EditBody<typeof rateCalls.update>
): Promise<CallAnswer<typeof rateCalls.update>> {
  return write(rateCalls.update, { params: { id }, body });
}
