import type { CallAnswer } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import type { Coded } from '@lorrybook/domain/messages/wording';
import { type NewParty, type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { submitJob } from './queue';
import { write } from './write';

export function removeParty(id: string): Promise<CallAnswer<typeof partyCalls.remove>> {
  return write(partyCalls.remove, { params: { id } });
}

export function updateParty(
  id: string,
  body: EditBody<typeof partyCalls.update>
): Promise<CallAnswer<typeof partyCalls.update>> {
  return write(partyCalls.update, { params: { id }, body });
}

export const PARTY_JOBS = { party: ({ name }: { name: string }) => `New party ${name}` };

/** Adds a party now, or queues it ahead of the bookings that will name it. */
export async function addParty(companyId: string, body: NewParty): Promise<Party> {
  const { gstin = null, stateCode = null, taxTreatment = null, kind = 'business' } = body;
  const party: Party = {
    ...body,
    companyId,
    gstin,
    taxTreatment,
    kind,
    stateCode,
  };
  const outcome = await submitJob({
    id: body.id,
    call: partyCalls.create,
    input: { body },
    label: { code: 'party', name: body.name } satisfies Coded<typeof PARTY_JOBS>,
    line: 'bookings',
    fix: { screen: 'Parties', params: { queuedId: body.id } },
    display: party,
  });
  return outcome.sent ? outcome.answer : party;
}
