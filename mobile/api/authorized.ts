import { Refusal } from '@lorrybook/domain/api/problem';
import { authCalls, type Me, type Tokens } from '@lorrybook/domain/auth/calls';
import { Unreachable } from './errors';
import { type Exchange, exchange, type Network } from './exchange';

export interface Credentials extends Tokens {
  /** Whose they are, as `accountOf` gives it. Devices store it under this name. */
  email: string;
}

/** A driver who came by a code or a link has no e-mail address, so his member id stands in. */
export function accountOf({ user, member }: Me): string {
  return user.email ?? member?.id ?? user.id;
}

/** Read afresh for each call, since another browser tab may have written to it. */
export interface CredentialStore {
  read: () => Promise<Credentials | null>;
  write: (credentials: Credentials | null) => Promise<void>;
}

/** Sends a request as this account, and never as anyone else. */
type AuthorizedExchange = (email: string, request: Exchange) => Promise<unknown>;

function isUnauthorized(error: unknown): boolean {
  return error instanceof Refusal && error.status === 401;
}

export function createAuthorizedExchange(
  network: Network,
  store: CredentialStore,
  onSessionEnded: () => void
): AuthorizedExchange {
  let renewal: Promise<void> | undefined;

  async function credentialsOf(email: string): Promise<Credentials> {
    const credentials = await store.read();
    if (credentials?.email !== email) throw new Unreachable('signedOut');
    return credentials;
  }

  async function renew({ email, token, refreshToken }: Credentials): Promise<void> {
    const isCurrent = async (): Promise<boolean> => (await store.read())?.token === token;
    if (!(await isCurrent())) return;
    try {
      const tokens = (await exchange(network, {
        call: authCalls.refresh,
        body: { refreshToken },
        expects: 'json',
      })) as Tokens;
      if (await isCurrent()) await store.write({ email, ...tokens });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (!(await isCurrent())) return;
      await store.write(null);
      onSessionEnded();
    }
  }

  return async (email, request) => {
    const credentials = await credentialsOf(email);
    try {
      return await exchange(network, { ...request, token: credentials.token });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    renewal ??= renew(credentials).finally(() => {
      renewal = undefined;
    });
    await renewal;
    const { token } = await credentialsOf(email);
    return exchange(network, { ...request, token }).catch((error: unknown) => {
      throw isUnauthorized(error) ? new Unreachable('busy') : error;
    });
  };
}
