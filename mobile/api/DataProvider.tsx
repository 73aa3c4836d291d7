import type { Me } from '@lorrybook/domain/auth/calls';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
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

function refreshSession(): void {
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

/** Opens a member's saved data, and says when it is ready. Null is nobody's. */
function useMemberData(memberId: string | null | undefined): boolean {
  const [opened, setOpened] = useState<string | null>();
  useEffect(() => {
    if (memberId === undefined) return;
    let current = true;
    const opening = (
      memberId ? openSavedCache(queryClient, memberId) : eraseSavedCache()
    ).catch(console.warn);
    void opening.then(() => current && setOpened(memberId));
    return () => {
      current = false;
      void opening.then((stopSaving) => stopSaving?.());
      queryClient.clear();
    };
  }, [memberId]);
  return memberId === null || (memberId !== undefined && opened === memberId);
}

/** Draws nothing until the session and the member's saved data have been read. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const { status, me } = useSession();
  const [lastMember, setLastMember] = useState<Me | null>(null);
  if (me?.member && me !== lastMember) setLastMember(me);
  useServerLink();
  const ready = useMemberData(
    status === 'restoring' ? undefined : (me?.member?.id ?? null)
  );
  return (
    <QueryClientProvider client={queryClient}>
      <MeContext value={lastMember}>{ready && children}</MeContext>
    </QueryClientProvider>
  );
}
