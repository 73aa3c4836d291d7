import { Unlink } from '@icons/Unlink';
import { Refusal } from '@lorrybook/domain/api/problem';
import type { Me } from '@lorrybook/domain/auth/calls';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { onReconnect } from '@/api/connection';
import { openDriverLink } from '@/api/session';
import { confirm, EmptyState, Screen, Unavailable } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

function askToReplace({ member, user }: Me): Promise<boolean> {
  return confirm({
    title: t('Sign out {name}?', { name: member?.name ?? user.email ?? '' }),
    message: t(
      'This is a hired driver’s link. Opening it here ends the present sign-in.'
    ),
    action: t('Open the trip'),
    danger: true,
  });
}

/** Where a hired driver's link lands, on its way to his trip. */
export function DriverLinkScreen({ token }: { token: string }): ReactNode {
  const nav = useNav();
  const [error, setError] = useState<unknown>();
  const open = useCallback((): void => {
    setError(undefined);
    openDriverLink(token, askToReplace).then(
      (id) => (id ? nav.replace('TripDetail', { id }) : nav.back()),
      setError
    );
  }, [token, nav]);
  useEffect(() => {
    open();
    return onReconnect(open);
  }, [open]);
  return (
    <Screen narrow title={t('Trip')}>
      {error instanceof Refusal ? (
        <EmptyState
          icon={Unlink}
          title={t('This link has ended')}
          message={t(
            'If the trip is still yours, ask the office for a new link. Anything not yet sent stays on this phone.'
          )}
        />
      ) : (
        <Unavailable query={{ error, fetchStatus: 'idle', refetch: open }} />
      )}
    </Screen>
  );
}
