import { CheckCheck } from '@icons/CheckCheck';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { useSession } from '@/api/session';
import { Banner } from '@/components/kit';

/** Why the last session ended, where its user did not end it. */
export function SignedOutNotice(): ReactNode {
  const { expired, wasLink } = useSession();
  if (wasLink && expired) {
    return (
      <Banner
        title={t('This link has ended')}
        message={t(
          'If the trip is still yours, ask the office for a new link. Anything not yet sent stays on this phone.'
        )}
      />
    );
  }
  if (wasLink) {
    return (
      <Banner
        tone="good"
        icon={CheckCheck}
        title={t('This trip is over')}
        message={t('The office has all that you recorded. You can close this page.')}
      />
    );
  }
  return (
    expired && (
      <Banner
        title={t('You were signed out')}
        message={t(
          'Sign in again to carry on. Anything waiting to be sent is still on this device.'
        )}
      />
    )
  );
}
