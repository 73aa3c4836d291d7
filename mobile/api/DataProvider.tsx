import type { Me } from '@lorrybook/domain/auth/calls';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { onReconnect, watchConnection } from './connection';
import { queryClient } from './query-client';
import { refreshEverything } from './refresh';
import { eraseSavedCache, openSavedCache } from './saved-cache';
import {
  followOtherTabs,
  MeContext,
  refreshMe,
  restoreSession,
  useSession,
} from './session';
import { sendSignOuts } from './sign-outs';

function refreshSession(): void {
  void sendSignOuts();
  restoreSession()
    .then(refreshMe, () => useSession.setState({ status: 'signedOut' }))
    .catch(() => {});
}

function useServerLink(): void {
  useEffect(() => {
    refreshSession();
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') refreshSession();
    });
    const stops = [
      () => appState.remove(),
      watchConnection(),
      followOtherTabs(),
      onReconnect(refreshSession),
      onReconnect(refreshEverything),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, []);
}

/** Whose saved data has been read. React draws a store's change at once, and a state's later. */
const useOpened = create<{ opened?: string | null }>(() => ({}));

/** Opens a member's saved data, and says when it is ready. Null is nobody's. */
function useMemberData(memberId: string | null | undefined): boolean {
  const { opened } = useOpened();
  useEffect(() => {
    if (memberId === undefined) return;
    let current = true;
    const opening = (
      memberId ? openSavedCache(queryClient, memberId) : eraseSavedCache()
    ).catch(console.warn);
    void opening.then(() => current && useOpened.setState({ opened: memberId }));
    return () => {
      current = false;
      useOpened.setState({ opened: undefined });
      void opening.then((stopSaving) => stopSaving?.());
      queryClient.clear();
    };
  }, [memberId]);
  return memberId === null || (memberId !== undefined && opened === memberId);
}

/** Links the app to its server. True once the session and the member's saved data are read. */
export function useData(): boolean {
  useServerLink();
  return useMemberData(
    useSession(({ status, me }) =>
      status === 'restoring' ? undefined : (me?.member?.id ?? null)
    )
  );
}

export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const { me } = useSession();
  const [lastMember, setLastMember] = useState<Me | null>(null);
  if (me?.member && me !== lastMember) setLastMember(me);
  return (
    <QueryClientProvider client={queryClient}>
      <MeContext value={lastMember}>{children}</MeContext>
    </QueryClientProvider>
  );
}
