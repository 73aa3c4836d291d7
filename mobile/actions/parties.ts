import type { CallAnswer } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import type { Coded } from '@lorrybook/domain/messages/wording';
import { type Party, type PartyToAdd, partyCalls } from '@lorrybook/domain/parties/calls';
import { isJobOf } from '@/outbox/job';
import { unsentJobs } from '@/outbox/jobs';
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

/** Adds a party now, or queues it ahead of the bookings that will name it. The answer may be its saved twin. */
export async function addParty(
  companyId: string,
  { unlessSaved, ...body }: PartyToAdd
): Promise<Party> {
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
    input: { body: { ...body, unlessSaved: unlessSaved ?? queuedMatching(body.id) } },
    label: { code: 'party', name: body.name } satisfies Coded<typeof PARTY_JOBS>,
    line: 'bookings',
    fix: { screen: 'Parties', params: { queuedId: body.id } },
    display: party,
  });
  return outcome.sent ? outcome.answer : party;
}

/** A queued party that is changed keeps what the clerk said of its lookalikes. */
function queuedMatching(id: string): PartyToAdd['unlessSaved'] {
  const job = unsentJobs().find((each) => each.id === id);
  return job && isJobOf(job, partyCalls.create) ? job.input.body.unlessSaved : undefined;
}
