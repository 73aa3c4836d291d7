import { CloudOff } from '@icons/CloudOff';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { Banner } from '@/components/kit';

/** Money is never queued: the server gives out numbers and keeps balances. */
export function OfflineNote(): ReactNode {
  if (useOnline()) return null;
  return (
    <Banner
      icon={CloudOff}
      title="Money needs a connection"
      message="Invoices and payments cannot be saved offline."
    />
  );
}
