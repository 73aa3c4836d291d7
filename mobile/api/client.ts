import type { Call, CallAnswer, CallInput } from '@lorrybook/domain/api/call';
import { accountOf, createAuthorizedExchange } from './authorized';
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
  return exchangeAs(accountOf(me), request);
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

/** Fetches an answer now, for a tap or a paper. What stays on screen uses `useCall`. */
export function read<C extends Call & { method: 'GET' }>(
  call: C,
  input: CallInput<C>
): Promise<CallAnswer<C>> {
  return send(call, input);
}

/** Makes a call whose answer is a file, and hands that to `take` as it begins to arrive. */
export function fetchFile<C extends Call, T>(
  call: C,
  input: CallInput<C>,
  take: (response: Response) => Promise<T>
): Promise<T> {
  return dispatch({ ...input, call, expects: take }) as Promise<T>;
}

/** The session token as it stands, for the live connection. Any call renews an expired one. */
export async function currentToken(): Promise<string | undefined> {
  return (await credentialStore.read())?.token;
}
