import { withBlanks } from '@lorrybook/domain/api/blanks';
import type { CallAnswer } from '@lorrybook/domain/api/call';
import { emailField } from '@lorrybook/domain/api/fields';
import { Refusal } from '@lorrybook/domain/api/problem';
import { authCalls, type Me, meCalls, meSchema } from '@lorrybook/domain/auth/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { onOtherTabWrite } from '@/platform/other-tabs';
import { accountOf, type Credentials } from './authorized';
import { exchangeAs, send } from './client';
import { restoreClock } from './clock';
import { network } from './connection';
import { credentialStore } from './credentials';
import { exchange } from './exchange';
import { forgetMe, ME_KEY, rememberMe, useSession } from './session-store';
import { noteSignOut, sendSignOuts } from './sign-outs';

export { useSession };

/** Someone who is signed in and belongs to a company. */
export type Membership = Me & {
  [K in 'member' | 'company' | 'branch']: NonNullable<Me[K]>;
};

let restoring: Promise<void> | undefined;
/** A code works once, so a retry after it was accepted must not spend it again. */
let accepted: { code: string; account: string } | undefined;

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
  // An earlier release may have saved it.
  const me = saved && withBlanks(meSchema, JSON.parse(saved));
  if (me && accountOf(me) === credentials?.email) {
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

async function signInWith(
  code: string,
  spend: () => Promise<Credentials & { joined: boolean }>
): Promise<Me> {
  if (accepted?.code !== code) {
    const { email, token, refreshToken, joined } = await spend();
    await credentialStore.write({ email, token, refreshToken });
    accepted = { code, account: email };
    useSession.setState({ justJoined: joined });
  }
  const me = (await exchangeAs(accepted.account, {
    call: meCalls.read,
    expects: 'json',
  })) as Me;
  accepted = undefined;
  await rememberMe(me);
  return me;
}

export function verifyCode(typedEmail: string, code: string): Promise<Me> {
  const email = emailField.parse(typedEmail);
  return signInWith(`${email} ${code}`, async () => ({
    email,
    ...(await send(authCalls.verify, { body: { email, code } })),
  }));
}

export function redeemCode(code: string): Promise<Me> {
  return signInWith(code, async () => {
    const answer = await send(authCalls.redeem, { body: { code } });
    return { ...answer, email: answer.member.id };
  });
}

/**
 * Makes a hired driver's link this device's session, and gives its trip. With someone else
 * signed in, it does so only if `mayReplace` agrees.
 */
export async function openDriverLink(
  token: string,
  mayReplace: (present: Me) => Promise<boolean>
): Promise<string | undefined> {
  const { me: present } = useSession.getState();
  const presentTripId = present?.member?.linkTripId;
  if (presentTripId && (await credentialStore.read())?.token === token)
    return presentTripId;
  const me = (await exchange(network, {
    call: meCalls.read,
    token,
    expects: 'json',
  })) as Me;
  if (!me.member?.linkTripId) throw new Refusal(401, 'unauthenticated', 'Not a link');
  // An earlier link is left open, since work may still wait for it.
  if (present && !presentTripId) {
    if (!(await mayReplace(present))) return undefined;
    const credentials = await credentialStore.read();
    if (credentials) await noteSignOut(credentials.refreshToken);
    void sendSignOuts();
  }
  await credentialStore.write({ email: accountOf(me), token, refreshToken: token });
  await rememberMe(me);
  return me.member.linkTripId;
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
