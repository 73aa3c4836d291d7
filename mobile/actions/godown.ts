import type { CallBody } from '@lorrybook/domain/api/call';
import { godownCalls, type Shortage } from '@lorrybook/domain/godown/calls';
import { write } from './write';

export function settleShortage(
  id: string,
  body: CallBody<typeof godownCalls.settle>
): Promise<Shortage> {
  return write(godownCalls.settle, { params: { id }, body });
}
