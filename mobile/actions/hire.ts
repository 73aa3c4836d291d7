import type { CallBody } from '@lorrybook/domain/api/call';
import { hireCalls, type TripAccount } from '@lorrybook/domain/hire/calls';
import { REPEATABLE, write } from './write';

export function setHire(
  id: string,
  body: CallBody<typeof hireCalls.set>
): Promise<TripAccount> {
  return write(hireCalls.set, { params: { id }, body }, REPEATABLE);
}

export function addHireItem(
  id: string,
  body: CallBody<typeof hireCalls.addItem>
): Promise<TripAccount> {
  return write(hireCalls.addItem, { params: { id }, body }, REPEATABLE);
}

export function reverseHireEntry(id: string, reason: string): Promise<TripAccount> {
  return write(hireCalls.reverse, { params: { id }, body: { reason } }, REPEATABLE);
}
