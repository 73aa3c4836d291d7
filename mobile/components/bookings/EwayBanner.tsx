import { FileWarning } from '@icons/FileWarning';
import type { EwayReminder } from '@lorrybook/domain/bookings/eway-bill';
import type { ReactNode } from 'react';
import { type Action, Banner } from '@/components/kit';

interface EwayBannerProps {
  reminder: EwayReminder | null;
  action?: Action;
}

export function EwayBanner({ reminder, action }: EwayBannerProps): ReactNode {
  if (!reminder) return null;
  const { kind, ...words } = reminder;
  return (
    <Banner
      {...words}
      icon={FileWarning}
      tone={kind === 'lapsed' ? 'fault' : 'waiting'}
      action={action}
    />
  );
}
