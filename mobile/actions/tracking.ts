import type { CallBody } from '@lorrybook/domain/api/call';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { write } from './write';

export function correctTown(
  id: string,
  body: CallBody<typeof trackingCalls.correctTown>
): Promise<unknown> {
  return write(trackingCalls.correctTown, { params: { id }, body });
}
