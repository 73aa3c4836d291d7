import type { CallBody } from '@lorrybook/domain/api/call';
import { hireCalls, type TripAccount } from '@lorrybook/domain/hire/calls';
import type { HireItemKind } from '@lorrybook/domain/hire/kinds';
import type { Client } from './client';
import { on } from './trips';

type Identified = { id: string };

export function setHire(
  by: Client,
  { id }: Identified,
  owner: Identified,
  hirePaise: number
): Promise<TripAccount> {
  return by.send(hireCalls.set, {
    params: { id },
    body: { ownerId: owner.id, hirePaise },
  });
}

/** Gives the new entry. Money is paid in cash. */
export async function addHireItem(
  by: Client,
  trip: Identified,
  kind: HireItemKind,
  amountPaise: number,
  details: Partial<CallBody<typeof hireCalls.addItem>> = {}
): Promise<Identified> {
  const request = on(trip, {
    kind,
    amountPaise,
    method: 'cash',
    note: 'As agreed',
    ...details,
  });
  await by.send(hireCalls.addItem, request);
  return { id: request.body.id };
}
