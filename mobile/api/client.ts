import type { Call, CallAnswer, CallInput } from '@lorrybook/domain/api/call';
import { createAuthorizedExchange } from './authorized';
import { network } from './connection';
import { credentialStore } from './credentials';
import { Unreachable } from './errors';
import { type Exchange, exchange, type SendOptions } from './exchange';
import { forgetMe, useSession } from './session-store';

export const exchangeAs = createAuthorizedExchange(
  network,
  credentialStore,
  () => void forgetMe({ expired: true })
);

async function dispatch(request: Exchange & { call: Call }): Promise<unknown> {
  if (request.call.access === 'public') return exchange(network, request);
  const { me } = useSession.getState();
  if (!me) throw new Unreachable('signedOut');
  return exchangeAs(me.user.email, request);
}

/** Makes a call now. Throws a `Refusal` if the server says no, else an `Unreachable`. */
export function send<C extends Call>(
  call: C,
  input: CallInput<C>,
  options?: SendOptions
): Promise<CallAnswer<C>> {
  const answer = dispatch({ ...input, ...options, call, expects: 'json' });
  return answer as Promise<CallAnswer<C>>;
}

/** Makes a call whose answer is a file, such as a PDF or a CSV. */
export function fetchFile<C extends Call>(
  call: C,
  input: CallInput<C>,
  options?: SendOptions
): Promise<Uint8Array<ArrayBuffer>> {
  const answer = dispatch({ ...input, ...options, call, expects: 'bytes' });
  return answer as Promise<Uint8Array<ArrayBuffer>>;
}

/** The session token as it stands, for the live connection. Any call renews an expired one. */
export async function currentToken(): Promise<string | undefined> {
  return (await credentialStore.read())?.token;
}
