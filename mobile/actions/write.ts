import type { Call, CallAnswer, CallInput } from '@lorrybook/domain/api/call';
import { Refusal } from '@lorrybook/domain/api/problem';
import { send } from '@/api/client';
import { isOnline } from '@/api/connection';
import { Unanswered, Unreachable } from '@/api/errors';
import type { SendOptions } from '@/api/exchange';
import { refreshEverything } from '@/api/refresh';
import { refreshMe } from '@/api/session';

interface WriteOptions extends SendOptions {
  /** The server answers a repeat as it did the first, so a lost reply is asked for once more. */
  repeatable?: boolean;
}

export const REPEATABLE: WriteOptions = { repeatable: true };

const CHANGES_ME = /^\/(me|company|companies|members|branches)(\/|$)/;

/** The last write that got no answer. Retried with no connection, it is still in doubt. */
let inDoubt: string | undefined;

/** Leaves the screens as they are, for a step of a run that refreshes them when it stops. */
export async function sendWrite<C extends Call>(
  call: C,
  input: CallInput<C>,
  { repeatable, ...options }: WriteOptions = {}
): Promise<CallAnswer<C>> {
  const key = JSON.stringify([call.path, input]);
  const mayArrive = isOnline() || key === inDoubt;
  try {
    return await send(call, input, options);
  } catch (error) {
    if (!(mayArrive && error instanceof Unreachable && error.reason === 'offline'))
      throw error;
    inDoubt = key;
    if (repeatable) return sendWrite(call, input, options);
    throw new Unanswered();
  }
}

/** A write that needs the server now. Whatever is on screen is refreshed after it. */
export async function write<C extends Call>(
  call: C,
  input: CallInput<C>,
  options?: WriteOptions
): Promise<CallAnswer<C>> {
  const answer = await sendWrite(call, input, options).catch((error: unknown) => {
    // It may have gone through, now or on an earlier try.
    if (
      error instanceof Unanswered ||
      (error instanceof Refusal && error.code === 'id_reused')
    )
      void refreshEverything();
    throw error;
  });
  if (CHANGES_ME.test(call.path)) await refreshMe().catch(() => {});
  void refreshEverything();
  return answer;
}
