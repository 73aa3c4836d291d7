import type { PushChannel } from '@lorrybook/domain/notifications/push-channel';
import { useEffect } from 'react';
import { startPushes } from '@/features/notifications/pushes';
import { useOpenNotification } from '@/features/notifications/useOpenNotification';
import { onAlertTap } from '@/platform/alerts';

/** Mounted while a member is signed in. */
export function Pushes({ channel }: { channel: PushChannel }): null {
  const open = useOpenNotification();
  useEffect(() => startPushes(channel), [channel]);
  useEffect(() => onAlertTap(open), [open]);
  return null;
}
