import { useEffect } from 'react';
import { followCompany } from '@/api/live';
import { feedLivePushes } from '@/features/notifications/live-channel';

/** Holds the live connection for as long as a member is signed in. */
export function LiveUpdates(): null {
  useEffect(() => followCompany(feedLivePushes), []);
  return null;
}
