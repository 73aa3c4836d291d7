import { CircleAlert } from '@icons/CircleAlert';
import { CloudOff } from '@icons/CloudOff';
import { CloudUpload } from '@icons/CloudUpload';
import { countOf } from '@lorrybook/domain/words';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { Banner } from '@/components/kit';
import { summarize, waitingText } from '@/features/sync/summary';
import { useLasting } from '@/features/sync/useLasting';
import { useNav } from '@/navigation/useNav';
import { useOutbox } from '@/outbox/current';

/** Online, most work is gone in a moment, and a banner would only make the screen jump. */
const SLOW_MS = 5_000;
/** A form that is still open takes its own refusal back within this time. */
const REFUSAL_LASTS_MS = 300;

export function SyncBanner(): ReactNode {
  const nav = useNav();
  const onSyncScreen = useRoute().name === 'Sync';
  const online = useOnline();
  const summary = summarize(useOutbox());
  const waiting = waitingText(summary);
  const isSlow = useLasting(waiting !== '', SLOW_MS);
  const hasRefused = useLasting(summary.refused > 0, REFUSAL_LASTS_MS);
  const action = { label: 'View', onPress: () => nav.go('Sync') };

  if (onSyncScreen) return null;
  if (hasRefused || summary.stuck > 0) {
    const trouble = hasRefused
      ? `${countOf(summary.refused, 'update')} ${summary.aside > 0 ? 'not sent' : 'refused'}`
      : `The server keeps failing on ${countOf(summary.stuck, 'update')}`;
    const title = online ? trouble : `Offline · ${trouble}`;
    return (
      <Banner
        tone="fault"
        icon={CircleAlert}
        title={title}
        message={waiting}
        action={action}
      />
    );
  }
  if (!online) {
    return (
      <Banner
        icon={CloudOff}
        title="Offline"
        message={waiting || undefined}
        action={waiting ? action : undefined}
      />
    );
  }
  return (
    isSlow && <Banner tone="moving" icon={CloudUpload} title={waiting} action={action} />
  );
}
