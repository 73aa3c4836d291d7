import type { CallAnswer } from '@lorrybook/domain/api/call';
import { driverLinkCalls } from '@lorrybook/domain/trips/driver-link';
import { signOut } from '@/api/session';
import { currentOutbox } from '@/outbox/current';
import type { OutboxState } from '@/outbox/outbox';
import { write } from './write';

export function makeDriverLink(
  id: string
): Promise<CallAnswer<typeof driverLinkCalls.create>> {
  return write(driverLinkCalls.create, { params: { id } });
}

export function revokeDriverLink(
  id: string
): Promise<CallAnswer<typeof driverLinkCalls.revoke>> {
  return write(driverLinkCalls.revoke, { params: { id } });
}

export function holdsNothing({ jobs, pings }: OutboxState): boolean {
  return jobs.every(({ state }) => state === 'sent') && Object.keys(pings).length === 0;
}

/** Asks the outbox itself, since the screens' copy is also empty while that is being read. */
export async function endLinkIfAllSent(): Promise<void> {
  if (holdsNothing((await currentOutbox()).state())) await signOut();
}
