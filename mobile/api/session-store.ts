import type { Me } from '@lorrybook/domain/auth/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export const ME_KEY = 'me';

interface Session {
  status: 'restoring' | 'signedOut' | 'signedIn';
  me: Me | null;
  /** The server ended the last session, rather than the user. */
  expired: boolean;
  /** The last session was a hired driver's link. */
  wasLink?: boolean;
  /** This sign-in accepted an invite, and the member has not yet seen whose. */
  justJoined?: boolean;
}

export const useSession = create<Session>(() => ({
  status: 'restoring',
  me: null,
  expired: false,
}));

export async function rememberMe(me: Me): Promise<void> {
  const text = JSON.stringify(me);
  if (text === JSON.stringify(useSession.getState().me)) return;
  useSession.setState({ status: 'signedIn', me, expired: false });
  await AsyncStorage.setItem(ME_KEY, text);
}

export async function forgetMe({ expired }: Pick<Session, 'expired'>): Promise<void> {
  useSession.setState(({ me, wasLink }) => ({
    status: 'signedOut',
    me: null,
    expired,
    wasLink: me ? Boolean(me.member?.linkTripId) : wasLink,
  }));
  await AsyncStorage.removeItem(ME_KEY);
}
