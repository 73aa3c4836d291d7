import type { Call, CallAnswer, CallInput } from '@lorrybook/domain/api/call';
import { send } from '@/api/client';
import type { SendOptions } from '@/api/exchange';
import { refreshEverything } from '@/api/refresh';
import { refreshMe } from '@/api/session';

const CHANGES_ME = /^\/(me|company|companies|members|branches)(\/|$)/;

/** A write that needs the server now. Whatever is on screen is refreshed after it. */
export async function write<C extends Call>(
  call: C,
  input: CallInput<C>,
  options?: SendOptions
): Promise<CallAnswer<C>> {
  const answer = await send(call, input, options);
  if (CHANGES_ME.test(call.path)) await refreshMe().catch(() => {});
  void refreshEverything();
  return answer;
}
