import type { CallAnswer } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { editBetween } from '@lorrybook/domain/api/edits';
import { Refusal } from '@lorrybook/domain/api/problem';
import type { Coded } from '@lorrybook/domain/messages/wording';
import { type Party, type PartyToAdd, partyCalls } from '@lorrybook/domain/parties/calls';
import { isJobOf } from '@/outbox/job';
import { unsentJobs } from '@/outbox/jobs';
import { renameInQueuedBookings } from './bookings';
import { submitJob } from './queue';
import { discardJob } from './sync';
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

/** Changes a party that was waiting in the outbox, and may have reached the server since. */
export async function correctQueuedParty(
  companyId: string,
  values: PartyToAdd
): Promise<Party> {
  const party = await addParty(companyId, values).catch(async (error: unknown) => {
    const stored =
      error instanceof Refusal &&
      error.code === 'id_reused' &&
      (error.extras.stored as Party | undefined);
    if (!stored || stored.id !== values.id) throw error;
    const { id, unlessSaved: _, ...fields } = values;
    const changed = await updateParty(id, editBetween(stored, fields));
    await discardJob(id);
    return changed;
  });
  await renameInQueuedBookings(party);
  return party;
}

/** A queued party that is changed keeps what the clerk said of its lookalikes. */
function queuedMatching(id: string): PartyToAdd['unlessSaved'] {
  const job = unsentJobs().find((each) => each.id === id);
  return job && isJobOf(job, partyCalls.create) ? job.input.body.unlessSaved : undefined;
}
