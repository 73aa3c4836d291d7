import type { CallAnswer } from '@lorrybook/domain/api/call';
import { emailField } from '@lorrybook/domain/api/fields';
import { authCalls, type Me, meCalls } from '@lorrybook/domain/auth/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { onOtherTabWrite } from '@/platform/other-tabs';
import { exchangeAs, send } from './client';
import { restoreClock } from './clock';
import { credentialStore } from './credentials';
import { forgetMe, ME_KEY, rememberMe, useSession } from './session-store';
import { noteSignOut, sendSignOuts } from './sign-outs';

export { useSession };

/** Someone who is signed in and belongs to a company. */
export type Membership = Me & {
  [K in 'member' | 'company' | 'branch']: NonNullable<Me[K]>;
};

let restoring: Promise<void> | undefined;
/** A code works once, so a retry after it was accepted must not spend it again. */
let acceptedCode: string | undefined;

/** The last person known to be signed in, which outlives the screens that close at sign-out. */
export const MeContext = createContext<Me | null>(null);

/** The member, company and branch, for screens that only a member reaches. */
export function useMe(): Membership {
  const me = useContext(MeContext);
  if (!me?.member) throw new Error('useMe is for screens inside a company');
  return me as Membership;
}

async function readSession(): Promise<void> {
  const [saved, credentials] = await Promise.all([
    AsyncStorage.getItem(ME_KEY),
    credentialStore.read(),
    restoreClock(),
  ]);
  const me: Me | null = JSON.parse(saved ?? 'null');
  if (me && me.user.email === credentials?.email) {
    useSession.setState({ status: 'signedIn', me });
  } else {
    useSession.setState({ status: 'signedOut', me: null });
  }
}

/** Opens the saved session with no call to the server, so that it works offline. */
export function restoreSession(): Promise<void> {
  restoring ??= readSession().catch((error: unknown) => {
    // The keychain is shut until the phone's first unlock. The next caller tries again.
    restoring = undefined;
    throw error;
  });
  return restoring;
}

export function followOtherTabs(): () => void {
  return onOtherTabWrite((key) => {
    if (key === ME_KEY) void readSession();
  });
}

export function startSignIn(email: string): Promise<CallAnswer<typeof authCalls.start>> {
  return send(authCalls.start, { body: { email } });
}

export async function verifyCode(typedEmail: string, code: string): Promise<Me> {
  const email = emailField.parse(typedEmail);
  if (acceptedCode !== `${email} ${code}`) {
    const { token, refreshToken, joined } = await send(authCalls.verify, {
      body: { email, code },
    });
    await credentialStore.write({ email, token, refreshToken });
    acceptedCode = `${email} ${code}`;
    useSession.setState({ justJoined: joined });
  }
  const me = (await exchangeAs(email, { call: meCalls.read, expects: 'json' })) as Me;
  acceptedCode = undefined;
  await rememberMe(me);
  return me;
}

/** Reads of `/me` are counted, so that a slow answer never replaces a later one. */
const reads = { asked: 0, shown: 0 };

export async function refreshMe(): Promise<Me> {
  const turn = ++reads.asked;
  const me = await send(meCalls.read, {});
  if (turn > reads.shown && useSession.getState().me?.user.id === me.user.id) {
    reads.shown = turn;
    await rememberMe(me);
  }
  return me;
}

/** Works offline too. What waits in the outbox stays there for this member's next sign-in. */
export async function signOut(): Promise<void> {
  const credentials = await credentialStore.read();
  if (credentials) await noteSignOut(credentials.refreshToken);
  await credentialStore.write(null);
  await forgetMe({ expired: false });
  void sendSignOuts();
}
