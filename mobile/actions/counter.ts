import type { CallAnswer, CallBody } from '@lorrybook/domain/api/call';
import { counterCalls, type Informing } from '@lorrybook/domain/counter/calls';
import { queuedFiles } from '@/platform/queued-files';
import { write } from './write';

export function markInformed(branchId: string, body: Informing): Promise<Informing> {
  return write(counterCalls.inform, { params: { id: branchId }, body });
}

/** Sent at once, since its receipt needs a number. */
export async function deliverAtCounter(
  branchId: string,
  body: CallBody<typeof counterCalls.deliver>,
  evidence: { part: 'photo' | 'signature'; uri: string }
): Promise<CallAnswer<typeof counterCalls.deliver>> {
  // The outbox's store is what turns a picture's URI into a file on every platform.
  const name = `${body.id}-${evidence.part}`;
  await queuedFiles.keep(name, evidence.uri);
  try {
    const files = { [evidence.part]: (await queuedFiles.read(name)) as Blob };
    return await write(
      counterCalls.deliver,
      { params: { id: branchId }, body },
      { files, repeatable: true }
    );
  } finally {
    await queuedFiles.remove(name);
  }
}
